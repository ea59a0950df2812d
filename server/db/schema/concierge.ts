import { inArray, sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import {
  OPEN_STATUSES,
  REQUEST_STATUSES,
  SENDER_ROLES,
  TIME_WINDOWS,
} from '@/core/concierge/rules';
import { instant } from '@/server/db/columns';
import { ownerId, users } from '@/server/db/schema/accounts';
import { wineryId } from '@/server/db/schema/catalogue';

export const conciergeRequests = pgTable(
  'concierge_requests',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    wineryId: wineryId(),
    date: date().notNull(),
    partySize: integer().notNull(),
    window: text({ enum: TIME_WINDOWS }).notNull(),
    notes: text().notNull(),
    priority: boolean().notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('submitted'),
    confirmedTime: text(),
    declineReason: text(),
    agentId: uuid().references(() => users.id, { onDelete: 'set null' }),
    awaitsReply: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** The last change of status or message. */
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index('concierge_queue')
      .on(sql`(not priority)`, table.date, table.createdAt, table.id)
      .where(inArray(table.status, [...OPEN_STATUSES]).inlineParams()),
    index().on(table.updatedAt, table.id),
    index().on(table.agentId),
  ],
);

export const conciergeMessages = pgTable(
  'concierge_messages',
  {
    id: uuid().primaryKey(),
    /** Orders a thread, which the clocks of several servers could not. */
    sequence: integer().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => conciergeRequests.id, { onDelete: 'cascade' }),
    senderRole: text({ enum: SENDER_ROLES }).notNull(),
    body: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.requestId, table.sequence)],
);

export type RequestRow = typeof conciergeRequests.$inferSelect;
