import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { hasFreshFix, isOffRoute } from '@/core/engine/standing';
import { STALE_FIX_MS } from '@/core/engine/tuning';
import { useCatalogue } from '@/hooks/useCatalogue';
import { formatMoment } from '@/i18n/formats';
import { closingDoorAhead } from '@/stores/activeTour/closingDoor';
import { dispatch } from '@/stores/activeTour/runtime';
import { useActiveTour, type ActiveTour } from '@/stores/activeTour/store';

/** What is wrong with a real tour just now. They sit in the page, since nothing may pop up while moving. */
export function TourNotices({ tour }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  const { isRunning, isUnsaved } = useActiveTour();
  const { plan, state } = tour;
  if (!isRunning) return <Banner tone="gold" message={t('player.notices.stopped')} />;
  const hasLostSignal = !hasFreshFix(state) && state.now - state.startedAt > STALE_FIX_MS;
  return (
    <>
      {hasLostSignal && (
        <Banner tone="caution" icon="noLocation" message={t('player.notices.staleGps')} />
      )}
      {isOffRoute(state) && plan.roads === 'full' && !state.visit && (
        <Banner tone="gold" message={t('player.notices.offRoute')} />
      )}
      {isUnsaved && <Banner tone="danger" message={t('player.notices.unsaved')} />}
      <ClosingDoor tour={tour} />
    </>
  );
}

function ClosingDoor({ tour }: { tour: ActiveTour }) {
  const { t } = useTranslation();
  const door = closingDoorAhead(tour, useCatalogue());
  if (!door) return null;
  const { stopId, name, closesAt, timeZone, canSwap } = door;
  const message = closesAt
    ? t('player.notices.closesAt', { name, time: formatMoment(closesAt, 'time', timeZone) })
    : t('player.notices.closed', { name });
  return (
    <Column>
      <Banner tone="caution" icon="clock" message={message} />
      <Inline>
        {canSwap && (
          <Button
            grow
            compact
            label={t('player.actions.goNext')}
            onPress={() => dispatch({ type: 'visitNext', stopId })}
          />
        )}
        <Button
          grow
          compact
          kind="secondary"
          label={t('player.actions.skipNamed', { name })}
          onPress={() => dispatch({ type: 'skipStop', stopId })}
        />
      </Inline>
    </Column>
  );
}
