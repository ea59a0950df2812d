import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Winery } from '@/core/api/catalogue';
import {
  DAYS_A_WEEK,
  hoursOnDay,
  localClock,
  MINUTES_A_DAY,
  wallTime,
} from '@/core/catalogue/hours';
import { formatMoment } from '@/i18n/formats';

type WeekHoursProps = { winery: Winery; timeZone: string; now: number };

/** The next seven days; or the hours as they were written, where they are not understood. */
export function WeekHours({ winery: { schedule, hours }, timeZone, now }: WeekHoursProps) {
  const { t } = useTranslation();
  const today = localClock(now, timeZone).day;
  const days = Array.from({ length: DAYS_A_WEEK }, (_, ahead) => today + ahead);
  const wall = (day: number, minute: number, style: 'time' | 'weekday') =>
    formatMoment(wallTime({ day, minute }).valueOf(), style, 'UTC');

  function describe(day: number): string {
    const { open = [], unsure = true } = hoursOnDay(schedule, day) ?? {};
    const spans = open
      .map(([from, to]) =>
        to - from === MINUTES_A_DAY
          ? t('explore.hours.allDay')
          : `${wall(day, from, 'time')} – ${wall(day, to, 'time')}`,
      )
      .join(', ');
    if (!unsure) return spans || t('explore.hours.closed');
    return spans ? t('explore.hours.orAsk', { spans }) : t('explore.hours.ask');
  }

  const isInDoubt = days.some((day) => hoursOnDay(schedule, day)?.unsure ?? true);
  return (
    <Card>
      {schedule &&
        days.map((day) => {
          const variant = day === today ? 'strong' : 'secondary';
          return (
            <Inline key={day} accessible spread wrap>
              <Text variant={variant}>
                {day === today ? t('explore.hours.today') : wall(day, 0, 'weekday')}
              </Text>
              <Text variant={variant}>{describe(day)}</Text>
            </Inline>
          );
        })}
      {hours && isInDoubt ? <Text>{t('explore.hours.asWritten', { hours })}</Text> : null}
      <Text variant="caption">
        {schedule
          ? t('explore.hours.localTime', { time: formatMoment(now, 'time', timeZone) })
          : t('explore.hours.checkAhead')}
      </Text>
    </Card>
  );
}
