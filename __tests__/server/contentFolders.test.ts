import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test, vi } from 'vitest';

import { regionCalls, wineryCalls } from '@/core/api/editorialStaff';
import { runImport, type ImportOptions } from '@/server/cli/import';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { loadContent } from '@/server/features/editorial/loadContent';

import { squareRegions, toneWav } from './support/editorFiles';
import { serverForFile } from './support/sharedServer';

const { ctx, signIn } = await serverForFile();
const scratch = await mkdtemp(join(tmpdir(), 'content-'));
afterAll(() => rm(scratch, { recursive: true }));

async function writeFolder(region: string, { summary = 'First', audio = 'gate.wav' } = {}) {
  const folder = join(scratch, region);
  const clip = {
    key: 'gate',
    title: 'The gate',
    winery: 'Flax Flat',
    kind: 'arrival',
    topic: 'history',
  };
  const clips = [
    { ...clip, lat: -41.5, lng: 173.8, narratorName: 'Ana', narratorRole: 'Guide', audio },
  ];
  await mkdir(join(folder, 'narration'), { recursive: true });
  await writeFile(
    join(folder, 'regions.geojson'),
    squareRegions({ name: region, lat: -41.5, lng: 173.9 }),
  );
  await writeFile(
    join(folder, 'wineries.csv'),
    `region,name,lat,lng,summary\n${region},Flax Flat,-41.5,173.8,${summary}\n${region},Reed Bend,-41.4,173.8,${summary}`,
  );
  await writeFile(join(folder, 'narration/gate.wav'), toneWav(2));
  await writeFile(
    join(folder, 'narration/clips.json'),
    JSON.stringify({ country: 'NZ', region, clips }),
  );
  return folder;
}

async function load(folder: string) {
  const said: string[] = [];
  await loadContent(ctx, [folder], (line) => said.push(line));
  return { said, ...(await readCatalogue(ctx)) };
}

test('a folder loads once, and a changed one yields to what editors have done since', async () => {
  const folder = await writeFolder('Wairau');
  const first = await load(folder);
  const clip = first.clips.get('nz-wairau-gate');
  expect(clip).toMatchObject({
    wineryId: 'nz-wairau-flax-flat',
    durationS: 2,
    status: 'published',
  });
  expect(await ctx.media.sizeOf(clip?.audioKey ?? '')).toBe(clip?.audioBytes);
  expect(await load(folder)).toMatchObject({ said: [], revision: first.revision });

  const editor = await signIn({ role: 'editor' });
  const body = { name: 'Harakeke', lat: -41.6 };
  await editor.call(wineryCalls.change, { params: { id: 'nz-wairau-flax-flat' }, body });
  await editor.call(regionCalls.change, {
    params: { id: 'nz-wairau' },
    body: { name: 'Wairau Plain' },
  });
  const { wineries, regions, said } = await load(
    await writeFolder('Wairau', { summary: 'Second' }),
  );
  expect([...wineries.values()]).toMatchObject([
    { ...body, summary: 'First' },
    { summary: 'Second' },
  ]);
  expect([...regions.values()]).toMatchObject([{ name: 'Wairau Plain' }]);
  expect(said).toHaveLength(1);
});

test.each(['missing.wav', '../wineries.csv'])(
  'a folder that names %s as audio loads nothing',
  async (audio) => {
    await expect(load(await writeFolder('Awatere', { audio }))).rejects.toThrow(
      `clips.json: ${audio} is not a file in the narration folder`,
    );
    expect((await readCatalogue(ctx)).regions.has('nz-awatere')).toBe(false);
  },
);

test(
  '`import` knows the starter regions, and a dry run stores nothing',
  { timeout: 120_000 },
  async () => {
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    const list = join(scratch, 'list.csv');
    const printed = () => JSON.parse(log.mock.lastCall?.[0]);
    const run = (options: ImportOptions = {}) =>
      runImport(list, { data: join(scratch, 'data'), json: true, ...options }).then(printed);

    await writeFile(list, 'name,lat,lng\nFlax Flat,-41.52,173.7\nLoin,45.2,-0.8\nNowhere,,');
    expect(await run({ dryRun: true })).toMatchObject({
      wineries: [
        { name: 'Flax Flat', lat: -41.52, lng: 173.7, region: 'Marlborough', country: 'NZ' },
        { name: 'Loin', region: null },
      ],
      problems: [{ row: 3 }, { row: 4 }],
    });
    expect((await run()).counts).toMatchObject({ new: 1, rejected: 2 });
    expect((await run()).counts).toMatchObject({ new: 0, unchanged: 1 });

    await writeFile(list, 'name,town\nFlax Flat,Renwick');
    await expect(run()).rejects.toThrow(/no column for latitude/);
    expect(printed().problems).toEqual([{ row: 0, message: expect.stringContaining('latitude') }]);
    log.mockRestore();
  },
);
