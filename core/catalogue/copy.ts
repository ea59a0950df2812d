import type {
  CatalogueChanges,
  Region,
  RegionRecord,
  RegionTally,
  Winery,
  WineryRecord,
} from '@/core/api/catalogue';
import { foldText } from '@/core/text/fold';

/** The catalogue as a phone stores it. */
export type CatalogueCopy = {
  version?: string;
  regions: RegionRecord[];
  wineries: WineryRecord[];
  tallies: NonNullable<CatalogueChanges['tallies']>;
};

/** The lists hold what is listed, by name. The `ById` maps also hold what is archived. */
export type CatalogueIndex = {
  regions: Region[];
  wineries: Winery[];
  regionById: ReadonlyMap<string, Region>;
  wineryById: ReadonlyMap<string, Winery>;
  wineriesByRegion: ReadonlyMap<string, Winery[]>;
  /** The `searchKey` of each name in `wineries`. */
  searchKeys: string[];
};

export const EMPTY_COPY: CatalogueCopy = {
  regions: [],
  wineries: [],
  tallies: { regions: {}, narratedIds: [] },
};

const NO_TALLY: RegionTally = {
  wineryCount: 0,
  narratedCount: 0,
  routableCount: 0,
  audioMinutes: 0,
  roads: 'none',
};

/** Folded, without apostrophes, and with a space before each word: "Hunter's" is " hunters". */
export function searchKey(text: string): string {
  const words = foldText(text)
    .replace(/['’`]/g, '')
    .replace(/[\s.,&/()–-]+/g, ' ');
  return ` ${words.trim()}`;
}

/** Asks for pages until `copy` is current. Answers the same object when nothing has changed. */
export async function catchUp(
  copy: CatalogueCopy,
  fetchChanges: (since: string | undefined) => Promise<CatalogueChanges>,
): Promise<CatalogueCopy> {
  let page = await fetchChanges(copy.version);
  if (page.version === copy.version) return copy;
  const regions = new Map(copy.regions.map((region) => [region.id, region]));
  const wineries = new Map(copy.wineries.map((winery) => [winery.id, winery]));
  for (;;) {
    merge(regions, page.reset, page.regions, page.removedRegionIds);
    merge(wineries, page.reset, page.wineries, page.removedWineryIds);
    if (!page.hasMore) break;
    page = await fetchChanges(page.version);
  }
  return {
    version: page.version,
    regions: [...regions.values()],
    wineries: [...wineries.values()],
    tallies: page.tallies ?? copy.tallies,
  };
}

export function indexCatalogue({ tallies, ...copy }: CatalogueCopy): CatalogueIndex {
  const narratedIds = new Set(tallies.narratedIds);
  const regions = copy.regions.map((region) => ({
    ...region,
    ...(tallies.regions[region.id] ?? NO_TALLY),
  }));
  const wineries = copy.wineries.map((winery) => ({
    ...winery,
    narrated: narratedIds.has(winery.id),
  }));
  const listedRegions = listedByName(regions).map(({ record }) => record);
  const listed = listedByName(wineries);
  const wineriesByRegion = new Map(listedRegions.map(({ id }): [string, Winery[]] => [id, []]));
  for (const { record } of listed) wineriesByRegion.get(record.regionId)?.push(record);
  return {
    regions: listedRegions,
    wineries: listed.map(({ record }) => record),
    regionById: new Map(regions.map((region) => [region.id, region])),
    wineryById: new Map(wineries.map((winery) => [winery.id, winery])),
    wineriesByRegion,
    searchKeys: listed.map(({ key }) => key),
  };
}

function merge<Item extends { id: string }>(
  known: Map<string, Item>,
  reset: boolean,
  changed: Item[],
  removedIds: string[],
): void {
  if (reset) known.clear();
  for (const record of changed) known.set(record.id, record);
  for (const id of removedIds) known.delete(id);
}

// By key and not by collator, which takes seconds for a large catalogue on Hermes.
function listedByName<Item extends { name: string; listed: boolean }>(records: Item[]) {
  return records
    .filter(({ listed }) => listed)
    .map((record) => ({ record, key: searchKey(record.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
}
