import type { Readable } from 'node:stream';

import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { MediaStore } from '@/server/adapters/mediaStore';

export type S3Settings = {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
};

/** Rejects unless the bucket can be listed, so that a wrong key shows at start-up. */
export async function openS3Media({ bucket: Bucket, ...account }: S3Settings): Promise<MediaStore> {
  const client = new S3({
    ...account,
    // These three are what stores other than Amazon's have in common.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    defaultsMode: 'standard',
    // Each listener's stream holds a socket, and the default allows only 50.
    requestHandler: { httpAgent: { maxSockets: Infinity }, httpsAgent: { maxSockets: Infinity } },
  });
  await client.listObjectsV2({ Bucket, MaxKeys: 1 });

  return {
    async put(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body } }).done();
    },
    sizeOf: (Key) =>
      client.headObject({ Bucket, Key }).then(
        ({ ContentLength }) => ContentLength,
        (error: unknown) => (error instanceof NotFound ? undefined : Promise.reject(error)),
      ),
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket, Key, Range })).Body as Readable;
    },
    remove: async (Key) => void (await client.deleteObject({ Bucket, Key })),
    async keys(folder) {
      const Prefix = folder && `${folder}/`;
      const keys: string[] = [];
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix }))
        keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
      return keys;
    },
  };
}
