import { LRUCache } from 'lru-cache';

import { TILE_ZOOMS } from '@/core/api/basemap';
import type { Position } from '@/core/geo/distance';
import { boxesOverlap, type Box } from '@/core/maps/box';
import type { Context } from '@/server/context';
import { declaredBox } from '@/server/features/basemap/osmElements';
import { readScenery } from '@/server/features/basemap/readScenery';
import { encodeTile, indexLayers, rectangle, type Tile } from '@/server/features/basemap/tileIndex';
import { roadExtracts } from '@/server/features/roads/extracts';

const MAX_EXTRACTS_KEPT = 200;
const CELL_DEGREES = 0.01;
/** Fewer in a cell is the straight edge where the extract was cut, and no shore. */
const SHORE_CORNERS = 5;

// Extracts are named by their content, so nothing here goes stale. Each is read when first seen.
const boxes = new LRUCache<string, { box?: Box }>({
  max: 10 * MAX_EXTRACTS_KEPT,
  fetchMethod: async (path) => ({ box: await declaredBox(path) }),
});

const indexes = new LRUCache<string, ReturnType<typeof indexLayers>, { box?: Box }>({
  max: MAX_EXTRACTS_KEPT,
  ignoreFetchAbort: true,
  async fetchMethod(path, _stale, { context: { box } }) {
    const { layers, shore } = await readScenery(path);
    const surveyed = box ? cellsAlong(shore, box).map(rectangle) : [];
    return indexLayers({ ...layers, surveyed }, TILE_ZOOMS.scenery.maxzoom);
  },
});

/** Towns, water and vineyards, from whichever road extracts hold them. */
export async function sceneryTile(ctx: Context, tile: Tile): Promise<Uint8Array> {
  const parts = (await roadExtracts(ctx)).map(async ({ path }) => {
    const { box } = await boxes.forceFetch(path);
    if (box && !boxesOverlap(box, boxOf(tile))) return [];
    return (await indexes.forceFetch(path, { context: { box } }))(tile);
  });
  return encodeTile((await Promise.all(parts)).flat());
}

/**
 * An extract that draws its own sea knows the coast better than the world map does. Around its
 * shore the map is painted as land, and then that sea on top.
 */
function cellsAlong(shore: Position[], [west, south, east, north]: Box): Box[] {
  const corners = new Map<string, number>();
  const cells: Box[] = [];
  for (const { lat, lng } of shore) {
    const [column, row] = [Math.floor(lng / CELL_DEGREES), Math.floor(lat / CELL_DEGREES)];
    const count = (corners.get(`${column} ${row}`) ?? 0) + 1;
    corners.set(`${column} ${row}`, count);
    if (count !== SHORE_CORNERS) continue;
    cells.push([
      Math.max(west, (column - 1) * CELL_DEGREES),
      Math.max(south, (row - 1) * CELL_DEGREES),
      Math.min(east, (column + 2) * CELL_DEGREES),
      Math.min(north, (row + 2) * CELL_DEGREES),
    ]);
  }
  return cells.filter((cell) => cell[0] < cell[2] && cell[1] < cell[3]);
}

function boxOf({ z, x, y }: Tile): Box {
  const lng = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [lng(x), lat(y + 1), lng(x + 1), lat(y)];
}
