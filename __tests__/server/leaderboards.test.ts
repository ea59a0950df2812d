import { and, eq, isNull } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { updateMe } from '@/core/api/accounts';
import { deleteCheckIn, setCheckInPrivacy } from '@/core/api/checkIns';
import { getLeaderboard, LEADERBOARD_PERIODS } from '@/core/api/leaderboards';
import { isRefusal } from '@/core/refusal';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import { users } from '@/server/db/schema/accounts';
import { wineries } from '@/server/db/schema/catalogue';
import { checkIns } from '@/server/db/schema/checkIns';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';
import { hideCheckIns } from '@/server/features/checkIns/checkIns';
import { lockStandings } from '@/server/features/leaderboards/standings';

import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';
import { checkIn } from './support/visits';

const NOW = '2027-02-02T02:00:00.000Z';

const server = await serverForFile();
const { ctx } = server;
server.setTime(NOW);

const times = <T>(count: number, make: () => Promise<T>) =>
  Promise.all(Array.from({ length: count }, make));
const pick = <T>(items: T[], index: number) => items[index % items.length] as T;
const boardOf = (user: TestUser, id: string) => user.call(getLeaderboard, { params: { id } });

test('ties share a rank, a hidden user has none, and the month ends in UTC', async () => {
  const region = await addRegion(ctx);
  const doors = await times(3, () => addWinery(ctx, region.id));
  const people = await times(4, () => server.signIn());
  for (const [index, visited] of [3, 2, 2, 1].entries()) {
    for (const door of doors.slice(0, visited)) await checkIn(pick(people, index), door, NOW);
  }
  const [leader, last] = [pick(people, 0), pick(people, 3)];

  const board = await boardOf(last, region.id);
  expect(board.items.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  expect(board).toMatchObject({ travellers: 4, resetsAt: '2027-03-01T00:00:00.000Z' });
  expect(board.own).toEqual(board.items[3]);

  await leader.call(updateMe, { body: { leaderboardVisible: false } });
  const without = await boardOf(leader, region.id);
  expect(without.items.map(({ rank }) => rank)).toEqual([1, 1, 3]);
  expect(without).toMatchObject({ own: null, travellers: 3 });
});

test('a user below the rows shown still has a rank', async () => {
  const region = await addRegion(ctx);
  const doors = await times(2, () => addWinery(ctx, region.id));
  await times(52, async () => {
    const rival = await server.signIn();
    await Promise.all(doors.map((door) => checkIn(rival, door, NOW)));
  });
  const user = await server.signIn();
  await checkIn(user, pick(doors, 0), NOW);

  const board = await boardOf(user, region.id);
  expect(board.items).toHaveLength(50);
  expect(board).toMatchObject({ own: { rank: 53, wineries: 1 }, travellers: 53 });
});

test('an unknown region has no board', async () => {
  await expect(boardOf(await server.signIn(), 'nowhere')).rejects.toMatchObject({ status: 404 });
});

/** The board as the specification words it, from the check-ins themselves. */
async function countNaively(regionId: string, period: string) {
  const rows = await ctx.db
    .select({ visit: checkIns, user: users })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.userId))
    .innerJoin(wineries, eq(wineries.id, checkIns.wineryId))
    .where(eq(wineries.regionId, regionId));
  const visited = new Map<string, Set<string>>();
  for (const { visit, user } of rows) {
    if (visit.private || !visit.plausible || !user.leaderboardVisible || user.closedAt) continue;
    if (period === 'month' && !visit.at.startsWith('2027-02')) continue;
    visited.set(user.id, (visited.get(user.id) ?? new Set<string>()).add(visit.wineryId));
  }
  return [...visited].map(([userId, { size }]) => ({
    userId,
    wineries: size,
    rank: 1 + [...visited.values()].filter((other) => other.size > size).length,
  }));
}

const change = fc.record({
  type: fc.oneof(
    { weight: 10, arbitrary: fc.constant('visit' as const) },
    { weight: 8, arbitrary: fc.constantFrom('privacy', 'delete', 'visibility', 'move') },
    { weight: 1, arbitrary: fc.constantFrom('close', 'erase') },
  ),
  who: fc.nat(3),
  which: fc.nat(11),
  flag: fc.boolean(),
  daysAgo: fc.nat(3),
});

test('boards equal a naive count after any mix of simultaneous changes', async () => {
  const bursts = fc.array(fc.array(change, { minLength: 4, maxLength: 10 }), {
    minLength: 4,
    maxLength: 4,
  });
  const property = fc.asyncProperty(bursts, async (history) => {
    const regions = await times(2, () => addRegion(ctx));
    const doors = await times(4, () => addWinery(ctx, pick(regions, 0).id));
    const people = await times(4, () => server.signIn());
    const onlooker = await server.signIn();
    const gone = new Set<TestUser>();
    const made: { user: TestUser; params: { id: string } }[] = [];

    async function apply({ type, who, which, flag, daysAgo }: (typeof history)[0][0]) {
      const user = pick(people, who);
      const door = pick(doors, which);
      const earlier = made[which % made.length];
      const row = eq(users.id, user.id);
      if (type === 'visit') {
        const { id } = (await checkIn(user, door, isoAfter(NOW, -daysAgo * DAY_MS))).checkIn;
        made.push({ user, params: { id } });
      } else if (type === 'privacy') {
        const body = { private: flag };
        await earlier?.user.call(setCheckInPrivacy, { params: earlier.params, body });
      } else if (type === 'delete') {
        await earlier?.user.call(deleteCheckIn, { params: earlier.params });
      } else if (type === 'visibility') {
        await user.call(updateMe, { body: { leaderboardVisible: flag } });
      } else if (type === 'move') {
        const regionId = pick(regions, Number(flag)).id;
        await changeCatalogue(ctx, (tx) =>
          tx.update(wineries).set({ regionId }).where(eq(wineries.id, door.id)),
        );
        if (daysAgo === 0) await boardOf(onlooker, regionId);
      } else if (type === 'close') {
        gone.add(user);
        await ctx.db.transaction(async (tx) => {
          await hideCheckIns(tx, user.id);
          await tx.update(users).set({ closedAt: NOW }).where(row);
        });
      } else {
        gone.add(user);
        await ctx.db.transaction(async (tx) => {
          // The server erases only closed accounts, which no recount after a move can touch.
          if (await tx.$count(users, and(row, isNull(users.closedAt))))
            await lockStandings(tx, user.id);
          await tx.delete(users).where(row);
        });
      }
    }

    for (const burst of history) {
      const results = await Promise.allSettled(burst.map(apply));
      expect(results.filter((one) => one.status === 'rejected' && !isRefusal(one.reason))).toEqual(
        [],
      );
      const reader = people.find((user) => !gone.has(user)) ?? onlooker;
      for (const { id } of regions) {
        for (const period of LEADERBOARD_PERIODS) {
          const expected = await countNaively(id, period);
          const board = await reader.call(getLeaderboard, { params: { id }, query: { period } });
          const own = expected.find(({ userId }) => userId === reader.id);
          expect(board).toMatchObject({
            items: expected.sort((a, b) => a.rank - b.rank || (a.userId < b.userId ? 1 : -1)),
            own: own ?? null,
            travellers: expected.length,
          });
        }
      }
    }
  });
  await fc.assert(property, { numRuns: 10, endOnFailure: true });
});
