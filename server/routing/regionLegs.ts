import type { Position } from '@/core/geo/distance';
import type { TourMode } from '@/core/tours/rules';
import { pinKey, type RegionPin } from '@/server/routing/pins';
import type { RoadLeg } from '@/server/routing/queries';
import type { Router } from '@/server/routing/router';
import type { Shelf } from '@/server/routing/shelf';

type LegKey = [regionId: string, mode: TourMode, from: string, to: string];

/** Sorts after every pin's key. */
const LAST = '~';

export type RegionLegs = ReturnType<typeof createRegionLegs>;

/** The leg from each winery of a region to every other, on disk. Null stands for no way. */
export function createRegionLegs(shelf: Shelf) {
  const legs = shelf.section<RoadLeg | null, LegKey>('legs');

  function forgetOtherPins(regionId: string, mode: TourMode, pins: Position[]): void {
    const current = new Set(pins.map(pinKey));
    const stale = [
      ...legs
        .getKeys({ start: [regionId, mode], end: [regionId, mode, LAST] })
        .filter(([, , from, to]) => !current.has(from) || !current.has(to)),
    ];
    if (stale.length > 0) shelf.write(() => stale.forEach((key) => legs.removeSync(key)));
  }

  return {
    has: (mode: TourMode, from: RegionPin, to: Position) =>
      legs.doesExist(keyOf(from.regionId, mode, from, to)),
    /** Undefined until it has been routed. */
    lookUp: (mode: TourMode, from: RegionPin, to: Position) =>
      legs.get(keyOf(from.regionId, mode, from, to)),

    /** Routes only what is missing, and pauses after each leg. */
    async *fill(router: Router, regionId: string, mode: TourMode, pins: Position[]) {
      forgetOtherPins(regionId, mode, pins);
      for (const from of pins) {
        const routed = new Map<LegKey, RoadLeg | null>();
        for (const to of pins) {
          const key = keyOf(regionId, mode, from, to);
          if (from === to || legs.doesExist(key)) continue;
          routed.set(key, await router.ask('leg', mode, from, to));
          yield;
        }
        if (routed.size > 0)
          shelf.write(() => routed.forEach((leg, key) => legs.putSync(key, leg)));
        yield;
      }
    },
  };
}

function keyOf(regionId: string, mode: TourMode, from: Position, to: Position): LegKey {
  return [regionId, mode, pinKey(from), pinKey(to)];
}
