import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

import { instant } from '@/core/api/fields';
import { currency } from '@/core/api/marketplace';

// The messages of docs/payments.md.

const identifier = z.string().min(1).max(255);
const webAddress = z.url({ protocol: /^https?$/ }).max(2000);
const money = z.object({ amountMinor: z.number().int().positive(), currency });

export const paymentEvent = z.object({
  id: identifier,
  type: z.enum([
    'payment.succeeded',
    'payment.declined',
    'payment.expired',
    'refund.succeeded',
    'refund.failed',
  ]),
  timestamp: instant,
  data: money.extend({
    paymentId: identifier,
    reference: z.uuid(),
    refundId: z.uuid().optional(),
    reason: z.string().max(300).optional(),
  }),
});

export const payment = money.extend({
  id: identifier,
  reference: z.uuid(),
  /** `processing` has a card that the bank has not answered yet. The last two are final. */
  status: z.enum(['open', 'processing', 'succeeded', 'expired']),
  checkoutUrl: webAddress,
  /** Every event so far, delivered or not, oldest first. */
  events: z.array(paymentEvent).max(1000),
});

export const checkoutRequest = money.extend({
  /** The booking's id, and the idempotency key. */
  reference: z.uuid(),
  description: z.string().max(300),
  expiresAt: instant,
  returnUrl: webAddress,
  eventsUrl: webAddress,
});

/** `id` is the idempotency key. */
export const refundRequest = money.extend({ id: z.uuid() });

export type PaymentEvent = z.infer<typeof paymentEvent>;
export type Payment = z.infer<typeof payment>;
export type CheckoutRequest = z.infer<typeof checkoutRequest>;
export type RefundRequest = z.infer<typeof refundRequest>;

/** The request that delivers an event, signed to the Standard Webhooks specification. */
export function signedDelivery(secret: string, event: PaymentEvent, sentAt = new Date()) {
  const body = JSON.stringify(event);
  return {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': event.id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(event.id, sentAt, body),
    },
  };
}
