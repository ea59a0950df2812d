import { and, eq, gte, lt, ne, sql, type SQL } from 'drizzle-orm';

import { referenceOf } from '@/core/bookings/rules';
import { addDays, instantAt, wallClock } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { bookings, moneyEntries } from '@/server/db/schema/bookings';
import { toCsv } from '@/server/http/download';

type Account = { id: string; timeZone: string };
/** Days on the operator's clocks, both included. */
type Period = { from: string; to: string };

const COLUMNS = [
  'at',
  'kind',
  'reference',
  'tour',
  'tourDate',
  'partySize',
  'paymentRef',
  'currency',
  'amountMinor',
];

function inStatement({ id, timeZone }: Account, { from, to }: Period) {
  const midnight = (date: string) => instantAt(date, '00:00', timeZone).toISOString();
  return and(
    eq(moneyEntries.operatorId, id),
    gte(moneyEntries.at, midnight(from)),
    lt(moneyEntries.at, midnight(addDays(to, 1))),
  );
}

export function readTotals({ db }: Context, account: Account, period: Period) {
  const { amountMinor, kind, currency } = moneyEntries;
  const sumWhere = (condition: SQL) =>
    sql`coalesce(sum(${amountMinor}) filter (where ${condition}), 0)`;
  return db
    .select({
      currency,
      takenMinor: sumWhere(eq(kind, 'payment')).mapWith(Number),
      refundedMinor: sql`-${sumWhere(ne(kind, 'payment'))}`.mapWith(Number),
      netMinor: sql`sum(${amountMinor})`.mapWith(Number),
    })
    .from(moneyEntries)
    .where(inStatement(account, period))
    .groupBy(currency)
    .orderBy(currency);
}

/** Names no guest. Ends with one total for each currency. */
export async function statementCsv({ db }: Context, account: Account, period: Period) {
  const entries = await db
    .select({
      at: moneyEntries.at,
      kind: moneyEntries.kind,
      currency: moneyEntries.currency,
      amountMinor: moneyEntries.amountMinor,
      bookingId: bookings.id,
      tour: bookings.title,
      tourDate: bookings.date,
      partySize: bookings.partySize,
      paymentRef: bookings.paymentRef,
    })
    .from(moneyEntries)
    .innerJoin(bookings, eq(bookings.id, moneyEntries.bookingId))
    .where(inStatement(account, period))
    .orderBy(moneyEntries.id);

  const totals = new Map<string, number>();
  for (const { currency, amountMinor } of entries) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  return toCsv(COLUMNS, [
    ...entries.map((entry) => ({
      ...entry,
      at: wallClock(entry.at, account.timeZone).format('YYYY-MM-DD HH:mm:ss'),
      reference: referenceOf(entry.bookingId),
    })),
    ...[...totals].map(([currency, amountMinor]) => ({ kind: 'total', currency, amountMinor })),
  ]);
}
