import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { ReturnTo } from '@/core/api/bookings';
import { bookingPath } from '@/core/bookings/links';
import { isHeld } from '@/core/bookings/rules';
import { Refusal } from '@/core/refusal';
import { isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { bookings, type BookingRow } from '@/server/db/schema/bookings';
import { describeBooking } from '@/server/features/bookings/letters';
import { CHECK_AGAIN_MS } from '@/server/features/bookings/reconcile';
import { processorFor } from '@/server/payments/processors';

/**
 * The card page for a live hold. Its address is handed out only once the payment's id is stored,
 * so no money can arrive that the reconciling job would not find.
 */
export async function openCardPage(
  ctx: Context,
  booking: BookingRow,
  returnUrl: string,
): Promise<string> {
  const { id, country, amountMinor, currency, holdUntil } = booking;
  if (!isHeld(booking, ctx.now())) {
    throw new Refusal(409, 'notHeld', 'These seats are no longer waiting for a payment');
  }
  const payment = await processorFor(ctx, country)
    ?.openCheckout({
      reference: id,
      amountMinor,
      currency,
      description: describeBooking(booking),
      expiresAt: holdUntil,
      returnUrl,
      eventsUrl: `${ctx.settings.publicUrl}/payments/${country}/events`,
    })
    .catch((error: unknown) => ctx.log.warn({ err: error, bookingId: id }, 'checkout not opened'));
  if (!payment) {
    const message = 'Card payments are not answering. Your seats are held: try again in a moment';
    throw new Refusal(424, 'processorDown', message);
  }
  await ctx.db
    .update(bookings)
    .set({ paymentRef: payment.id, checkAt: isoAfter(ctx.now(), CHECK_AGAIN_MS) })
    .where(and(eq(bookings.id, id), eq(bookings.paymentRef, '')));
  return payment.checkoutUrl;
}

/** The demo answers under several names, and a browser is signed in only under the one it used. */
export function returnUrlFor(
  { settings }: Context,
  { protocol, host }: FastifyRequest,
  returnTo: ReturnTo,
  id: string,
): string {
  const origin = settings.mode === 'demo' ? `${protocol}://${host}` : settings.publicUrl;
  return origin + (returnTo === 'web' ? `/app${bookingPath(id)}` : `/payments/return/${id}`);
}
