import { and, eq, getTableColumns, isNull, ne } from 'drizzle-orm';

import type { RecordKind } from '@/core/api/editorialStaff';
import type { Context } from '@/server/context';
import { newestFirst } from '@/server/db/paging';
import { users } from '@/server/db/schema/accounts';
import { catalogueEdits } from '@/server/db/schema/editorial';
import { staffName } from '@/server/features/accounts/users';

type EditQuery = { kind?: RecordKind; recordId?: string; cursor?: string };

export async function readEdits(ctx: Context, { kind, recordId, cursor }: EditQuery) {
  const paging = newestFirst(catalogueEdits.at, catalogueEdits.id, cursor);
  const rows = await ctx.db
    .select({ ...getTableColumns(catalogueEdits), editorName: staffName(users) })
    .from(catalogueEdits)
    .leftJoin(users, and(eq(users.id, catalogueEdits.editorId), isNull(users.closedAt)))
    .where(
      and(
        kind && eq(catalogueEdits.kind, kind),
        recordId ? eq(catalogueEdits.recordId, recordId) : ne(catalogueEdits.via, 'content'),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, ({ at }) => at);
}
