import { LRUCache } from 'lru-cache';

import type { Position } from '@/core/geo/distance';
import type { TourMode } from '@/core/tours/rules';
import { pinKey, pinOf } from '@/server/routing/pins';
import type { RoadLeg } from '@/server/routing/queries';
import type { Router } from '@/server/routing/router';

const MAX_BYTES = 96 * 1024 * 1024;
const BYTES_PER_ENTRY = 200;
/** Guesswork stops here, so that it never pushes out legs that someone asked for. */
const NEARLY_FULL = 0.8;

export type LegCache = ReturnType<typeof createLegCache>;

/** Legs between pins, kept as JSON: half the size of objects, and nothing for the collector to walk. */
export function createLegCache() {
  const legs = new LRUCache<string, string>({
    maxSize: MAX_BYTES,
    sizeCalculation: (json) => json.length + BYTES_PER_ENTRY,
  });
  const keyOf = (mode: TourMode, from: Position, to: Position) =>
    `${mode} ${pinKey(from)} ${pinKey(to)}`;

  return {
    has: (mode: TourMode, from: Position, to: Position) => legs.has(keyOf(mode, from, to)),
    isNearlyFull: () => legs.calculatedSize > MAX_BYTES * NEARLY_FULL,
    async read(router: Router, mode: TourMode, from: Position, to: Position) {
      const key = keyOf(mode, from, to);
      const known = legs.get(key);
      if (known) return JSON.parse(known) as RoadLeg | null;
      const leg = await router.ask('leg', mode, pinOf(from), pinOf(to));
      legs.set(key, JSON.stringify(leg));
      return leg;
    },
  };
}
