import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInButton } from '@/components/checkIns/CheckInButton';
import { LegCard } from '@/components/player/LegCard';
import { LocationNotice } from '@/components/player/LocationNotice';
import { PacePicker } from '@/components/player/PacePicker';
import { PlayerControls } from '@/components/player/PlayerControls';
import { StopsSheet } from '@/components/player/StopsSheet';
import { StoryCard } from '@/components/player/StoryCard';
import { TourNotices } from '@/components/player/TourNotices';
import { RouteMap } from '@/components/tours/RouteMap';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { nextStop } from '@/core/engine/standing';
import { dispatch } from '@/stores/activeTour/runtime';
import type { ActiveTour } from '@/stores/activeTour/store';
import { confirm } from '@/stores/confirmation';

export function Player({ tour }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  const [showsStops, setShowsStops] = useState(false);
  const { plan, state } = tour;
  return (
    <Screen
      title={t(state.isPreview ? 'player.previewTitle' : 'player.title')}
      right={{ icon: 'list', label: t('player.actions.stops'), onPress: () => setShowsStops(true) }}
      offlineBanner={false}
      footer={<PlayerControls tour={tour} />}
    >
      <Column gap="md">
        <LegCard tour={tour} />
        {!state.isPreview && <TourNotices tour={tour} />}
        <StoryCard tour={tour} />
        {state.isPreview ? <PacePicker /> : <StopActions tour={tour} />}
        <RouteMap stops={plan.stops} legs={state.legs} traveller={state.track?.fix} />
        {!state.isPreview && <LocationNotice />}
      </Column>
      {showsStops && <StopsSheet tour={tour} onClose={() => setShowsStops(false)} />}
    </Screen>
  );
}

function StopActions({ tour: { plan, state } }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  if (state.visit) return <CheckInButton wineryId={state.visit.stopId} />;
  const next = nextStop(plan, state);
  if (!next) return null;
  const { id: stopId, name } = next;

  async function skip() {
    const question = {
      title: t('player.confirm.skipTitle', { name }),
      confirmLabel: t('player.actions.skipStop'),
    };
    if (await confirm(question)) dispatch({ type: 'skipStop', stopId });
  }

  return (
    <Inline>
      <Button
        grow
        kind="secondary"
        icon="pin"
        label={t('player.actions.arrived')}
        onPress={() => dispatch({ type: 'arrived', stopId })}
      />
      <Button
        grow
        kind="secondary"
        icon="skip"
        label={t('player.actions.skipStop')}
        onPress={skip}
      />
    </Inline>
  );
}
