import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';

import { isRoadFileName } from '@/core/api/roadsStaff';
import { isRefusal, Refusal } from '@/core/refusal';
import { importAsJson, importAsText } from '@/server/cli/importOutput';
import { withData } from '@/server/cli/withData';
import type { Context } from '@/server/context';
import { readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import {
  planContentFolder,
  readContentFolder,
  readImportFile,
  storeFolderAudio,
  type FolderPlan,
} from '@/server/features/editorial/contentFolder';
import { planImport, readImportSource } from '@/server/features/editorial/importFile';
import { loadContent } from '@/server/features/editorial/loadContent';
import { unusable } from '@/server/features/editorial/reading/sheet';
import { saveChanges } from '@/server/features/editorial/saveChanges';
import { importRoads } from '@/server/features/roads/importRoads';
import { STARTER_CONTENT_DIR } from '@/server/paths';

export type ImportOptions = { data?: string; dryRun?: boolean; json?: boolean; columns?: string };

/** A path that has been read and found usable, before the database is opened. */
type Source = {
  planFor(catalogue: Catalogue): FolderPlan;
  storeFiles?(ctx: Context): Promise<void>;
};

const ROADS_ONLY: Source = { planFor: () => ({ files: [], changes: [] }) };

async function readFolder(path: string): Promise<Source> {
  const content = await readContentFolder(path);
  const hasCatalogue = content.regions || content.wineries || content.narrations.length > 0;
  if (!hasCatalogue && !existsSync(join(path, 'roads'))) {
    throw unusable('The folder holds no regions.geojson, wineries.csv, narration/ or roads/.');
  }
  return {
    planFor: (catalogue) => planContentFolder(catalogue, content, { status: 'published' }),
    storeFiles: (ctx) => storeFolderAudio(ctx, content),
  };
}

async function readList(path: string, columns?: string): Promise<Source> {
  const source = await readImportSource(await readImportFile(path), columns);
  if (source.obstacle) throw unusable(source.obstacle);
  return {
    planFor(catalogue) {
      const plan = planImport(catalogue, source, 'published');
      return {
        changes: plan.changes,
        files: [{ ...plan, file: basename(path), holds: source.holds }],
      };
    },
  };
}

async function importPath(path: string, { data, dryRun, columns }: ImportOptions) {
  const facts = await stat(path).catch(() => {
    throw new Refusal(404, 'notFound', `There is no file or folder at ${path}`);
  });
  const isFolder = facts.isDirectory();
  const isExtract = !isFolder && isRoadFileName(path);
  const source = isExtract
    ? ROADS_ONLY
    : await (isFolder ? readFolder(path) : readList(path, columns));
  return withData(data, async (ctx) => {
    if (ctx.settings.mode === 'demo') await loadContent(ctx, [STARTER_CONTENT_DIR], () => {});
    // Roads go first: their build is the step that can still fail, and then nothing is changed.
    const report = (progress: string) => console.error(`· ${progress}`);
    const roads = isFolder || isExtract ? await importRoads(ctx, [path], { dryRun, report }) : [];
    if (dryRun) return { ...source.planFor(await readCatalogue(ctx)), roads };
    await source.storeFiles?.(ctx);
    const author = { via: 'import', fileName: basename(resolve(path)) } as const;
    return { ...(await saveChanges(ctx, author, source.planFor)), roads };
  });
}

export async function runImport(path: string, options: ImportOptions): Promise<void> {
  try {
    const result = await importPath(path, options);
    console.log(
      options.json ? JSON.stringify(importAsJson(result)) : importAsText(result, options),
    );
  } catch (error) {
    if (options.json && isRefusal(error)) {
      console.log(JSON.stringify({ wineries: [], problems: [{ row: 0, message: error.message }] }));
    }
    throw error;
  }
}
