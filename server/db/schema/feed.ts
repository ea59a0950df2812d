import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { POST_TYPES } from '@/core/feed/terms';
import { instant } from '@/server/db/columns';
import { ownerId } from '@/server/db/schema/accounts';

export const feedItems = pgTable(
  'feed_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    actorId: ownerId(),
    type: text({ enum: POST_TYPES }).notNull(),
    /** The id of the check-in, the user's badge or the journal entry. */
    refId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.type, table.refId),
    index().on(table.actorId, table.createdAt, table.id),
  ],
);

export const cheers = pgTable(
  'cheers',
  {
    feedItemId: uuid()
      .notNull()
      .references(() => feedItems.id, { onDelete: 'cascade' }),
    userId: ownerId(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.feedItemId, table.userId] }), index().on(table.userId)],
);
