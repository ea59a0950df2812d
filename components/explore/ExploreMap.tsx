import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Dock, DockCard } from '@/components/explore/Dock';
import { DraftBar } from '@/components/explore/DraftBar';
import { NoWineries } from '@/components/explore/NoWineries';
import { RegionPrompt } from '@/components/explore/RegionPrompt';
import { useExploreOverlays } from '@/components/explore/useExploreOverlays';
import { WinerySheet } from '@/components/explore/WinerySheet';
import { MapCanvas } from '@/components/map/MapCanvas';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { size, space } from '@/constants/theme';
import type { Winery } from '@/core/api/catalogue';
import { boxOfRegion, isTourable } from '@/core/catalogue/featured';
import type { Position } from '@/core/geo/distance';
import { atLeast, boxAround, boxNear, WORLD_BOX, type Box } from '@/core/maps/box';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useBottomClearance } from '@/hooks/useClearance';
import { useFeaturedRegion } from '@/hooks/useFeaturedRegion';
import { underWay, useActiveTour } from '@/stores/activeTour/store';
import { changeView, useCatalogueView } from '@/stores/catalogueView';
import { useDraft } from '@/stores/draft';

const SURROUNDINGS_M = 3000;
/** What the region's card will cover. The camera moves before the card has all its content. */
const PROMPT_HEIGHT = 210;

type ExploreMapProps = {
  wineries: Winery[];
  position: Position | undefined;
  onAskPosition: () => Promise<Position | undefined>;
};

export function ExploreMap({ wineries, position, onAskPosition }: ExploreMapProps) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const clearance = useBottomClearance();
  const { text, regionId, selectedId, layout } = useCatalogueView();
  const hasDraft = useDraft(({ stopIds }) => stopIds.length > 0);
  const isTouring = useActiveTour((store) => underWay(store) !== null);
  const [firstStopId] = useState(() => useDraft.getState().stopIds[0]);
  const [dismissedId, setDismissedId] = useState<string>();
  const [dockHeight, setDockHeight] = useState(0);
  const [located, setLocated] = useState<{ box: Box; after: string; at: number }>();

  // While the list covers the map, typing need not redraw it.
  const [mapped, setMapped] = useState({ wineries, text, regionId });
  if (layout === 'map' && mapped.wineries !== wineries) setMapped({ wineries, text, regionId });
  const overlays = useExploreOverlays(mapped.wineries, mapped.regionId);

  const featured = useFeaturedRegion(position);
  const draftRegionId = catalogue.wineryById.get(firstStopId ?? '')?.regionId;
  const region = catalogue.regionById.get(mapped.regionId ?? draftRegionId ?? '') ?? featured;
  const subject = useMemo(() => {
    if (mapped.text && mapped.wineries.length > 0)
      return atLeast(boxAround(mapped.wineries), SURROUNDINGS_M);
    return region ? boxOfRegion(catalogue, region) : WORLD_BOX;
  }, [catalogue, mapped, region]);
  const choice = `${mapped.regionId} ${mapped.text}`;

  async function showTraveller() {
    const fix = await onAskPosition();
    if (fix) setLocated({ box: boxNear(fix, SURROUNDINGS_M), after: choice, at: Date.now() });
  }

  const selected = catalogue.wineryById.get(selectedId ?? '');
  const selectedRegion = selected && catalogue.regionById.get(selected.regionId);
  const isPrompting = region && region.id !== dismissedId && !text && !hasDraft && !isTouring;

  function card() {
    if (selectedRegion) {
      return (
        <WinerySheet
          key={selected.id}
          winery={selected}
          region={selectedRegion}
          onClose={() => changeView({})}
        />
      );
    }
    if (wineries.length === 0)
      return (
        <DockCard>
          <NoWineries />
        </DockCard>
      );
    return (
      isPrompting && (
        <RegionPrompt key={region.id} region={region} onClose={() => setDismissedId(region.id)} />
      )
    );
  }

  return (
    <>
      <MapCanvas
        {...overlays}
        label={t('explore.mapLabel')}
        focus={located?.after === choice ? located.box : subject}
        focusKey={located?.at}
        insets={{
          top: 2 * size.touch - space.sm,
          bottom:
            clearance + Math.max(dockHeight, isPrompting && isTourable(region) ? PROMPT_HEIGHT : 0),
        }}
        selectedPinId={selectedId}
        traveller={position}
        onPinPress={(id) => changeView({ selectedId: id })}
        onPress={() => changeView({})}
      />
      {layout === 'map' && (
        <>
          <Inline style={styles.buttons}>
            <Chip icon="wine" label={t('explore.nearMe')} onPress={() => router.push('/near-me')} />
            <IconButton
              floating
              icon="locate"
              label={t('explore.locate')}
              onPress={showTraveller}
            />
          </Inline>
          <Dock onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}>
            {card()}
            <DraftBar />
          </Dock>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: size.touch + space.md, right: space.md },
});
