import { setAudioModeAsync, setIsAudioActiveAsync, type InterruptionMode } from 'expo-audio';
import { Platform } from 'react-native';

import { createSignal } from '@/services/signal';
import { takeTurns } from '@/services/turns';

const narrationStart = createSignal();
const podcastStart = createSignal();
const inTurn = takeTurns();

/** A podcast pauses itself on this. */
export const onNarrationStart = narrationStart.on;
export const onPodcastStart = podcastStart.on;

/** Both modes mix, which is what lets iOS start a clip in the background. */
export function claimAudioForNarration(ducks: boolean): Promise<void> {
  narrationStart.emit();
  return inTurn(() => setMode(ducks ? 'duckOthers' : 'mixWithOthers'));
}

/** Await this before every `play()` of a podcast, since narration changes the mode for the whole app. */
export function claimAudioForPodcast(): Promise<void> {
  podcastStart.emit();
  return inTurn(() => setMode('doNotMix'));
}

/** Android keeps other apps quiet after a clip that never began, unless audio is switched off and on. */
export function giveUpAudioFocus(): void {
  if (Platform.OS !== 'android') return;
  void inTurn(() => setIsAudioActiveAsync(false));
  void inTurn(() => setIsAudioActiveAsync(true));
}

function setMode(interruptionMode: InterruptionMode): Promise<void> {
  // The call replaces the mode and does not merge, so every field goes every time.
  return setAudioModeAsync({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}
