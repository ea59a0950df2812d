import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { addEntry, listEntries } from '@/core/api/journal';

import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function fillInWine(page: Page, wineName: string) {
  const wide = { width: 900, height: 600, channels: 3, background: 'maroon' } as const;
  const buffer = await sharp({ create: wide }).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name: 'label.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Wine name').fill(wineName);
  await page.getByLabel('Varietal').fill('Grüner Veltliner');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Save').click();
}

function photoSize(page: Page, wineName: string) {
  return page
    .getByRole('img', { name: `Photo of ${wineName}` })
    .evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
}

test('Acceptance check 7: a first wine is added, found by its varietal and deleted', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  await page.goto('/app/journal');
  await button(page, 'Add your first wine').click();
  await fillInWine(page, 'Quarry Block');
  await expect
    .poll(async () => (await call(listEntries)).items)
    .toMatchObject([{ rating: 4, shared: false, photoKey: expect.any(String) }]);

  await page.reload();
  await page.getByLabel('Search wines').fill('riesling');
  await expect(page.getByText('No matches')).toBeVisible();
  await page.getByLabel('Search wines').fill('gruner');
  const card = button(page, /Quarry Block/);
  await expect(card.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect.poll(() => photoSize(page, 'Quarry Block')).toEqual([600, 600]);

  await card.click();
  await button(page, 'Delete entry').click();
  await expect(button(page, 'Add your first wine')).toBeVisible();
  await expect.poll(async () => (await call(listEntries)).items).toEqual([]);
});

test('a delete can be undone, and a changed form asks before it is left', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  await call(addEntry, { body: { id: randomUUID(), wineName: 'Second Thoughts', rating: 2 } });
  await page.goto('/app/journal');
  await button(page, /Second Thoughts/).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Undo').click();

  await button(page, /Second Thoughts/).click();
  await button(page, 'Edit').click();
  await page.getByLabel('Tasting note').fill('Better with air');
  await page.getByLabel('Vintage').fill('21');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a year')).toBeVisible();
  await page.getByLabel('Vintage').fill('2021');
  await button(page, 'Save').click();
  await expect(page.getByText('My rating')).toBeVisible();
  await expect
    .poll(async () => (await call(listEntries)).items)
    .toMatchObject([{ note: 'Better with air', vintage: 2021 }]);
});

test('an entry made offline is listed and searched at once, and syncs with its photo and time', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  await call(addEntry, { body: { id: randomUUID(), wineName: 'Old Faithful', rating: 3 } });
  await page.goto('/app/journal');
  await expect(button(page, /Old Faithful/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Add a wine').click();
  await fillInWine(page, 'No Signal');
  await expect(button(page, /No Signal/)).toContainText('Waiting to sync');
  await expect.poll(() => photoSize(page, 'No Signal')).toEqual([600, 600]);
  await page.getByLabel('Search wines').fill('faithful');
  await expect(button(page, /No Signal/)).toBeHidden();
  await expect(button(page, /Old Faithful/)).toBeVisible();

  const reconnectedAt = new Date().toISOString();
  await page.context().setOffline(false);
  const synced = async () => (await call(listEntries, { query: { q: 'signal' } })).items;
  await expect.poll(synced).toMatchObject([{ photoKey: expect.any(String) }]);
  expect((await synced()).map(({ createdAt }) => createdAt < reconnectedAt)).toEqual([true]);
});
