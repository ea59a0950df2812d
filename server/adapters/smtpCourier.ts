import { createTransport } from 'nodemailer';

import { undeliverable, type Courier } from '@/server/adapters/courier';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const TIMEOUT_MS = '10000';

/** Options in the address's query, such as `requireTLS=false`, win over these defaults. */
export function smtpCourier(address: string, from: string): Courier {
  const url = new URL(address);
  url.search = new URLSearchParams({
    requireTLS: String(!LOOPBACK_HOSTS.includes(url.hostname)),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  const transport = createTransport(url.href);
  return {
    async send(to, letter) {
      await transport
        .sendMail({ from, to, ...letter })
        .catch((error: { code?: string; command?: string; responseCode?: number }) => {
          const { code, command, responseCode = 0 } = error;
          if (command === 'RCPT TO' && responseCode >= 500) throw undeliverable();
          // The mail server's own words quote the address, so they stay out of the log.
          throw new Error(`Mail was not sent: ${code} at ${command} (${responseCode})`);
        });
    },
  };
}
