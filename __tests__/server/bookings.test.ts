import { randomBytes, randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  cancelBooking,
  createBooking,
  getBooking,
  quoteCancellation,
  rateBooking,
} from '@/core/api/bookings';
import {
  confirmBooking,
  listTroubledRefunds,
  retryRefund,
  setAttendance,
  settleRefund,
} from '@/core/api/bookingsStaff';
import { deleteAccount } from '@/core/api/deletion';
import { getGuidedTour } from '@/core/api/marketplace';
import { saveListing } from '@/core/api/marketplaceStaff';
import { HOLD_MINUTES, MAX_DEPARTURES_HELD } from '@/core/bookings/rules';
import { found } from '@/core/refusal';
import { isoAfter, MINUTE_MS } from '@/core/time/zones';

import { openMarket } from './support/market';

const START = '2027-03-01T00:00:00.000Z';
const HOLD_OVER = isoAfter(START, HOLD_MINUTES * MINUTE_MS);
const market = await openMarket(START);
const { server, till, events, hold, buy, setTime } = market;
const [guest, rival] = [await server.signIn(), await server.signIn()];
afterAll(() => market.stop());
beforeEach(() => {
  setTime(START);
  events.length = 0;
});

async function newDeparture(date = '2027-03-10') {
  const tour = await market.addTour();
  const departure = await tour.on(date);
  return { ...tour, ...departure, seatsLeft: async () => (await tour.on(date)).seatsLeft };
}

async function settle() {
  await market.runJobs();
  await market.deliverAll();
}

describe('paying', () => {
  test('Acceptance check 10: three at 9,500 cost 28,500, and are paid only on the success event', async () => {
    const booking = await hold(guest, (await newDeparture()).id, 3);
    till.charge(booking.paymentRef, 'succeeds');
    expect(await booking.read()).toMatchObject({ amountMinor: 28_500, status: 'pendingPayment' });
    await market.deliverAll();
    expect(await booking.read()).toMatchObject({ status: 'paid' });
  });

  test('200 simultaneous bookings for 10 seats sell exactly 10', { timeout: 120_000 }, async () => {
    const { id, seatsLeft } = await newDeparture();
    const guests = await Promise.all(Array.from({ length: 200 }, () => server.signIn()));
    const results = await Promise.allSettled(guests.map((each) => hold(each, id, 1)));
    const held = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    const refusals = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason.code] : [],
    );
    expect(refusals).toEqual(Array(190).fill('notEnoughSeats'));

    for (const { paymentRef } of held) till.charge(paymentRef, 'succeeds');
    await Promise.all(events.map((event) => market.deliver(event)));
    const statuses = await Promise.all(held.map(async ({ read }) => (await read()).status));
    expect(statuses).toEqual(Array(10).fill('paid'));
    expect(await seatsLeft()).toBe(0);
  });

  test('unsigned, wrongly signed and wrong-amount events change nothing', async () => {
    const booking = await hold(guest, (await newDeparture()).id, 1);
    till.charge(booking.paymentRef, 'succeeds');
    const event = found(events[0], 'Event');
    const unsigned = await server.app.inject({
      method: 'POST',
      url: '/payments/NZ/events',
      body: event,
    });
    expect([
      unsigned.statusCode,
      await market.deliver(event, `whsec_${randomBytes(24).toString('base64')}`),
      await market.deliver({ ...event, data: { ...event.data, amountMinor: 9499 } }),
      await market.deliver({ ...event, data: { ...event.data, currency: 'ZAR' } }),
    ]).toEqual([403, 403, 422, 422]);
    expect(await booking.read()).toMatchObject({ status: 'pendingPayment', paidAt: null });
  });

  test('a repeated request holds once; the price freezes; a declined card keeps the hold', async () => {
    const { id: departureId, seatsLeft, owner, params, form } = await newDeparture();
    const booking = await hold(guest, departureId, 2);
    await owner.call(saveListing, { params, body: { ...form, priceMinor: 20_000 } });
    await guest.call(createBooking, { body: { id: booking.id, departureId, partySize: 2 } });
    till.charge(booking.paymentRef, 'declines');
    await market.deliverAll();
    expect(await booking.read()).toMatchObject({
      status: 'pendingPayment',
      amountMinor: 19_000,
      declinedAt: START,
    });
    expect(await seatsLeft()).toBe(8);
    await expect(rival.call(getBooking, booking)).rejects.toMatchObject({ status: 404 });
  });

  test('a lapsed hold frees its seats with no job, and money for seats since sold is refunded', async () => {
    const { id } = await newDeparture();
    const slow = await hold(guest, id, 10);
    till.charge(slow.paymentRef, 'late');
    setTime(HOLD_OVER);
    const quick = await buy(rival, id, 10);
    await settle();
    expect(await slow.read()).toMatchObject({ status: 'refunded', cancelReason: 'seatsGone' });
    expect(await quick.read()).toMatchObject({ status: 'paid' });
  });

  test('one account holds only so many departures at once', async () => {
    const [hoarder, { departures }] = [await server.signIn(), await market.addTour()];
    const wanted = (await departures()).slice(0, MAX_DEPARTURES_HELD + 3);
    const holdAll = () => Promise.allSettled(wanted.map(({ id }) => hold(hoarder, id, 1)));
    const refused = (await holdAll()).filter(({ status }) => status === 'rejected');
    expect(refused).toMatchObject(Array(3).fill({ reason: { code: 'tooManyHolds' } }));
    setTime(HOLD_OVER);
    expect(await hold(hoarder, wanted.at(-1)?.id ?? '', 1)).toMatchObject({ partySize: 1 });
  });

  test('a success whose event never arrives is found by the reconciling job', async () => {
    const booking = await hold(guest, (await newDeparture()).id, 1);
    till.charge(booking.paymentRef, 'succeeds');
    setTime(HOLD_OVER);
    await market.runJobs();
    expect(await booking.read()).toMatchObject({ status: 'paid' });
  });
});

describe('cancelling', () => {
  test.each([
    ['2027-03-10', '2027-03-07T21:00:00.000Z'],
    // Clocks go back on 4 April: for 10:00 on the 5th the deadline is 11:00 on the 3rd.
    ['2027-04-05', new Date('2027-04-03T11:00:00+13:00').toISOString()],
  ])('a tour on %s refunds until the second before %s', async (date, deadline) => {
    const { id, owner } = await newDeparture(date);
    const [early, late] = [await buy(guest, id, 1), await buy(guest, id, 1)];
    for (const { params } of [early, late]) await owner.call(confirmBooking, { params });
    const cancel = ({ params }: typeof early, quotedRefundMinor: number) =>
      guest.call(cancelBooking, { params, body: { quotedRefundMinor } });

    setTime(isoAfter(deadline, -1000));
    expect(await guest.call(quoteCancellation, early)).toEqual({ refundMinor: 9500 });
    expect(await cancel(early, 9500)).toMatchObject({ status: 'cancelled', refundStatus: 'due' });
    setTime(deadline);
    await expect(cancel(late, 9500)).rejects.toMatchObject({ code: 'quoteChanged' });
    await cancel(late, 0);
    await settle();
    expect(await early.read()).toMatchObject({ status: 'refunded' });
    expect(await late.read()).toMatchObject({ status: 'cancelled', refundStatus: null });
  });

  test("the operator's silence until the cut-off refunds in full", async () => {
    const { id, owner, salesCloseAt } = await newDeparture();
    const booking = await buy(guest, id, 2);
    setTime(salesCloseAt);
    await expect(owner.call(confirmBooking, booking)).rejects.toMatchObject({ code: 'notWaiting' });
    await settle();
    expect(await booking.read()).toMatchObject({ status: 'refunded', cancelReason: 'unanswered' });
  });

  test('giving up a hold that was paid meanwhile, inside 48 hours, forfeits nothing', async () => {
    const booking = await hold(guest, (await newDeparture('2027-03-02')).id, 1);
    await expect(guest.call(quoteCancellation, booking)).rejects.toMatchObject({ code: 'notPaid' });
    till.charge(booking.paymentRef, 'succeeds');
    await market.deliverAll();
    await expect(guest.call(cancelBooking, booking)).rejects.toMatchObject({
      code: 'quoteChanged',
    });
    expect(await booking.read()).toMatchObject({ status: 'paid' });
  });

  test('two operators who have booked each other can close their accounts at once', async () => {
    const [first, second] = [await newDeparture(), await newDeparture()];
    const booked = [await buy(first.owner, second.id, 1), await buy(second.owner, first.id, 1)];
    await Promise.all([first, second].map(({ owner }) => owner.call(deleteAccount)));
    await settle();
    const lastEvents = booked.map(({ paymentRef }) => till.read(paymentRef).events.at(-1)?.type);
    expect(lastEvents).toEqual(['refund.succeeded', 'refund.succeeded']);
  });

  test('a failed refund reaches staff, who can put it right only once', async () => {
    const booking = await buy(guest, (await newDeparture()).id, 1, 'refundFails');
    await guest.call(cancelBooking, { params: booking.params, body: { quotedRefundMinor: 9500 } });
    await settle();
    const { call } = market.administrator;
    const troubled = async () =>
      (await call(listTroubledRefunds)).items.filter(({ bookingId }) => bookingId === booking.id);
    const params = { id: (await troubled())[0]?.id ?? randomUUID() };
    await call(settleRefund, { params, body: { note: 'Bank transfer' } });
    await expect(call(retryRefund, { params })).rejects.toMatchObject({ code: 'notFailed' });
    expect(await troubled()).toEqual([]);
    expect(await booking.read()).toMatchObject({ refundStatus: 'byHand' });
  });
});

test('a guest may rate a tour only after going, and counts once', async () => {
  const { id, owner, params } = await newDeparture();
  const booking = await buy(guest, id, 1);
  await owner.call(confirmBooking, booking);
  const rate = (rating: 3 | 5) =>
    guest.call(rateBooking, { params: booking.params, body: { rating } });
  await expect(rate(5)).rejects.toMatchObject({ code: 'didNotGo' });
  const mark = (attendance: 'arrived' | 'noShow') =>
    owner.call(setAttendance, { params: booking.params, body: { attendance } });
  await expect(mark('arrived')).rejects.toMatchObject({ code: 'notToday' });
  setTime('2027-03-11T00:00:00.000Z');
  await mark('noShow');
  await expect(rate(5)).rejects.toMatchObject({ code: 'didNotGo' });
  await mark('arrived');
  await rate(5);
  await rate(3);
  expect(await guest.call(getGuidedTour, { params })).toMatchObject({ rating: 3, ratingCount: 1 });
});
