import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import * as api from '@/core/api/tours';
import { HOUR_MS, isoAfter } from '@/core/time/zones';
import { wineries } from '@/server/db/schema/catalogue';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';

import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';
import { addClipAt, drawMap, place, uploadRoads } from './support/tinyMaps';

const NOW = '2027-01-20T00:00:00.000Z';
const server = await serverForFile();
const { ctx } = server;
await uploadRoads(
  server,
  'road.osm',
  drawMap([
    {
      through: [
        [0, 0],
        [20, 0],
        [40, 0],
      ],
    },
  ]),
);
await addRegion(ctx, { id: 'valley' });
for (const km of [1, 2, 3, 4, 5, 6, 7, 30, 32])
  await addWinery(ctx, 'valley', { id: `km${km}`, ...place([km, 0]) });
await addClipAt(ctx, 'valley', [1.5, 0], { id: 'story' });
beforeEach(() => server.setTime(NOW));

const SHORT: api.RouteChoice = { mode: 'drive', loop: false, stopIds: ['km1', 'km2'] };
const FIVE_LEGS = { stopIds: ['km1', 'km2', 'km3', 'km4', 'km5', 'km6'] };

type Start = Partial<api.RouteChoice> & { startedAt?: string };
const start = (user: TestUser, body: Start = {}, id: string = randomUUID()) =>
  user.call(api.startTour, { params: { id }, body: { ...SHORT, ...body } });
const read = (user: TestUser, id: string) => user.call(api.getTour, { params: { id } });
const report = (user: TestUser, id: string, body: object) =>
  user.call(api.reportProgress, {
    params: { id },
    body: { plays: [], legsDone: 0, legCount: 5, ...body },
  });
const hoursOn = (hours: number) => isoAfter(NOW, hours * HOUR_MS);

describe('the quota', () => {
  test('Acceptance check 1: a fourth start is refused and the tour stays a draft', async () => {
    const user = await server.signIn();
    for (const left of [2, 1, 0]) expect((await start(user)).allowance.startsLeft).toBe(left);
    const id = randomUUID();
    await expect(start(user, {}, id)).rejects.toMatchObject({ code: 'quotaReached' });
    expect(await read(user, id)).toMatchObject({ status: 'draft', startedAt: null, plan: null });
  });

  test('holds against starts that race, and leaves one tour active', async () => {
    const user = await server.signIn();
    const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => start(user)));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    const { items } = await user.call(api.listTours);
    expect(items.filter(({ status }) => status === 'active')).toHaveLength(1);
  });

  test('a repeated start spends one', async () => {
    const user = await server.signIn();
    const id = randomUUID();
    const answers = await Promise.all([1, 2, 3, 4].map(() => start(user, {}, id)));
    expect(answers.map(({ allowance }) => allowance.startsLeft)).toEqual([2, 2, 2, 2]);
  });

  test("resets at midnight in the user's own zone", async () => {
    const user = await server.signIn({ timeZone: 'Pacific/Auckland' });
    await start(user);
    server.setTime('2027-01-31T10:59:00Z');
    expect(await user.call(api.getAllowance)).toEqual({
      startsLeft: 2,
      resetsAt: '2027-01-31T11:00:00.000Z',
    });
    server.setTime('2027-01-31T11:00:00Z');
    expect((await user.call(api.getAllowance)).startsLeft).toBe(3);
  });

  test('does not apply to members', async () => {
    const member = await server.signIn({ member: true });
    for (let count = 0; count < 5; count++)
      expect((await start(member)).allowance.startsLeft).toBeNull();
  });
});

describe('the bike loop limit', () => {
  const tooLong: Start = { mode: 'bike', loop: true, stopIds: ['km1', 'km32', 'km5'] };

  test('Acceptance check 9: it is checked before the quota, and suggests a stop to drop', async () => {
    const user = await server.signIn();
    for (let count = 0; count < 3; count++) await start(user);
    await expect(start(user, tooLong)).rejects.toMatchObject({
      code: 'bikeLoopTooLong',
      message: expect.stringContaining('60 km'),
      details: { dropStopId: 'km32' },
    });
  });

  test('spares a shorter loop, a one-way ride and a drive', async () => {
    const user = await server.signIn();
    for (const change of [
      { stopIds: ['km1', 'km30'] },
      { loop: false },
      { mode: 'drive' as const },
    ]) {
      expect((await start(user, { ...tooLong, ...change })).tour.status).toBe('active');
    }
  });
});

describe('offline starts', () => {
  test('count in the month in which they began', async () => {
    const user = await server.signIn();
    server.setTime('2027-02-01T03:00:00Z');
    const { tour, allowance } = await start(user, { startedAt: '2027-02-01T09:00:00+13:00' });
    expect([tour.startedAt, allowance.startsLeft]).toEqual(['2027-01-31T20:00:00.000Z', 3]);
  });

  test('cannot be dated into next month', async () => {
    const { tour, allowance } = await start(await server.signIn(), {
      startedAt: '2027-03-01T00:00:00Z',
    });
    expect([tour.startedAt, allowance.startsLeft]).toEqual([NOW, 2]);
  });

  test('do not displace a tour that began later', async () => {
    const user = await server.signIn();
    const later = await start(user);
    expect((await start(user, { startedAt: hoursOn(-5) })).tour.status).toBe('abandoned');
    expect((await read(user, later.tour.id)).status).toBe('active');
  });

  test('keep a stop that has been archived since', async () => {
    const user = await server.signIn();
    await changeCatalogue(ctx, (tx) =>
      tx.update(wineries).set({ status: 'archived' }).where(eq(wineries.id, 'km7')),
    );
    const stopIds = ['km1', 'km7'];
    await expect(start(user, { stopIds })).rejects.toMatchObject({ code: 'stopNotListed' });
    const { tour } = await start(user, { stopIds, startedAt: hoursOn(-1) });
    expect((await read(user, tour.id)).plan?.stops.map(({ id }) => id)).toEqual(stopIds);
  });
});

describe('progress', () => {
  test.each([
    [{ legsDone: 3 }, 'active'],
    [{ legsDone: 5 }, 'completed'],
    [{ legsDone: 4, endedAt: NOW }, 'completed'],
    [{ legsDone: 3, endedAt: NOW }, 'abandoned'],
    [{ legsDone: 3, legCount: 3 }, 'completed'],
  ])('%j of five legs leaves it %s', async (progress, status) => {
    const user = await server.signIn();
    const { tour } = await start(user, FIVE_LEGS);
    expect((await report(user, tour.id, progress)).status).toBe(status);
  });

  test('may repeat and arrive out of order', async () => {
    const user = await server.signIn();
    const { id } = (await start(user, FIVE_LEGS)).tour;
    server.setTime(hoursOn(9));
    const play = (clipId: string, hours: number) => ({ clipId, playedAt: hoursOn(hours) });
    await report(user, id, {
      legsDone: 4,
      endedAt: hoursOn(6),
      plays: [play('story', 2), play('story', 3)],
    });
    await report(user, id, { legsDone: 1, plays: [play('story', 1), play('unknown', 1)] });
    const tour = await read(user, id);
    expect(tour).toMatchObject({
      status: 'completed',
      legsDone: 4,
      endedAt: hoursOn(6),
      plays: [play('story', 1)],
    });
    expect(tour.plan?.legs).toHaveLength(5);
    expect(tour.plan?.clips[0]?.audioUrl).toContain('signature=');
  });

  test('a tour closes after 24 hours, and a late report still completes it', async () => {
    const user = await server.signIn();
    const { id } = (await start(user, FIVE_LEGS)).tour;
    for (const [hours, status] of [
      [23.9, 'active'],
      [25, 'abandoned'],
    ] as const) {
      server.setTime(hoursOn(hours));
      await server.runJobs();
      expect((await read(user, id)).status).toBe(status);
    }
    const late = await report(user, id, { legsDone: 5, endedAt: hoursOn(7) });
    expect(late).toMatchObject({ status: 'completed', endedAt: hoursOn(7) });
  });
});

describe('drafts', () => {
  const save = (user: TestUser, id: string, stopIds: string[]) =>
    user.call(api.saveDraft, { params: { id }, body: { ...SHORT, stopIds } });

  test('cost nothing, may be unfinished, and can be replaced and deleted', async () => {
    const user = await server.signIn();
    const id = randomUUID();
    expect((await save(user, id, ['km1'])).totalDistanceM).toBe(0);
    expect((await save(user, id, ['km1', 'km3'])).totalDistanceM).toBeCloseTo(2000, -2);
    await expect(report(user, id, {})).rejects.toMatchObject({ code: 'notStarted' });
    expect((await user.call(api.getAllowance)).startsLeft).toBe(3);
    await user.call(api.deleteDraft, { params: { id } });
    expect((await user.call(api.listTours)).items).toEqual([]);
  });

  test('keep their start time and their stops’ stays, also through a refused start', async () => {
    const user = await server.signIn();
    const params = { id: randomUUID() };
    const leaveAt = { date: '2027-02-06', time: '10:30' };
    const stayMinutes = { km1: 90, removed: 30 };
    await user.call(api.saveDraft, {
      params,
      body: { ...SHORT, stopIds: ['km1', 'km3'], leaveAt, stayMinutes },
    });
    for (let tour = 0; tour < 3; tour++) await start(user);
    await expect(start(user, { stopIds: ['km1', 'km3'] }, params.id)).rejects.toThrow();

    const kept = await read(user, params.id);
    expect([kept.leaveAt, kept.stayMinutes]).toEqual([leaveAt, { km1: 90 }]);
    expect(await save(user, params.id, ['km1'])).toMatchObject({ leaveAt: null });
  });

  test('a started tour is no longer one, so deleting cannot win a start back', async () => {
    const user = await server.signIn();
    const { id } = (await start(user)).tour;
    await expect(save(user, id, [])).rejects.toMatchObject({ code: 'alreadyStarted' });
    await expect(user.call(api.deleteDraft, { params: { id } })).rejects.toMatchObject({
      code: 'alreadyStarted',
    });
  });

  test("nobody reads or changes another's tour", async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const { id } = await save(owner, randomUUID(), ['km1']);
    for (const attempt of [
      () => read(other, id),
      () => save(other, id, []),
      () => start(other, {}, id),
      () => report(other, id, {}),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 404 });
    }
    await other.call(api.deleteDraft, { params: { id } });
    expect(await read(owner, id)).toMatchObject({ status: 'draft', stopIds: ['km1'] });
  });
});
