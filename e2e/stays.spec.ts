import { getAtlas } from '@/core/api/atlas';
import { getSuggestedTour, getWinery } from '@/core/api/catalogue';

import { expect, test, type Traveller } from './support/fixtures';
import { endTour, moveTo, openDraft, pressStart } from './support/tours';

async function startAtTheFirstStop({ page, call }: Traveller) {
  const { stopIds } = await call(getSuggestedTour, { params: { id: 'nz-marlborough' } });
  const winery = await call(getWinery, { params: { id: stopIds[0] ?? '' } });
  await moveTo(page, winery);
  await openDraft(page, { mode: 'drive', loop: false, stopIds });
  await pressStart(page);
  await expect(page.getByText('You’re at')).toBeVisible();
  return winery;
}

test('a stay is confirmed from the summary, with its original time and position', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page, call } = traveller;
  const { id, name, lat, lng } = await startAtTheFirstStop(traveller);
  await endTour(page);
  const endedBy = Date.now();
  await moveTo(page, { lat: lat + 0.1, lng });

  const offers = page.getByRole('button', { name: /^Check in at / });
  await expect(offers).toHaveAccessibleName(`Check in at ${name}`);
  expect((await call(getAtlas)).checkIns).toEqual([]);
  await offers.click();
  await expect(page.getByText('Badge earned')).toBeVisible();
  await expect(page.getByText('Add your stops')).toBeHidden();

  const { checkIns } = await call(getAtlas);
  expect(checkIns).toMatchObject([{ wineryId: id, lat, lng }]);
  expect(Date.parse(checkIns[0]?.at ?? '')).toBeLessThan(endedBy);
});

test('a stop checked in at from the player is not offered again', async ({ newTraveller }) => {
  const traveller = await newTraveller();
  const { page, call } = traveller;
  const { id } = await startAtTheFirstStop(traveller);
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await endTour(page);
  await expect(page.getByText('Add your stops')).toBeHidden();
  expect((await call(getAtlas)).checkIns).toMatchObject([{ wineryId: id }]);
});
