import { setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { getEpisode, type Episode } from '@/core/api/podcasts';
import { claimAudioForNarration } from '@/services/audio/mode';
import { playEpisode, usePodcast, usePositions } from '@/stores/podcast';
import { signOut } from '@/stores/session';

import { fakeServer } from './support/fakeServer';
import { signInAs } from './support/traveller';

let report: (status: Partial<AudioStatus>) => void;
const mockPlayer = {
  playing: false,
  play: () => (mockPlayer.playing = true),
  pause: () => (mockPlayer.playing = false),
  replace: jest.fn(),
  seekTo: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
  addListener: (_: string, listener: typeof report) => (report = listener),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(async () => {}),
}));

const episode: Episode = {
  id: 'harvest',
  regionId: 'valley',
  regionName: 'Test Valley',
  title: 'Harvest',
  description: '',
  durationS: 600,
  memberOnly: false,
  locked: false,
};

const latestMode = () => jest.mocked(setAudioModeAsync).mock.lastCall?.[0];

beforeEach(async () => {
  await signOut();
  await signInAs();
  jest.clearAllMocks();
  let links = 0;
  fakeServer.on(getEpisode, () => ({
    ...episode,
    transcript: '',
    audioUrl: `/link-${++links}.mp3`,
  }));
});

test('an episode plays in the background, with lock-screen controls that the app follows', async () => {
  await playEpisode(episode);
  expect(latestMode()).toMatchObject({
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: true,
  });
  expect(mockPlayer.setActiveForLockScreen.mock.calls).toMatchObject([
    [true, { title: 'Harvest' }, {}],
  ]);
  report({ playing: false, currentTime: 12.7 });
  expect(usePodcast.getState().phase).toBe('paused');
  expect(usePositions.getState()).toEqual({ harvest: 12 });
});

test('it yields to narration, and takes the audio back only when asked', async () => {
  await playEpisode(episode);
  await claimAudioForNarration(true);
  expect(mockPlayer.playing).toBe(false);
  await playEpisode(episode);
  expect(mockPlayer.playing).toBe(true);
  expect(latestMode()?.interruptionMode).toBe('doNotMix');
  expect(mockPlayer.replace).toHaveBeenCalledTimes(1);
});

test('a story that starts while the episode loads is not talked over', async () => {
  const starting = playEpisode(episode);
  await claimAudioForNarration(true);
  await starting;
  expect(mockPlayer.playing).toBe(false);
  expect(latestMode()?.interruptionMode).toBe('duckOthers');
});

test('after a failure it resumes on a fresh link, and after the end it starts over', async () => {
  await playEpisode(episode);
  report({ playing: true, currentTime: 95 });
  report({ error: 'The link has expired' });
  await playEpisode(episode);
  expect(mockPlayer.replace).toHaveBeenLastCalledWith({ uri: expect.stringContaining('link-2') });
  expect(mockPlayer.seekTo.mock.calls).toEqual([[95]]);

  report({ didJustFinish: true, currentTime: 600 });
  report({ playing: false, currentTime: 600 });
  expect(usePositions.getState()).toEqual({ harvest: 0 });
});

test('signing out stops it and forgets the positions', async () => {
  await playEpisode(episode);
  report({ playing: true, currentTime: 30 });
  await signOut();
  expect([mockPlayer.playing, usePositions.getState()]).toEqual([false, {}]);
});
