import type { CatalogueChanges } from '@/core/api/catalogue';
import type { Context } from '@/server/context';
import type { RegionRow, WineryRow } from '@/server/db/schema/catalogue';
import {
  describeWinery,
  isReleased,
  readListing,
  regionRecord,
  regionTally,
  type Listing,
} from '@/server/features/catalogue/listing';
import { perCatalogue } from '@/server/features/catalogue/snapshot';
import { seal } from '@/server/secrets';

/** About a megabyte, which a weak signal can carry within the app's time-out. */
export const CHANGES_PER_PAGE = 3000;
const AFTER_ALL = Number.MAX_SAFE_INTEGER;

/** A place in the order of changes. `tie` orders the wineries that changed with their region. */
type Mark = { revision: number; tie: number };
type Change = Mark & { region?: RegionRow; winery?: WineryRow };

const inOrder = (a: Mark, b: Mark) => a.revision - b.revision || a.tie - b.tie;

// A winery changes with its region too, which decides whether it is listed.
const historyOf = perCatalogue(({ regions, wineries }): Change[] =>
  [
    ...[...regions.values()].map((region) => ({ revision: region.revision, tie: 0, region })),
    ...[...wineries.values()].map((winery) => ({
      revision: Math.max(winery.revision, regions.get(winery.regionId)?.revision ?? 0),
      tie: winery.revision,
      winery,
    })),
  ].sort(inOrder),
);

export async function changesSince(ctx: Context, since = ''): Promise<CatalogueChanges> {
  const listing = await readListing(ctx);
  const { catalogue } = listing;
  const edition = editionOf(ctx, listing);
  const [knownEdition, ...numbers] = since.split('.');
  const [revision = NaN, tie = NaN] = numbers.map(Number);
  const reset = !(knownEdition === edition && revision <= catalogue.revision && tie >= 0);

  const history = historyOf(catalogue);
  const pending = reset ? history : history.filter((at) => inOrder(at, { revision, tie }) > 0);
  const page = pending.slice(0, CHANGES_PER_PAGE);
  const hasMore = pending.length > page.length;
  const reached = (hasMore && page.at(-1)) || { revision: catalogue.revision, tie: AFTER_ALL };
  const version = `${edition}.${reached.revision}.${reached.tie}`;

  const changes: CatalogueChanges = {
    version,
    hasMore,
    reset,
    regions: [],
    wineries: [],
    removedRegionIds: [],
    removedWineryIds: [],
    tallies: hasMore || version === since ? undefined : talliesOf(listing),
  };
  for (const { region, winery } of page) {
    if (region && region.status !== 'draft') changes.regions.push(regionRecord(region));
    else if (winery && isReleased(catalogue, winery))
      changes.wineries.push(describeWinery(listing, winery));
    else if (region && !reset) changes.removedRegionIds.push(region.id);
    else if (winery && !reset) changes.removedWineryIds.push(winery.id);
  }
  return changes;
}

/**
 * Revisions compare only within one edition. Another installation, new roads (which decide what is
 * routable) or a new year (which moves seasonal hours) each make a new one.
 */
function editionOf(ctx: Context, { roads, now }: Listing): string {
  return seal(ctx, 'catalogue', roads.version, new Date(now).getUTCFullYear()).slice(0, 12);
}

function talliesOf(listing: Listing): CatalogueChanges['tallies'] {
  const released = [...listing.catalogue.regions.values()].filter((row) => row.status !== 'draft');
  return {
    regions: Object.fromEntries(released.map(({ id }) => [id, regionTally(listing, id)])),
    narratedIds: [...listing.clipsByWinery.keys()],
  };
}
