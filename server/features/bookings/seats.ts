import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { DRIZZLE_OPTIONS, onlyRow, type Db } from '@/server/db/database';
import { bookings } from '@/server/db/schema/bookings';
import { departures, guidedTours } from '@/server/db/schema/marketplace';

export const isSoldRow = sql`${bookings.status} in ('paid', 'confirmed')`;
export const isLiveRow = sql`${bookings.status} in ('pendingPayment', 'paid', 'confirmed')`;

export const seatsOffered = sql`${departures.capacity} - ${departures.blockedSeats}`;

const takesSeats = (now: string) =>
  sql`(${isSoldRow} or (${bookings.status} = 'pendingPayment' and ${bookings.holdUntil} > ${now}))`;

/**
 * Seats sold or held on the departure of the enclosing query. They are counted, never stored, so a
 * lapsed hold frees its seats with no job having run.
 */
export function seatsTaken(now: string, exceptBookingId?: string): SQL<number> {
  const count = new QueryBuilder(DRIZZLE_OPTIONS)
    .select({ seats: sql`coalesce(sum(${bookings.partySize}), 0)::int` })
    .from(bookings)
    .where(
      and(
        eq(bookings.departureId, departures.id),
        takesSeats(now),
        exceptBookingId === undefined ? undefined : ne(bookings.id, exceptBookingId),
      ),
    );
  return sql<number>`(${count})`;
}

/** `seatsTaken` by id, for all coming departures of the enclosing query's tour, in one pass. */
export function seatsTakenOnTour(now: string): SQL<Record<string, number> | null> {
  const { departureId, guidedTourId, partySize, startsAt } = bookings;
  return sql`(
    select json_object_agg(id, seats) from (
      select ${departureId} as id, sum(${partySize}) as seats from ${bookings}
      where ${guidedTourId} = ${guidedTours.id} and ${startsAt} > ${now} and ${takesSeats(now)}
      group by ${startsAt}, ${departureId}
    ) taken
  )`;
}

export function seatsLeft(now: string, exceptBookingId?: string): SQL<number> {
  return sql<number>`greatest(0, ${seatsOffered} - ${seatsTaken(now, exceptBookingId)})`;
}

/** Whatever changes a departure's seats or bookings takes this lock first, and only then reads. */
export function lockDepartures(tx: Db, which: SQL | undefined) {
  return tx.select().from(departures).where(which).orderBy(departures.id).for('no key update');
}

/** A statement of its own after the lock, so that it sees what the last holder committed. */
export async function countSeats(tx: Db, departureId: string, seats: SQL<number>) {
  const rows = await tx.select({ seats }).from(departures).where(eq(departures.id, departureId));
  return onlyRow(rows).seats;
}
