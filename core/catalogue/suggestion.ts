import { metresBetween, type Position } from '@/core/geo/distance';
import { chainFrom } from '@/core/tours/chain';
import { MIN_STOPS } from '@/core/tours/rules';

/** As many tastings as make a good day. */
export const SUGGESTED_STOPS = 4;
/** A stop with no story counts as this much farther away. */
const SILENT_STOP_M = 15_000;
/** Neighbours closer than this leave no time for a story on the way. */
const SHORTEST_LEG_M = 1000;
const MAX_STARTS_TRIED = 25;

type Candidate = Position & { id: string; narrated: boolean };

/** A short chain of stops with stories, each far enough from the last to hear one. */
export function suggestStops(candidates: readonly Candidate[]): string[] {
  if (candidates.length < MIN_STOPS) return [];
  const starts = [...candidates]
    .sort((a, b) => Number(b.narrated) - Number(a.narrated))
    .slice(0, MAX_STARTS_TRIED);
  const chains = starts.map((start) => chainFrom(start, candidates, SUGGESTED_STOPS, stepCost));
  return chains.reduce((best, chain) => (chain.cost < best.cost ? chain : best)).stopIds;
}

function stepCost(stop: Candidate, hopM: number, taken: readonly Candidate[]): number {
  const isCrowded = taken.some((other) => metresBetween(other, stop) < SHORTEST_LEG_M);
  return hopM + (Number(!stop.narrated) + Number(isCrowded) / 2) * SILENT_STOP_M;
}
