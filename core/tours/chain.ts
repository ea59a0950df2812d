import { metresBetween, type Position } from '@/core/geo/distance';

/** What it costs to add a stop `hopM` from the last of those taken. Infinity rules it out. */
type StepCost<Stop> = (stop: Stop, hopM: number, taken: readonly Stop[]) => number;

/** Up to `length` stops from `start`, each the cheapest step from the last. */
export function chainFrom<Stop extends Position & { id: string }>(
  start: Stop,
  candidates: readonly Stop[],
  length: number,
  stepCost: StepCost<Stop>,
): { stopIds: string[]; cost: number } {
  const taken: Stop[] = [];
  let cost = 0;
  let next = { stop: start, cost: stepCost(start, 0, taken) };
  while (next.cost < Infinity && taken.length < length) {
    const last = next.stop;
    taken.push(last);
    cost += next.cost;
    next = { stop: last, cost: Infinity };
    for (const stop of candidates) {
      if (taken.includes(stop)) continue;
      const offered = stepCost(stop, metresBetween(last, stop), taken);
      if (offered < next.cost) next = { stop, cost: offered };
    }
  }
  return { stopIds: taken.map(({ id }) => id), cost };
}
