import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { PROBLEM_KINDS } from '@/core/catalogue/problems';
import { instant } from '@/server/db/columns';
import { ownerId } from '@/server/db/schema/accounts';
import { wineryId } from '@/server/db/schema/catalogue';

/** What travellers tell the editors about a winery. */
export const problemReports = pgTable(
  'problem_reports',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    wineryId: wineryId(),
    kind: text({ enum: PROBLEM_KINDS }).notNull(),
    note: text().notNull(),
    createdAt: instant().notNull(),
    /** Null while it waits for an editor. */
    resolvedAt: instant(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index('problem_reports_open')
      .on(table.createdAt, table.id)
      .where(sql`resolved_at is null`),
    index().on(table.userId, table.createdAt),
  ],
);

export type ProblemReportRow = typeof problemReports.$inferSelect;
