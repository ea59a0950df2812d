import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AtlasMap, type MapLayer } from '@/components/atlas/AtlasMap';
import { FooterChips } from '@/components/atlas/FooterChips';
import { HeatmapControls } from '@/components/atlas/HeatmapControls';
import { LayerSwitch } from '@/components/atlas/LayerSwitch';
import { MapLegend } from '@/components/atlas/MapLegend';
import { Chip } from '@/components/ui/Chip';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { boxAround } from '@/core/maps/box';
import { useAdvancedHeatmap } from '@/hooks/useAdvancedHeatmap';
import { usePassport } from '@/hooks/usePassport';

export default function MyMap() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ layer?: MapLayer }>();
  const [layer, setLayer] = useState<MapLayer>(params.layer === 'heat' ? 'heat' : 'pins');
  const [regionId, setRegionId] = useState<string>();
  const { read, visits, saved, places, regions } = usePassport();
  const advanced = useAdvancedHeatmap(layer === 'heat');
  const shown = layer === 'pins' ? [...places, ...saved] : places;
  const focus = boxAround(shown.filter((place) => place.regionId === (regionId ?? place.regionId)));

  const controls = (
    <>
      {new Set(shown.map((place) => place.regionId)).size > 1 && (
        <FooterChips>
          {[{ regionId: undefined, name: t('atlas.map.everywhere') }, ...regions].map((region) => (
            <Chip
              key={region.regionId ?? ''}
              label={region.name}
              selected={region.regionId === regionId}
              onPress={() => setRegionId(region.regionId)}
            />
          ))}
        </FooterChips>
      )}
      {layer === 'heat' && <HeatmapControls {...advanced} />}
      <LayerSwitch value={layer} onChange={setLayer} />
    </>
  );

  return (
    <Screen title={t('atlas.map.title')} scroll={false} footer={controls}>
      <Loaded read={read} inset>
        {() => (
          <>
            <AtlasMap
              layer={layer}
              visits={visits}
              saved={saved}
              focus={focus}
              heatPoints={advanced.data?.points}
              areas={advanced.areas}
            />
            <MapLegend layer={layer} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
