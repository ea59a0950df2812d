import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type { Fix } from '@/core/engine/types';

import { createFakeAudio } from './fakeAudio';
import * as files from './fakeFiles';
import * as keychain from './fakeKeychain';

type Task = (event: { data: unknown }) => Promise<void>;
type Posted = {
  identifier: string;
  content: { title: string; categoryIdentifier: string; data: object };
};

export const CLIP_BYTES = 1000;

const { setImmediate } = jest.requireActual('node:timers');

/** Lets every promise settle, and fires no timer. */
export async function settle(): Promise<void> {
  for (let turn = 0; turn < 3; turn++) await new Promise(setImmediate);
}

/** A phone whose storage outlives the app's process, which starts from the real entry file. */
export async function createPhone(os: 'ios' | 'android') {
  jest.useFakeTimers({
    now: new Date('2027-01-15T11:00:00+13:00'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  await AsyncStorage.clear();
  files.storedFiles.clear();
  let tasks = new Map<string, Task>();
  let appStateListeners = new Set<(state: string) => void>();
  let tapListeners: ((response: unknown) => void)[] = [];
  let watcher: ((location: unknown) => void) | undefined;

  const handset = {
    os,
    isVisible: true,
    access: 'always' as 'always' | 'whileUsing' | 'approximate' | 'denied',
    isAwake: false,
    /** The options of the running background updates. */
    tracking: undefined as Record<string, unknown> | undefined,
    trackingStarts: 0,
    notification: undefined as Posted | undefined,
    /** How many of the next downloads leave half a file. */
    badDownloads: 0,
    downloads: 0,
    toasts: [] as string[],
  };

  const location = {
    Accuracy: { BestForNavigation: 6 },
    ActivityType: { AutomotiveNavigation: 2, Fitness: 3 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: async () => ({
      granted: handset.access !== 'denied',
      [os]: { accuracy: handset.access === 'approximate' && (os === 'ios' ? 'reduced' : 'coarse') },
    }),
    getBackgroundPermissionsAsync: async () => ({ granted: handset.access === 'always' }),
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async () => Boolean(handset.tracking),
    stopLocationUpdatesAsync: async () => void (handset.tracking = undefined),
    async startLocationUpdatesAsync(_: string, options: Record<string, unknown>) {
      if (os === 'android' && !handset.isVisible)
        throw new Error('No foreground service may start from the background');
      handset.tracking = options;
      handset.trackingStarts += 1;
    },
    async watchPositionAsync(_: unknown, listener: (location: unknown) => void) {
      watcher = listener;
      return { remove: () => (watcher = undefined) };
    },
  };

  class File {
    static async downloadFileAsync(url: string, file: File) {
      handset.downloads += 1;
      const isWhole = handset.badDownloads-- <= 0;
      Object.assign(file, {
        size: isWhole ? CLIP_BYTES : CLIP_BYTES / 2,
        md5: /(\w+)\.mp3/.exec(url)?.[1],
      });
    }
    uri = 'file:///cache/partial';
  }

  function modules(audio: ReturnType<typeof createFakeAudio>) {
    const AppState = {
      get currentState() {
        return handset.isVisible ? 'active' : 'background';
      },
      addEventListener: (_: string, listener: (state: string) => void) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      },
    };
    return {
      axios,
      '@react-native-async-storage/async-storage': AsyncStorage,
      '@/services/files': files,
      '@/services/toast': { showToast: (text: string) => handset.toasts.push(text) },
      'expo-secure-store': keychain,
      'expo-router/entry': {},
      'react-native': { Platform: { OS: os }, AppState },
      'expo-constants': {},
      'expo-localization': {
        getLocales: () => [{ languageTag: 'en-NZ', measurementSystem: 'metric' }],
      },
      'expo-audio': audio.module,
      'expo-speech': audio.speechModule,
      'expo-location': location,
      'expo-file-system': { File, Paths: {} },
      'expo-task-manager': { defineTask: (name: string, task: Task) => tasks.set(name, task) },
      'expo-keep-awake': {
        activateKeepAwakeAsync: async () => void (handset.isAwake = true),
        deactivateKeepAwake: async () => void (handset.isAwake = false),
      },
      'expo-notifications': {
        AndroidImportance: {},
        AndroidNotificationVisibility: {},
        registerTaskAsync: async () => {},
        setNotificationChannelAsync: async () => {},
        setNotificationCategoryAsync: async () => {},
        addNotificationResponseReceivedListener: (listener: (response: unknown) => void) =>
          tapListeners.push(listener),
        scheduleNotificationAsync: async (posted: Posted) => void (handset.notification = posted),
        dismissNotificationAsync: async () => void (handset.notification = undefined),
      },
    };
  }

  /** Kills the process, if there is one, and starts another. */
  async function launch() {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    jest.resetModules();
    [tasks, appStateListeners, tapListeners, watcher] = [new Map(), new Set(), [], undefined];
    const audio = createFakeAudio(handset);
    for (const [name, fake] of Object.entries(modules(audio))) jest.doMock(name, () => fake);
    jest.requireActual('@/index');
    await settle();
    return {
      audio,
      ...jest.requireActual<typeof import('@/stores/activeTour/lifecycle')>(
        '@/stores/activeTour/lifecycle',
      ),
      ...jest.requireActual<typeof import('@/stores/activeTour/runtime')>(
        '@/stores/activeTour/runtime',
      ),
      ...jest.requireActual<typeof import('@/stores/activeTour/store')>(
        '@/stores/activeTour/store',
      ),
      ...jest.requireActual<typeof import('@/stores/activeTour/allowance')>(
        '@/stores/activeTour/allowance',
      ),
      ...jest.requireActual<typeof import('@/stores/session')>('@/stores/session'),
      ...jest.requireActual<typeof import('@/stores/outbox')>('@/stores/outbox'),
      ...jest.requireActual<typeof import('@/stores/preferences')>('@/stores/preferences'),
      ...jest.requireActual<typeof import('@/stores/catalogue')>('@/stores/catalogue'),
      ...jest.requireActual<typeof import('@/services/audio/mode')>('@/services/audio/mode'),
      ...jest.requireActual<typeof import('@/services/tourAudio/library')>(
        '@/services/tourAudio/library',
      ),
    };
  }

  const phone = Object.assign(handset, {
    app: await launch(),
    restartApp: async () => void (phone.app = await launch()),

    async setVisible(isVisible: boolean) {
      handset.isVisible = isVisible;
      appStateListeners.forEach((listener) => listener(isVisible ? 'active' : 'background'));
      await settle();
    },

    /** Time passes with no fix. Android's timers stand still in the background. */
    async pass(seconds: number) {
      if (os === 'android' && !handset.isVisible) jest.setSystemTime(Date.now() + seconds * 1000);
      else await jest.advanceTimersByTimeAsync(seconds * 1000);
      phone.app.audio.pass(seconds);
      await settle();
    },

    async deliver(fixes: Fix[]) {
      const locations = fixes.map(({ lat, lng, at, accuracyM, speedMps }) => ({
        timestamp: at,
        coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps },
      }));
      if (handset.isVisible) locations.forEach((each) => watcher?.(each));
      if (!handset.tracking) return;
      const task = tasks.get('tour-location');
      if (!task) throw new Error('An event for an undefined task unregisters it');
      await task({ data: { locations } });
    },

    /** Goes through these positions, one every `everyS` seconds from now. */
    async travel(fixes: Fix[], everyS = 1) {
      for (const fix of fixes) {
        await phone.pass(everyS);
        await phone.deliver([{ ...fix, at: Date.now() }]);
        await settle();
      }
    },

    /** Android gives a tap to the task and to the listener. */
    async tapAction(actionIdentifier: string) {
      const response = { actionIdentifier, notification: { request: handset.notification } };
      tapListeners.forEach((listener) => listener(response));
      await settle();
      if (os === 'android') await tasks.get('tour-controls')?.({ data: response });
      await settle();
    },
  });
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
