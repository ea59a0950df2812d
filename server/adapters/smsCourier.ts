import { undeliverable, type Courier } from '@/server/adapters/courier';

const TIMEOUT_MS = 10_000;
const NUMBER_REFUSED = 422;

/** Posts `{ to, text }` to the publisher's gateway. */
export function smsCourier(url: string, token: string): Courier {
  return {
    async send(to, { text }) {
      const answer = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await answer.body?.cancel();
      if (answer.status === NUMBER_REFUSED) throw undeliverable();
      if (!answer.ok) throw new Error(`The SMS gateway answered ${answer.status}`);
    },
  };
}
