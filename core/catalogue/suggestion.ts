import { metresBetween, type Position } from '@/core/geo/distance';
import { MIN_STOPS } from '@/core/tours/rules';

/** As many tastings as make a good day. */
export const SUGGESTED_STOPS = 4;
/** A stop with no story counts as this much farther away. */
const SILENT_STOP_M = 15_000;
/** Neighbours closer than this leave no time for a story on the way. */
const SHORTEST_LEG_M = 1000;
const MAX_STARTS_TRIED = 25;

export type Candidate = Position & { id: string; narrated: boolean };

/** A short chain of stops with stories, each far enough from the last to hear one. */
export function suggestStops(candidates: readonly Candidate[]): string[] {
  if (candidates.length < MIN_STOPS) return [];
  const starts = [...candidates]
    .sort((a, b) => Number(b.narrated) - Number(a.narrated))
    .slice(0, MAX_STARTS_TRIED);
  const chains = starts.map((start) => chainFrom(start, candidates));
  return chains.reduce((best, chain) => (chain.cost < best.cost ? chain : best)).ids;
}

function chainFrom(start: Candidate, candidates: readonly Candidate[]) {
  const stops = [start];
  let [last, cost] = [start, start.narrated ? 0 : SILENT_STOP_M];
  while (stops.length < Math.min(SUGGESTED_STOPS, candidates.length)) {
    let best = { stop: last, cost: Infinity };
    for (const stop of candidates) {
      const isCrowded = stops.some((taken) => metresBetween(taken, stop) < SHORTEST_LEG_M);
      const penalties = Number(!stop.narrated) + Number(isCrowded) / 2;
      const stepCost = metresBetween(last, stop) + penalties * SILENT_STOP_M;
      if (stepCost < best.cost && !stops.includes(stop)) best = { stop, cost: stepCost };
    }
    last = best.stop;
    cost += best.cost;
    stops.push(last);
  }
  return { ids: stops.map(({ id }) => id), cost };
}
