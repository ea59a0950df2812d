import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ROAD_FILE_STATES } from '@/core/api/roadsStaff';
import { instant } from '@/server/db/columns';

/** A removed file keeps its row, so that a content folder does not bring it back on the next start. */
export const roadFiles = pgTable('road_files', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  sha256: text().notNull(),
  bytes: integer().notNull(),
  status: text({ enum: [...ROAD_FILE_STATES, 'removed'] }).notNull(),
  /** The ground that the file covers, known once it has been read. */
  cells: jsonb().$type<number[]>().notNull().default([]),
  percent: integer().notNull().default(0),
  problem: text(),
  addedAt: instant().notNull(),
});

export type RoadFileRow = typeof roadFiles.$inferSelect;
