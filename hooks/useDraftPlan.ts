import { planTour } from '@/core/api/tours';
import { MIN_STOPS } from '@/core/tours/rules';
import { useRead } from '@/hooks/useApi';
import { useDraft } from '@/stores/draft';

/**
 * The routed draft, also offline once it has been planned. `refetch` gives fresh audio links.
 * With `keepPrevious`, `isPlaceholderData` marks the plan from before the latest edit.
 */
export function useDraftPlan({ keepPrevious = false } = {}) {
  const { mode, loop, stopIds, origin } = useDraft();
  return useRead(
    planTour,
    { body: { mode, loop, stopIds, origin } },
    { enabled: stopIds.length >= MIN_STOPS, keepPrevious },
  );
}
