import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { exportVisits, getAdvancedHeatmap, getAtlas, saveWineryForLater } from '@/core/api/atlas';
import { listStaffBadges, saveBadge } from '@/core/api/badgesStaff';

import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';
import { checkIn } from './support/visits';

const server = await serverForFile();
const { ctx } = server;
server.setTime('2027-02-10T02:00:00Z');

const valley = await addRegion(ctx, { name: 'Valley' });
const cape = await addRegion(ctx, { name: 'Cape', country: 'ZA', timeZone: 'Africa/Johannesburg' });
const north = await addWinery(ctx, valley.id, { name: '=North, "Estate"' });
const south = await addWinery(ctx, valley.id);
const far = await addWinery(ctx, cape.id, { lat: -33.9, lng: 18.9 });
await addWinery(ctx, cape.id, { lat: -33.9, lng: 18.9 });
const editor = await server.signIn({ role: 'editor' });

const on = (day: string) => `${day}T01:00:00.000Z`;
const badgeOf = async (user: TestUser, id: string) =>
  (await user.call(getAtlas)).badges.find((badge) => badge.id === id);

test("a new user's atlas is empty, with every badge locked", async () => {
  const atlas = await (await server.signIn()).call(getAtlas);
  expect(atlas).toMatchObject({ checkIns: [], places: [], savedWineryIds: [] });
  expect(new Set(atlas.badges.map(({ ruleType }) => ruleType)).size).toBe(4);
  expect(atlas.badges.filter(({ earnedAt }) => earnedAt)).toEqual([]);
});

test('saving for later is repeatable, and can be undone', async () => {
  const user = await server.signIn();
  const save = (id: string, saved: boolean) =>
    user.call(saveWineryForLater, { params: { id }, body: { saved } });
  await Promise.all([save(far.id, true), save(far.id, true), save(south.id, true)]);
  await save(south.id, false);

  expect(await user.call(getAtlas)).toMatchObject({
    savedWineryIds: [far.id],
    places: [{ id: far.id, regionName: 'Cape', country: 'ZA' }],
  });
  await expect(save('nowhere', true)).rejects.toMatchObject({ status: 404 });
});

describe('badges', () => {
  test('all four rules are evaluated after each check-in', async () => {
    const user = await server.signIn();
    const earn = async (...visit: [typeof north, string]) =>
      (await checkIn(user, ...visit)).badges.map(({ ruleType }) => ruleType).sort();

    expect(await earn(north, on('2027-01-01'))).toEqual(['visitCount']);
    expect(await earn(north, on('2027-01-02'))).toEqual([]);
    expect(await earn(south, on('2027-01-03'))).toEqual(['regionComplete']);
    expect(await earn(far, on('2027-01-09'))).toEqual(['countryCount', 'regionCount']);
  });

  test('a growing catalogue revokes nothing', async () => {
    const user = await server.signIn();
    const island = await addRegion(ctx);
    await checkIn(user, await addWinery(ctx, island.id), on('2027-01-05'));
    await addWinery(ctx, island.id);
    expect(await badgeOf(user, 'local-legend')).toMatchObject({ earnedAt: on('2027-01-05') });
  });

  test('a new badge applies to past visits, and stays with its holders once retired', async () => {
    const [holder, newcomer] = [await server.signIn(), await server.signIn()];
    await checkIn(holder, south, on('2027-01-07'));
    await checkIn(holder, north, on('2027-01-04'));
    const params = { id: randomUUID() };
    const body = {
      name: 'Pair',
      ruleType: 'visitCount',
      threshold: 2,
      regionId: valley.id,
    } as const;

    await editor.call(saveBadge, { params, body });
    expect(await badgeOf(holder, params.id)).toMatchObject({ earnedAt: on('2027-01-07') });

    await editor.call(saveBadge, { params, body: { ...body, retired: true } });
    expect(await badgeOf(holder, params.id)).toMatchObject({ earnedAt: on('2027-01-07') });
    expect(await badgeOf(newcomer, params.id)).toBeUndefined();
    expect((await editor.call(listStaffBadges)).items).toContainEqual(
      expect.objectContaining({ ...params, holders: 1, retired: true }),
    );
  });

  test.each([
    [{ ruleType: 'countryCount', regionId: valley.id }, 400],
    [{ ruleType: 'regionComplete', regionId: valley.id, threshold: 2 }, 400],
    [{ ruleType: 'visitCount', threshold: 0 }, 400],
    [{ ruleType: 'visitCount', regionId: 'nowhere' }, 404],
  ] as const)('the rule %o is refused', async (rule, status) => {
    const body = { name: 'Odd', threshold: 1, ...rule };
    await expect(editor.call(saveBadge, { params: { id: 'odd' }, body })).rejects.toMatchObject({
      status,
    });
  });
});

describe('the advanced heatmap', () => {
  test('is refused to a free user', async () => {
    const user = await server.signIn();
    await expect(user.call(getAdvancedHeatmap)).rejects.toMatchObject({ status: 403 });
  });

  test("filters a member's own visits by day, with density by region", async () => {
    const member = await server.signIn({ member: true });
    await checkIn(await server.signIn(), far, on('2027-01-20'));
    await checkIn(member, far, on('2026-12-01'));
    await checkIn(member, north, on('2027-01-10'));
    await checkIn(member, north, on('2027-01-11'));

    expect((await member.call(getAdvancedHeatmap)).regions).toMatchObject([
      { name: 'Valley', checkIns: 2, density: 1 },
      { name: 'Cape', checkIns: 1, density: 0.5 },
    ]);
    const query = { from: '2027-01-11', to: '2027-01-31' };
    expect(await member.call(getAdvancedHeatmap, { query })).toEqual({
      points: [{ lat: north.lat, lng: north.lng }],
      regions: [{ regionId: valley.id, name: 'Valley', checkIns: 1, density: 1 }],
    });
  });
});

test('visits export as GeoJSON, and as CSV with names kept as text', async () => {
  const user = await server.signIn();
  await checkIn(user, north, on('2027-01-10'));
  const download = (format: 'csv' | 'geojson') => user.call(exportVisits, { query: { format } });

  expect(JSON.parse(await download('geojson')).features).toMatchObject([
    { geometry: { coordinates: [173.85, -41.5] }, properties: { winery: north.name } },
  ]);
  expect(parse(await download('csv'), { columns: true, bom: true })).toMatchObject([
    { winery: `'${north.name}`, day: '2027-01-10', lat: '-41.5' },
  ]);
});
