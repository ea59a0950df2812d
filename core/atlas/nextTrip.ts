import type { Winery } from '@/core/api/catalogue';
import {
  DAYS_A_WEEK,
  localClock,
  stateOnClock,
  wallTime,
  type LocalClock,
} from '@/core/catalogue/hours';
import { metresBetween, type Position } from '@/core/geo/distance';
import type { Moment } from '@/core/time/zones';
import { chainFrom } from '@/core/tours/chain';
import { DEFAULT_STAY_MINUTES } from '@/core/tours/dayPlan';
import { MIN_STOPS } from '@/core/tours/rules';

const STOPS_IN_A_DAY = 5;
const LONGEST_HOP_M = 30_000;
const START_MINUTE = { earliest: 11 * 60, latest: 14 * 60 };
/** A stay and a short drive. The builder then checks each door against the real route. */
const MINUTES_PER_STOP = DEFAULT_STAY_MINUTES + 10;

type Door = Pick<Winery, 'id' | 'lat' | 'lng' | 'schedule' | 'routable'>;

type Traveller = { visitedIds: ReadonlySet<string>; savedIds: ReadonlySet<string> };

/** `startTime` is HH:mm at the first stop. It is unset where the trip can begin now. */
type NextTrip = { stopIds: string[]; day: string; startTime?: string };

/**
 * A day's worth of a region's unvisited doors, close together, for the first time at which enough
 * of them are not known to be closed on arrival. It grows from a saved winery where there is one.
 */
export function planNextTrip(
  wineries: readonly Door[],
  timeZone: string,
  { visitedIds, savedIds }: Traveller,
  now: Moment,
): NextTrip | undefined {
  const doors = wineries.filter(({ id, routable }) => routable && !visitedIds.has(id));
  const starts = [
    ...doors.filter(({ id }) => savedIds.has(id)),
    ...byDistance(doors, middleOf(doors)),
  ];
  const clock = localClock(now, timeZone);
  for (const { day, minute } of startTimesFrom(clock)) {
    const stepCost = (door: Door, hopM: number, taken: readonly Door[]) => {
      const arrival = { day, minute: minute + taken.length * MINUTES_PER_STOP };
      return hopM <= LONGEST_HOP_M && mayBeOpen(door, arrival) ? hopM : Infinity;
    };
    for (const start of starts) {
      const { stopIds } = chainFrom(start, doors, STOPS_IN_A_DAY, stepCost);
      if (stopIds.length < MIN_STOPS) continue;
      const begins = wallTime({ day, minute });
      const isNow = day === clock.day && minute === clock.minute;
      return {
        stopIds,
        day: begins.format('YYYY-MM-DD'),
        startTime: isNow ? undefined : begins.format('HH:mm'),
      };
    }
  }
  return undefined;
}

/** Hour by hour through each day's starting times, for a week. */
function startTimesFrom(now: LocalClock): LocalClock[] {
  const times: LocalClock[] = [];
  for (let day = now.day; day <= now.day + DAYS_A_WEEK; day++) {
    const first = Math.max(START_MINUTE.earliest, day === now.day ? now.minute : 0);
    for (let minute = first; minute <= START_MINUTE.latest; minute += 60)
      times.push({ day, minute });
  }
  return times;
}

function mayBeOpen({ schedule }: Door, { day, minute }: LocalClock): boolean {
  return [minute, minute + DEFAULT_STAY_MINUTES].every(
    (then) => stateOnClock(schedule, { day, minute: then }) !== 'closed',
  );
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
