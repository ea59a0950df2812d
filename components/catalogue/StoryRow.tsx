import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import type { LockedStory } from '@/core/api/catalogue';
import type { NarrationClip } from '@/core/api/tours';
import { dotted, formatDuration } from '@/i18n/formats';
import { listenTo, stopListening, useListening } from '@/stores/listening';

const LOOKS = {
  play: { icon: 'play', fill: colors.wine, ink: 'onBrand' },
  stop: { icon: 'stop', fill: colors.wine, ink: 'onBrand' },
  locked: { icon: 'lock', fill: colors.goldWash, ink: 'goldText' },
} as const;

/** Plays a story for as long as the row is on screen. A locked one leads to membership. */
export function StoryRow({ story }: { story: NarrationClip | LockedStory }) {
  const { t } = useTranslation();
  const { id, title, topic, durationS } = story;
  const clip = 'audioUrl' in story ? story : undefined;
  const isPlaying = useListening(({ clipId }) => clipId === id);
  const action = !clip ? 'locked' : isPlaying ? 'stop' : 'play';
  const { icon, fill, ink } = LOOKS[action];

  useFocusEffect(
    useCallback(() => () => useListening.getState().clipId === id && stopListening(), [id]),
  );

  function press() {
    if (!clip) router.push('/membership');
    else if (isPlaying) stopListening();
    else listenTo(clip);
  }

  const voice = clip ? clip.narratorRole : t('explore.story.members');
  return (
    <Touchable
      aria-label={t(`explore.story.${action}`, { title })}
      style={styles.row}
      onPress={press}
    >
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} color={ink} size={24} />
      </View>
      <Column grow gap="xxs">
        <Text variant="name">{title}</Text>
        <Text variant="caption">
          {dotted([t(`explore.story.topics.${topic}`), formatDuration(durationS), voice])}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
