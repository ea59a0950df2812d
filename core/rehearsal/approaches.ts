import { headingBetween } from '@/core/engine/line';
import { metresBetween, type Position } from '@/core/geo/distance';

/** Up to this many, every pair of wineries is travelled. */
const APPROACH_BUDGET = 900;
const MIN_APPROACHES_PER_WINERY = 4;
const WINERIES_AROUND_A_CLIP = 24;
const APPROACHES_PER_CLIP = 4;

/**
 * The legs to rehearse. Where all pairs are too many, each winery is approached from its nearest
 * neighbour and from all round the compass, and each roadside place gets the legs likeliest to pass it.
 */
export function chooseApproaches<Winery extends Position>(
  wineries: Winery[],
  roadside: Position[],
) {
  const quota = Math.max(MIN_APPROACHES_PER_WINERY, Math.floor(APPROACH_BUDGET / wineries.length));
  const origins = new Map<Winery, Set<Winery>>();
  for (const to of wineries) {
    const others = wineries.filter((winery) => winery !== to);
    const around = sortedBy(others, (from) => headingBetween(to, from));
    const stride = Math.ceil(around.length / quota);
    const nearest = sortedBy(others, (from) => metresBetween(from, to)).slice(0, 1);
    origins.set(to, new Set([...nearest, ...around.filter((_, at) => at % stride === 0)]));
  }

  for (const place of roadside) {
    const near = sortedBy(wineries, (winery) => metresBetween(winery, place)).slice(
      0,
      WINERIES_AROUND_A_CLIP,
    );
    const pairs = near.flatMap((from) => near.flatMap((to) => (from === to ? [] : [{ from, to }])));
    const detourM = ({ from, to }: (typeof pairs)[number]) =>
      metresBetween(from, place) + metresBetween(place, to) - metresBetween(from, to);
    for (const { from, to } of sortedBy(pairs, detourM).slice(0, APPROACHES_PER_CLIP)) {
      origins.get(to)?.add(from);
    }
  }
  return [...origins].flatMap(([to, froms]) => [...froms].map((from) => ({ from, to })));
}

export function pairCountOf(wineries: readonly unknown[]): number {
  return wineries.length * (wineries.length - 1);
}

/** A stretch of the list of every ordered pair, in which each winery has a turn before any has a second. */
export function pairsFrom<Winery>(wineries: readonly Winery[], skip: number, count: number) {
  const size = wineries.length;
  return Array.from({ length: Math.min(count, pairCountOf(wineries) - skip) }, (_, at) => {
    const [round, turn] = [Math.floor((skip + at) / size), (skip + at) % size];
    return { from: wineries[turn] as Winery, to: wineries[(turn + round + 1) % size] as Winery };
  });
}

function sortedBy<Item>(items: Item[], valueOf: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, value: valueOf(item) }))
    .sort((a, b) => a.value - b.value)
    .map(({ item }) => item);
}
