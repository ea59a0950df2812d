import { expect, test } from 'vitest';

import { rehearseRegion } from '@/core/api/rehearsalStaff';

import { addRegion, addWinery } from './support/places';
import { rehearseWhole } from './support/rehearseWhole';
import { serverForFile } from './support/sharedServer';
import { addClipAt, drawMap, place, uploadRoads, type Point } from './support/tinyMaps';

const server = await serverForFile();
const { ctx } = server;
const editor = await server.signIn({ role: 'editor' });
await uploadRoads(
  server,
  'roads.osm',
  drawMap([
    {
      through: [
        [0, 0],
        [15, 0],
        [30, 0],
      ],
    },
    {
      through: [
        [0, 20],
        [2, 20],
        [4, 20],
      ],
    },
  ]),
);

test('finds late, colliding and unreachable clips and long silences, drafts included', async () => {
  await addRegion(ctx, { id: 'flawed' });
  for (const km of [0, 4, 25])
    await addWinery(ctx, 'flawed', { id: `km${km}`, name: `Km ${km}`, ...place([km, 0]) });
  await addClipAt(ctx, 'flawed', [1, 0], { id: 'long', durationS: 150 });
  await addClipAt(ctx, 'flawed', [1.3, 0], { id: 'crowded', status: 'draft' });
  await addClipAt(ctx, 'flawed', [4, 0], {
    id: 'gate',
    kind: 'arrival',
    wineryId: 'km4',
    durationS: 100,
  });
  await addClipAt(ctx, 'flawed', [10, 2], { id: 'in-a-field' });

  const { findings, approachCount } = await rehearseWhole(editor, 'flawed', 'drive');
  const about = (kind: string) => findings.filter((finding) => finding.kind === kind);
  const clipIds = (kind: string) =>
    about(kind).map(({ clips }) => clips.map(({ id }) => id).sort());
  expect(approachCount).toBe(6);
  expect(clipIds('unreachable')).toEqual([['in-a-field']]);
  expect(clipIds('colliding')).toEqual([['crowded', 'long']]);
  expect(about('late')).toMatchObject([
    { clips: [{ id: 'gate' }], approachCount: 1, worst: { fromName: 'Km 0' } },
  ]);
  expect(about('silence')[0]?.worst?.seconds).toBeGreaterThan(900);
});

test('finds nothing in a well-told region, over several parts', async () => {
  await addRegion(ctx, { id: 'tidy' });
  for (let index = 0; index < 8; index++) {
    const { id } = await addWinery(ctx, 'tidy', place([index / 2, 20]));
    await addClipAt(ctx, 'tidy', [index / 2, 20], { kind: 'arrival', wineryId: id, durationS: 15 });
  }
  expect(await rehearseWhole(editor, 'tidy', 'bike')).toMatchObject({
    findings: [],
    approachCount: 56,
  });
});

test('where approaches are a sample, only clips that no leg at all reaches are unreachable', async () => {
  // Two outliers each have a slow lane to a crowded road. A bypass serves one trip: west to east.
  const road = (...through: Point[]) => ({ through });
  const lane = (eastKm: number) => ({
    ...road([eastKm, 40], [eastKm, 44]),
    tags: { highway: 'residential' },
  });
  const bypass = road([0, 44], [0.5, 41.5], [5.5, 41.5], [6, 44]);
  await uploadRoads(
    server,
    'large.osm',
    drawMap([
      road([0, 40], [3, 40], [6, 40]),
      road([3, 40], [3, 37]),
      lane(0),
      lane(6),
      { ...bypass, tags: { oneway: 'yes' } },
    ]),
  );
  await addRegion(ctx, { id: 'large' });
  const crowd = Array.from({ length: 41 }, (_, index): Point => [1 + index / 10, 40]);
  for (const [index, point] of [...crowd, [0, 43.9] as Point, [6, 43.9] as Point].entries())
    await addWinery(ctx, 'large', { id: `large-${100 + index}`, ...place(point) });
  await addClipAt(ctx, 'large', [3, 41.5], { id: 'on-the-bypass' });
  await addClipAt(ctx, 'large', [3, 37.5], { id: 'on-a-dead-end' });
  await addClipAt(ctx, 'large', [0, 38], { id: 'off-road' });

  const { findings, parts } = await rehearseWhole(editor, 'large', 'drive');
  const unreachable = findings.filter(({ kind }) => kind === 'unreachable');
  expect(unreachable.map(({ clips }) => clips[0]?.id).sort()).toEqual([
    'off-road',
    'on-a-dead-end',
  ]);
  // The approaches missed the bypass, and the clip far from any road needed no search.
  const sought = parts.flatMap(({ search }) => search?.clipCount ?? []);
  expect([sought[0], sought.at(-1)]).toEqual([2, 1]);
});

test('a region that cannot be toured says so', async () => {
  const { id } = await addRegion(ctx);
  await expect(
    editor.call(rehearseRegion, { params: { id }, query: { mode: 'drive' } }),
  ).rejects.toMatchObject({
    code: 'nothingToRehearse',
  });
});
