import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CatalogueLoaded } from '@/components/catalogue/CatalogueLoaded';
import { RegionBoard } from '@/components/leaderboard/RegionBoard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAtlas } from '@/hooks/useAtlas';
import { useCatalogue } from '@/hooks/useCatalogue';

/** Opens on `?regionId=`, or else on the region of the latest visit, or else on the best narrated. */
export default function Leaderboard() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ regionId?: string }>();
  const { visits } = useAtlas();
  const { regions, regionById } = useCatalogue();
  const [bestNarrated] = [...regions].sort((a, b) => b.narratedCount - a.narratedCount);
  const region = regionById.get(params.regionId ?? visits[0]?.place.regionId ?? '') ?? bestNarrated;

  if (region)
    return (
      <RegionBoard region={region} onPickRegion={(regionId) => router.setParams({ regionId })} />
    );
  return (
    <Screen title={t('atlas.leaderboard.title')}>
      <CatalogueLoaded>
        <EmptyState icon="trophy" title={t('atlas.leaderboard.noRegions')} />
      </CatalogueLoaded>
    </Screen>
  );
}
