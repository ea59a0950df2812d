import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapCanvasProps } from '@/components/map/mapTypes';
import { PlatformMap } from '@/components/map/native/PlatformMap';
import { SketchMap } from '@/components/map/SketchMap';

/** Google's map where the build has a key. Without one, Apple's on iOS; Android's would crash. */
export function MapCanvas(props: MapCanvasProps) {
  const hasGoogleKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  if (Platform.OS === 'android' && !hasGoogleKey) return <SketchMap {...props} />;
  return <PlatformMap {...props} provider={hasGoogleKey ? 'google' : undefined} />;
}
