import { afterAll, expect, test } from 'vitest';

import { listMatchingTours } from '@/core/api/marketplace';
import { setVetted } from '@/core/api/marketplaceStaff';

import { openMarket } from './support/market';
import { addWinery } from './support/places';

const market = await openMarket();
const guest = await market.server.signIn();
afterAll(() => market.stop());

const newStop = async () => (await addWinery(market.server.ctx, market.regionId)).id;

async function matchesFor(...stops: string[]) {
  return (await guest.call(listMatchingTours, { query: { stopIds: stops.join() } })).items;
}

test('tours with most stops in common come first, and none from off the market', async () => {
  const [one, two, elsewhere] = [await newStop(), await newStop(), await newStop()];
  await market.addTour({ title: 'One in common', stopIds: [one, elsewhere] });
  await market.addTour({ title: 'Two in common', stopIds: [one, two] });
  await market.addTour({ title: 'None in common', stopIds: [elsewhere] });
  await market.addTour({ title: 'No departures', stopIds: [one], weekly: [] });
  const { operatorId: id } = await market.addTour({ title: 'Not vetted', stopIds: [one] });
  await market.administrator.call(setVetted, { params: { id }, body: { vetted: false } });

  expect(await matchesFor(one, two)).toMatchObject([
    { title: 'Two in common', sharedStops: 2 },
    { title: 'One in common', sharedStops: 1 },
  ]);
});

test("a match offers the next departure with a seat, as the tour's own calendar shows it", async () => {
  const stop = await newStop();
  const tour = await market.addTour({ stopIds: [stop], capacity: 4 });
  await market.buy(guest, (await tour.on('2027-03-02')).id, 4);
  await market.hold(guest, (await tour.on('2027-03-03')).id, 3);

  const [first, second, third] = await tour.departures();
  expect([first?.seatsLeft, second?.seatsLeft, third?.seatsLeft]).toEqual([0, 1, 4]);
  expect(await matchesFor(stop)).toMatchObject([
    { guidedTourId: tour.params.id, departure: second },
  ]);
});
