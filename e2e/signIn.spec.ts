import { endSession, requestCode } from '@/core/api/accounts';

import { expect, test } from './support/fixtures';

test('a newcomer signs in by phone number, is onboarded and stays signed in', async ({
  openBrowser,
}) => {
  const page = await openBrowser({ permissions: ['geolocation'] }, {});
  await page.goto('/');
  await page.getByLabel('Email or phone number').fill(`+6421${String(Date.now()).slice(-7)}`);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Use this code' }).click();

  await page.getByLabel('Username').fill(`new_${Date.now()}`);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('is for adults of legal drinking age')).toBeVisible();
  await page.getByRole('switch', { name: 'I’m of legal drinking age' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Stories find you by location')).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Controls on your lock screen')).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});

test('a revoked token returns to sign-in', async ({ newTraveller }) => {
  const { page, call } = await newTraveller();
  await call(endSession);
  await page.goto('/app/more');
  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('an administrator signs in to the console and gives a role', async ({ openBrowser }) => {
  const page = await openBrowser({ viewport: { width: 1280, height: 860 } }, {});
  await page.goto('/console/');
  await page.getByRole('button', { name: 'Administrator' }).click();
  await page.getByRole('link', { name: 'Staff' }).click();
  await page.getByLabel('Email or phone number').fill('new-editor@example.com');
  await page.getByRole('button', { name: 'Give role' }).click();
  const row = page.getByRole('row', { name: /new-editor@example.com Content editor/ });
  await row.getByRole('button', { name: 'Remove role' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove role' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(row).toHaveCount(0);
});

test('the console still takes the code that came when sending another is refused', async ({
  openBrowser,
}) => {
  const page = await openBrowser({ viewport: { width: 1280, height: 860 } }, {});
  await page.goto('/console/');
  await page.getByLabel('Email or phone number').fill('agent@demo.example');
  await page.getByRole('button', { name: 'Send code' }).click();
  const [code = ''] = /\d{6}/.exec(await page.getByText(/\d{6}/).innerText()) ?? [];
  await page.route(`**${requestCode.path}`, (request) =>
    request.fulfill({ status: 429, json: { code: 'tooManyCodes', message: 'Too many codes' } }),
  );
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('Too many codes')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});
