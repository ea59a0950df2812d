import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';
import type { Fix } from '@/core/engine/types';
import type { TourMode } from '@/core/tours/rules';
import { t } from '@/i18n';
import { toFix } from '@/services/location/toFix';

const TASK = 'tour-location';
const BY_MODE = {
  drive: { timeInterval: 2000, activityType: Location.ActivityType.AutomotiveNavigation },
  bike: { timeInterval: 3000, activityType: Location.ActivityType.Fitness },
};

export type FixHandler = (fixes: Fix[]) => Promise<void>;

let handleFixes: FixHandler | undefined;
let watch: Location.LocationSubscription | undefined;

/** Must run when the entry file loads: an event for an undefined task unregisters that task. */
export function listenToFixes(handler: FixHandler): void {
  handleFixes = handler;
  // iOS reports a failure with no data. That still tells the engine the time.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    handler((data?.locations ?? []).map(toFix)),
  );
}

export function isLocationSwitchedOn(): Promise<boolean> {
  return Location.hasServicesEnabledAsync();
}

/** Call while the app is visible: Android refuses to start its service from the background. */
export async function startTracking(mode: TourMode, inBackground: boolean): Promise<void> {
  await stopTracking();
  const options = {
    ...BY_MODE[mode],
    accuracy: Location.Accuracy.BestForNavigation,
    // Fixes must keep coming when parked, for they are the engine's clock.
    ...(Platform.OS === 'android' && { distanceInterval: 0 }),
  };
  if (!inBackground) {
    watch = await Location.watchPositionAsync(
      options,
      (location) => void handleFixes?.([toFix(location)]),
    );
    return;
  }
  await Location.startLocationUpdatesAsync(TASK, {
    ...options,
    // Left to itself, iOS ends the updates for good at the first tasting.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('player.controls.serviceTitle'),
      notificationBody: t('player.controls.serviceBody'),
      notificationColor: colors.brand,
      killServiceOnDestroy: true,
    },
  });
}

export async function stopTracking(): Promise<void> {
  watch?.remove();
  watch = undefined;
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK);
}
