import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position } from '@/core/geo/distance';
import { centreOf, type Box } from '@/core/maps/box';

export type Projection = ReturnType<typeof fitProjection>;

/** A flat projection that fits `box` into a frame. True to scale at the box's own latitude. */
export function fitProjection(
  box: Box,
  { width, height }: { width: number; height: number },
  { top, bottom, left, right }: Record<'top' | 'bottom' | 'left' | 'right', number>,
) {
  const centre = centreOf(box);
  const shrink = Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const perLat = Math.min(
    Math.max(1, width - left - right) / ((box[2] - box[0]) * shrink),
    Math.max(1, height - top - bottom) / (box[3] - box[1]),
  );
  const perLng = perLat * shrink;
  const middle = { x: width / 2, y: (top + height - bottom) / 2 };
  const view: Box = [
    centre.lng - middle.x / perLng,
    centre.lat - (height - middle.y) / perLat,
    centre.lng + middle.x / perLng,
    centre.lat + middle.y / perLat,
  ];
  return {
    view,
    pointsPerMetre: perLat / METRES_PER_DEGREE,
    place: ({ lat, lng }: Position) => ({
      x: middle.x + (lng - centre.lng) * perLng,
      y: middle.y - (lat - centre.lat) * perLat,
    }),
  };
}

/** Points as an SVG path. */
export function tracePath(points: { x: number; y: number }[]): string {
  return points
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
