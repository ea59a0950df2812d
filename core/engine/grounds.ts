import { lineOf } from '@/core/engine/line';
import { stopOf } from '@/core/engine/standing';
import type { Course, Leg } from '@/core/engine/types';
import type { Position } from '@/core/geo/distance';
import { nearestOnSegment } from '@/core/geo/path';

/** Within this of a stop's grounds, the traveller is at it. */
export const NEAR_M = 100;

/** A pin is a building, and the gate is where the road ends: the grounds lie between them. */
export function metresFromGrounds(
  course: Course,
  leg: Leg | undefined,
  position: Position,
): number {
  const stop = stopOf(course, leg?.toId);
  if (!leg || !stop) return Infinity;
  const following = course.legs.find(({ fromId }) => fromId === stop.id);
  const gate = lineOf(leg).points.at(-1) ?? (following && lineOf(following).points[0]) ?? stop;
  return nearestOnSegment(position, gate, stop).distanceM;
}
