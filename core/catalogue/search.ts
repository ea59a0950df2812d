import type { Region, Winery } from '@/core/api/catalogue';
import { searchKey, type CatalogueIndex } from '@/core/catalogue/copy';
import { localClock, stateOnClock, type LocalClock } from '@/core/catalogue/hours';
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

/** Wineries in the order to show them, with the search key of each. */
export type Shortlist = Pick<CatalogueIndex, 'wineries' | 'searchKeys'>;

/** The slow half of a search. It depends on no typed text, so it runs once and not at each key. */
export function shortlist(index: CatalogueIndex, criteria: WineryCriteria): Shortlist {
  const { regionId, openAt, narratedOnly, excludedIds, nearestTo } = criteria;
  const clocks = openAt === undefined ? undefined : regionClocks(index.regions, openAt);
  const isOpen = (winery: Winery) => {
    const clock = clocks?.get(winery.regionId);
    return clock !== undefined && stateOnClock(winery.schedule, clock) === 'open';
  };

  const kept: { winery: Winery; key: string; distanceM: number }[] = [];
  index.wineries.forEach((winery, at) => {
    if (regionId !== undefined && winery.regionId !== regionId) return;
    if (narratedOnly && !winery.narrated) return;
    if (excludedIds?.has(winery.id) || (clocks && !isOpen(winery))) return;
    const distanceM = nearestTo ? metresBetween(nearestTo, winery) : 0;
    kept.push({ winery, key: index.searchKeys[at] ?? '', distanceM });
  });
  if (nearestTo) kept.sort((a, b) => a.distanceM - b.distanceM);
  return { wineries: kept.map(({ winery }) => winery), searchKeys: kept.map(({ key }) => key) };
}

/**
 * Names that hold every typed word, whatever the case, accents or order. Unless `keepOrder`, those
 * that begin with the first word lead, then those with a word that does.
 */
export function searchWineries(list: Shortlist, text: string, keepOrder = false): Winery[] {
  const words = wordsOf(text);
  if (words.length === 0) return list.wineries;
  const opening = ` ${words[0]}`;
  const [leading, inner, rest]: [Winery[], Winery[], Winery[]] = [[], [], []];
  list.wineries.forEach((winery, at) => {
    const key = list.searchKeys[at] ?? '';
    if (!holdsAll(key, words)) return;
    const position = keepOrder ? 0 : key.indexOf(opening);
    (position === 0 ? leading : position > 0 ? inner : rest).push(winery);
  });
  return leading.concat(inner, rest);
}

export function searchRegions(regions: readonly Region[], text: string): Region[] {
  const words = wordsOf(text);
  return regions.filter(({ name }) => holdsAll(searchKey(name), words));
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
