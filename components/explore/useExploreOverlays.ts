import { useMemo } from 'react';

import { regionShapes } from '@/components/catalogue/regionShapes';
import type { MapPin } from '@/components/map/mapTypes';
import type { Winery } from '@/core/api/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useVisitedWineryIds } from '@/hooks/useVisitedWineryIds';
import { useDraft } from '@/stores/draft';

/** Pins for `wineries`, green once visited; the draft's stops, whatever the filters; and the regions. */
export function useExploreOverlays(wineries: Winery[], regionId: string | undefined) {
  const catalogue = useCatalogue();
  const visitedIds = useVisitedWineryIds();
  const stopIds = useDraft((draft) => draft.stopIds);

  const pins = useMemo(() => {
    const loose = wineries
      .filter(({ id }) => !stopIds.includes(id))
      .map(({ id, name, lat, lng }): MapPin => ({
        id,
        name,
        lat,
        lng,
        tone: visitedIds.has(id) ? 'brand' : 'wine',
      }));
    const stops = stopIds.flatMap((id, index) => {
      const winery = catalogue.wineryById.get(id);
      return winery ? [{ ...winery, number: index + 1, tone: 'brand' as const }] : [];
    });
    return [...loose, ...stops];
  }, [catalogue, wineries, stopIds, visitedIds]);

  const shapes = useMemo(
    () => regionShapes(catalogue, (id) => !regionId || id === regionId),
    [catalogue, regionId],
  );

  return { pins, ...shapes };
}
