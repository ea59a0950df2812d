import { and, desc, eq, sql } from 'drizzle-orm';

import type { Atlas } from '@/core/api/atlas';
import type { Context } from '@/server/context';
import { preparedQuery } from '@/server/db/prepared';
import { savedWineries } from '@/server/db/schema/checkIns';
import { awardBadges } from '@/server/features/badges/awards';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import {
  findCellarDoor,
  placeOf,
  readCheckIns,
  withPlaces,
  type Visit,
} from '@/server/features/checkIns/visits';

const savedBy = preparedQuery('saved_wineries_of', (db) =>
  db
    .select({ wineryId: savedWineries.wineryId })
    .from(savedWineries)
    .where(eq(savedWineries.userId, sql.placeholder('userId')))
    .orderBy(desc(savedWineries.savedAt)),
);

export async function readVisits(ctx: Context, userId: string): Promise<Visit[]> {
  return withPlaces(await readCatalogue(ctx), await readCheckIns(ctx.db, userId));
}

export async function readAtlas(ctx: Context, userId: string): Promise<Atlas> {
  const catalogue = await readCatalogue(ctx);
  const [visits, saved] = await Promise.all([
    readVisits(ctx, userId),
    savedBy(ctx.db).execute({ userId }),
  ]);
  // Awarding here is how a new badge reaches past visits without a sweep over every user.
  const { all: badges } = await awardBadges(ctx.db, catalogue, userId, visits);
  const wineryIds = new Set([...visits, ...saved].map(({ wineryId }) => wineryId));
  return {
    checkIns: visits,
    savedWineryIds: saved.map(({ wineryId }) => wineryId),
    places: [...wineryIds].flatMap((id) => placeOf(catalogue, id) ?? []),
    badges,
  };
}

export async function setSaved(ctx: Context, userId: string, wineryId: string, saved: boolean) {
  if (saved) {
    findCellarDoor(await readCatalogue(ctx), wineryId);
    await ctx.db
      .insert(savedWineries)
      .values({ userId, wineryId, savedAt: ctx.now() })
      .onConflictDoNothing();
  } else {
    await ctx.db
      .delete(savedWineries)
      .where(and(eq(savedWineries.userId, userId), eq(savedWineries.wineryId, wineryId)));
  }
}
