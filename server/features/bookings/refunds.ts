import { and, eq, gt, inArray, isNull, lt, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { TroubledRefund } from '@/core/api/bookingsStaff';
import { found, Refusal } from '@/core/refusal';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { bookings, refunds, type BookingRow, type RefundRow } from '@/server/db/schema/bookings';
import {
  announce,
  changeBooking,
  oweRefund,
  recordMoney,
  update,
  type Locked,
} from '@/server/features/bookings/changes';
import { localTime, toGuest } from '@/server/features/bookings/letters';
import { latestRefund } from '@/server/features/bookings/queries';
import { queueNotice } from '@/server/features/notices/outbox';

const OVERDUE_AFTER_MS = 3 * DAY_MS;

export function isUnfinished({ status }: RefundRow): boolean {
  return status === 'due' || status === 'pending';
}

export async function completeRefund(
  locked: Locked,
  booking: BookingRow,
  refund: RefundRow,
  eventId: string,
): Promise<void> {
  if (!isUnfinished(refund)) return;
  await locked.tx.update(refunds).set({ status: 'succeeded' }).where(eq(refunds.id, refund.id));
  await recordMoney(locked, booking, 'refund', eventId);
  const refunded = await update(locked, booking, { status: 'refunded' });
  await announce(locked, refunded, { guest: toGuest.refunded(refunded) });
}

/** A bank can send back a refund that had succeeded, but a failure is final. */
export async function failRefund(
  locked: Locked,
  booking: BookingRow,
  refund: RefundRow,
  note: string,
  eventId?: string,
): Promise<void> {
  if (refund.status === 'failed') return;
  const { ctx, tx } = locked;
  await tx.update(refunds).set({ status: 'failed', note }).where(eq(refunds.id, refund.id));
  if (refund.status === 'succeeded') await recordMoney(locked, booking, 'refundReturned', eventId);
  const owed = await update(locked, booking, { status: 'cancelled' });
  await announce(locked, owed, { guest: toGuest.refundFailed(owed) });

  const administrators = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'administrator'), isNull(users.closedAt)));
  for (const { id } of administrators) {
    await queueNotice(ctx, tx, id, {
      subject: 'A refund failed',
      text: `${owed.title}, ${localTime(owed.startsAt, owed.timeZone)}: ${note}. It waits in the console under Refunds.`,
    });
  }
}

export function readTroubledRefunds({ db, now }: Context): Promise<TroubledRefund[]> {
  const later = alias(refunds, 'later');
  const laterAttempts = db
    .select({ id: later.id })
    .from(later)
    .where(and(eq(later.bookingId, refunds.bookingId), gt(later.attempt, refunds.attempt)));
  const isOverdue = and(
    inArray(refunds.status, ['due', 'pending']),
    lt(refunds.createdAt, isoAfter(now(), -OVERDUE_AFTER_MS)),
  );
  return db
    .select({
      id: refunds.id,
      bookingId: refunds.bookingId,
      status: refunds.status,
      failure: refunds.note,
      attempt: refunds.attempt,
      createdAt: refunds.createdAt,
      paymentRef: bookings.paymentRef,
      amountMinor: bookings.amountMinor,
      currency: bookings.currency,
      title: bookings.title,
      operatorName: bookings.operatorName,
      guestContact: users.contact,
    })
    .from(refunds)
    .innerJoin(bookings, eq(bookings.id, refunds.bookingId))
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(or(and(eq(refunds.status, 'failed'), notExists(laterAttempts)), isOverdue))
    .orderBy(refunds.createdAt);
}

export function retryRefund(ctx: Context, refundId: string): Promise<void> {
  return followFailure(ctx, refundId, oweRefund);
}

export function settleByHand(ctx: Context, refundId: string, note: string): Promise<void> {
  return followFailure(ctx, refundId, async (locked, booking, attempt) => {
    await locked.tx
      .insert(refunds)
      .values({ bookingId: booking.id, attempt, status: 'byHand', note, createdAt: ctx.now() });
    await recordMoney(locked, booking, 'refundByHand');
    await announce(locked, booking, { guest: toGuest.refunded(booking) });
  });
}

/** Only the latest attempt can be followed, and only once it has failed: never two refunds. */
async function followFailure(
  ctx: Context,
  refundId: string,
  follow: (locked: Locked, booking: BookingRow, attempt: number) => Promise<void>,
): Promise<void> {
  const [refund] = await ctx.db.select().from(refunds).where(eq(refunds.id, refundId));
  const which = eq(bookings.id, found(refund, 'Refund').bookingId);
  await changeBooking(ctx, which, async (locked, booking) => {
    const latest = await latestRefund(locked.tx, booking.id);
    if (latest?.id !== refundId || latest.status !== 'failed') {
      throw new Refusal(409, 'notFailed', 'This refund is under way, or has been dealt with');
    }
    await follow(locked, booking, latest.attempt + 1);
  });
}
