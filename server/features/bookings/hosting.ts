import { and, eq, gt, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';

import type { Manifest } from '@/core/api/bookingsStaff';
import { isSold, isTourDayOrLater, type Attendance } from '@/core/bookings/rules';
import { CURRENCIES } from '@/core/marketplace/money';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { newestFirst } from '@/server/db/paging';
import { users } from '@/server/db/schema/accounts';
import { bookings } from '@/server/db/schema/bookings';
import { departures } from '@/server/db/schema/marketplace';
import {
  announce,
  cancel,
  changeBooking,
  update,
  type Locked,
} from '@/server/features/bookings/changes';
import { isUnanswered } from '@/server/features/bookings/guests';
import { toGuest } from '@/server/features/bookings/letters';
import { bookingColumns } from '@/server/features/bookings/queries';
import { isLiveRow, isSoldRow, lockDepartures } from '@/server/features/bookings/seats';
import { operatorsDeparture, selectDepartures } from '@/server/features/marketplace/departures';

// What an operator does with bookings. Every query names the operator, so others' are not found.

const operatorsBooking = (operatorId: string, id: string) =>
  and(eq(bookings.id, id), eq(bookings.operatorId, operatorId), isNotNull(bookings.paidAt));

function selectGuests({ db }: Context, operatorId: string, ...conditions: (SQL | undefined)[]) {
  return db
    .select({ ...bookingColumns, guestName: users.displayName, guestContact: users.contact })
    .from(bookings)
    .leftJoin(users, and(eq(users.id, bookings.userId), isNull(users.closedAt)))
    .where(and(eq(bookings.operatorId, operatorId), ...conditions));
}

export function readWaiting(ctx: Context, operatorId: string) {
  const isWaiting = and(eq(bookings.status, 'paid'), gt(bookings.answerBy, ctx.now()));
  return selectGuests(ctx, operatorId, isWaiting).orderBy(bookings.answerBy, bookings.createdAt);
}

export async function readGuestBookings(ctx: Context, operatorId: string, cursor?: string) {
  const paging = newestFirst(bookings.createdAt, bookings.id, cursor);
  const rows = await selectGuests(ctx, operatorId, isNotNull(bookings.paidAt), paging.where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => row.createdAt);
}

export async function readManifest(
  ctx: Context,
  { id: operatorId, timeZone }: { id: string; timeZone: string },
  departureId: string,
): Promise<Manifest> {
  const [row] = await selectDepartures(ctx, operatorId, eq(departures.id, departureId));
  const departure = found(row, 'Departure');
  const guests = await selectGuests(
    ctx,
    operatorId,
    eq(bookings.departureId, departureId),
    isSoldRow,
  ).orderBy(users.displayName, bookings.createdAt);
  const takings = CURRENCIES.map((currency) => ({
    currency,
    amountMinor: guests
      .filter((guest) => guest.currency === currency)
      .reduce((sum, guest) => sum + guest.amountMinor, 0),
  })).filter(({ amountMinor }) => amountMinor > 0);
  return { departure, timeZone, meetingPoint: departure.meetingPoint, guests, takings };
}

export function confirm(ctx: Context, operatorId: string, id: string): Promise<void> {
  return changeBooking(ctx, operatorsBooking(operatorId, id), async (locked, booking) => {
    if (booking.status === 'confirmed') return;
    if (booking.status !== 'paid' || isUnanswered(booking, ctx.now())) {
      throw new Refusal(
        409,
        'notWaiting',
        'This booking was cancelled, or its deadline has passed',
      );
    }
    const confirmed = await update(locked, booking, { status: 'confirmed' });
    await announce(locked, confirmed, { guest: toGuest.confirmed(confirmed) });
  });
}

export function decline(ctx: Context, operatorId: string, id: string, note: string): Promise<void> {
  return changeBooking(ctx, operatorsBooking(operatorId, id), (locked, booking) =>
    cancel(locked, booking, { reason: booking.status === 'paid' ? 'declined' : 'operator', note }),
  );
}

export function markAttendance(
  ctx: Context,
  operatorId: string,
  id: string,
  attendance: Attendance | null,
): Promise<void> {
  return changeBooking(ctx, operatorsBooking(operatorId, id), async (locked, booking) => {
    if (!isSold(booking) || !isTourDayOrLater(booking, ctx.now())) {
      throw new Refusal(409, 'notToday', 'Guests can be marked from the day of their tour');
    }
    await update(locked, booking, { attendance });
  });
}

export function cancelDeparture(ctx: Context, operatorId: string, id: string, note: string) {
  return ctx.db.transaction(async (tx) => {
    const [cancelled] = await cancelDepartures(
      { ctx, tx },
      operatorsDeparture(tx, operatorId, eq(departures.id, id)),
      note,
    );
    found(cancelled, 'Departure');
  });
}

/** Ends every hold and refunds every sale on these departures. Resolves with their ids. */
export async function cancelDepartures(locked: Locked, which: SQL | undefined, note: string) {
  const { tx } = locked;
  const ids = (await lockDepartures(tx, which)).map(({ id }) => id);
  await tx.update(departures).set({ status: 'cancelled' }).where(inArray(departures.id, ids));
  const affected = await tx
    .select()
    .from(bookings)
    .where(and(inArray(bookings.departureId, ids), isLiveRow));
  for (const booking of affected) await cancel(locked, booking, { reason: 'operator', note });
  return ids;
}
