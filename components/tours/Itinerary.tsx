import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { LegItem } from '@/components/tours/LegItem';
import { StopItem } from '@/components/tours/StopItem';
import { StopSheet } from '@/components/tours/StopSheet';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { size, space } from '@/constants/theme';
import type { Builder } from '@/hooks/useBuilder';
import { formatMoment } from '@/i18n/formats';
import { moveStop } from '@/stores/draft';

/** Only the strip that holds the handles starts a drag; the rest scrolls and swipes back. */
const HANDLE_STRIP = { right: 0, width: size.row + space.gutter };

type ItineraryProps = { builder: Builder; above: ReactNode; below: ReactNode };

/** The day on a rail. It is the page's one scrolling list, so the rest comes as `above` and `below`. */
export function Itinerary({
  builder: { stops, wayBack, draft, startAt, endAt, timeZone },
  above,
  below,
}: ItineraryProps) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const panGesture = useMemo(() => Gesture.Pan().hitSlop(HANDLE_STRIP), []);
  const openStop = stops.find(({ id }) => id === openId);
  return (
    <>
      <ReorderableList
        data={stops}
        keyExtractor={({ id }) => id}
        initialNumToRender={stops.length}
        panGesture={panGesture}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => moveStop(from, to)}
        renderItem={({ item, index }) => (
          <StopItem
            stop={item}
            number={index + 1}
            isLast={index === stops.length - 1 && !wayBack}
            onPress={() => setOpenId(item.id)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.above}>
            <Column gap="md" style={styles.aboveRail}>
              {above}
            </Column>
            {draft.origin && (
              <TimelineItem icon="locate" fill="brand">
                <Waypoint
                  name={t('tours.builder.yourPosition')}
                  time={formatMoment(startAt, 'time', timeZone)}
                />
              </TimelineItem>
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.below}>
            {wayBack && <LegItem leg={wayBack} />}
            {wayBack && endAt && (
              <TimelineItem icon="flag" fill="brand" isLast>
                <Waypoint
                  name={t('tours.builder.backAt', { name: stops[0]?.name ?? '' })}
                  time={formatMoment(endAt, 'time', timeZone)}
                />
              </TimelineItem>
            )}
            <Column gap="gutter">{below}</Column>
          </View>
        }
      />
      {openStop && <StopSheet stop={openStop} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

function Waypoint({ name, time }: { name: string; time: string }) {
  return (
    <View>
      <Text variant="name">{name}</Text>
      <Text variant="caption">{time}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.gutter },
  aboveRail: { paddingTop: space.gutter, paddingBottom: space.md },
  below: { paddingHorizontal: space.gutter, paddingBottom: space.section },
});
