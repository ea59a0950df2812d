import type { Atlas, Place } from '@/core/api/atlas';
import { measureBadges, type BadgeProgress, type ListedWineries } from '@/core/badges/progress';

export type Visit = Atlas['checkIns'][number] & {
  place: Place;
  /** Still on the phone only. */
  waiting: boolean;
};

export type RegionProgress = {
  regionId: string;
  name: string;
  country: string;
  /** Of the wineries that the region lists now. */
  visited: number;
  listed: number;
};

export type BadgeStatus = Atlas['badges'][number] & Pick<BadgeProgress, 'count' | 'goal'>;

export type TimelineEntry =
  | { type: 'year'; key: string }
  | { type: 'month'; key: string }
  | { type: 'visit'; key: string; visit: Visit; isFirstVisit: boolean };

export function distinctPlaces(visits: readonly Visit[]): Place[] {
  return [...new Map(visits.map(({ place }) => [place.id, place])).values()];
}

export function totalsOf(places: readonly Place[]) {
  return {
    wineries: places.length,
    regions: new Set(places.map(({ regionId }) => regionId)).size,
    countries: new Set(places.map(({ country }) => country)).size,
  };
}

/** The regions of these places, most visited first. */
export function progressByRegion(
  places: readonly Place[],
  listed: ListedWineries,
): RegionProgress[] {
  const regions = new Map<string, RegionProgress>();
  for (const { id, regionId, regionName: name, country } of places) {
    const wineryIds = listed.get(regionId);
    const visited = (regions.get(regionId)?.visited ?? 0) + (wineryIds?.has(id) ? 1 : 0);
    regions.set(regionId, { regionId, name, country, visited, listed: wineryIds?.size ?? 0 });
  }
  return [...regions.values()].sort((a, b) => b.visited - a.visited);
}

/** Earned badges, latest first, then locked ones, nearest first. Only the server says "earned". */
export function badgeStatuses(
  badges: Atlas['badges'],
  visits: readonly Visit[],
  listed: ListedWineries,
): BadgeStatus[] {
  const measure = measureBadges(visits, listed);
  return badges
    .map((badge) => ({ ...badge, ...measure(badge) }))
    .sort(
      (a, b) =>
        (b.earnedAt ?? '').localeCompare(a.earnedAt ?? '') || b.count / b.goal - a.count / a.goal,
    );
}

/** Newest first, with a heading before each year and month of the wineries' own calendars. */
export function timelineOf(visits: readonly Visit[]): TimelineEntry[] {
  const inOrder = [...visits].sort(
    (a, b) => b.day.localeCompare(a.day) || b.at.localeCompare(a.at),
  );
  const firstVisits = new Map(inOrder.map(({ wineryId, id }) => [wineryId, id]));
  return inOrder.flatMap((visit, index): TimelineEntry[] => {
    const headings = [
      { type: 'year', key: visit.day.slice(0, 4) },
      { type: 'month', key: visit.day.slice(0, 7) },
    ] as const;
    const isFirstVisit = firstVisits.get(visit.wineryId) === visit.id;
    return [
      ...headings.filter(({ key }) => !inOrder[index - 1]?.day.startsWith(key)),
      { type: 'visit', key: visit.id, visit, isFirstVisit },
    ];
  });
}
