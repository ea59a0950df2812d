import { getSuggestedTour } from '@/core/api/catalogue';
import { listEntries } from '@/core/api/journal';
import { getAllowance } from '@/core/api/tours';

import { expect, test } from './support/fixtures';
import { openDraft } from './support/tours';

test('with no location permission, tours and check-in say why not, and journal and podcasts work', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller({ permissions: [] });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const { stopIds } = await call(getSuggestedTour, { params: { id: 'nz-marlborough' } });
  await openDraft(page, { mode: 'drive', loop: false, stopIds });
  await button('Start tour').click();
  await page.getByRole('radio', { name: 'We have a sober driver' }).click();
  await expect(page.getByText('Tours need your location')).toBeVisible();
  await expect(button('Start the tour')).toBeDisabled();
  expect((await call(getAllowance)).startsLeft).toBe(3);

  await page.goto(`/app/winery/${stopIds[0]}`);
  await expect(page.getByText('Checking in needs your precise location')).toBeVisible();
  await expect(button('Check in')).toBeDisabled();

  await button('Add a wine').click();
  await page.getByLabel('Wine name').fill('Nowhere Blanc');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await button('Save').click();
  await expect(button(/Nowhere Blanc/)).toBeVisible();
  await expect
    .poll(async () => (await call(listEntries)).items)
    .toMatchObject([{ wineryId: stopIds[0] }]);

  await button('Play How Sauvignon Blanc found Marlborough').click();
  const position = page.getByRole('progressbar', { name: 'Position in the episode' });
  await expect(position).toHaveAttribute('aria-valuenow', /^[1-9]/);
});
