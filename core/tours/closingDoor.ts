import { openingAt } from '@/core/catalogue/hours';
import { planDay, type Day } from '@/core/tours/dayPlan';

type ClosingDoor = {
  stopId: string;
  closesAt: string | null;
  /** Going there next would still find it open. */
  canSwap: boolean;
};

/** The first coming stop that will be closed on arrival. `secondsTo` is the time to go straight to a stop. */
export function findClosingDoor(
  day: Day,
  secondsTo: (stopId: string) => number,
): ClosingDoor | undefined {
  const index = planDay(day).visits.findIndex(({ opening }) => opening.state === 'closed');
  const stop = day.stops[index];
  if (!stop) return undefined;
  const now = openingAt(stop.schedule, stop.timeZone, day.startAt);
  const [direct] = planDay({
    ...day,
    stops: [stop],
    legs: [{ toId: stop.id, durationS: secondsTo(stop.id) }],
  }).visits;
  return {
    stopId: stop.id,
    closesAt: now.state === 'open' ? now.closesAt : null,
    canSwap: index > 0 && direct?.opening.state === 'open',
  };
}
