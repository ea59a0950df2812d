import { ActionSheetIOS, Linking, Platform } from 'react-native';

import type { Position } from '@/core/geo/distance';
import { directionsLink, type NavigationApp } from '@/core/maps/directions';
import type { TourMode } from '@/core/tours/rules';
import { t } from '@/i18n';
import { openLink } from '@/services/links';

const OPTIONAL_APPS = [
  { app: 'google', scheme: 'comgooglemaps://', modes: ['drive', 'bike'] },
  { app: 'waze', scheme: 'waze://', modes: ['drive'] },
] as const;

/** Hands a destination to a navigation app. An iPhone with several asks which. Never throws. */
export async function openDirections(
  place: Position & { name: string },
  mode: TourMode = 'drive',
): Promise<void> {
  const app = Platform.OS === 'ios' ? await chooseApp(place.name, mode) : 'google';
  if (app) await openLink(directionsLink(app, place, mode));
}

async function chooseApp(title: string, mode: TourMode): Promise<NavigationApp | undefined> {
  const apps: NavigationApp[] = ['apple'];
  for (const { app, scheme, modes } of OPTIONAL_APPS) {
    const suits = modes.some((supported) => supported === mode);
    if (suits && (await Linking.canOpenURL(scheme).catch(() => false))) apps.push(app);
  }
  if (apps.length === 1) return 'apple';
  const options = [...apps.map((app) => t(`map.apps.${app}`)), t('common.cancel')];
  return new Promise((resolve) =>
    ActionSheetIOS.showActionSheetWithOptions(
      { title, options, cancelButtonIndex: apps.length },
      (index) => resolve(apps[index]),
    ),
  );
}
