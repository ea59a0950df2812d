import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { listRoadFiles, listRoadReach, removeRoadFile } from '@/core/api/roadsStaff';
import { planTour } from '@/core/api/tours';
import type { Position } from '@/core/geo/distance';
import { roadCoverage } from '@/server/features/roads/coverage';
import { importRoads } from '@/server/features/roads/importRoads';
import { currentNetwork, roadService } from '@/server/features/roads/service';

import { addRegion, addWinery } from './support/places';
import { startTestServer } from './support/testServer';
import {
  CALIFORNIA,
  drawMap,
  NEW_ZEALAND,
  place,
  uploadRoads,
  type Road,
} from './support/tinyMaps';

const STRAIGHT: Road[] = [
  {
    through: [
      [0, 0],
      [3, 0],
      [6, 0],
    ],
  },
];
const WINDING: Road[] = [
  {
    through: [
      [0, 0],
      [0, 2],
      [6, 2],
      [6, 0],
    ],
  },
];

async function valley(corner?: Position) {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { ctx } = server;
  const editor = await server.signIn({ role: 'editor' });
  await addRegion(ctx, { id: 'valley' });
  await addWinery(ctx, 'valley', { id: 'a', ...place([0, 0], corner) });
  await addWinery(ctx, 'valley', { id: 'b', ...place([6, 0], corner) });
  const plan = () =>
    editor.call(planTour, { body: { mode: 'drive', loop: false, stopIds: ['a', 'b'] } });
  return {
    server,
    ctx,
    editor,
    plan,
    kmApart: async () => Math.round((await plan()).totalDistanceM / 1000),
    files: async () =>
      (await editor.call(listRoadFiles)).items.map(({ name, status }) => `${name} ${status}`),
  };
}

test('a server with no roads says so and starts no router', async () => {
  const { ctx, plan } = await valley();
  await expect(plan()).rejects.toMatchObject({ code: 'regionHasNoRoads' });
  expect(currentNetwork(ctx)).toBeUndefined();
});

test('real roads displace the simplified ones, which return when they are removed', async () => {
  const { server, ctx, editor, kmApart, files } = await valley();
  await uploadRoads(server, 'valley.simplified.osm', drawMap(STRAIGHT));
  await uploadRoads(server, 'napa.simplified.osm', drawMap(STRAIGHT, CALIFORNIA));
  expect([(await roadCoverage(ctx)).regions.get('valley'), await kmApart()]).toEqual([
    'simplified',
    6,
  ]);

  const id = await uploadRoads(server, 'real.osm', drawMap(WINDING));
  expect([(await roadCoverage(ctx)).regions.get('valley'), await kmApart()]).toEqual(['full', 10]);
  expect(await files()).toEqual([
    'napa.simplified.osm ready',
    'real.osm ready',
    'valley.simplified.osm displaced',
  ]);

  await editor.call(removeRoadFile, { params: { id } });
  await roadService(ctx).refresh();
  expect(await kmApart()).toBe(6);
});

test('a file replaces the one of its name, but not when it fails', async () => {
  const { server, editor, kmApart, files } = await valley();
  await uploadRoads(server, 'valley.osm', drawMap(STRAIGHT));
  await uploadRoads(server, 'valley.osm', drawMap(WINDING).slice(0, -9));
  await uploadRoads(server, 'empty.osm', '<osm version="0.6"></osm>');
  await uploadRoads(server, 'photo.osm.pbf', 'Not an extract at all');
  const { items } = await editor.call(listRoadFiles);
  expect(items.map(({ problem }) => problem)).toEqual([
    expect.stringContaining('no OpenStreetMap roads'),
    expect.stringMatching(/damaged|no OpenStreetMap roads/),
    null,
    expect.stringContaining('XML'),
  ]);
  expect(await kmApart()).toBe(6);

  await uploadRoads(server, 'valley.osm', drawMap(WINDING));
  expect(await kmApart()).toBe(10);
  expect(await files()).toEqual(['empty.osm failed', 'photo.osm.pbf failed', 'valley.osm ready']);
  await expect(uploadRoads(server, 'roads.zip', 'PK')).rejects.toMatchObject({ code: 'badRoads' });
});

test('a crashed router is replaced', async () => {
  const { server, ctx, kmApart } = await valley();
  await uploadRoads(server, 'valley.osm', drawMap(STRAIGHT));
  await roadCoverage(ctx);
  const pid = currentNetwork(ctx)?.router.pid();
  if (!pid) throw new Error('No router is running');
  process.kill(pid, 'SIGKILL');
  expect(await kmApart()).toBe(6);
  expect(currentNetwork(ctx)?.router.pid()).not.toBe(pid);
});

test('an import reaches the server by broadcast, is built once, and stays removed', async () => {
  const { ctx, editor, kmApart, files } = await valley();
  const folder = join(ctx.settings.dataDir, 'content');
  await mkdir(join(folder, 'roads'), { recursive: true });
  await writeFile(join(folder, 'roads', 'valley.osm'), drawMap(STRAIGHT));

  expect(await importRoads(ctx, [folder], { dryRun: true })).toEqual(['valley.osm']);
  expect(await files()).toEqual([]);
  await importRoads(ctx, [folder]);
  await vi.waitUntil(() => currentNetwork(ctx), { timeout: 100_000 });
  expect(await kmApart()).toBe(6);
  expect(await importRoads(ctx, [folder])).toEqual([]);
  expect(await readdir(roadService(ctx).graphRoot)).toHaveLength(1);

  for (const { id } of (await editor.call(listRoadFiles)).items)
    await editor.call(removeRoadFile, { params: { id } });
  expect(await importRoads(ctx, [folder], { skipRemoved: true })).toEqual([]);
  expect(await importRoads(ctx, [folder])).toEqual(['valley.osm']);
});

test.each([
  ['New Zealand', 'left', NEW_ZEALAND],
  ['Australia', 'left', { lat: -37.7, lng: 145.4 }],
  ['South Africa', 'left', { lat: -33.9, lng: 18.8 }],
  ['California', 'right', CALIFORNIA],
])('traffic in %s keeps %s', async (_, side, corner) => {
  const { server, ctx } = await valley(corner);
  // Of two turns at a crossroads, the one that crosses no traffic is the quicker.
  await uploadRoads(
    server,
    'crossroads.osm',
    drawMap(
      [
        {
          through: [
            [0, -1],
            [0, 0],
            [0, 0.5],
          ],
        },
        {
          through: [
            [-1, 0],
            [0, 0],
            [1, 0],
          ],
        },
      ],
      corner,
    ),
  );
  const secondsTo = async (eastKm: number) =>
    (
      await currentNetwork(ctx)?.router.ask(
        'leg',
        'drive',
        place([0, -0.8], corner),
        place([eastKm, 0], corner),
      )
    )?.durationS ?? 0;
  expect((await secondsTo(-0.8)) < (await secondsTo(0.8)) ? 'left' : 'right').toBe(side);
  expect(await secondsTo(-0.8)).not.toBe(await secondsTo(0.8));
});

test('editors see which wineries no road reaches, and travellers do not', async () => {
  const { server, ctx, editor } = await valley();
  await uploadRoads(server, 'valley.osm', drawMap(STRAIGHT));
  await addWinery(ctx, 'valley', { id: 'hilltop', status: 'draft', ...place([3, 2]) });
  expect((await editor.call(listRoadReach)).items).toMatchObject([
    { id: 'valley', roads: 'full', wineryCount: 3, unreached: [{ id: 'hilltop' }] },
  ]);
  await expect((await server.signIn()).call(listRoadFiles)).rejects.toMatchObject({ status: 403 });
});
