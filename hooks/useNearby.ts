import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { nearestFirst } from '@/core/checkIns/rules';
import { useCatalogue } from '@/hooks/useCatalogue';
import { locate, useLocation } from '@/stores/location';

const WINERIES_SHOWN = 12;

/** The cellar doors nearest to the traveller. `fix` is null when the position cannot be known. */
export function useNearby() {
  const catalogue = useCatalogue();
  const { simulated, access } = useLocation();
  const {
    data: fix,
    refetch,
    isFetching,
  } = useQuery({
    queryKey: ['fix', simulated, access],
    queryFn: async () => (await locate()) ?? null,
    gcTime: 0,
    meta: { stable: true },
  });
  const nearby = useMemo(
    () => (fix ? nearestFirst(catalogue.wineries, fix).slice(0, WINERIES_SHOWN) : []),
    [catalogue.wineries, fix],
  );
  return { catalogue, fix, nearby, isLocating: isFetching, locateAgain: () => void refetch() };
}
