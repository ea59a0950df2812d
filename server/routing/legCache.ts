import { LRUCache } from 'lru-cache';

import { MEGABYTE } from '@/core/bytes';
import type { Position } from '@/core/geo/distance';
import type { TourMode } from '@/core/tours/rules';
import { pinKey, pinOf, type RegionPin } from '@/server/routing/pins';
import type { RoadLeg } from '@/server/routing/queries';
import type { RegionLegs } from '@/server/routing/regionLegs';
import type { Router } from '@/server/routing/router';

const MAX_BYTES = 48 * MEGABYTE;
const BYTES_PER_ENTRY = 200;

export type LegCache = ReturnType<typeof createLegCache>;

/** Any leg between pins: from those routed ahead, or else routed now and remembered for a while. */
export function createLegCache(ahead: RegionLegs) {
  // As JSON: half the size of objects, and nothing for the collector to walk.
  const legs = new LRUCache<string, string>({
    maxSize: MAX_BYTES,
    sizeCalculation: (json) => json.length + BYTES_PER_ENTRY,
  });
  const keyOf = (mode: TourMode, from: Position, to: Position) =>
    `${mode} ${pinKey(from)} ${pinKey(to)}`;

  return {
    has: (mode: TourMode, from: RegionPin, to: Position) =>
      ahead.has(mode, from, to) || legs.has(keyOf(mode, from, to)),
    async read(router: Router, mode: TourMode, from: RegionPin, to: Position) {
      const saved = ahead.lookUp(mode, from, to);
      if (saved !== undefined) return saved;
      const key = keyOf(mode, from, to);
      const known = legs.get(key);
      if (known) return JSON.parse(known) as RoadLeg | null;
      const leg = await router.ask('leg', mode, pinOf(from), pinOf(to));
      legs.set(key, JSON.stringify(leg));
      return leg;
    },
  };
}
