import { useMemo } from 'react';

import { useAtlas } from '@/hooks/useAtlas';

/** Check-ins that are still waiting for a signal count too. */
export function useVisitedWineryIds(): ReadonlySet<string> {
  const { visits } = useAtlas();
  return useMemo(() => new Set(visits.map(({ wineryId }) => wineryId)), [visits]);
}
