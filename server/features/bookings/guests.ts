import { eq, sql } from 'drizzle-orm';
import ical, { ICalEventStatus } from 'ical-generator';

import {
  endsAt,
  guestRefundMinor,
  isSold,
  mayCancel,
  mayRate,
  referenceOf,
} from '@/core/bookings/rules';
import { Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import type { BookingRow } from '@/server/db/schema/bookings';
import { guidedTours } from '@/server/db/schema/marketplace';
import { cancel, changeBooking, update, type Locked } from '@/server/features/bookings/changes';
import { ownBooking } from '@/server/features/bookings/queries';

/** The 48-hour rule, unless the operator's silence has already earned the guest a full refund. */
export function refundOnCancelling(booking: BookingRow, now: string): number {
  return isUnanswered(booking, now) ? booking.amountMinor : guestRefundMinor(booking, now);
}

export function isUnanswered({ status, answerBy }: BookingRow, now: string): boolean {
  return status === 'paid' && answerBy !== null && answerBy <= now;
}

export function cancelAsGuest(locked: Locked, booking: BookingRow, now: string): Promise<void> {
  const keepsMoney = refundOnCancelling(booking, now) === 0;
  return cancel(locked, booking, { reason: 'guest', keepsMoney });
}

export function cancelOwnBooking(
  ctx: Context,
  userId: string,
  id: string,
  quotedRefundMinor: number | null,
): Promise<void> {
  return changeBooking(ctx, ownBooking(userId, id), async (locked, booking) => {
    if (booking.cancelReason) return;
    const now = ctx.now();
    if (!mayCancel(booking, now)) throw new Refusal(409, 'tourStarted', 'This tour has started');
    const refundMinor = refundOnCancelling(booking, now);
    // Nobody forfeits money unawares: the deadline may have passed, or a hold been paid, since the quote.
    if (isSold(booking) && refundMinor === 0 && quotedRefundMinor !== 0) {
      const message = 'Cancelling would now refund nothing, so the booking was kept';
      throw new Refusal(409, 'quoteChanged', message, { refundMinor });
    }
    await cancelAsGuest(locked, booking, now);
  });
}

export function rateTour(ctx: Context, userId: string, id: string, rating: number): Promise<void> {
  return changeBooking(ctx, ownBooking(userId, id), async (locked, booking) => {
    if (!mayRate(booking, ctx.now())) {
      throw new Refusal(409, 'didNotGo', 'Only guests who went can rate a tour, once it is over');
    }
    await update(locked, booking, { rating });
    await locked.tx
      .update(guidedTours)
      .set({
        ratingSum: sql`${guidedTours.ratingSum} + ${rating - (booking.rating ?? 0)}`,
        ratingCount: sql`${guidedTours.ratingCount} + ${booking.rating === null ? 1 : 0}`,
      })
      .where(eq(guidedTours.id, booking.guidedTourId));
  });
}

export function calendarFile(booking: BookingRow): string {
  const { id, title, startsAt, meetingPoint, operatorName, operatorPhone, partySize } = booking;
  const status = booking.status === 'confirmed' ? 'CONFIRMED' : 'TENTATIVE';
  const calendar = ical({ prodId: { company: 'Wine Tour Guide', product: 'Bookings' } });
  calendar.createEvent({
    id,
    summary: title,
    start: new Date(startsAt),
    end: new Date(endsAt(booking)),
    location: meetingPoint,
    description: `${operatorName}, ${operatorPhone}\nReference ${referenceOf(id)}, party of ${partySize}`,
    status: ICalEventStatus[booking.cancelReason ? 'CANCELLED' : status],
  });
  return calendar.toString();
}
