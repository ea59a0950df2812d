import { and, eq } from 'drizzle-orm';

import type { User } from '@/core/api/accounts';
import type { TourPlan } from '@/core/api/tours';
import { found } from '@/core/refusal';
import type { Context } from '@/server/context';
import { lockUntilCommit, type Db } from '@/server/db/database';
import { newestFirst } from '@/server/db/paging';
import { clipPlays, tourLegs, tours, type TourRow } from '@/server/db/schema/tours';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import {
  isAudible,
  lockedRegionNames,
  narrate,
  withAudioLink,
} from '@/server/features/tours/narration';

type TourFields = Omit<typeof tours.$inferInsert, 'id' | 'userId'>;

/** Changes to one user's tours take turns, which is what keeps the quota and "one active" true. */
export function changeTours<Result>(
  ctx: Context,
  userId: string,
  change: (tx: Db) => Promise<Result>,
) {
  return ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, `tours ${userId}`);
    return change(tx);
  });
}

export async function findTour(db: Db, user: User, id: string): Promise<TourRow | undefined> {
  const [tour] = await db
    .select()
    .from(tours)
    .where(and(eq(tours.id, id), eq(tours.userId, user.id)));
  return tour;
}

/** Creates the tour or overwrites the user's own. An id that someone else holds is not found. */
export async function writeTour(
  tx: Db,
  user: User,
  id: string,
  fields: TourFields,
): Promise<TourRow> {
  const [tour] = await tx
    .insert(tours)
    .values({ ...fields, id, userId: user.id })
    .onConflictDoUpdate({ target: tours.id, set: fields, setWhere: eq(tours.userId, user.id) })
    .returning();
  return found(tour, 'Tour');
}

export async function pageOfTours(ctx: Context, user: User, cursor?: string) {
  const paging = newestFirst(tours.updatedAt, tours.id, cursor);
  const rows = await ctx.db
    .select()
    .from(tours)
    .where(and(eq(tours.userId, user.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, ({ updatedAt }) => updatedAt);
}

export async function readTour(ctx: Context, user: User, id: string) {
  const tour = found(await findTour(ctx.db, user, id), 'Tour');
  const plays = await ctx.db
    .select()
    .from(clipPlays)
    .where(eq(clipPlays.tourId, id))
    .orderBy(clipPlays.playedAt);
  return {
    ...tour,
    plays,
    plan: await storedPlan(
      ctx,
      user,
      tour,
      plays.map(({ clipId }) => clipId),
    ),
  };
}

/** The route as it was at the start, whatever has happened to roads and wineries since. */
async function storedPlan(
  ctx: Context,
  user: User,
  tour: TourRow,
  playedIds: string[],
): Promise<TourPlan | null> {
  if (!tour.roads) return null;
  const catalogue = await readCatalogue(ctx);
  const legs = await ctx.db
    .select()
    .from(tourLegs)
    .where(eq(tourLegs.tourId, tour.id))
    .orderBy(tourLegs.index);
  const audible = (clipIds: string[]) =>
    [...new Set(clipIds)]
      .flatMap((clipId) => catalogue.clips.get(clipId) ?? [])
      .filter((clip) => clip.status !== 'draft' && isAudible(catalogue, user, clip));
  const stops = tour.stopIds.flatMap((stopId) => catalogue.wineries.get(stopId) ?? []);
  return {
    ...tour,
    roads: tour.roads,
    stops,
    legs: legs.map((leg) => ({ ...leg, clipIds: audible(leg.clipIds).map(({ id }) => id) })),
    // The approach leg is not stored, but what played on it belongs in the summary.
    clips: audible([...legs.flatMap(({ clipIds }) => clipIds), ...playedIds]).map((clip) =>
      withAudioLink(ctx, clip),
    ),
    lockedClipCount: narrate(catalogue, user, tour.mode, legs).withheld.length,
    lockedRegionNames: lockedRegionNames(catalogue, user, stops),
  };
}
