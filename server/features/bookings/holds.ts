import { and, eq, gt, ne } from 'drizzle-orm';

import { amountFor, HOLD_MINUTES, MAX_DEPARTURES_HELD } from '@/core/bookings/rules';
import { salesCloseAt } from '@/core/marketplace/schedule';
import { found, Refusal } from '@/core/refusal';
import { isoAfter, MINUTE_MS } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { lockUntilCommit, type Db } from '@/server/db/database';
import { bookings } from '@/server/db/schema/bookings';
import { departures, guidedTours, operators } from '@/server/db/schema/marketplace';
import { countSeats, lockDepartures, seatsLeft } from '@/server/features/bookings/seats';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { isOnMarket, sellingRegion } from '@/server/features/marketplace/offers';

type HoldRequest = { id: string; departureId: string; partySize: number };

/** Checks and takes the seats under one lock. Repeating an id changes nothing. */
export async function holdSeats(ctx: Context, userId: string, request: HoldRequest): Promise<void> {
  const { id, departureId, partySize } = request;
  const catalogue = await readCatalogue(ctx);
  const idTaken = new Refusal(409, 'idTaken', 'Make a new id for this booking');

  await ctx.db.transaction(async (tx) => {
    const [locked] = await lockDepartures(tx, eq(departures.id, departureId));
    const [earlier] = await tx
      .select({ userId: bookings.userId })
      .from(bookings)
      .where(eq(bookings.id, id));
    if (earlier?.userId === userId) return;
    if (earlier) throw idTaken;

    const departure = found(locked, 'Departure');
    const [offer] = await tx
      .select({ tour: guidedTours, operator: operators })
      .from(guidedTours)
      .innerJoin(operators, eq(operators.id, guidedTours.operatorId))
      .where(and(eq(guidedTours.id, departure.guidedTourId), isOnMarket));
    const { tour, operator } = found(offer, 'Departure');
    const region = found(sellingRegion(ctx, catalogue, operator.regionId), 'Departure');

    const now = ctx.now();
    const closesAt = salesCloseAt(departure.startsAt, tour.cutoffHours);
    if (departure.status !== 'scheduled' || closesAt <= now) {
      throw new Refusal(409, 'salesClosed', 'This departure is no longer on sale');
    }
    const left = await countSeats(tx, departureId, seatsLeft(now));
    if (partySize > left) {
      const message = left === 0 ? 'This departure is full' : `Seats left: only ${left}`;
      throw new Refusal(409, 'notEnoughSeats', message, { seatsLeft: left });
    }

    await checkHoldLimit(tx, userId, departureId, now);

    const inserted = await tx
      .insert(bookings)
      .values({
        // The columns of `tourTerms` are copied by name.
        ...tour,
        id,
        userId,
        guidedTourId: tour.id,
        departureId,
        partySize,
        amountMinor: amountFor(tour.priceMinor, partySize),
        status: 'pendingPayment',
        createdAt: now,
        holdUntil: isoAfter(now, HOLD_MINUTES * MINUTE_MS),
        date: departure.date,
        startsAt: departure.startsAt,
        salesCloseAt: closesAt,
        timeZone: region.timeZone,
        country: region.country,
        operatorName: operator.name,
        operatorPhone: operator.phone,
      })
      .onConflictDoNothing()
      .returning({ id: bookings.id });
    if (inserted.length === 0) throw idTaken;
  });
}

async function checkHoldLimit(tx: Db, userId: string, departureId: string, now: string) {
  await lockUntilCommit(tx, `holds:${userId}`);
  const others = await tx
    .selectDistinct({ id: bookings.departureId })
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, userId),
        eq(bookings.status, 'pendingPayment'),
        gt(bookings.holdUntil, now),
        ne(bookings.departureId, departureId),
      ),
    );
  if (others.length >= MAX_DEPARTURES_HELD) {
    const message = `You are holding seats on ${others.length} departures. Pay for one, or give it up, first`;
    throw new Refusal(409, 'tooManyHolds', message);
  }
}
