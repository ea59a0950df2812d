import simplify from 'simplify-js';

import { boxOfOutline, polygonsOf, type Outline } from '@/core/maps/box';

/** Detail finer than this share of the region's size is dropped: about a point on a phone. */
const DETAIL = 1 / 500;
const CLOSED_TRIANGLE = 4;

const rounded = (degrees: number) => Math.round(degrees * 1e4) / 1e4;

/** A surveyed boundary has thousands of corners; a phone needs a few hundred. */
export function lightOutline(outline: Outline): Outline {
  const [west, south, east, north] = boxOfOutline(outline);
  const tolerance = Math.max(east - west, north - south) * DETAIL;
  const polygons = polygonsOf(outline).flatMap((polygon) => {
    const rings = polygon.map((ring) =>
      simplify(
        ring.map(({ lat, lng }) => ({ x: lng, y: lat })),
        tolerance,
      ).map(({ x, y }) => [rounded(x), rounded(y)]),
    );
    const hasArea = (ring: number[][] = []) => ring.length >= CLOSED_TRIANGLE;
    return hasArea(rings[0]) ? [rings.filter((ring) => hasArea(ring))] : [];
  });
  return polygons.length > 0 ? { type: 'MultiPolygon', coordinates: polygons } : outline;
}
