import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';

import { TILE_ZOOMS } from '@/core/api/basemap';
import { getSuggestedTour, listRegions } from '@/core/api/catalogue';
import { planTour } from '@/core/api/tours';
import { isTourable } from '@/core/catalogue/featured';
import { RADIANS_PER_DEGREE, type Position } from '@/core/geo/distance';
import { readScenery } from '@/server/features/basemap/readScenery';
import { STARTER_CONTENT_DIR } from '@/server/paths';

import { serverForFile } from './support/sharedServer';

const BLENHEIM = { lat: -41.51, lng: 173.95 };
const TASMAN_SEA = { lat: -40, lng: 160 };

const server = await serverForFile({ contentFolders: [STARTER_CONTENT_DIR] });

async function layersAt(set: string, z: number, { lat, lng }: Position) {
  const x = Math.floor(((lng + 180) / 360) * 2 ** z);
  const y = Math.floor(
    ((1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2) * 2 ** z,
  );
  const response = await fetch(`${server.baseUrl}/tiles/${set}/${z}/${x}/${y}`);
  expect(response.status).toBe(200);
  return new VectorTile(new PbfReader(await response.arrayBuffer())).layers;
}

test('the coast has land under a town and none in the open sea', async () => {
  expect(Object.keys(await layersAt('coast', 10, BLENHEIM))).toEqual(['ocean', 'land', 'sites']);
  expect(Object.keys(await layersAt('coast', 10, TASMAN_SEA))).toEqual(['ocean']);
  // Fiji straddles the date line, and must not be smeared around the world.
  expect(Object.keys(await layersAt('coast', 10, { lat: -16.6, lng: -20 }))).toEqual(['ocean']);
});

test('roads and town names come from the road files', async () => {
  const { edges } = await layersAt('roads', 11, BLENHEIM);
  expect(edges?.feature(0).properties.road_class).toBeTypeOf('number');
  const { places } = await layersAt('scenery', 11, BLENHEIM);
  const names = Array.from(
    { length: places?.length ?? 0 },
    (_, at) => places?.feature(at).properties.name,
  );
  expect(names).toContain('Blenheim');
  expect(await layersAt('roads', 11, TASMAN_SEA)).toEqual({});
});

test.each(Object.entries(TILE_ZOOMS))(
  'the %s set has a tile at every zoom that the map may ask for',
  async (set, { minzoom, maxzoom }) => {
    for (let z = minzoom; z <= maxzoom; z++)
      expect(await layersAt(set, z, BLENHEIM)).not.toEqual({});
  },
);

test.each(['coast/11/0/0', 'coast/2/4/0', 'roads/3/0/0', 'roads/9/-1/0', 'stars/1/0/0'])(
  'there is no tile %s',
  async (path) => expect((await fetch(`${server.baseUrl}/tiles/${path}`)).status).toBe(400),
);

test('a lake made of several ways keeps its island, and a cut-off vineyard is dropped', async () => {
  const corners = [
    [0, 0],
    [0, 9],
    [9, 9],
    [9, 0],
    [3, 3],
    [3, 5],
    [5, 4],
  ];
  const nodes = corners.map(([lat, lon], at) => `<node id="${at + 1}" lat="${lat}" lon="${lon}"/>`);
  const way = (id: number, refs: number[], tag = '') =>
    `<way id="${id}">${refs.map((ref) => `<nd ref="${ref}"/>`).join('')}${tag}</way>`;
  const path = join(server.ctx.settings.dataDir, 'lake.osm');
  await writeFile(
    path,
    `<osm>${nodes.join('')}${way(1, [1, 2, 3])}${way(2, [1, 4, 3])}${way(3, [5, 6, 7, 5])}
      ${way(4, [1, 2, 3], '<tag k="landuse" v="vineyard"/>')}
      <relation id="1"><tag k="natural" v="water"/><member type="way" ref="1" role="outer"/>
        <member type="way" ref="2" role="outer"/><member type="way" ref="3" role="inner"/></relation>
    </osm>`,
  );
  const { water, vineyards } = (await readScenery(path)).layers;
  expect(water).toMatchObject([{ geometry: { coordinates: [{ length: 5 }, { length: 4 }] } }]);
  expect(vineyards).toEqual([]);
});

test('each tourable starter region suggests a tour that routes and has stories', async () => {
  const member = await server.signIn({ member: true });
  const regions = (await member.call(listRegions)).items.filter(isTourable);
  expect(regions.length).toBeGreaterThanOrEqual(8);
  for (const { id } of regions) {
    const { stopIds } = await member.call(getSuggestedTour, { params: { id } });
    const plan = await member.call(planTour, { body: { mode: 'drive', loop: false, stopIds } });
    expect(plan.clips.length, id).toBeGreaterThan(1);
  }
});
