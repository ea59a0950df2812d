import { headingBetween, indexAt, lineOf, positionAt } from '@/core/engine/line';
import type { Bend, Leg } from '@/core/engine/types';
import type { Position } from '@/core/geo/distance';
import { encodePath } from '@/core/geo/path';

/** Turns this near the join led to or from the skipped stop. */
const JOIN_M = 20;
const BEND_DEGREES = { least: 40, back: 150 };

/**
 * One leg from two, with no router. It leaves the first where that first meets the second, ahead
 * of `alongM`, which cuts out a side road that led only to the stop between them.
 */
export function mergeLegs(first: Leg, second: Leg, alongM: number): Leg {
  const before = lineOf(first);
  const after = lineOf(second);
  const key = ({ lat, lng }: Position) => `${lat},${lng}`;
  const onSecond = new Map(after.points.map((point, index) => [key(point), index]));

  const ahead = before.points.slice(indexAt(before, alongM)).filter(({ atM }) => atM >= alongM);
  const join = ahead.find((point) => onSecond.has(key(point))) ?? before.points.at(-1);
  const leaveM = join?.atM ?? 0;
  const rest = after.points.slice(join ? onSecond.get(key(join)) : 0);
  const enterM = rest[0]?.atM ?? 0;
  const keptShare = before.lengthM && leaveM / before.lengthM;
  const restShare = after.lengthM && 1 - enterM / after.lengthM;

  return {
    fromId: first.fromId,
    toId: second.toId,
    distanceM: Math.round(leaveM + after.lengthM - enterM),
    durationS: Math.round(first.durationS * keptShare + second.durationS * restShare),
    geometry: encodePath([...before.points.filter(({ atM }) => atM <= leaveM), ...rest]),
    clipIds: [...new Set([...first.clipIds, ...second.clipIds])],
    turns: [
      ...first.turns.filter(({ atM }) => atM < leaveM - JOIN_M),
      ...bendAt(
        leaveM,
        positionAt(before, leaveM - JOIN_M),
        join,
        positionAt(after, enterM + JOIN_M),
      ),
      ...second.turns
        .filter(({ atM }) => atM > enterM + JOIN_M)
        .map((turn) => ({ ...turn, atM: turn.atM - enterM + leaveM })),
    ],
  };
}

function bendAt(atM: number, from?: Position, join?: Position, to?: Position): Bend[] {
  if (!from || !join || !to || atM < JOIN_M) return [];
  const degrees = ((headingBetween(join, to) - headingBetween(from, join) + 540) % 360) - 180;
  if (Math.abs(degrees) < BEND_DEGREES.least) return [];
  if (Math.abs(degrees) > BEND_DEGREES.back) return [{ atM, bend: 'back' }];
  return [{ atM, bend: degrees > 0 ? 'right' : 'left' }];
}
