import { execFileSync } from 'node:child_process';

import { expect, it } from 'vitest';

const introspected = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(introspected)._internal.modResults;

type ManifestEntry = { $: Record<string, string> };

it('asks iOS for background audio and location, with reasons, and not for the microphone', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location']));
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/story/);
  expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toMatch(/locked/);
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(ios.infoPlist).not.toHaveProperty('NSMotionUsageDescription');
});

it('asks Android for its two foreground services, and not for the microphone', () => {
  const { manifest } = android.manifest;
  const asked = manifest['uses-permission']
    .filter(({ $ }: ManifestEntry) => $['tools:node'] !== 'remove')
    .map(({ $ }: ManifestEntry) => $['android:name']?.replace('android.permission.', ''));
  expect(asked).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    ]),
  );
  expect(asked).not.toContain('RECORD_AUDIO');
  expect(JSON.stringify(manifest.application)).toContain('AudioControlsService');
});
