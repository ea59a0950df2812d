import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Moment = Date | string | number;

// dayjs's own timezone plugin builds a formatter on every call and misreads Hermes's date strings.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formatters.set(key, formatter);
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(formatterFor(name));
  } catch {
    return false;
  }
}

/** What the clocks in `timeZone` show at `moment`: for formatting and calendar sums, not an instant. */
export function wallClock(moment: Moment, timeZone: string): dayjs.Dayjs {
  const fields = formatterFor(timeZone).format(new Date(moment)).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour, minute, second] = fields.map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, day, hour, minute, second));
}

/** The calendar day in `timeZone`, as YYYY-MM-DD. */
export function localDate(moment: Moment, timeZone: string): string {
  return wallClock(moment, timeZone).format('YYYY-MM-DD');
}

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, 'day').format('YYYY-MM-DD');
}

/**
 * The instant at which clocks in `timeZone` show `date` and `time` (HH:mm). A time that occurs
 * twice is its first occurrence; one that daylight saving skips moves forward by the gap.
 */
export function instantAt(date: string, time: string, timeZone: string): Date {
  const wall = dayjs.utc(`${date}T${time}`).valueOf();
  const withOffsetAt = (moment: number) => wall - (wallClock(moment, timeZone).valueOf() - moment);
  const before = withOffsetAt(wall - DAY_MS);
  const after = withOffsetAt(wall + DAY_MS);
  return new Date(
    [before, after].find((at) => wallClock(at, timeZone).valueOf() === wall) ?? before,
  );
}

/** The calendar month around `moment` in `timeZone`; `end` is the next month's first instant. */
export function monthAround(moment: Moment, timeZone: string): { start: Date; end: Date } {
  const first = wallClock(moment, timeZone).startOf('month');
  const midnightOf = (day: dayjs.Dayjs) => instantAt(day.format('YYYY-MM-DD'), '00:00', timeZone);
  return { start: midnightOf(first), end: midnightOf(first.add(1, 'month')) };
}

export function isoAfter(moment: Moment, milliseconds: number): string {
  return new Date(new Date(moment).getTime() + milliseconds).toISOString();
}

/** For a time from a phone, whose clock may be far out. Answers in UTC, so that instants compare as text. */
export function notAfter(limit: string, moment = limit): string {
  return new Date(Math.max(0, Math.min(Date.parse(limit), Date.parse(moment)))).toISOString();
}
