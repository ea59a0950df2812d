import { and, count, eq, gte, lt } from 'drizzle-orm';

import type { User } from '@/core/api/accounts';
import type { Allowance, RouteChoice, TourPlan } from '@/core/api/tours';
import { isRefusal, Refusal } from '@/core/refusal';
import { monthAround, notAfter } from '@/core/time/zones';
import { BIKE_LOOP_LIMIT_M, exceedsBikeLoopLimit, FREE_STARTS_PER_MONTH } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { tourLegs, tours, type TourRow } from '@/server/db/schema/tours';
import { keepDraft } from '@/server/features/tours/drafts';
import { planRoute } from '@/server/features/tours/planning';
import { closeTour } from '@/server/features/tours/progress';
import { changeTours, findTour, writeTour } from '@/server/features/tours/records';

export async function allowanceAt(db: Db, user: User, moment: string): Promise<Allowance> {
  const { start, end } = monthAround(moment, user.timeZone);
  const resetsAt = end.toISOString();
  if (user.membership === 'member') return { startsLeft: null, resetsAt };
  const [starts] = await db
    .select({ count: count() })
    .from(tours)
    .where(
      and(
        eq(tours.userId, user.id),
        gte(tours.startedAt, start.toISOString()),
        lt(tours.startedAt, resetsAt),
      ),
    );
  return { startsLeft: Math.max(0, FREE_STARTS_PER_MONTH - (starts?.count ?? 0)), resetsAt };
}

/** A repeat finds the tour started and spends nothing. A refused tour is kept as a draft. */
export async function start(
  ctx: Context,
  user: User,
  id: string,
  { startedAt, ...choice }: RouteChoice & { startedAt?: string },
): Promise<TourRow> {
  const earlier = await findTour(ctx.db, user, id);
  if (earlier?.startedAt) return earlier;
  const plan = await planRoute(ctx, user, choice, { isUnderWay: startedAt !== undefined });
  try {
    checkBikeLoop(plan);
    const at = notAfter(ctx.now(), startedAt);
    return await changeTours(ctx, user.id, (tx) => activate(ctx, tx, user, { id, plan, at }));
  } catch (error) {
    if (isRefusal(error)) await keepDraft(ctx, user, id, choice).catch(() => {});
    throw error;
  }
}

function checkBikeLoop(plan: TourPlan): void {
  if (!exceedsBikeLoopLimit(plan)) return;
  const { totalDistanceM, dropStopId } = plan;
  const message = `A bike loop can be at most ${BIKE_LOOP_LIMIT_M / 1000} km`;
  throw new Refusal(422, 'bikeLoopTooLong', message, { totalDistanceM, dropStopId });
}

async function activate(
  ctx: Context,
  tx: Db,
  user: User,
  { id, plan, at }: { id: string; plan: TourPlan; at: string },
) {
  const earlier = await findTour(tx, user, id);
  if (earlier?.startedAt) return earlier;
  const { startsLeft, resetsAt } = await allowanceAt(tx, user, at);
  if (startsLeft === 0) {
    const message = `You have started your ${FREE_STARTS_PER_MONTH} free tours this month`;
    throw new Refusal(403, 'quotaReached', message, { resetsAt });
  }

  // The tour that began last is the active one, even when an offline start is reported after it.
  const [active] = await tx
    .select()
    .from(tours)
    .where(and(eq(tours.userId, user.id), eq(tours.status, 'active')));
  const overtakenAt = active?.startedAt && active.startedAt > at ? active.startedAt : null;
  if (active && !overtakenAt) await closeTour(ctx, tx, active, at);

  const { mode, loop, stopIds, roads, totalDistanceM, totalDurationS, legs } = plan;
  const tour = await writeTour(tx, user, id, {
    mode,
    loop,
    stopIds,
    roads,
    totalDistanceM,
    totalDurationS,
    status: overtakenAt ? 'abandoned' : 'active',
    startedAt: at,
    endedAt: overtakenAt,
    updatedAt: ctx.now(),
    legCount: legs.length,
  });
  await tx.insert(tourLegs).values(legs.map((leg) => ({ ...leg, tourId: id })));
  return tour;
}
