import type { TourLeg } from '@/core/api/tours';
import { openingAt, type Opening, type Schedule } from '@/core/catalogue/hours';
import { isoAfter, MINUTE_MS, SECOND_MS, type Moment } from '@/core/time/zones';

export const DEFAULT_STAY_MINUTES = 45;
export const STAY_MINUTES = { min: 15, max: 240, step: 15 };

export type DayStop = { id: string; schedule: Schedule | null; timeZone: string };

export type Visit = {
  stopId: string;
  arriveAt: string;
  leaveAt: string;
  /** The door as it will be on arrival. */
  opening: Opening;
  closesDuringStay: boolean;
};

export type Day = {
  /** When the traveller sets out. A stop that no leg leads to is reached at once. */
  startAt: Moment;
  stops: readonly DayStop[];
  legs: readonly Pick<TourLeg, 'toId' | 'durationS'>[];
  stayMinutes: Record<string, number>;
};

/** Walks the day in order. Legs left over, such as a loop's way back, only move `endAt`. */
export function planDay({ startAt, stops, legs, stayMinutes }: Day): {
  visits: Visit[];
  endAt: string;
} {
  const ahead = [...legs];
  let clock = isoAfter(startAt, 0);
  const visits = stops.map(({ id, schedule, timeZone }) => {
    const travelS = ahead[0]?.toId === id ? (ahead.shift()?.durationS ?? 0) : 0;
    const arriveAt = isoAfter(clock, travelS * SECOND_MS);
    const leaveAt = isoAfter(arriveAt, (stayMinutes[id] ?? DEFAULT_STAY_MINUTES) * MINUTE_MS);
    const opening = openingAt(schedule, timeZone, arriveAt);
    const closesDuringStay =
      opening.state === 'open' && opening.closesAt !== null && opening.closesAt < leaveAt;
    clock = leaveAt;
    return { stopId: id, arriveAt, leaveAt, opening, closesDuringStay };
  });
  const wayBackS = ahead.reduce((sum, leg) => sum + leg.durationS, 0);
  return { visits, endAt: isoAfter(clock, wayBackS * SECOND_MS) };
}
