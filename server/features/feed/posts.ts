import { and, eq } from 'drizzle-orm';

import type { PostType } from '@/core/feed/terms';
import type { Db } from '@/server/db/database';
import { feedItems } from '@/server/db/schema/feed';

type Post = { actorId: string; type: PostType; refId: string; createdAt: string };

/** Repeatable: a record is posted once, and keeps its first time and its cheers. */
export async function postToFeed(tx: Db, ...posts: [Post, ...Post[]]): Promise<void> {
  await tx.insert(feedItems).values(posts).onConflictDoNothing();
}

/** Takes the cheers with it. */
export async function removeFromFeed(tx: Db, type: PostType, refId: string): Promise<void> {
  await tx.delete(feedItems).where(and(eq(feedItems.type, type), eq(feedItems.refId, refId)));
}
