import { openCheckout } from '@/core/api/bookings';
import { call } from '@/services/api';

export const RETURN_TO = 'web';

export async function openCardPage(bookingId: string): Promise<void> {
  const { checkoutUrl } = await call(openCheckout, {
    params: { id: bookingId },
    body: { returnTo: RETURN_TO },
  });
  window.location.assign(checkoutUrl);
}
