import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueLoaded } from '@/components/catalogue/CatalogueLoaded';
import { Row } from '@/components/ui/Row';
import { SearchableList } from '@/components/ui/SearchableList';
import { Sheet } from '@/components/ui/Sheet';
import type { Winery } from '@/core/api/catalogue';
import { searchWineries, shortlist } from '@/core/catalogue/search';
import type { Position } from '@/core/geo/distance';
import { useCatalogue } from '@/hooks/useCatalogue';

type WineryPickerProps = {
  visible: boolean;
  title?: string;
  filter?: (winery: Winery) => boolean;
  /** Lists the nearest first. */
  near?: Position;
  onPick: (winery: Winery) => void;
  onClose: () => void;
};

/** Searches the whole catalogue, offline too. Picks one winery and closes. */
export function WineryPicker({ visible, title, ...choice }: WineryPickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={title ?? t('explore.chooseWinery')}
      scroll={false}
      onClose={choice.onClose}
    >
      <CatalogueLoaded inset>
        <Choices {...choice} />
      </CatalogueLoaded>
    </Sheet>
  );
}

function Choices({ filter, near, onPick, onClose }: Omit<WineryPickerProps, 'visible'>) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const [text, setText] = useState('');
  const [nearestTo] = useState(near);
  const ordered = useMemo(() => shortlist(catalogue, { nearestTo }), [catalogue, nearestTo]);
  const matches = searchWineries(ordered, useDeferredValue(text));

  function pick(winery: Winery) {
    onClose();
    onPick(winery);
  }

  return (
    <SearchableList
      label={t('explore.search')}
      search={text}
      onSearch={setText}
      data={filter ? matches.filter(filter) : matches}
      renderItem={({ item }) => (
        <Row
          title={item.name}
          detail={catalogue.regionById.get(item.regionId)?.name}
          onPress={() => pick(item)}
        />
      )}
    />
  );
}
