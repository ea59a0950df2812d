import OpeningHours, { type opening_hours_warning_type } from 'opening_hours';

import {
  DAYS_A_WEEK,
  MINUTES_A_DAY,
  PATTERN_BASE,
  type DayHours,
  type Schedule,
} from '@/core/catalogue/hours';
import { DAY_MS } from '@/core/time/zones';

const MAX_REMEMBERED = 50_000;
/** Hours that change with the season are worked out for this year and the next. */
const SEASONAL_DAYS = 2 * 366;
/** The parser would place the sun by the server's clock, or guess. */
const SUN_TIMES = /sunrise|sunset|dawn|dusk/i;
/** Warnings that mean the parser guessed. */
const GUESSES: opening_hours_warning_type[] = [
  'ambiguous_word',
  'date_past',
  'date_range_past',
  'interpreted_as_year',
  'nothing_useful',
  'vague',
  'without_minutes',
  'year_past',
];
/** "11:00-05:00" parses, but is a slip for five in the afternoon: no cellar door shuts at dawn. */
const UNLIKELY_CLOSING = { from: 3 * 60, to: 9 * 60 };

const remembered = new Map<string, Schedule | null>();

/** Reads OpenStreetMap's `opening_hours` syntax. Null wherever the meaning is in doubt. */
export function scheduleFor(hours: string | null, country: string, now: string): Schedule | null {
  if (!hours) return null;
  const year = new Date(now).getUTCFullYear();
  const key = `${year} ${country} ${hours}`;
  if (!remembered.has(key)) {
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    remembered.set(key, SUN_TIMES.test(hours) ? null : parse(hours, country, year));
  }
  return remembered.get(key) ?? null;
}

function parse(hours: string, country: string, year: number): Schedule | null {
  try {
    const address = { country_code: country.toLowerCase(), state: '' };
    const rules = new OpeningHours(hours, { lat: 0, lon: 0, address });
    if (rules.getStructuredWarnings().some(({ type }) => GUESSES.includes(type))) return null;
    // From New Year's Eve, which it still is in the west when the year turns in UTC.
    const firstDay = Date.UTC(year, 0, 0) / DAY_MS;
    const days = daysOf(rules, firstDay, rules.isWeekStable() ? DAYS_A_WEEK : SEASONAL_DAYS);
    const closings = days.flatMap(({ open }) => open.map(([, to]) => to));
    const { from, to } = UNLIKELY_CLOSING;
    return closings.some((minute) => minute > from && minute <= to) ? null : pack(firstDay, days);
  } catch {
    return null;
  }
}

/** The parser thinks in this process's zone, so its dates are written and read as wall clocks. */
function daysOf(rules: OpeningHours, firstDay: number, count: number): DayHours[] {
  const midnight = (offset: number) => new Date(1970, 0, 1 + firstDay + offset);
  const minutesIn = (date: Date) =>
    (Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS - firstDay) *
      MINUTES_A_DAY +
    date.getHours() * 60 +
    date.getMinutes();

  const days = Array.from({ length: count }, (): DayHours => ({ open: [], unsure: false }));
  for (const [start, end, unsure] of intervalsOf(rules, midnight(0), midnight(count))) {
    const [from, to] = [minutesIn(start), minutesIn(end)];
    for (let index = Math.floor(from / MINUTES_A_DAY); index * MINUTES_A_DAY < to; index++) {
      const [day, dayStart] = [days[index], index * MINUTES_A_DAY];
      if (!day) break;
      if (unsure) day.unsure = true;
      else addSpan(day, Math.max(0, from - dayStart), Math.min(MINUTES_A_DAY, to - dayStart));
    }
  }
  return days;
}

/**
 * The parser fails on the last day of a year whose New Year's Day was observed the day before, as
 * happens in the US. So each New Year's Eve is asked for by itself, and at worst is unsure.
 */
function* intervalsOf(rules: OpeningHours, from: Date, until: Date) {
  for (let start = from; start < until;) {
    const eve = new Date(start.getFullYear(), 11, 31);
    const isEve = start >= eve;
    const next = isEve ? new Date(start.getFullYear() + 1, 0, 1) : eve;
    const end = next < until ? next : until;
    try {
      yield* rules.getOpenIntervals(start, end);
    } catch (error) {
      if (!isEve) throw error;
      yield [start, end, true] as const;
    }
    start = end;
  }
}

function addSpan({ open }: DayHours, from: number, to: number): void {
  const last = open.at(-1);
  if (last?.[1] === from) last[1] = to;
  else open.push([from, to]);
}

function pack(firstDay: number, calendar: DayHours[]): Schedule | null {
  const keys = calendar.map((day) => JSON.stringify(day));
  const distinct = [...new Set(keys)];
  if (distinct.length > PATTERN_BASE) return null;
  return {
    firstDay,
    pattern: keys.map((key) => distinct.indexOf(key).toString(PATTERN_BASE)).join(''),
    days: distinct.map((key): DayHours => JSON.parse(key)),
  };
}
