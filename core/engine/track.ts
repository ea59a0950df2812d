import { MAX_BELIEVABLE_MPS } from '@/core/engine/tuning';
import type { Fix, Track } from '@/core/engine/types';
import { metresBetween } from '@/core/geo/distance';
import { SECOND_MS } from '@/core/time/zones';

const WORST_ACCURACY_M = 100;
const SPEED_WINDOW_MS = 6 * SECOND_MS;
const REST_RADIUS_M = 50;
const CLOSE_FIXES = { ms: 60 * SECOND_MS, metres: 1000 };
/** Ignored fixes that agree for this long were right, and the last accepted one was not. */
const DOUBT_SETTLES = { ms: 8 * SECOND_MS, fixes: 3 };

export type Reading = {
  track: Track | null;
  /** Set when the fix was accepted: where the line that leads to it begins. */
  cameFrom?: Fix;
};

/** Decides whether to believe a fix, and what it says about speed. */
export function readFix(track: Track | null, fix: Fix, isLate: boolean): Reading {
  if (track && fix.at <= (track.doubt?.last ?? track.fix).at) return { track };
  const accuracyM = fix.accuracyM ?? 0;
  if (accuracyM < 0 || accuracyM > WORST_ACCURACY_M) return { track };
  if ((fix.speedMps ?? 0) > MAX_BELIEVABLE_MPS) {
    return { track: track && { ...track, doubt: { first: fix, last: fix, count: 0 } } };
  }
  if (!track) return { track: follow([], fix, fix, isLate), cameFrom: fix };

  if (isReachable(track.fix, fix)) {
    const isClose =
      !track.doubt &&
      fix.at - track.fix.at <= CLOSE_FIXES.ms &&
      metresBetween(track.fix, fix) <= CLOSE_FIXES.metres;
    const rest = metresBetween(track.rest, fix) > REST_RADIUS_M ? fix : track.rest;
    return { track: follow(track.recent, rest, fix, isLate), cameFrom: isClose ? track.fix : fix };
  }

  const earlier = track.doubt && isReachable(track.doubt.last, fix) ? track.doubt : null;
  const doubt = { first: earlier?.first ?? fix, last: fix, count: (earlier?.count ?? 0) + 1 };
  return doubt.count >= DOUBT_SETTLES.fixes && fix.at - doubt.first.at >= DOUBT_SETTLES.ms
    ? { track: follow([doubt.first], fix, fix, isLate), cameFrom: fix }
    : { track: { ...track, doubt } };
}

function follow(earlier: Fix[], rest: Fix, fix: Fix, isLate: boolean): Track {
  const recent = [...earlier, fix].filter(
    (_, index, all) => fix.at - (all[index + 1] ?? fix).at < SPEED_WINDOW_MS,
  );
  const [oldest = fix] = recent;
  const measured = oldest === fix ? null : speedBetween(oldest, fix);
  // Android reports an unknown speed as 0 and iOS as -1, so only a positive one is taken as said.
  const speedMps = fix.speedMps !== null && fix.speedMps > 0 ? fix.speedMps : measured;
  return { fix, speedMps, recent, rest, isLate, doubt: null };
}

function speedBetween(from: Fix, to: Fix): number {
  return metresBetween(from, to) / ((to.at - from.at) / SECOND_MS);
}

function isReachable(from: Fix, to: Fix): boolean {
  return speedBetween(from, to) <= MAX_BELIEVABLE_MPS;
}
