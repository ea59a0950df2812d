import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { STARTER_CONTENT_DIR } from '@/server/paths';

import { catalogueOf, dryImport } from './support/dryImport';

const REAL_DATA_DIR = process.env.REAL_DATA_DIR ?? '';
const real = (path: string) => readFileSync(join(REAL_DATA_DIR, path));
const starter = (name: string) => readFileSync(join(STARTER_CONTENT_DIR, name));

async function importList(name: string) {
  return dryImport(
    await catalogueOf(real('coverage/regions.geojson')),
    real(`winery-lists/${name}`),
  );
}

describe.skipIf(!REAL_DATA_DIR)('real lists (skipped unless REAL_DATA_DIR is set)', () => {
  test('longitude before latitude, with trailing spaces', async () => {
    const { rows } = await importList('santa-cruz-lon-before-lat.csv');
    expect(rows[0]).toMatchObject({
      name: 'Alfaro',
      position: { lat: 36.992783, lng: -121.819036 },
    });
    expect(rows.filter(({ position }) => position)).toHaveLength(50);
  });

  test("a county's GeoJSON with 3-D points and nulls", async () => {
    const { rows, wineries } = await importList('napa-county-public.geojson');
    expect(wineries[0]).toMatchObject({ name: 'AETNA SPRING CELLARS', status: 'published' });
    expect(rows).toHaveLength(495);
    expect(wineries.length).toBeGreaterThan(485);
  });

  test('a KML of the world keeps only what a region holds, and moves nothing', async () => {
    const { rows, wineries } = await importList('wikidata-world.kml');
    expect(rows).toHaveLength(140);
    expect(wineries[0]).toMatchObject({
      name: 'Castello di Amorosa',
      lat: 38.5584,
      lng: -122.5427,
    });
    expect(rows[1]).toMatchObject({
      name: 'Château Lafon-Rochet',
      region: null,
      outcome: 'rejected',
    });
    expect(rows.flatMap(({ notes }) => notes).join()).not.toMatch(/read as/);
  });

  test.each([
    ['napa-no-header.csv', /no header row.*latitude/],
    ['slo-notes.csv', /no column for latitude or longitude/],
  ])('%s is refused with its cause', async (name, cause) => {
    await expect(importList(name)).rejects.toThrow(cause);
  });

  test('full coverage over the starter content lists nothing twice and erases nothing', async () => {
    const before = await dryImport(
      await catalogueOf(starter('regions.geojson')),
      starter('wineries.csv'),
    );
    const { after: withRegions } = await dryImport(before.after, real('coverage/regions.geojson'));
    const { after, outcomes } = await dryImport(withRegions, real('coverage/wineries.csv'));
    expect(outcomes).not.toContain('rejected');
    expect([after.regions.size, after.wineries.size]).toEqual([217, 2600]);
    for (const { id, summary } of before.wineries)
      expect(after.wineries.get(id)).toMatchObject({ summary });
    for (const { id, intro } of before.after.regions.values())
      expect(after.regions.get(id)).toMatchObject({ intro });
  });
});
