import type { AudioMetadata, AudioPlayer, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { claimAudioForPodcast, onNarrationStart } from '@/services/audio/mode';
import { createLastingPlayer } from '@/services/audio/player';
import { createSignal } from '@/services/signal';

export const podcastStatus = createSignal<AudioStatus>();

let player: AudioPlayer | undefined;
let isOnLockScreen = false;

onNarrationStart(() => {
  // Only on iOS does the tour leave the lock screen to the podcast.
  if (Platform.OS !== 'ios') isOnLockScreen = false;
});

export async function loadPodcast(uri: string, fromS: number): Promise<void> {
  player ??= createLastingPlayer(podcastStatus.emit);
  player.pause();
  player.replace({ uri });
  if (fromS > 0) await player.seekTo(fromS);
}

export async function playPodcast(metadata: AudioMetadata): Promise<void> {
  await claimAudioForPodcast();
  // Joining twice would answer each lock-screen button twice.
  if (isOnLockScreen) player?.updateLockScreenMetadata(metadata);
  else
    player?.setActiveForLockScreen(true, metadata, {
      showSeekBackward: true,
      showSeekForward: true,
    });
  isOnLockScreen = true;
  player?.play();
}

export function pausePodcast(): void {
  player?.pause();
}

export async function seekPodcast(toS: number): Promise<void> {
  await player?.seekTo(toS);
}

export function closePodcast(): void {
  pausePodcast();
  if (isOnLockScreen) player?.setActiveForLockScreen(false);
  isOnLockScreen = false;
}
