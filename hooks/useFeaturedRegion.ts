import { useMemo } from 'react';

import type { Region } from '@/core/api/catalogue';
import { featuredRegion } from '@/core/catalogue/featured';
import type { Position } from '@/core/geo/distance';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useUser } from '@/hooks/useUser';

/** The region to open on when the traveller has chosen none. */
export function useFeaturedRegion(position: Position | undefined): Region | undefined {
  const catalogue = useCatalogue();
  const user = useUser();
  return useMemo(() => featuredRegion(catalogue, user, position), [catalogue, user, position]);
}
