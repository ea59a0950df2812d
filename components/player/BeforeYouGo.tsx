import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchingDepartures } from '@/components/marketplace/MatchingDepartures';
import { LocationNotice } from '@/components/player/LocationNotice';
import { describeObstacle } from '@/components/player/obstacles';
import { RouteNotices } from '@/components/tours/RouteNotices';
import { RouteTotals } from '@/components/tours/RouteTotals';
import { StartsLeft } from '@/components/tours/StartsLeft';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { TourPlan } from '@/core/api/tours';
import { exceedsBikeLoopLimit } from '@/core/tours/rules';
import { useTourLaunch } from '@/hooks/useTourLaunch';
import { formatBytes } from '@/i18n/formats';
import { speak } from '@/services/speech';
import { useLocation } from '@/stores/location';
import { usePreferences } from '@/stores/preferences';

const DRIVERS = { drive: ['sober', 'self', 'guided'], bike: ['rider', 'guided'] } as const;
const DRIVER_ICONS = { sober: 'people', self: 'car', rider: 'bike', guided: 'bus' } as const;

export function BeforeYouGo({ plan }: { plan: TourPlan }) {
  const { t } = useTranslation();
  const [driver, setDriver] = useState<keyof typeof DRIVER_ICONS>();
  const { ducking } = usePreferences();
  const lacksLocation = useLocation(
    ({ access }) => access === 'denied' || access === 'approximate',
  );
  const { download, launch, isLaunching, failure } = useTourLaunch(plan);
  const canStart =
    driver !== undefined && driver !== 'guided' && !lacksLocation && !exceedsBikeLoopLimit(plan);

  const footer = (
    <>
      {failure && <Banner tone="danger" message={describeObstacle(failure)} />}
      {download.isDownloading && (
        <ProgressBar label={t('player.download.busy')} fraction={download.share} />
      )}
      <Button
        icon="play"
        label={t(failure ? 'common.retry' : 'player.start.go')}
        busy={isLaunching}
        disabled={!canStart}
        onPress={launch}
      />
      <StartsLeft />
    </>
  );
  return (
    <Screen title={t('player.start.title')} footer={footer}>
      <RouteTotals plan={plan} />
      {lacksLocation && <LocationNotice />}
      <RouteNotices plan={plan} />
      <Section title={t(`player.start.whoDrives.${plan.mode}`)}>
        <RowGroup>
          {DRIVERS[plan.mode].map((choice) => (
            <Row
              key={choice}
              icon={DRIVER_ICONS[choice]}
              title={t(`player.start.drivers.${choice}`)}
              selected={driver === choice}
              onPress={() => setDriver(choice)}
            />
          ))}
        </RowGroup>
        {driver === 'guided' && <MatchingDepartures stopIds={plan.stopIds} />}
        {driver === 'guided' && (
          <Button
            kind="secondary"
            label={t('player.start.allGuided')}
            onPress={() => router.dismissTo('/tours?kind=guided')}
          />
        )}
      </Section>
      <Section title={t('player.start.ready')}>
        <RowGroup>
          <Row
            icon="sound"
            title={t('player.start.soundCheck')}
            detail={t('player.start.soundCheckDetail')}
            onPress={() => speak(t('player.spoken.soundCheck'), ducking, () => {})}
          />
          <Row
            icon={download.missingBytes === 0 ? 'checked' : 'download'}
            title={t('player.download.title')}
            detail={
              download.missingBytes === 0
                ? t('player.download.done')
                : t('player.download.detail', { size: formatBytes(download.missingBytes ?? 0) })
            }
          />
        </RowGroup>
        {!lacksLocation && <LocationNotice />}
      </Section>
    </Screen>
  );
}
