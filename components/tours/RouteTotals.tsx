import { useTranslation } from 'react-i18next';

import { Inline } from '@/components/ui/Layout';
import { StatTile } from '@/components/ui/StatTile';
import type { TourPlan } from '@/core/api/tours';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { formatDuration } from '@/i18n/formats';

export function RouteTotals({ plan }: { plan: TourPlan }) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const storyS = plan.clips.reduce((sum, clip) => sum + clip.durationS, 0);
  return (
    <Inline align="stretch">
      <StatTile
        small
        value={distance(plan.totalDistanceM, Math.ceil)}
        label={t('tours.builder.distance')}
      />
      <StatTile
        small
        value={formatDuration(plan.totalDurationS)}
        label={t('tours.builder.travel')}
      />
      <StatTile
        small
        tone="gold"
        value={formatDuration(storyS)}
        label={t('tours.builder.stories', { count: plan.clips.length })}
      />
    </Inline>
  );
}
