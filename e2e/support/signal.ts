import type { Page } from '@playwright/test';

/** Cuts the app off from the API, though not from its own files. `page.unrouteAll` ends it. */
export async function loseSignal(page: Page): Promise<void> {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  // A read of the saved answers ends only after every earlier write, so a reload loses none.
  await page.evaluate(() =>
    new Promise((resolve) => {
      const opening = indexedDB.open('keyval-store');
      opening.onsuccess = () => {
        opening.result.transaction('keyval').objectStore('keyval').count().onsuccess = resolve;
      };
    }).then(() => undefined),
  );
}
