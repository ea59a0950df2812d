import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showObstacle } from '@/components/player/obstacles';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { resumeTour } from '@/stores/activeTour/lifecycle';
import { underWay, useActiveTour } from '@/stores/activeTour/store';
import { describeWhereabouts } from '@/stores/activeTour/wording';

/** The way back to a tour that is under way, or that the phone died under. */
export function ActiveTourStrip() {
  const { t } = useTranslation();
  const isRunning = useActiveTour((store) => store.isRunning);
  const whereabouts = useActiveTour((store) => {
    const tour = underWay(store);
    return tour && !tour.state.isPreview && describeWhereabouts(tour);
  });
  if (!whereabouts) return null;

  function open() {
    if (!isRunning) resumeTour().catch(showObstacle);
    router.push('/tour/player');
  }

  return (
    <Touchable onPress={open} style={styles.strip}>
      <Icon name={isRunning ? 'route' : 'play'} color="onBrand" />
      <Column grow gap="xxs">
        <Text variant="capitals" color="page">
          {t(isRunning ? 'player.active.running' : 'player.active.resume')}
        </Text>
        <Text variant="name" color="onBrand" numberOfLines={1}>
          {whereabouts}
        </Text>
      </Column>
      <Icon name="forward" color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.wine,
  },
});
