import { and, eq, isNull, like, ne, notInArray, sql } from 'drizzle-orm';

import type { Person } from '@/core/api/friends';
import type { Db } from '@/server/db/database';
import { users } from '@/server/db/schema/accounts';
import { blocks, friendships } from '@/server/db/schema/friends';
import { involving, relationIn } from '@/server/features/friends/relations';

const SEARCH_RESULTS = 20;

export const profileColumns = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
};

/** Everyone with whom the user has a friendship, a request or a block of their own. */
export async function knownPeople(db: Db, userId: string): Promise<Person[]> {
  const { userA, userB, status, requestedBy } = friendships;
  const otherId = sql`case when ${userA} = ${userId} then ${userB} else ${userA} end`;
  const friends = await db
    .select({ ...profileColumns, status, requestedBy })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherId))
    .where(involving(userId))
    .orderBy(users.displayName);
  const blocked = await db
    .select(profileColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.userId, userId), isNull(users.closedAt)))
    .orderBy(users.displayName);
  return [
    ...friends.map((row) => ({ ...row, relation: relationIn(row, userId) })),
    ...blocked.map((row) => ({ ...row, relation: 'blocked' as const })),
  ];
}

export async function findPeople(db: Db, userId: string, typed: string): Promise<Person[]> {
  const prefix = typed.toLowerCase().replace(/^@/, '');
  const blockers = db
    .select({ id: blocks.userId })
    .from(blocks)
    .where(eq(blocks.blockedId, userId));
  const matches = await db
    .select(profileColumns)
    .from(users)
    .where(
      and(
        like(users.username, `${prefix.replace(/[\\%_]/g, '\\$&')}%`),
        ne(users.id, userId),
        isNull(users.closedAt),
        notInArray(users.id, blockers),
      ),
    )
    // The prefix index's own order, so a common prefix costs no more than a rare one.
    .orderBy(sql`${users.username} using ~<~`)
    .limit(SEARCH_RESULTS);
  const known = new Map((await knownPeople(db, userId)).map((person) => [person.id, person]));
  return matches.map((match) => known.get(match.id) ?? { ...match, relation: 'none' });
}
