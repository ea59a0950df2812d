import { bestOrder, cheapest, costOfOrder, type CostMatrix } from '@/core/tours/optimise';
import { BIKE_LOOP_LIMIT_M } from '@/core/tours/rules';

const METRES_PER_STOP = 6000;
const STOP_COUNT = { min: 3, max: 7 };
const MAX_OVERSHOOT = 1.15;
/** A cellar door with a story is worth missing the wanted length by this share of it. */
const STORY_WORTH = 0.04;

/**
 * Picks a loop of about `wantedM` from candidate 0, growing it one stop at a time so that the stops
 * spread along it. Candidate 0 comes back alone when no other is in reach.
 */
export function pickLoop(metres: CostMatrix, hasStory: readonly boolean[], wantedM: number) {
  const stopCount = Math.min(
    STOP_COUNT.max,
    Math.max(STOP_COUNT.min, Math.round(wantedM / METRES_PER_STOP)),
  );
  const longestM = Math.min(BIKE_LOOP_LIMIT_M, wantedM * MAX_OVERSHOOT);
  let loop = [0];
  while (loop.length < stopCount) {
    // The first stops set the reach of the loop; later ones only add detours.
    const goalM = wantedM * Math.cbrt(loop.length / (stopCount - 1));
    const options = [...metres.keys()]
      .filter((stop) => !loop.includes(stop))
      .map((stop) => ({ stop, order: bestOrder(metres, [...loop, stop], true) }))
      .map((option) => ({ ...option, lengthM: costOfOrder(metres, option.order, true) }))
      .filter(({ lengthM }) => lengthM <= longestM);
    if (options.length === 0) break;
    loop = cheapest(
      options,
      ({ stop, lengthM }) =>
        Math.abs(lengthM - goalM) - (hasStory[stop] ? STORY_WORTH * wantedM : 0),
    ).order;
  }
  return loop;
}

/** The stop whose removal shortens the loop most. The first stop is where the bikes are, so it stays. */
export function stopToDrop(metres: CostMatrix): number {
  const stops = [...metres.keys()];
  const without = (dropped: number) => stops.filter((stop) => stop !== dropped);
  return cheapest(stops.slice(1), (stop) => costOfOrder(metres, without(stop), true));
}
