import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Geometry, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { TILE_ZOOMS } from '@/core/api/basemap';
import type { Context } from '@/server/context';
import {
  encodeTile,
  indexLayers,
  rectangle,
  shape,
  type Tile,
} from '@/server/features/basemap/tileIndex';
import { isListed, perCatalogue, readCatalogue } from '@/server/features/catalogue/snapshot';

type NaturalEarth = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

const ANTARCTIC_LATITUDE = -60;

let world: Promise<ReturnType<typeof indexLayers>> | undefined;

const sitesOf = perCatalogue((catalogue) => {
  const sites = [...catalogue.wineries.values()]
    .filter((winery) => isListed(catalogue, winery))
    .map(({ lat, lng }) => shape({ type: 'Point', coordinates: [lng, lat] }));
  return indexLayers({ sites }, TILE_ZOOMS.coast.maxzoom);
});

/** Sea, land and borders from Natural Earth. Close up, also the places where wineries stand. */
export async function coastTile(ctx: Context, tile: Tile): Promise<Uint8Array> {
  const layers = (await (world ??= readWorld()))(tile);
  const isClose = tile.z >= TILE_ZOOMS.roads.minzoom;
  return encodeTile(isClose ? [...layers, ...sitesOf(await readCatalogue(ctx))(tile)] : layers);
}

async function readWorld() {
  const file = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const atlas: NaturalEarth = JSON.parse(await readFile(file, 'utf8'));
  const land = feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => polygonsIn(geometry))
    .filter(([shore = []]) => shore.some(([, lat = 0]) => lat > ANTARCTIC_LATITUDE))
    .map((rings) => shape({ type: 'Polygon', coordinates: rings.map(unwrapped) }));
  const borders = shape(mesh(atlas, atlas.objects.countries, (a, b) => a !== b));
  const ocean = rectangle([-180, -90, 180, 90]);
  return indexLayers({ ocean: [ocean], land, borders: [borders] }, TILE_ZOOMS.coast.maxzoom);
}

function polygonsIn(geometry: Geometry): Position[][][] {
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** The source is drawn on a sphere, where a shore may jump from 180° to -180°. */
function unwrapped(ring: Position[]): Position[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}
