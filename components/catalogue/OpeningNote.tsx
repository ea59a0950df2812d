import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { openingAt, type Opening, type Schedule } from '@/core/catalogue/hours';
import { localDate } from '@/core/time/zones';
import { formatMoment } from '@/i18n/formats';

type OpeningNoteProps = { schedule: Schedule | null; timeZone: string; now: number };

/** "Open until 5:00 pm", by the winery's own clock. */
export function OpeningNote({ schedule, timeZone, now }: OpeningNoteProps) {
  const { t } = useTranslation();
  const opening = openingAt(schedule, timeZone, now);

  function when(moment: string): string {
    const time = formatMoment(moment, 'time', timeZone);
    const isToday = localDate(moment, timeZone) === localDate(now, timeZone);
    return isToday ? time : `${formatMoment(moment, 'weekday', timeZone)} ${time}`;
  }

  return (
    <Text variant="label" color={opening.state === 'open' ? 'good' : 'textSoft'}>
      {describe(opening, when, t)}
    </Text>
  );
}

function describe(opening: Opening, when: (moment: string) => string, t: TFunction): string {
  switch (opening.state) {
    case 'open':
      return opening.closesAt
        ? t('explore.hours.openUntil', { time: when(opening.closesAt) })
        : t('explore.hours.open');
    case 'closed':
      return opening.opensAt
        ? t('explore.hours.closedUntil', { time: when(opening.opensAt) })
        : t('explore.hours.closed');
    case 'unknown':
      return t('explore.hours.unknown');
  }
}
