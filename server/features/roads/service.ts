import { join, resolve } from 'node:path';

import { eq } from 'drizzle-orm';

import { MINUTE_MS } from '@/core/time/zones';
import { perServer, type Context } from '@/server/context';
import type { Topic } from '@/server/db/broadcast';
import { roadFiles, type RoadFileRow } from '@/server/db/schema/roads';
import { ensureGraph, removeOtherGraphs, type RoadSource } from '@/server/routing/buildGraph';
import { openNetwork, type RoadNetwork } from '@/server/routing/network';
import { withoutDisplaced } from '@/server/routing/simplified';

export const roadsChanged: Topic<null> = { name: 'roadsChanged' };

/** Requests that began on the old roads get this long to finish. */
const HANDOVER_MS = 0.5 * MINUTE_MS;
const RETRY_MS = 5 * MINUTE_MS;

export function mediaKeyOf({ id }: { id: string }): string {
  return `roads/${id}.osm`;
}

export function storedSource(ctx: Context, row: RoadFileRow): RoadSource & { cells: number[] } {
  return { ...row, read: () => ctx.media.read(mediaKeyOf(row)) };
}

export function readyFiles(ctx: Context): Promise<RoadFileRow[]> {
  return ctx.db.select().from(roadFiles).where(eq(roadFiles.status, 'ready'));
}

/** Keeps this process routing on the files that the database lists. */
export const roadService = perServer((ctx) => {
  const graphRoot = join(resolve(ctx.settings.dataDir), 'roads');
  const stopping = new AbortController();
  const open = new Set<RoadNetwork>();
  const state = {
    network: undefined as RoadNetwork | undefined,
    pending: 0,
    problem: null as string | null,
  };
  const listeners: (() => void)[] = [];
  let queue = Promise.resolve();
  let retry: NodeJS.Timeout | undefined;

  async function swapIn() {
    const sources = withoutDisplaced((await readyFiles(ctx)).map((row) => storedSource(ctx, row)));
    const graphDir =
      sources.length > 0
        ? await ensureGraph(graphRoot, sources, { signal: stopping.signal })
        : undefined;
    const old = state.network;
    if (graphDir === old?.graphDir) return;
    state.network = graphDir
      ? openNetwork(graphDir, (err) => ctx.log.warn({ err }, 'routing ahead failed'))
      : undefined;
    if (state.network) open.add(state.network);
    listeners.forEach((listener) => listener());
    if (old) {
      await old.groundwork.stop();
      setTimeout(() => open.delete(old) && void old.close(), HANDOVER_MS).unref();
    }
    if (graphDir) await removeOtherGraphs(graphDir);
  }

  /** Never rejects: after a failure the old roads go on serving, and it tries again later. */
  function refresh(): Promise<void> {
    state.pending++;
    queue = queue.then(async () => {
      clearTimeout(retry);
      try {
        stopping.signal.throwIfAborted();
        await swapIn();
        state.problem = null;
      } catch (err) {
        if (stopping.signal.aborted) return;
        state.problem = (err as Error).message;
        ctx.log.error({ err }, 'building the roads failed');
        retry = setTimeout(refresh, RETRY_MS).unref();
      } finally {
        state.pending--;
      }
    });
    return queue;
  }

  return {
    graphRoot,
    signal: stopping.signal,
    state: state as Readonly<typeof state>,
    refresh,
    onSwap: (listener: () => void) => void listeners.push(listener),
    async stop() {
      stopping.abort();
      await queue;
      clearTimeout(retry);
      await Promise.all([...open].map((network) => network.close()));
    },
  };
});

/** Undefined on a server that has no roads. */
export function currentNetwork(ctx: Context): RoadNetwork | undefined {
  return roadService(ctx).state.network;
}
