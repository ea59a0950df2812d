import { lineOf } from '@/core/engine/line';
import { MOVING_MPS, STALE_FIX_MS } from '@/core/engine/tuning';
import type { Course, Leg, Stop, TourState } from '@/core/engine/types';
import { metresBetween } from '@/core/geo/distance';
import { SECOND_MS } from '@/core/time/zones';
import { ORIGIN_ID } from '@/core/tours/rules';

const OFF_ROUTE_FIXES = 3;
const PARKED_AFTER_MS = 120 * SECOND_MS;

/** Undefined once the last stop is reached. */
export function currentLeg(state: TourState): Leg | undefined {
  return state.legs[state.legIndex];
}

export function stopOf(course: Course, stopId: string | undefined): Stop | undefined {
  return course.stops.find(({ id }) => id === stopId);
}

export function nextStop(course: Course, state: TourState): Stop | undefined {
  return stopOf(course, currentLeg(state)?.toId);
}

/** Nothing sounds until the traveller resumes. */
export function awaitsResume({ isPaused, story }: TourState): boolean {
  return isPaused || story?.status === 'interrupted';
}

export function isOffRoute(state: TourState): boolean {
  return state.progress.strayFixes >= OFF_ROUTE_FIXES;
}

export function isOnRoad(state: TourState): boolean {
  return Boolean(currentLeg(state)?.geometry) && !isOffRoute(state);
}

/** Along the road, or as the crow flies when not on it. Null when neither is known. */
export function metresLeft(course: Course, state: TourState): number | null {
  const leg = currentLeg(state);
  if (leg && isOnRoad(state)) return Math.max(0, lineOf(leg).lengthM - state.progress.alongM);
  const stop = stopOf(course, leg?.toId);
  return stop && state.track ? metresBetween(state.track.fix, stop) : null;
}

/** The counts that decide between completed and abandoned. They leave out the approach. */
export function legTally(state: TourState): { legsDone: number; legCount: number } {
  const count = (legs: Leg[]) => legs.filter(({ fromId }) => fromId !== ORIGIN_ID).length;
  return {
    legsDone: count(state.legs.slice(0, state.legIndex)),
    legCount: Math.max(1, count(state.legs)),
  };
}

export function hasFreshFix({ track, now }: TourState): boolean {
  return track !== null && now - track.fix.at <= STALE_FIX_MS;
}

export function isMoving(state: TourState): boolean {
  return (state.track?.speedMps ?? 0) > MOVING_MPS;
}

/** Setting out from the first stop is not parking there, so a story can open the tour. */
export function isParked({ visit, track, legIndex }: TourState): boolean {
  if (visit && legIndex > 1) return true;
  return track !== null && track.fix.at - track.rest.at >= PARKED_AFTER_MS;
}

export function storyPositionS({ story, now }: TourState): number {
  if (!story) return 0;
  return story.positionS + (story.status === 'playing' ? (now - story.since) / SECOND_MS : 0);
}

export function hasHeard(state: TourState, clipId: string): boolean {
  return state.plays.some((play) => play.clipId === clipId);
}

/** The part of the current leg that is behind, from 0 to 1. */
export function shareOfLegDone(course: Course, state: TourState): number {
  const distanceM = currentLeg(state)?.distanceM;
  return distanceM ? Math.max(0, 1 - (metresLeft(course, state) ?? distanceM) / distanceM) : 0;
}

export function secondsLeft(course: Course, state: TourState): number {
  return (currentLeg(state)?.durationS ?? 0) * (1 - shareOfLegDone(course, state));
}
