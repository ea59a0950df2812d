import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { STAFF_ROLES } from '@/core/accounts/roles';

import { expect, test } from './support/fixtures';
import { season } from './support/seasonedTraveller';
import { openDraft } from './support/tours';

// For looking at the screens: a folder for pictures, another width, larger text.
const PICTURES = process.env.SCREENS_DIR;
const WIDTH = Number(process.env.SCREENS_WIDTH ?? 360);
const TEXT_SCALE = Number(process.env.SCREENS_TEXT_SCALE ?? 1);

test.setTimeout(900_000);

async function inspect(page: Page, name: string) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForLoadState('networkidle');
  if (TEXT_SCALE !== 1)
    await page.addStyleTag({
      content: `div[dir=auto], h1, h2, input { zoom: ${TEXT_SCALE} } [aria-hidden] div[dir=auto] { zoom: 1 }`,
    });
  if (PICTURES)
    await page.screenshot({
      path: `${PICTURES}/${name.replace(/[\da-f-]{36}/, 'id').replace(/\W+/g, '-')}.png`,
    });

  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`),
      `axe on ${name}`,
    )
    .toEqual([]);
  expect
    .soft(
      await page
        .getByText(/This screen hit a problem|That didn’t load|There’s no page here/)
        .count(),
      `failure on ${name}`,
    )
    .toBe(0);
  expect
    .soft(
      await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth),
      `overflow on ${name}`,
    )
    .toBe(true);
}

test('every screen of the app opens on a small phone with no serious axe finding', async ({
  newTraveller,
  openBrowser,
}) => {
  const viewport = { width: WIDTH, height: Math.round(WIDTH * 2.1) };
  const stranger = await openBrowser({ viewport }, {});
  await stranger.goto('/');
  await inspect(stranger, 'sign-in');

  const traveller = await newTraveller({ viewport, reducedMotion: 'reduce' });
  const { page } = traveller;
  const { choice, paths } = await season(traveller);
  await openDraft(page, choice);
  await inspect(page, 'tour/builder');
  await page.getByRole('button', { name: 'Preview drive' }).click();
  await expect(page.getByText('Now playing')).toBeVisible();
  await inspect(page, 'tour/player');

  for (const path of paths) {
    await page.goto(`/app/${path}`);
    await inspect(page, path || 'explore');
  }
});

test('every page of the console opens with no serious axe finding', async ({ newStaff }) => {
  const seen = new Set<string>();
  for (const role of STAFF_ROLES) {
    const { page } = await newStaff(role);
    await page.goto('/console/');
    const links = page.getByRole('navigation').first().getByRole('link');
    await expect(links.first()).toBeVisible();
    for (const path of await links.evaluateAll((all) =>
      all.map((link) => link.getAttribute('href') ?? ''),
    )) {
      if (seen.has(path)) continue;
      seen.add(path);
      await page.goto(path);
      await inspect(page, path.slice(1));
    }
  }
});
