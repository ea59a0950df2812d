import { advance, beginTour, type TourOptions } from '@/core/engine/advance';
import { clipOf } from '@/core/engine/triggers';
import { PROMPT_S } from '@/core/engine/tuning';
import type { Command, Course, Fix, Happening, TourEvent } from '@/core/engine/types';
import type { Position } from '@/core/geo/distance';
import { SECOND_MS } from '@/core/time/zones';

/** One telling of a story, in seconds from the start, with any spoken turns that cut into it. */
export type Telling = {
  clipId: string;
  startS: number;
  endS: number;
  /** Where the traveller was when it began. */
  position: Position | undefined;
};

/** The engine with audio that makes no sound but takes as long as the real thing. */
export function createDryRun(course: Course, startAt: number, options?: TourOptions) {
  let state = beginTour(course, startAt, options);
  let soundEnds: TourEvent | null = null;
  const plays: Telling[] = [];
  const arrivals: { stopId: string; atS: number }[] = [];
  const commands: (Command & { atS: number })[] = [];
  const clockS = () => (state.now - startAt) / SECOND_MS;

  function dispatch(event: TourEvent): void {
    const { legIndex, story } = state;
    const result = advance(course, state, event);
    state = result.state;
    if (state.visit && state.legIndex > legIndex) {
      arrivals.push({ stopId: state.visit.stopId, atS: clockS() });
    }
    for (const command of result.commands) {
      commands.push({ ...command, atS: clockS() });
      obey(command, event.type !== 'playStory' && story?.clipId === state.story?.clipId);
    }
  }

  function obey(command: Command, isResuming: boolean): void {
    const latest = plays.at(-1);
    if (command.type === 'stopStory' || command.type === 'stopSpeech') soundEnds = null;
    if (command.type === 'stopStory' && latest) latest.endS = clockS();
    if (command.type === 'speak') {
      soundEnds = { type: 'speechFinished', at: state.now + PROMPT_S * SECOND_MS };
    }
    if (command.type === 'playStory') {
      const { clipId, fromS } = command;
      const leftS = Math.max(0, (clipOf(course, clipId)?.durationS ?? 0) - fromS);
      soundEnds = { type: 'storyFinished', clipId, at: state.now + leftS * SECOND_MS };
      if (!isResuming || latest?.clipId !== clipId) {
        plays.push({ clipId, startS: clockS(), endS: clockS(), position: state.track?.fix });
      }
      dispatch({ type: 'storyStarted', clipId, at: state.now });
    }
  }

  /** Lets every sound that ends by then play out. */
  function waitUntil(at: number): void {
    while (soundEnds && soundEnds.at <= at) {
      const event = soundEnds;
      soundEnds = null;
      dispatch(event);
    }
  }

  function send(happening: Happening, at = state.now): void {
    waitUntil(at);
    dispatch({ ...happening, at });
  }

  return {
    get state() {
      return state;
    },
    plays,
    arrivals,
    commands,
    send,
    waitUntil,
    /** Delivers each fix at the moment it was taken. */
    travel(fixes: readonly Fix[]): void {
      for (const fix of fixes) send({ type: 'fixes', fixes: [fix] }, fix.at);
    },
  };
}

export type DryRun = ReturnType<typeof createDryRun>;

/** Runs a whole tour over these fixes, lets the last stories finish, and ends it. */
export function playFixes(course: Course, fixes: readonly Fix[], options?: TourOptions): DryRun {
  const run = createDryRun(course, fixes[0]?.at ?? 0, options);
  run.travel(fixes);
  run.waitUntil(Infinity);
  run.send({ type: 'end' });
  return run;
}
