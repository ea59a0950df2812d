import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import {
  ATTENDANCES,
  BOOKING_STATUSES,
  CANCEL_REASONS,
  REFUND_STATUSES,
} from '@/core/bookings/rules';
import { instant } from '@/server/db/columns';
import { users } from '@/server/db/schema/accounts';
import {
  currencyCode,
  departures,
  guidedTourId,
  operatorId,
  tourTerms,
} from '@/server/db/schema/marketplace';

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    /** Money records outlive their user, with no name. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    operatorId: operatorId(),
    guidedTourId: guidedTourId(),
    departureId: uuid()
      .notNull()
      .references(() => departures.id),
    partySize: integer().notNull(),
    amountMinor: integer().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    holdUntil: instant().notNull(),

    ...tourTerms(),
    date: date().notNull(),
    startsAt: instant().notNull(),
    salesCloseAt: instant().notNull(),
    timeZone: text().notNull(),
    operatorName: text().notNull(),
    operatorPhone: text().notNull(),
    /** Picks the processor. */
    country: text().notNull(),

    paymentRef: text().notNull().default(''),
    declinedAt: instant(),
    paidAt: instant(),
    answerBy: instant(),
    /** When to ask the processor next. Null while it can have nothing new to say. */
    checkAt: instant(),
    cancelReason: text({ enum: CANCEL_REASONS }),
    operatorNote: text().notNull().default(''),
    attendance: text({ enum: ATTENDANCES }),
    rating: integer(),
  },
  (table) => [
    // These two hold every column that counting seats reads, so a count never touches the table.
    index('bookings_seats_index').on(
      table.departureId,
      table.status,
      table.holdUntil,
      table.partySize,
    ),
    index('bookings_calendar_index').on(
      table.guidedTourId,
      table.startsAt,
      table.departureId,
      table.status,
      table.holdUntil,
      table.partySize,
    ),
    index().on(table.userId, table.startsAt, table.id),
    index().on(table.operatorId, table.createdAt, table.id),
    index()
      .on(table.holdUntil)
      .where(sql`status = 'pendingPayment'`),
    index()
      .on(table.answerBy)
      .where(sql`status = 'paid'`),
    index()
      .on(table.checkAt)
      .where(sql`check_at is not null`),
  ],
);

const bookingId = () =>
  uuid()
    .notNull()
    .references(() => bookings.id);

/** One attempt to pay a booking back in full. Its id is the processor's idempotency key. */
export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: bookingId(),
    attempt: integer().notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    /** Why it failed, or how it was paid by hand. */
    note: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.bookingId, table.attempt),
    uniqueIndex('refunds_never_twice')
      .on(table.bookingId)
      .where(sql`status <> 'failed'`),
    index().on(table.status),
  ],
);

/** Only ever added to. Money in is positive, money out negative. */
export const moneyEntries = pgTable(
  'money_entries',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    bookingId: bookingId(),
    operatorId: operatorId(),
    kind: text({ enum: ['payment', 'refund', 'refundReturned', 'refundByHand'] }).notNull(),
    amountMinor: integer().notNull(),
    currency: currencyCode(),
    /** The processor's event that proves it. Null for a refund by hand. */
    eventId: text(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.operatorId, table.at),
    uniqueIndex().on(table.bookingId, table.eventId),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;
export type RefundRow = typeof refunds.$inferSelect;
export type MoneyEntryRow = typeof moneyEntries.$inferSelect;
