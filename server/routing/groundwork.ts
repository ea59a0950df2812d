import type { Position } from '@/core/geo/distance';
import { TOUR_MODES, type TourMode } from '@/core/tours/rules';
import type { LegCache } from '@/server/routing/legCache';
import { pinKey, pinOf } from '@/server/routing/pins';
import type { RegionTables } from '@/server/routing/regionTables';
import { openRouter } from '@/server/routing/router';

/** Bounds the tables' memory. The largest regions go without, and are routed on request. */
const MAX_TABLE_PAIRS = 1_000_000;
const MAX_WAITING_TOURS = 8;
const REST_AFTER_MS = 30_000;

type Chore = AsyncGenerator<void, void>;
type Stores = { legs: LegCache; tables: RegionTables };

/**
 * Routes what is likely to be asked, a small step at a time, on one thread of lowest priority:
 * every region's table, then other orders of tours being built, then all legs of regions in use.
 */
export function startGroundwork(
  graphDir: string,
  { legs, tables }: Stores,
  onError: (error: unknown) => void,
) {
  const router = openRouter(graphDir, 'background');
  // Within a queue the latest chore goes first.
  const queues = {
    tables: new Map<string, Chore>(),
    tours: new Map<string, Chore>(),
    regions: new Map<string, Chore>(),
  };
  const inUse = new Set<string>();
  let pinsByRegion = new Map<string, Position[]>();
  let working: Promise<void> | undefined;
  let restTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function work() {
    while (!isStopped) {
      const queue = Object.values(queues).find(({ size }) => size > 0);
      const [name, chore] = [...(queue ?? [])].at(-1) ?? [];
      if (!queue || !name || !chore) break;
      const step = await chore.next().catch((error: unknown) => void (isStopped || onError(error)));
      if (step?.done !== false && queue.get(name) === chore) queue.delete(name);
    }
  }

  function putFirst(queue: Map<string, Chore>, name: string, chore = queue.get(name)) {
    if (!chore) return;
    queue.delete(name);
    queue.set(name, chore);
    clearTimeout(restTimer);
    working ??= work().finally(() => {
      working = undefined;
      restTimer = setTimeout(router.rest, REST_AFTER_MS).unref();
    });
  }

  async function* allLegs(mode: TourMode, pins: Position[], isWanted = () => true): Chore {
    for (const from of pins) {
      for (const to of pins) {
        if (!isWanted()) return;
        if (from === to || legs.has(mode, from, to)) continue;
        await legs.read(router, mode, from, to);
        yield;
      }
    }
  }

  return {
    /** Takes the routable pins of every region, whenever they may have changed. */
    followPins(latest: Map<string, Position[]>) {
      const before = pinsByRegion;
      const bySize = [...latest].toSorted(([, a], [, b]) => a.length - b.length);
      let pairs = 0;
      pinsByRegion = new Map(
        bySize.filter(([, { length }]) => (pairs += length ** 2) <= MAX_TABLE_PAIRS),
      );
      for (const [regionId, pins] of [...pinsByRegion].toReversed()) {
        if (String(before.get(regionId)?.map(pinKey)) === String(pins.map(pinKey))) continue;
        for (const mode of TOUR_MODES) {
          const name = `${mode} ${regionId}`;
          inUse.delete(name);
          putFirst(queues.tables, name, tables.fill(router, regionId, mode, pins));
        }
      }
    },

    /** Someone is building this tour, so a reorder is likely, and so are more tours nearby. */
    anticipate(regionId: string, mode: TourMode, stops: Position[]) {
      const name = `${mode} ${regionId}`;
      const pins = inUse.has(name) ? undefined : pinsByRegion.get(regionId);
      inUse.add(name);
      putFirst(queues.tables, name);
      putFirst(queues.regions, name, pins && allLegs(mode, pins, () => !legs.isNearlyFull()));
      putFirst(
        queues.tours,
        `${mode} ${stops.map(pinKey).sort()}`,
        allLegs(mode, stops.map(pinOf)),
      );
      for (const old of [...queues.tours.keys()].slice(0, -MAX_WAITING_TOURS))
        queues.tours.delete(old);
    },

    hasTablesToFill: () => queues.tables.size > 0,
    isIdle: () => working === undefined,

    async stop() {
      isStopped = true;
      router.close();
      await working;
    },
  };
}
