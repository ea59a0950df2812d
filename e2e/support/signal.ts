import type { Page } from '@playwright/test';

import { storedFileNames } from './storedFiles';

/** Cuts the app off from the API, though not from its own files. `page.unrouteAll` ends it. */
export async function loseSignal(page: Page): Promise<void> {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  // Lets the saved answers land, so that a reload loses none.
  await storedFileNames(page);
}
