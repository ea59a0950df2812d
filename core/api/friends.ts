import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import { byUuid, listOf } from '@/core/api/fields';

export const MIN_SEARCH_LENGTH = 2;

/** All that one traveller learns about another. */
export const profile = z.object({ id: z.uuid(), username: z.string(), displayName: z.string() });

/** `incoming` and `outgoing` are requests that wait for an answer. */
const relation = z.enum(['none', 'incoming', 'outgoing', 'friend', 'blocked']);
const person = profile.extend({ relation });
const outcome = z.object({ relation });

export type Relation = z.infer<typeof relation>;
export type Person = z.infer<typeof person>;

export const searchPeople = endpoint({
  method: 'GET',
  path: '/people',
  summary: 'Travellers whose username begins with `q`',
  access: 'user',
  query: z.object({ q: z.string().trim().min(MIN_SEARCH_LENGTH).max(100) }),
  answer: listOf(person),
});

export const listFriends = endpoint({
  method: 'GET',
  path: '/friends',
  summary: 'Friends, requests in both directions, and people you have blocked',
  access: 'user',
  answer: listOf(person),
});

export const befriend = endpoint({
  method: 'PUT',
  path: '/friends/:id',
  summary: 'Send a friend request, or accept the one that this user sent',
  access: 'user',
  params: byUuid,
  answer: outcome,
});

export const unfriend = endpoint({
  method: 'DELETE',
  path: '/friends/:id',
  summary: 'Remove a friend, decline their request or withdraw yours',
  access: 'user',
  params: byUuid,
  answer: outcome,
});

export const blockPerson = endpoint({
  method: 'PUT',
  path: '/blocks/:id',
  summary: 'End any friendship, and stop this user finding or asking you',
  access: 'user',
  params: byUuid,
  answer: outcome,
});

export const unblockPerson = endpoint({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Lift a block',
  access: 'user',
  params: byUuid,
  answer: outcome,
});
