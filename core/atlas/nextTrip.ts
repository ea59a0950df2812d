import type { Winery } from '@/core/api/catalogue';
import {
  DAYS_A_WEEK,
  hoursOnDay,
  localClock,
  wallTime,
  type LocalClock,
} from '@/core/catalogue/hours';
import { metresBetween, type Position } from '@/core/geo/distance';
import type { Moment } from '@/core/time/zones';
import { MIN_STOPS } from '@/core/tours/rules';

const STOPS_IN_A_DAY = 5;
const LONGEST_HOP_M = 30_000;
const FIRST_TASTING_MINUTE = 10 * 60;
const LATEST_START_MINUTE = 14 * 60;
const SHORTEST_VISIT_MINUTES = 60;

type Door = Pick<Winery, 'id' | 'lat' | 'lng' | 'schedule' | 'routable'>;

type Traveller = { visitedIds: ReadonlySet<string>; savedIds: ReadonlySet<string> };

/** `startTime` is HH:mm at the first stop. It is unset where the trip can begin now. */
export type NextTrip = { stopIds: string[]; day: string; startTime?: string };

/**
 * A day's worth of a region's unvisited doors, close together, for the first day on which enough
 * of them are not known to be closed. It grows from a saved winery where there is one.
 */
export function planNextTrip(
  wineries: readonly Door[],
  timeZone: string,
  { visitedIds, savedIds }: Traveller,
  now: Moment,
): NextTrip | undefined {
  const unvisited = wineries.filter(({ id, routable }) => routable && !visitedIds.has(id));
  const clock = localClock(now, timeZone);
  for (let ahead = clock.minute > LATEST_START_MINUTE ? 1 : 0; ahead <= DAYS_A_WEEK; ahead++) {
    const minute = Math.max(FIRST_TASTING_MINUTE, ahead === 0 ? clock.minute : 0);
    const doors = unvisited.filter((door) => mayBeOpen(door, { day: clock.day + ahead, minute }));
    const starts = [
      ...doors.filter(({ id }) => savedIds.has(id)),
      ...byDistance(doors, middleOf(doors)),
    ];
    for (const start of starts) {
      const stopIds = chainFrom(start, doors);
      if (stopIds.length < MIN_STOPS) continue;
      const isNow = ahead === 0 && minute === clock.minute;
      const begins = wallTime({ day: clock.day + ahead, minute });
      return {
        stopIds,
        day: begins.format('YYYY-MM-DD'),
        startTime: isNow ? undefined : begins.format('HH:mm'),
      };
    }
  }
  return undefined;
}

function mayBeOpen({ schedule }: Door, { day, minute }: LocalClock): boolean {
  const hours = hoursOnDay(schedule, day);
  return (
    !hours || hours.unsure || hours.open.some(([, to]) => to >= minute + SHORTEST_VISIT_MINUTES)
  );
}

function chainFrom(start: Door, doors: readonly Door[]): string[] {
  const stopIds = [start.id];
  for (let last = start; stopIds.length < STOPS_IN_A_DAY;) {
    const next = byDistance(doors, last).find(({ id }) => !stopIds.includes(id));
    if (!next || metresBetween(last, next) > LONGEST_HOP_M) break;
    stopIds.push(next.id);
    last = next;
  }
  return stopIds;
}

function byDistance(doors: readonly Door[], from: Position): Door[] {
  return doors
    .map((door) => ({ door, distanceM: metresBetween(from, door) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ door }) => door);
}

/** The median, which one far-flung winery cannot drag away from the rest. */
function middleOf(doors: readonly Door[]): Position {
  const median = (axis: keyof Position) =>
    doors.map((door) => door[axis]).sort((a, b) => a - b)[doors.length >> 1] ?? 0;
  return { lat: median('lat'), lng: median('lng') };
}
