import { Refusal } from '@/core/refusal';

export type Letter = { subject: string; text: string };

/** Sends plain text to an email address, or by SMS to an E.164 number. */
export type Courier = {
  send(contact: string, letter: Letter): Promise<void>;
};

/** The demo sends nothing: codes show on screen and changes arrive over the socket. */
export const silentCourier: Courier = { send: async () => {} };

export function undeliverable(): Refusal {
  return new Refusal(422, 'undeliverable', 'We cannot send to that. Check it for a typing slip');
}

/** A server may have only one of the two. */
export function courierByContact({ mail, sms }: { mail?: Courier; sms?: Courier }): Courier {
  return {
    async send(contact, letter) {
      const [courier, advice] = contact.includes('@')
        ? [mail, 'We cannot send email. Sign in with your phone number']
        : [sms, 'We cannot send text messages. Sign in with your email address'];
      if (!courier) throw new Refusal(422, 'contactNotSupported', advice);
      await courier.send(contact, letter);
    },
  };
}
