import { eq, lte } from 'drizzle-orm';

import { DAY_MS, isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { cheers, feedItems } from '@/server/db/schema/feed';
import { friendships } from '@/server/db/schema/friends';
import { revokeSessions } from '@/server/features/accounts/sessions';
import { closeBookings } from '@/server/features/bookings/closing';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { hideCheckIns } from '@/server/features/checkIns/checkIns';
import { cancelOpenRequests } from '@/server/features/concierge/requests';
import { involving } from '@/server/features/friends/relations';
import { erasePhotoFiles } from '@/server/features/journal/photos';

/** Lets requests that were under way finish, and leaves most of the promised time for backups to expire. */
const PURGE_AFTER_MS = 7 * DAY_MS;

/** Removes everything by which others could see or reach the user. */
export async function closeAccount(ctx: Context, userId: string): Promise<void> {
  const catalogue = await readCatalogue(ctx);
  await ctx.db.transaction(async (tx) => {
    await hideCheckIns(tx, userId);
    await closeBookings(ctx, tx, userId);
    await cancelOpenRequests(ctx, tx, catalogue, userId);
    await tx
      .update(users)
      .set({
        closedAt: ctx.now(),
        contact: null,
        // No user can choose a name with a hyphen in it.
        username: `closed-${userId}`,
        displayName: 'Deleted account',
        homeCountry: null,
        role: null,
      })
      .where(eq(users.id, userId));
    await tx.delete(friendships).where(involving(userId));
    await tx.delete(feedItems).where(eq(feedItems.actorId, userId));
    await tx.delete(cheers).where(eq(cheers.userId, userId));
    await revokeSessions(tx, userId);
  });
}

/** Foreign keys take the user's rows with them. Files go first, so that a crash strands none. */
export async function purgeClosedAccounts(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.closedAt, isoAfter(ctx.now(), -PURGE_AFTER_MS)));
  for (const { id } of due) {
    await erasePhotoFiles(ctx, id);
    await ctx.db.delete(users).where(eq(users.id, id));
  }
}
