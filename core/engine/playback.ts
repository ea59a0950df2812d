import { hasHeard, isParked, storyPositionS } from '@/core/engine/standing';
import { clipOf, isBehind } from '@/core/engine/triggers';
import { BEHIND_M, REWIND_S } from '@/core/engine/tuning';
import type { Step, Story, TourState } from '@/core/engine/types';
import { metresBetween } from '@/core/geo/distance';
import { SECOND_MS } from '@/core/time/zones';

const MAX_FAILURES = 3;
const WATCHDOG_MS = { start: 6 * SECOND_MS, overrun: 10 * SECOND_MS, speech: 20 * SECOND_MS };
const RETRY_AFTER_MS = 4 * SECOND_MS;
const PROMPT_KEEPS_MS = { turn: 10 * SECOND_MS, other: 90 * SECOND_MS };

/** The one place that starts sound, and only into silence: so nothing ever overlaps. */
export function startWhatIsDue(step: Step): void {
  const { course, state, commands } = step;
  if (state.isPaused || state.speech || state.story?.status === 'interrupted') return;

  const turn = state.prompts.find(({ prompt }) => prompt.kind === 'turn');
  const due = turn ?? (isSounding(state.story) ? undefined : state.prompts[0]);
  if (due) {
    holdStory(step);
    state.prompts = state.prompts.filter((waiting) => waiting !== due);
    state.speech = { prompt: due.prompt, since: state.now };
    commands.push({ type: 'speak', prompt: due.prompt });
    return;
  }

  const { story } = state;
  if (isSounding(story) || (state.track?.isLate && !story?.isRequested)) return;
  if (story) {
    if (story.failures > 0 && state.now - story.since < RETRY_AFTER_MS) return;
    const clip = clipOf(course, story.clipId);
    // The traveller has heard its opening, so only a long wait makes the rest pointless.
    const isFresh = hasHeard(state, story.clipId) && state.now - story.since < WATCHDOG_MS.speech;
    if (clip && (story.isRequested || isFresh || !isBehind(step, clip))) {
      play(step, story);
      return;
    }
    dropStory(step);
  }

  dropFromQueue(step);
  const clipId = state.queue.find(
    (id) => !isParked(state) || clipOf(course, id)?.kind === 'arrival',
  );
  if (clipId !== undefined) play(step, newStory(clipId, false));
}

/** Gives up on the queued clips that are more than `metres` behind. */
export function dropFromQueue(step: Step, metres?: number): void {
  const { course, state } = step;
  for (const clipId of state.queue) {
    const clip = clipOf(course, clipId);
    if (!clip || !isBehind(step, clip, metres)) continue;
    state.queue = state.queue.filter((id) => id !== clipId);
    miss(state, clipId);
  }
}

/** Catches what the audio never reports: a clip that does not start, or does not say it ended. */
export function runWatchdog(step: Step): void {
  const { course, state } = step;
  const { story, speech, now, track } = state;
  if (speech && now - speech.since > WATCHDOG_MS.speech) stopSpeech(step);
  if (state.prompts.length > 0) {
    state.prompts = state.prompts.filter(
      ({ prompt, at }) => now - at <= PROMPT_KEEPS_MS[prompt.kind === 'turn' ? 'turn' : 'other'],
    );
  }
  if (!story) return;

  const overrunS = storyPositionS(state) - (clipOf(course, story.clipId)?.durationS ?? 0);
  if (story.status === 'starting' && now - story.since > WATCHDOG_MS.start) failStory(step);
  else if (story.status === 'playing' && overrunS * SECOND_MS > WATCHDOG_MS.overrun)
    dropStory(step);
  else if (story.status === 'interrupted' && track) {
    // One phone call must not silence the rest of the day.
    if (!story.interruptedAt) state.story = { ...story, interruptedAt: track.fix };
    else if (metresBetween(story.interruptedAt, track.fix) > BEHIND_M[course.mode]) dropStory(step);
  }
}

export function noteStoryStarted({ state }: Step, story: Story): void {
  if (story.status === 'playing' || story.status === 'held') return;
  state.story = { ...story, status: 'playing', since: state.now, failures: 0, interruptedAt: null };
  if (hasHeard(state, story.clipId)) return;
  state.plays = [...state.plays, { clipId: story.clipId, at: state.now }];
  state.missed = state.missed.filter((id) => id !== story.clipId);
}

export function failStory(step: Step): void {
  const { state } = step;
  const failures = (state.story?.failures ?? 0) + 1;
  if (failures >= MAX_FAILURES) dropStory(step);
  holdStory(step);
  state.story &&= { ...state.story, failures };
}

export function requestStory(step: Step, clipId: string): void {
  if (!clipOf(step.course, clipId)) return;
  dropStory(step);
  step.state.isPaused = false;
  step.state.story = newStory(clipId, true);
}

/** Silences the story and keeps its place. */
export function holdStory({ state, commands }: Step): void {
  if (!state.story || state.story.status === 'held') return;
  const rewindS = state.story.status === 'starting' ? 0 : REWIND_S;
  const positionS = Math.max(0, storyPositionS(state) - rewindS);
  state.story = { ...state.story, status: 'held', positionS, since: state.now };
  commands.push({ type: 'stopStory' });
}

/** Every way out of a story ends here, so that other apps always get their volume back. */
export function dropStory({ state, commands }: Step): void {
  if (!state.story) return;
  if (state.story.status !== 'held') commands.push({ type: 'stopStory' });
  miss(state, state.story.clipId);
  state.story = null;
  state.lastStoryAt = state.now;
}

export function stopSpeech({ state, commands }: Step): void {
  if (state.speech) commands.push({ type: 'stopSpeech' });
  state.speech = null;
}

export function miss(state: TourState, clipId: string): void {
  if (!hasHeard(state, clipId) && !state.missed.includes(clipId)) {
    state.missed = [...state.missed, clipId];
  }
}

function isSounding(story: Story | null): boolean {
  return story?.status === 'starting' || story?.status === 'playing';
}

function newStory(clipId: string, isRequested: boolean): Story {
  return {
    clipId,
    status: 'held',
    positionS: 0,
    since: 0,
    failures: 0,
    isRequested,
    interruptedAt: null,
  };
}

function play({ state, commands }: Step, story: Story): void {
  state.queue = state.queue.filter((id) => id !== story.clipId);
  state.story = { ...story, status: 'starting', since: state.now };
  commands.push({ type: 'playStory', clipId: story.clipId, fromS: story.positionS });
}
