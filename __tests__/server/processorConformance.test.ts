import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';

import { usualCurrency } from '@/core/marketplace/money';
import { HOUR_MS, isoAfter, MINUTE_MS } from '@/core/time/zones';
import { readProcessorAccounts } from '@/server/payments/accounts';
import { httpProcessor } from '@/server/payments/httpProcessor';
import { ProcessorRefusal } from '@/server/payments/processor';
import type { CheckoutRequest, PaymentEvent } from '@/server/payments/protocol';
import { TEST_CARDS } from '@/server/payments/testProcessor/cards';
import { startTestProcessor } from '@/server/payments/testProcessor/service';

import { submitCard } from './support/listings';

// Checks the test processor, or with CONFORMANCE_COUNTRY the one configured for that country.
const country = process.env.CONFORMANCE_COUNTRY;
const PATIENCE = { timeout: 5 * MINUTE_MS, interval: country ? 2000 : 50 };

async function accountUnderTest() {
  if (country) {
    const configured = readProcessorAccounts(process.env).get(country);
    if (!configured) throw new Error(`Set PAYMENTS_${country}_URL, _KEY and _SECRET`);
    return configured;
  }
  const stateDir = await mkdtemp(join(tmpdir(), 'processor-'));
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  const local = await startTestProcessor({
    stateDir,
    key: randomUUID(),
    secret,
    now: () => new Date().toISOString(),
  });
  afterAll(() => local.stop().then(() => rm(stateDir, { recursive: true })));
  return local.account;
}

const account = await accountUnderTest();
const processor = httpProcessor(account);
const money = { amountMinor: 28_500, currency: usualCurrency(country ?? 'NZ') };

/** Only events whose signature holds get this far. */
const received: PaymentEvent[] = [];
const receiver = Fastify({ forceCloseConnections: true });
receiver.addContentTypeParser(
  'application/json',
  { parseAs: 'string' },
  async (_: unknown, body: string) => body,
);
receiver.post('/events', async ({ body, headers }) =>
  received.push(processor.readEvent(String(body), headers)),
);
const origin = await receiver.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => receiver.close());

const newCheckout = (): CheckoutRequest => ({
  ...money,
  reference: randomUUID(),
  description: 'Conformance test',
  expiresAt: isoAfter(Date.now(), HOUR_MS),
  returnUrl: `${origin}/back`,
  eventsUrl: `${origin}/events`,
});
const typesOf = (events: PaymentEvent[], paymentId: string) =>
  events.filter(({ data }) => data.paymentId === paymentId).map(({ type }) => type);

test('a wrong key is refused', async () => {
  await expect(
    httpProcessor({ ...account, key: randomUUID() }).openCheckout(newCheckout()),
  ).rejects.toThrow(/answered 40[13]/);
});

test('one reference is one payment, for one amount', async () => {
  const request = newCheckout();
  const payment = await processor.openCheckout(request);
  expect(payment).toMatchObject({ ...money, reference: request.reference, status: 'open' });
  expect((await processor.openCheckout(request)).id).toBe(payment.id);
  expect((await processor.lookUp(payment.id)).status).toBe('open');
  await expect(processor.openCheckout({ ...request, amountMinor: 100 })).rejects.toBeInstanceOf(
    ProcessorRefusal,
  );
});

test('an open payment can be expired, repeatably, and cannot be refunded', async () => {
  const { id } = await processor.openCheckout(newCheckout());
  await processor.expire(id);
  const { status, events } = await processor.expire(id);
  expect([status, typesOf(events, id)]).toEqual(['expired', ['payment.expired']]);
  await expect(processor.refund(id, { ...money, id: randomUUID() })).rejects.toBeInstanceOf(
    ProcessorRefusal,
  );
});

test(
  'a paid payment sends signed events, stays paid, and is refunded once',
  { timeout: 2 * PATIENCE.timeout },
  async () => {
    const { id, checkoutUrl } = await processor.openCheckout(newCheckout());
    if (country) console.log(`Pay with a test card that succeeds: ${checkoutUrl}`);
    else await submitCard(checkoutUrl, TEST_CARDS.succeeds.number);
    await expect.poll(() => typesOf(received, id), PATIENCE).toContain('payment.succeeded');
    expect((await processor.expire(id)).status).toBe('succeeded');

    const refund = { ...money, id: randomUUID() };
    await processor.refund(id, refund);
    await processor.refund(id, refund);
    await expect.poll(() => typesOf(received, id), PATIENCE).toContain('refund.succeeded');
    await expect(processor.refund(id, { ...money, id: randomUUID() })).rejects.toBeInstanceOf(
      ProcessorRefusal,
    );
    const { events } = await processor.lookUp(id);
    expect(events.filter(({ type }) => type === 'refund.succeeded')).toMatchObject([
      { data: { ...money, refundId: refund.id } },
    ]);
  },
);
