import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { isRoadFileName } from '@/core/api/roadsStaff';
import { Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { roadFiles } from '@/server/db/schema/roads';
import { buildWith, checkRoadFile, putInService } from '@/server/features/roads/files';
import { mediaKeyOf } from '@/server/features/roads/service';
import { readFootprint } from '@/server/routing/footprint';

type ImportOptions = {
  dryRun?: boolean;
  /** Leaves out files that an editor has removed or replaced. */
  skipRemoved?: boolean;
  report?: (progress: string) => void;
};

/**
 * Puts road files in service, all or none. Each path is one extract or a content folder. Answers
 * the names of the files that were new or changed.
 */
export async function importRoads(
  ctx: Context,
  paths: string[],
  { dryRun = false, skipRemoved = false, report = () => {} }: ImportOptions = {},
): Promise<string[]> {
  const rows = await ctx.db
    .select({ sha256: roadFiles.sha256, status: roadFiles.status })
    .from(roadFiles);
  const known = new Set(
    rows
      .filter(({ status }) => status === 'ready' || (skipRemoved && status === 'removed'))
      .map(({ sha256 }) => sha256),
  );
  const found = (await Promise.all(paths.map(roadFilesAt))).flat();
  const added = [];
  for (const [name, path] of new Map(found.map((path) => [basename(path), path]))) {
    checkRoadFile(name, (await stat(path)).size);
    const content = await readFile(path);
    const sha256 = createHash('sha256').update(content).digest('hex');
    if (known.has(sha256)) continue;
    if (added.length === 0) report('Reading the roads');
    known.add(sha256);
    const cells = await readFootprint(name, content).catch(refuse(name));
    const read = async () => createReadStream(path);
    added.push({ id: randomUUID(), name, sha256, bytes: content.length, cells, path, read });
  }
  const names = added.map(({ name }) => name);
  if (dryRun || added.length === 0) return names;

  await buildWith(ctx, added, (percent) => report(`Building the roads: ${percent}%`)).catch(
    refuse(names.join(', ')),
  );
  for (const file of added) await ctx.media.put(mediaKeyOf(file), await readFile(file.path));
  const addedAt = ctx.now();
  await ctx.db
    .insert(roadFiles)
    .values(added.map((file) => ({ ...file, status: 'importing' as const, addedAt })));
  await putInService(ctx, added);
  return names;
}

async function roadFilesAt(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const folder = join(path, 'roads');
  const names = existsSync(folder) ? await readdir(folder) : [];
  return names.filter(isRoadFileName).map((name) => join(folder, name));
}

function refuse(name: string) {
  return ({ message }: Error): never => {
    throw new Refusal(422, 'badRoads', `${name} could not be used. ${message}`);
  };
}
