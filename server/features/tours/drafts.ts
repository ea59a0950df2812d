import { and, count, eq } from 'drizzle-orm';

import type { User } from '@/core/api/accounts';
import type { RouteChoice, Timetable } from '@/core/api/tours';
import { isRefusal, Refusal } from '@/core/refusal';
import { MAX_DRAFTS, MIN_STOPS } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { tours, type TourRow } from '@/server/db/schema/tours';
import { planRoute } from '@/server/features/tours/planning';
import { changeTours, findTour, writeTour } from '@/server/features/tours/records';

/**
 * A draft that cannot be routed is kept all the same, with totals of zero. Without a timetable,
 * the stored one stays.
 */
export async function keepDraft(
  ctx: Context,
  user: User,
  id: string,
  { mode, loop, stopIds, leaveAt, stayMinutes }: RouteChoice & Partial<Timetable>,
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
      leaveAt,
      stayMinutes:
        stayMinutes &&
        Object.fromEntries(
          Object.entries(stayMinutes).filter(([stopId]) => stopIds.includes(stopId)),
        ),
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
