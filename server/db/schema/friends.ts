import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { ownerId } from '@/server/db/schema/accounts';

/** One row for each pair, with the lower id first. */
export const friendships = pgTable(
  'friendships',
  {
    userA: ownerId(),
    userB: ownerId(),
    status: text({ enum: ['pending', 'accepted'] }).notNull(),
    requestedBy: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index().on(table.userB),
    check('friendships_ordered', sql`${table.userA} < ${table.userB}`),
  ],
);

export const blocks = pgTable('blocks', { userId: ownerId(), blockedId: ownerId() }, (table) => [
  primaryKey({ columns: [table.userId, table.blockedId] }),
  index().on(table.blockedId),
]);
