import { useMemo } from 'react';

import type { MapPin } from '@/components/map/mapTypes';

const NO_PINS: readonly MapPin[] = [];

/** Stops and the selected pin are always drawn; the rest may fold into clusters. */
export function useSplitPins(pins = NO_PINS, selectedPinId?: string) {
  const loose = useMemo(() => pins.filter(({ number }) => number === undefined), [pins]);
  const stops = useMemo(() => pins.filter(({ number }) => number !== undefined), [pins]);
  const selected = useMemo(
    () => loose.filter(({ id }) => id === selectedPinId),
    [loose, selectedPinId],
  );
  return { loose, stops, selected };
}
