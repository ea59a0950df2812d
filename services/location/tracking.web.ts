import type { Fix } from '@/core/engine/types';
import { toFix } from '@/services/location/toFix';
import type { FixHandler } from '@/services/location/tracking';

const REPEAT_MS = 2000;

let handleFixes: FixHandler | undefined;
let watchId: number | undefined;
let repeat: ReturnType<typeof setTimeout> | undefined;

export function listenToFixes(handler: FixHandler): void {
  handleFixes = handler;
}

export async function isLocationSwitchedOn(): Promise<boolean> {
  return true;
}

export async function startTracking(): Promise<void> {
  await stopTracking();
  watchId = navigator.geolocation.watchPosition(
    (position) => report(toFix(position)),
    () => clearTimeout(repeat),
    { enableHighAccuracy: true },
  );
}

export async function stopTracking(): Promise<void> {
  clearTimeout(repeat);
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

/** A browser reports only changes, so until the next one the last position is the present one. */
function report(fix: Fix): void {
  clearTimeout(repeat);
  repeat = setTimeout(() => !document.hidden && report({ ...fix, speedMps: null }), REPEAT_MS);
  void handleFixes?.([{ ...fix, at: Date.now() }]);
}
