import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueLoaded } from '@/components/catalogue/CatalogueLoaded';
import { WineryPicker } from '@/components/catalogue/WineryPicker';
import { MatchingDepartures } from '@/components/marketplace/MatchingDepartures';
import { DownloadAheadButton } from '@/components/player/DownloadAheadButton';
import { Itinerary } from '@/components/tours/Itinerary';
import { RouteMap } from '@/components/tours/RouteMap';
import { RouteFailure, RouteNotices } from '@/components/tours/RouteNotices';
import { RouteTotals } from '@/components/tours/RouteTotals';
import { TourOptions } from '@/components/tours/TourOptions';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Inline } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { exceedsBikeLoopLimit, MAX_STOPS, MIN_STOPS } from '@/core/tours/rules';
import { useBuilder, type Builder } from '@/hooks/useBuilder';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useOptimiseOrder } from '@/hooks/useOptimiseOrder';
import { useLeaveBuilder } from '@/hooks/useTourLaunch';
import { addStop } from '@/stores/draft';

export default function TourBuilder() {
  const { t } = useTranslation();
  const builder = useBuilder();
  const { wineryById } = useCatalogue();
  const [isPicking, setIsPicking] = useState(false);
  const { plan, draft } = builder;
  const { stopIds } = draft;
  const pick = { label: t('tours.builder.addStop'), onPress: () => setIsPicking(true) };
  const hasStops = stopIds.length > 0;

  return (
    <Screen
      title={t('tours.builder.title')}
      scroll={false}
      footer={hasStops && <StartButtons builder={builder} />}
    >
      {hasStops ? (
        <CatalogueLoaded inset>
          <Itinerary
            builder={builder}
            above={<Overview builder={builder} />}
            below={
              <>
                {stopIds.length < MAX_STOPS && <Button kind="secondary" icon="add" {...pick} />}
                {plan && <DownloadAheadButton plan={plan} />}
                {plan?.roads === 'simplified' && (
                  <Banner tone="neutral" message={t('tours.notices.simplified')} />
                )}
                <MatchingDepartures stopIds={stopIds} />
              </>
            }
          />
        </CatalogueLoaded>
      ) : (
        <EmptyState
          icon="route"
          title={t('tours.builder.emptyTitle')}
          message={t('tours.builder.empty')}
          action={{ label: t('tours.builder.toMap'), onPress: () => router.dismissTo('/') }}
          quietAction={pick}
        />
      )}
      <WineryPicker
        visible={isPicking}
        title={pick.label}
        near={wineryById.get(stopIds.at(-1) ?? '')}
        filter={({ id, routable }) => routable && !stopIds.includes(id)}
        onPick={({ id }) => addStop(id)}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
}

function Overview({ builder }: { builder: Builder }) {
  const { t } = useTranslation();
  const { optimise, isOptimising } = useOptimiseOrder();
  const { plan, shownPlan, failure, retry, stops } = builder;
  const needsMore = stops.length < MIN_STOPS;
  const optimising = {
    label: t('tours.optimise.label'),
    onPress: () => plan && !isOptimising && optimise(plan),
  };
  return (
    <>
      {needsMore && <Banner message={t('tours.builder.needsMore')} />}
      {failure && <RouteFailure error={failure} onRetry={retry} />}
      {!needsMore && !failure && !shownPlan && <Skeleton rows={1} height={296} />}
      {shownPlan && (
        <>
          <RouteMap stops={shownPlan.stops} legs={shownPlan.legs} />
          <RouteTotals plan={shownPlan} />
          <RouteNotices plan={shownPlan} />
        </>
      )}
      <TourOptions builder={builder} />
      <Section
        title={t('tours.builder.route')}
        action={stops.length > MIN_STOPS ? optimising : undefined}
      />
    </>
  );
}

function StartButtons({ builder: { plan, draft } }: { builder: Builder }) {
  const { t } = useTranslation();
  const { preview, start, isStarting } = useLeaveBuilder();
  return (
    <Inline>
      <Button
        grow
        kind="secondary"
        icon="story"
        label={t(`tours.builder.preview.${draft.mode}`)}
        disabled={!plan}
        onPress={() => plan && preview(plan)}
      />
      <Button
        grow
        icon="play"
        label={t('tours.builder.start')}
        disabled={!plan || exceedsBikeLoopLimit(plan)}
        busy={isStarting}
        onPress={start}
      />
    </Inline>
  );
}
