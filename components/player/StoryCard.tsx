import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TranscriptSheet } from '@/components/player/TranscriptSheet';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { NarrationClip } from '@/core/api/tours';
import { storyPositionS } from '@/core/engine/standing';
import { dotted } from '@/i18n/formats';
import { dispatch } from '@/stores/activeTour/runtime';
import type { ActiveTour } from '@/stores/activeTour/store';

export function StoryCard({ tour: { plan, state } }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  const [reading, setReading] = useState<NarrationClip>();
  const clip = plan.clips.find(({ id }) => id === state.story?.clipId);
  const status = state.isPaused
    ? 'player.paused'
    : state.story?.status === 'interrupted'
      ? 'player.story.interrupted'
      : 'player.story.playing';

  return (
    <Card fill={clip ? 'goldWash' : 'card'} style={styles.card}>
      {clip ? (
        <>
          <Inline gap="xxs">
            <Column grow gap="xxs" aria-live="polite">
              <Text variant="capitals" color="goldText">
                {t(status)}
              </Text>
              <Text variant="name">{clip.title}</Text>
              <Text variant="caption">{dotted([clip.narratorName, clip.narratorRole])}</Text>
            </Column>
            <IconButton
              icon="transcript"
              label={t('player.story.transcript')}
              onPress={() => setReading(clip)}
            />
            <IconButton
              icon="skip"
              label={t('player.skipStory')}
              onPress={() => dispatch({ type: 'skipStory', clipId: clip.id })}
            />
          </Inline>
          <ProgressBar
            label={t('player.story.progress')}
            fraction={storyPositionS(state) / clip.durationS}
            color="wine"
          />
        </>
      ) : (
        <Inline gap="md">
          <IconDisc name={state.isPaused ? 'pause' : 'story'} tone="gold" size={44} />
          <Text variant="secondary" style={styles.quiet}>
            {t(state.isPaused ? 'player.paused' : 'player.story.quiet')}
          </Text>
        </Inline>
      )}
      {reading && <TranscriptSheet clip={reading} onClose={() => setReading(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // One height for both looks, so that nothing below jumps when a story begins.
  card: { minHeight: 104, justifyContent: 'center' },
  quiet: { flex: 1 },
});
