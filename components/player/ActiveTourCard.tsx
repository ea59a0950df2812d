import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showObstacle } from '@/components/player/obstacles';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { nextStop } from '@/core/engine/standing';
import { resumeTour } from '@/stores/activeTour/lifecycle';
import { underWay, useActiveTour } from '@/stores/activeTour/store';

/** The way back to a tour that is under way. */
export function ActiveTourCard() {
  const { t } = useTranslation();
  const isRunning = useActiveTour((store) => store.isRunning);
  const name = useActiveTour((store) => {
    const tour = underWay(store);
    return tour && !tour.state.isPreview && nextStop(tour.plan, tour.state)?.name;
  });
  if (!name) return null;

  function open() {
    if (!isRunning) resumeTour().catch(showObstacle);
    router.push('/tour/player');
  }

  return (
    <Card fill="wineWash">
      <Text variant="capitals" color="wine">
        {t(isRunning ? 'player.active.running' : 'player.active.stopped')}
      </Text>
      <Text variant="subheading">{t('player.nextNamed', { name })}</Text>
      <Button
        icon="play"
        label={t(isRunning ? 'player.active.open' : 'player.active.resume')}
        onPress={open}
      />
    </Card>
  );
}
