import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { Refusal } from '@/core/refusal';
import { SECOND_MS } from '@/core/time/zones';
import { answerError } from '@/server/http/errors';
import {
  checkoutRequest,
  payment,
  refundRequest,
  signedDelivery,
  type CheckoutRequest,
  type PaymentEvent,
  type RefundRequest,
} from '@/server/payments/protocol';
import { cardPage } from '@/server/payments/testProcessor/cardPage';
import { testCardFor } from '@/server/payments/testProcessor/cards';
import { openTill, type Sale, type Till } from '@/server/payments/testProcessor/till';
import { isSameSecret } from '@/server/secrets';

type TestProcessorOptions = {
  host?: string;
  stateDir: string;
  key: string;
  secret: string;
  now(): string;
  /** Takes the events instead of sending them, for tests that lose, repeat or reorder them. */
  intercept?(event: PaymentEvent): void;
};

type ById = { Params: { id: string } };

const DELIVERY_TIMEOUT_MS = 5000;

/** A card processor that moves no money: its own HTTP service, on a port that the system picks. */
export async function startTestProcessor(options: TestProcessorOptions) {
  const { host = '127.0.0.1', stateDir, key, secret, now, intercept } = options;

  // One try each: what is lost here is left for the reconciling job to find.
  function deliver(event: PaymentEvent, eventsUrl: string): void {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    fetch(eventsUrl, { ...signedDelivery(secret, event), signal })
      .then((response) => response.body?.cancel())
      .catch(() => {});
  }

  const till = openTill({ stateDir, now, onEvent: intercept ?? deliver });
  const app = Fastify({ forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler).setErrorHandler(answerError);
  await app.register(async (merchant) => serveProtocol(merchant, till, key));
  await app.register(async (guest) => serveCardPage(guest, till, now));
  const url = await app.listen({ host, port: 0 });
  const timer = setInterval(till.answerLateCards, SECOND_MS).unref();

  return {
    account: { url, key, secret },
    till,
    async stop() {
      clearInterval(timer);
      await app.close();
    },
  };
}

function serveProtocol(app: FastifyInstance, till: Till, key: string): void {
  const answer = (sale: Sale) =>
    payment.parse({ ...sale, checkoutUrl: `${app.listeningOrigin}/checkout/${sale.id}` });

  app.addHook('onRequest', async ({ headers }) => {
    if (!isSameSecret(headers.authorization ?? '', `Bearer ${key}`)) {
      throw new Refusal(401, 'badKey', 'The API key is wrong');
    }
  });
  app.post<{ Body: CheckoutRequest }>(
    '/payments',
    { schema: { body: checkoutRequest } },
    async ({ body }) => answer(till.open(body)),
  );
  app.get<ById>('/payments/:id', async ({ params }) => answer(till.read(params.id)));
  app.post<ById>('/payments/:id/expire', async ({ params }) => answer(till.expire(params.id)));
  app.post<ById & { Body: RefundRequest }>(
    '/payments/:id/refunds',
    { schema: { body: refundRequest } },
    async ({ params, body }) => answer(till.refund(params.id, body)),
  );
}

function serveCardPage(app: FastifyInstance, till: Till, now: () => string): void {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_: unknown, body: string) => Object.fromEntries(new URLSearchParams(body)),
  );
  app.route<ById & { Body?: { number?: unknown } }>({
    method: ['GET', 'POST'],
    url: '/checkout/:id',
    async handler({ params, body }, reply) {
      const card = body && testCardFor(String(body.number));
      const sale = card ? till.charge(params.id, card) : till.read(params.id);
      if (sale.status !== 'open') return reply.redirect(sale.returnUrl, 303);
      const problem = card
        ? 'Your card was declined. Your seats are still held: try another card.'
        : body && 'That is not a test card. Choose one from the list below.';
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(cardPage(sale, now(), problem));
    },
  });
}
