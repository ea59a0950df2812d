import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getAtlas } from '@/core/api/atlas';
import { getWinery } from '@/core/api/catalogue';
import { createCheckIn } from '@/core/api/checkIns';
import { moveBy } from '@/core/geo/distance';

import { expect, test, type Traveller } from './support/fixtures';
import { loseSignal } from './support/signal';

const CLOUDY_BAY = 'nz-marlborough-cloudy-bay-winery';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name });
const savedCheckIns = async ({ call }: Traveller) => (await call(getAtlas)).checkIns;

async function standNearCloudyBay({ page, call }: Traveller, metres: number) {
  const { lat, lng } = moveBy(await call(getWinery, { params: { id: CLOUDY_BAY } }), metres, 0);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 20 });
  await page.goto(`/app/winery/${CLOUDY_BAY}`);
}

async function haveVisitedCloudyBay({ call }: Traveller) {
  const { lat, lng } = await call(getWinery, { params: { id: CLOUDY_BAY } });
  const at = new Date().toISOString();
  await call(createCheckIn, {
    body: { id: randomUUID(), wineryId: CLOUDY_BAY, at, lat, lng, accuracyM: 5 },
  });
}

test('Acceptance check 4: 800 m away is too far, and nothing is saved', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page } = traveller;
  await standNearCloudyBay(traveller, 800);
  await button(page, 'Check in').click();
  await expect(heading(page, 'Too far away')).toBeVisible();
  await expect(page.getByText(/You’re 8[01]0\sm from Cloudy Bay/)).toBeVisible();
  expect(await savedCheckIns(traveller)).toEqual([]);

  await button(page, 'Put me at this winery').click();
  await button(page, 'Try again').click();
  await expect(page.getByText('Badge earned')).toBeVisible();
});

test('Acceptance check 5: an offline check-in syncs with its original time, pin and badge', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page } = traveller;
  await standNearCloudyBay(traveller, 50);
  await expect(page.getByText(/\d check-in|No check-ins/)).toBeVisible();
  await loseSignal(page);
  await button(page, 'Check in').click();
  await expect(heading(page, 'You’re checked in')).toBeVisible();
  const madeBy = Date.now();

  // Loading the page again stands for the app being killed.
  await page.goto('/app/atlas');
  await expect(page.getByText('1 check-in is waiting to sync')).toBeVisible();
  expect(await savedCheckIns(traveller)).toEqual([]);
  await page.unrouteAll();

  await expect(button(page, /^First Door, earned on/)).toBeVisible();
  await expect(page.getByText('waiting to sync')).toBeHidden();
  await expect(page.getByLabel('Map of 1 visited winery')).toBeVisible();
  const saved = await savedCheckIns(traveller);
  expect(saved).toMatchObject([{ wineryId: CLOUDY_BAY }]);
  expect(Date.parse(saved[0]?.at ?? '')).toBeLessThanOrEqual(madeBy);
});

test('Acceptance check 6: a second check-in on the same day is refused', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page } = traveller;
  await standNearCloudyBay(traveller, 50);
  await button(page, 'Check in').click();
  await expect(page.getByText('First Door')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Check in').click();
  await expect(heading(page, 'Already checked in today')).toBeVisible();
  expect(await savedCheckIns(traveller)).toHaveLength(1);
});

test('Acceptance check 12: a hidden traveller leaves the leaderboard', async ({ newTraveller }) => {
  const [shy, other] = [await newTraveller(), await newTraveller()];
  await Promise.all([shy, other].map(haveVisitedCloudyBay));
  const address = '/app/leaderboard?regionId=nz-marlborough';
  const shyRow = other.page.getByText(`@${shy.user.username}`);
  await other.page.goto(address);
  await expect(shyRow).toBeVisible();

  await shy.page.goto(address);
  await expect(shy.page.getByRole('region', { name: 'Your place' })).toContainText('You');
  await shy.page.getByRole('switch', { name: 'Show me on leaderboards' }).click();
  await expect(shy.page.getByText('You’re hidden')).toBeVisible();
  await expect(shy.page.getByLabel(/^Rank \d+: You/)).toHaveCount(0);

  await other.page.reload();
  await expect(other.page.getByLabel(/^Rank 1:/).first()).toBeVisible();
  await expect(shyRow).toHaveCount(0);
});

test('the atlas exports, plans the next trip, and empties again after a deletion', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page } = traveller;
  await haveVisitedCloudyBay(traveller);
  await page.goto('/app/atlas');
  await button(page, 'Export my visits').click();
  const download = page.waitForEvent('download');
  await button(page, /CSV/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Cloudy Bay');

  await button(page, 'Plan my next trip in Marlborough').click();
  await expect(button(page, 'Start tour')).toBeEnabled();
  await expect(page.getByText('Cloudy Bay Winery').filter({ visible: true })).toHaveCount(0);

  await page.goto('/app/atlas');
  await button(page, /^Cloudy Bay Winery/).click();
  await button(page, 'Delete check-in').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Your map starts at a cellar door')).toBeVisible();
  await expect.poll(() => savedCheckIns(traveller)).toEqual([]);
});
