import { basename } from 'node:path';

import { LRUCache } from 'lru-cache';

import { MEGABYTE } from '@/core/bytes';
import type { Position } from '@/core/geo/distance';
import type { TourMode } from '@/core/tours/rules';
import { startGroundwork } from '@/server/routing/groundwork';
import { createLegCache } from '@/server/routing/legCache';
import { pinKey, pinOf, type RegionPin } from '@/server/routing/pins';
import type { Matrix, NearestRoad, Waypoint } from '@/server/routing/queries';
import { createRegionLegs } from '@/server/routing/regionLegs';
import { createRegionTables } from '@/server/routing/regionTables';
import { openRouter } from '@/server/routing/router';
import { openShelf } from '@/server/routing/shelf';

const MAX_TILE_BYTES = 32 * MEGABYTE;
const MAX_REMEMBERED_PINS = 100_000;
const PINS_PER_QUESTION = 200;

export type RoadNetwork = ReturnType<typeof openNetwork>;

/** One built graph with all that is remembered about it. New roads make a new network. */
export function openNetwork(graphDir: string, onError: (error: unknown) => void) {
  const router = openRouter(graphDir, 'requests');
  const shelf = openShelf(graphDir);
  const tables = createRegionTables(shelf);
  const regionLegs = createRegionLegs(shelf);
  const legs = createLegCache(regionLegs);
  const groundwork = startGroundwork(graphDir, { tables, regionLegs, legs }, onError);
  const roadsByPin = new LRUCache<string, { road: NearestRoad | null }>({
    maxSize: MAX_REMEMBERED_PINS,
    sizeCalculation: () => 1,
  });
  const tiles = new LRUCache<string, Buffer, [number, number, number]>({
    maxSize: MAX_TILE_BYTES,
    sizeCalculation: (tile, key) => tile.length + key.length * 10,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => router.ask('tile', ...context),
  });

  return {
    version: basename(graphDir),
    graphDir,
    groundwork,
    /** Remembers nothing, so it is the way to route from a traveller's own position. */
    router,

    /** Null when there is no way. */
    leg: (mode: TourMode, from: RegionPin, to: Position) => legs.read(router, mode, from, to),

    async matrix(mode: TourMode, stops: RegionPin[]): Promise<Matrix> {
      const pins = stops.map(pinOf);
      const known = tables.lookUp(stops[0]?.regionId ?? '', mode, pins);
      return known ?? router.ask('matrix', mode, pins, pins);
    },

    /** Where a car gets nearest to each pin; null where no road is near enough. */
    async nearestRoads(pins: Waypoint[]): Promise<(NearestRoad | null)[]> {
      const known = new Map(pins.map((pin) => [pin, roadsByPin.get(pinKey(pin))]));
      const unknown = pins.filter((pin) => !known.get(pin));
      for (let from = 0; from < unknown.length; from += PINS_PER_QUESTION) {
        const batch = unknown.slice(from, from + PINS_PER_QUESTION);
        const roads = await router.ask('nearestRoads', 'drive', batch.map(pinOf));
        for (const [at, pin] of batch.entries()) {
          known.set(pin, { road: roads[at] ?? null });
          roadsByPin.set(pinKey(pin), known.get(pin));
        }
      }
      return pins.map((pin) => known.get(pin)?.road ?? null);
    },

    tile: (z: number, x: number, y: number) =>
      tiles.forceFetch(`${z}/${x}/${y}`, { context: [z, x, y] }),

    async close() {
      router.close();
      await groundwork.stop();
      await shelf.close();
    },
  };
}
