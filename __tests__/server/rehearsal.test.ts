import { expect, test } from 'vitest';

import { rehearseRegion } from '@/core/api/rehearsalStaff';

import { addRegion, addWinery } from './support/places';
import { rehearseWhole } from './support/rehearseWhole';
import { serverForFile } from './support/sharedServer';
import { addClipAt, drawMap, place, uploadRoads } from './support/tinyMaps';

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
  expect(await rehearseWhole(editor, 'tidy', 'bike')).toEqual({ findings: [], approachCount: 56 });
});

test('a region that cannot be toured says so', async () => {
  const { id } = await addRegion(ctx);
  await expect(
    editor.call(rehearseRegion, { params: { id }, query: { mode: 'drive' } }),
  ).rejects.toMatchObject({
    code: 'nothingToRehearse',
  });
});
