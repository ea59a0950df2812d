import { create } from 'zustand';

import { getCatalogueChanges } from '@/core/api/catalogue';
import {
  catchUp,
  EMPTY_COPY,
  indexCatalogue,
  type CatalogueCopy,
  type CatalogueIndex,
} from '@/core/catalogue/copy';
import { call } from '@/services/api';
import { readText, writeText } from '@/services/files';

const FILE = 'catalogue/v1.json';

type CatalogueState = { copy: CatalogueCopy; index: CatalogueIndex };

const stateOf = (copy: CatalogueCopy): CatalogueState => ({ copy, index: indexCatalogue(copy) });

/** The same for every account, so it outlives signing out. Screens use `useCatalogue`. */
export const useCatalogueStore = create(() => stateOf(EMPTY_COPY));

let restoring: Promise<void> | undefined;

/** For code outside React. Empty until the stored copy is restored. */
export function currentCatalogue(): CatalogueIndex {
  return useCatalogueStore.getState().index;
}

/** Reads the stored copy, once. One that cannot be read is simply fetched again. */
export function restoreCatalogue(): Promise<void> {
  return (restoring ??= readText(FILE)
    .then((text) => void (text && useCatalogueStore.setState(stateOf(JSON.parse(text)))))
    .catch(() => {}));
}

/** Fetches what changed since the stored copy. A failure leaves that copy in use. */
export async function refreshCatalogue(): Promise<void> {
  await restoreCatalogue();
  const known = useCatalogueStore.getState().copy;
  const copy = await catchUp(known, (since) => call(getCatalogueChanges, { query: { since } }));
  const isOvertaken = useCatalogueStore.getState().copy !== known;
  if (copy === known || isOvertaken) return;
  useCatalogueStore.setState(stateOf(copy));
  await writeText(FILE, JSON.stringify(copy));
}
