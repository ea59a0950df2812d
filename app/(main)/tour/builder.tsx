import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueLoaded } from '@/components/catalogue/CatalogueLoaded';
import { WineryPicker } from '@/components/catalogue/WineryPicker';
import { MatchingDepartures } from '@/components/marketplace/MatchingDepartures';
import { DownloadAheadButton } from '@/components/player/DownloadAheadButton';
import { Itinerary } from '@/components/tours/Itinerary';
import { RouteOverview } from '@/components/tours/RouteOverview';
import { StartButtons } from '@/components/tours/StartButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { MAX_STOPS } from '@/core/tours/rules';
import { useBuilder } from '@/hooks/useBuilder';
import { useCatalogue } from '@/hooks/useCatalogue';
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
            above={<RouteOverview builder={builder} />}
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
