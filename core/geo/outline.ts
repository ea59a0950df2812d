import type { Position } from '@/core/geo/distance';

/** By the even-odd rule, so a position in a hole is outside. */
export function isWithinRings(rings: Position[][], { lat, lng }: Position): boolean {
  let isInside = false;
  for (const ring of rings) {
    let from = ring.at(-1);
    for (const to of ring) {
      if (from && from.lat > lat !== to.lat > lat) {
        const crossing = from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
        if (lng < crossing) isInside = !isInside;
      }
      from = to;
    }
  }
  return isInside;
}
