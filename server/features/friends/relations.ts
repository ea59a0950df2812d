import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import type { Relation } from '@/core/api/friends';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { lockUntilCommit, type Db } from '@/server/db/database';
import { users } from '@/server/db/schema/accounts';
import { blocks, friendships } from '@/server/db/schema/friends';

const MAX_FRIENDS_AND_REQUESTS = 5000;

type Pair = { userA: string; userB: string };
type Friendship = Pick<typeof friendships.$inferSelect, 'status' | 'requestedBy'>;

export const involving = (userId: string) =>
  or(eq(friendships.userA, userId), eq(friendships.userB, userId));

export const blockBy = (userId: string, blockedId: string) =>
  and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId));

export function pairOf(one: string, other: string): Pair {
  const [userA, userB] = [one.toLowerCase(), other.toLowerCase()];
  return userA < userB ? { userA, userB } : { userA: userB, userB: userA };
}

export function relationIn({ status, requestedBy }: Friendship, userId: string): Relation {
  if (status === 'accepted') return 'friend';
  return requestedBy === userId ? 'outgoing' : 'incoming';
}

/** Two people who ask each other are friends. */
export function askOrAccept(ctx: Context, userId: string, otherId: string): Promise<Relation> {
  return changePair(ctx, userId, otherId, async (tx, pair) => {
    // To someone who is blocked, the other does not exist.
    if (await tx.$count(blocks, blockBy(otherId, userId))) found(undefined, 'User');
    if (await tx.$count(blocks, blockBy(userId, otherId))) {
      throw new Refusal(409, 'blocked', 'Unblock this person first');
    }
    const [current] = await tx.select().from(friendships).where(between(pair));
    if (current && relationIn(current, userId) !== 'incoming') return relationIn(current, userId);
    if (current) {
      await tx.update(friendships).set({ status: 'accepted' }).where(between(pair));
      return 'friend';
    }
    const askedByUser = and(involving(userId), eq(friendships.requestedBy, userId));
    if ((await tx.$count(friendships, askedByUser)) >= MAX_FRIENDS_AND_REQUESTS) {
      throw new Refusal(409, 'tooManyFriends', 'Remove some friends or requests first');
    }
    await tx.insert(friendships).values({ ...pair, status: 'pending', requestedBy: userId });
    return 'outgoing';
  });
}

export async function endFriendship(db: Db, userId: string, otherId: string): Promise<void> {
  await db.delete(friendships).where(between(pairOf(userId, otherId)));
}

export function block(ctx: Context, userId: string, blockedId: string): Promise<Relation> {
  return changePair(ctx, userId, blockedId, async (tx) => {
    await endFriendship(tx, userId, blockedId);
    await tx.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
    return 'blocked';
  });
}

function between({ userA, userB }: Pair) {
  return and(eq(friendships.userA, userA), eq(friendships.userB, userB));
}

/** Changes to one pair take turns, and wait for an account that is being closed. */
function changePair(
  ctx: Context,
  userId: string,
  otherId: string,
  change: (tx: Db, pair: Pair) => Promise<Relation>,
): Promise<Relation> {
  const pair = pairOf(userId, otherId);
  if (pair.userA === pair.userB) throw new Refusal(400, 'yourself', 'That is you');
  return ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, pair.userA + pair.userB);
    const open = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(inArray(users.id, [userId, otherId]), isNull(users.closedAt)))
      .for('share');
    found(open[1], 'User');
    return change(tx, pair);
  });
}
