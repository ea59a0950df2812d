import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { checkProcessor } from '@/server/payments/conformance';
import type { ProcessorAccount } from '@/server/payments/httpProcessor';
import { TEST_CARDS } from '@/server/payments/testProcessor/cards';
import { startTestProcessor } from '@/server/payments/testProcessor/service';

import { submitCard } from './support/listings';

const newSecret = () => `whsec_${randomBytes(24).toString('base64')}`;
const stateDir = await mkdtemp(join(tmpdir(), 'processor-'));
const { account, stop } = await startTestProcessor({
  stateDir,
  key: randomUUID(),
  secret: newSecret(),
  now: () => new Date().toISOString(),
});
afterAll(() => stop().then(() => rm(stateDir, { recursive: true })));

async function problemsOf(checked: ProcessorAccount) {
  const pay = (checkoutUrl: string) => submitCard(checkoutUrl, TEST_CARDS.succeeds.number);
  const problems = [];
  for await (const { problem } of checkProcessor(checked, { currency: 'NZD', pay }))
    problems.push(problem ?? 'none');
  return problems;
}

test('the test processor conforms to the protocol', async () => {
  expect(await problemsOf(account)).toEqual(['none', 'none', 'none', 'none']);
});

test('a processor that signs with another secret does not', async () => {
  expect(await problemsOf({ ...account, secret: newSecret() })).toContainEqual(
    expect.stringMatching(/no valid, recent signature/),
  );
});
