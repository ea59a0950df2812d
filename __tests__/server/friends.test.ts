import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  befriend,
  blockPerson,
  listFriends,
  searchPeople,
  unblockPerson,
  unfriend,
} from '@/core/api/friends';

import { makeFriends } from './support/journal';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';

const server = await serverForFile();

const twoPeople = () => Promise.all([server.signIn(), server.signIn()]);
const about = ({ id }: { id: string }) => ({ params: { id } });

async function relations(...users: TestUser[]) {
  const lists = await Promise.all(users.map((user) => user.call(listFriends)));
  return lists.map(({ items }) => items[0]?.relation);
}

async function usernamesFound(user: TestUser, q: string) {
  return (await user.call(searchPeople, { query: { q } })).items.map(({ username }) => username);
}

describe('friends', () => {
  it('are found by the start of their username, with no contact details', async () => {
    const me = await server.signIn({ username: 'vine_me' });
    const { id, username, displayName } = await server.signIn({ username: 'vine_ann' });
    await server.signIn({ username: 'vineyard' });
    expect(await usernamesFound(me, '@VINE')).toEqual(['vine_ann', 'vineyard']);
    expect(await usernamesFound(me, '%%')).toEqual([]);
    expect(await me.call(searchPeople, { query: { q: 'vine_' } })).toEqual({
      items: [{ id, username, displayName, relation: 'none' }],
    });
  });

  it('need the consent of both: asking twice accepts nothing', async () => {
    const [ann, ben] = await twoPeople();
    await ann.call(befriend, about(ben));
    await ann.call(befriend, about(ben));
    expect(await relations(ann, ben)).toEqual(['outgoing', 'incoming']);
    await ben.call(befriend, about(ann));
    expect(await relations(ann, ben)).toEqual(['friend', 'friend']);
    await ann.call(unfriend, about(ben));
    expect(await relations(ann, ben)).toEqual([undefined, undefined]);
  });

  it('are made by two requests that cross', async () => {
    const [ann, ben] = await twoPeople();
    await Promise.all([ann.call(befriend, about(ben)), ben.call(befriend, about(ann))]);
    expect(await relations(ann, ben)).toEqual(['friend', 'friend']);
  });

  it('can be declined', async () => {
    const [ann, ben] = await twoPeople();
    await ann.call(befriend, about(ben));
    await ben.call(unfriend, about(ann));
    expect(await relations(ann, ben)).toEqual([undefined, undefined]);
  });

  it('exclude yourself and nobody', async () => {
    const ann = await server.signIn();
    const shouted = about({ id: ann.id.toUpperCase() });
    await expect(ann.call(befriend, shouted)).rejects.toMatchObject({ status: 400 });
    const nobody = about({ id: randomUUID() });
    await expect(ann.call(befriend, nobody)).rejects.toMatchObject({ status: 404 });
  });

  it('can be blocked, after which the blocker seems not to exist', async () => {
    const [ann, ben] = await twoPeople();
    await makeFriends(ann, ben);
    await ann.call(blockPerson, about(ben));
    await ben.call(unblockPerson, about(ann));
    expect(await relations(ann, ben)).toEqual(['blocked', undefined]);
    expect(await usernamesFound(ben, ann.username)).toEqual([]);
    await expect(ben.call(befriend, about(ann))).rejects.toMatchObject({ status: 404 });

    await ann.call(unblockPerson, about(ben));
    expect(await relations(ann, ben)).toEqual([undefined, undefined]);
    expect(await ben.call(befriend, about(ann))).toEqual({ relation: 'outgoing' });
  });
});
