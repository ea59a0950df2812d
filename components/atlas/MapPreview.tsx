import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AtlasMap, type MapLayer } from '@/components/atlas/AtlasMap';
import { LayerSwitch } from '@/components/atlas/LayerSwitch';
import { IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { radius, space } from '@/constants/theme';
import { boxAround } from '@/core/maps/box';
import type { Passport } from '@/hooks/usePassport';

const HEIGHT = 260;

export function MapPreview({
  visits,
  saved,
  places,
}: Pick<Passport, 'visits' | 'saved' | 'places'>) {
  const { t } = useTranslation();
  const [layer, setLayer] = useState<MapLayer>('pins');
  return (
    <Column>
      <View style={styles.frame}>
        <AtlasMap
          layer={layer}
          visits={visits}
          saved={saved}
          focus={boxAround(places)}
          interactive={false}
        />
        <IconButton
          floating
          icon={['arrow.up.left.and.arrow.down.right', 'open_in_full']}
          label={t('atlas.map.open')}
          onPress={() => router.push({ pathname: '/atlas/map', params: { layer } })}
          style={styles.open}
        />
      </View>
      <LayerSwitch value={layer} onChange={setLayer} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, borderRadius: radius.hero, overflow: 'hidden' },
  open: { position: 'absolute', top: space.md, right: space.md },
});
