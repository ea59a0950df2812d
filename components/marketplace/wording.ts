import type { Departure } from '@/core/api/marketplace';
import { addDays, localDate } from '@/core/time/zones';
import { t } from '@/i18n';
import { formatMoment } from '@/i18n/formats';

/** "tomorrow 10:00", on the clocks of the tour's region. */
export function describeStart(
  { date, startsAt }: Departure,
  timeZone: string,
  now: string,
): string {
  const today = localDate(now, timeZone);
  const time = formatMoment(startsAt, 'time', timeZone);
  if (date === today) return t('marketplace.today', { time });
  if (date === addDays(today, 1)) return t('marketplace.tomorrow', { time });
  return formatMoment(startsAt, 'dayTime', timeZone);
}
