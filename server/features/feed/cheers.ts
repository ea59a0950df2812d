import { and, eq } from 'drizzle-orm';

import type { CheersState } from '@/core/api/feed';
import { found } from '@/core/refusal';
import type { Context } from '@/server/context';
import { cheers, feedItems } from '@/server/db/schema/feed';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { visibleItem } from '@/server/features/feed/items';
import { circleOf } from '@/server/features/friends/circle';
import { sendEvent } from '@/server/features/realtime/sendEvent';

export async function changeCheers(
  ctx: Context,
  userId: string,
  feedItemId: string,
  cheered: boolean,
): Promise<CheersState> {
  const catalogue = await readCatalogue(ctx);
  return ctx.db.transaction(async (tx) => {
    // Cheers on one post take turns, so each count that is sent out is true.
    await tx.select().from(feedItems).where(eq(feedItems.id, feedItemId)).for('update');
    const item = found(await visibleItem(tx, catalogue, userId, feedItemId), 'Post');
    if (item.cheered === cheered) return item;

    await (cheered
      ? tx.insert(cheers).values({ feedItemId, userId, at: ctx.now() })
      : tx.delete(cheers).where(and(eq(cheers.feedItemId, feedItemId), eq(cheers.userId, userId))));
    const count = item.cheersCount + (cheered ? 1 : -1);
    const viewers = await circleOf(tx, item.actor.id);
    await sendEvent(
      tx,
      { userIds: viewers.map(({ id }) => id) },
      { type: 'cheers.changed', feedItemId: item.id, count },
    );
    return { cheered, cheersCount: count };
  });
}
