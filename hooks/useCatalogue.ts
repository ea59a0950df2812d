import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CatalogueIndex } from '@/core/catalogue/copy';
import { MINUTE_MS } from '@/core/time/zones';
import { refreshCatalogue, useCatalogueStore } from '@/stores/catalogue';

export type Catalogue = CatalogueIndex & {
  /** `ready` as soon as there is a copy, however old. Until then the lists are empty. */
  status: 'loading' | 'failed' | 'ready';
  error: Error | null;
  refresh: () => unknown;
};

/** Every region and winery, from the copy on this phone, which it keeps fresh. */
export function useCatalogue(): Catalogue {
  const { copy, index } = useCatalogueStore();
  const { error, refetch } = useQuery({
    queryKey: ['catalogue'],
    queryFn: () => refreshCatalogue().then(() => null),
    staleTime: MINUTE_MS,
    // Else each of a screen's many callers would try again as it mounts, while offline.
    retryOnMount: false,
  });
  const status = copy.version ? 'ready' : error ? 'failed' : 'loading';
  return useMemo(
    () => ({ ...index, status, error, refresh: refetch }),
    [index, status, error, refetch],
  );
}
