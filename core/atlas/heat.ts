import { METRES_PER_DEGREE, type Position } from '@/core/geo/distance';

type HeatSpot = Position & {
  id: string;
  /** Up to 1, for the spot with most points. */
  heat: number;
};

/** Merges the points of each grid cell into one spot at their mean, so that a map draws few shapes. */
export function heatSpots(points: readonly Position[], cellM: number): HeatSpot[] {
  const step = cellM / METRES_PER_DEGREE;
  const cells = new Map<string, Position & { count: number }>();
  for (const { lat, lng } of points) {
    const id = `${Math.round(lat / step)},${Math.round(lng / step)}`;
    const sum = cells.get(id) ?? { lat: 0, lng: 0, count: 0 };
    cells.set(id, { lat: sum.lat + lat, lng: sum.lng + lng, count: sum.count + 1 });
  }
  const most = [...cells.values()].reduce((top, { count }) => Math.max(top, count), 0);
  return [...cells].map(([id, { lat, lng, count }]) => ({
    id,
    lat: lat / count,
    lng: lng / count,
    heat: count / most,
  }));
}
