import { RegionPicker } from '@/components/catalogue/RegionPicker';
import { MIN_STOPS } from '@/core/tours/rules';
import { useNextTrip } from '@/hooks/useNextTrip';

/** Plans a trip in any region that can be toured. */
export function NewTripPicker(sheet: { visible: boolean; onClose: () => void }) {
  const planTrip = useNextTrip();
  return (
    <RegionPicker
      {...sheet}
      filter={({ routableCount }) => routableCount >= MIN_STOPS}
      onPick={(region) => region && planTrip(region.id)}
    />
  );
}
