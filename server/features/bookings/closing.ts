import { and, eq, gt, inArray, or } from 'drizzle-orm';

import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { bookings } from '@/server/db/schema/bookings';
import { departures, operators } from '@/server/db/schema/marketplace';
import { cancelAsGuest, refundOnCancelling } from '@/server/features/bookings/guests';
import { cancelDepartures } from '@/server/features/bookings/hosting';
import { isLiveRow, lockDepartures } from '@/server/features/bookings/seats';
import { operatorsDeparture } from '@/server/features/marketplace/departures';

const futureBookings = (userId: string, now: string) =>
  and(eq(bookings.userId, userId), gt(bookings.startsAt, now), isLiveRow);

/** Closing an account cancels each of these as the guest's own cancellation would. */
export async function previewClosing(ctx: Context, userId: string) {
  const now = ctx.now();
  const rows = await ctx.db
    .select()
    .from(bookings)
    .where(futureBookings(userId, now))
    .orderBy(bookings.startsAt);
  return rows.map((booking) => ({
    id: booking.id,
    title: booking.title,
    date: booking.date,
    startsAt: booking.startsAt,
    timeZone: booking.timeZone,
    currency: booking.currency,
    paidMinor: booking.paidAt ? booking.amountMinor : 0,
    refundMinor: refundOnCancelling(booking, now),
  }));
}

/**
 * Call it in the transaction that closes the account. If the user ran a business, that leaves the
 * marketplace and its coming guests are refunded, since nobody is left to look after them.
 */
export async function closeBookings(ctx: Context, tx: Db, userId: string): Promise<void> {
  const now = ctx.now();
  const which = futureBookings(userId, now);
  const isOwn = eq(operators.userId, userId);
  const [business] = await tx.select({ id: operators.id }).from(operators).where(isOwn);
  const hosted = business && operatorsDeparture(tx, business.id, gt(departures.startsAt, now));
  const booked = tx.select({ id: bookings.departureId }).from(bookings).where(which);
  // In one ordered statement: two operators who have booked each other would otherwise deadlock.
  await lockDepartures(tx, or(inArray(departures.id, booked), hosted));

  for (const booking of await tx.select().from(bookings).where(which)) {
    await cancelAsGuest({ ctx, tx }, booking, now);
  }
  if (hosted) {
    await cancelDepartures({ ctx, tx }, hosted, 'We no longer run tours.');
    // Money records keep the business's name, but its phone may be a person's own.
    await tx
      .update(bookings)
      .set({ operatorPhone: '' })
      .where(eq(bookings.operatorId, business.id));
  }
  // Last, because it locks the operator's row, which others' bookings refer to.
  await tx.update(operators).set({ vetted: false, userId: null, phone: '' }).where(isOwn);
}
