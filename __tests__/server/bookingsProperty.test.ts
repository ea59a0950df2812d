import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { cancelBooking } from '@/core/api/bookings';
import {
  cancelDeparture,
  confirmBooking,
  declineBooking,
  listTroubledRefunds,
  retryRefund,
} from '@/core/api/bookingsStaff';
import { HOLD_MINUTES, isHeld, isSold } from '@/core/bookings/rules';
import { isRefusal } from '@/core/refusal';
import { isoAfter, MINUTE_MS } from '@/core/time/zones';
import { bookings, moneyEntries } from '@/server/db/schema/bookings';
import { reconcileBookings } from '@/server/features/bookings/reconcile';

import { openMarket } from './support/market';

const SEATS = 4;
const market = await openMarket();
const { server, till, events, administrator } = market;
const { ctx } = server;
const guest = await server.signIn();
afterAll(() => market.stop());

const WEIGHTS = {
  hold: 5,
  pay: 7,
  deliver: 7,
  lose: 1,
  wait: 3,
  resell: 2,
  jobs: 2,
  confirm: 1,
  decline: 1,
  cancel: 2,
  retry: 1,
  weather: 1,
  restart: 1,
};
const action = fc.constantFrom(
  ...Object.entries(WEIGHTS).flatMap(([name, weight]) =>
    Array<keyof typeof WEIGHTS>(weight).fill(name as keyof typeof WEIGHTS),
  ),
);
const steps = fc.array(fc.tuple(action, fc.nat(999)), { minLength: 20, maxLength: 40 });
const CARDS = ['succeeds', 'succeeds', 'late', 'declines', 'refundFails'] as const;

const pick = <Item>(items: readonly Item[], number: number) => items[number % items.length];
const wait = (minutes: number) => market.setTime(isoAfter(ctx.now(), minutes * MINUTE_MS));
const rowsOf = (departureId: string) =>
  ctx.db.select().from(bookings).where(eq(bookings.departureId, departureId));
const countEvents = (paymentRef: string, type: string) =>
  till.read(paymentRef).events.filter((event) => event.type === type).length;

async function retryFailedRefunds() {
  const { items } = await administrator.call(listTroubledRefunds);
  for (const { id } of items) await administrator.call(retryRefund, { params: { id } });
}

async function expectSafe(departureId: string) {
  const rows = await rowsOf(departureId);
  const seated = rows.filter((row) => isSold(row) || isHeld(row, ctx.now()));
  expect(seated.reduce((seats, { partySize }) => seats + partySize, 0)).toBeLessThanOrEqual(SEATS);
  for (const { paymentRef, paidAt, status } of rows) {
    if (paidAt || isSold({ status })) expect(countEvents(paymentRef, 'payment.succeeded')).toBe(1);
    if (status === 'refunded') expect(countEvents(paymentRef, 'refund.succeeded')).toBe(1);
  }
}

/** Every payment is on a live booking or has been paid back, and our books agree with the processor's. */
async function expectSettled(departureId: string) {
  for (const row of await rowsOf(departureId)) {
    const wasCharged = countEvents(row.paymentRef, 'payment.succeeded') === 1;
    expect(wasCharged ? ['paid', 'confirmed', 'refunded'] : ['cancelled']).toContain(row.status);
    const isRefunded = row.status === 'refunded';
    expect(countEvents(row.paymentRef, 'refund.succeeded')).toBe(Number(isRefunded));
    const entries = await ctx.db
      .select()
      .from(moneyEntries)
      .where(eq(moneyEntries.bookingId, row.id))
      .orderBy(moneyEntries.id);
    expect(entries.map(({ amountMinor }) => amountMinor)).toEqual([
      ...(wasCharged ? [row.amountMinor] : []),
      ...(isRefunded ? [-row.amountMinor] : []),
    ]);
  }
}

test(
  'whatever the order of events, cancellations and restarts, no seat or refund goes twice',
  { timeout: 240_000 },
  async () => {
    const { owner, departures } = await market.addTour({ capacity: SEATS });
    // Latest first, and so weeks ahead: a guest who cancels is owed a refund.
    const unused = (await departures()).map(({ id }) => id);
    const body = { note: 'Sorry' };

    const property = fc.asyncProperty(steps, async (script) => {
      const departureId = unused.pop() ?? '';
      const held = [await market.hold(guest, departureId, 2)];
      events.length = 0;
      till.charge(held[0]?.paymentRef ?? '', 'succeeds');
      for (const [name, number] of script) {
        const { params, paymentRef, amountMinor } = pick(held, number) ?? {};
        const event = pick(events, number);
        if (!params || !paymentRef) continue;
        const actions: Record<typeof name, () => unknown> = {
          hold: async () => held.push(await market.hold(guest, departureId, 1 + (number % 3))),
          pay: () => till.charge(paymentRef, pick(CARDS, number >> 3) ?? 'succeeds'),
          // It stays in the list, so that it can come again, and after later ones.
          deliver: async () => event && expect(await market.deliver(event)).toBe(200),
          lose: () => events.splice(number % events.length, 1),
          wait: () => wait(pick([1, 8, 16], number) ?? 1),
          // Every hold lapses, paid for or not, and somebody else takes its seats.
          async resell() {
            wait(HOLD_MINUTES);
            held.push(await market.hold(guest, departureId, SEATS - (number % 2)));
          },
          jobs: market.runJobs,
          confirm: () => owner.call(confirmBooking, { params }),
          decline: () => owner.call(declineBooking, { params, body }),
          cancel: () =>
            guest.call(cancelBooking, { params, body: { quotedRefundMinor: amountMinor } }),
          retry: retryFailedRefunds,
          weather: () =>
            number % 3 === 0 && owner.call(cancelDeparture, { params: { id: departureId }, body }),
          restart: () => number % 3 === 0 && market.restartWorker(),
        };
        await Promise.resolve(actions[name]()).catch((error) =>
          expect(isRefusal(error) || error).toBe(true),
        );
        await expectSafe(departureId);
      }

      for (let round = 0; round < 3; round++) {
        wait(20);
        await reconcileBookings.run(ctx);
        await retryFailedRefunds();
      }
      await expectSafe(departureId);
      await expectSettled(departureId);
    });
    await fc.assert(property, { numRuns: 20, endOnFailure: true });
  },
);
