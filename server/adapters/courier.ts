export type Letter = { subject: string; text: string };

/** Sends plain text to an email address, or by SMS to an E.164 number. */
export type Courier = {
  send(contact: string, letter: Letter): Promise<void>;
};

/** The demo sends nothing: codes show on screen and changes arrive over the socket. */
export const silentCourier: Courier = { send: async () => {} };
