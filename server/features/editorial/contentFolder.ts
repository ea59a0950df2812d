import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { isRefusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import type { Catalogue } from '@/server/features/catalogue/snapshot';
import { asIfSaved } from '@/server/features/editorial/changes';
import type { Plan, PlanOptions } from '@/server/features/editorial/planning/plan';
import { planNarration } from '@/server/features/editorial/planning/planNarration';
import { planRegions } from '@/server/features/editorial/planning/planRegions';
import { planWineries } from '@/server/features/editorial/planning/planWineries';
import { obstacleTo, recogniseColumns } from '@/server/features/editorial/reading/columns';
import { readNarration } from '@/server/features/editorial/reading/narration';
import { checkImportSize, readSheet } from '@/server/features/editorial/reading/readSheet';
import { unusable } from '@/server/features/editorial/reading/sheet';
import { keepFiles } from '@/server/features/files/sweep';

const REGIONS_FILE = 'regions.geojson';
const WINERIES_FILE = 'wineries.csv';
const NARRATION_FOLDER = 'narration';

export type FilePlan = Plan & { file: string; holds: 'regions' | 'wineries' | 'narration' };
export type FolderPlan = { files: FilePlan[]; changes: Plan['changes'] };
type ContentFolder = Awaited<ReturnType<typeof readContentFolder>>;

export async function readImportFile(path: string): Promise<Buffer> {
  checkImportSize((await stat(path)).size);
  return readFile(path);
}

async function narrationFiles(folder: string, recursive: boolean): Promise<string[]> {
  const path = join(folder, NARRATION_FOLDER);
  const names = existsSync(path) ? await readdir(path, { recursive }) : [];
  return names.sort().map((name) => join(NARRATION_FOLDER, name));
}

/** Changes whenever a file does. Sizes and times tell without reading any audio. */
export async function fingerprintOf(folder: string): Promise<string> {
  const files = [REGIONS_FILE, WINERIES_FILE, ...(await narrationFiles(folder, true))];
  const stamps = await Promise.all(
    files.map(async (file) => {
      const facts = await stat(join(folder, file)).catch(() => undefined);
      return [file, facts?.size, facts?.mtimeMs];
    }),
  );
  return createHash('sha256').update(JSON.stringify(stamps)).digest('hex');
}

/** Reads all but the roads. One unusable file refuses the whole folder, by name. */
export async function readContentFolder(folder: string) {
  async function read<Result>(file: string, parse: (bytes: Buffer) => Promise<Result>) {
    if (!existsSync(join(folder, file))) return undefined;
    try {
      return await parse(await readImportFile(join(folder, file)));
    } catch (error) {
      throw isRefusal(error) ? unusable(`${file}: ${error.message}`) : error;
    }
  }

  const regions = await read(REGIONS_FILE, readSheet);
  const wineries = await read(WINERIES_FILE, async (bytes) => {
    const sheet = await readSheet(bytes);
    const mapping = recogniseColumns(sheet);
    const obstacle = obstacleTo(sheet, mapping);
    if (obstacle) throw unusable(obstacle);
    return { sheet, mapping };
  });
  const narrations = [];
  for (const file of await narrationFiles(folder, false)) {
    if (!file.endsWith('.json')) continue;
    const narration = await read(file, (bytes) =>
      readNarration(bytes, join(folder, NARRATION_FOLDER)),
    );
    if (narration) narrations.push({ file, narration });
  }
  return { regions, wineries, narrations };
}

export function planContentFolder(
  stored: Catalogue,
  { regions, wineries, narrations }: ContentFolder,
  options: PlanOptions,
): FolderPlan {
  const files: FilePlan[] = [];
  let catalogue = stored;
  if (regions) {
    const plan = planRegions(catalogue, regions, options);
    files.push({ ...plan, file: REGIONS_FILE, holds: 'regions' });
    catalogue = asIfSaved(catalogue, 'regions', plan.changes);
  }
  if (wineries) {
    const plan = planWineries(catalogue, wineries.sheet, wineries.mapping, options);
    files.push({ ...plan, file: WINERIES_FILE, holds: 'wineries' });
    catalogue = asIfSaved(catalogue, 'wineries', plan.changes);
  }
  for (const { file, narration } of narrations) {
    files.push({ ...planNarration(catalogue, narration, options), file, holds: 'narration' });
  }
  const changes = files.flatMap((plan) => plan.changes);
  const ids = new Set<string>();
  for (const { kind, record } of changes.filter(({ outcome }) => outcome !== 'unchanged')) {
    const id = `${kind} ${record.id}`;
    if (ids.has(id)) throw unusable(`Two narration files use the key of ${record.id}.`);
    ids.add(id);
  }
  return { files, changes };
}

/** Goes before the records, so that none ever names a missing file. */
export async function storeFolderAudio(ctx: Context, { narrations }: ContentFolder) {
  for (const { narration } of narrations) {
    await keepFiles(ctx.db, [...narration.audioPaths.keys()]);
    await Promise.all(
      [...narration.audioPaths].map(async ([key, path]) => {
        if ((await ctx.media.sizeOf(key)) === undefined)
          await ctx.media.put(key, await readFile(path));
      }),
    );
  }
}
