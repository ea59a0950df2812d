import { useMemo } from 'react';

import { badgeStatuses, distinctPlaces, progressByRegion, totalsOf } from '@/core/atlas/passport';
import { listedByRegion } from '@/core/badges/progress';
import { useAtlas } from '@/hooks/useAtlas';
import { useCatalogue } from '@/hooks/useCatalogue';

export type Passport = ReturnType<typeof usePassport>;

/** The atlas with its figures, all worked out on the phone. */
export function usePassport() {
  const atlas = useAtlas();
  const { visits, badges } = atlas;
  const { wineries } = useCatalogue();
  const listed = useMemo(() => listedByRegion(wineries), [wineries]);
  const figures = useMemo(() => {
    const places = distinctPlaces(visits);
    return {
      places,
      totals: totalsOf(places),
      regions: progressByRegion(places, listed),
      medals: badgeStatuses(badges, visits, listed),
    };
  }, [visits, badges, listed]);
  return { ...atlas, ...figures };
}
