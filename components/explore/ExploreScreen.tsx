import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CatalogueLoaded } from '@/components/catalogue/CatalogueLoaded';
import { SearchBand } from '@/components/catalogue/SearchBand';
import { ExploreFilters } from '@/components/explore/ExploreFilters';
import { ExploreList } from '@/components/explore/ExploreList';
import { ExploreMap } from '@/components/explore/ExploreMap';
import { Screen } from '@/components/ui/Screen';
import { colors, space } from '@/constants/theme';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { usePosition } from '@/hooks/usePosition';
import { changeView, useCatalogueView } from '@/stores/catalogueView';

export function ExploreScreen() {
  const { t } = useTranslation();
  const count = useCatalogue().wineries.length;
  const { text, layout } = useCatalogueView();
  const { position, ask } = usePosition();
  const wineries = useCatalogueSearch(position);
  const isList = layout === 'list';

  function toggleLayout() {
    Keyboard.dismiss();
    const onlyMatch = isList && wineries.length === 1 ? wineries[0] : undefined;
    changeView({ layout: isList ? 'map' : 'list', selectedId: onlyMatch?.id });
  }

  return (
    <Screen
      title={t('common.tabs.index')}
      scroll={false}
      left={{
        icon: 'globe',
        label: t('explore.region.browseAction'),
        onPress: () => router.push('/regions'),
      }}
      right={{
        icon: isList ? 'map' : 'list',
        label: t(isList ? 'explore.showMap' : 'explore.showList'),
        onPress: toggleLayout,
      }}
      band={
        <SearchBand
          label={count > 0 ? t('explore.searchAll', { count }) : t('explore.search')}
          value={text}
          onChange={(typed) => changeView({ text: typed, layout: typed ? 'list' : layout })}
        />
      }
    >
      <CatalogueLoaded inset>
        <View style={[styles.filters, isList && styles.opaque]}>
          <ExploreFilters onAskPosition={ask} />
        </View>
        {/* The map stays under the list, so that it comes back as it was left. */}
        <View style={[StyleSheet.absoluteFill, isList && styles.hidden]} aria-hidden={isList}>
          <ExploreMap wineries={wineries} position={position} onAskPosition={ask} />
        </View>
        {isList && <ExploreList wineries={wineries} position={position} />}
      </CatalogueLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { zIndex: 1, paddingTop: space.xs },
  opaque: { backgroundColor: colors.page },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
