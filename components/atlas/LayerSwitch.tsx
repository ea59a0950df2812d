import { useTranslation } from 'react-i18next';

import type { MapLayer } from '@/components/atlas/AtlasMap';
import { Segmented } from '@/components/ui/Segmented';

type LayerSwitchProps = { value: MapLayer; onChange: (layer: MapLayer) => void };

export function LayerSwitch(props: LayerSwitchProps) {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('atlas.map.layer')}
      options={[
        { value: 'pins', label: t('atlas.map.pins'), icon: 'pin' },
        { value: 'heat', label: t('atlas.map.heat'), icon: 'heat' },
      ]}
      {...props}
    />
  );
}
