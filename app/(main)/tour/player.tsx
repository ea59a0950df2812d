import { Redirect, router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Player } from '@/components/player/Player';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, UnderHeader } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { stopPreview } from '@/stores/activeTour/preview';
import { useActiveTour } from '@/stores/activeTour/store';

export default function TourPlayer() {
  const { t } = useTranslation();
  const { tour, isLoaded } = useActiveTour();

  // A real tour carries on without its screen; a preview does not.
  useEffect(() => stopPreview, []);

  if (tour)
    return tour.state.status === 'active' ? (
      <UnderHeader value={null}>
        <Player tour={tour} />
      </UnderHeader>
    ) : (
      <Redirect href={`/tour/summary/${tour.id}`} />
    );
  return (
    <Screen title={t('player.title')}>
      {isLoaded ? (
        <EmptyState
          icon="route"
          title={t('player.none.title')}
          action={{ label: t('player.none.action'), onPress: () => router.dismissTo('/tours') }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
