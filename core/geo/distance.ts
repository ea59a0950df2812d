export type Position = { lat: number; lng: number };

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance. */
export function metresBetween(a: Position, b: Position): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return (
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfLat ** 2 + shrink * halfLng ** 2)))
  );
}

/** The position so many metres north and east. Good over a few kilometres. */
export function moveBy({ lat, lng }: Position, northM: number, eastM: number): Position {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}
