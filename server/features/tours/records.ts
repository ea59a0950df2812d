import { and, count, eq } from 'drizzle-orm';

import type { User } from '@/core/api/accounts';
import type { RouteChoice, TourPlan } from '@/core/api/tours';
import { found, isRefusal, Refusal } from '@/core/refusal';
import { MAX_DRAFTS, MIN_STOPS } from '@/core/tours/rules';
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
import { planRoute } from '@/server/features/tours/planning';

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

/** A draft that cannot be routed is kept all the same, with totals of zero. */
export async function keepDraft(
  ctx: Context,
  user: User,
  id: string,
  { mode, loop, stopIds }: RouteChoice,
) {
  const choice = { mode, loop, stopIds };
  const plan =
    stopIds.length < MIN_STOPS
      ? undefined
      : await planRoute(ctx, user, choice).catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
        });
  return changeTours(ctx, user.id, async (tx) => {
    const existing = await findTour(tx, user, id);
    if (existing) checkIsDraft(existing);
    else await checkRoomForDraft(tx, user);
    return writeTour(tx, user, id, {
      ...choice,
      status: 'draft',
      updatedAt: ctx.now(),
      totalDistanceM: plan?.totalDistanceM ?? 0,
      totalDurationS: plan?.totalDurationS ?? 0,
    });
  });
}

/** Repeatable. A started tour stays, because the quota counts it. */
export function discardDraft(ctx: Context, user: User, id: string): Promise<void> {
  return changeTours(ctx, user.id, async (tx) => {
    const tour = await findTour(tx, user, id);
    if (!tour) return;
    checkIsDraft(tour);
    await tx.delete(tours).where(eq(tours.id, id));
  });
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

function checkIsDraft(tour: TourRow): void {
  if (tour.status !== 'draft')
    throw new Refusal(409, 'alreadyStarted', 'This tour has already started');
}

async function checkRoomForDraft(tx: Db, user: User): Promise<void> {
  const [drafts] = await tx
    .select({ count: count() })
    .from(tours)
    .where(and(eq(tours.userId, user.id), eq(tours.status, 'draft')));
  if ((drafts?.count ?? 0) >= MAX_DRAFTS) {
    throw new Refusal(409, 'tooManyDrafts', `You can keep ${MAX_DRAFTS} drafts. Delete one first`);
  }
}
