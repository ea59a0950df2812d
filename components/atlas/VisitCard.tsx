import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import type { Visit } from '@/core/atlas/passport';
import { dotted, formatDay } from '@/i18n/formats';

type VisitCardProps = { visit: Visit; isFirstVisit: boolean; isLast: boolean; onPress: () => void };

/** One visit on the timeline's rail. */
export function VisitCard({ visit, isFirstVisit, isLast, onPress }: VisitCardProps) {
  const { t } = useTranslation();
  const { place, day, waiting } = visit;
  return (
    <TimelineItem
      icon={waiting ? 'clock' : 'wine'}
      fill={waiting ? 'outline' : 'wine'}
      isLast={isLast}
    >
      <Card onPress={onPress}>
        <Column gap="xxs">
          <Text variant="name">{place.name}</Text>
          <Text variant="caption">{dotted([place.regionName, formatDay(day, 'day')])}</Text>
        </Column>
        {(waiting || visit.private || !isFirstVisit) && (
          <Inline wrap gap="xs">
            {waiting && <Tag tone="gold" label={t('checkIns.waiting')} />}
            {visit.private && (
              <Tag tone="neutral" icon="hidden" label={t('atlas.timeline.private')} />
            )}
            {!isFirstVisit && <Tag label={t('atlas.timeline.again')} />}
          </Inline>
        )}
      </Card>
    </TimelineItem>
  );
}
