import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FooterChips } from '@/components/atlas/FooterChips';
import { Chip } from '@/components/ui/Chip';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { HEAT_PERIODS, type AdvancedHeatmap } from '@/hooks/useAdvancedHeatmap';
import { describeFailure, dotted } from '@/i18n/formats';

/** A member's time filters, or for a free user what they would give. */
export function HeatmapControls({ isMember, period, setPeriod, data, error }: AdvancedHeatmap) {
  const { t } = useTranslation();
  if (!isMember) {
    return (
      <RowGroup>
        <Row
          icon="crown"
          tone="gold"
          title={t('atlas.heatmap.offerTitle')}
          detail={t('atlas.heatmap.offer')}
          onPress={() => router.push('/membership')}
        />
      </RowGroup>
    );
  }

  const densities = data?.regions.map(({ name, checkIns: count }) =>
    t('atlas.heatmap.region', { name, count }),
  );
  const summary = densities ? dotted(densities) || t('atlas.heatmap.none') : t('common.loading');
  return (
    <>
      <FooterChips>
        {HEAT_PERIODS.map((option) => (
          <Chip
            key={option}
            label={t(`atlas.heatmap.periods.${option}`)}
            selected={option === period}
            onPress={() => setPeriod(option)}
          />
        ))}
      </FooterChips>
      <Text
        variant="caption"
        color={error ? 'danger' : 'textSoft'}
        numberOfLines={2}
        aria-live="polite"
      >
        {error ? describeFailure(error) : summary}
      </Text>
    </>
  );
}
