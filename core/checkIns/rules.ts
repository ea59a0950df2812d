import { metresBetween, type Position } from '@/core/geo/distance';
import { Refusal } from '@/core/refusal';
import { HOUR_MS, localDate, MINUTE_MS, type Moment } from '@/core/time/zones';

export const FIX_MAX_AGE_MS = MINUTE_MS;

const ACCURACY_ALLOWANCE_M = 100;
const CLOCK_ALLOWANCE_MS = 5 * MINUTE_MS;
// A phone whose clock was reset reports 1970 or 2000.
const EARLIEST_CREDIBLE_TIME = Date.UTC(2001, 0);
const NEXT_DOOR_M = 1000;
const ROAD_M_PER_HOUR = 200_000;
const FLIGHT_M_PER_HOUR = 1_000_000;

export type CheckInFix = Position & { accuracyM: number };
type CellarDoor = Position & { id: string; checkInRadiusM: number };

type Sighting = Position & { at: string };

export type Reach = {
  distanceM: number;
  /** The greatest distance at which this fix may check in. */
  limitM: number;
  inRange: boolean;
};

export function reachOf(winery: CellarDoor, fix: CheckInFix): Reach {
  const distanceM = metresBetween(winery, fix);
  const limitM = winery.checkInRadiusM + Math.min(fix.accuracyM, ACCURACY_ALLOWANCE_M);
  return { distanceM, limitM, inRange: distanceM <= limitM };
}

export function nearestFirst<Winery extends CellarDoor>(
  wineries: readonly Winery[],
  fix: CheckInFix,
): (Reach & { winery: Winery })[] {
  return wineries
    .map((winery) => ({ winery, ...reachOf(winery, fix) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}

/**
 * The calendar day, at the winery, that a check-in counts for. Throws the `Refusal` of the first
 * rule that it breaks. The phone previews with this, and the server decides with it.
 */
export function admitCheckIn(
  attempt: CheckInFix & { at: string },
  winery: CellarDoor & { timeZone: string },
  earlier: readonly { wineryId: string; day: string }[],
  now: Moment,
): string {
  const at = Date.parse(attempt.at);
  if (at > new Date(now).getTime() + CLOCK_ALLOWANCE_MS || at < EARLIEST_CREDIBLE_TIME) {
    throw new Refusal(422, 'wrongClock', "That time cannot be right. Check your phone's clock");
  }
  const { inRange, distanceM, limitM } = reachOf(winery, attempt);
  if (!inRange) throw new Refusal(422, 'tooFarAway', 'Too far away', { distanceM, limitM });

  const day = localDate(at, winery.timeZone);
  if (earlier.some((visit) => visit.wineryId === winery.id && visit.day === day)) {
    throw new Refusal(409, 'alreadyCheckedIn', 'Already checked in today');
  }
  return day;
}

/** Generous on purpose: a fast car for the first hour, and an airliner from then on. */
export function couldTravelBetween(a: Sighting, b: Sighting): boolean {
  const hours = Math.abs(Date.parse(a.at) - Date.parse(b.at)) / HOUR_MS;
  const byRoadM = Math.min(hours, 1) * ROAD_M_PER_HOUR;
  const byAirM = Math.max(hours - 1, 0) * FLIGHT_M_PER_HOUR;
  return metresBetween(a, b) <= NEXT_DOOR_M + byRoadM + byAirM;
}
