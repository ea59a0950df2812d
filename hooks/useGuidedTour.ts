import { useQueryClient } from '@tanstack/react-query';

import { getGuidedTour, listGuidedTours, type GuidedTour } from '@/core/api/marketplace';
import { isRefusal } from '@/core/refusal';
import { useRead } from '@/hooks/useApi';

/** A list's copy opens the page at once, and offline. A tour that has left the market shows neither. */
export function useGuidedTour(id: string) {
  const { data, error, refetch } = useRead(getGuidedTour, { params: { id } });
  const listed = useQueryClient()
    .getQueriesData<{ items: GuidedTour[] }>({
      queryKey: [listGuidedTours.method, listGuidedTours.path],
    })
    .flatMap(([, list]) => list?.items ?? [])
    .find((tour) => tour.id === id);
  return { data: isRefusal(error, 'notFound') ? undefined : (data ?? listed), error, refetch };
}
