import { eq, inArray, lte, sql } from 'drizzle-orm';

import { isRefusal } from '@/core/refusal';
import { isoAfter, MINUTE_MS } from '@/core/time/zones';
import type { Letter } from '@/server/adapters/courier';
import type { Context, Job } from '@/server/context';
import { broadcast, type Topic } from '@/server/db/broadcast';
import type { Db } from '@/server/db/database';
import { users } from '@/server/db/schema/accounts';
import { notices } from '@/server/db/schema/notices';

const BATCH_SIZE = 20;
const RETRY_AFTER_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 144;

export const noticeQueued: Topic<null> = { name: 'noticeQueued' };

/** Tells a user by mail or SMS. Pass the transaction that made the change: both happen or neither. */
export async function queueNotice(
  ctx: Context,
  tx: Db,
  userId: string,
  letter: Letter,
): Promise<void> {
  await tx.insert(notices).values({ userId, ...letter, dueAt: ctx.now() });
  await broadcast(tx, noticeQueued, null);
}

export const sendNotices: Job = {
  name: 'send-notices',
  everyMinutes: 1,
  async run(ctx) {
    for (let batch = await claimDue(ctx); batch.length > 0; batch = await claimDue(ctx)) {
      for (const notice of batch) await deliver(ctx, notice);
    }
  },
};

/** Claiming moves the due time on, so a failure or a crash leads to a later retry. */
function claimDue({ db, now }: Context) {
  const due = db
    .select({ id: notices.id })
    .from(notices)
    .where(lte(notices.dueAt, now()))
    .orderBy(notices.dueAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(notices)
    .set({ dueAt: isoAfter(now(), RETRY_AFTER_MS), attempts: sql`${notices.attempts} + 1` })
    .where(inArray(notices.id, due))
    .returning();
}

async function deliver(
  ctx: Context,
  { id, userId, subject, text, attempts }: typeof notices.$inferSelect,
) {
  const [user] = await ctx.db
    .select({ contact: users.contact })
    .from(users)
    .where(eq(users.id, userId));
  try {
    if (user?.contact) await ctx.courier.send(user.contact, { subject, text });
  } catch (error) {
    // The courier's own error quotes the address.
    ctx.log.warn({ noticeId: id, attempts }, 'notice not sent');
    // A refusal means that the address will never take it.
    if (attempts < MAX_ATTEMPTS && !isRefusal(error)) return;
  }
  await ctx.db.delete(notices).where(eq(notices.id, id));
}
