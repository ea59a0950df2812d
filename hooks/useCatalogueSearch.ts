import { useDeferredValue, useMemo } from 'react';

import type { Winery } from '@/core/api/catalogue';
import { searchWineries, shortlist } from '@/core/catalogue/search';
import type { Position } from '@/core/geo/distance';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { useVisitedWineryIds } from '@/hooks/useVisitedWineryIds';
import { useCatalogueView } from '@/stores/catalogueView';

/** The wineries that pass Explore's filters and search, in the order to list them. */
export function useCatalogueSearch(position: Position | undefined): Winery[] {
  const catalogue = useCatalogue();
  const { text, regionId, openNow, narrated, unvisited, nearestFirst } = useCatalogueView();
  const now = useNow();
  const visitedIds = useVisitedWineryIds();

  const openAt = openNow ? now : undefined;
  const excludedIds = unvisited ? visitedIds : undefined;
  const nearestTo = nearestFirst ? position : undefined;
  const list = useMemo(
    () =>
      shortlist(catalogue, { regionId, openAt, narratedOnly: narrated, excludedIds, nearestTo }),
    [catalogue, regionId, openAt, narrated, excludedIds, nearestTo],
  );
  const typed = useDeferredValue(text);
  return useMemo(() => searchWineries(list, typed, nearestFirst), [list, typed, nearestFirst]);
}
