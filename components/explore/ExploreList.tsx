import { StyleSheet } from 'react-native';

import { CatalogueCount } from '@/components/catalogue/CatalogueCount';
import { WineryCard } from '@/components/catalogue/WineryCard';
import { Dock } from '@/components/explore/Dock';
import { DraftBar } from '@/components/explore/DraftBar';
import { NoWineries } from '@/components/explore/NoWineries';
import { List } from '@/components/ui/List';
import { space } from '@/constants/theme';
import type { Winery } from '@/core/api/catalogue';
import { metresBetween, type Position } from '@/core/geo/distance';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { useNow } from '@/hooks/useNow';
import { useVisitedWineryIds } from '@/hooks/useVisitedWineryIds';
import { useCatalogueView } from '@/stores/catalogueView';

type ExploreListProps = { wineries: Winery[]; position: Position | undefined };

export function ExploreList({ wineries, position }: ExploreListProps) {
  const { regionById } = useCatalogue();
  const now = useNow();
  const visitedIds = useVisitedWineryIds();
  const formatDistance = useDistanceFormat();
  const { text, regionId, openNow, narrated, unvisited, nearestFirst } = useCatalogueView();
  const from = nearestFirst ? position : undefined;
  return (
    <>
      <List
        // Other filters make another list, which starts at its top.
        key={[text !== '', regionId, openNow, narrated, unvisited, nearestFirst].join()}
        data={wineries}
        windowSize={5}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<CatalogueCount matching={wineries.length} />}
        ListEmptyComponent={<NoWineries />}
        renderItem={({ item }) => (
          <WineryCard
            winery={item}
            region={regionById.get(item.regionId)}
            now={now}
            distance={from && formatDistance(metresBetween(from, item))}
            isVisited={visitedIds.has(item.id)}
          />
        )}
      />
      <Dock>
        <DraftBar />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.xs } });
