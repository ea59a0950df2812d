import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import { groupBy } from '@/core/collections';
import type { Position } from '@/core/geo/distance';
import { TOUR_MODES, type TourMode } from '@/core/tours/rules';
import { BUSYNESS_WINDOW_MS, watchBusyness } from '@/server/routing/busyness';
import type { LegCache } from '@/server/routing/legCache';
import { pinKey, pinOf, type RegionPin } from '@/server/routing/pins';
import type { RegionLegs } from '@/server/routing/regionLegs';
import type { RegionTables } from '@/server/routing/regionTables';
import { openRouter, type Router } from '@/server/routing/router';

// These bound the tables' memory and the legs' disk space. Past them the largest regions go
// without, and are routed on request.
const MAX_TABLE_PAIRS = 1_000_000;
const MAX_LEG_PAIRS = 200_000;
const MAX_WAITING_TOURS = 8;
const REST_AFTER_MS = 30_000;

type Chore = AsyncGenerator<void, void>;
type Fill = (router: Router, regionId: string, mode: TourMode, pins: Position[]) => Chore;
type Stores = { tables: RegionTables; regionLegs: RegionLegs; legs: LegCache };

/**
 * Routes what is likely to be asked, a small step at a time, on one thread of lowest priority:
 * every region's table, then other orders of tours being built, then every region's legs.
 */
export function startGroundwork(
  graphDir: string,
  { tables, regionLegs, legs }: Stores,
  onError: (error: unknown) => void,
) {
  const router = openRouter(graphDir, 'background');
  // Within a queue the latest chore goes first.
  const queues = {
    tables: new Map<string, Chore>(),
    tours: new Map<string, Chore>(),
    regions: new Map<string, Chore>(),
  };
  const isBusy = watchBusyness();
  let working: Promise<void> | undefined;
  let restTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function work() {
    for (;;) {
      // A step that finds its work done waits for nothing, and would keep requests waiting.
      await nextTurn();
      const queue = Object.values(queues).find(({ size }) => size > 0);
      const [name, chore] = [...(queue ?? [])].at(-1) ?? [];
      if (isStopped || !queue || !name || !chore) break;
      // A low priority is not enough: the router would still share cores and caches with requests.
      if (queue === queues.regions && isBusy()) {
        await sleep(BUSYNESS_WINDOW_MS);
        continue;
      }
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

  async function* otherOrders(mode: TourMode, stops: RegionPin[]): Chore {
    for (const from of stops) {
      for (const to of stops) {
        if (from === to || legs.has(mode, from, to)) continue;
        await legs.read(router, mode, from, to);
        yield;
      }
    }
  }

  /** Queues a chore for each region within the budget whose pins differ from the last time. */
  function regionFollower(queue: Map<string, Chore>, maxPairs: number, fill: Fill) {
    let followed = new Map<string, string>();
    return (smallestFirst: [string, Position[]][]) => {
      const before = followed;
      let pairs = 0;
      const within = smallestFirst.filter(([, { length }]) => (pairs += length ** 2) <= maxPairs);
      followed = new Map(within.map(([regionId, pins]) => [regionId, String(pins.map(pinKey))]));
      for (const [regionId, pins] of within.toReversed()) {
        if (before.get(regionId) === followed.get(regionId)) continue;
        for (const mode of TOUR_MODES)
          putFirst(queue, `${mode} ${regionId}`, fill(router, regionId, mode, pins));
      }
    };
  }

  const followers = [
    regionFollower(queues.tables, MAX_TABLE_PAIRS, tables.fill),
    regionFollower(queues.regions, MAX_LEG_PAIRS, regionLegs.fill),
  ];

  return {
    /** Takes the routable pins of every region, whenever they may have changed. */
    followPins(latest: RegionPin[]) {
      const smallestFirst = [...groupBy(latest, ({ regionId }) => regionId)]
        .map(([regionId, pins]): [string, Position[]] => [regionId, pins.map(pinOf)])
        .sort(([, a], [, b]) => a.length - b.length);
      for (const follow of followers) follow(smallestFirst);
    },

    /** Someone is building this tour, so a reorder is likely, and so are more tours nearby. */
    anticipate(regionId: string, mode: TourMode, stops: RegionPin[]) {
      putFirst(queues.tables, `${mode} ${regionId}`);
      putFirst(queues.regions, `${mode} ${regionId}`);
      putFirst(queues.tours, `${mode} ${stops.map(pinKey).sort()}`, otherOrders(mode, stops));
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
