import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import type { Db } from '@/server/db/database';
import { users } from '@/server/db/schema/accounts';
import { friendships } from '@/server/db/schema/friends';

/**
 * The ids of a user and their accepted friends: those whose posts the user sees, and who see the
 * user's. Blocking and closing an account both delete the friendship, so nothing else is asked.
 */
export function circleOf(db: Db, userId: string | Placeholder) {
  const accepted = eq(friendships.status, 'accepted');
  return unionAll(
    db
      .select({ id: sql<string>`${users.id}`.as('member_id') })
      .from(users)
      .where(eq(users.id, userId)),
    db
      .select({ id: friendships.userB })
      .from(friendships)
      .where(and(eq(friendships.userA, userId), accepted)),
    db
      .select({ id: friendships.userA })
      .from(friendships)
      .where(and(eq(friendships.userB, userId), accepted)),
  );
}
