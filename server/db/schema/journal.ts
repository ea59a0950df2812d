import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';
import { ownerId } from '@/server/db/schema/accounts';
import { wineries } from '@/server/db/schema/catalogue';

export const photos = pgTable(
  'photos',
  {
    key: text().primaryKey(),
    userId: ownerId(),
    /** When the sweep next asks whether any entry shows it. Null while one is known to. */
    sweepAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.sweepAt)],
);

export const journalEntries = pgTable(
  'journal_entries',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    wineryId: text().references(() => wineries.id),
    wineName: text().notNull(),
    vintage: integer(),
    varietal: text(),
    note: text().notNull(),
    rating: integer().notNull(),
    photoKey: text().references(() => photos.key, { onDelete: 'set null' }),
    shared: boolean().notNull(),
    searchText: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** A deleted entry is hidden, and kept a while so that Undo restores its photo and cheers. */
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index()
      .on(table.userId, table.wineryId)
      .where(sql`deleted_at is null`),
    index().on(table.photoKey),
    index().on(table.deletedAt),
  ],
);

export type EntryRow = typeof journalEntries.$inferSelect;
