import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { call } from '@/console/api';
import { rehearseRegion } from '@/core/api/rehearsalStaff';
import type { TourMode } from '@/core/tours/rules';

export type Take = { regionId: string; mode: TourMode };

/** Asks for one part after another until the region is done, and starts afresh on every mount. */
export function useRehearsal({ regionId, mode }: Take, attempt: number) {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [rehearseRegion.path, regionId, mode, attempt],
    queryFn: ({ pageParam: cursor }) =>
      call(rehearseRegion, { params: { id: regionId }, query: { mode, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 'static',
    gcTime: 0,
  });
  const partCount = data?.pages.length;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [partCount, hasNextPage, isFetching, error, fetchNextPage]);
  return { data: data?.pages, error, refetch: () => (data ? fetchNextPage() : refetch()) };
}
