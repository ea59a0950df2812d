import { awaitsResume } from '@/core/engine/standing';
import { t } from '@/i18n';
import { joinLockScreen, leaveLockScreen } from '@/services/audio/narration';
import { keepScreenAwake, whenInForeground } from '@/services/foreground';
import { isLocationSwitchedOn, startTracking, stopTracking } from '@/services/location/tracking';
import type { TourControls } from '@/services/tourControls';
import { useActiveTour, type ActiveTour } from '@/stores/activeTour/store';
import { describeWhereabouts } from '@/stores/activeTour/wording';
import {
  isPrecise,
  requestLocationAccess,
  refreshLocationAccess,
  useLocation,
} from '@/stores/location';
import { holdSignIn } from '@/stores/session';

/** Why a tour cannot start or resume. */
export class Obstacle extends Error {
  constructor(readonly reason: 'noLocation' | 'locationOff' | 'download' | 'quota') {
    super(`The tour cannot start: ${reason}`);
  }
}

let tracksInBackground = false;

/** Starts everything that only a visible app may start. Safe to call again. */
export async function switchOn({ mode }: ActiveTour['plan']): Promise<void> {
  await whenInForeground();
  await refreshLocationAccess();
  if (useLocation.getState().access === 'unasked') await requestLocationAccess();
  const { access } = useLocation.getState();
  if (!isPrecise(access)) throw new Obstacle('noLocation');
  if (!(await isLocationSwitchedOn())) throw new Obstacle('locationOff');
  tracksInBackground = access === 'always';
  await startTracking(mode, tracksInBackground);
  holdScreens();
}

/** A podcast takes the lock screen, and a browser drops its wake lock, so this is done on each return. */
export function holdScreens(): void {
  joinLockScreen({ title: t('player.controls.serviceTitle'), artist: t('common.appName') });
  keepScreenAwake(!tracksInBackground);
}

export function hasAccessChanged(): boolean {
  return tracksInBackground !== (useLocation.getState().access === 'always');
}

export function switchOff(): void {
  useActiveTour.setState({ isRunning: false });
  // Stopping can be refused once the permission is gone, and then nothing is running anyway.
  stopTracking().catch(() => {});
  leaveLockScreen();
  keepScreenAwake(false);
  holdSignIn(false);
}

export function controlsFor(tour: ActiveTour): TourControls | null {
  const { plan, state } = tour;
  if (state.status !== 'active') return null;
  if (!useActiveTour.getState().isRunning) {
    return {
      look: 'stopped',
      title: t('player.controls.stoppedTitle'),
      body: t('player.controls.stoppedBody'),
    };
  }
  const title = describeWhereabouts(tour);
  if (awaitsResume(state)) {
    return { look: 'paused', title, body: t('player.paused') };
  }
  const clip = plan.clips.find(({ id }) => id === state.story?.clipId);
  return clip
    ? { look: 'telling', title, body: clip.title, clipId: clip.id }
    : { look: 'travelling', title, body: t('player.controls.serviceBody') };
}
