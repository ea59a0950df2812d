import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { listRoadFiles } from '@/core/api/roadsStaff';
import { planTour, suggestBikeLoop } from '@/core/api/tours';
import { playFixes } from '@/core/engine/dryRun';
import { simulateTrip } from '@/core/engine/simulator';
import { BIKE_LOOP_LIMIT_M, TOUR_MODES } from '@/core/tours/rules';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';
import { importRoads } from '@/server/features/roads/importRoads';
import { roadService } from '@/server/features/roads/service';
import { STARTER_CONTENT_DIR } from '@/server/paths';

import { clip } from '../core/support/tinyTours';
import { addRegion, addWinery } from './support/places';
import { startTestServer, type TestServer, type TestUser } from './support/testServer';

const REAL_DATA_DIR = process.env.REAL_DATA_DIR ?? '';
const REGIONS = ['nz-marlborough', 'au-yarra-valley', 'us-napa-valley', 'za-stellenbosch'];
const LONG_ENOUGH_S = 150;
const BELIEVABLE_KMH = { drive: [35, 85], bike: [11, 21] };

describe.skipIf(!REAL_DATA_DIR)('real roads (skipped unless REAL_DATA_DIR is set)', () => {
  let server: TestServer;
  let editor: TestUser;
  beforeAll(async () => {
    server = await startTestServer({
      contentFolders: [STARTER_CONTENT_DIR, join(REAL_DATA_DIR, 'coverage')],
    });
    editor = await server.signIn({ role: 'editor', member: true });
  }, 600_000);
  afterAll(() => server.stop());

  async function wineriesOf(regionId: string) {
    const { wineries } = await readCatalogue(server.ctx);
    const { routable } = await roadCoverage(server.ctx);
    const all = [...wineries.values()].filter((winery) => winery.regionId === regionId);
    return {
      reached: all.filter(({ id }) => routable.has(id)),
      stranded: all.filter(({ id }) => !routable.has(id)),
    };
  }

  test('they displace all the starter roads', async () => {
    const { items } = await editor.call(listRoadFiles);
    expect(
      items.filter(({ isSimplified, status }) => isSimplified && status !== 'displaced'),
    ).toEqual([]);
  });

  describe.each(REGIONS)('%s', (regionId) => {
    test.each(TOUR_MODES)('a six-stop %s tour plans and plays through', async (mode) => {
      const { reached } = await wineriesOf(regionId);
      const stride = Math.floor(reached.length / 6);
      const stopIds = reached
        .filter((_, at) => at % stride === 0)
        .slice(0, 6)
        .map(({ id }) => id);
      const plan = await editor.call(planTour, {
        body: { mode, loop: false, stopIds, optimise: true },
      });
      const [least = 0, most = 0] = BELIEVABLE_KMH[mode];
      const kmh = (plan.totalDistanceM / plan.totalDurationS) * 3.6;
      expect([plan.roads, plan.legs.length]).toEqual(['full', 5]);
      expect(kmh).toBeGreaterThan(least);
      expect(kmh).toBeLessThan(most);

      const { state, plays, arrivals } = playFixes(plan, simulateTrip(plan.legs));
      expect(state.status).toBe('completed');
      expect(arrivals.map(({ stopId }) => stopId)).toEqual(plan.stopIds);
      expect(plays.length).toBeGreaterThan(0);
    });

    test.each([15_000, 30_000, BIKE_LOOP_LIMIT_M])(
      'a bike loop of about %i m is found',
      async (distanceM) => {
        const { reached } = await wineriesOf(regionId);
        const near = reached.toSorted((a, b) => a.lng - b.lng)[Math.floor(reached.length / 2)] ?? {
          lat: 0,
          lng: 0,
        };
        const { totalDistanceM } = await editor.call(suggestBikeLoop, {
          body: { near, distanceM },
        });
        expect(Math.abs(totalDistanceM / distanceM - 1)).toBeLessThan(0.25);
        expect(totalDistanceM).toBeLessThanOrEqual(BIKE_LOOP_LIMIT_M);
      },
    );
  });

  test.each([
    ['bike', 15],
    ['drive', 15],
    ['drive', 50],
    ['drive', 80],
    ['drive', 100],
  ] as const)(
    'by %s at %i km/h, 19 in 20 arrival stories end 5–60 s before the gate',
    async (mode, kmh) => {
      const speedMps = kmh / 3.6;
      const marginsS: number[] = [];
      for (const regionId of REGIONS) {
        const { reached } = await wineriesOf(regionId);
        for (const [seed, to] of reached.slice(1, 31).entries()) {
          const stopIds = [reached[seed]?.id ?? '', to.id];
          const plan = await editor
            .call(planTour, { body: { mode, loop: false, stopIds } })
            .catch(() => undefined);
          if (!plan || plan.totalDistanceM / speedMps < LONG_ENOUGH_S) continue;
          const story = clip('story', [0], {
            kind: 'arrival',
            wineryId: to.id,
            triggerLat: to.lat,
            triggerLng: to.lng,
            durationS: 25 + (seed % 4) * 10,
          });
          const { plays } = playFixes(
            { ...plan, clips: [story] },
            simulateTrip(plan.legs, { speedMps, noiseM: 8, seed }),
          );
          marginsS.push(plan.totalDistanceM / speedMps - (plays[0]?.endS ?? Infinity));
        }
      }
      const onTime = marginsS.filter((marginS) => marginS >= 5 && marginS <= 60);
      console.log(`${mode}, ${kmh} km/h: ${onTime.length} of ${marginsS.length} on time`);
      expect(marginsS.length).toBeGreaterThan(50);
      expect(onTime.length / marginsS.length).toBeGreaterThanOrEqual(0.95);
    },
  );

  test('a stop with no road near it is named', async () => {
    const { reached, stranded } = await wineriesOf('nz-marlborough');
    const stopIds = [reached[0]?.id ?? '', stranded[0]?.id ?? ''];
    await expect(
      editor.call(planTour, { body: { mode: 'drive', loop: false, stopIds } }),
    ).rejects.toMatchObject({
      code: 'stopOffRoad',
      message: expect.stringContaining(stranded[0]?.name ?? 'a name'),
    });
  });

  test('an untouched extract joins the others and routes', async () => {
    const { ctx } = server;
    await importRoads(ctx, [join(REAL_DATA_DIR, 'osm/liechtenstein.osm.pbf')]);
    await roadService(ctx).refresh();
    const region = await addRegion(ctx);
    const vaduz = await addWinery(ctx, region.id, { lat: 47.1446, lng: 9.5176 });
    const balzers = await addWinery(ctx, region.id, { lat: 47.0666, lng: 9.5025 });
    for (const mode of TOUR_MODES) {
      const { legs } = await editor.call(planTour, {
        body: { mode, loop: true, stopIds: [vaduz.id, balzers.id] },
      });
      for (const { distanceM, turns } of legs) {
        expect(distanceM).toBeGreaterThan(8500);
        expect(distanceM).toBeLessThan(14_000);
        expect(turns.length).toBeGreaterThan(1);
      }
    }
  }, 600_000);
});
