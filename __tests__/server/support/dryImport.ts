import type { Catalogue } from '@/server/features/catalogue/snapshot';
import { asIfSaved } from '@/server/features/editorial/changes';
import { planImport, readImportSource } from '@/server/features/editorial/importFile';

import { squareRegions } from './editorFiles';

const NOTHING: Catalogue = {
  revision: 0,
  regions: new Map(),
  wineries: new Map(),
  clips: new Map(),
  episodes: new Map(),
};

/** Plans an import with no database, and gives the catalogue that would result. */
export async function dryImport(catalogue: Catalogue, content: string | Uint8Array) {
  const source = await readImportSource(Buffer.from(content));
  const { rows, changes } = planImport(catalogue, source, 'published');
  const after = asIfSaved(catalogue, source.holds, changes);
  const outcomes = rows.map(({ outcome }) => outcome);
  return { rows, outcomes, after, wineries: [...after.wineries.values()] };
}

export async function catalogueOf(regions: string | Uint8Array): Promise<Catalogue> {
  return (await dryImport(NOTHING, regions)).after;
}

export const TWO_VALLEYS = await catalogueOf(
  squareRegions(
    { name: 'Wairau', lat: -41.5, lng: 173.9 },
    { name: 'Oak Valley', lat: 38.5, lng: -122.4, country: 'US', timeZone: 'America/Los_Angeles' },
  ),
);
