import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';
import { ownerId } from '@/server/db/schema/accounts';

/** Mail and SMS waiting to go out. A row is deleted once it is sent. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    subject: text().notNull(),
    text: text().notNull(),
    attempts: integer().notNull().default(0),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.dueAt), index().on(table.userId)],
);
