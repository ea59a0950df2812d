import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { colors, radius, size } from '@/constants/theme';
import type { Episode } from '@/core/api/podcasts';
import { dotted, formatDuration } from '@/i18n/formats';
import { pauseEpisode, playEpisode, skipBy, usePodcast, usePositions } from '@/stores/podcast';

const SKIP_S = 15;

export function EpisodeCard({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { id, title, description, regionName, durationS, locked } = episode;
  const positionS = usePositions((positions) => positions[id] ?? 0);
  const phase = usePodcast((now) => (now.episodeId === id ? now.phase : 'idle'));
  const failure = usePodcast((now) => (now.episodeId === id ? now.failure : undefined));
  const time = formatDuration(Math.max(0, durationS - positionS));
  const length = positionS > 0 ? t('podcasts.left', { time }) : time;

  return (
    <Card>
      <Inline gap="md">
        <MainButton episode={episode} isOn={phase === 'playing' || phase === 'loading'} />
        <Column grow gap="xxs" align="flex-start">
          <Text variant="name">{title}</Text>
          <Text variant="caption">{dotted([regionName, length])}</Text>
          {locked && <Tag label={t('podcasts.members')} tone="gold" icon="crown" />}
        </Column>
      </Inline>
      {description ? <Text variant="secondary">{description}</Text> : null}
      {(positionS > 0 || phase !== 'idle') && (
        <ProgressBar label={t('podcasts.progress')} fraction={positionS / durationS} />
      )}
      {(phase === 'playing' || phase === 'paused') && (
        <Inline wrap>
          <Button
            compact
            grow
            kind="secondary"
            icon={['gobackward', 'replay']}
            label={t('podcasts.back', { seconds: SKIP_S })}
            onPress={() => skipBy(episode, -SKIP_S)}
          />
          <Button
            compact
            grow
            kind="secondary"
            icon={['goforward', 'forward_media']}
            label={t('podcasts.forward', { seconds: SKIP_S })}
            onPress={() => skipBy(episode, SKIP_S)}
          />
        </Inline>
      )}
      {failure && <Banner tone="caution" message={failure} />}
    </Card>
  );
}

function MainButton({ episode, isOn }: { episode: Episode; isOn: boolean }) {
  const { t } = useTranslation();
  const { title } = episode;
  if (episode.locked && !isOn) {
    return (
      <IconButton
        icon="lock"
        color="goldText"
        label={t('podcasts.unlock', { title })}
        onPress={() => router.push('/membership?reason=podcast')}
        style={[styles.main, styles.locked]}
      />
    );
  }
  const action = isOn ? 'pause' : 'play';
  return (
    <IconButton
      icon={action}
      color="onBrand"
      label={t(`podcasts.${action}`, { title })}
      onPress={isOn ? pauseEpisode : () => playEpisode(episode)}
      style={styles.main}
    />
  );
}

const styles = StyleSheet.create({
  main: {
    width: size.control,
    height: size.control,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  locked: { backgroundColor: colors.goldWash },
});
