import { getMe } from '@/core/api/accounts';
import { getSuggestedTour } from '@/core/api/catalogue';
import { startTour } from '@/core/api/tours';
import { FREE_STARTS_PER_MONTH } from '@/core/tours/rules';

import { expect, test } from './support/fixtures';
import { openDraft } from './support/tours';

test('a podcast resumes where it stopped, and a locked one opens on joining', async ({
  newTraveller,
}) => {
  const { page } = await newTraveller();
  await page.goto('/app/podcasts');
  const position = page.getByRole('progressbar', { name: 'Position in the episode' });
  const percent = async () => Number(await position.getAttribute('aria-valuenow'));
  await page
    .getByRole('button', { name: /^Play / })
    .first()
    .click();
  await expect.poll(percent).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Skip 15 s' }).click();
  await page.getByRole('button', { name: /^Pause / }).click();
  const stoppedAt = await percent();
  expect(stoppedAt).toBeGreaterThan(5);

  await page.reload();
  await page
    .getByRole('button', { name: /^Play / })
    .first()
    .click();
  await expect.poll(percent).not.toBe(stoppedAt);
  expect(await percent()).toBeGreaterThan(stoppedAt);

  const locked = page.getByRole('button', { name: /for members$/ });
  await locked.first().click();
  await page.getByRole('button', { name: 'Join for a year' }).click();
  await expect(page.getByRole('heading', { name: 'Podcasts' })).toBeVisible();
  await expect(locked).toHaveCount(0);
});

test('an administrator grants a membership, which the traveller then has', async ({
  newTraveller,
  newStaff,
}) => {
  const [{ page, user }, { page: staff }] = [await newTraveller(), await newStaff('administrator')];
  await page.goto('/app/membership');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('no membership to restore')).toBeVisible();

  await staff.goto('/console/memberships');
  await staff.getByRole('textbox').fill(user.contact);
  await staff.getByRole('button', { name: 'Grant membership' }).click();
  await expect(staff.getByRole('row', { name: user.contact })).toBeVisible();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByRole('heading', { name: 'You’re a member' })).toBeVisible();
});

test('settings take effect, and deleting the account signs it out', async ({ newTraveller }) => {
  const { page, call } = await newTraveller();
  await page.goto('/app/settings');
  await page.getByRole('switch', { name: 'Share journal by default' }).click();
  await page.getByRole('button', { name: /@example\.com/ }).click();
  await page.getByLabel('Name', { exact: true }).fill('Renamed Traveller');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Renamed Traveller' })).toBeVisible();
  await expect.poll(() => call(getMe)).toMatchObject({ shareJournalByDefault: true });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByLabel('Email or phone number')).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();
  await expect(call(getMe)).rejects.toMatchObject({ status: 401 });
});

test('joining at the quota screen returns to the draft, which can then start', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  const { stopIds } = await call(getSuggestedTour, { params: { id: 'nz-marlborough' } });
  const choice = { mode: 'drive' as const, loop: false, stopIds };
  for (let starts = 0; starts < FREE_STARTS_PER_MONTH; starts++) {
    await call(startTour, { params: { id: crypto.randomUUID() }, body: choice });
  }
  await openDraft(page, choice);
  await page.getByRole('button', { name: 'Start tour' }).click();
  await page.getByRole('button', { name: 'Join for a month' }).click();
  await page.getByRole('button', { name: 'Start tour' }).click();
  await expect(page.getByRole('heading', { name: 'Before you go' })).toBeVisible();
});
