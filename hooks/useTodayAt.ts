import { localDate } from '@/core/time/zones';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';

/** Today's date at a winery; the traveller's own until one is chosen. */
export function useTodayAt(wineryId: string): string {
  const { wineryById, regionById } = useCatalogue();
  const { timeZone } = useUser();
  const region = regionById.get(wineryById.get(wineryId)?.regionId ?? '');
  return localDate(useNow(), region?.timeZone ?? timeZone);
}
