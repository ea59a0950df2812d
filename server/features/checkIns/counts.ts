import { and, count, not, sql } from 'drizzle-orm';

import type { Context } from '@/server/context';
import { batchedLookup } from '@/server/db/batched';
import { preparedQuery } from '@/server/db/prepared';
import { checkIns } from '@/server/db/schema/checkIns';

const publicCounts = preparedQuery('check_in_counts', (db) =>
  db
    .select({ wineryId: checkIns.wineryId, total: count() })
    .from(checkIns)
    .where(
      and(sql`${checkIns.wineryId} = any(${sql.placeholder('wineryIds')})`, not(checkIns.private)),
    )
    .groupBy(checkIns.wineryId),
);

const countAt = batchedLookup(async ({ db }, wineryIds) => {
  const rows = await publicCounts(db).execute({ wineryIds });
  return new Map(rows.map(({ wineryId, total }) => [wineryId, total]));
});

/** A winery's public count. It leaves out private check-ins, and so those of closed accounts. */
export async function checkInCount(ctx: Context, wineryId: string): Promise<number> {
  return (await countAt(ctx, wineryId)) ?? 0;
}
