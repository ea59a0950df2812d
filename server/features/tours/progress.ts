import { and, eq, lte, sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { User } from '@/core/api/accounts';
import type { reportProgress } from '@/core/api/tours';
import { found, Refusal } from '@/core/refusal';
import { isoAfter, notAfter } from '@/core/time/zones';
import { statusOnEnding, TOUR_LIFE_MS } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import { onlyRow, type Db } from '@/server/db/database';
import { clipPlays, tours, type TourRow } from '@/server/db/schema/tours';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { changeTours, findTour } from '@/server/features/tours/records';

export async function closeTour(
  ctx: Context,
  tx: Db,
  tour: TourRow,
  endedAt: string,
): Promise<void> {
  await tx
    .update(tours)
    .set({ status: statusOnEnding(tour.legsDone, tour.legCount), endedAt, updatedAt: ctx.now() })
    .where(eq(tours.id, tour.id));
}

/**
 * Every field only moves one way, so reports may repeat and arrive in any order. One that comes
 * after the server closed the tour can still turn it from abandoned to completed.
 */
export async function recordProgress(
  ctx: Context,
  user: User,
  id: string,
  report: z.output<typeof reportProgress.body>,
): Promise<TourRow> {
  const { clips } = await readCatalogue(ctx);
  const now = ctx.now();
  return changeTours(ctx, user.id, async (tx) => {
    const tour = found(await findTour(tx, user, id), 'Tour');
    if (!tour.startedAt) throw new Refusal(409, 'notStarted', 'This tour has not started');

    const firstPlays = new Map<string, string>();
    for (const { clipId, playedAt } of report.plays) {
      if (clips.has(clipId))
        firstPlays.set(clipId, notAfter(firstPlays.get(clipId) ?? now, playedAt));
    }
    if (firstPlays.size > 0) {
      await tx
        .insert(clipPlays)
        .values([...firstPlays].map(([clipId, playedAt]) => ({ tourId: id, clipId, playedAt })))
        .onConflictDoUpdate({
          target: [clipPlays.tourId, clipPlays.clipId],
          set: { playedAt: sql`least(${clipPlays.playedAt}, excluded.played_at)` },
        });
    }

    const legCount = Math.min(tour.legCount, report.legCount);
    const legsDone = Math.min(legCount, Math.max(tour.legsDone, report.legsDone));
    const hasEnded = tour.endedAt !== null || report.endedAt !== undefined || legsDone === legCount;
    const endedAt = notAfter(tour.endedAt ?? now, report.endedAt);
    const ending = hasEnded && {
      status: statusOnEnding(legsDone, legCount),
      endedAt: endedAt < tour.startedAt ? tour.startedAt : endedAt,
    };
    const changes = { legCount, legsDone, updatedAt: now, ...ending };
    return onlyRow(await tx.update(tours).set(changes).where(eq(tours.id, id)).returning());
  });
}

export async function closeForgottenTours(ctx: Context): Promise<void> {
  const isForgotten = and(
    eq(tours.status, 'active'),
    lte(tours.startedAt, isoAfter(ctx.now(), -TOUR_LIFE_MS)),
  );
  for (const { id, userId } of await ctx.db.select().from(tours).where(isForgotten)) {
    await changeTours(ctx, userId, async (tx) => {
      const [tour] = await tx
        .select()
        .from(tours)
        .where(and(eq(tours.id, id), isForgotten));
      if (tour?.startedAt) await closeTour(ctx, tx, tour, isoAfter(tour.startedAt, TOUR_LIFE_MS));
    });
  }
}
