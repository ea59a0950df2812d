import { currentLeg } from '@/core/engine/standing';
import { STALE_FIX_MS } from '@/core/engine/tuning';
import type { Fix } from '@/core/engine/types';
import { SECOND_MS } from '@/core/time/zones';
import { checkNarration, playPressed } from '@/services/audio/narration';
import { isInForeground, onForeground } from '@/services/foreground';
import { listenToFixes } from '@/services/location/tracking';
import { clearAllAudio, clearUnclaimedAudio } from '@/services/tourAudio/library';
import { listenToTourControls, showTourControls, type ControlPress } from '@/services/tourControls';
import { controlsFor, hasAccessChanged, holdScreens, switchOn } from '@/stores/activeTour/device';
import { loadSavedTour, suspendTour } from '@/stores/activeTour/lifecycle';
import { dispatch } from '@/stores/activeTour/runtime';
import { saveTour, whenSaved } from '@/stores/activeTour/saving';
import { underWay, useActiveTour } from '@/stores/activeTour/store';
import { refreshLocationAccess } from '@/stores/location';
import { usePreferences } from '@/stores/preferences';
import { onAccountLeft } from '@/stores/session';

const TICK_MS = 5 * SECOND_MS;
/** Longer than any lunch: the tour was forgotten, and should stop draining the battery. */
const FORGOTTEN_MS = 4 * 3600 * SECOND_MS;

let lastSignOfGps = 0;
let ticker: ReturnType<typeof setInterval> | undefined;

/** Connects the tour to the phone. The entry file calls it, since no screen may ever be mounted. */
export function runToursInBackground(): void {
  listenToFixes(takeFixes);
  listenToTourControls(takePress);
  playPressed.on(() => void takePress({ type: 'resume' }));
  onForeground(() => void catchUp());
  usePreferences.subscribe(({ spokenDirections }) =>
    dispatch({ type: 'directions', isOn: spokenDirections }),
  );

  useActiveTour.subscribe(({ isRunning }, before) => {
    if (isRunning === before.isRunning) return;
    lastSignOfGps = Date.now();
    clearInterval(ticker);
    // Fixes drive the tour. This only notices, in the open app, that they have stopped coming.
    if (isRunning) ticker = setInterval(tick, TICK_MS);
  });

  onAccountLeft(() => {
    dispatch({ type: 'end' });
    useActiveTour.setState({ tour: null });
    saveTour(null);
    void clearAllAudio();
  });

  void loadSavedTour().then(clearUnclaimedAudio);
}

async function takeFixes(fixes: Fix[]): Promise<void> {
  await loadSavedTour();
  const tour = underWay();
  if (!tour || !useActiveTour.getState().isRunning) return;
  if (fixes.length > 0) lastSignOfGps = Date.now();
  checkNarration(!tour.state.speech);
  dispatch({ type: 'fixes', fixes });

  const state = underWay()?.state;
  const restingMs =
    state?.track && currentLeg(state) ? state.track.fix.at - state.track.rest.at : 0;
  if (restingMs > FORGOTTEN_MS) suspendTour();
  await whenSaved();
}

async function takePress(press: ControlPress): Promise<void> {
  await loadSavedTour();
  const tour = underWay();
  if (useActiveTour.getState().isRunning || tour?.state.isPreview) dispatch(press);
  else showTourControls(tour && controlsFor(tour));
  await whenSaved();
}

function tick(): void {
  dispatch({ type: 'tick' });
  if (isInForeground() && Date.now() - lastSignOfGps > STALE_FIX_MS) restartTracking();
}

async function catchUp(): Promise<void> {
  if (!useActiveTour.getState().isRunning) return dispatch({ type: 'tick' });
  holdScreens();
  await refreshLocationAccess();
  if (hasAccessChanged()) restartTracking();
  tick();
}

function restartTracking(): void {
  const tour = underWay();
  if (!tour) return;
  lastSignOfGps = Date.now();
  switchOn(tour.plan).then(
    // The tour may have ended meanwhile.
    () => useActiveTour.getState().isRunning || suspendTour(),
    // The player already shows what is wrong with location, and the next tick tries again.
    () => {},
  );
}
