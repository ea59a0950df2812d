import { ne } from 'drizzle-orm';

import type { Context } from '@/server/context';
import { catalogueEdits, contentLoads } from '@/server/db/schema/editorial';
import {
  fingerprintOf,
  planContentFolder,
  readContentFolder,
  storeFolderAudio,
} from '@/server/features/editorial/contentFolder';
import { saveChanges } from '@/server/features/editorial/saveChanges';

const MAX_REJECTIONS_REPORTED = 10;

/** Skips folders that are as they were, and leaves alone every record that staff have touched. */
export async function loadContent(
  ctx: Context,
  folders: string[],
  report: (progress: string) => void,
): Promise<void> {
  const loads = await ctx.db.select().from(contentLoads);
  let hasLoadedBeneath = false;
  for (const folder of folders) {
    const fingerprint = await fingerprintOf(folder);
    if (!hasLoadedBeneath && loads.some((load) => load.fingerprint === fingerprint)) continue;
    report(`Loading the catalogue from ${folder}`);
    await loadFolder(ctx, folder, report);
    await ctx.db
      .insert(contentLoads)
      .values({ folder, fingerprint })
      .onConflictDoUpdate({ target: contentLoads.folder, set: { fingerprint } });
    hasLoadedBeneath = true;
  }
}

async function loadFolder(ctx: Context, folder: string, report: (progress: string) => void) {
  const content = await readContentFolder(folder);
  await storeFolderAudio(ctx, content);
  const edited = await ctx.db
    .selectDistinct({ id: catalogueEdits.recordId })
    .from(catalogueEdits)
    .where(ne(catalogueEdits.via, 'content'));
  const keepIds = new Set(edited.map(({ id }) => id));
  const { files } = await saveChanges(ctx, { via: 'content' }, (catalogue) =>
    planContentFolder(catalogue, content, { status: 'published', keepIds }),
  );
  for (const { file, rows } of files) {
    const rejected = rows.filter(({ outcome }) => outcome === 'rejected');
    for (const { row, name, notes } of rejected.slice(0, MAX_REJECTIONS_REPORTED)) {
      report(`Left out ${file}, row ${row} (${name}): ${notes.join(' ')}`);
    }
    if (rejected.length > MAX_REJECTIONS_REPORTED) {
      report(`Left out ${rejected.length} rows of ${file} in all; \`import --dry-run\` lists them`);
    }
  }
}
