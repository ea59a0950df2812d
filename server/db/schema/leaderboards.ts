import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/server/db/schema/accounts';
import { wineries } from '@/server/db/schema/catalogue';

const board = () => ({
  regionId: text().notNull(),
  /** A UTC month as YYYY-MM, or `allTime`. */
  period: text().notNull(),
  score: integer().notNull(),
});

/** Each visible user's count of wineries on each board. Derived from check-ins. */
export const standings = pgTable(
  'standings',
  {
    /** A cascade could not correct `scoreTallies`, so the row stays, nameless, to be subtracted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    ...board(),
  },
  (table) => [
    uniqueIndex('standings_by_user').on(table.userId, table.regionId, table.period),
    index('standings_by_score').on(table.regionId, table.period, table.score, table.userId),
  ],
);

/** How many standings hold each score, so that a rank is a sum over scores and not over users. */
export const scoreTallies = pgTable(
  'score_tallies',
  { ...board(), travellers: integer().notNull() },
  (table) => [primaryKey({ columns: [table.regionId, table.period, table.score] })],
);

/** The region that a visited winery is counted under. Differing from the catalogue reveals a move. */
export const countedWineries = pgTable('counted_wineries', {
  wineryId: text()
    .primaryKey()
    .references(() => wineries.id),
  regionId: text().notNull(),
});
