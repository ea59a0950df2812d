import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { planTour, rerouteLeg, suggestBikeLoop, type RouteChoice } from '@/core/api/tours';
import { metresBetween } from '@/core/geo/distance';
import { decodePath } from '@/core/geo/path';
import { ORIGIN_ID } from '@/core/tours/rules';
import { wineries } from '@/server/db/schema/catalogue';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';

import { addRegion, addWinery } from './support/places';
import { PATIENTLY, routedAhead } from './support/routedAhead';
import { serverForFile } from './support/sharedServer';
import { addClipAt, drawMap, place, uploadRoads, type Point } from './support/tinyMaps';

const server = await serverForFile();
const { ctx } = server;
const free = await server.signIn();
const member = await server.signIn({ member: true });

await uploadRoads(
  server,
  'valley.osm',
  drawMap([
    {
      through: [
        [0, 0],
        [4, 0],
        [8, 0],
        [12, 0],
      ],
      tags: { name: 'Valley Road' },
    },
    {
      through: [
        [8, 0],
        [8, 4],
      ],
      tags: { name: 'Hill Road' },
    },
    {
      through: [
        [8, 4],
        [0, 4],
        [0, 0],
      ],
      tags: { name: 'Back Road', oneway: 'yes' },
    },
    {
      through: [
        [12, 0],
        [12, -3],
      ],
      tags: { highway: 'track' },
    },
    {
      through: [
        [30, 0],
        [34, 0],
      ],
      tags: { name: 'Island Road' },
    },
    {
      through: [
        [0, 20],
        [1, 20],
      ],
    },
    {
      through: [
        [1, 20],
        [9, 20],
      ],
      tags: { highway: 'motorway', oneway: 'no', bicycle: 'yes' },
    },
    {
      through: [
        [1, 20],
        [1, 26],
        [9, 26],
        [9, 20],
      ],
      tags: { highway: 'unclassified' },
    },
    {
      through: [
        [9, 20],
        [10, 20],
      ],
    },
    {
      through: [
        [0, 40],
        [1, 40],
        [9, 40],
        [10, 40],
      ],
      tags: { highway: 'primary' },
    },
    {
      through: [
        [1, 40],
        [1, 40.5],
        [9, 40.5],
        [9, 40],
      ],
      tags: { highway: 'unclassified' },
    },
  ]),
);
await addRegion(ctx, { id: 'valley' });
await addRegion(ctx, { id: 'reserve', name: 'The Reserve', exclusive: true });
await addRegion(ctx, { id: 'outback', name: 'The Outback' });
const PINS: Record<string, Point> = {
  west: [1, 0.05],
  middle: [5, 0.05],
  twin: [5, 0.05],
  east: [11, 0.05],
  hill: [8.05, 3],
  back: [4, 4.05],
  farm: [12, -3],
  near: [3, -0.95],
  far: [3, -1.1],
  island: [32, 0],
  mover: [2, 0],
  exitA: [0, 20],
  exitB: [10, 20],
  busyA: [0, 40],
  busyB: [10, 40],
};
for (const [id, point] of Object.entries(PINS)) {
  await addWinery(ctx, 'valley', { id, name: `${id} cellars`, ...place(point) });
}
await addWinery(ctx, 'valley', {
  id: 'closed',
  name: 'Closed Cellars',
  status: 'archived',
  ...place([6, 0]),
});
await addWinery(ctx, 'reserve', { id: 'reserved', ...place([7, 0]) });
await addWinery(ctx, 'outback', { id: 'remote', name: 'Remote Cellars', ...place([90, 90]) });

await addClipAt(ctx, 'valley', [3, 0.3], { id: 'wide-of-road' });
await addClipAt(ctx, 'valley', [2, 0], { id: 'on-road' });
await addClipAt(ctx, 'valley', [3, 0.6], { id: 'out-of-reach' });
await addClipAt(ctx, 'valley', [3.5, 0], { id: 'for-members', memberOnly: true });
await addClipAt(ctx, 'valley', [3.6, 0], { id: 'unpublished', status: 'draft' });
await addClipAt(ctx, 'valley', [50, 50], { id: 'regional', kind: 'regional' });
for (const wineryId of ['west', 'middle', 'east']) {
  await addClipAt(ctx, 'valley', [0, 9], { id: `at-${wineryId}`, kind: 'arrival', wineryId });
}
await addClipAt(ctx, 'reserve', [7, 0], {
  id: 'at-reserved',
  kind: 'arrival',
  wineryId: 'reserved',
});

function plan(
  stopIds: string[],
  choice: Partial<RouteChoice> & { optimise?: boolean } = {},
  user = free,
) {
  return user.call(planTour, { body: { mode: 'drive', loop: false, stopIds, ...choice } });
}
const km = (metres = 0) => Math.round(metres / 1000);

describe('legs', () => {
  test('follow the roads, with turns placed along them', async () => {
    const { legs, totalDistanceM, roads } = await plan(['west', 'hill']);
    expect([km(totalDistanceM), roads]).toEqual([10, 'full']);
    expect(legs[0]?.turns.map(({ atM, instruction }) => [km(atM), instruction])).toEqual([
      [7, 'Turn left onto Hill Road.'],
    ]);
    const path = decodePath(legs[0]?.geometry ?? '');
    expect(path.some((point) => metresBetween(point, place([8, 0])) < 5)).toBe(true);
  });

  test('a loop adds a last leg home, and one-way roads are obeyed', async () => {
    const { legs } = await plan(['hill', 'back'], { loop: true });
    expect(legs.map(({ fromId, toId, distanceM }) => [fromId, toId, km(distanceM)])).toEqual([
      ['hill', 'back', 5],
      ['back', 'hill', 19],
    ]);
  });

  test.each([
    ['drive', ['west', 'east'], 55, 80],
    ['drive', ['east', 'farm'], 15, 40],
    ['bike', ['west', 'east'], 13, 20],
  ] as const)('%s %j has a believable speed', async (mode, stopIds, least, most) => {
    const { totalDistanceM, totalDurationS } = await plan([...stopIds], { mode });
    expect((totalDistanceM / totalDurationS) * 3.6).toBeGreaterThan(least);
    expect((totalDistanceM / totalDurationS) * 3.6).toBeLessThan(most);
  });

  test('bikes keep off a motorway, even one that admits them', async () => {
    expect(km((await plan(['exitA', 'exitB'])).totalDistanceM)).toBe(10);
    expect(km((await plan(['exitA', 'exitB'], { mode: 'bike' })).totalDistanceM)).toBe(22);
  });

  test('bikes go a little further for a quiet road', async () => {
    expect(km((await plan(['busyA', 'busyB'])).totalDistanceM)).toBe(10);
    expect(km((await plan(['busyA', 'busyB'], { mode: 'bike' })).totalDistanceM)).toBe(11);
  });

  test('two cellar doors at one gate make a leg of no length', async () => {
    expect((await plan(['middle', 'twin'])).totalDistanceM).toBe(0);
  });

  test('the approach leg comes first and is left out of the totals', async () => {
    const { legs, totalDistanceM } = await plan(['middle', 'east'], { origin: place([0, 0]) });
    expect(legs.map(({ index, fromId }) => [index, fromId])).toEqual([
      [0, ORIGIN_ID],
      [1, 'middle'],
    ]);
    expect(km(totalDistanceM)).toBe(6);
  });

  test('a reroute starts from the traveller, also towards a stop that has been archived', async () => {
    const leg = await free.call(rerouteLeg, {
      body: { mode: 'drive', from: place([8, 2]), headingDeg: 179.6, toId: 'closed' },
    });
    expect([leg.toId, km(leg.distanceM)]).toEqual(['closed', 4]);
  });
});

describe('refusals name the stop', () => {
  test.each([
    ['far', 'stopOffRoad', 'far cellars'],
    ['island', 'noRoute', 'from west cellars to island cellars'],
    ['remote', 'regionHasNoRoads', 'The Outback'],
    ['closed', 'stopNotListed', 'Closed Cellars'],
    ['nobody', 'stopNotListed', 'catalogue'],
  ])('%s: %s', async (wineryId, code, words) => {
    for (const optimise of [false, true]) {
      await expect(plan(['west', wineryId], { optimise })).rejects.toMatchObject({
        code,
        message: expect.stringContaining(words),
        details: { wineryId },
      });
    }
  });

  test('a stop just inside a kilometre of a road is routed', async () => {
    expect(km((await plan(['west', 'near'])).totalDistanceM)).toBe(2);
  });

  test('a traveller far from any road is told so', async () => {
    await expect(plan(['west', 'east'], { origin: { lat: 51.5, lng: 0 } })).rejects.toMatchObject({
      code: 'originUnreachable',
    });
  });

  test.each([[['west']], [['west', 'west']], [Object.keys(PINS).slice(0, 13)]])(
    '%j is no tour',
    async (stopIds) => {
      await expect(plan(stopIds)).rejects.toMatchObject({ status: 400 });
    },
  );
});

describe('clips', () => {
  test('each is listed once, on the leg that comes to it', async () => {
    const { legs, clips } = await plan(['west', 'middle', 'east'], { loop: true }, member);
    expect(legs.map(({ clipIds }) => clipIds)).toEqual([
      ['at-west', 'on-road', 'wide-of-road', 'for-members', 'at-middle'],
      ['at-east'],
      ['regional'],
    ]);
    expect(clips.map(({ id }) => id)).toEqual(legs.flatMap(({ clipIds }) => clipIds));
  });

  test('a bike passes nearer than a car before a clip counts', async () => {
    const { legs } = await plan(['west', 'middle'], { mode: 'bike' });
    expect(legs[0]?.clipIds).toContain('on-road');
    expect(legs[0]?.clipIds).not.toContain('wide-of-road');
  });

  test('a free user gets no trace of member audio, only its count', async () => {
    const locked = await plan(['west', 'reserved']);
    expect(JSON.stringify(locked)).not.toMatch(/for-members|at-reserved/);
    expect(locked).toMatchObject({ lockedClipCount: 2, lockedRegionNames: ['The Reserve'] });
    expect(await plan(['west', 'reserved'], {}, member)).toMatchObject({
      lockedClipCount: 0,
      lockedRegionNames: [],
    });
  });
});

describe('optimising', () => {
  test('happens only when asked, keeps the first stop and goes with a one-way road', async () => {
    const given = ['west', 'back', 'east', 'hill', 'middle'];
    expect((await plan(given, { loop: true })).stopIds).toEqual(given);
    const { stopIds } = await plan(given, { loop: true, optimise: true });
    expect(stopIds).toEqual(['west', 'middle', 'east', 'hill', 'back']);
  });

  test(
    'follows a moved pin, before and after the work done ahead has caught up',
    PATIENTLY,
    async () => {
      const best = async () => {
        const { stopIds, totalDistanceM } = await plan(['west', 'middle', 'mover'], {
          optimise: true,
        });
        return [stopIds, km(totalDistanceM)];
      };
      await routedAhead(ctx);
      expect(await best()).toEqual([['west', 'mover', 'middle'], 4]);
      await changeCatalogue(ctx, (tx) =>
        tx
          .update(wineries)
          .set(place([10, 0]))
          .where(eq(wineries.id, 'mover')),
      );
      expect(await best()).toEqual([['west', 'middle', 'mover'], 9]);
      await routedAhead(ctx);
      expect(await best()).toEqual([['west', 'middle', 'mover'], 9]);
    },
  );
});

describe('a suggested bike loop', () => {
  const suggest = (near: Point, distanceM: number) =>
    free.call(suggestBikeLoop, { body: { near: place(near), distanceM } });

  test('begins at the nearest cellar door and is about as long as asked', async () => {
    const loop = await suggest([0.5, 0], 24_000);
    expect(loop).toMatchObject({ mode: 'bike', loop: true });
    expect(loop.stopIds[0]).toBe('west');
    expect(Math.abs(loop.totalDistanceM - 24_000)).toBeLessThan(4000);
  });

  test.each([[[200, 200]], [[32, 0]]] as [Point][])(
    'is refused at %j, where there is none',
    async (near) => {
      await expect(suggest(near, 20_000)).rejects.toMatchObject({ code: 'noLoopNearby' });
    },
  );
});
