import { advance } from '@/core/engine/advance';
import { isParked } from '@/core/engine/standing';
import type { Happening, TourState } from '@/core/engine/types';
import { releaseAudio } from '@/services/tourAudio/library';
import { showTourControls } from '@/services/tourControls';
import { warningOnLeaving } from '@/stores/activeTour/closingDoor';
import { carryOut } from '@/stores/activeTour/commands';
import { controlsFor, switchOff } from '@/stores/activeTour/device';
import { reportNews } from '@/stores/activeTour/reports';
import { saveTour } from '@/stores/activeTour/saving';
import { underWay, useActiveTour, type ActiveTour } from '@/stores/activeTour/store';
import { holdSignIn } from '@/stores/session';

/**
 * Feeds one happening to the engine and acts on the result. It needs no screen and no timer. A
 * preview keeps its own clock, which stands still unless `at` moves it.
 */
export function dispatch(happening: Happening, at?: number): void {
  const before = underWay();
  if (!before) return;
  const now = at ?? (before.state.isPreview ? before.state.now : Date.now());
  const { state, commands } = advance(before.plan, before.state, { ...happening, at: now });
  const tour = { ...before, state };
  useActiveTour.setState({ tour });
  if (!state.isPreview) keepInStep(tour, before.state);

  const answer = (reply: Happening) => underWay()?.id === tour.id && dispatch(reply);
  for (const command of commands) carryOut(command, tour, answer);

  const hasLeftStop = before.state.visit && !state.visit && !state.isPreview;
  const warning = hasLeftStop && warningOnLeaving(tour);
  if (warning) dispatch({ type: 'announce', text: warning });
}

/** Brings the disk, the server and the lock screen up to date. */
function keepInStep(tour: ActiveTour, before: TourState): void {
  const { state } = tour;
  saveTour(tour);
  reportNews(tour, before);
  if (state.status === 'active') {
    holdSignIn(useActiveTour.getState().isRunning && !state.visit && !isParked(state));
  } else {
    switchOff();
    // Left uncleared, the files lapse by themselves.
    releaseAudio(tour.plan).catch(() => {});
  }
  showTourControls(controlsFor(tour));
}

/** A check-in tells the tour that its traveller has reached this winery. */
export function markArrived(wineryId: string): void {
  if (underWay()?.state.isPreview === false) dispatch({ type: 'arrived', stopId: wineryId });
}
