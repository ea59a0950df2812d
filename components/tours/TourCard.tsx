import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { Tour } from '@/core/api/tours';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { dotted, formatMoment } from '@/i18n/formats';
import { showFailure, showToast } from '@/services/toast';
import { discardDraft, reopenDraft } from '@/stores/draftSync';

const STATUS_TONES = {
  draft: 'neutral',
  active: 'wine',
  completed: 'good',
  abandoned: 'gold',
} as const;

/** A saved draft, which opens in the builder, or a past tour, which opens its summary. */
export function TourCard({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const { wineryById } = useCatalogue();
  const { id, mode, loop, stopIds, status } = tour;
  const [first = '', last = ''] = [stopIds[0], stopIds.at(-1)].map(
    (stopId) => wineryById.get(stopId ?? '')?.name ?? '…',
  );
  const title =
    stopIds.length < 2
      ? first
      : t(loop ? 'tours.home.loopTitle' : 'tours.home.title', { first, last });
  const facts = [
    formatMoment(tour.startedAt ?? tour.updatedAt, 'date'),
    t('tours.stops', { count: stopIds.length }),
    tour.totalDistanceM > 0 && distance(tour.totalDistanceM, Math.ceil),
  ];

  function edit() {
    reopenDraft(tour);
    router.push('/tour/builder');
  }

  function discard() {
    discardDraft(id).then(
      () => showToast(t('tours.home.deleted'), { label: t('common.undo'), onPress: edit }),
      showFailure,
    );
  }

  return (
    <View style={styles.card}>
      <Touchable
        onPress={status === 'draft' ? edit : () => router.push(`/tour/summary/${id}`)}
        style={styles.main}
      >
        <IconDisc name={mode === 'bike' ? 'bike' : 'car'} size={48} />
        <Column grow gap="xs">
          <Text variant="name">{title}</Text>
          <Text variant="caption">{dotted(facts)}</Text>
          <Tag label={t(`tours.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Column>
      </Touchable>
      {status === 'draft' && (
        <IconButton
          icon="delete"
          color="textSoft"
          label={t('tours.home.deleteDraft', { title })}
          onPress={discard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.card },
});
