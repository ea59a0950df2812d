import { createHash, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { and, eq, inArray, ne, notInArray, or } from 'drizzle-orm';

import { isRoadFileName, MAX_ROAD_FILE_BYTES, type RoadFile } from '@/core/api/roadsStaff';
import { found, Refusal } from '@/core/refusal';
import type { Context, Job } from '@/server/context';
import { broadcast } from '@/server/db/broadcast';
import { lockUntilCommit } from '@/server/db/database';
import { roadFiles, type RoadFileRow } from '@/server/db/schema/roads';
import {
  mediaKeyOf,
  readyFiles,
  roadsChanged,
  roadService,
  storedSource,
} from '@/server/features/roads/service';
import type { Upload } from '@/server/http/route';
import { ensureGraph, type RoadSource } from '@/server/routing/buildGraph';
import { readFootprint } from '@/server/routing/footprint';
import { isSimplifiedName, withoutDisplaced } from '@/server/routing/simplified';

const MAX_NAME_LENGTH = 200;
const PERCENT_ONCE_READ = 10;

type NewFile = RoadSource & { id: string; cells: number[] };

export const importUploads: Job = {
  name: 'import-roads',
  everyMinutes: 5,
  async run(ctx) {
    const waiting = () =>
      ctx.db
        .select()
        .from(roadFiles)
        .where(eq(roadFiles.status, 'importing'))
        .orderBy(roadFiles.addedAt)
        .limit(1);
    const { signal } = roadService(ctx);
    for (let [row] = await waiting(); row && !signal.aborted; [row] = await waiting()) {
      await importUpload(ctx, row);
    }
  },
};

export function checkRoadFile(name: string, bytes: number): void {
  if (!isRoadFileName(name) || name.length > MAX_NAME_LENGTH) {
    throw new Refusal(
      400,
      'badRoads',
      'Roads come as an OpenStreetMap extract: a .osm.pbf or .osm file',
    );
  }
  if (bytes > MAX_ROAD_FILE_BYTES) {
    throw new Refusal(
      413,
      'tooLarge',
      `${name} is too large. Cut it down to the wine region first`,
    );
  }
}

export async function queueUpload(ctx: Context, { fileName: name, bytes }: Upload) {
  checkRoadFile(name, bytes.length);
  const file = { id: randomUUID(), name, bytes: bytes.length };
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  await ctx.media.put(mediaKeyOf(file), bytes);
  await ctx.db
    .insert(roadFiles)
    .values({ ...file, sha256, status: 'importing', addedAt: ctx.now() });
  ctx.jobs.nudge(importUploads);
  return file;
}

export async function readRoadFiles(ctx: Context): Promise<RoadFile[]> {
  const rows = await ctx.db
    .select()
    .from(roadFiles)
    .where(ne(roadFiles.status, 'removed'))
    .orderBy(roadFiles.name, roadFiles.addedAt);
  const built = new Set(withoutDisplaced(rows.filter(({ status }) => status === 'ready')));
  return rows.map((row) => ({
    ...row,
    isSimplified: isSimplifiedName(row.name),
    status:
      row.status === 'importing' || row.status === 'failed'
        ? row.status
        : built.has(row)
          ? 'ready'
          : 'displaced',
  }));
}

export async function removeFile(ctx: Context, id: string): Promise<void> {
  const [row] = await ctx.db
    .update(roadFiles)
    .set({ status: 'removed' })
    .where(eq(roadFiles.id, id))
    .returning({ id: roadFiles.id });
  await ctx.media.remove(mediaKeyOf(found(row, 'Road file')));
  await broadcast(ctx.db, roadsChanged, null);
  void roadService(ctx).refresh();
}

/** Proves that the roads build with these files in, before any process is told of them. */
export async function buildWith(
  ctx: Context,
  added: NewFile[],
  onProgress: (percent: number) => void,
) {
  const kept = (await readyFiles(ctx))
    .filter((row) => !added.some(({ name, sha256 }) => name === row.name || sha256 === row.sha256))
    .map((row) => storedSource(ctx, row));
  const { graphRoot, signal } = roadService(ctx);
  await ensureGraph(graphRoot, withoutDisplaced([...kept, ...added]), { signal, onProgress });
}

/** Each file takes the place of any with its name or its content, unless it was removed meanwhile. */
export async function putInService(ctx: Context, added: NewFile[]): Promise<void> {
  const replaced = await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, 'roads');
    const ready = await tx
      .update(roadFiles)
      .set({ status: 'ready', percent: 100 })
      .where(
        and(
          inArray(
            roadFiles.id,
            added.map(({ id }) => id),
          ),
          eq(roadFiles.status, 'importing'),
        ),
      )
      .returning();
    const shares = (column: 'name' | 'sha256') =>
      inArray(
        roadFiles[column],
        ready.map((row) => row[column]),
      );
    await broadcast(tx, roadsChanged, null);
    return tx
      .update(roadFiles)
      .set({ status: 'removed' })
      .where(
        and(
          inArray(roadFiles.status, ['ready', 'failed']),
          or(shares('name'), shares('sha256')),
          notInArray(
            roadFiles.id,
            ready.map(({ id }) => id),
          ),
        ),
      )
      .returning({ id: roadFiles.id });
  });
  for (const row of replaced) await ctx.media.remove(mediaKeyOf(row));
}

async function importUpload(ctx: Context, row: RoadFileRow): Promise<void> {
  const note = async (changes: Partial<RoadFileRow>) => {
    await ctx.db
      .update(roadFiles)
      .set(changes)
      .where(and(eq(roadFiles.id, row.id), eq(roadFiles.status, 'importing')));
  };
  try {
    const source = storedSource(ctx, row);
    const cells = await readFootprint(row.name, await buffer(await source.read()));
    await note({ cells, percent: PERCENT_ONCE_READ });
    const added = [{ ...source, id: row.id, cells }];
    await buildWith(ctx, added, (percent) => void note({ percent }).catch(() => {}));
    await putInService(ctx, added);
    await roadService(ctx).refresh();
  } catch (error) {
    if (roadService(ctx).signal.aborted) return;
    await note({ status: 'failed', problem: (error as Error).message });
  }
}
