import type {
  CatalogueChanges,
  Region,
  RegionRecord,
  RegionTally,
  Winery,
  WineryRecord,
} from '@/core/api/catalogue';
import { searchKey, type Searchable } from '@/core/catalogue/searchKey';

/** The catalogue as a phone stores it: sorted and keyed as it changes, so that opening it is quick. */
export type CatalogueCopy = {
  version?: string;
  regions: Searchable<Region>[];
  wineries: Searchable<Winery>[];
};

/** The lists hold what is listed, by name. The `ById` maps also hold what is archived. */
export type CatalogueIndex = Omit<CatalogueCopy, 'version'> & {
  regionById: ReadonlyMap<string, Region>;
  wineryById: ReadonlyMap<string, Winery>;
  wineriesByRegion: ReadonlyMap<string, Winery[]>;
};

export const EMPTY_COPY: CatalogueCopy = { regions: [], wineries: [] };

const NO_TALLY: RegionTally = {
  wineryCount: 0,
  narratedCount: 0,
  routableCount: 0,
  audioMinutes: 0,
  roads: 'none',
};

/** Asks for pages until `copy` is current. Answers the same object when nothing has changed. */
export async function catchUp(
  copy: CatalogueCopy,
  fetchChanges: (since: string | undefined) => Promise<CatalogueChanges>,
): Promise<CatalogueCopy> {
  let page = await fetchChanges(copy.version);
  if (page.version === copy.version) return copy;
  const regions = byId<Searchable<RegionRecord>>(copy.regions);
  const wineries = byId<Searchable<WineryRecord>>(copy.wineries);
  for (;;) {
    merge(regions, page.reset, page.regions, page.removedRegionIds);
    merge(wineries, page.reset, page.wineries, page.removedWineryIds);
    if (!page.hasMore) break;
    page = await fetchChanges(page.version);
  }
  const { version, tallies } = page;
  const narratedIds = new Set(tallies?.narratedIds);
  return {
    version,
    regions: byName(regions).map((region) => ({
      ...region,
      ...(tallies?.regions[region.id] ?? NO_TALLY),
    })),
    wineries: byName(wineries).map((winery) => ({
      ...winery,
      narrated: narratedIds.has(winery.id),
    })),
  };
}

export function indexCatalogue(copy: CatalogueCopy): CatalogueIndex {
  const regions = copy.regions.filter(({ listed }) => listed);
  const wineries = copy.wineries.filter(({ listed }) => listed);
  const wineriesByRegion = new Map(regions.map(({ id }): [string, Winery[]] => [id, []]));
  for (const winery of wineries) wineriesByRegion.get(winery.regionId)?.push(winery);
  return {
    regions,
    wineries,
    regionById: byId(copy.regions),
    wineryById: byId(copy.wineries),
    wineriesByRegion,
  };
}

function byId<Item extends { id: string }>(records: Item[]): Map<string, Item> {
  const map = new Map<string, Item>();
  for (const record of records) map.set(record.id, record);
  return map;
}

function merge<Item extends { id: string; name: string }>(
  known: Map<string, Searchable<Item>>,
  reset: boolean,
  changed: Item[],
  removedIds: string[],
): void {
  if (reset) known.clear();
  for (const record of changed)
    known.set(record.id, { ...record, searchKey: searchKey(record.name) });
  for (const id of removedIds) known.delete(id);
}

// By key and not by collator, which takes seconds for a large catalogue on Hermes.
function byName<Item>(records: Map<string, Searchable<Item>>): Searchable<Item>[] {
  return [...records.values()].sort(
    (a, b) => Number(a.searchKey > b.searchKey) - Number(a.searchKey < b.searchKey),
  );
}
