import { SALES_HORIZON_DAYS } from '@/core/marketplace/rules';
import { addDays, HOUR_MS, instantAt, isoAfter, localDate } from '@/core/time/zones';

export type WeeklyPattern = {
  /** `weekday` counts from Sunday, 0; `time` is HH:mm on the region's clocks. */
  weekly: { weekday: number; time: string }[];
  blackoutDates: string[];
};

function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

/** Every start that the pattern gives from `now` to the end of the sales horizon, in order. */
export function plannedStarts(
  { weekly, blackoutDates }: WeeklyPattern,
  timeZone: string,
  now: string,
): { date: string; startsAt: string }[] {
  const today = localDate(now, timeZone);
  const times = [...weekly].sort((a, b) => a.time.localeCompare(b.time));
  // By instant, because a time that daylight saving skips can fall on another of that day.
  const starts = new Map<string, string>();
  for (let ahead = 0; ahead < SALES_HORIZON_DAYS; ahead++) {
    const date = addDays(today, ahead);
    if (blackoutDates.includes(date)) continue;
    for (const { time } of times.filter(({ weekday }) => weekday === weekdayOf(date))) {
      starts.set(instantAt(date, time, timeZone).toISOString(), date);
    }
  }
  return [...starts].flatMap(([startsAt, date]) => (startsAt > now ? [{ date, startsAt }] : []));
}

export function salesCloseAt(startsAt: string, cutoffHours: number): string {
  return isoAfter(startsAt, -cutoffHours * HOUR_MS);
}
