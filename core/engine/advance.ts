import { followRoad, giveDirections, NO_PROGRESS, say } from '@/core/engine/directions';
import { skipStop, takeNewRoute, unroutedLeg, visitNext } from '@/core/engine/itinerary';
import {
  dropFromQueue,
  dropStory,
  failStory,
  holdStory,
  miss,
  noteStoryStarted,
  requestStory,
  runWatchdog,
  startWhatIsDue,
  stopSpeech,
} from '@/core/engine/playback';
import { currentLeg, legTally } from '@/core/engine/standing';
import { noteFinalStay, watchForStay } from '@/core/engine/stays';
import { readFix } from '@/core/engine/track';
import { clipOf, fillSilence, triggerByRadius, triggerByTiming } from '@/core/engine/triggers';
import { STALE_FIX_MS } from '@/core/engine/tuning';
import type { Command, Course, Fix, Step, TourEvent, TourState } from '@/core/engine/types';
import { arriveAt, watchStops } from '@/core/engine/visits';
import { metresBetween } from '@/core/geo/distance';
import { ORIGIN_ID, statusOnEnding, TOUR_LIFE_MS } from '@/core/tours/rules';

export type TourOptions = { isPreview?: boolean; speaksDirections?: boolean };

export function beginTour(
  course: Course,
  at: number,
  { isPreview = false, speaksDirections = true }: TourOptions = {},
): TourState {
  const firstId = course.legs[0]?.fromId ?? ORIGIN_ID;
  const approach = firstId === ORIGIN_ID ? [] : [unroutedLeg(course, ORIGIN_ID, firstId)];
  return {
    status: 'active',
    startedAt: at,
    endedAt: null,
    now: at,
    isPreview,
    speaksDirections,
    isPaused: false,
    legs: [...approach, ...course.legs],
    legIndex: 0,
    progress: NO_PROGRESS,
    track: null,
    visit: null,
    skippedStopIds: [],
    stays: [],
    queue: [],
    story: null,
    lastStoryAt: null,
    plays: [],
    missed: [],
    prompts: [],
    speech: null,
  };
}

/** The tour engine: what follows from one event. It reads no clock and changes no argument. */
export function advance(
  course: Course,
  before: TourState,
  event: TourEvent,
): { state: TourState; commands: Command[] } {
  if (before.status !== 'active') return { state: before, commands: [] };
  const state = { ...before };
  const step: Step = { course, state, commands: [] };

  // Nothing sounded while the process was dead, so a story is held at the last saved moment.
  if (event.type === 'restored') pause(step);
  const deadline = state.startedAt + TOUR_LIFE_MS;
  state.now = Math.min(deadline, Math.max(state.now, event.at));
  if (state.now === deadline || event.type === 'end') {
    endTour(step);
    return step;
  }

  handle(step, event);
  runWatchdog(step);
  startWhatIsDue(step);

  const isRouteDone = course.legs.length > 0 && !currentLeg(state);
  const isTalking = state.speech || (state.story && state.story.status !== 'interrupted');
  if (isRouteDone && (state.isPaused || !isTalking)) endTour(step);
  return step;
}

function handle(step: Step, event: TourEvent): void {
  const { state } = step;
  const story = 'clipId' in event && state.story?.clipId === event.clipId ? state.story : null;

  switch (event.type) {
    case 'fixes':
      return takeFixes(step, event.fixes);
    case 'storyStarted':
      if (story) noteStoryStarted(step, story);
      return;
    case 'storyFinished':
      if (!story || story.status === 'held') return;
      noteStoryStarted(step, story);
      return dropStory(step);
    case 'storyFailed':
      if (story && story.status !== 'held') failStory(step);
      return;
    case 'storyInterrupted':
      if (story?.status !== 'playing') return;
      state.story = { ...story, status: 'interrupted', positionS: event.positionS };
      return;
    case 'skipStory':
      if (story) dropStory(step);
      return;
    case 'playStory':
      return requestStory(step, event.clipId);
    case 'speechFinished':
      state.speech = null;
      return;
    case 'announce':
      return say(state, { kind: 'notice', text: event.text });
    case 'pause':
      return pause(step);
    case 'resume':
      if (state.isPaused) clearBacklog(step);
      if (state.story?.status === 'interrupted') holdStory(step);
      state.isPaused = false;
      return;
    case 'restored':
      state.track &&= { ...state.track, isLate: true, speedMps: null };
      return;
    case 'arrived':
      arriveAt(step, event.stopId);
      return triggerByTiming(step);
    case 'skipStop':
      return skipStop(step, event.stopId);
    case 'visitNext':
      return visitNext(step, event.stopId);
    case 'rerouted':
      return takeNewRoute(step, event.leg);
    case 'directions':
      state.speaksDirections = event.isOn;
      if (!event.isOn) hush(step);
  }
}

function takeFixes(step: Step, fixes: readonly Fix[]): void {
  const { state } = step;
  const before = state.track?.fix;
  for (const given of [...fixes].sort((a, b) => a.at - b.at)) {
    // A fix from the future would shut out every true one after it.
    const fix = { ...given, at: Math.min(Math.round(given.at), state.now) };
    const previous = state.track;
    const { track, cameFrom } = readFix(state.track, fix, state.now - fix.at > STALE_FIX_MS);
    state.track = track;
    if (!track || !cameFrom) continue;
    if (previous) watchForStay(step, previous, fix.at);
    followRoad(step, fix, metresBetween(previous?.fix ?? fix, fix));
    watchStops(step, track);
    // A fix from before the tour is the phone's cache, not a place that the tour has passed.
    if (fix.at >= state.startedAt - STALE_FIX_MS) triggerByRadius(step, cameFrom, fix);
  }
  if (state.track?.fix === before || state.track?.isLate) return;
  giveDirections(step);
  triggerByTiming(step);
  fillSilence(step);
}

function hush(step: Step): void {
  stopSpeech(step);
  step.state.prompts = [];
}

function pause(step: Step): void {
  hush(step);
  holdStory(step);
  step.state.isPaused = true;
}

function clearBacklog(step: Step): void {
  // A regional story belongs to no one place, so it can wait for another silence.
  step.state.queue = step.state.queue.filter((id) => clipOf(step.course, id)?.kind !== 'regional');
  dropFromQueue(step, 0);
}

function endTour(step: Step): void {
  const { state } = step;
  hush(step);
  dropStory(step);
  noteFinalStay(step);
  for (const clipId of state.queue) miss(state, clipId);
  const { legsDone, legCount } = legTally(state);
  state.queue = [];
  state.status = statusOnEnding(legsDone, legCount);
  state.endedAt = state.now;
}
