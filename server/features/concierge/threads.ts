import { eq } from 'drizzle-orm';

import type { Message } from '@/core/api/concierge';
import { MAX_THREAD_MESSAGES, type SenderRole } from '@/core/concierge/rules';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { conciergeMessages, conciergeRequests } from '@/server/db/schema/concierge';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { replyLetter } from '@/server/features/concierge/letters';
import {
  audienceOf,
  labelled,
  selectRequest,
  type RequestKey,
} from '@/server/features/concierge/requests';
import { queueNotice } from '@/server/features/notices/outbox';
import { sendEvent } from '@/server/features/realtime/sendEvent';

export function messagesOf(db: Db, requestId: string): Promise<Message[]> {
  return db
    .select()
    .from(conciergeMessages)
    .where(eq(conciergeMessages.requestId, requestId))
    .orderBy(conciergeMessages.sequence);
}

export async function readThread(ctx: Context, key: RequestKey) {
  const [row] = await selectRequest(ctx.db, key);
  const request = labelled(await readCatalogue(ctx), found(row, 'Request'));
  return { ...request, messages: await messagesOf(ctx.db, request.id) };
}

/** A thread stays open after its request is settled, since plans change. */
export async function addMessage(
  ctx: Context,
  key: RequestKey,
  senderRole: SenderRole,
  { id, body }: Pick<Message, 'id' | 'body'>,
): Promise<Message> {
  const catalogue = await readCatalogue(ctx);
  return ctx.db.transaction(async (tx) => {
    const [row] = await selectRequest(tx, key).for('update');
    const request = labelled(catalogue, found(row, 'Request'));
    const thread = await messagesOf(tx, request.id);
    const repeat = thread.find((message) => message.id === id.toLowerCase());
    if (repeat) return repeat;
    if (thread.length >= MAX_THREAD_MESSAGES) {
      throw new Refusal(409, 'threadFull', 'This thread is full. Start a new request');
    }
    const [added] = await tx
      .insert(conciergeMessages)
      .values({ id, requestId: request.id, senderRole, body, at: ctx.now() })
      .onConflictDoNothing()
      .returning();
    await tx
      .update(conciergeRequests)
      .set({ awaitsReply: senderRole === 'user', updatedAt: ctx.now() })
      .where(eq(conciergeRequests.id, request.id));
    await sendEvent(tx, audienceOf(request), {
      type: 'message.new',
      requestId: request.id,
      travellerId: request.userId,
      senderRole,
      wineryName: request.winery.name,
    });
    if (senderRole === 'agent') {
      await queueNotice(ctx, tx, request.userId, replyLetter(request.winery.name, body));
    }
    return found(added, 'Message');
  });
}
