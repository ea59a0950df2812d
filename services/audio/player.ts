import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

// A browser rejects a play that is paused before it sounds, and expo-audio drops that promise.
if (Platform.OS === 'web') {
  HTMLAudioElement.prototype.play = function playUnlessPaused() {
    return HTMLMediaElement.prototype.play.call(this).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  };
}

/** Not a hook's player, which would be released with its screen. */
export function createLastingPlayer(onStatus: (status: AudioStatus) => void): AudioPlayer {
  const player = createAudioPlayer(null);
  player.addListener('playbackStatusUpdate', onStatus);
  return player;
}
