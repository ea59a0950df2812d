import { and, eq, gt, inArray } from 'drizzle-orm';

import { plannedStarts } from '@/core/marketplace/schedule';
import { found } from '@/core/refusal';
import { localDate } from '@/core/time/zones';
import type { Job } from '@/server/context';
import type { Db } from '@/server/db/database';
import { regions } from '@/server/db/schema/catalogue';
import {
  departures,
  guidedTours,
  operators,
  type DepartureRow,
  type GuidedTourRow,
} from '@/server/db/schema/marketplace';
import { lockDepartures } from '@/server/features/bookings/seats';
import { resize } from '@/server/features/marketplace/departures';

/**
 * Brings a locked tour's coming departures in line with its pattern. None is deleted: one that left
 * the pattern is withdrawn from sale and keeps its guests. A new capacity reaches those that still
 * had `earlierCapacity`.
 */
export async function planDepartures(
  tx: Db,
  tour: GuidedTourRow,
  { timeZone, now, earlierCapacity }: { timeZone: string; now: string; earlierCapacity?: number },
): Promise<void> {
  const { id: guidedTourId, capacity } = tour;
  const planned = plannedStarts(tour, timeZone, now);
  const wanted = new Set(planned.map(({ startsAt }) => startsAt));
  const coming = await lockDepartures(
    tx,
    and(eq(departures.guidedTourId, guidedTourId), gt(departures.startsAt, now)),
  );
  const idsOf = (matches: (departure: DepartureRow) => boolean) =>
    coming.filter((each) => each.status !== 'cancelled' && matches(each)).map(({ id }) => id);

  for (const status of ['scheduled', 'withdrawn'] as const) {
    const isWanted = status === 'scheduled';
    const ids = idsOf((each) => each.status !== status && wanted.has(each.startsAt) === isWanted);
    await tx.update(departures).set({ status }).where(inArray(departures.id, ids));
  }
  if (earlierCapacity !== undefined && earlierCapacity !== capacity) {
    const usual = idsOf((each) => each.capacity === earlierCapacity);
    await resize(tx, usual, { capacity }, now);
  }
  const known = new Set(coming.map(({ startsAt }) => startsAt));
  const added = planned.filter(({ startsAt }) => !known.has(startsAt));
  if (added.length > 0) {
    await tx
      .insert(departures)
      .values(added.map((start) => ({ ...start, guidedTourId, capacity })));
  }
  await tx
    .update(guidedTours)
    .set({ plannedOn: localDate(now, timeZone) })
    .where(eq(guidedTours.id, guidedTourId));
}

/** Moves each tour's sales horizon on, once a local day. */
export const extendDepartures: Job = {
  name: 'extend-departures',
  everyMinutes: 60,
  async run({ db, now }) {
    const tours = await db
      .select({ id: guidedTours.id, plannedOn: guidedTours.plannedOn, timeZone: regions.timeZone })
      .from(guidedTours)
      .innerJoin(operators, eq(operators.id, guidedTours.operatorId))
      .innerJoin(regions, eq(regions.id, operators.regionId));
    for (const { id, plannedOn, timeZone } of tours) {
      if (plannedOn === localDate(now(), timeZone)) continue;
      await db.transaction(async (tx) => {
        const tour = found(await lockTour(tx, id), 'Guided tour');
        await planDepartures(tx, tour, { timeZone, now: now() });
      });
    }
  },
};

export async function lockTour(tx: Db, id: string): Promise<GuidedTourRow | undefined> {
  const [tour] = await tx
    .select()
    .from(guidedTours)
    .where(eq(guidedTours.id, id))
    .for('no key update');
  return tour;
}
