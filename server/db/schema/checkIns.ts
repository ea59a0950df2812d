import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';
import { ownerId } from '@/server/db/schema/accounts';
import { wineryId } from '@/server/db/schema/catalogue';

export const checkIns = pgTable(
  'check_ins',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    wineryId: wineryId(),
    at: instant().notNull(),
    /** The calendar day at the winery. */
    day: date().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    private: boolean().notNull().default(false),
    plausible: boolean().notNull().default(true),
  },
  (table) => [
    uniqueIndex('check_ins_one_a_day').on(table.userId, table.wineryId, table.day),
    index('check_ins_shared')
      .on(table.wineryId)
      .where(sql`not private`),
  ],
);

export const savedWineries = pgTable(
  'saved_wineries',
  { userId: ownerId(), wineryId: wineryId(), savedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.wineryId] })],
);

export type CheckInRow = typeof checkIns.$inferSelect;
