import { metresBetween, RADIANS_PER_DEGREE, type Position } from '@/core/geo/distance';
import { decodePath, nearestOnSegment } from '@/core/geo/path';

/** A leg's geometry, with the distance along it to each point. */
export type Line = { points: (Position & { atM: number })[]; lengthM: number };

const lines = new WeakMap<object, Line>();

export function lineOf(leg: { geometry: string }): Line {
  const known = lines.get(leg);
  if (known) return known;
  let lengthM = 0;
  const points = decodePath(leg.geometry).map((point, index, path) => {
    lengthM += metresBetween(path[index - 1] ?? point, point);
    return { ...point, atM: lengthM };
  });
  const line = { points, lengthM };
  lines.set(leg, line);
  return line;
}

/** The last point at or before `alongM`. */
export function indexAt({ points }: Line, alongM: number): number {
  let low = 0;
  let high = points.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((points[middle]?.atM ?? Infinity) <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function positionAt(line: Line, alongM: number): Position | undefined {
  const index = indexAt(line, alongM);
  const from = line.points[index];
  if (!from) return undefined;
  const to = line.points[index + 1] ?? from;
  const share = to.atM > from.atM ? Math.max(0, alongM - from.atM) / (to.atM - from.atM) : 0;
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

/** Where a road doubles back, a metre off it weighs as much as this many metres along it. */
const ALONG_PER_ASIDE = 10;

/** The place on a stretch of the line that best explains `point`, within `toleranceM` of it. */
export function matchToLine(
  line: Line,
  point: Position,
  search: { fromM: number; toM: number; expectedM: number; toleranceM: number },
): number | undefined {
  let best: { alongM: number; cost: number } | undefined;
  for (let index = indexAt(line, search.fromM); ; index++) {
    const from = line.points[index];
    const to = line.points[index + 1] ?? from;
    if (!from || !to || from.atM > search.toM) return best?.alongM;
    const { fraction, distanceM } = nearestOnSegment(point, from, to);
    const alongM = from.atM + fraction * (to.atM - from.atM);
    if (distanceM > search.toleranceM || alongM < search.fromM) continue;
    const cost = distanceM + Math.abs(alongM - search.expectedM) / ALONG_PER_ASIDE;
    if (!best || cost < best.cost) best = { alongM, cost };
  }
}

/** Degrees clockwise from north. */
export function headingBetween(from: Position, to: Position): number {
  const east = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}
