import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { claimAudioForNarration, giveUpAudioFocus } from '@/services/audio/mode';

let current: object | undefined;
/** Android's voice takes no audio focus, so silence is played under it to lower the music. */
let focusHolder: AudioPlayer | undefined;

/** Speaks in the phone's own voice. `onDone` follows a failure too, but not `stopSpeaking`. */
export function speak(text: string, ducks: boolean, onDone: () => void): void {
  stopSpeaking();
  const utterance = {};
  current = utterance;

  function finish(): void {
    if (current !== utterance) return;
    release();
    onDone();
  }

  claimAudioForNarration(ducks)
    .then(() => {
      if (current !== utterance) return;
      if (ducks && Platform.OS === 'android') holdFocus();
      Speech.speak(text, {
        language: 'en',
        // In a session of its own, iOS ducks other apps and restores them by itself.
        useApplicationAudioSession: !ducks,
        onDone: finish,
        onStopped: finish,
        onError: finish,
      });
    })
    .catch(finish);
}

export function stopSpeaking(): void {
  if (!current) return;
  release();
  void Speech.stop();
}

function holdFocus(): void {
  focusHolder ??= createAudioPlayer(require('@/assets/silence.wav'));
  focusHolder.loop = true;
  focusHolder.play();
}

function release(): void {
  current = undefined;
  focusHolder?.pause();
  giveUpAudioFocus();
}
