import * as Location from 'expo-location';
import { Platform } from 'react-native';

/** `approximate` is granted but too coarse for tours and check-ins. */
export type LocationAccess = 'unasked' | 'denied' | 'approximate' | 'whileUsing' | 'always';

export async function readLocationAccess(): Promise<LocationAccess> {
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  // A browser claims background access, but stops a hidden page's location.
  const always = Platform.OS !== 'web' && (await Location.getBackgroundPermissionsAsync()).granted;
  return always ? 'always' : 'whileUsing';
}

export async function askForLocation(level: 'whileUsing' | 'always'): Promise<LocationAccess> {
  await (level === 'always'
    ? Location.requestBackgroundPermissionsAsync()
    : Location.requestForegroundPermissionsAsync());
  return readLocationAccess();
}
