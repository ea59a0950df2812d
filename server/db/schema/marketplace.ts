import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { CURRENCIES } from '@/core/marketplace/money';
import type { WeeklyPattern } from '@/core/marketplace/schedule';
import { instant } from '@/server/db/columns';
import { users } from '@/server/db/schema/accounts';
import { regionId } from '@/server/db/schema/catalogue';

export const currencyCode = () => text({ enum: CURRENCIES }).notNull();

/** What a listing promises. A booking keeps a copy, as it stood at the hold. */
export const tourTerms = () => ({
  title: text().notNull(),
  priceMinor: integer().notNull(),
  currency: currencyCode(),
  durationMin: integer().notNull(),
  stopIds: text().array().notNull(),
  meetingPoint: text().notNull(),
  included: text().array().notNull(),
});

export const operators = pgTable(
  'operators',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The business outlives its owner's account, because money records name it. */
    userId: uuid()
      .unique('operators_user_id_unique')
      .references(() => users.id, { onDelete: 'set null' }),
    regionId: regionId(),
    name: text().notNull(),
    about: text().notNull(),
    phone: text().notNull(),
    vetted: boolean().notNull().default(false),
  },
  (table) => [index().on(table.regionId)],
);

export const operatorId = () =>
  uuid()
    .notNull()
    .references(() => operators.id);

export const guidedTours = pgTable(
  'guided_tours',
  {
    id: uuid().primaryKey(),
    operatorId: operatorId(),
    ...tourTerms(),
    description: text().notNull(),
    capacity: integer().notNull(),
    cutoffHours: integer().notNull(),
    weekly: jsonb().$type<WeeklyPattern['weekly']>().notNull(),
    blackoutDates: text().array().notNull(),
    published: boolean().notNull(),
    photoKey: text(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** The local day on which departures were last made from the pattern. */
    plannedOn: date(),
  },
  (table) => [index().on(table.operatorId)],
);

export const guidedTourId = () =>
  uuid()
    .notNull()
    .references(() => guidedTours.id);

export const departures = pgTable(
  'departures',
  {
    id: uuid().primaryKey().defaultRandom(),
    guidedTourId: guidedTourId(),
    date: date().notNull(),
    startsAt: instant().notNull(),
    capacity: integer().notNull(),
    blockedSeats: integer().notNull().default(0),
    status: text({ enum: ['scheduled', 'withdrawn', 'cancelled'] })
      .notNull()
      .default('scheduled'),
  },
  (table) => [uniqueIndex().on(table.guidedTourId, table.startsAt)],
);

export type OperatorRow = typeof operators.$inferSelect;
export type GuidedTourRow = typeof guidedTours.$inferSelect;
export type DepartureRow = typeof departures.$inferSelect;
