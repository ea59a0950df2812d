import { NoAnswer } from '@/core/api/client';
import { startTour, type TourPlan } from '@/core/api/tours';
import { beginTour } from '@/core/engine/advance';
import { isRefusal } from '@/core/refusal';
import { call } from '@/services/api';
import { missingAudio } from '@/services/tourAudio/library';
import { knownStartsLeft, noteAllowance, spendStartOffline } from '@/stores/activeTour/allowance';
import { Obstacle, switchOff, switchOn } from '@/stores/activeTour/device';
import { reportStart } from '@/stores/activeTour/reports';
import { dispatch } from '@/stores/activeTour/runtime';
import { readSavedTour, whenSaved } from '@/stores/activeTour/saving';
import { underWay, useActiveTour, type ActiveTour } from '@/stores/activeTour/store';
import { usePreferences } from '@/stores/preferences';

let loading: Promise<void> | undefined;

/** Reads back a tour that the process died under. It stays silent until the traveller resumes it. */
export function loadSavedTour(): Promise<void> {
  loading ??= readSavedTour()
    .catch(() => null)
    .then((tour) => {
      useActiveTour.setState({ tour, isLoaded: true });
      if (underWay()) suspendTour();
    });
  return loading;
}

export function suspendTour(): void {
  switchOff();
  dispatch({ type: 'restored' });
}

/** Spends a start, last of all: whatever fails before that costs nothing. */
export async function launchTour({
  id,
  plan,
  stayMinutes,
}: Omit<ActiveTour, 'state'>): Promise<void> {
  await loadSavedTour();
  if ((await missingAudio(plan.clips)).length > 0) throw new Obstacle('download');
  dispatch({ type: 'end' });
  try {
    await switchOn(plan);
    await spendStart(id, plan);
  } catch (error) {
    switchOff();
    throw error;
  }
  const state = beginTour(plan, Date.now(), {
    speaksDirections: usePreferences.getState().spokenDirections,
  });
  useActiveTour.setState({ tour: { id, plan, stayMinutes, state }, isRunning: true });
  dispatch({ type: 'tick' });
  await whenSaved();
}

/** Needs no network. After a kill it must be called from the open app. */
export async function resumeTour(): Promise<void> {
  const tour = underWay();
  if (tour && !tour.state.isPreview && !useActiveTour.getState().isRunning) {
    await switchOn(tour.plan);
    if (!underWay()) return switchOff();
    useActiveTour.setState({ isRunning: true });
    dispatch({ type: 'directions', isOn: usePreferences.getState().spokenDirections });
  }
  dispatch({ type: 'resume' });
}

async function spendStart(id: string, { mode, loop, stopIds }: TourPlan): Promise<void> {
  const request = { params: { id }, body: { mode, loop, stopIds } };
  try {
    noteAllowance((await call(startTour, request)).allowance);
  } catch (error) {
    if (isRefusal(error, 'quotaReached')) throw new Obstacle('quota');
    const startsLeft = knownStartsLeft();
    if (!(error instanceof NoAnswer) || startsLeft === undefined) throw error;
    if (startsLeft === 0) throw new Obstacle('quota');
    await reportStart({
      ...request,
      body: { ...request.body, startedAt: new Date().toISOString() },
    });
    spendStartOffline();
  }
}
