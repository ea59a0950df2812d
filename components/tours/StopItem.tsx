import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { LegItem } from '@/components/tours/LegItem';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { Touchable } from '@/components/ui/Touchable';
import { colors, floatingShadow, radius, size, space, type ColorName } from '@/constants/theme';
import { localDate } from '@/core/time/zones';
import type { Visit } from '@/core/tours/dayPlan';
import type { BuilderStop } from '@/hooks/useBuilder';
import { t as translate } from '@/i18n';
import { formatMoment } from '@/i18n/formats';

type StopItemProps = { stop: BuilderStop; number: number; isLast: boolean; onPress: () => void };

export function StopItem({
  stop: { name, leg, visit, timeZone },
  number,
  isLast,
  onPress,
}: StopItemProps) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const isDragged = useIsActive();
  const door = visit && describeDoor(visit, timeZone);
  const times =
    visit &&
    [visit.arriveAt, visit.leaveAt].map((at) => formatMoment(at, 'time', timeZone)).join(' – ');
  const label = [t('tours.builder.stopLabel', { number, name }), times, door?.text]
    .filter(Boolean)
    .join('. ');
  return (
    <View style={styles.item}>
      {leg && <LegItem leg={leg} />}
      <TimelineItem number={number} isLast={isLast}>
        <View
          testID={isDragged ? 'dragged-stop' : undefined}
          style={[styles.card, isDragged && styles.lifted]}
        >
          <Touchable aria-label={label} onPress={onPress} style={styles.words}>
            <Text variant="name">{name}</Text>
            {door && (
              <>
                <Text variant="caption">{times}</Text>
                <Text variant="caption" color={door.color}>
                  {door.text}
                </Text>
              </>
            )}
          </Touchable>
          {/* Screen readers and keyboards reorder from the stop's sheet instead. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={drag}
            style={styles.handle}
          >
            <Icon name="drag" color="outline" />
          </Pressable>
        </View>
      </TimelineItem>
    </View>
  );
}

function describeDoor(
  { opening, closesDuringStay, arriveAt }: Visit,
  timeZone: string,
): { text: string; color: ColorName } {
  function when(at: string) {
    const isSameDay = localDate(at, timeZone) === localDate(arriveAt, timeZone);
    return { time: formatMoment(at, isSameDay ? 'time' : 'day', timeZone) };
  }
  if (opening.state === 'unknown')
    return { text: translate('tours.visit.unknown'), color: 'textSoft' };
  if (opening.state === 'closed') {
    const text = opening.opensAt
      ? translate('tours.visit.closedUntil', when(opening.opensAt))
      : translate('tours.visit.closed');
    return { text, color: 'danger' };
  }
  if (!opening.closesAt) return { text: translate('tours.visit.open'), color: 'good' };
  return closesDuringStay
    ? { text: translate('tours.visit.closesDuringStay', when(opening.closesAt)), color: 'caution' }
    : { text: translate('tours.visit.openUntil', when(opening.closesAt)), color: 'good' };
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.gutter, backgroundColor: colors.page },
  card: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.card },
  lifted: { backgroundColor: colors.raised, boxShadow: floatingShadow },
  words: {
    flex: 1,
    minHeight: size.row,
    justifyContent: 'center',
    gap: space.xxs,
    paddingVertical: space.md,
    paddingLeft: space.card,
  },
  handle: { width: size.row, alignItems: 'center', justifyContent: 'center' },
});
