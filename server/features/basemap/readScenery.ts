import type { Feature } from 'geojson';

import type { Position } from '@/core/geo/distance';
import { isWithinRings } from '@/core/geo/outline';
import { eachElement, type Tags } from '@/server/features/basemap/osmElements';
import { shape } from '@/server/features/basemap/tileIndex';

const SETTLEMENTS = new Set(['city', 'town', 'village', 'suburb', 'hamlet']);
const WATERWAYS = new Set(['river', 'canal', 'stream']);

type Scenery = Record<'places' | 'rivers' | 'water' | 'vineyards', Feature[]>;
type Area = { layer: 'water' | 'vineyards'; outer: number[]; inner: number[]; isSea: boolean };

/** The towns, water and vineyards of an extract. Two passes, so that only their nodes are held. */
export async function readScenery(path: string): Promise<{ layers: Scenery; shore: Position[] }> {
  const layers: Scenery = { places: [], rivers: [], water: [], vineyards: [] };
  const ways = new Map<number, number[]>();
  const rivers: number[] = [];
  const areas: Area[] = [];

  await eachElement(path, (element) => {
    const { id, tags = {} } = element;
    const layer = areaLayer(tags);
    const isSea = tags.water === 'sea';
    if (element.type === 'node' && tags.name && SETTLEMENTS.has(tags.place ?? '')) {
      const coordinates = [element.lon, element.lat];
      layers.places.push(
        shape({ type: 'Point', coordinates }, { name: tags.name, kind: tags.place }),
      );
    } else if (element.type === 'way' && !tags.highway && !tags.building) {
      ways.set(id, element.refs);
      if (WATERWAYS.has(tags.waterway ?? '')) rivers.push(id);
      else if (layer) areas.push({ layer, outer: [id], inner: [], isSea });
    } else if (element.type === 'relation' && layer) {
      const withRole = (role: string) =>
        element.members.filter((at) => at.type === 'way' && at.role === role).map(({ ref }) => ref);
      areas.push({ layer, outer: withRole('outer'), inner: withRole('inner'), isSea });
    }
  });

  const nodesOf = (wayId: number) => ways.get(wayId) ?? [];
  const drawnWays = [...rivers, ...areas.flatMap(({ outer, inner }) => [...outer, ...inner])];
  const wanted = new Set(drawnWays.flatMap(nodesOf));
  const positions = new Map<number, Position>();
  if (wanted.size > 0) {
    await eachElement(path, (element) => {
      if (element.type !== 'node' || !wanted.has(element.id)) return;
      positions.set(element.id, { lat: element.lat, lng: element.lon });
    });
  }

  const pathOf = (nodeIds: number[]) => nodeIds.flatMap((id) => positions.get(id) ?? []);
  const pairs = (path: Position[]) => path.map(({ lat, lng }) => [lng, lat]);
  for (const path of rivers.map((id) => pathOf(nodesOf(id))).filter(({ length }) => length > 1)) {
    layers.rivers.push(shape({ type: 'LineString', coordinates: pairs(path) }));
  }
  for (const { layer, outer, inner } of areas) {
    const holes = joinRings(inner.map(nodesOf)).map(pathOf);
    for (const shell of joinRings(outer.map(nodesOf)).map(pathOf)) {
      const own = holes.filter(([corner]) => corner && isWithinRings([shell], corner));
      layers[layer].push(shape({ type: 'Polygon', coordinates: [shell, ...own].map(pairs) }));
    }
  }
  const seaWays = areas.flatMap(({ isSea, outer, inner }) => (isSea ? [...outer, ...inner] : []));
  return { layers, shore: pathOf(seaWays.flatMap(nodesOf)) };
}

function areaLayer({ natural, landuse }: Tags): Area['layer'] | undefined {
  if (natural === 'water') return 'water';
  return landuse === 'vineyard' ? 'vineyards' : undefined;
}

/** Joins ways end to end. A ring that the extract's edge cut open is dropped. */
function joinRings(ways: number[][]): number[][] {
  const loose = ways.filter(({ length }) => length > 1);
  const rings: number[][] = [];
  for (let ring = loose.pop(); ring; ring = loose.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const end = ring.at(-1);
      const at = loose.findIndex((way) => way[0] === end || way.at(-1) === end);
      const [next] = at < 0 ? [] : loose.splice(at, 1);
      if (!next) break;
      ring = ring.concat((next[0] === end ? next : next.toReversed()).slice(1));
    }
    if (ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}
