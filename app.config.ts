// Expo compiles this file alone. tsx lets it import the rest of the project.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP_SCHEME } from './core/bookings/links';
import { palette } from './core/look/palette';

const BRAND = palette.brand;
const APP_ID = process.env.APP_ID ?? 'app.winetourguide';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const config: ExpoConfig = {
  name: 'Wine Tour Guide',
  slug: 'wine-tour-guide',
  version: '1.0.0',
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: palette.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { LSApplicationQueriesSchemes: ['comgooglemaps', 'waze'] },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location plays each story at the right place and confirms your check-ins.',
        locationAlwaysAndWhenInUsePermission:
          'Your location keeps the stories playing during a tour while the phone is locked.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes the bottle photo for your wine journal.',
        photosPermission: 'Choose a bottle photo for your wine journal.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    'expo-localization',
  ],
};

export default config;
