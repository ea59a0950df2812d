import { headingBetween, lineOf, matchToLine } from '@/core/engine/line';
import { currentLeg, isOffRoute, isOnRoad, metresLeft } from '@/core/engine/standing';
import { SLOW_MPS } from '@/core/engine/tuning';
import type { Fix, Progress, Prompt, Step, TourState } from '@/core/engine/types';
import { metresBetween } from '@/core/geo/distance';
import { SECOND_MS } from '@/core/time/zones';

const ROAD_TOLERANCE_M = 45;
/** A fix less sure than this cannot put anyone off route. */
const SURE_ACCURACY_M = 40;
const LOOK_BACK_M = 60;
const LOOK_AHEAD_M = 200;
/** Car parks and driveways are rarely on the map. */
const GROUNDS_M = 200;
const REROUTE_EVERY_MS = 30 * SECOND_MS;
const TURN_NOTICE = { seconds: 12, leastM: 50 };

export const NO_PROGRESS: Progress = {
  alongM: 0,
  strayFixes: 0,
  turnsSpokenToM: 0,
  hasPassedGate: false,
  hasWarnedOffRoute: false,
  rerouteAskedAt: null,
};

export function say(state: TourState, prompt: Prompt): void {
  if (!state.speaksDirections || state.isPaused) return;
  const others = state.prompts.filter((waiting) => waiting.prompt.kind !== prompt.kind);
  // What a late fix gives rise to is as old as that fix, and lapses as soon.
  const at = state.track?.isLate ? state.track.fix.at : state.now;
  state.prompts = [...others, { prompt, at }];
}

/** Simplified roads are not where the real ones are, so only a preview can follow their turns. */
export function speaksTurns({ course, state }: Step): boolean {
  return state.speaksDirections && (course.roads === 'full' || state.isPreview);
}

/** Moves the traveller along the current leg, or counts the fix as a stray. */
export function followRoad({ state }: Step, fix: Fix, movedM: number): void {
  const leg = currentLeg(state);
  if (!leg?.geometry) return;
  const line = lineOf(leg);
  const { progress } = state;
  const wasLost = isOffRoute(state);
  const expectedM = progress.alongM + movedM;
  const search = {
    fromM: wasLost ? 0 : progress.alongM - LOOK_BACK_M,
    expectedM,
    toleranceM: ROAD_TOLERANCE_M + (fix.accuracyM ?? 0),
  };
  const foundM =
    matchToLine(line, fix, { ...search, toM: expectedM + movedM + LOOK_AHEAD_M }) ??
    matchToLine(line, fix, { ...search, toM: Infinity });

  if (foundM === undefined) {
    const isSure = (fix.accuracyM ?? 0) <= SURE_ACCURACY_M;
    if (isSure) state.progress = { ...progress, strayFixes: progress.strayFixes + 1 };
    return;
  }
  state.progress = {
    ...progress,
    alongM: wasLost ? foundM : Math.max(progress.alongM, foundM),
    strayFixes: 0,
    turnsSpokenToM: wasLost ? foundM : progress.turnsSpokenToM,
  };
}

/** Speaks the coming turn, or asks for a way back to the route. */
export function giveDirections(step: Step): void {
  const { course, state } = step;
  const leg = currentLeg(state);
  const speedMps = state.track?.speedMps ?? 0;
  if (!leg || state.visit || speedMps < SLOW_MPS[course.mode]) return;

  if (!isOnRoad(state)) {
    if (course.roads !== 'full' || (metresLeft(course, state) ?? 0) < GROUNDS_M) return;
    if (leg.geometry && !state.progress.hasWarnedOffRoute) {
      state.progress = { ...state.progress, hasWarnedOffRoute: true };
      say(state, { kind: 'offRoute' });
    }
    if (state.now - (state.progress.rerouteAskedAt ?? -Infinity) >= REROUTE_EVERY_MS) {
      askForRoute(step);
    }
    return;
  }

  const { alongM, turnsSpokenToM } = state.progress;
  const turn = leg.turns.find(({ atM }) => atM > Math.max(turnsSpokenToM, alongM));
  const isBusy = state.prompts.some(({ prompt }) => prompt.kind === 'turn');
  const noticeM = Math.max(TURN_NOTICE.leastM, speedMps * TURN_NOTICE.seconds);
  if (!turn || isBusy || !speaksTurns(step) || turn.atM - alongM > noticeM) return;
  state.progress = { ...state.progress, turnsSpokenToM: turn.atM };
  say(state, { kind: 'turn', turn, inM: turn.atM - alongM });
}

export function askForRoute({ state, commands }: Step): void {
  const leg = currentLeg(state);
  if (!leg || !state.track) return;
  const { fix, recent } = state.track;
  const [oldest = fix] = recent;
  const hasHeading = metresBetween(oldest, fix) > ROAD_TOLERANCE_M / 2;
  state.progress = { ...state.progress, rerouteAskedAt: state.now };
  commands.push({
    type: 'reroute',
    fromId: leg.fromId,
    toId: leg.toId,
    from: { lat: fix.lat, lng: fix.lng },
    headingDeg: hasHeading ? headingBetween(oldest, fix) : undefined,
  });
}
