import { and, eq, getTableColumns, isNull, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { RequestDetail } from '@/core/api/conciergeStaff';
import { found } from '@/core/refusal';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { newestFirst } from '@/server/db/paging';
import { users } from '@/server/db/schema/accounts';
import { conciergeRequests } from '@/server/db/schema/concierge';
import { staffName } from '@/server/features/accounts/users';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { isOpen, labelled } from '@/server/features/concierge/requests';
import { messagesOf } from '@/server/features/concierge/threads';

const QUEUE_PAGE_SIZE = 50;

const agents = alias(users, 'agents');
const { priority, date, createdAt, updatedAt, id } = conciergeRequests;
const queueOrder = sql`not ${priority}, ${date}, ${createdAt}, ${id}`;

/** The cursor is the last request seen, which keeps its place in the order when it is settled. */
export async function readQueue(ctx: Context, cursor: string | undefined) {
  const catalogue = await readCatalogue(ctx);
  const after =
    cursor === undefined
      ? undefined
      : sql`(${queueOrder}) > (select ${queueOrder} from ${conciergeRequests} where ${id} = ${cursor})`;
  const rows = await selectForAgents(ctx.db, isOpen, after)
    .orderBy(queueOrder)
    .limit(QUEUE_PAGE_SIZE + 1);
  const items = rows.slice(0, QUEUE_PAGE_SIZE).map((row) => labelled(catalogue, row));
  return { items, nextCursor: rows.length > items.length ? items.at(-1)?.id : undefined };
}

export async function readSettled(ctx: Context, cursor: string | undefined) {
  const catalogue = await readCatalogue(ctx);
  const paging = newestFirst(updatedAt, id, cursor);
  const rows = await selectForAgents(ctx.db, not(isOpen), paging.where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(
    rows.map((row) => labelled(catalogue, row)),
    (row) => row.updatedAt,
  );
}

export async function readDetail(ctx: Context, requestId: string): Promise<RequestDetail> {
  const catalogue = await readCatalogue(ctx);
  const [row] = await selectForAgents(ctx.db, eq(id, requestId));
  const request = labelled(catalogue, found(row, 'Request'));
  return {
    ...request,
    winery: { ...found(catalogue.wineries.get(request.wineryId), 'Winery'), ...request.winery },
    messages: await messagesOf(ctx.db, requestId),
  };
}

function selectForAgents(db: Db, ...conditions: (SQL | undefined)[]) {
  return db
    .select({
      ...getTableColumns(conciergeRequests),
      travellerName: users.displayName,
      // Only a closed account has none.
      travellerContact: sql<string>`${users.contact}`,
      agentName: staffName(agents),
    })
    .from(conciergeRequests)
    .innerJoin(users, eq(users.id, conciergeRequests.userId))
    .leftJoin(agents, eq(agents.id, conciergeRequests.agentId))
    .where(and(isNull(users.closedAt), ...conditions));
}
