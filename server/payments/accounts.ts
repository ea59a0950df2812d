import { z } from 'zod';

import { Refusal } from '@/core/refusal';
import type { Settings } from '@/server/context';
import type { ProcessorAccount } from '@/server/payments/httpProcessor';

const VARIABLE = /^PAYMENTS_([A-Z]{2})_(URL|KEY|SECRET)$/;
export const PRIVATE_TRANSPORT =
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/;

const RULES = {
  URL: [z.url().regex(PRIVATE_TRANSPORT), 'an https address (plain http only on loopback)'],
  KEY: [z.string().regex(/^[!-~]{16,}$/), 'an API key of at least 16 characters, with no spaces'],
  SECRET: [
    z
      .string()
      .startsWith('whsec_')
      .transform((secret) => secret.slice('whsec_'.length))
      .pipe(z.base64().min(32)),
    '"whsec_" and at least 24 bytes in base64',
  ],
} as const;

/** The processor account of each country, from `PAYMENTS_<COUNTRY>_URL`, `_KEY` and `_SECRET`. */
export function readProcessorAccounts(env: Settings['env']): Map<string, ProcessorAccount> {
  const problems: string[] = [];
  const countries = new Set<string>();
  for (const name of Object.keys(env).filter((key) => key.startsWith('PAYMENTS_') && env[key])) {
    const country = VARIABLE.exec(name)?.[1];
    if (country) countries.add(country);
    else problems.push(`${name} is not a setting: use PAYMENTS_<COUNTRY>_URL, _KEY and _SECRET`);
  }

  function read(country: string, part: keyof typeof RULES): string {
    const name = `PAYMENTS_${country}_${part}`;
    const [rule, wanted] = RULES[part];
    if (!rule.safeParse(env[name]).success) problems.push(`${name} must be ${wanted}`);
    return env[name] ?? '';
  }

  const accounts = new Map(
    [...countries].map((country) => [
      country,
      { url: read(country, 'URL'), key: read(country, 'KEY'), secret: read(country, 'SECRET') },
    ]),
  );
  if (problems.length > 0) throw new Refusal(400, 'badSettings', problems.join('\n'));
  return accounts;
}
