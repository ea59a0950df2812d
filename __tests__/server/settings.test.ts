import { expect, test } from 'vitest';

import { courierByContact, silentCourier } from '@/server/adapters/courier';
import { readEnvironment } from '@/server/cli/environment';

import { runProgram } from './support/deployment';

const GOOD = {
  DATABASE_URL: 'postgres://127.0.0.1:1/tours',
  PUBLIC_URL: 'https://tours.example.com',
  SECRET: 's'.repeat(32),
  MEDIA_DIR: 'media',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'tours@example.com',
};

test('serve refuses to start, naming every missing setting', async () => {
  await expect(runProgram(['serve'], {})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL[^]*PUBLIC_URL[^]*SECRET[^]*MEDIA_DIR[^]*SMTP_URL/),
  });
});

test('the fewest settings listen on loopback and trust no proxy', () => {
  const environment = readEnvironment(GOOD);
  expect(environment.HOST).toBe('127.0.0.1');
  expect(environment.TRUSTED_PROXIES).toBeUndefined();
});

test.each([
  ['SECRET', { SECRET: 'hunter2' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://me:hunter2@127.0.0.1/tours' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://tours.example.com' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.com/tours' }],
  ['PORT', { PORT: 'eighty' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['MAIL_FROM', { MAIL_FROM: '' }],
  ['SMS_TOKEN', { SMS_URL: 'https://sms.example.com' }],
  ['S3_BUCKET', { MEDIA_DIR: '', S3_ENDPOINT: 'https://store.example.com' }],
  ['PAYMENTS_NZ_SECRET', { PAYMENTS_NZ_KEY: 'hunter2' }],
])('a bad %s is named, and never quoted', (name, change) => {
  const read = () => readEnvironment({ ...GOOD, ...change });
  expect(read).toThrow(name);
  expect(read).not.toThrow('hunter2');
});

test('a kind of contact with no courier is refused, with the other way to sign in', async () => {
  const letter = { subject: 'Code', text: '123456' };
  await expect(
    courierByContact({ mail: silentCourier }).send('+64215550100', letter),
  ).rejects.toMatchObject({ status: 422, message: expect.stringContaining('your email address') });
  await expect(
    courierByContact({ sms: silentCourier }).send('a@example.com', letter),
  ).rejects.toMatchObject({ status: 422, message: expect.stringContaining('your phone number') });
});
