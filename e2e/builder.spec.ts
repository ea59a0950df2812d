import type { Page } from '@playwright/test';

import { listRegionWineries } from '@/core/api/catalogue';
import { getAllowance, listTours, planTour, startTour } from '@/core/api/tours';

import { expect, test } from './support/fixtures';

async function addStops(page: Page, names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name: 'Add a stop' }).click();
    const picker = page.getByRole('dialog');
    await picker.getByRole('textbox').fill(name);
    await picker.getByRole('button', { name }).first().click();
  }
}

const stopButtons = (page: Page) => page.getByRole('button', { name: /^Stop \d+:/ });
const expectOrder = (page: Page, names: string[]) => expect(stopButtons(page)).toContainText(names);

test('builds, reorders, optimises and keeps a draft', async ({ newTraveller }) => {
  const { page, call } = await newTraveller();
  await page.goto('/app/tour/builder');
  await addStops(page, ['Cloudy Bay', 'Framingham', 'Allan Scott']);
  await expect(page.getByText(/\d\skm · \d+\smin · \d+ stor/).first()).toBeVisible();

  await page.getByRole('button', { name: 'Optimise order' }).click();
  await expectOrder(page, ['Cloudy Bay', 'Allan Scott', 'Framingham']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expectOrder(page, ['Cloudy Bay', 'Framingham', 'Allan Scott']);

  await stopButtons(page).nth(1).click();
  await page.getByRole('button', { name: 'Move earlier' }).click();
  await expectOrder(page, ['Framingham', 'Cloudy Bay', 'Allan Scott']);
  await expect(page.getByRole('button', { name: 'Start tour' })).toBeEnabled();

  const handles = page.getByTestId('drag-handle');
  await handles.nth(2).scrollIntoViewIfNeeded();
  const [from, to] = [await handles.nth(2).boundingBox(), await handles.nth(1).boundingBox()];
  if (!from || !to) throw new Error('The handles are not on screen');
  await handles.nth(2).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-stop')).toBeVisible();
  await page.mouse.move(to.x + to.width / 2, to.y, { steps: 20 });
  await page.mouse.up();
  await expectOrder(page, ['Framingham', 'Allan Scott', 'Cloudy Bay']);

  await expect
    .poll(async () => (await call(listTours)).items.map(({ stopIds }) => stopIds.at(-1)))
    .toEqual([expect.stringContaining('cloudy-bay')]);
  await page.reload();
  await expectOrder(page, ['Framingham', 'Allan Scott', 'Cloudy Bay']);
});

test('a draft begun on a winery’s page keeps its stays while another is open', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  await page.goto('/app/winery/nz-marlborough-framingham-wines');
  await page.getByRole('button', { name: 'Add to tour' }).click();
  await page.getByRole('button', { name: 'See the tour' }).click();
  await stopButtons(page).first().click();
  await page.getByRole('button', { name: /^Increase/ }).click();
  await expect
    .poll(async () => (await call(listTours)).items.map(({ stayMinutes }) => stayMinutes))
    .toEqual([{ 'nz-marlborough-framingham-wines': 60 }]);

  await page.goto('/app/tours');
  await page.getByRole('button', { name: 'New tour' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Framingham Wines/ }).click();
  await stopButtons(page).first().click();
  await expect(page.getByRole('dialog').getByText(/^1\sh/)).toBeVisible();
});

test('Acceptance check 9: a bike loop over 60 km cannot be started and shows the limit', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  const { items } = await call(listRegionWineries, { params: { id: 'us-napa-valley' } });
  const northToSouth = items.toSorted((a, b) => b.lat - a.lat);
  const ends = [northToSouth[0], northToSouth.at(-1)].flatMap((winery) => winery ?? []);
  await page.goto('/app/tour/builder');
  await addStops(
    page,
    ends.map(({ name }) => name),
  );
  await page.getByRole('radio', { name: 'Bike' }).click();
  await expect(page.getByRole('button', { name: 'Start tour' })).toBeEnabled();

  await page.getByRole('switch', { name: 'Loop back to start' }).click();
  await expect(page.getByText('Over the 60 km limit')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start tour' })).toBeDisabled();

  const body = { mode: 'bike' as const, loop: true, stopIds: ends.map(({ id }) => id) };
  expect((await call(planTour, { body })).totalDistanceM).toBeGreaterThan(60_000);
  await expect(call(startTour, { params: { id: crypto.randomUUID() }, body })).rejects.toThrow(
    /60 km/,
  );
  expect((await call(getAllowance)).startsLeft).toBe(3);
});

test('finds a bike loop from where the traveller is', async ({ newTraveller }) => {
  const { page } = await newTraveller({ geolocation: { latitude: -41.508, longitude: 173.83 } });
  await page.goto('/app/tours');
  await page.getByRole('button', { name: 'Bike loop' }).click();
  await page.getByRole('button', { name: 'Find a loop' }).click();
  await expect(page.getByText(/^Back at /)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Preview ride' })).toBeEnabled();
});
