import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';

import { S3 } from '@aws-sdk/client-s3';
import { expect, onTestFinished, test } from 'vitest';

import { diskMedia } from '@/server/adapters/diskMedia';
import type { MediaStore } from '@/server/adapters/mediaStore';
import { openS3Media, type S3Settings } from '@/server/adapters/s3Media';

const TEST_S3_ACCOUNT = process.env.TEST_S3_ACCOUNT;

async function expectToKeepFiles(media: MediaStore) {
  const large = randomBytes(11 * 1024 * 1024);
  await media.put('roads/large.osm', large);
  await media.put('audio/short.mp3', Buffer.from('first'));
  await media.put('audio/short.mp3', Buffer.from('0123456789'));

  expect(await media.sizeOf('audio/short.mp3')).toBe(10);
  expect(await text(await media.read('audio/short.mp3', { start: 2, end: 4 }))).toBe('234');
  expect(large.equals(await buffer(await media.read('roads/large.osm')))).toBe(true);
  expect((await media.keys()).toSorted()).toEqual(['audio/short.mp3', 'roads/large.osm']);
  expect([await media.keys('audio'), await media.keys('aud')]).toEqual([['audio/short.mp3'], []]);

  await media.remove('audio/short.mp3');
  await media.remove('audio/short.mp3');
  expect(await media.sizeOf('audio/short.mp3')).toBeUndefined();
}

test('a folder keeps files', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'wine-tour-guide-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await expectToKeepFiles(diskMedia(folder));
});

test('an S3-compatible store keeps files, and a wrong key shows at once', async ({ skip }) => {
  if (!TEST_S3_ACCOUNT) return skip('needs a store: npm run test:production');
  const account = JSON.parse(TEST_S3_ACCOUNT) as Omit<S3Settings, 'bucket'>;
  const bucket = randomUUID();
  await new S3({ ...account, forcePathStyle: true }).createBucket({ Bucket: bucket });
  await expectToKeepFiles(await openS3Media({ ...account, bucket }));

  const credentials = { ...account.credentials, secretAccessKey: 'wrong' };
  await expect(openS3Media({ ...account, bucket, credentials })).rejects.toThrow(/signature/i);
});
