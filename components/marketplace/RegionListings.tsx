import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuidedTourCard } from '@/components/marketplace/GuidedTourCard';
import { TourFilters } from '@/components/marketplace/TourFilters';
import { ChipBar } from '@/components/ui/Chip';
import { LoadedList } from '@/components/ui/LoadedList';
import { space } from '@/constants/theme';
import { listGuidedTours } from '@/core/api/marketplace';
import { passesFilter, type TourFilter } from '@/core/marketplace/filters';
import { useRead } from '@/hooks/useApi';
import { useServerNow } from '@/hooks/useNow';

type RegionListingsProps = { regionId: string; /** Leads the filters. */ regionChip: ReactNode };

export function RegionListings({ regionId, regionChip }: RegionListingsProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const [filter, setFilter] = useState<TourFilter>({});
  const read = useRead(listGuidedTours, { params: { id: regionId } });
  const tours = read.data?.items ?? [];
  return (
    <>
      <View style={styles.filters}>
        <ChipBar>
          {regionChip}
          <TourFilters tours={tours} filter={filter} onChange={setFilter} />
        </ChipBar>
      </View>
      <LoadedList
        read={read}
        data={tours.filter((tour) => passesFilter(tour, filter, now))}
        skeletonHeight={220}
        renderItem={({ item }) => <GuidedTourCard tour={item} filter={filter} />}
        contentContainerStyle={styles.list}
        empty={{
          icon: 'search',
          title: t('common.noMatches'),
          message: t('marketplace.noMatches.message'),
          quietAction: { label: t('marketplace.noMatches.action'), onPress: () => setFilter({}) },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.sm },
  list: { paddingTop: space.xs },
});
