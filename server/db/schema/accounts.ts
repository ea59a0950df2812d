import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { STAFF_ROLES } from '@/core/accounts/roles';
import { instant } from '@/server/db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A lower-case email address or an E.164 number. Null once the account is closed. */
    contact: text().unique(),
    username: text().notNull().unique(),
    displayName: text().notNull(),
    homeCountry: text(),
    leaderboardVisible: boolean().notNull().default(true),
    shareJournalByDefault: boolean().notNull().default(false),
    timeZone: text().notNull().default('UTC'),
    nextTimeZone: text(),
    nextTimeZoneFrom: instant(),
    ageConfirmed: boolean().notNull().default(false),
    role: text({ enum: STAFF_ROLES }),
    createdAt: instant().notNull(),
    /** A closed account is hidden at once and erased later. */
    closedAt: instant(),
  },
  (table) => [
    index('users_username_prefix').on(table.username.op('text_pattern_ops')),
    index()
      .on(table.role)
      .where(sql`role is not null`),
    index()
      .on(table.closedAt)
      .where(sql`closed_at is not null`),
  ],
);

/** A column for rows that are erased together with their user. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownerId(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** Keyed hashes both, so that this table names nobody. */
    contactHash: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.contactHash, table.id)],
);

export const entitlements = pgTable(
  'entitlements',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    productId: text().notNull(),
    expiresAt: instant().notNull(),
    source: text({ enum: ['local', 'administrator'] }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt, table.id)],
);
