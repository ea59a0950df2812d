import { z } from 'zod';

import { badgeSchema } from '@/core/api/badges';
import { endpoint } from '@/core/api/endpoint';
import { byUuid, calendarDate, instant, listOf, pageQuery } from '@/core/api/fields';
import { profile } from '@/core/api/friends';
import { journalEntry, wineryLabel } from '@/core/api/journal';

const cheersState = z.object({ cheersCount: z.number(), cheered: z.boolean() });
const post = cheersState.extend({ id: z.uuid(), actor: profile, createdAt: instant });

const feedItem = z.discriminatedUnion('type', [
  /** The winery and its local date, never coordinates. */
  post.extend({ type: z.literal('checkIn'), winery: wineryLabel, date: calendarDate }),
  post.extend({ type: z.literal('badge'), badge: badgeSchema }),
  post.extend({ type: z.literal('journal'), entry: journalEntry }),
]);

export type CheersState = z.infer<typeof cheersState>;
export type FeedItem = z.infer<typeof feedItem>;

export const getFeed = endpoint({
  method: 'GET',
  path: '/feed',
  summary: 'Check-ins, badges and shared entries of yours and of your friends, newest first',
  access: 'user',
  query: pageQuery,
  answer: listOf(feedItem),
});

export const setCheers = endpoint({
  method: 'PUT',
  path: '/feed/:id/cheers',
  summary: 'Give cheers to a post, or take them back. Repeatable',
  access: 'user',
  params: byUuid,
  body: z.object({ cheered: z.boolean() }),
  answer: cheersState,
});
