import { and, between, eq, getTableColumns, gt, inArray, ne, or, type SQL } from 'drizzle-orm';

import type { Operator } from '@/core/api/marketplaceStaff';
import { found, Refusal } from '@/core/refusal';
import { addDays } from '@/core/time/zones';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { departures, guidedTours, type DepartureRow } from '@/server/db/schema/marketplace';
import { lockDepartures, seatsTaken } from '@/server/features/bookings/seats';

type Seats = Partial<Pick<DepartureRow, 'capacity' | 'blockedSeats'>>;

export function operatorsDeparture(db: Db, operatorId: string, which: SQL): SQL | undefined {
  const tours = db
    .select({ id: guidedTours.id })
    .from(guidedTours)
    .where(eq(guidedTours.operatorId, operatorId));
  return and(which, inArray(departures.guidedTourId, tours));
}

export function selectDepartures({ db, now }: Context, operatorId: string, which?: SQL) {
  return db
    .select({
      ...getTableColumns(departures),
      title: guidedTours.title,
      meetingPoint: guidedTours.meetingPoint,
      seatsTaken: seatsTaken(now()),
    })
    .from(departures)
    .innerJoin(guidedTours, eq(guidedTours.id, departures.guidedTourId))
    .where(and(eq(guidedTours.operatorId, operatorId), which))
    .orderBy(departures.startsAt, guidedTours.title);
}

export function readWeek(ctx: Context, { id }: Operator, from: string) {
  const isOfInterest = or(
    ne(departures.status, 'withdrawn'),
    gt(departures.blockedSeats, 0),
    gt(seatsTaken(ctx.now()), 0),
  );
  const isInWeek = between(departures.date, from, addDays(from, 6));
  // Holds that week in any time zone, and lets the index skip a tour's years of history.
  const isNearWeek = between(departures.startsAt, addDays(from, -1), addDays(from, 8));
  return selectDepartures(ctx, id, and(isNearWeek, isInWeek, isOfInterest));
}

export function setSeats(ctx: Context, operatorId: string, id: string, seats: Seats) {
  return ctx.db.transaction(async (tx) => {
    const which = operatorsDeparture(tx, operatorId, eq(departures.id, id));
    const [departure] = await lockDepartures(tx, which);
    await resize(tx, [found(departure, 'Departure').id], seats, ctx.now());
  });
}

/** For locked departures. Refusing rolls the whole transaction back. */
export async function resize(tx: Db, ids: string[], seats: Seats, now: string): Promise<void> {
  const which = inArray(departures.id, ids);
  await tx.update(departures).set(seats).where(which);
  const resized = await tx
    .select({ ...getTableColumns(departures), taken: seatsTaken(now) })
    .from(departures)
    .where(which)
    .orderBy(departures.startsAt);
  const tight = resized.find(
    ({ capacity, blockedSeats, taken }) => capacity < blockedSeats + taken,
  );
  if (!tight) return;
  const { date, taken, blockedSeats } = tight;
  const message = `On ${date} the capacity must cover ${taken} seats taken and ${blockedSeats} blocked`;
  throw new Refusal(409, 'belowSeatsTaken', message);
}
