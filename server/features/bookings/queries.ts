import { and, desc, eq, getTableColumns, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import type { Booking } from '@/core/api/bookings';
import type { RefundStatus } from '@/core/bookings/rules';
import { found } from '@/core/refusal';
import type { Context } from '@/server/context';
import { DRIZZLE_OPTIONS, type Db } from '@/server/db/database';
import { newestFirst } from '@/server/db/paging';
import { bookings, refunds, type RefundRow } from '@/server/db/schema/bookings';

const latestRefundStatus = new QueryBuilder(DRIZZLE_OPTIONS)
  .select({ status: refunds.status })
  .from(refunds)
  .where(eq(refunds.bookingId, bookings.id))
  .orderBy(desc(refunds.attempt))
  .limit(1);

export const bookingColumns = {
  ...getTableColumns(bookings),
  refundStatus: sql<RefundStatus | null>`(${latestRefundStatus})`,
};

export function ownBooking(userId: string, id: string): SQL | undefined {
  return and(eq(bookings.id, id), eq(bookings.userId, userId));
}

export async function readBooking({ db }: Context, userId: string, id: string) {
  const [booking] = await db.select(bookingColumns).from(bookings).where(ownBooking(userId, id));
  return found(booking, 'Booking');
}

export async function readBookings(
  { db }: Context,
  userId: string,
  cursor?: string,
): Promise<{ items: Booking[]; nextCursor?: string }> {
  const paging = newestFirst(bookings.startsAt, bookings.id, cursor);
  const matters = or(isNotNull(bookings.paidAt), eq(bookings.status, 'pendingPayment'));
  const rows = await db
    .select(bookingColumns)
    .from(bookings)
    .where(and(eq(bookings.userId, userId), matters, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => row.startsAt);
}

export async function latestRefund(db: Db, bookingId: string): Promise<RefundRow | undefined> {
  const [refund] = await db
    .select()
    .from(refunds)
    .where(eq(refunds.bookingId, bookingId))
    .orderBy(desc(refunds.attempt))
    .limit(1);
  return refund;
}
