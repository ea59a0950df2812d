import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { Refusal } from '@/core/refusal';

/** One spelling for each person: a lower-case email address or an E.164 number. */
export function normaliseContact(typed: string): string {
  if (typed.includes('@')) {
    const { data } = z.email().safeParse(typed.trim().toLowerCase());
    if (!data) throw new Refusal(400, 'invalidContact', 'That email address does not look right');
    return data;
  }
  const phone = parsePhoneNumberFromString(typed.trim().replace(/^00/, '+'), { extract: false });
  if (!phone?.isPossible()) {
    throw new Refusal(
      400,
      'invalidContact',
      'Enter an email address, or a phone number with its country code, like +64',
    );
  }
  return phone.number;
}
