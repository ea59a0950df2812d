import type { LatLng, Region } from 'react-native-maps';

import type { Position } from '@/core/geo/distance';
import { centreOf, type Box } from '@/core/maps/box';

export function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toViewport(box: Box): Region {
  const [west, south, east, north] = box;
  return { ...toLatLng(centreOf(box)), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function fromViewport({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Box {
  // Across the date line, Google's map reports the span less a whole turn.
  const [across, up] = [(longitudeDelta + (longitudeDelta < 0 ? 360 : 0)) / 2, latitudeDelta / 2];
  return [longitude - across, latitude - up, longitude + across, latitude + up];
}
