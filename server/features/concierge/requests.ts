import { and, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';

import type { User } from '@/core/api/accounts';
import type { requestTasting, TastingRequest } from '@/core/api/concierge';
import { CONCIERGE_ROLES } from '@/core/api/conciergeStaff';
import { isOpenRequest, MAX_OPEN_REQUESTS, OPEN_STATUSES } from '@/core/concierge/rules';
import { found, Refusal } from '@/core/refusal';
import { localDate } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { lockUntilCommit, onlyRow, type Db } from '@/server/db/database';
import { newestFirst } from '@/server/db/paging';
import { conciergeRequests, type RequestRow } from '@/server/db/schema/concierge';
import { isListed, readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { statusLetter } from '@/server/features/concierge/letters';
import { wineryLabel } from '@/server/features/journal/wineryLabel';
import { queueNotice } from '@/server/features/notices/outbox';
import { sendEvent } from '@/server/features/realtime/sendEvent';

/** A traveller reaches their own requests; with no `userId`, an agent reaches any. */
export type RequestKey = { id: string; userId?: string };

type StatusChange = Pick<RequestRow, 'status'> &
  Partial<Pick<RequestRow, 'agentId' | 'confirmedTime' | 'declineReason'>>;

export const isOpen = inArray(conciergeRequests.status, [...OPEN_STATUSES]);

export function labelled<Row extends RequestRow>(catalogue: Catalogue, row: Row) {
  return { ...row, winery: wineryLabel(catalogue, row.wineryId) };
}

export function selectRequest(db: Db, { id, userId }: RequestKey) {
  const ofUser = userId === undefined ? undefined : eq(conciergeRequests.userId, userId);
  return db
    .select()
    .from(conciergeRequests)
    .where(and(eq(conciergeRequests.id, id), ofUser));
}

export function audienceOf({ userId }: RequestRow) {
  return { userIds: [userId], roles: [...CONCIERGE_ROLES] };
}

export async function submitRequest(
  ctx: Context,
  user: User,
  body: z.output<typeof requestTasting.body>,
): Promise<TastingRequest> {
  const catalogue = await readCatalogue(ctx);
  return ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, `concierge ${user.id}`);
    const [repeat] = await selectRequest(tx, { id: body.id, userId: user.id });
    if (repeat) return labelled(catalogue, repeat);

    const winery = catalogue.wineries.get(body.wineryId);
    const region = winery && isListed(catalogue, winery) && catalogue.regions.get(winery.regionId);
    if (body.date < localDate(ctx.now(), found(region || undefined, 'Winery').timeZone)) {
      throw new Refusal(422, 'dateInPast', 'Choose today or a later date at the winery');
    }
    const openOfUser = and(eq(conciergeRequests.userId, user.id), isOpen);
    if ((await tx.$count(conciergeRequests, openOfUser)) >= MAX_OPEN_REQUESTS) {
      throw new Refusal(
        409,
        'tooManyOpen',
        `You have ${MAX_OPEN_REQUESTS} requests waiting. Cancel one, or wait for an answer`,
      );
    }
    const [row] = await tx
      .insert(conciergeRequests)
      .values({
        ...body,
        userId: user.id,
        priority: user.membership === 'member',
        createdAt: ctx.now(),
        updatedAt: ctx.now(),
      })
      .onConflictDoNothing()
      .returning();
    return announce(ctx, tx, labelled(catalogue, found(row, 'Request')));
  });
}

export async function requestsOf(ctx: Context, userId: string, cursor: string | undefined) {
  const catalogue = await readCatalogue(ctx);
  const paging = newestFirst(conciergeRequests.createdAt, conciergeRequests.id, cursor);
  const rows = await ctx.db
    .select()
    .from(conciergeRequests)
    .where(and(eq(conciergeRequests.userId, userId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(
    rows.map((row) => labelled(catalogue, row)),
    (row) => row.createdAt,
  );
}

/** Of two changes at once the second is refused; repeating one's own changes nothing. */
export async function changeStatus(ctx: Context, key: RequestKey, change: StatusChange) {
  const catalogue = await readCatalogue(ctx);
  return ctx.db.transaction(async (tx) => {
    const [current] = await selectRequest(tx, key).for('update');
    const request = found(current, 'Request');
    const fields = Object.keys(change) as (keyof StatusChange)[];
    if (fields.every((field) => request[field] === change[field])) {
      return labelled(catalogue, request);
    }
    if (!isOpenRequest(request)) {
      throw new Refusal(409, 'alreadySettled', `This request is already ${request.status}`);
    }
    if (request.status === change.status) {
      throw new Refusal(409, 'alreadyClaimed', 'Another agent has claimed this request');
    }
    const changed = await tx
      .update(conciergeRequests)
      .set({ ...change, updatedAt: ctx.now() })
      .where(eq(conciergeRequests.id, request.id))
      .returning();
    return announce(ctx, tx, labelled(catalogue, onlyRow(changed)));
  });
}

/** Takes a closing account's requests out of the agents' queue. */
export async function cancelOpenRequests(
  ctx: Context,
  tx: Db,
  catalogue: Catalogue,
  userId: string,
): Promise<void> {
  const cancelled = await tx
    .update(conciergeRequests)
    .set({ status: 'cancelled', updatedAt: ctx.now() })
    .where(and(eq(conciergeRequests.userId, userId), isOpen))
    .returning();
  for (const row of cancelled) await announce(ctx, tx, labelled(catalogue, row));
}

async function announce(ctx: Context, tx: Db, request: RequestRow & TastingRequest) {
  await sendEvent(tx, audienceOf(request), {
    type: 'request.status',
    requestId: request.id,
    travellerId: request.userId,
    status: request.status,
    wineryName: request.winery.name,
  });
  const letter = statusLetter(request);
  if (letter) await queueNotice(ctx, tx, request.userId, letter);
  return request;
}
