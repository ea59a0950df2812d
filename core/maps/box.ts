import type { MultiPolygon, Polygon } from 'geojson';

import { moveBy, type Position } from '@/core/geo/distance';

/** West, south, east, north. */
export type Box = [number, number, number, number];
export type Outline = Polygon | MultiPolygon;

export const WORLD_BOX: Box = [-130, -50, 179, 55];

export function boxAround(points: readonly Position[]): Box {
  if (points.length === 0) return WORLD_BOX;
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    box[0] = Math.min(box[0], lng);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lng);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

/** The square that reaches `radiusM` to each side of a place. */
export function boxNear(place: Position, radiusM: number): Box {
  return boxAround([moveBy(place, -radiusM, -radiusM), moveBy(place, radiusM, radiusM)]);
}

export function centreOf([west, south, east, north]: Box): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Each polygon as its rings: the outer one, then its holes. */
export function polygonsOf(outline: Outline): Position[][][] {
  const polygons = outline.type === 'Polygon' ? [outline.coordinates] : outline.coordinates;
  return polygons.map((rings) =>
    rings.map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
  );
}

export function boxOfOutline(outline: Outline): Box {
  return boxAround(polygonsOf(outline).flat(2));
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** Grown where needed, so that a single place is shown with its surroundings. */
export function atLeast(box: Box, radiusM = 300): Box {
  const [west, south, east, north] = boxNear(centreOf(box), radiusM);
  return [
    Math.min(west, box[0]),
    Math.min(south, box[1]),
    Math.max(east, box[2]),
    Math.max(north, box[3]),
  ];
}
