import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { BADGE_RULES, BADGE_TIERS } from '@/core/badges/terms';
import { instant } from '@/server/db/columns';
import { ownerId } from '@/server/db/schema/accounts';
import { regions } from '@/server/db/schema/catalogue';
import { checkIns } from '@/server/db/schema/checkIns';

export const badges = pgTable('badges', {
  id: text().primaryKey(),
  name: text().notNull(),
  ruleType: text({ enum: BADGE_RULES }).notNull(),
  threshold: integer().notNull(),
  regionId: text().references(() => regions.id),
  tier: text({ enum: BADGE_TIERS }).notNull(),
  retired: boolean().notNull().default(false),
});

export const userBadges = pgTable(
  'user_badges',
  {
    /** What a feed item of type `badge` refers to. */
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    badgeId: text()
      .notNull()
      .references(() => badges.id),
    earnedAt: instant().notNull(),
    /** The check-in whose answer announced it. Null for a badge that applied to past visits. */
    checkInId: uuid().references(() => checkIns.id, { onDelete: 'set null' }),
  },
  (table) => [
    unique().on(table.userId, table.badgeId),
    index().on(table.badgeId),
    index().on(table.checkInId),
  ],
);
