import * as Location from 'expo-location';

import type { Position } from '@/core/geo/distance';

const FIX_TIMEOUT_MS = 15_000;

export type CurrentFix = Position & { accuracyM: number; at: string };

/** Rejects when the device finds no position in time. */
export async function readDeviceFix(): Promise<CurrentFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timedOut = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No position in time')), FIX_TIMEOUT_MS);
  });
  // The web build takes `maximumAge`, and without it accepts a cached position of any age.
  const options = { accuracy: Location.Accuracy.Highest, maximumAge: 0 };
  const { coords, timestamp } = await Promise.race([
    Location.getCurrentPositionAsync(options),
    timedOut,
  ]).finally(() => clearTimeout(timer));
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    at: new Date(Math.round(timestamp)).toISOString(),
  };
}
