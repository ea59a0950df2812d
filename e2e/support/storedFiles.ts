import type { Page } from '@playwright/test';

/** The app's files in this browser. It resolves only after every write that began before it. */
export function storedFileNames(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(async () => {
    // Opening a database that the app has not made yet would make it empty.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'keyval-store')) return [];
    return new Promise<IDBValidKey[]>((resolve) => {
      const opening = indexedDB.open('keyval-store');
      opening.onsuccess = () => {
        const names = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
        names.onsuccess = () => resolve(names.result);
      };
    });
  });
}
