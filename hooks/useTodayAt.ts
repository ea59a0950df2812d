import { localDate } from '@/core/time/zones';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { useWinery } from '@/hooks/useWinery';

/** Today's date at a winery; the traveller's own until one is chosen. */
export function useTodayAt(wineryId: string): string {
  const { region } = useWinery(wineryId);
  const { timeZone } = useUser();
  return localDate(useNow(), region?.timeZone ?? timeZone);
}
