import type { IncomingHttpHeaders } from 'node:http';

import type {
  CheckoutRequest,
  Payment,
  PaymentEvent,
  RefundRequest,
} from '@/server/payments/protocol';

/** The processor said no for good, and did nothing. After any other error the outcome is unknown. */
export class ProcessorRefusal extends Error {}

/** A card processor. Every call is safe to repeat, and answers with the payment as it now stands. */
export type Processor = {
  openCheckout(request: CheckoutRequest): Promise<Payment>;
  lookUp(paymentId: string): Promise<Payment>;
  /** Closes the card page, unless a card has already been accepted or is being processed. */
  expire(paymentId: string): Promise<Payment>;
  refund(paymentId: string, request: RefundRequest): Promise<Payment>;
  /** Throws a `Refusal` unless the processor signed exactly this body, lately. */
  readEvent(body: string, headers: IncomingHttpHeaders): PaymentEvent;
};
