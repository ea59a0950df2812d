import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

// A browser rejects a play that is paused before it sounds, and expo-audio drops that promise.
if (Platform.OS === 'web') {
  addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && event.reason.name === 'AbortError')
      event.preventDefault();
  });
}

/** Not a hook's player, which would be released with its screen. */
export function createLastingPlayer(onStatus: (status: AudioStatus) => void): AudioPlayer {
  const player = createAudioPlayer(null);
  player.addListener('playbackStatusUpdate', onStatus);
  return player;
}
