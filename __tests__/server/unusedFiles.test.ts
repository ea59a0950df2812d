import { afterAll, expect, test } from 'vitest';

import { episodeCalls, uploadAudio } from '@/core/api/editorialStaff';
import { uploadListingPhoto } from '@/core/api/marketplaceStaff';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import { KEEP_UNUSED_FILES_MS, removeUnusedFiles } from '@/server/features/files/sweep';

import { formWith, toneWav } from './support/editorFiles';
import { plainPicture } from './support/journal';
import { openMarket } from './support/market';

const market = await openMarket();
afterAll(() => market.stop());
const { ctx, app } = market.server;
const editor = market.administrator;

async function sweepAfter(milliseconds: number) {
  market.setTime(isoAfter(ctx.now(), milliseconds));
  await Promise.all([removeUnusedFiles.run(ctx), removeUnusedFiles.run(ctx)]);
}

const upload = (seconds: number) => editor.call(uploadAudio, { form: formWith(toneWav(seconds)) });
const isStored = async (key: string) => (await ctx.media.sizeOf(key)) !== undefined;

function addEpisode(audioKey: string, status: 'published' | 'archived' = 'published') {
  const words = { title: 'Harvest', description: '', transcript: '' };
  return editor.call(episodeCalls.create, {
    body: { ...words, status, audioKey, regionId: null, memberOnly: false },
  });
}

test('replaced and abandoned audio goes after a while, and audio that a record names stays', async () => {
  const [old, shared, fresh, abandoned] = [
    await upload(1),
    await upload(2),
    await upload(3),
    await upload(4),
  ];
  await addEpisode(shared.audioKey, 'archived');
  for (const { audioKey } of [old, shared]) {
    const params = await addEpisode(audioKey);
    await editor.call(episodeCalls.change, { params, body: { audioKey: fresh.audioKey } });
  }
  const stored = () =>
    Promise.all([old, shared, fresh, abandoned].map(({ audioKey }) => isStored(audioKey)));

  await sweepAfter(0);
  expect((await app.inject(old.audioUrl)).statusCode).toBe(200);
  await sweepAfter(KEEP_UNUSED_FILES_MS - 1);
  expect(await stored()).toEqual([true, true, true, true]);
  await sweepAfter(1);
  expect(await stored()).toEqual([false, true, true, false]);
  await expect(addEpisode(old.audioKey)).rejects.toMatchObject({ status: 404 });
});

test('audio that is uploaded again, or put to use, starts its time afresh', async () => {
  const [again, used] = [await upload(5), await upload(6)];
  await sweepAfter(0);
  await sweepAfter(KEEP_UNUSED_FILES_MS - DAY_MS);
  await upload(5);
  await addEpisode(used.audioKey);
  await sweepAfter(2 * DAY_MS);
  expect([await isStored(again.audioKey), await isStored(used.audioKey)]).toEqual([true, true]);
});

test("a link to a tour's replaced photo still works, and the file goes later", async () => {
  const { owner, params } = await market.addTour();
  const photo = await plainPicture().jpeg().toBuffer();
  const replace = () => owner.call(uploadListingPhoto, { params, form: formWith(photo) });
  const [first, second] = [await replace(), await replace()];

  await sweepAfter(0);
  expect((await app.inject(first.photoUrl ?? '')).statusCode).toBe(200);
  await sweepAfter(KEEP_UNUSED_FILES_MS);
  const left = await ctx.media.keys('listings');
  expect(left).toHaveLength(1);
  expect(second.photoUrl).toContain(left[0]);
});
