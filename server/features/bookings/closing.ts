import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { bookings } from '@/server/db/schema/bookings';
import { departures, operators } from '@/server/db/schema/marketplace';
import { lockDeparturesOf } from '@/server/features/bookings/changes';
import { cancelAsGuest, refundOnCancelling } from '@/server/features/bookings/guests';
import { cancelDepartures } from '@/server/features/bookings/hosting';
import { isLiveRow } from '@/server/features/bookings/seats';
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
  await lockDeparturesOf(tx, which);
  for (const booking of await tx.select().from(bookings).where(which)) {
    await cancelAsGuest({ ctx, tx }, booking, now);
  }

  const [business] = await tx
    .update(operators)
    .set({ vetted: false, userId: null, phone: '' })
    .where(eq(operators.userId, userId))
    .returning({ id: operators.id });
  if (!business) return;
  const coming = operatorsDeparture(tx, business.id, gt(departures.startsAt, now));
  await cancelDepartures({ ctx, tx }, coming, 'We no longer run tours.');
}
