import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import {
  clipCalls,
  listEdits,
  listProblemReports,
  listRecords,
  resolveProblemReport,
  setRecordStatus,
  uploadAudio,
  uploadClipFile,
  wineryCalls,
} from '@/core/api/editorialStaff';
import { importFile } from '@/core/api/importStaff';
import { problemReports } from '@/server/db/schema/problemReports';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { changeTo } from '@/server/features/editorial/changes';
import { saveChanges } from '@/server/features/editorial/saveChanges';
import { STARTER_CONTENT_DIR } from '@/server/paths';

import { formWith, toneWav } from './support/editorFiles';
import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';

const { ctx, signIn, baseUrl } = await serverForFile();
const editor = await signIn({ role: 'editor', displayName: 'Edda' });
const { id: regionId } = await addRegion(ctx);
const WINERIES = { kind: 'wineries' } as const;
const narrator = { regionId, narratorName: 'Ana', narratorRole: 'Guide' };
const search = (q: string, cursor?: string) =>
  editor.call(listRecords, { params: WINERIES, query: { q, cursor } });

describe('importing', () => {
  const list = (name: string, count: number) =>
    [
      'name,lat,lng',
      ...Array.from({ length: count }, (_, at) => `${name} ${at},${-41.4 - at / 1000},174`),
    ].join('\n');
  const send = (content: string, query = {}) =>
    editor.call(importFile, { form: formWith(content), query });

  test('a dry run stores nothing; applying makes drafts, once; a filter publishes them', async () => {
    expect((await send(list('Tōtara', 60))).counts.new).toBe(60);
    expect((await search('totara')).total).toBe(0);

    const twice = await Promise.all([1, 2].map(() => send(list('Tōtara', 60), { run: 'apply' })));
    expect(twice.map(({ counts }) => counts.new).sort()).toEqual([0, 60]);
    const page = await search('TOTARA');
    expect(page).toMatchObject({ total: 60, items: { length: 50, 0: { status: 'draft' } } });
    expect((await search('totara', page.nextCursor)).items).toHaveLength(10);

    const body = { status: 'published', which: { q: 'totara', status: 'draft' } } as const;
    expect(await editor.call(setRecordStatus, { params: WINERIES, body })).toEqual({ changed: 60 });
  });

  test('columns that are not recognised can be mapped', async () => {
    const file = 'Ingoa,Raki,Rāwhiti\nKōwhai,-41.45,173.7';
    expect(await send(file)).toMatchObject({
      obstacle: expect.stringContaining('no column for name'),
      columns: [{ title: 'Ingoa', example: 'Kōwhai' }, {}, {}],
    });
    await expect(send(file, { run: 'apply' })).rejects.toMatchObject({ code: 'unusableFile' });
    await expect(send(file, { columns: 'name,lat,lat' })).rejects.toMatchObject({ status: 400 });
    expect((await send(file, { columns: 'name,lat,lng' })).counts.new).toBe(1);
  });

  test('a write that fails part-way stores none of its rows', async () => {
    const good = await addWinery(ctx, regionId);
    const records = Array.from({ length: 2100 }, (_, at) => ({ ...good, id: `half-${at}` }));
    records.push({ ...good, id: 'half-last', regionId: 'nowhere' });
    const saving = saveChanges(ctx, { via: 'import' }, (catalogue) => ({
      changes: records.map((record) => changeTo(catalogue, 'wineries', record)),
    }));
    await expect(saving).rejects.toThrow();
    await addWinery(ctx, regionId);
    expect((await readCatalogue(ctx)).wineries.has('half-0')).toBe(false);
  });
});

describe('editing', () => {
  const blank = { hours: null, website: null, address: null, summary: '', checkInRadiusM: 150 };
  const winery = {
    ...blank,
    regionId,
    status: 'draft',
    name: 'Rimu Row',
    lat: -41.6,
    lng: 173.7,
  } as const;

  test("two editors' changes to one winery both hold, and history names each", async () => {
    // Has never chosen a name.
    const other = await signIn({ role: 'administrator' });
    const params = await editor.call(wineryCalls.create, { body: winery });
    await Promise.all([
      editor.call(wineryCalls.change, { params, body: { summary: 'By the river' } }),
      other.call(wineryCalls.change, { params, body: { checkInRadiusM: 300 } }),
    ]);
    expect(await editor.call(wineryCalls.read, { params })).toMatchObject({
      summary: 'By the river',
      checkInRadiusM: 300,
    });
    const { items } = await editor.call(listEdits, { query: { ...WINERIES, recordId: params.id } });
    expect(items).toHaveLength(3);
    const editorsOf = (field: string, to: string) =>
      items
        .filter(({ changes }) => changes.some((each) => each.field === field && each.to === to))
        .map(({ editorName }) => editorName);
    expect(editorsOf('summary', 'By the river')).toEqual(['Edda']);
    expect(editorsOf('checkInRadiusM', '300')).toEqual([other.contact]);
  });

  test.each([
    [{}, 'duplicate'],
    [{ lat: 41.6 }, 'outsideRegion'],
    [{ regionId: 'nowhere' }, 'notFound'],
    [{ website: 'javascript:alert(1)' }, 'invalidInput'],
  ])('a winery with %o is refused as %s', async (fields, code) => {
    await expect(
      editor.call(wineryCalls.create, { body: { ...winery, ...fields } }),
    ).rejects.toMatchObject({ code });
  });

  test.each([undefined, 'agent', 'operator'] as const)('the role %s may not edit', async (role) => {
    const { call } = await signIn({ role });
    await expect(call(wineryCalls.create, { body: winery })).rejects.toMatchObject({ status: 403 });
  });
});

describe('audio', () => {
  const upload = (bytes: Uint8Array | string) =>
    editor.call(uploadAudio, { form: formWith(bytes, 'take.mp3') });
  const folder = join(STARTER_CONTENT_DIR, 'narration/marlborough');
  const mp3 = readFileSync(join(folder, readdirSync(folder)[0] ?? ''));

  test('is measured, and named by what it is', async () => {
    expect(await upload(toneWav(3))).toMatchObject({
      durationS: 3,
      audioKey: expect.stringMatching(/\.wav$/),
    });
    expect((await upload(mp3)).audioKey).toMatch(/\.mp3$/);
  });

  test('an MP3 of varying bit rate that states no length is measured frame by frame', async () => {
    const frames = (count: number, header: string, bytes: number) =>
      Array.from({ length: count }, () => Buffer.from(header.padEnd(bytes * 2, '0'), 'hex'));
    // 24 ms a frame: a quiet opening at 32 kbit/s, then 320 kbit/s.
    const file = Buffer.concat([...frames(20, 'fffb14c0', 96), ...frames(100, 'fffbe4c0', 960)]);
    expect((await upload(file)).durationS).toBe(3);
  });

  test.each([
    ['text', 'not audio at all'],
    ['an empty file', ''],
    ['silence of no length', toneWav(0)],
    ['half a WAV', toneWav(4).subarray(0, 16_000)],
    ['half an MP3', mp3.subarray(0, mp3.length / 2)],
    ['an MP3 that turns to zeros', Buffer.concat([mp3.subarray(0, 200), Buffer.alloc(50_000)])],
  ])('%s is refused', async (_, bytes) => {
    await expect(upload(bytes)).rejects.toMatchObject({ code: 'brokenAudio' });
  });

  test('in bulk starts a draft at the named winery; the same name later replaces the file', async () => {
    const winery = await addWinery(ctx, regionId, { name: 'Mānuka Hill Wines', lat: -41.66 });
    const send = (seconds: number) =>
      editor.call(uploadClipFile, {
        query: narrator,
        form: formWith(toneWav(seconds), 'manuka_hill.wav'),
      });
    const { id } = await send(2);
    const first = await editor.call(clipCalls.read, { params: { id } });
    expect(first).toMatchObject({ status: 'draft', wineryId: winery.id, triggerLat: -41.66 });
    const { revision } = await readCatalogue(ctx);

    expect(await send(4)).toMatchObject({ id, outcome: 'changed', durationS: 4 });
    const second = await editor.call(clipCalls.read, { params: { id } });
    expect(second.audioKey).not.toBe(first.audioKey);
    expect((await readCatalogue(ctx)).revision).toBeGreaterThan(revision);
    const served = await fetch(baseUrl + second.audioUrl);
    expect(Buffer.from(await served.arrayBuffer()).equals(toneWav(4))).toBe(true);

    const body = { audioKey: 'photos/someone.jpg' };
    await expect(editor.call(clipCalls.change, { params: { id }, body })).rejects.toMatchObject({
      status: 404,
    });
  });
});

test("a traveller's report waits in the inbox until it is resolved", async () => {
  const [winery, traveller] = [await addWinery(ctx, regionId), await signIn()];
  const report = {
    id: randomUUID(),
    wineryId: winery.id,
    kind: 'hours',
    note: 'Shut on Mondays',
  } as const;
  await ctx.db
    .insert(problemReports)
    .values({ ...report, userId: traveller.id, createdAt: ctx.now() });
  const inbox = async (state: 'open' | 'resolved') =>
    (await editor.call(listProblemReports, { query: { state } })).items;
  expect(await inbox('open')).toMatchObject([{ ...report, wineryName: winery.name }]);
  await editor.call(resolveProblemReport, { params: { id: report.id }, body: { resolved: true } });
  expect([await inbox('open'), await inbox('resolved')]).toMatchObject([[], [report]]);
});
