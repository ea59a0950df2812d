import type { Page } from '@playwright/test';

import type { RouteChoice } from '@/core/api/tours';
import type { Position } from '@/core/geo/distance';

import { expect } from './fixtures';

/** Opens the builder on a draft of these stops. Resolves with the draft's id. */
export async function openDraft(page: Page, choice: RouteChoice): Promise<string> {
  const id = crypto.randomUUID();
  await page.goto('/health');
  const draft = { ...choice, leaveAt: null, stayMinutes: {} };
  await page.evaluate(
    (stores) => {
      for (const [key, state] of Object.entries(stores))
        localStorage.setItem(key, JSON.stringify({ version: 1, state }));
    },
    { draft: { id, ...draft }, unsavedDrafts: { [id]: draft } },
  );
  await page.goto('/app/tour/builder');
  return id;
}

/** From the builder to the start screen's button. */
export async function pressStart(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start tour' }).click();
  await page.getByRole('radio', { name: 'We have a sober driver' }).click();
  await page.getByRole('button', { name: 'Start the tour' }).click();
}

export async function endTour(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'End tour' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End tour' }).click();
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
}

export function moveTo(page: Page, { lat, lng }: Position): Promise<void> {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 8 });
}

/** Counts the audio that really sounds: elements whose position has moved. */
export async function countSounds(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    Object.assign(window, { sounds: 0 });
    HTMLMediaElement.prototype.play = function playAndCount() {
      this.addEventListener(
        'timeupdate',
        () => Reflect.set(window, 'sounds', Reflect.get(window, 'sounds') + 1),
        { once: true },
      );
      return play.call(this);
    };
  });
  return () => page.evaluate(() => Reflect.get(window, 'sounds') as number);
}
