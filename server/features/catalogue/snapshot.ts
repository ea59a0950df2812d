import { gt } from 'drizzle-orm';

import { weakMemo } from '@/core/collections';
import { perServer, type Context } from '@/server/context';
import { broadcast, type Topic } from '@/server/db/broadcast';
import { lockUntilCommit, type Db } from '@/server/db/database';
import {
  clips,
  episodes,
  regions,
  wineries,
  type ClipRow,
  type EpisodeRow,
  type RegionRow,
  type WineryRow,
} from '@/server/db/schema/catalogue';

/** The whole catalogue by id, drafts and archived records too. A change makes a new object. */
export type Catalogue = {
  revision: number;
  regions: ReadonlyMap<string, RegionRow>;
  wineries: ReadonlyMap<string, WineryRow>;
  clips: ReadonlyMap<string, ClipRow>;
  episodes: ReadonlyMap<string, EpisodeRow>;
};

export const catalogueChanged: Topic<null> = { name: 'catalogueChanged' };

const EMPTY: Catalogue = {
  revision: 0,
  regions: new Map(),
  wineries: new Map(),
  clips: new Map(),
  episodes: new Map(),
};

const cacheOf = perServer((ctx) => {
  const cache = { isStale: true, latest: EMPTY, loading: Promise.resolve(EMPTY) };
  const markStale = () => (cache.isStale = true);
  ctx.broadcasts.on(catalogueChanged, markStale);
  ctx.broadcasts.onGap(markStale);
  return cache;
});

/** Costs nothing while the catalogue is unchanged. Call it before a transaction, never inside one. */
export function readCatalogue(ctx: Context): Promise<Catalogue> {
  const cache = cacheOf(ctx);
  if (cache.isStale) {
    cache.isStale = false;
    const load = async () => (cache.latest = await withChanges(ctx.db, cache.latest));
    cache.loading = cache.loading.then(load, load);
    cache.loading.catch(() => (cache.isStale = true));
  }
  return cache.loading;
}

/** Every write to the catalogue goes through here. Writers take turns, so revisions commit in order. */
export async function changeCatalogue<Result>(
  ctx: Context,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const result = await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, 'catalogue');
    await broadcast(tx, catalogueChanged, null);
    return change(tx);
  });
  cacheOf(ctx).isStale = true;
  return result;
}

/** An index or summary that is worked out once for each version of the catalogue. */
export const perCatalogue = <Value>(derive: (catalogue: Catalogue) => Value) => weakMemo(derive);

/** Whether travellers see a winery, clip or episode: it and its region must both be published. */
export function isListed(
  catalogue: Catalogue,
  record: { status: string; regionId: string | null },
): boolean {
  const region = record.regionId === null ? record : catalogue.regions.get(record.regionId);
  return record.status === 'published' && region?.status === 'published';
}

function withChanges(db: Db, known: Catalogue): Promise<Catalogue> {
  let { revision } = known;
  function merge<Row extends { id: string; revision: number }>(
    rows: ReadonlyMap<string, Row>,
    changed: Row[],
  ) {
    if (changed.length === 0) return rows;
    const merged = new Map(rows);
    for (const row of changed) {
      merged.set(row.id, row);
      revision = Math.max(revision, row.revision);
    }
    return merged;
  }
  return db.transaction(
    async (tx) => {
      const since = known.revision;
      const tables = {
        regions: merge(
          known.regions,
          await tx.select().from(regions).where(gt(regions.revision, since)),
        ),
        wineries: merge(
          known.wineries,
          await tx.select().from(wineries).where(gt(wineries.revision, since)),
        ),
        clips: merge(known.clips, await tx.select().from(clips).where(gt(clips.revision, since))),
        episodes: merge(
          known.episodes,
          await tx.select().from(episodes).where(gt(episodes.revision, since)),
        ),
      };
      return revision === since ? known : { ...tables, revision };
    },
    { isolationLevel: 'repeatable read' },
  );
}
