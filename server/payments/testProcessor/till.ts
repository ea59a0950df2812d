import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { found, Refusal } from '@/core/refusal';
import { isoAfter } from '@/core/time/zones';
import type {
  CheckoutRequest,
  Payment,
  PaymentEvent,
  RefundRequest,
} from '@/server/payments/protocol';
import { LATE_ANSWER_MS, type TestCard } from '@/server/payments/testProcessor/cards';

/** Says which test card was used, never what was typed. */
export type Sale = CheckoutRequest &
  Omit<Payment, 'checkoutUrl'> & { card?: TestCard; answersAt?: string };

type TillOptions = {
  stateDir: string;
  now(): string;
  onEvent(event: PaymentEvent, eventsUrl: string): void;
};

export type Till = ReturnType<typeof openTill>;

/** The test processor's books: one file a payment, written before anyone hears of a change. */
export function openTill({ stateDir, now, onEvent }: TillOptions) {
  mkdirSync(stateDir, { recursive: true });
  const sales = new Map<string, Sale>();
  const byReference = new Map<string, Sale>();
  for (const name of readdirSync(stateDir).filter((file) => file.endsWith('.json'))) {
    remember(JSON.parse(readFileSync(join(stateDir, name), 'utf8')));
  }

  function remember(sale: Sale): void {
    sales.set(sale.id, sale);
    byReference.set(sale.reference, sale);
  }

  function save(sale: Sale): Sale {
    const file = join(stateDir, `${sale.id}.json`);
    writeFileSync(`${file}.new`, JSON.stringify(sale));
    renameSync(`${file}.new`, file);
    remember(sale);
    return sale;
  }

  function announce(
    sale: Sale,
    type: PaymentEvent['type'],
    changes: Partial<Sale>,
    details: Partial<PaymentEvent['data']> = {},
  ): Sale {
    const { id: paymentId, reference, amountMinor, currency } = sale;
    const data = { paymentId, reference, amountMinor, currency, ...details };
    const event = { id: `evt_${randomUUID()}`, type, timestamp: now(), data };
    const saved = save({ ...sale, ...changes, events: [...sale.events, event] });
    onEvent(event, sale.eventsUrl);
    return saved;
  }

  const succeed = (sale: Sale) => announce(sale, 'payment.succeeded', { status: 'succeeded' });
  const close = (sale: Sale) =>
    sale.status === 'open' ? announce(sale, 'payment.expired', { status: 'expired' }) : sale;

  /** A sale with whatever time has done to it. */
  function read(id: string): Sale {
    const sale = found(sales.get(id), 'Payment');
    const { status, answersAt = '', expiresAt } = sale;
    if (status === 'processing' && answersAt <= now()) return succeed(sale);
    return Date.parse(expiresAt) <= Date.parse(now()) ? close(sale) : sale;
  }

  return {
    read,
    expire: (id: string) => close(read(id)),
    answerLateCards() {
      for (const { id, status } of sales.values()) if (status === 'processing') read(id);
    },
    open(request: CheckoutRequest): Sale {
      const known = byReference.get(request.reference);
      if (!known)
        return save({ ...request, id: `pay_${randomUUID()}`, status: 'open', events: [] });
      if (known.amountMinor !== request.amountMinor || known.currency !== request.currency) {
        throw new Refusal(422, 'referenceReused', 'This reference was used for another amount');
      }
      return save({
        ...read(known.id),
        returnUrl: request.returnUrl,
        eventsUrl: request.eventsUrl,
      });
    },
    charge(id: string, card: TestCard): Sale {
      const sale = read(id);
      if (sale.status !== 'open') return sale;
      if (card === 'declines') {
        return announce(sale, 'payment.declined', {}, { reason: 'The card was declined' });
      }
      if (card !== 'late') return succeed({ ...sale, card });
      return save({ ...sale, status: 'processing', answersAt: isoAfter(now(), LATE_ANSWER_MS) });
    },
    refund(id: string, { id: refundId, amountMinor, currency }: RefundRequest): Sale {
      const sale = read(id);
      const earlier = sale.events.filter(({ data }) => data.refundId);
      if (earlier.some(({ data }) => data.refundId === refundId)) return sale;
      if (sale.status !== 'succeeded' || earlier.some(({ type }) => type === 'refund.succeeded')) {
        throw new Refusal(422, 'nothingToRefund', 'This payment holds no money');
      }
      if (amountMinor !== sale.amountMinor || currency !== sale.currency) {
        throw new Refusal(422, 'wrongAmount', 'A refund is for the whole payment');
      }
      return sale.card === 'refundFails' && earlier.length === 0
        ? announce(sale, 'refund.failed', {}, { refundId, reason: 'The bank sent the refund back' })
        : announce(sale, 'refund.succeeded', {}, { refundId });
    },
  };
}
