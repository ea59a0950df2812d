import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VisitCard } from '@/components/atlas/VisitCard';
import { VisitSheet } from '@/components/atlas/VisitSheet';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { space } from '@/constants/theme';
import { timelineOf, type TimelineEntry, type Visit } from '@/core/atlas/passport';
import { formatDay } from '@/i18n/formats';

type TimelineProps = {
  visits: Visit[];
  /** Only so many visits, with no headings, for a place inside a scrolling page. */
  latest?: number;
};

export function Timeline({ visits, latest }: TimelineProps) {
  const [openId, setOpenId] = useState<string>();
  const entries = useMemo(() => {
    const all = timelineOf(visits);
    return latest ? all.filter(({ type }) => type === 'visit').slice(0, latest) : all;
  }, [visits, latest]);
  const opened = visits.find(({ id }) => id === openId);

  function draw(entry: TimelineEntry, index: number) {
    if (entry.type === 'year') {
      return (
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          color="brand"
          centred
          style={styles.year}
        >
          {entry.key}
        </Text>
      );
    }
    if (entry.type === 'month') {
      return (
        <TimelineItem>
          <Text
            role="heading"
            aria-level={3}
            variant="capitals"
            color="goldText"
            style={styles.month}
          >
            {formatDay(`${entry.key}-01`, 'month')}
          </Text>
        </TimelineItem>
      );
    }
    const { key, visit, isFirstVisit } = entry;
    const isLast = index === entries.length - 1;
    return (
      <VisitCard
        key={key}
        visit={visit}
        isFirstVisit={isFirstVisit}
        isLast={isLast}
        onPress={() => setOpenId(key)}
      />
    );
  }

  return (
    <>
      {latest ? (
        <View>{entries.map(draw)}</View>
      ) : (
        <List
          data={entries}
          renderItem={({ item, index }) => draw(item, index)}
          contentContainerStyle={styles.rail}
        />
      )}
      {opened && <VisitSheet visit={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rail: { gap: 0 },
  year: { paddingVertical: space.sm },
  month: { paddingTop: space.sm },
});
