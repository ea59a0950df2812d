import { eq, inArray, type SQL } from 'drizzle-orm';

import { isSold, type CancelReason } from '@/core/bookings/rules';
import { found } from '@/core/refusal';
import type { Letter } from '@/server/adapters/courier';
import type { Context } from '@/server/context';
import { broadcast, type Topic } from '@/server/db/broadcast';
import { onlyRow, type Db } from '@/server/db/database';
import {
  bookings,
  moneyEntries,
  refunds,
  type BookingRow,
  type MoneyEntryRow,
} from '@/server/db/schema/bookings';
import { departures, operators, type DepartureRow } from '@/server/db/schema/marketplace';
import { toGuest, toOperator } from '@/server/features/bookings/letters';
import { lockDepartures } from '@/server/features/bookings/seats';
import { queueNotice } from '@/server/features/notices/outbox';
import { sendEvent } from '@/server/features/realtime/sendEvent';

/** A transaction that holds the lock on the departure of every booking that it changes. */
export type Locked = { ctx: Context; tx: Db };

export const processorWorkDue: Topic<null> = { name: 'processorWorkDue' };

/** Runs `change` on the one booking that `which` names, under its departure's lock. */
export function changeBooking<Result>(
  ctx: Context,
  which: SQL | undefined,
  change: (locked: Locked, booking: BookingRow, departure: DepartureRow) => Promise<Result>,
): Promise<Result> {
  return ctx.db.transaction(async (tx) => {
    const [departure] = await lockDeparturesOf(tx, which);
    const [booking] = await tx.select().from(bookings).where(which);
    return change({ ctx, tx }, found(booking, 'Booking'), found(departure, 'Booking'));
  });
}

export function lockDeparturesOf(tx: Db, whichBookings: SQL | undefined) {
  const ids = tx.select({ id: bookings.departureId }).from(bookings).where(whichBookings);
  return lockDepartures(tx, inArray(departures.id, ids));
}

export async function update({ tx }: Locked, { id }: BookingRow, values: Partial<BookingRow>) {
  return onlyRow(await tx.update(bookings).set(values).where(eq(bookings.id, id)).returning());
}

/** Tells guest and operator over their sockets, and by mail or SMS where there is a letter. */
export async function announce(
  { ctx, tx }: Locked,
  { id, userId, operatorId, status, title }: BookingRow,
  letters: { guest?: Letter; operator?: Letter } = {},
): Promise<void> {
  const owner = onlyRow(
    await tx.select({ id: operators.userId }).from(operators).where(eq(operators.id, operatorId)),
  );
  const userIds = [userId, owner.id].filter((each) => each !== null);
  await sendEvent(tx, { userIds }, { type: 'booking.status', bookingId: id, status, title });
  if (userId && letters.guest) await queueNotice(ctx, tx, userId, letters.guest);
  if (owner.id && letters.operator) await queueNotice(ctx, tx, owner.id, letters.operator);
}

export async function recordMoney(
  { ctx, tx }: Locked,
  { id, operatorId, amountMinor, currency }: BookingRow,
  kind: MoneyEntryRow['kind'],
  eventId?: string,
): Promise<void> {
  const isIncoming = kind === 'payment' || kind === 'refundReturned';
  await tx.insert(moneyEntries).values({
    bookingId: id,
    operatorId,
    kind,
    amountMinor: isIncoming ? amountMinor : -amountMinor,
    currency,
    eventId,
    at: ctx.now(),
  });
}

/** The processor is called after the commit, by the reconciling job, so a crash loses nothing. */
async function askProcessorSoon(locked: Locked, booking: BookingRow): Promise<void> {
  await update(locked, booking, { checkAt: locked.ctx.now() });
  await broadcast(locked.tx, processorWorkDue, null);
}

export async function oweRefund(locked: Locked, booking: BookingRow, attempt = 1): Promise<void> {
  await locked.tx
    .insert(refunds)
    .values({ bookingId: booking.id, attempt, status: 'due', createdAt: locked.ctx.now() });
  await askProcessorSoon(locked, booking);
}

type Cancellation = { reason: CancelReason; note?: string; keepsMoney?: boolean };

/** Frees the seats. A sale is refunded in full unless `keepsMoney`; a hold's card page is closed. */
export async function cancel(
  locked: Locked,
  booking: BookingRow,
  { reason, note = '', keepsMoney = false }: Cancellation,
): Promise<void> {
  const wasSold = isSold(booking);
  if (!wasSold && booking.status !== 'pendingPayment') return;
  const cancelled = await update(locked, booking, {
    status: 'cancelled',
    cancelReason: reason,
    operatorNote: note,
  });
  if (!wasSold) {
    if (booking.paymentRef) await askProcessorSoon(locked, cancelled);
    return announce(locked, cancelled);
  }
  if (!keepsMoney) await oweRefund(locked, cancelled);
  const isNewsToOperator = reason === 'guest' || reason === 'unanswered';
  await announce(locked, cancelled, {
    guest: toGuest.cancelled(cancelled, !keepsMoney),
    operator: isNewsToOperator ? toOperator.cancelled(cancelled) : undefined,
  });
}
