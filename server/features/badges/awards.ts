import { randomUUID } from 'node:crypto';

import { and, eq, getTableColumns, isNotNull, not, or, sql } from 'drizzle-orm';

import type { EarnedBadge } from '@/core/api/badges';
import { listedByRegion, measureBadges } from '@/core/badges/progress';
import type { Db } from '@/server/db/database';
import { preparedQuery } from '@/server/db/prepared';
import { badges, userBadges } from '@/server/db/schema/badges';
import { isListed, perCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import type { Visit } from '@/server/features/checkIns/visits';

export const BADGE_ORDER = [badges.threshold, badges.id];

export type Award = EarnedBadge & { awardId: string };

const withAward = {
  ...getTableColumns(badges),
  awardId: userBadges.id,
  earnedAt: userBadges.earnedAt,
};

const badgesOf = preparedQuery('badges_of', (db) =>
  db
    .select(withAward)
    .from(badges)
    .leftJoin(
      userBadges,
      and(eq(userBadges.badgeId, badges.id), eq(userBadges.userId, sql.placeholder('userId'))),
    )
    .where(or(not(badges.retired), isNotNull(userBadges.earnedAt)))
    .orderBy(...BADGE_ORDER),
);

const listedWineries = perCatalogue((catalogue) =>
  listedByRegion([...catalogue.wineries.values()].filter((winery) => isListed(catalogue, winery))),
);

/**
 * Awards whatever these visits have reached, dated by the visit that reached it. `all` holds every
 * badge that the user has or can earn, and `fresh` those that this call awarded.
 */
export async function awardBadges(
  db: Db,
  catalogue: Catalogue,
  userId: string,
  visits: Visit[],
  checkInId: string | null = null,
) {
  const rows = await badgesOf(db).execute({ userId });
  const measure = measureBadges(visits, listedWineries(catalogue));

  const all = rows.map((badge) => ({
    ...badge,
    earnedAt: badge.earnedAt ?? measure(badge).reachedAt,
  }));
  const fresh = all.flatMap(({ earnedAt, ...badge }) =>
    earnedAt && !badge.awardId ? [{ ...badge, earnedAt, awardId: randomUUID() }] : [],
  );
  if (fresh.length === 0) return { all, fresh };

  const inserted = await db
    .insert(userBadges)
    .values(
      fresh.map(({ awardId, id, earnedAt }) => ({
        id: awardId,
        userId,
        badgeId: id,
        earnedAt,
        checkInId,
      })),
    )
    .onConflictDoNothing()
    .returning({ id: userBadges.id });
  return { all, fresh: fresh.filter(({ awardId }) => inserted.some(({ id }) => id === awardId)) };
}

export function badgesAnnouncedBy(db: Db, checkInId: string): Promise<Award[]> {
  return db
    .select(withAward)
    .from(userBadges)
    .innerJoin(badges, eq(badges.id, userBadges.badgeId))
    .where(eq(userBadges.checkInId, checkInId))
    .orderBy(...BADGE_ORDER);
}
