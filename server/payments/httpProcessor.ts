import { Webhook } from 'standardwebhooks';

import { refusalAnswer } from '@/core/api/fields';
import { Refusal } from '@/core/refusal';
import { ProcessorRefusal, type Processor } from '@/server/payments/processor';
import { payment, paymentEvent } from '@/server/payments/protocol';

export type ProcessorAccount = { url: string; key: string; secret: string };

// Well inside the 15 s after which the app gives up.
const TIMEOUT_MS = 8000;
const REFUSED = 422;

/** Speaks the protocol of docs/payments.md. */
export function httpProcessor({ url, key, secret }: ProcessorAccount): Processor {
  const webhook = new Webhook(secret);
  const pathOf = (paymentId: string) => `/payments/${encodeURIComponent(paymentId)}`;

  async function send(path: string, body?: object) {
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method: body ? 'POST' : 'GET',
      body: body && JSON.stringify(body),
      headers: {
        authorization: `Bearer ${key}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.status === REFUSED) {
      throw new ProcessorRefusal(refusalAnswer.parse(JSON.parse(text)).message.slice(0, 300));
    }
    if (!response.ok) throw new Error(`The card processor answered ${response.status}`);
    return payment.parse(JSON.parse(text));
  }

  return {
    openCheckout: (request) => send('/payments', request),
    lookUp: (paymentId) => send(pathOf(paymentId)),
    expire: (paymentId) => send(`${pathOf(paymentId)}/expire`, {}),
    refund: (paymentId, request) => send(`${pathOf(paymentId)}/refunds`, request),
    readEvent(body, headers) {
      let verified: unknown;
      try {
        verified = webhook.verify(body, headers as Record<string, string>);
      } catch {
        throw new Refusal(403, 'badSignature', 'The event has no valid, recent signature');
      }
      const { data } = paymentEvent.safeParse(verified);
      if (!data) throw new Refusal(400, 'invalidInput', 'The event does not follow the protocol');
      return data;
    },
  };
}
