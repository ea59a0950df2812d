import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import * as api from '@/core/api/catalogue';
import { catchUp, EMPTY_COPY, indexCatalogue, type CatalogueCopy } from '@/core/catalogue/copy';
import type { PublicationState } from '@/core/catalogue/terms';
import { polygonsOf } from '@/core/maps/box';
import { clips, regions, wineries, type ClipRow } from '@/server/db/schema/catalogue';
import { problemReports } from '@/server/db/schema/problemReports';
import { CHANGES_PER_PAGE } from '@/server/features/catalogue/changes';
import { REPORTS_A_DAY } from '@/server/features/catalogue/problems';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';

import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';

const server = await serverForFile();
const { ctx } = server;
const traveller = await server.signIn();

const changesSince = (since?: string) =>
  traveller.call(api.getCatalogueChanges, { query: { since } });
const synced = (copy: CatalogueCopy = EMPTY_COPY) => catchUp(copy, changesSince);

function setStatus(table: typeof regions | typeof wineries, id: string, status: PublicationState) {
  return changeCatalogue(ctx, (tx) => tx.update(table).set({ status }).where(eq(table.id, id)));
}

function addStory(winery: { id: string; regionId: string }, fields: Partial<ClipRow> = {}) {
  return changeCatalogue(ctx, (tx) =>
    tx.insert(clips).values({
      id: randomUUID(),
      regionId: winery.regionId,
      wineryId: winery.id,
      title: 'Free',
      transcript: 'Once upon a vine',
      kind: 'arrival',
      topic: 'history',
      triggerLat: -41.5,
      triggerLng: 173.85,
      narratorName: 'Sample',
      narratorRole: 'Synthetic voice',
      audioKey: 'audio/story.mp3',
      audioBytes: 1,
      audioMd5: '',
      durationS: 90,
      ...fields,
    }),
  );
}

test('counts are computed from what is published', async () => {
  const region = await addRegion(ctx);
  const told = await addWinery(ctx, region.id, { name: 'Zephyr', hours: 'Mo-Su 10:00-17:00' });
  const quiet = await addWinery(ctx, region.id, { name: 'Ātea', hours: 'ask Bob' });
  await addWinery(ctx, region.id, { status: 'archived' });
  await addWinery(ctx, region.id, { status: 'draft' });
  await addStory(told);
  await addStory(told);
  await addStory(quiet, { status: 'draft' });

  const { items } = await traveller.call(api.listRegions);
  expect(items.find(({ id }) => id === region.id)).toMatchObject({
    wineryCount: 2,
    narratedCount: 1,
    routableCount: 0,
    audioMinutes: 3,
    roads: 'none',
    timeZone: 'Pacific/Auckland',
  });
  const params = { id: region.id };
  expect((await traveller.call(api.listRegionWineries, { params })).items).toMatchObject([
    { name: 'Ātea', narrated: false, hours: 'ask Bob', schedule: null },
    { name: 'Zephyr', narrated: true, schedule: { pattern: '0000000' } },
  ]);
  expect(await traveller.call(api.getSuggestedTour, { params })).toEqual({ stopIds: [] });
});

test('a detailed outline is thinned for phones', async () => {
  const ring = Array.from({ length: 5001 }, (_, at) => {
    const angle = (2 * Math.PI * (at % 5000)) / 5000;
    return [173 + Math.cos(angle), -41 + Math.sin(angle)];
  });
  const { id } = await addRegion(ctx, { bounds: { type: 'Polygon', coordinates: [ring] } });
  const { items } = await traveller.call(api.listRegions);
  const corners = items.flatMap((at) => (at.id === id ? polygonsOf(at.bounds).flat(2) : []));
  expect(corners.length).toBeGreaterThan(20);
  expect(corners.length).toBeLessThan(200);
  expect(corners.at(-1)).toEqual(corners[0]);
});

test('audio is signed only for those who may hear it', async () => {
  const member = await server.signIn({ member: true });
  const open = await addWinery(ctx, (await addRegion(ctx)).id);
  const exclusive = await addWinery(ctx, (await addRegion(ctx, { exclusive: true })).id);
  await addStory(open, { title: 'Members', memberOnly: true });
  await addStory(open);
  await addStory(exclusive);

  const signed = { audioUrl: expect.stringContaining('signature=') };
  const seenBy = (user: typeof member, { id }: { id: string }) =>
    user.call(api.getWinery, { params: { id } });
  expect(await seenBy(traveller, open)).toMatchObject({
    stories: [signed],
    lockedStories: [{ title: 'Members' }],
  });
  expect(JSON.stringify(await seenBy(traveller, exclusive))).not.toMatch(/audio|Once upon/);
  expect((await seenBy(member, open)).stories).toMatchObject([signed, signed]);
  expect((await seenBy(member, exclusive)).stories).toMatchObject([signed]);
});

test('a refresh carries only what changed', async () => {
  const region = await addRegion(ctx);
  const [archived, withdrawn, told] = [
    await addWinery(ctx, region.id),
    await addWinery(ctx, region.id),
    await addWinery(ctx, region.id),
  ];
  const copy = await synced();
  expect(await synced(copy)).toBe(copy);
  expect(JSON.stringify(await changesSince(copy.version)).length).toBeLessThan(200);

  await setStatus(wineries, archived.id, 'archived');
  await setStatus(wineries, withdrawn.id, 'draft');
  await addStory(told);
  expect(await changesSince(copy.version)).toMatchObject({
    reset: false,
    regions: [],
    wineries: [{ id: archived.id, listed: false }],
    removedWineryIds: [withdrawn.id],
  });

  const index = indexCatalogue(await synced(copy));
  expect(index.wineriesByRegion.get(region.id)).toMatchObject([{ id: told.id, narrated: true }]);
  expect(index.regionById.get(region.id)).toMatchObject({ wineryCount: 1, narratedCount: 1 });
  expect(index.wineryById.has(archived.id)).toBe(true);
  expect(index.wineryById).toEqual(indexCatalogue(await synced()).wineryById);
});

test('a draft region is hidden with its wineries until it is published', async () => {
  const region = await addRegion(ctx, { status: 'draft' });
  const { id } = await addWinery(ctx, region.id);
  const before = await synced();
  expect(JSON.stringify(before)).not.toContain(region.id);
  await expect(traveller.call(api.getWinery, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });

  await setStatus(regions, region.id, 'published');
  const after = await synced(before);
  expect(indexCatalogue(after).wineryById.get(id)?.listed).toBe(true);
  await setStatus(regions, region.id, 'archived');
  expect(indexCatalogue(await synced(after)).wineryById.get(id)?.listed).toBe(false);
});

test('a version from elsewhere starts the copy afresh', async () => {
  const fresh = await synced();
  const stranger = { ...fresh.wineries[0], id: 'stranger' } as api.WineryRecord;
  for (const version of ['other.1.1', 'nonsense', fresh.version?.replace(/\.\d+/, '.99999999')]) {
    expect(await synced({ ...fresh, version, wineries: [stranger] })).toEqual(fresh);
  }
});

test('a large catalogue arrives in pages', async () => {
  const { id: regionId } = await addRegion(ctx);
  const rows = Array.from({ length: CHANGES_PER_PAGE + 10 }, (_, at) => ({
    id: `many-${at}`,
    regionId,
    name: `Many ${at}`,
    lat: -41.5,
    lng: 173.85,
  }));
  await changeCatalogue(ctx, (tx) => tx.insert(wineries).values(rows));
  await setStatus(regions, regionId, 'published');
  expect(await changesSince()).toMatchObject({ hasMore: true });
  expect(indexCatalogue(await synced()).wineriesByRegion.get(regionId)).toHaveLength(rows.length);

  const page = (cursor?: string) =>
    traveller.call(api.listRegionWineries, { params: { id: regionId }, query: { cursor } });
  const first = await page();
  const second = await page(first.nextCursor);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(rows.length);
  expect(second.nextCursor).toBeUndefined();
  await expect(page('x')).rejects.toMatchObject({ status: 400 });
});

test('a problem is stored once, needs a note when vague, and is limited by the day', async () => {
  const { id } = await addWinery(ctx, (await addRegion(ctx)).id);
  const report = (body: Partial<api.ProblemReport>) =>
    traveller.call(api.reportProblem, {
      params: { id },
      body: { id: randomUUID(), kind: 'hours', note: '', ...body },
    });
  const first = { id: randomUUID(), note: 'Shut on Mondays' };
  await report(first);
  await report(first);
  expect(await ctx.db.select().from(problemReports)).toMatchObject([{ ...first, wineryId: id }]);
  await expect(report({ kind: 'other', note: ' ' })).rejects.toMatchObject({ status: 400 });

  for (let sent = 1; sent < REPORTS_A_DAY; sent++) await report({});
  await expect(report({})).rejects.toMatchObject({ code: 'tooManyReports' });
  await expect(report(first)).resolves.toEqual({});
});
