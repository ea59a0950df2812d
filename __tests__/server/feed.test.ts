import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCheckIn, setCheckInPrivacy } from '@/core/api/checkIns';
import { getFeed, setCheers, type FeedItem } from '@/core/api/feed';
import { befriend, blockPerson, unfriend } from '@/core/api/friends';
import { deleteEntry, saveEntry } from '@/core/api/journal';
import { found } from '@/core/refusal';
import { HOUR_MS, isoAfter } from '@/core/time/zones';
import { feedItems } from '@/server/db/schema/feed';

import { eventually } from './support/eventually';
import { fetchPhoto, makeFriends, upload, writeWine } from './support/journal';
import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';

const server = await serverForFile();
server.setTime('2027-01-10T20:00:00Z');
const winery = await addWinery(server.ctx, (await addRegion(server.ctx)).id);

async function wholeFeed(user: TestUser, cursor?: string): Promise<FeedItem[]> {
  const { items, nextCursor } = await user.call(getFeed, { query: { cursor } });
  return nextCursor ? [...items, ...(await wholeFeed(user, nextCursor))] : items;
}

async function sharedWithFriend() {
  const [author, friend] = [await server.signIn(), await server.signIn()];
  await makeFriends(author, friend);
  const photoKey = await upload(author);
  const entry = await writeWine(author, { shared: true, photoKey });
  const post = { id: found((await wholeFeed(friend))[0], 'Post').id };
  const cheer = (user: TestUser, cheered = true) =>
    user.call(setCheers, { params: post, body: { cheered } });
  return { author, friend, entry, photoKey, cheer };
}

type Shared = Awaited<ReturnType<typeof sharedWithFriend>>;

describe('the feed', () => {
  it('shows an entry only once it is shared, and only to accepted friends', async () => {
    const [author, friend, hopeful] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn(),
    ];
    await makeFriends(author, friend);
    await hopeful.call(befriend, { params: { id: author.id } });
    const entry = await writeWine(author);
    expect(await wholeFeed(friend)).toEqual([]);
    await author.call(saveEntry, { params: entry, body: { ...entry, shared: true } });
    expect(await wholeFeed(friend)).toMatchObject([{ entry: { id: entry.id } }]);
    expect(await wholeFeed(hopeful)).toEqual([]);
  });

  it.each<[string, (shared: Shared) => Promise<unknown>]>([
    [
      'unsharing',
      ({ author, entry }) =>
        author.call(saveEntry, { params: entry, body: { ...entry, shared: false } }),
    ],
    ['deleting', ({ author, entry }) => author.call(deleteEntry, { params: entry })],
    ['unfriending', ({ author, friend }) => author.call(unfriend, { params: { id: friend.id } })],
    ['blocking', ({ author, friend }) => author.call(blockPerson, { params: { id: friend.id } })],
  ])('loses a post, its cheers button and its photo at once on %s', async (_, withdraw) => {
    const shared = await sharedWithFriend();
    const { friend, photoKey, cheer } = shared;
    const etag = String((await fetchPhoto(server, friend, photoKey)).headers.etag);
    expect((await fetchPhoto(server, friend, photoKey, etag)).statusCode).toBe(304);

    await withdraw(shared);
    expect(await wholeFeed(friend)).toEqual([]);
    expect((await fetchPhoto(server, friend, photoKey, etag)).statusCode).toBe(404);
    await expect(cheer(friend)).rejects.toMatchObject({ status: 404 });
  });

  it('shows a check-in by winery and local date, with its badge, until it is made private', async () => {
    const [visitor, friend] = [await server.signIn(), await server.signIn()];
    await makeFriends(visitor, friend);
    const { lat, lng } = winery;
    const at = server.ctx.now();
    const { checkIn } = await visitor.call(createCheckIn, {
      body: { id: randomUUID(), wineryId: winery.id, at, lat, lng, accuracyM: 5 },
    });
    const items = await wholeFeed(friend);
    expect(items.find(({ type }) => type === 'checkIn')).toMatchObject({
      winery: { name: winery.name },
      date: '2027-01-11',
    });
    expect(items.some(({ type }) => type === 'badge')).toBe(true);
    expect(JSON.stringify(items)).not.toMatch(/"lat"|"lng"|example\.com/);

    await visitor.call(setCheckInPrivacy, { params: checkIn, body: { private: true } });
    expect(await wholeFeed(friend)).toEqual([]);
  });

  it('pages through every post of every friend in order, however they are spread', async () => {
    const viewer = await server.signIn();
    const people = await Promise.all(Array.from({ length: 40 }, () => server.signIn()));
    const friends = people.slice(2);
    for (const friend of friends) await makeFriends(viewer, friend);
    const entries = await Promise.all(
      Array.from({ length: 150 }, () => writeWine(viewer, { shared: true })),
    );

    const actor = fc.oneof(fc.constantFrom(...people), fc.constantFrom(...people.slice(0, 4)));
    const spread = fc.array(fc.tuple(actor, fc.nat(20)), { minLength: 90, maxLength: 150 });
    await fc.assert(
      fc.asyncProperty(spread, async (posts) => {
        await server.ctx.db.delete(feedItems);
        const rows = posts.map(([{ id: actorId }, hours], index) => ({
          id: randomUUID(),
          actorId,
          type: 'journal' as const,
          refId: found(entries[index], 'Entry').id,
          createdAt: isoAfter(server.ctx.now(), -hours * HOUR_MS),
        }));
        await server.ctx.db.insert(feedItems).values(rows);
        const place = ({ createdAt, id }: { createdAt: string; id: string }) => createdAt + id;
        const expected = rows.filter(({ actorId }) => friends.some(({ id }) => id === actorId));
        expect((await wholeFeed(viewer)).map(place)).toEqual(expected.map(place).sort().reverse());
      }),
      { numRuns: 8 },
    );
  });
});

describe('cheers', () => {
  it('count once for each person, and can be taken back', async () => {
    const { author, friend, cheer } = await sharedWithFriend();
    await Promise.all([cheer(friend), cheer(friend), cheer(friend)]);
    expect(await wholeFeed(author)).toMatchObject([{ cheersCount: 1, cheered: false }]);
    expect(await wholeFeed(friend)).toMatchObject([{ cheersCount: 1, cheered: true }]);
    expect(await cheer(friend, false)).toEqual({ cheersCount: 0, cheered: false });
  });

  it('survive an edit, and a delete that is undone', async () => {
    const { author, friend, entry, cheer } = await sharedWithFriend();
    await cheer(friend);
    await author.call(deleteEntry, { params: entry });
    await author.call(saveEntry, { params: entry, body: { ...entry, rating: 5 } });
    expect(await wholeFeed(author)).toMatchObject([{ cheersCount: 1, entry: { rating: 5 } }]);
  });

  it('are announced to those who can see the post, and to nobody else', async () => {
    const { author, friend, cheer } = await sharedWithFriend();
    const other = await sharedWithFriend();
    await makeFriends(friend, other.author);
    const [heard, overheard] = [await author.listen(), await other.author.listen()];
    await cheer(friend);
    await cheer(friend, false);
    await other.cheer(other.friend);
    await eventually(() => expect(heard).toMatchObject([{ count: 1 }, { count: 0 }]));
    await eventually(() => expect(overheard).toMatchObject([{ type: 'cheers.changed' }]));
  });
});
