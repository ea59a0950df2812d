import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuidedTourCard } from '@/components/marketplace/GuidedTourCard';
import { TourFilters } from '@/components/marketplace/TourFilters';
import { Button } from '@/components/ui/Button';
import { ChipBar } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { space } from '@/constants/theme';
import { listGuidedRegions, listGuidedTours } from '@/core/api/marketplace';
import { passesFilter, type TourFilter } from '@/core/marketplace/filters';
import { useRead } from '@/hooks/useApi';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useServerNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { useDraft } from '@/stores/draft';

/** Opens on the region that was asked for, else that of the draft tour, else one near home. */
export function GuidedToursHome() {
  const { t } = useTranslation();
  const { regionId } = useLocalSearchParams<{ regionId?: string }>();
  const { wineryById, regionById } = useCatalogue();
  const { homeCountry } = useUser();
  const draftRegionId = wineryById.get(useDraft((draft) => draft.stopIds[0]) ?? '')?.regionId;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Loaded inset read={useRead(listGuidedRegions)}>
      {({ items: regions }) => {
        const region =
          regions.find(({ id }) => id === regionId) ??
          regions.find(({ id }) => id === draftRegionId) ??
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
            <Inline spread style={styles.top}>
              <Button
                compact
                kind="secondary"
                icon="pin"
                label={region.name}
                aria-label={`${t('marketplace.filters.region')}: ${region.name}`}
                onPress={() => setIsPicking(true)}
                style={styles.region}
              />
              <Button
                compact
                kind="quiet"
                icon="ticket"
                label={t('account.pages.bookings')}
                onPress={() => router.push('/bookings')}
              />
            </Inline>
            <RegionListings key={region.id} regionId={region.id} />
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

function RegionListings({ regionId }: { regionId: string }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const [filter, setFilter] = useState<TourFilter>({});
  return (
    <Loaded inset read={useRead(listGuidedTours, { params: { id: regionId } })} height={220}>
      {({ items: tours }) => (
        <>
          <View>
            <ChipBar>
              <TourFilters tours={tours} filter={filter} onChange={setFilter} />
            </ChipBar>
          </View>
          <List
            data={tours.filter((tour) => passesFilter(tour, filter, now))}
            renderItem={({ item }) => <GuidedTourCard tour={item} filter={filter} />}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={t('common.noMatches')}
                message={t('marketplace.noMatches.message')}
                quietAction={{
                  label: t('marketplace.noMatches.action'),
                  onPress: () => setFilter({}),
                }}
              />
            }
          />
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  top: {
    flexWrap: 'wrap',
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  region: { flexShrink: 1 },
  list: { paddingTop: space.xs },
});
