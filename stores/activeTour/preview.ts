import { create } from 'zustand';

import type { TourPlan } from '@/core/api/tours';
import { beginTour } from '@/core/engine/advance';
import { averageSpeed, fixAlong } from '@/core/engine/simulator';
import { currentLeg } from '@/core/engine/standing';
import type { Leg, TourState } from '@/core/engine/types';
import { SECOND_MS } from '@/core/time/zones';
import { dispatch } from '@/stores/activeTour/runtime';
import { underWay, useActiveTour } from '@/stores/activeTour/store';
import { usePreferences } from '@/stores/preferences';

export const PREVIEW_ID = 'preview';
export const PACES = [1, 10, 30] as const;
type Pace = (typeof PACES)[number];

const FRAME_MS = 250;
/** Until the first story, so that one is heard within seconds on any route. */
const OPENING_PACE = 60;
const LINGER_MS = 2500;
const LEAST_SPEED_MPS = 4;

export const usePreviewPace = create<{ pace: Pace }>(() => ({ pace: 10 }));

let frames: ReturnType<typeof setInterval> | undefined;

/** Plays the plan with a simulated traveller. Nothing is spent, saved or reported. */
export function startPreview(plan: TourPlan): void {
  if (underWay()?.state.isPreview === false) return;
  stopPreview();
  const speaksDirections = usePreferences.getState().spokenDirections;
  const state = beginTour(plan, Date.now(), { isPreview: true, speaksDirections });
  useActiveTour.setState({ tour: { id: PREVIEW_ID, plan, stayMinutes: {}, state } });

  const moveOn = createTraveller();
  let lastFrameAt = Date.now();
  frames = setInterval(() => {
    let realMs = Math.min(Date.now() - lastFrameAt, 4 * SECOND_MS);
    lastFrameAt = Date.now();
    // A second of the journey at a time, so that the pace drops the moment a story begins.
    for (let tour = underWay(); tour?.state.isPreview && realMs > 0; tour = underWay()) {
      if (tour.state.isPaused) return;
      const pace = paceFor(tour.state);
      const journeyMs = Math.min(SECOND_MS, Math.ceil(realMs * pace));
      moveOn(tour.state, journeyMs);
      realMs -= journeyMs / pace;
    }
    if (!underWay()?.state.isPreview) clearInterval(frames);
  }, FRAME_MS);
}

export function stopPreview(): void {
  clearInterval(frames);
  if (underWay()?.state.isPreview) dispatch({ type: 'end' });
}

/** Stories are heard in real time, so the journey slows to match and they still end at the gate. */
function paceFor({ story, speech, lastStoryAt, legIndex, visit, now }: TourState): number {
  if (story || speech || (visit && legIndex > 1 && now - visit.since < LINGER_MS)) return 1;
  const { pace } = usePreviewPace.getState();
  return lastStoryAt === null && pace > 1 ? OPENING_PACE : pace;
}

function createTraveller() {
  let road: Leg | undefined;
  let alongM = 0;

  return function moveOn(state: TourState, journeyMs: number): void {
    const at = state.now + journeyMs;
    // The tour sets out from its first stop, which is where the first routed leg begins.
    const leg = state.legs.slice(state.legIndex).find(({ geometry }) => geometry);
    if (!leg) return dispatch({ type: 'tick' }, at);
    if (leg !== road) alongM = leg === currentLeg(state) ? state.progress.alongM : 0;
    road = leg;

    const isListening = state.visit && state.legIndex > 1 && (state.story ?? state.speech);
    const speedMps = isListening || !state.track ? 0 : Math.max(LEAST_SPEED_MPS, averageSpeed(leg));
    alongM += (speedMps * journeyMs) / SECOND_MS;
    const fix = fixAlong(leg, alongM, speedMps, at);
    dispatch({ type: 'fixes', fixes: fix ? [fix] : [] }, at);
  };
}
