import dayjs from 'dayjs';

import { DAY_MS, instantAt, MINUTE_MS, wallClock, type Moment } from '@/core/time/zones';

export const MINUTES_A_DAY = DAY_MS / MINUTE_MS;
export const DAYS_A_WEEK = 7;

/** `open` holds [from, to) in minutes after midnight. `unsure`: the rest may be by appointment. */
export type DayHours = { open: [number, number][]; unsure: boolean };

/**
 * Opening hours worked out by the server. Each digit of `pattern`, in base 36, picks one of `days`
 * for one day, counted from `firstDay` (days since 1970). A pattern of seven repeats for ever;
 * outside a longer one nothing is known.
 */
export type Schedule = { firstDay: number; pattern: string; days: DayHours[] };

type OpenState = 'open' | 'closed' | 'unknown';

/** The instants are ISO strings, or null where nothing changes within a week. */
export type Opening =
  | { state: 'open'; closesAt: string | null }
  | { state: 'closed'; opensAt: string | null }
  | { state: 'unknown' };

/** A wall clock, read once and then held against many schedules. */
export type LocalClock = { day: number; minute: number };

export const PATTERN_BASE = 36;

export function localClock(moment: Moment, timeZone: string): LocalClock {
  const wall = wallClock(moment, timeZone).valueOf();
  return { day: Math.floor(wall / DAY_MS), minute: Math.floor((wall % DAY_MS) / MINUTE_MS) };
}

export function hoursOnDay(schedule: Schedule | null, day: number): DayHours | undefined {
  if (!schedule) return undefined;
  const { firstDay, pattern, days } = schedule;
  const offset = day - firstDay;
  const digit = pattern.length === DAYS_A_WEEK ? pattern.at(offset % DAYS_A_WEEK) : pattern[offset];
  return digit === undefined ? undefined : days[parseInt(digit, PATTERN_BASE)];
}

export function stateOnClock(schedule: Schedule | null, { day, minute }: LocalClock): OpenState {
  const hours = hoursOnDay(schedule, day);
  if (hours?.open.some(([from, to]) => from <= minute && minute < to)) return 'open';
  return !hours || hours.unsure ? 'unknown' : 'closed';
}

/** Whether a winery is open at `moment` by the clocks of its own zone, and when that changes. */
export function openingAt(schedule: Schedule | null, timeZone: string, moment: Moment): Opening {
  const now = localClock(moment, timeZone);
  const state = stateOnClock(schedule, now);
  if (state === 'unknown') return { state };
  const change = nextChange(schedule, now, state);
  const changesAt = change && instantOf(change, timeZone);
  if (state === 'open') return { state, closesAt: changesAt };
  const opensThen = change && stateOnClock(schedule, change) === 'open';
  return { state, opensAt: opensThen ? changesAt : null };
}

/** A day and minute as a wall-clock value, for formatting. */
export function wallTime({ day, minute }: LocalClock): dayjs.Dayjs {
  return dayjs.utc(day * DAY_MS + minute * MINUTE_MS);
}

function nextChange(schedule: Schedule | null, now: LocalClock, state: OpenState) {
  for (let day = now.day; day <= now.day + DAYS_A_WEEK; day++) {
    const edges = [0, ...(hoursOnDay(schedule, day)?.open.flat() ?? [])];
    const minute = edges.find(
      (edge) =>
        edge < MINUTES_A_DAY &&
        (day > now.day || edge > now.minute) &&
        stateOnClock(schedule, { day, minute: edge }) !== state,
    );
    if (minute !== undefined) return { day, minute };
  }
  return null;
}

function instantOf(clock: LocalClock, timeZone: string): string {
  const wall = wallTime(clock);
  return instantAt(wall.format('YYYY-MM-DD'), wall.format('HH:mm'), timeZone).toISOString();
}
