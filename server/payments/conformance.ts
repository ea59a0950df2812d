import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import Fastify from 'fastify';

import type { Currency } from '@/core/marketplace/money';
import { HOUR_MS, isoAfter, MINUTE_MS } from '@/core/time/zones';
import { httpProcessor, type ProcessorAccount } from '@/server/payments/httpProcessor';
import { ProcessorRefusal } from '@/server/payments/processor';
import type { CheckoutRequest, PaymentEvent } from '@/server/payments/protocol';

const AMOUNT_MINOR = 28_500;
/** Long enough for a person to fill in the card page. */
const EVENT_WAIT_MS = 5 * MINUTE_MS;
const POLL_MS = 50;

type ConformanceOptions = {
  currency: Currency;
  /** Has the card page paid with a card that succeeds. */
  pay(checkoutUrl: string): unknown;
};

type CheckResult = { name: string; problem?: string };

/** Puts a processor through the protocol of docs/payments.md. It makes one payment and refunds it. */
export async function* checkProcessor(
  account: ProcessorAccount,
  { currency, pay }: ConformanceOptions,
): AsyncGenerator<CheckResult> {
  const processor = httpProcessor(account);
  const money = { amountMinor: AMOUNT_MINOR, currency };
  const received: PaymentEvent[] = [];
  const receiver = Fastify({ forceCloseConnections: true });
  let badDelivery: Error | undefined;
  receiver.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (_: unknown, body: string) => body,
  );
  receiver.addHook('onError', async (_request, _reply, error) => void (badDelivery = error));
  receiver.post('/events', async ({ body, headers }) =>
    received.push(processor.readEvent(String(body), headers)),
  );
  receiver.get('/back', async () => 'Go back to the terminal.');
  const origin = await receiver.listen({ host: '127.0.0.1', port: 0 });

  const newCheckout = (): CheckoutRequest => ({
    ...money,
    reference: randomUUID(),
    description: 'Conformance check',
    expiresAt: isoAfter(Date.now(), HOUR_MS),
    returnUrl: `${origin}/back`,
    eventsUrl: `${origin}/events`,
  });
  const refuses = (call: Promise<unknown>, what: string) =>
    assert.rejects(call, ProcessorRefusal, `Answer 422 to ${what}`);

  async function delivered(paymentId: string, type: PaymentEvent['type']) {
    for (const giveUpAt = Date.now() + EVENT_WAIT_MS; Date.now() < giveUpAt; await sleep(POLL_MS)) {
      if (badDelivery) throw badDelivery;
      if (received.some((event) => event.data.paymentId === paymentId && event.type === type))
        return;
    }
    assert.fail(`No ${type} event was delivered`);
  }

  const checks: Record<string, () => Promise<void>> = {
    async 'A wrong key is refused'() {
      const stranger = httpProcessor({ ...account, key: randomUUID() });
      await assert.rejects(stranger.openCheckout(newCheckout()), /answered 40[13]/);
    },
    async 'One reference is one payment, for one amount'() {
      const request = newCheckout();
      const { id, reference, amountMinor, status } = await processor.openCheckout(request);
      assert.deepEqual([reference, amountMinor, status], [request.reference, AMOUNT_MINOR, 'open']);
      assert.equal(
        (await processor.openCheckout(request)).id,
        id,
        'A repeat made a second payment',
      );
      assert.equal((await processor.lookUp(id)).status, 'open');
      await refuses(processor.openCheckout({ ...request, amountMinor: 100 }), 'another amount');
    },
    async 'An open payment can be expired, repeatably, and cannot be refunded'() {
      const { id } = await processor.openCheckout(newCheckout());
      await processor.expire(id);
      const { status, events } = await processor.expire(id);
      assert.deepEqual([status, ...events.map(({ type }) => type)], ['expired', 'payment.expired']);
      await refuses(processor.refund(id, { ...money, id: randomUUID() }), 'a refund of nothing');
    },
    async 'A paid payment sends signed events, stays paid, and is refunded once'() {
      const { id, checkoutUrl } = await processor.openCheckout(newCheckout());
      await pay(checkoutUrl);
      await delivered(id, 'payment.succeeded');
      assert.equal((await processor.expire(id)).status, 'succeeded');
      const refund = { ...money, id: randomUUID() };
      await processor.refund(id, refund);
      await processor.refund(id, refund);
      await delivered(id, 'refund.succeeded');
      await refuses(processor.refund(id, { ...money, id: randomUUID() }), 'a second refund');
      const refunds = (await processor.lookUp(id)).events.filter(
        ({ type }) => type === 'refund.succeeded',
      );
      assert.deepEqual(
        refunds.map(({ data }) => [data.refundId, data.amountMinor]),
        [[refund.id, AMOUNT_MINOR]],
      );
    },
  };

  try {
    for (const [name, check] of Object.entries(checks)) {
      yield await check().then(
        () => ({ name }),
        ({ message }: Error) => ({ name, problem: message }),
      );
    }
  } finally {
    await receiver.close();
  }
}
