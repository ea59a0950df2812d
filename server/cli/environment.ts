import { z } from 'zod';

import { isRefusal, Refusal } from '@/core/refusal';
import type { Settings } from '@/server/context';
import { PRIVATE_TRANSPORT, readProcessorAccounts } from '@/server/payments/accounts';

const text = z.string();
const privateAddress = z.url().regex(PRIVATE_TRANSPORT);
const HTTPS = 'an https address (plain http only on loopback)';

/** Each description finishes the sentence "NAME must be …". */
const variables = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe('a PostgreSQL address, like postgres://user:password@host/database'),
  PUBLIC_URL: privateAddress
    .regex(/^\w+:\/\/[^/?#@]+\/?$/)
    .describe(`where users reach this server: ${HTTPS}, with no path`),
  SECRET: text.min(32).describe('32 or more random characters, as from `openssl rand -hex 32`'),
  HOST: text.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4180).describe('a number up to 65535'),
  DATA_DIR: text.default('.data/serve'),
  TRUSTED_PROXIES: text
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .optional()
    .describe('addresses or ranges between commas, like 10.0.0.0/8,127.0.0.1'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info').describe('info, warn or error'),
  MEDIA_DIR: text.optional(),
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe("the store's http(s) address"),
  S3_BUCKET: text.optional().describe('the name of a bucket that exists'),
  S3_ACCESS_KEY_ID: text.optional().describe("the store's access key"),
  S3_SECRET_ACCESS_KEY: text.optional().describe("the store's secret key"),
  S3_REGION: text.default('us-east-1'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe('a mail server, like smtps://user:password@host'),
  MAIL_FROM: text
    .includes('@')
    .optional()
    .describe('the sender, like "Wine Tours <hello@example.com>"'),
  SMS_URL: privateAddress.optional().describe(`the SMS gateway: ${HTTPS}`),
  SMS_TOKEN: text
    .regex(/^[!-~]+$/)
    .optional()
    .describe("the SMS gateway's bearer token"),
});

export type Environment = z.output<typeof variables>;
type Name = keyof Environment;

const SET_TOGETHER: Name[][] = [
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['SMS_URL', 'SMS_TOKEN'],
];

/** Refuses with every problem at once. It never quotes a value, which may be a secret. */
export function readEnvironment(env: Settings['env']): Environment {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = variables.safeParse(given);
  const faulty = new Set([
    ...(error?.issues.map(({ path }) => path[0] as Name) ?? []),
    ...SET_TOGETHER.filter((group) => group.some((name) => given[name]))
      .flat()
      .filter((name) => !given[name]),
  ]);
  const problems = [...faulty].map(
    (name) =>
      `${name} ${given[name] ? 'must be' : 'is missing. It must be'} ${variables.shape[name].description}`,
  );
  if (Boolean(given.MEDIA_DIR) === Boolean(given.S3_ENDPOINT))
    problems.push('Set either MEDIA_DIR or S3_ENDPOINT, to say where audio and photos are kept');
  if (!given.SMTP_URL && !given.SMS_URL)
    problems.push('Set SMTP_URL, SMS_URL or both, so that sign-in codes can be sent');
  problems.push(...paymentProblems(env));
  if (data && problems.length === 0) return data;
  const list = problems.map((problem) => `\n  - ${problem}`).join('');
  throw new Refusal(400, 'badSettings', `These settings need attention:${list}`);
}

function paymentProblems(env: Settings['env']): string[] {
  try {
    readProcessorAccounts(env);
    return [];
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return error.message.split('\n');
  }
}
