import type { Region, Winery } from '@/core/api/catalogue';
import type { CatalogueIndex } from '@/core/catalogue/copy';
import { localClock, stateOnClock, type LocalClock } from '@/core/catalogue/hours';
import { searchKey, type Searchable } from '@/core/catalogue/searchKey';
import { metresBetween, type Position } from '@/core/geo/distance';
import type { Moment } from '@/core/time/zones';

export type WineryCriteria = {
  regionId?: string;
  openAt?: Moment;
  narratedOnly?: boolean;
  /** Such as those already visited. */
  excludedIds?: ReadonlySet<string>;
  nearestTo?: Position;
};

/** Wineries in the order to show them. */
type Shortlist = Searchable<Winery>[];

/** The slow half of a search. It depends on no typed text, so it runs once and not at each key. */
export function shortlist(index: CatalogueIndex, criteria: WineryCriteria): Shortlist {
  const { regionId, openAt, narratedOnly, excludedIds, nearestTo } = criteria;
  const clocks = openAt === undefined ? undefined : regionClocks(index.regions, openAt);
  const isOpen = (winery: Winery) => {
    const clock = clocks?.get(winery.regionId);
    return clock !== undefined && stateOnClock(winery.schedule, clock) === 'open';
  };

  const kept = index.wineries.filter(
    (winery) =>
      (regionId === undefined || winery.regionId === regionId) &&
      (!narratedOnly || winery.narrated) &&
      !excludedIds?.has(winery.id) &&
      (!clocks || isOpen(winery)),
  );
  if (!nearestTo) return kept;
  return kept
    .map((winery) => ({ winery, distanceM: metresBetween(nearestTo, winery) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ winery }) => winery);
}

/**
 * Names that hold every typed word, whatever the case, accents or order. Unless `keepOrder`, those
 * that begin with the first word lead, then those with a word that does.
 */
export function searchWineries(list: Shortlist, text: string, keepOrder = false): Winery[] {
  const words = wordsOf(text);
  if (words.length === 0) return list;
  const opening = ` ${words[0]}`;
  const [leading, inner, rest]: [Winery[], Winery[], Winery[]] = [[], [], []];
  for (const winery of list) {
    if (!holdsAll(winery.searchKey, words)) continue;
    const position = keepOrder ? 0 : winery.searchKey.indexOf(opening);
    (position === 0 ? leading : position > 0 ? inner : rest).push(winery);
  }
  return leading.concat(inner, rest);
}

export function searchRegions(regions: Searchable<Region>[], text: string): Region[] {
  const words = wordsOf(text);
  return regions.filter((region) => holdsAll(region.searchKey, words));
}

function wordsOf(text: string): string[] {
  return searchKey(text).split(' ').filter(Boolean);
}

function holdsAll(key: string, words: string[]): boolean {
  return words.every((word) => key.includes(word));
}

function regionClocks(regions: Region[], moment: Moment): Map<string, LocalClock | undefined> {
  const zones = new Set(regions.map(({ timeZone }) => timeZone));
  const byZone = new Map([...zones].map((zone) => [zone, localClock(moment, zone)]));
  return new Map(regions.map(({ id, timeZone }) => [id, byZone.get(timeZone)]));
}
