import type { Page } from '@playwright/test';

import { listRegions } from '@/core/api/catalogue';

import { expect, test } from './support/fixtures';
import { loseSignal } from './support/signal';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const search = (page: Page) => page.getByLabel(/^Search [\d,]+ wineries/);

test('a newcomer hears a story with one tap, and takes the suggested tour', async ({
  newTraveller,
}) => {
  const { page } = await newTraveller();
  await page.goto('/app/');
  await expect(page.getByRole('heading', { name: 'A day in Marlborough' })).toBeVisible();
  const audio = page.waitForResponse(/\/files\/.*signature=/);
  await button(page, /^Play /).click();
  expect((await audio).ok()).toBe(true);
  await expect(button(page, /^Stop /)).toBeVisible();

  await button(page, 'Plan this tour').click();
  await expect(page).toHaveURL(/tour\/builder/);
  await page.goBack();
  await expect(button(page, /Your tour: 4 stops/)).toBeVisible();
});

test('a pin opens its sheet, on a map drawn only from our server', async ({
  newTraveller,
  baseURL,
}) => {
  const { page } = await newTraveller();
  const origins = new Set<string>();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
  );
  const roads = page
    .context()
    .waitForEvent('response', (response) => response.url().includes('/tiles/roads/'));
  await page.goto('/app/');
  expect((await roads).ok()).toBe(true);
  await search(page).fill('CLOUDY báy');
  await expect(page.getByText(/^1 of \d+ wineries/)).toBeVisible();
  await button(page, 'Show the map').click();
  await button(page, 'Close').click();

  // Pins are drawn on a canvas. The one match rests somewhere down its middle.
  let tries = 0;
  await expect(async () => {
    const heading = page.getByRole('heading', { name: /Cloudy Bay/ });
    if (!(await heading.isVisible())) await page.mouse.click(195, 330 + 30 * (tries++ % 7));
    await expect(heading).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0] });
  await expect(page.getByText(/check-ins?/)).toBeVisible();
  await expect(button(page, /^Play /)).toBeVisible();
  await button(page, 'Add to tour').click();
  await expect(button(page, /Your tour: 1 stop/)).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});

test('the list shows the catalogue’s own count, filters it, and works offline', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  const { items } = await call(listRegions);
  const total = items.reduce((sum, { wineryCount }) => sum + wineryCount, 0);
  const napa = items.find(({ name }) => name === 'Napa Valley');
  await page.goto('/app/');
  await button(page, 'Show the list').click();
  await expect(page.getByText(`${total} wineries in ${items.length} regions`)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Nearest first' }).click();
  await expect(button(page, /\d\skm/).first()).toContainText('Marlborough');

  await loseSignal(page);
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await button(page, 'Show the list').click();
  await button(page, 'All regions').click();
  await page.getByLabel('Search', { exact: true }).fill('napa');
  await page.getByRole('radio', { name: /Napa Valley/ }).click();
  await expect(page.getByText(`${napa?.wineryCount} of ${total} wineries`)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Has a story' }).click();
  await expect(page.getByText(`${napa?.narratedCount} of ${total} wineries`)).toBeVisible();
  await search(page).fill('cloudy');
  await button(page, 'Clear filters').click();
  await expect(page.getByText(`${total} wineries in`)).toBeVisible();
});

test('browsing leads to a region, says what is locked, and on to a report', async ({
  newTraveller,
}) => {
  const { page } = await newTraveller({ viewport: { width: 360, height: 740 } });
  await page.goto('/app/');
  await button(page, 'Browse by country and region').click();
  await page.getByRole('checkbox', { name: 'New Zealand' }).click();
  await button(page, /Waiheke Island/).click();
  await expect(page.getByText(/of Waiheke Island are for members/)).toBeVisible();
  await expect(page.getByText(/roads here are simplified/)).toBeVisible();

  await button(page, /Waiheke Island ·.*Story/)
    .first()
    .click();
  await expect(button(page, /, for members$/).first()).toBeVisible();
  await button(page, 'Report a problem').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await button(page, 'Send to the editors').click();
  await expect(page.getByText('Say what is wrong')).toBeVisible();
  await page.getByLabel('What should it say?').fill('The gate has moved.');
  await button(page, 'Send to the editors').click();
  await expect(page.getByText('An editor will look at it')).toBeVisible();
});
