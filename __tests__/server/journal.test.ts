import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { updateMe } from '@/core/api/accounts';
import {
  deleteEntry,
  getEntry,
  listEntries,
  listJournalWineries,
  saveEntry,
} from '@/core/api/journal';
import { matchesFilter, MAX_PHOTO_BYTES, type JournalFilter } from '@/core/journal/rules';
import { DAY_MS, HOUR_MS, isoAfter } from '@/core/time/zones';
import { wineries } from '@/server/db/schema/catalogue';
import { journalEntries } from '@/server/db/schema/journal';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';

import { fetchPhoto, plainPicture, upload, writeWine } from './support/journal';
import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';

const server = await serverForFile();
server.setTime('2027-01-10T00:00:00Z');
const region = await addRegion(server.ctx);
const winery = await addWinery(server.ctx, region.id, { name: 'Château Fictif' });
const elsewhere = await addWinery(server.ctx, (await addRegion(server.ctx)).id);

async function namesFound(user: TestUser, query: JournalFilter = {}) {
  const { items } = await user.call(listEntries, { query });
  return items.map(({ wineName }) => wineName).sort();
}

async function sweepAfter(milliseconds: number) {
  server.setTime(isoAfter(server.ctx.now(), milliseconds));
  await server.runJobs();
}

describe('entries', () => {
  it('are private unless the user shares by default', async () => {
    const user = await server.signIn();
    expect((await writeWine(user)).shared).toBe(false);
    await user.call(updateMe, { body: { shareJournalByDefault: true } });
    expect((await writeWine(user)).shared).toBe(true);
    expect((await writeWine(user, { shared: false })).shared).toBe(false);
  });

  it('answer a repeated id with the first result, also when the repeats race', async () => {
    const user = await server.signIn();
    const id = randomUUID();
    const [first, second] = await Promise.all([writeWine(user, { id }), writeWine(user, { id })]);
    expect(second).toEqual(first);
    expect(await writeWine(user, { id, wineName: 'Other' })).toEqual(first);
    expect(await namesFound(user)).toHaveLength(1);
  });

  it('keep the time of an offline write, but none from the future', async () => {
    const user = await server.signIn();
    const early = await writeWine(user, { createdAt: '2027-01-02T15:00:00+13:00' });
    expect(early.createdAt).toBe('2027-01-02T02:00:00.000Z');
    const ahead = await writeWine(user, { createdAt: '2031-01-01T00:00:00Z' });
    expect(ahead.createdAt).toBe(server.ctx.now());
    const edited = await user.call(saveEntry, {
      params: early,
      body: { wineName: 'B', rating: 5 },
    });
    expect(edited).toMatchObject({ createdAt: early.createdAt, updatedAt: server.ctx.now() });
  });

  it('cannot be read, replaced or deleted by anyone else', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const entry = await writeWine(owner);
    const params = { id: entry.id };
    const notFound = { status: 404 };
    await expect(other.call(getEntry, { params })).rejects.toMatchObject(notFound);
    await expect(writeWine(other, params)).rejects.toMatchObject(notFound);
    await expect(other.call(saveEntry, { params, body: entry })).rejects.toMatchObject(notFound);
    await other.call(deleteEntry, { params });
    expect(await owner.call(getEntry, { params })).toEqual(entry);
  });

  it.each([{ rating: 0 }, { rating: 6 }, { rating: 3.5 }, { wineName: '  ' }, { vintage: 21 }])(
    'refuse %o',
    async (fields) => {
      await expect(writeWine(await server.signIn(), fields)).rejects.toMatchObject({ status: 400 });
    },
  );

  it('can be pinned to an archived winery, but not to a draft or an unknown one', async () => {
    const user = await server.signIn();
    const archived = await addWinery(server.ctx, region.id, { status: 'archived' });
    const draft = await addWinery(server.ctx, region.id, { status: 'draft' });
    expect((await writeWine(user, { wineryId: archived.id })).winery?.name).toBe(archived.name);
    for (const wineryId of [draft.id, 'nowhere']) {
      await expect(writeWine(user, { wineryId })).rejects.toMatchObject({ status: 404 });
    }
  });

  it('come back when saved after a delete, and are otherwise erased with their photo', async () => {
    const user = await server.signIn();
    const photoKey = await upload(user);
    const entry = await writeWine(user, { photoKey });
    const params = { id: entry.id };
    await user.call(deleteEntry, { params });
    expect(await namesFound(user)).toEqual([]);
    expect(await user.call(saveEntry, { params, body: entry })).toEqual(entry);

    await user.call(deleteEntry, { params });
    await sweepAfter(DAY_MS + HOUR_MS);
    await sweepAfter(DAY_MS);
    expect(await server.ctx.db.$count(journalEntries, eq(journalEntries.id, entry.id))).toBe(0);
    expect(await server.ctx.media.keys()).not.toContain(`journal/${photoKey}`);
  });

  it('page without gap or repeat when their times are equal', async () => {
    const user = await server.signIn();
    for (let count = 0; count < 35; count++) await writeWine(user);
    const first = await user.call(listEntries);
    const second = await user.call(listEntries, { query: { cursor: first.nextCursor } });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
    expect(second.nextCursor).toBeUndefined();
  });
});

describe('search', async () => {
  const user = await server.signIn();
  const entries = [
    await writeWine(user, { wineName: 'Rosé', varietal: 'Pinot Noir', wineryId: winery.id }),
    await writeWine(user, { wineName: 'Hill', note: '100% Gewürztraminer', rating: 5 }),
    await writeWine(user, { wineName: 'Lot_7', note: 'a\\b', rating: 4, wineryId: elsewhere.id }),
  ];

  it.each<[JournalFilter, string[]]>([
    [{ q: 'ROSE' }, ['Rosé']],
    [{ q: 'noir  pinot' }, ['Rosé']],
    [{ q: 'gewurz' }, ['Hill']],
    [{ q: 'chateau noir' }, ['Rosé']],
    [{ q: '%' }, ['Hill']],
    [{ q: '_' }, ['Lot_7']],
    [{ q: '\\' }, ['Lot_7']],
    [{ q: "'; --" }, []],
    [{ rating: 4 }, ['Hill', 'Lot_7']],
    [{ regionId: region.id }, ['Rosé']],
    [{ regionId: 'nowhere' }, []],
    [{ wineryId: elsewhere.id, q: 'lot' }, ['Lot_7']],
  ])('finds %o', async (query, names) => {
    expect(await namesFound(user, query)).toEqual(names);
  });

  it('agrees with the search that the phone runs offline', async () => {
    const letters = fc.constantFrom(...'oOéeilr t%_');
    const filter = fc.record(
      {
        q: fc.string({ unit: letters, maxLength: 4 }),
        rating: fc.integer({ min: 1, max: 5 }),
        regionId: fc.constant(region.id),
      },
      { requiredKeys: ['q'] },
    );
    await fc.assert(
      fc.asyncProperty(filter, async (query) => {
        const local = entries.filter((entry) => matchesFilter(entry, entry.winery, query));
        expect(await namesFound(user, query)).toEqual(local.map(({ wineName }) => wineName).sort());
      }),
      { numRuns: 60 },
    );
  });

  it('follows a renamed winery', async () => {
    await changeCatalogue(server.ctx, (tx) =>
      tx.update(wineries).set({ name: 'New Name' }).where(eq(wineries.id, winery.id)),
    );
    expect(await namesFound(user, { q: 'fictif' })).toEqual([]);
    expect(await namesFound(user, { q: 'new name' })).toEqual(['Rosé']);
    const { items } = await user.call(listJournalWineries);
    expect(items.map(({ name }) => name)).toEqual(['New Name', elsewhere.name]);
  });
});

describe('photos', () => {
  it('lose their location, and are turned upright and scaled down', async () => {
    const user = await server.signIn();
    const original = await plainPicture(3000, 1500)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '41/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();
    const { rawPayload } = await fetchPhoto(server, user, await upload(user, original));
    const { exif, width, height } = await sharp(rawPayload).metadata();
    expect({ exif, width, height }).toEqual({ exif: undefined, width: 640, height: 1280 });
  });

  it('are judged by content and by size, packed and unpacked', async () => {
    const user = await server.signIn();
    const jpeg = await plainPicture(400, 400).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [Buffer.from('text'), Buffer.from(svg), Buffer.alloc(0)]) {
      await expect(upload(user, bytes)).rejects.toMatchObject({ code: 'notAPhoto' });
    }
    await expect(upload(user, jpeg.subarray(0, 300))).rejects.toMatchObject({ code: 'notAPhoto' });

    const claimsToBeHuge = Buffer.from(jpeg);
    const frameHeader = claimsToBeHuge.indexOf(Buffer.from([0xff, 0xc0]));
    claimsToBeHuge.writeUInt16BE(30_000, frameHeader + 5);
    claimsToBeHuge.writeUInt16BE(30_000, frameHeader + 7);
    for (const bytes of [claimsToBeHuge, Buffer.alloc(MAX_PHOTO_BYTES + 1)]) {
      await expect(upload(user, bytes)).rejects.toMatchObject({ status: 413 });
    }
  });

  it('cannot be seen or attached by anyone but their uploader', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const photoKey = await upload(owner);
    expect((await fetchPhoto(server, other, photoKey)).statusCode).toBe(404);
    await expect(writeWine(other, { photoKey })).rejects.toMatchObject({ code: 'unknownPhoto' });
  });

  it('are swept once no entry shows them', async () => {
    const user = await server.signIn();
    const [unused, replaced, usedTwice] = await Promise.all([1, 2, 3].map(() => upload(user)));
    await writeWine(user, { photoKey: usedTwice });
    for (const photoKey of [replaced, usedTwice]) {
      const entry = await writeWine(user, { photoKey });
      await user.call(saveEntry, { params: entry, body: { ...entry, photoKey: null } });
    }
    const stored = async () => {
      const keys = await server.ctx.media.keys();
      return [unused, replaced, usedTwice].map((key) => keys.includes(`journal/${key}`));
    };
    await sweepAfter(HOUR_MS);
    expect(await stored()).toEqual([true, true, true]);
    await sweepAfter(DAY_MS);
    expect(await stored()).toEqual([false, false, true]);
  });
});
