import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { getAtlas } from '@/core/api/atlas';
import { createCheckIn, deleteCheckIn, setCheckInPrivacy } from '@/core/api/checkIns';
import { getLeaderboard } from '@/core/api/leaderboards';
import { moveBy } from '@/core/geo/distance';
import { isoAfter, MINUTE_MS } from '@/core/time/zones';
import { feedItems } from '@/server/db/schema/feed';
import { recordCheckIn } from '@/server/features/checkIns/checkIns';
import { checkInCount } from '@/server/features/checkIns/counts';

import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';
import { checkIn, visitTo } from './support/visits';

const NOW = '2027-02-10T02:00:00.000Z';

const server = await serverForFile();
const { ctx } = server;
const marlborough = await addRegion(ctx);
const napa = await addRegion(ctx, { country: 'US', timeZone: 'America/Los_Angeles' });
const winery = await addWinery(ctx, marlborough.id);
const napaWinery = await addWinery(ctx, napa.id, { lat: 38.44, lng: -122.41 });
// Unvisited neighbours, so that one visit completes no region.
await Promise.all([marlborough, napa].map(({ id }) => addWinery(ctx, id)));

let user: TestUser;
beforeEach(async () => {
  server.setTime(NOW);
  user = await server.signIn();
});

const savedCheckIns = async () => (await user.call(getAtlas)).checkIns;
const postTypes = async () =>
  (await ctx.db.select().from(feedItems).where(eq(feedItems.actorId, user.id)))
    .map(({ type }) => type)
    .sort();
const scoreIn = async (id: string) =>
  (await user.call(getLeaderboard, { params: { id } })).own?.wineries ?? 0;

describe('the rules', () => {
  test('800 m away is too far, and saves nothing', async () => {
    await expect(
      checkIn(user, winery, NOW, { ...moveBy(winery, 800, 0), accuracyM: 20 }),
    ).rejects.toMatchObject({
      status: 422,
      message: 'Too far away',
      details: { distanceM: expect.closeTo(800), limitM: 170 },
    });
    expect(await savedCheckIns()).toEqual([]);
  });

  test('a poor fix buys at most 100 m', async () => {
    const from = (metres: number) => ({ ...moveBy(winery, metres, 0), accuracyM: 5000 });
    await expect(checkIn(user, winery, NOW, from(250.1))).rejects.toThrow('Too far away');
    await expect(checkIn(user, winery, NOW, from(249.9))).resolves.toBeDefined();
  });

  test.each([
    ['negative accuracy', { accuracyM: -1 }, 400],
    ['a time over five minutes ahead', { at: isoAfter(NOW, 5 * MINUTE_MS + 1) }, 422],
    ['a clock reset to 1970', { at: '1970-01-01T00:00:00Z' }, 422],
    ['an unknown winery', { wineryId: 'nowhere' }, 404],
  ])('%s is refused', async (_, fields, status) => {
    await expect(checkIn(user, winery, NOW, fields)).rejects.toMatchObject({ status });
  });

  test('an archived winery still takes a check-in, and a draft does not', async () => {
    const archived = await addWinery(ctx, marlborough.id, { status: 'archived' });
    const draft = await addWinery(ctx, marlborough.id, { status: 'draft' });
    await checkIn(user, archived, NOW);
    await expect(checkIn(user, draft, NOW)).rejects.toMatchObject({ status: 404 });
    expect((await user.call(getAtlas)).places).toMatchObject([{ id: archived.id }]);
  });

  test('impossible travel earns its pin but stays off the leaderboard', async () => {
    await checkIn(user, winery, NOW);
    const jump = await checkIn(user, napaWinery, isoAfter(NOW, -90 * MINUTE_MS));

    expect(jump.checkIn.plausible).toBe(false);
    expect(await savedCheckIns()).toHaveLength(2);
    expect([await scoreIn(marlborough.id), await scoreIn(napa.id)]).toEqual([1, 0]);
  });

  test('only the demo lets a simulated location jump', async () => {
    await checkIn(user, winery, NOW);
    const next = await addWinery(ctx, napa.id, { lat: 38.5, lng: -122.4 });
    const production = { ...ctx, settings: { ...ctx.settings, mode: 'serve' as const } };
    const jump = { simulated: true };

    const served = await recordCheckIn(production, user.id, visitTo(next, NOW, jump));
    const demo = await checkIn(user, napaWinery, NOW, jump);
    expect([served.checkIn.plausible, demo.checkIn.plausible]).toEqual([false, true]);
  });
});

describe('clocks', () => {
  async function monthlyScores(regionId: string) {
    server.setTime('2027-01-31T23:59:59Z');
    const january = await scoreIn(regionId);
    server.setTime(NOW);
    return { january, february: await scoreIn(regionId) };
  }
  const JANUARY = { january: 1, february: 0 };
  const FEBRUARY = { january: 0, february: 1 };

  test.each([
    ['2027-01-31T23:50+13:00', '2027-01-31T10:50', '2027-01-31', JANUARY, winery],
    ['2027-02-01T00:10+13:00', '2027-01-31T11:10', '2027-02-01', JANUARY, winery],
    ['2027-02-01T13:30+13:00', '2027-02-01T00:30', '2027-02-01', FEBRUARY, winery],
    ['2027-01-31T16:30-08:00', '2027-02-01T00:30', '2027-01-31', FEBRUARY, napaWinery],
  ])('%s is %s UTC: day %s, boards %o', async (local, utc, day, boards, place) => {
    const result = await checkIn(user, place, local.replace(/(T\d\d:\d\d)/, '$1:00'));

    expect(result.checkIn).toMatchObject({ at: `${utc}:00.000Z`, day });
    expect(result.badges).toMatchObject([{ earnedAt: result.checkIn.at }]);
    expect(await monthlyScores(place.regionId)).toEqual(boards);
  });

  test("the day turns at the winery's midnight, not with the UTC month", async () => {
    await checkIn(user, winery, '2027-01-31T10:50:00Z');
    await checkIn(user, winery, '2027-01-31T11:10:00Z');
    await expect(checkIn(user, winery, '2027-02-01T00:30:00Z')).rejects.toMatchObject({
      status: 409,
      message: 'Already checked in today',
    });
    expect(await monthlyScores(marlborough.id)).toEqual(JANUARY);
  });
});

describe('repeats', () => {
  test('fifty simultaneous check-ins save exactly one', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 50 }, () => checkIn(user, winery, NOW)),
    );
    const refusals = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason.message] : [],
    );
    expect(refusals).toEqual(Array(49).fill('Already checked in today'));
    expect(await savedCheckIns()).toHaveLength(1);
    expect(await postTypes()).toEqual(['badge', 'checkIn']);
  });

  test('a retry after a lost reply is the same success, badges included', async () => {
    const body = visitTo(winery, NOW);
    body.id = body.id.toUpperCase();
    const [first, ...retries] = await Promise.all(
      [1, 2, 3].map(() => user.call(createCheckIn, { body })),
    );
    expect(first?.badges).toMatchObject([{ name: 'First Door' }]);
    expect(retries).toEqual([first, first]);
  });

  test("another user's id reveals and changes nothing", async () => {
    const { id } = (await checkIn(user, winery, NOW)).checkIn;
    const other = await server.signIn();
    const params = { id };

    await expect(checkIn(other, winery, NOW, { id })).rejects.toMatchObject({ code: 'idTaken' });
    await expect(other.call(deleteCheckIn, { params })).rejects.toMatchObject({ status: 404 });
    await expect(
      other.call(setCheckInPrivacy, { params, body: { private: true } }),
    ).rejects.toMatchObject({ status: 404 });
    expect(await savedCheckIns()).toMatchObject([{ id, private: false }]);
  });
});

test('feed, count and board follow a check-in made private, shared again and deleted', async () => {
  const quiet = await addWinery(ctx, marlborough.id);
  const params = { id: (await checkIn(user, quiet, NOW)).checkIn.id };
  const seen = async () => [
    await postTypes(),
    await checkInCount(ctx, quiet.id),
    await scoreIn(marlborough.id),
  ];

  await user.call(setCheckInPrivacy, { params, body: { private: true } });
  expect(await seen()).toEqual([[], 0, 0]);
  expect(await savedCheckIns()).toHaveLength(1);

  await user.call(setCheckInPrivacy, { params, body: { private: false } });
  expect(await seen()).toEqual([['badge', 'checkIn'], 1, 1]);

  await user.call(deleteCheckIn, { params });
  expect(await seen()).toEqual([[], 0, 0]);
  expect(await savedCheckIns()).toEqual([]);
});

test('a check-in that starts private earns its badge and posts nothing', async () => {
  const { badges } = await checkIn(user, winery, NOW, { private: true });
  expect(badges).toHaveLength(1);
  expect(await postTypes()).toEqual([]);
});
