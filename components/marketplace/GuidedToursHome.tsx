import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionListings } from '@/components/marketplace/RegionListings';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { listGuidedRegions } from '@/core/api/marketplace';
import { useRead } from '@/hooks/useApi';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFeaturedRegion } from '@/hooks/useFeaturedRegion';
import { usePosition } from '@/hooks/usePosition';
import { useUser } from '@/hooks/useUser';
import { useDraft } from '@/stores/draft';

/** Opens on the region that was asked for, else that of the draft tour, else the one that Explore features. */
export function GuidedToursHome() {
  const { t } = useTranslation();
  const { regionId } = useLocalSearchParams<{ regionId?: string }>();
  const { wineryById, regionById } = useCatalogue();
  const { homeCountry } = useUser();
  const draftRegionId = wineryById.get(useDraft((draft) => draft.stopIds[0]) ?? '')?.regionId;
  const featured = useFeaturedRegion(usePosition().position);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Loaded inset read={useRead(listGuidedRegions)}>
      {({ items: regions }) => {
        const region =
          regions.find(({ id }) => id === regionId) ??
          regions.find(({ id }) => id === draftRegionId) ??
          regions.find(({ id }) => id === featured?.id) ??
          regions.find(({ id }) => regionById.get(id)?.country === homeCountry) ??
          regions[0];
        if (!region)
          return (
            <EmptyState
              icon="bus"
              title={t('marketplace.none.title')}
              message={t('marketplace.none.message')}
            />
          );
        return (
          <>
            <RegionListings
              key={region.id}
              regionId={region.id}
              regionChip={
                <Chip
                  icon="pin"
                  trailingIcon="down"
                  label={region.name}
                  aria-label={`${t('marketplace.filters.region')}: ${region.name}`}
                  onPress={() => setIsPicking(true)}
                />
              }
            />
            <OptionSheet
              visible={isPicking}
              title={t('marketplace.filters.region')}
              options={regions.map(({ id, name, tourCount }) => ({
                id,
                title: name,
                detail: t('marketplace.filters.tourCount', { count: tourCount }),
              }))}
              selectedId={region.id}
              onPick={(id) => router.setParams({ regionId: id })}
              onClose={() => setIsPicking(false)}
            />
          </>
        );
      }}
    </Loaded>
  );
}
