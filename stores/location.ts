import { create } from 'zustand';

import type { Position } from '@/core/geo/distance';
import { SECOND_MS } from '@/core/time/zones';
import { readDeviceFix, type CurrentFix } from '@/services/location/currentFix';
import {
  askForLocation,
  readLocationAccess,
  type LocationAccess,
} from '@/services/location/permission';
import { underWay } from '@/stores/activeTour/store';

const SIMULATED_ACCURACY_M = 10;
const TOUR_FIX_FRESH_MS = 10 * SECOND_MS;

type LocationState = {
  access: LocationAccess;
  /** The demo's stand-in for the device's position. */
  simulated: Position | null;
};

export const useLocation = create<LocationState>(() => ({ access: 'unasked', simulated: null }));

export function isPrecise(access: LocationAccess): boolean {
  return access === 'whileUsing' || access === 'always';
}

export async function refreshLocationAccess(): Promise<void> {
  useLocation.setState({ access: await readLocationAccess() });
}

export async function requestLocationAccess(
  level: 'whileUsing' | 'always' = 'whileUsing',
): Promise<LocationAccess> {
  const access = await askForLocation(level);
  useLocation.setState({ access });
  return access;
}

export function simulateLocation(simulated: Position | null): void {
  useLocation.setState({ simulated });
}

/** Where the traveller is now, asking for permission the first time. Undefined if that cannot be known. */
export async function locate(): Promise<CurrentFix | undefined> {
  const { simulated, access } = useLocation.getState();
  if (simulated) {
    return {
      lat: simulated.lat,
      lng: simulated.lng,
      accuracyM: SIMULATED_ACCURACY_M,
      at: new Date().toISOString(),
    };
  }
  if (!isPrecise(access) && !isPrecise(await requestLocationAccess())) return undefined;
  return freshTourFix() ?? readDeviceFix().catch(() => undefined);
}

/** Saves a wait, and a browser that is already watching gives no new position until it changes. */
function freshTourFix(): CurrentFix | undefined {
  const state = underWay()?.state;
  const fix = state?.isPreview ? undefined : state?.track?.fix;
  if (!fix || Date.now() - fix.at > TOUR_FIX_FRESH_MS) return undefined;
  const { lat, lng, accuracyM, at } = fix;
  return { lat, lng, accuracyM: accuracyM ?? 0, at: new Date(at).toISOString() };
}
