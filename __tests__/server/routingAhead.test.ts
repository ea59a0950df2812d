import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { TOUR_MODES } from '@/core/tours/rules';
import { wineries } from '@/server/db/schema/catalogue';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';
import { openNetwork } from '@/server/routing/network';

import { addRegion, addWinery } from './support/places';
import { PATIENTLY, routedAhead } from './support/routedAhead';
import { serverForFile } from './support/sharedServer';
import { drawMap, place, uploadRoads, type Point } from './support/tinyMaps';

const NOT_ROUTED_AHEAD = 'no longer in service';

const server = await serverForFile();
const { ctx } = server;
const road = (...through: Point[]) => ({ through });
await uploadRoads(
  server,
  'valley.osm',
  drawMap([road([0, 0], [4, 0], [8, 0]), road([4, 0], [4, 4]), road([20, 0], [24, 0])]),
);
await addRegion(ctx, { id: 'valley' });
const pinAt = (point: Point) => ({ regionId: 'valley', ...place(point) });
const pins = { west: pinAt([1, 0]), hill: pinAt([4, 3]), island: pinAt([22, 0]) };
for (const [id, pin] of Object.entries(pins)) await addWinery(ctx, 'valley', { id, ...pin });

/** The same roads as a restart would find them, with Valhalla out of reach. */
async function settledAndReopened() {
  const serving = await routedAhead(ctx);
  const reopened = openNetwork(serving.graphDir, (error) => expect.unreachable(String(error)));
  reopened.router.close();
  onTestFinished(reopened.close);
  return { serving, reopened };
}

test(
  'every leg of a region is kept before anyone asks, just as Valhalla gives it',
  PATIENTLY,
  async () => {
    const { serving, reopened } = await settledAndReopened();
    for (const mode of TOUR_MODES) {
      for (const from of Object.values(pins)) {
        for (const to of Object.values(pins).filter((pin) => pin !== from)) {
          const direct = await serving.router.ask('leg', mode, from, to);
          expect(await reopened.leg(mode, from, to)).toEqual(direct);
        }
      }
    }
    expect((await reopened.leg('drive', pins.west, pins.hill))?.distanceM).toBeCloseTo(6000, -2);
    expect(await reopened.leg('drive', pins.west, pins.island)).toBeNull();
  },
);

test('a moved pin gets new legs, and its old ones are dropped', PATIENTLY, async () => {
  const moved = pinAt([7.5, 0]);
  await changeCatalogue(ctx, (tx) => tx.update(wineries).set(moved).where(eq(wineries.id, 'hill')));
  const { reopened } = await settledAndReopened();
  expect((await reopened.leg('drive', pins.west, moved))?.distanceM).toBeCloseTo(6500, -2);
  await expect(reopened.leg('drive', pins.west, pins.hill)).rejects.toThrow(NOT_ROUTED_AHEAD);
  await expect(reopened.leg('bike', pins.hill, pins.west)).rejects.toThrow(NOT_ROUTED_AHEAD);
});

test('a slow survey of an older catalogue does not undo a newer one', PATIENTLY, async () => {
  const network = await routedAhead(ctx);
  const { nearestRoads } = network;
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const asked = vi
    .spyOn(network, 'nearestRoads')
    .mockImplementationOnce((places) => released.then(() => nearestRoads(places)));
  await addWinery(ctx, 'valley', pinAt([2, 0]));
  const older = roadCoverage(ctx);
  await vi.waitUntil(() => asked.mock.calls.length > 0, PATIENTLY);
  const newest = await addWinery(ctx, 'valley', pinAt([3, 0]));
  await roadCoverage(ctx);
  release();
  await older;

  const { reopened } = await settledAndReopened();
  expect((await reopened.leg('drive', pins.west, newest))?.distanceM).toBeCloseTo(2000, -2);
});
