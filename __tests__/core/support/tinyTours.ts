import type { Telling } from '@/core/engine/dryRun';
import { lineOf } from '@/core/engine/line';
import type { Clip, Course, Fix, Leg, Stop } from '@/core/engine/types';
import { moveBy, type Position } from '@/core/geo/distance';
import { encodePath } from '@/core/geo/path';

/** Metres east and north of a corner of the test map. */
export type Point = [east: number, north?: number];

export function place([east, north = 0]: Point): Position {
  return moveBy({ lat: -41.5, lng: 173.8 }, north, east);
}

export function stop(id: string, point: Point): Stop {
  return { id, name: `Winery ${id}`, ...place(point) };
}

export function leg(fromId: string, toId: string, points: Point[], turns: Leg['turns'] = []): Leg {
  const geometry = encodePath(points.map(place));
  const distanceM = lineOf({ geometry }).lengthM;
  return { fromId, toId, geometry, distanceM, durationS: distanceM / 15, clipIds: [], turns };
}

export function clip(id: string, point: Point, changes: Partial<Clip> = {}): Clip {
  const { lat, lng } = place(point);
  return {
    id,
    kind: 'roadside',
    wineryId: null,
    durationS: 30,
    triggerLat: lat,
    triggerLng: lng,
    triggerRadiusM: null,
    ...changes,
  };
}

export function course(parts: Partial<Course>): Course {
  return { mode: 'drive', roads: 'full', stops: [], legs: [], clips: [], ...parts };
}

/** Stops `a`, `b`, `c`… along one straight road. */
export function straightTour(stopCount: number, apartM: number, parts: Partial<Course> = {}) {
  const ids = [...'abcdefghijkl'].slice(0, stopCount);
  return course({
    stops: ids.map((id, index) => stop(id, [index * apartM])),
    legs: ids
      .slice(1)
      .map((id, index) => leg(ids[index] ?? '', id, [[index * apartM], [(index + 1) * apartM]])),
    ...parts,
  });
}

export function fix(point: Point, seconds: number, changes: Partial<Fix> = {}): Fix {
  return { ...place(point), at: seconds * 1000, accuracyM: 5, speedMps: null, ...changes };
}

/** A fix every second in a straight line, the last one at `to`. */
export function drive(from: Point, to: Point, startS: number, speedMps = 20): Fix[] {
  const [east, north = 0] = from;
  const run = [to[0] - east, (to[1] ?? 0) - north] as const;
  const seconds = Math.ceil(Math.hypot(...run) / speedMps);
  return Array.from({ length: seconds + 1 }, (_, s) =>
    fix([east + (run[0] * s) / seconds, north + (run[1] * s) / seconds], startS + s, { speedMps }),
  );
}

export function stand(point: Point, startS: number, seconds: number): Fix[] {
  return Array.from({ length: seconds }, (_, s) => fix(point, startS + s, { speedMps: 0 }));
}

/** What every run must satisfy: nothing is told twice, and nothing over something else. */
export function faultsIn(plays: readonly Omit<Telling, 'position'>[]): string[] {
  return plays.flatMap(({ clipId, startS }, index) => [
    ...(plays.findIndex((play) => play.clipId === clipId) < index ? [`${clipId} repeats`] : []),
    ...(startS < (plays[index - 1]?.endS ?? 0) ? [`${clipId} overlaps`] : []),
  ]);
}
