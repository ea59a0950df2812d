import { randomUUID } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { Context } from '@/server/context';
import { broadcast, type Topic } from '@/server/db/broadcast';

const SHARE_EVERY_MS = 500;
const MAX_KEYS = 200_000;
// Keeps each broadcast under PostgreSQL's payload limit.
const TALLIES_PER_BROADCAST = 80;

type Tally = [key: string, hits: number, windowMs: number];

const counted: Topic<{ from: string; tallies: Tally[] }> = { name: 'requestsCounted' };

/**
 * Request counts that every process holds in memory. Twice a second each tells the others what it
 * has added, so a request costs no query and a caller gains half a second at most by spreading out.
 */
export function sharedCounts(ctx: Context) {
  const from = randomUUID();
  const windows = new LRUCache<string, { hits: number; endsAt: number }>({ max: MAX_KEYS });
  const untold = new Map<string, Tally>();

  function add(...[key, hits, windowMs]: Tally) {
    const now = Date.now();
    const known = windows.get(key);
    const window = known && known.endsAt > now ? known : { hits: 0, endsAt: now + windowMs };
    window.hits += hits;
    windows.set(key, window);
    return { current: window.hits, ttl: window.endsAt - now };
  }

  async function tellOthers() {
    const waiting = [...untold.values()];
    untold.clear();
    while (waiting.length > 0)
      await broadcast(ctx.db, counted, { from, tallies: waiting.splice(-TALLIES_PER_BROADCAST) });
  }

  ctx.broadcasts.on(counted, (message) => {
    if (message.from !== from) for (const tally of message.tallies) add(...tally);
  });
  // While the database is away, each process still enforces its own counts.
  const timer = setInterval(() => tellOthers().catch(() => {}), SHARE_EVERY_MS).unref();

  return {
    hit(key: string, windowMs: number) {
      untold.set(key, [key, (untold.get(key)?.[1] ?? 0) + 1, windowMs]);
      return add(key, 1, windowMs);
    },
    stop: () => clearInterval(timer),
  };
}
