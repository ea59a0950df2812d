import { resolve } from 'node:path';

import { Refusal } from '@/core/refusal';
import { courierByContact } from '@/server/adapters/courier';
import { diskMedia } from '@/server/adapters/diskMedia';
import type { MediaStore } from '@/server/adapters/mediaStore';
import { openS3Media } from '@/server/adapters/s3Media';
import { smsCourier } from '@/server/adapters/smsCourier';
import { smtpCourier } from '@/server/adapters/smtpCourier';
import type { Environment } from '@/server/cli/environment';
import { openPostgres } from '@/server/db/postgres';
import { queuedJobs } from '@/server/jobs/queuedJobs';
import type { ServerParts } from '@/server/startServer';

export async function openProductionParts(environment: Environment): Promise<ServerParts> {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, SMS_URL, SMS_TOKEN } = environment;
  return {
    media: await openMedia(environment).catch(blame('The S3 settings')),
    connection: await openPostgres(DATABASE_URL).catch(blame('DATABASE_URL')),
    settings: {
      mode: 'serve',
      dataDir: resolve(environment.DATA_DIR),
      secret: environment.SECRET,
      publicUrl: new URL(environment.PUBLIC_URL).origin,
      trustedProxies: environment.TRUSTED_PROXIES,
      env: process.env,
    },
    courier: courierByContact({
      mail: SMTP_URL && MAIL_FROM ? smtpCourier(SMTP_URL, MAIL_FROM) : undefined,
      sms: SMS_URL && SMS_TOKEN ? smsCourier(SMS_URL, SMS_TOKEN) : undefined,
    }),
    jobs: queuedJobs(DATABASE_URL),
  };
}

async function openMedia(environment: Environment): Promise<MediaStore> {
  if (environment.MEDIA_DIR) return diskMedia(resolve(environment.MEDIA_DIR));
  const { S3_ENDPOINT = '', S3_BUCKET = '', S3_REGION } = environment;
  const { S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = environment;
  return openS3Media({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    bucket: S3_BUCKET,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
  });
}

function blame(setting: string) {
  return (error: Error): never => {
    const { message, name } = error.cause instanceof Error ? error.cause : error;
    throw new Refusal(400, 'badSettings', `${setting} did not work: ${message || name}`);
  };
}
