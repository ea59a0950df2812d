import { withData } from '@/server/cli/withData';
import { loadContent } from '@/server/features/editorial/loadContent';
import { importRoads } from '@/server/features/roads/importRoads';
import { STARTER_CONTENT_DIR } from '@/server/paths';

/** Repeatable: records that staff have edited, and roads that they removed, stay as they are. */
export async function runLoadStarter({ data }: { data?: string }): Promise<void> {
  const report = (progress: string) => console.error(`· ${progress}`);
  await withData(data, async (ctx) => {
    await loadContent(ctx, [STARTER_CONTENT_DIR], report);
    await importRoads(ctx, [STARTER_CONTENT_DIR], { skipRemoved: true, report });
  });
  console.log('The starter regions, wineries, narration and roads are loaded.');
}
