import type { Badge } from '@/core/api/badges';

type Place = { id: string; regionId: string; country: string };

type BadgeVisit = { place: Place; at: string };

/** The ids of the wineries that a region lists now. */
export type ListedWineries = ReadonlyMap<string, ReadonlySet<string>>;

export type BadgeProgress = {
  count: number;
  goal: number;
  /** The time of the visit that reached the goal. */
  reachedAt: string | null;
};

type Rule = Pick<Badge, 'ruleType' | 'threshold' | 'regionId'>;

/** Works out a traveller's firsts once, and returns a function that measures any badge by them. */
export function measureBadges(
  visits: readonly BadgeVisit[],
  listed: ListedWineries,
): (rule: Rule) => BadgeProgress {
  const inOrder = [...visits].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const newWineries = firstOfEach(inOrder, 'id');
  const newRegions = firstOfEach(newWineries, 'regionId');
  const newCountries = firstOfEach(newRegions, 'country');
  const inRegion = (regionId: string) =>
    newWineries.filter(({ place }) => place.regionId === regionId);

  const completionOf = (regionId: string) => {
    const wineryIds = listed.get(regionId);
    const steps = inRegion(regionId).filter(({ place }) => wineryIds?.has(place.id));
    // An empty region keeps a goal that nothing can reach.
    return progress(steps, wineryIds?.size || 1);
  };

  const completedRegions = (threshold: number): BadgeProgress => {
    const regions = newRegions.map(({ place }) => completionOf(place.regionId));
    const completions = regions
      .flatMap(({ reachedAt }) => (reachedAt ? [{ at: reachedAt }] : []))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    // "11 of 26" in the nearest region says more than "0 of 1".
    const [nearest] = regions.sort((a, b) => b.count / b.goal - a.count / a.goal);
    return threshold === 1 && completions.length === 0 && nearest
      ? nearest
      : progress(completions, threshold);
  };

  return ({ ruleType, threshold, regionId }) => {
    switch (ruleType) {
      case 'visitCount':
        return progress(regionId ? inRegion(regionId) : newWineries, threshold);
      case 'regionCount':
        return progress(newRegions, threshold);
      case 'countryCount':
        return progress(newCountries, threshold);
      case 'regionComplete':
        return regionId ? completionOf(regionId) : completedRegions(threshold);
    }
  };
}

export function listedByRegion(
  wineries: Iterable<{ id: string; regionId: string }>,
): ListedWineries {
  const listed = new Map<string, Set<string>>();
  for (const { id, regionId } of wineries) {
    listed.set(regionId, (listed.get(regionId) ?? new Set<string>()).add(id));
  }
  return listed;
}

function progress(steps: readonly { at: string }[], goal: number): BadgeProgress {
  return { count: Math.min(steps.length, goal), goal, reachedAt: steps[goal - 1]?.at ?? null };
}

function firstOfEach(visits: readonly BadgeVisit[], field: keyof Place): BadgeVisit[] {
  const seen = new Set<string>();
  return visits.filter(({ place }) => !seen.has(place[field]) && seen.add(place[field]));
}
