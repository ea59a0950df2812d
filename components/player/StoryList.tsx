import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoryRow } from '@/components/catalogue/StoryRow';
import { TranscriptSheet } from '@/components/player/TranscriptSheet';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import type { NarrationClip } from '@/core/api/tours';

export function StoryList({ title, clips }: { title: string; clips: NarrationClip[] }) {
  const { t } = useTranslation();
  const [reading, setReading] = useState<NarrationClip>();
  if (clips.length === 0) return null;
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {clips.map((clip) => (
          <Inline key={clip.id}>
            <Column grow>
              <StoryRow story={clip} />
            </Column>
            <IconButton
              icon="transcript"
              label={t('player.story.transcriptOf', { title: clip.title })}
              onPress={() => setReading(clip)}
            />
          </Inline>
        ))}
      </Card>
      {reading && <TranscriptSheet clip={reading} onClose={() => setReading(undefined)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.card } });
