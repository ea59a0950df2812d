import { formatDistance } from '@/i18n/formats';
import { usePreferences } from '@/stores/preferences';

/** Formats metres in the traveller's units. */
export function useDistanceFormat() {
  const units = usePreferences((preferences) => preferences.units);
  return (metres: number, round?: (value: number) => number) =>
    formatDistance(metres, units, round);
}
