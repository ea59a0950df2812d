import { and, eq, lte, sql } from 'drizzle-orm';

import { DAY_MS, isoAfter } from '@/core/time/zones';
import type { Context, Job } from '@/server/context';
import type { Db } from '@/server/db/database';
import { clips, episodes } from '@/server/db/schema/catalogue';
import { audioFiles } from '@/server/db/schema/editorial';
import { unusedFiles } from '@/server/db/schema/files';
import { guidedTours } from '@/server/db/schema/marketplace';

/** Outlasts every link and tour, and lets a database backup of the past week find its files. */
export const KEEP_UNUSED_FILES_MS = 7 * DAY_MS;

/** Journal photos and road files have rows of their own, and go with those. */
const SWEPT_FOLDERS = ['audio', 'listings'];

/** Drafts and archived records keep their files, since they can be published again. */
const keysInUse = sql`
  select ${clips.audioKey} from ${clips}
  union all select ${episodes.audioKey} from ${episodes}
  union all select ${guidedTours.photoKey} from ${guidedTours} where ${guidedTours.photoKey} is not null`;

const isOneOf = (keys: string[]) => sql`${unusedFiles.key} = any(${sql.param(keys)})`;

/** Removes audio and tours' photos that were replaced, or uploaded and never used. */
export const removeUnusedFiles: Job = {
  name: 'remove-unused-files',
  everyMinutes: 360,
  async run(ctx) {
    await noteUnused(ctx);
    const isDue = lte(unusedFiles.since, isoAfter(ctx.now(), -KEEP_UNUSED_FILES_MS));
    for (const { key } of await ctx.db.select().from(unusedFiles).where(isDue)) {
      await ctx.db.transaction(async (tx) => {
        // The row stays locked until the file has gone, so `keepFiles` is either in time or waits.
        const [doomed] = await tx
          .delete(unusedFiles)
          .where(and(eq(unusedFiles.key, key), isDue))
          .returning();
        if (!doomed) return;
        await tx.delete(audioFiles).where(eq(audioFiles.audioKey, key));
        await ctx.media.remove(key);
      });
    }
  },
};

/** Audio is named by its content, so an old key can come back. Call this before relying on one. */
export async function keepFiles(db: Db, keys: string[]): Promise<void> {
  await db.delete(unusedFiles).where(isOneOf(keys));
}

async function noteUnused({ db, media, now }: Context): Promise<void> {
  const stored = await Promise.all(SWEPT_FOLDERS.map((folder) => media.keys(folder)));
  await db.delete(unusedFiles).where(sql`${unusedFiles.key} in (${keysInUse})`);
  await db
    .insert(unusedFiles)
    .select(
      sql`select key, ${now()}::timestamptz
        from (select unnest(${sql.param(stored.flat())}::text[]) except (${keysInUse})) unused (key)`,
    )
    .onConflictDoNothing();
}
