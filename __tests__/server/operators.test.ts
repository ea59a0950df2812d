import { afterAll, expect, test } from 'vitest';

import * as hosting from '@/core/api/bookingsStaff';
import { listGuidedTours } from '@/core/api/marketplace';
import * as staff from '@/core/api/marketplaceStaff';

import { openMarket } from './support/market';
import { addRegion, addWinery } from './support/places';

const market = await openMarket();
const { server, administrator, buy, hold } = market;
const guest = await server.signIn();
afterAll(() => market.stop());

const DAY = '2027-03-10';
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const body = { note: 'Gales' };

test("one operator can neither read nor change another's data", async () => {
  const [
    ours,
    {
      owner: { call },
    },
  ] = [await market.addTour(), await market.addTour()];
  const departure = { id: (await ours.on(DAY)).id };
  const booking = await buy(guest, departure.id, 2);
  const { params } = booking;

  for (const attempt of [
    () => call(hosting.confirmBooking, { params }),
    () => call(hosting.declineBooking, { params, body }),
    () => call(hosting.setAttendance, { params, body: { attendance: 'noShow' } }),
    () => call(hosting.getManifest, { params: departure }),
    () => call(hosting.cancelDeparture, { params: departure, body }),
    () =>
      call(staff.setDepartureSeats, { params: departure, body: { capacity: 5, blockedSeats: 0 } }),
    () => call(staff.saveListing, { params: ours.params, body: { ...ours.form, title: 'Taken' } }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 404 });
  }
  const theirStatement = { params: { id: ours.operatorId }, query: MARCH };
  await expect(call(hosting.getOperatorStatementCsv, theirStatement)).rejects.toMatchObject({
    status: 403,
  });
  expect((await call(hosting.listGuestBookings)).items).toEqual([]);
  expect((await call(hosting.listWaitingBookings)).items).toEqual([]);
  expect((await call(hosting.getStatementTotals, { query: MARCH })).items).toEqual([]);
  expect((await call(staff.listOwnListings)).items).toHaveLength(1);
  expect(await booking.read()).toMatchObject({ status: 'paid', attendance: null });
  expect((await ours.on(DAY)).seatsLeft).toBe(8);
});

test('capacity cannot drop below the seats taken; blocked seats and blackout dates are not sold', async () => {
  const { owner, params, form, on, departures } = await market.addTour();
  const { id } = await on(DAY);
  const booking = await buy(guest, id, 4);
  const setSeats = (capacity: number, blockedSeats: number) =>
    owner.call(staff.setDepartureSeats, { params: { id }, body: { capacity, blockedSeats } });
  await expect(setSeats(3, 0)).rejects.toMatchObject({ code: 'belowSeatsTaken' });
  await expect(
    owner.call(staff.saveListing, { params, body: { ...form, capacity: 3 } }),
  ).rejects.toMatchObject({ code: 'belowSeatsTaken' });
  await setSeats(10, 5);
  expect((await on(DAY)).seatsLeft).toBe(1);

  await owner.call(staff.saveListing, { params, body: { ...form, blackoutDates: [DAY] } });
  expect((await departures()).map(({ date }) => date)).not.toContain(DAY);
  await expect(hold(guest, id, 1)).rejects.toMatchObject({ code: 'salesClosed' });
  expect(await booking.read()).toMatchObject({ status: 'paid' });
});

test('cancelling a departure refunds and tells every guest; the statement keeps currencies apart', async () => {
  const { owner, params, form, on } = await market.addTour({ title: '=Storm Tour' });
  const { id } = await on(DAY);
  await buy(guest, (await on('2027-03-11')).id, 1);
  const first = await buy(guest, id, 2);
  await owner.call(staff.saveListing, { params, body: { ...form, currency: 'AUD' } });
  const [second, unpaid] = [await buy(guest, id, 1), await hold(guest, id, 1)];
  expect((await owner.call(hosting.getManifest, { params: { id } })).takings).toEqual([
    { currency: 'NZD', amountMinor: 19_000 },
    { currency: 'AUD', amountMinor: 9500 },
  ]);

  await owner.call(hosting.cancelDeparture, { params: { id }, body });
  await market.runJobs();
  await market.runJobs();
  const after = await Promise.all([first, second, unpaid].map(({ read }) => read()));
  expect(after.map(({ status }) => status)).toEqual(['refunded', 'refunded', 'cancelled']);
  expect(server.letters.filter(({ text }) => text.includes('Gales'))).toHaveLength(2);

  const csv = await owner.call(hosting.getStatementCsv, { query: MARCH });
  expect(csv.match(/total,.*/g)).toEqual(['total,,,,,,NZD,9500', 'total,,,,,,AUD,0']);
  expect(csv).toContain("'=Storm Tour");
});

test('unvetted means unlisted and unbookable', async () => {
  const { operatorId, on } = await market.addTour();
  const { id } = await on(DAY);
  await administrator.call(staff.setVetted, {
    params: { id: operatorId },
    body: { vetted: false },
  });
  const { items } = await guest.call(listGuidedTours, { params: { id: market.regionId } });
  expect(items.map((tour) => tour.operatorId)).not.toContain(operatorId);
  await expect(hold(guest, id, 1)).rejects.toMatchObject({ status: 404 });
});

test('an operator is vetted only where a processor serves its country', async () => {
  const { id: regionId } = await addRegion(server.ctx, { country: 'ZA' });
  const owner = await server.signIn({ role: 'operator' });
  const { id, hasProcessor } = await owner.call(staff.saveOwnOperator, {
    body: { name: 'Cape Test', regionId, about: 'Made up.', phone: '+27 21 555 0100' },
  });
  expect(hasProcessor).toBe(false);
  await expect(
    administrator.call(staff.setVetted, { params: { id }, body: { vetted: true } }),
  ).rejects.toMatchObject({ code: 'noProcessor' });
});

test("a tour may visit any listed winery of the operator's country, and those are offered", async () => {
  const { ctx } = server;
  const { owner, params, form } = await market.addTour();
  const [next, abroad] = [await addRegion(ctx), await addRegion(ctx, { country: 'AU' })];
  const neighbour = await addWinery(ctx, next.id, { name: 'A Neighbour' });
  const foreign = await addWinery(ctx, abroad.id);
  await addWinery(ctx, next.id, { status: 'draft' });

  const stopIds = (await owner.call(staff.listStopChoices)).items.map(({ id }) => id);
  expect(stopIds).toEqual([...form.stopIds, neighbour.id]);
  const visit = (ids: string[]) =>
    owner.call(staff.saveListing, { params, body: { ...form, stopIds: ids } });
  expect(await visit(stopIds)).toMatchObject({ stopIds });
  await expect(visit([foreign.id])).rejects.toMatchObject({ code: 'unknownWinery' });
});
