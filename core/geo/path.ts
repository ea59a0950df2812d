import polyline from '@mapbox/polyline';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position } from '@/core/geo/distance';

/** Leg geometry is an encoded polyline with the usual five decimals. */
export function decodePath(geometry: string): Position[] {
  return polyline.decode(geometry).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePath(path: readonly Position[]): string {
  return polyline.encode(path.map(({ lat, lng }) => [lat, lng]));
}

/** How near the segment comes to `point`, and at what fraction of its length. */
export function nearestOnSegment(point: Position, from: Position, to: Position) {
  const shrink = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const fromX = (from.lng - point.lng) * shrink;
  const fromY = from.lat - point.lat;
  const runX = (to.lng - from.lng) * shrink;
  const runY = to.lat - from.lat;
  const lengthSquared = runX * runX + runY * runY;
  const fraction =
    lengthSquared && Math.min(1, Math.max(0, -(fromX * runX + fromY * runY) / lengthSquared));
  const x = fromX + fraction * runX;
  const y = fromY + fraction * runY;
  return { fraction, distanceM: Math.sqrt(x * x + y * y) * METRES_PER_DEGREE };
}
