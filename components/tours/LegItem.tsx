import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import type { BuilderLeg } from '@/hooks/useBuilder';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { dotted, formatDuration } from '@/i18n/formats';

/** The stretch of rail between two stops: how far, how long, and the stories on the way. */
export function LegItem({ leg: { distanceM, durationS, clips } }: { leg: BuilderLeg }) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const length = formatDuration(clips.reduce((sum, clip) => sum + clip.durationS, 0));
  const stories = t('tours.builder.legStories', {
    stories: t('tours.builder.stories', { count: clips.length }),
    length,
  });
  return (
    <TimelineItem>
      <Column gap="xs">
        <Text variant="label" color="textSoft">
          {dotted([distance(distanceM), formatDuration(durationS), clips.length > 0 && stories])}
        </Text>
        {clips.map(({ id, title }) => (
          <Inline key={id}>
            <Icon name="story" size={15} color="goldText" />
            <Text variant="caption" style={styles.title}>
              {title}
            </Text>
          </Inline>
        ))}
      </Column>
    </TimelineItem>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
