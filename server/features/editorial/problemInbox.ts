import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';

import { found } from '@/core/refusal';
import type { Context } from '@/server/context';
import { newestFirst } from '@/server/db/paging';
import { users } from '@/server/db/schema/accounts';
import { regions, wineries } from '@/server/db/schema/catalogue';
import { problemReports } from '@/server/db/schema/problemReports';

export async function readInbox(
  ctx: Context,
  { state, cursor }: { state: 'open' | 'resolved'; cursor?: string },
) {
  const paging = newestFirst(problemReports.createdAt, problemReports.id, cursor);
  const inState = (state === 'open' ? isNull : isNotNull)(problemReports.resolvedAt);
  const rows = await ctx.db
    .select({
      ...getTableColumns(problemReports),
      wineryName: wineries.name,
      regionName: regions.name,
    })
    .from(problemReports)
    .innerJoin(users, eq(users.id, problemReports.userId))
    .innerJoin(wineries, eq(wineries.id, problemReports.wineryId))
    .innerJoin(regions, eq(regions.id, wineries.regionId))
    .where(and(inState, isNull(users.closedAt), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, ({ createdAt }) => createdAt);
}

export async function markResolved(ctx: Context, id: string, resolved: boolean) {
  const [row] = await ctx.db
    .update(problemReports)
    .set({ resolvedAt: resolved ? ctx.now() : null })
    .where(eq(problemReports.id, id))
    .returning({ id: problemReports.id });
  found(row, 'Report');
  return {};
}
