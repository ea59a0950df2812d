import { and, eq, inArray, isNull, sql, type Placeholder } from 'drizzle-orm';

import type { FeedItem } from '@/core/api/feed';
import type { PostType } from '@/core/feed/terms';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { newestFirst } from '@/server/db/paging';
import { preparedQuery } from '@/server/db/prepared';
import { users } from '@/server/db/schema/accounts';
import { badges, userBadges } from '@/server/db/schema/badges';
import { checkIns } from '@/server/db/schema/checkIns';
import { cheers, feedItems } from '@/server/db/schema/feed';
import { journalEntries } from '@/server/db/schema/journal';
import { readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { circleOf } from '@/server/features/friends/circle';
import { profileColumns } from '@/server/features/friends/people';
import { wineryLabel, withWinery } from '@/server/features/journal/wineryLabel';

type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

const pagingFrom = (cursor?: string) => newestFirst(feedItems.createdAt, feedItems.id, cursor);

const firstPage = preparedQuery('feed_first_page', (db) =>
  selectPage(db, sql.placeholder('viewerId'), pagingFrom()),
);

export async function readFeed(ctx: Context, viewerId: string, cursor: string | undefined) {
  const catalogue = await readCatalogue(ctx);
  const paging = pagingFrom(cursor);
  const rows = await (cursor === undefined
    ? firstPage(ctx.db).execute({ viewerId })
    : selectPage(ctx.db, viewerId, paging));
  const { items, nextCursor } = paging.page(rows, (row) => row.createdAt);
  return { items: items.flatMap((row) => toItem(catalogue, row) ?? []), nextCursor };
}

function selectPage(db: Db, viewerId: string | Placeholder, paging: ReturnType<typeof pagingFrom>) {
  // Not parameters, so that a plan which is reused still knows them.
  const literal = (count: number) => sql.raw(String(count));
  const newest = sql`order by created_at desc, id desc limit`;
  const postsBy = (actorId: string, count: number) => sql`lateral (
    select id, actor_id, created_at from ${feedItems}
    where ${and(eq(feedItems.actorId, sql.raw(actorId)), paging.where)} ${newest} ${literal(count)}
  )`;
  // A page can only hold posts of the people who posted last, as many people as it has posts. So it
  // costs one index probe a friend, however much they and strangers have posted.
  const pageIds = sql`(
    select id from (
      select actor_id as recent_id
      from (${circleOf(db, viewerId)}) members, ${postsBy('member_id', 1)} latest
      ${newest} ${literal(paging.limit)}
    ) recent, ${postsBy('recent_id', paging.limit)} posts
    ${newest} ${literal(paging.limit)}
  )`;
  return selectPosts(db, viewerId)
    .where(sql`${feedItems.id} = any(array${pageIds})`)
    .orderBy(...paging.orderBy);
}

export async function visibleItem(db: Db, catalogue: Catalogue, viewerId: string, id: string) {
  const [row] = await selectPosts(db, viewerId).where(
    and(eq(feedItems.id, id), inArray(feedItems.actorId, circleOf(db, viewerId))),
  );
  return row && toItem(catalogue, row);
}

/** A post is joined to its subject only while that is still there and still shared. */
function selectPosts(db: Db, viewerId: string | Placeholder) {
  const ofType = (type: PostType) => eq(feedItems.type, type);
  const itsCheers = eq(cheers.feedItemId, feedItems.id);
  return db
    .select({
      id: feedItems.id,
      createdAt: feedItems.createdAt,
      actor: profileColumns,
      cheersCount: db.$count(cheers, itsCheers),
      ownCheers: db.$count(cheers, and(itsCheers, eq(cheers.userId, viewerId))),
      checkIn: { wineryId: checkIns.wineryId, date: checkIns.day },
      badge: badges,
      entry: journalEntries,
    })
    .from(feedItems)
    .innerJoin(users, eq(users.id, feedItems.actorId))
    .leftJoin(
      checkIns,
      and(ofType('checkIn'), eq(checkIns.id, feedItems.refId), eq(checkIns.private, false)),
    )
    .leftJoin(userBadges, and(ofType('badge'), eq(userBadges.id, feedItems.refId)))
    .leftJoin(badges, eq(badges.id, userBadges.badgeId))
    .leftJoin(
      journalEntries,
      and(
        ofType('journal'),
        eq(journalEntries.id, feedItems.refId),
        eq(journalEntries.shared, true),
        isNull(journalEntries.deletedAt),
      ),
    );
}

function toItem(catalogue: Catalogue, row: PostRow): FeedItem | undefined {
  const { checkIn, badge, entry, ownCheers, ...fields } = row;
  const post = { ...fields, cheered: ownCheers > 0 };
  if (checkIn) {
    const winery = wineryLabel(catalogue, checkIn.wineryId);
    return { ...post, type: 'checkIn', winery, date: checkIn.date };
  }
  if (badge) return { ...post, type: 'badge', badge };
  return entry ? { ...post, type: 'journal', entry: withWinery(catalogue, entry) } : undefined;
}
