import { speaksTurns } from '@/core/engine/directions';
import { currentLeg, hasHeard, isOnRoad, metresLeft, storyPositionS } from '@/core/engine/standing';
import { BEHIND_M, PROMPT_S, REWIND_S, SLOW_MPS } from '@/core/engine/tuning';
import type { Clip, Course, Step, TourState } from '@/core/engine/types';
import { metresBetween, type Position } from '@/core/geo/distance';
import { nearestOnSegment } from '@/core/geo/path';
import { SECOND_MS } from '@/core/time/zones';
import { triggerOf, triggerRadiusOf } from '@/core/tours/clipPlace';

/** Seconds between an arrival story's last word and the gate. */
const BEFORE_GATE_S = { least: 10, aim: 22, most: 55 };
const SILENCE_S = { opening: 15, long: 150 };

export function clipOf(course: Course, clipId: string | undefined): Clip | undefined {
  return course.clips.find(({ id }) => id === clipId);
}

function isWaiting(state: TourState, { id }: Clip): boolean {
  return !(
    state.story?.clipId === id ||
    state.queue.includes(id) ||
    state.missed.includes(id) ||
    hasHeard(state, id)
  );
}

/** An arrival story of the stop ahead, or of the one being visited. */
function isAboutThisStop(state: TourState, { kind, wineryId }: Clip): boolean {
  return kind === 'arrival' && wineryId === (state.visit?.stopId ?? currentLeg(state)?.toId);
}

/** Whether the clip's place is more than `metres` away, and outside its own radius. */
export function isBehind({ course, state }: Step, clip: Clip, metres = BEHIND_M[course.mode]) {
  if (!state.track || clip.kind === 'regional' || isAboutThisStop(state, clip)) return false;
  return (
    metresBetween(state.track.fix, triggerOf(clip)) >
    Math.max(metres, triggerRadiusOf(clip, course.mode))
  );
}

/** Queues the clips whose circles the line between two fixes touches, in the order met. */
export function triggerByRadius(step: Step, from: Position, to: Position): void {
  const { course, state } = step;
  const met: { clip: Clip; awayM: number }[] = [];
  for (const clip of course.clips) {
    const radiusM = triggerRadiusOf(clip, course.mode);
    const place = triggerOf(clip);
    if (nearestOnSegment(place, from, to).distanceM <= radiusM && isWaiting(state, clip)) {
      met.push({ clip, awayM: metresBetween(from, place) - radiusM });
    }
  }
  for (const { clip } of met.sort((a, b) => a.awayM - b.awayM)) {
    const spareS = secondsToSpare(step);
    const isInTheWay = spareS - clip.durationS < BEFORE_GATE_S.least;
    if (isInTheWay && clip.kind === 'regional') continue;
    // At a crawl, or where the road winds past the building, the gate is still minutes away.
    const isEarly = Number.isFinite(spareS) && spareS > BEFORE_GATE_S.aim && isOnRoad(state);
    if (isEarly && isAboutThisStop(state, clip)) continue;
    if (isInTheWay && spareS <= BEFORE_GATE_S.most) queueArrivalStories(step);
    if (isWaiting(state, clip)) state.queue = [...state.queue, clip.id];
  }
}

/** Queues the next stop's stories in time for them to end just before its gate. */
export function triggerByTiming(step: Step): void {
  // Once there, a story that never came due is still worth telling.
  if (step.state.visit || secondsToSpare(step) <= BEFORE_GATE_S.aim) queueArrivalStories(step);
}

/** Queues a regional story when it has been quiet for long, and nothing else is about to play. */
export function fillSilence(step: Step): void {
  const { course, state } = step;
  const { track } = state;
  const speedMps = track?.speedMps ?? 0;
  const silentS = (state.now - (state.lastStoryAt ?? state.startedAt)) / SECOND_MS;
  const isLong = silentS >= (state.lastStoryAt === null ? SILENCE_S.opening : SILENCE_S.long);
  const isBusy = state.story || state.queue.length > 0 || state.isPaused || state.visit;
  if (!track || !isLong || isBusy || speedMps < SLOW_MPS[course.mode]) return;

  const listed = currentLeg(state)?.clipIds ?? [];
  const rank = (clip: Clip) =>
    listed.includes(clip.id) ? 0 : metresBetween(track.fix, triggerOf(clip));
  const [clip] = course.clips
    .filter((other) => other.kind === 'regional' && isWaiting(state, other))
    .sort((a, b) => rank(a) - rank(b));
  if (!clip || secondsToSpare(step) - clip.durationS < BEFORE_GATE_S.aim) return;

  const [cameFrom = track.fix] = track.recent;
  const isComingUp = (other: Clip) => {
    const awayM = metresBetween(track.fix, triggerOf(other));
    return (
      awayM - triggerRadiusOf(other, course.mode) < speedMps * clip.durationS &&
      awayM < metresBetween(cameFrom, triggerOf(other)) &&
      isWaiting(state, other)
    );
  };
  if (!course.clips.some((other) => other.kind === 'roadside' && isComingUp(other))) {
    state.queue = [clip.id];
  }
}

function arrivalStories({ course, state }: Step): Clip[] {
  return course.clips.filter((clip) => isAboutThisStop(state, clip) && isWaiting(state, clip));
}

function queueArrivalStories(step: Step): void {
  const ids = arrivalStories(step).map(({ id }) => id);
  if (ids.length > 0) step.state.queue = [...step.state.queue, ...ids];
}

/** How long before the gate the next stop's stories would end, were they queued now. */
function secondsToSpare(step: Step): number {
  const { course, state } = step;
  const stories = arrivalStories(step);
  const leftM = metresLeft(course, state);
  const speedMps = state.track?.speedMps ?? 0;
  if (stories.length === 0 || leftM === null || state.visit) return Infinity;
  if (speedMps < SLOW_MPS[course.mode]) return Infinity;

  const ahead = [state.story?.clipId, ...state.queue].map((id) => clipOf(course, id));
  const talkS = [...ahead, ...stories].reduce((sum, clip) => sum + (clip?.durationS ?? 0), 0);
  const turns = speaksTurns(step) && isOnRoad(state) ? (currentLeg(state)?.turns ?? []) : [];
  const turnCount = turns.filter(({ atM }) => atM > state.progress.turnsSpokenToM).length;
  const promptsS = (turnCount + state.prompts.length) * (PROMPT_S + REWIND_S);
  return leftM / speedMps - (talkS - storyPositionS(state)) - promptsS;
}
