import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionPicker } from '@/components/catalogue/RegionPicker';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { useCatalogue } from '@/hooks/useCatalogue';
import { changeView, useCatalogueView } from '@/stores/catalogueView';

const TOGGLES = ['narrated', 'openNow', 'unvisited'] as const;

export function ExploreFilters({ onAskPosition }: { onAskPosition: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const view = useCatalogueView();
  const region = useCatalogue().regionById.get(view.regionId ?? '');
  const [isPicking, setIsPicking] = useState(false);

  async function toggleNearest() {
    changeView({ nearestFirst: !view.nearestFirst && Boolean(await onAskPosition()) });
  }

  return (
    <>
      <ChipBar>
        <Chip
          label={region?.name ?? t('explore.allRegions')}
          icon="pin"
          trailingIcon="down"
          onPress={() => setIsPicking(true)}
        />
        {view.layout === 'list' && (
          <Chip
            label={t('explore.filters.nearest')}
            selected={view.nearestFirst}
            onPress={toggleNearest}
          />
        )}
        {TOGGLES.map((name) => (
          <Chip
            key={name}
            label={t(`explore.filters.${name}`)}
            selected={view[name]}
            onPress={() => changeView({ [name]: !view[name] })}
          />
        ))}
      </ChipBar>
      <RegionPicker
        allowAll
        visible={isPicking}
        selectedId={view.regionId}
        onPick={(picked) => changeView({ regionId: picked?.id })}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
