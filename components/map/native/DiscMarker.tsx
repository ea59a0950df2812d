import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import { MapDisc, type MapDiscProps } from '@/components/map/MapDisc';
import { toLatLng } from '@/components/map/native/coordinates';
import type { Position } from '@/core/geo/distance';

const CENTRE = { x: 0.5, y: 0.5 };
const FIRST_PAINT_MS = 300;

type DiscMarkerProps = MapDiscProps & { at: Position; onPress?: () => void };

/** The map paints the disc into a bitmap once, so key it by its figure and tone. */
export function DiscMarker({ at, onPress, ...disc }: DiscMarkerProps) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsPainted(true), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(at)}
      anchor={CENTRE}
      zIndex={1}
      tracksViewChanges={!isPainted}
      stopPropagation
      onPress={onPress}
    >
      <MapDisc {...disc} />
    </Marker>
  );
}
