import { openAuthSessionAsync } from 'expo-web-browser';

import { openCheckout } from '@/core/api/bookings';
import { APP_SCHEME } from '@/core/bookings/links';
import { call } from '@/services/api';

export const RETURN_TO = 'phone';

/** The card is typed into the processor's own page. Coming back from it proves nothing. */
export async function openCardPage(bookingId: string): Promise<void> {
  const { checkoutUrl } = await call(openCheckout, {
    params: { id: bookingId },
    body: { returnTo: RETURN_TO },
  });
  // A session that shares no cookies spares iOS its "wants to sign in" prompt.
  await openAuthSessionAsync(checkoutUrl, `${APP_SCHEME}://`, { preferEphemeralSession: true });
}
