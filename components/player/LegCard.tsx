import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import {
  currentLeg,
  isOnRoad,
  legTally,
  metresLeft,
  secondsLeft,
  shareOfLegDone,
  stopOf,
} from '@/core/engine/standing';
import { ORIGIN_ID } from '@/core/tours/rules';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { formatDuration } from '@/i18n/formats';
import type { ActiveTour } from '@/stores/activeTour/store';
import { describeTurn } from '@/stores/activeTour/wording';

/** All that a glance needs: where to, and how far. */
export function LegCard({ tour }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const { plan, state } = tour;
  const leg = currentLeg(state);
  const next = stopOf(plan, leg?.toId);
  const here = stopOf(plan, state.visit?.stopId);
  const { legsDone, legCount } = legTally(state);
  const travelling =
    leg?.fromId === ORIGIN_ID
      ? t('player.leg.approach')
      : t('player.leg.number', { number: legsDone + 1, legs: legCount });

  return (
    <Card fill="brand" style={styles.card}>
      <Text variant="capitals" color="onBrandSoft">
        {here ? t('player.leg.arrived') : travelling}
      </Text>
      <Text role="heading" aria-level={2} variant="title" color="onBrand">
        {(here ?? next)?.name}
      </Text>
      {here ? (
        <Text color="onBrandSoft">
          {leg && next
            ? t('player.leg.thenNext', { name: next.name, distance: distance(leg.distanceM) })
            : t('player.leg.lastStop')}
        </Text>
      ) : (
        <WayAhead tour={tour} />
      )}
    </Card>
  );
}

function WayAhead({ tour: { plan, state } }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const leftM = metresLeft(plan, state);
  if (leftM === null) return <Text color="onBrandSoft">{t('player.leg.locating')}</Text>;

  const { alongM } = state.progress;
  const hasTurns = isOnRoad(state) && (plan.roads === 'full' || state.isPreview);
  const turn = hasTurns ? currentLeg(state)?.turns.find(({ atM }) => atM > alongM) : undefined;
  const time = formatDuration(Math.max(60, secondsLeft(plan, state)));
  return (
    <>
      <Inline align="baseline" wrap>
        <Text variant="figure" color="onBrand">
          {distance(leftM)}
        </Text>
        <Text color="onBrandSoft">
          {isOnRoad(state) ? t('player.leg.about', { time }) : t('player.leg.toGo')}
        </Text>
      </Inline>
      {isOnRoad(state) && (
        <ProgressBar
          label={t('player.leg.progress')}
          fraction={shareOfLegDone(plan, state)}
          color="gold"
        />
      )}
      {turn && (
        <Inline>
          <Icon name="directions" size={18} color="gold" />
          <Text variant="secondary" color="onBrandSoft" numberOfLines={2} style={styles.turn}>
            {t('player.leg.turnIn', {
              distance: distance(turn.atM - alongM),
              instruction: describeTurn(turn),
            })}
          </Text>
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 190, justifyContent: 'center', padding: space.lg, borderRadius: radius.hero },
  turn: { flex: 1 },
});
