import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Timetable, TourPlan, Turn } from '@/core/api/tours';
import { TOUR_MODES, TOUR_STATUSES } from '@/core/tours/rules';
import { instant } from '@/server/db/columns';
import { ownerId } from '@/server/db/schema/accounts';

export const tours = pgTable(
  'tours',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    mode: text({ enum: TOUR_MODES }).notNull(),
    loop: boolean().notNull(),
    status: text({ enum: TOUR_STATUSES }).notNull(),
    stopIds: text().array().notNull(),
    leaveAt: jsonb().$type<Timetable['leaveAt']>(),
    stayMinutes: jsonb().$type<Timetable['stayMinutes']>().notNull().default({}),
    /** The kind of roads that the legs were routed on at the start. */
    roads: text().$type<TourPlan['roads']>(),
    startedAt: instant(),
    endedAt: instant(),
    updatedAt: instant().notNull(),
    totalDistanceM: integer().notNull(),
    totalDurationS: integer().notNull(),
    legsDone: integer().notNull().default(0),
    legCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.updatedAt, table.id),
    uniqueIndex('tours_one_active')
      .on(table.userId)
      .where(sql`status = 'active'`),
  ],
);

const tourId = () =>
  uuid()
    .notNull()
    .references(() => tours.id, { onDelete: 'cascade' });

export const tourLegs = pgTable(
  'tour_legs',
  {
    tourId: tourId(),
    index: integer().notNull(),
    fromId: text().notNull(),
    toId: text().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    geometry: text().notNull(),
    clipIds: text().array().notNull(),
    turns: jsonb().$type<Turn[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tourId, table.index] })],
);

export const clipPlays = pgTable(
  'clip_plays',
  { tourId: tourId(), clipId: text().notNull(), playedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.tourId, table.clipId] })],
);

export type TourRow = typeof tours.$inferSelect;
