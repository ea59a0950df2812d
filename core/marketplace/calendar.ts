import dayjs from 'dayjs';

import type { Departure } from '@/core/api/marketplace';

const WEEK = 7;

/** The month of `date` as weeks from Monday, with null for the days of other months. */
export function weeksOf(date: string): (string | null)[][] {
  const first = dayjs(date).startOf('month');
  const lead = (first.day() + WEEK - 1) % WEEK;
  return Array.from({ length: Math.ceil((lead + first.daysInMonth()) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => {
      const day = first.add(week * WEEK + weekday - lead, 'day');
      return day.month() === first.month() ? day.format('YYYY-MM-DD') : null;
    }),
  );
}

/** A party travels together, so a day offers the seats of its emptiest departure, not their sum. */
export function mostSeatsByDay(departures: Departure[]): Map<string, number> {
  const seats = new Map<string, number>();
  for (const { date, seatsLeft } of departures)
    seats.set(date, Math.max(seatsLeft, seats.get(date) ?? 0));
  return seats;
}
