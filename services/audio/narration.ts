import type { AudioMetadata, AudioPlayer, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { claimAudioForNarration, giveUpAudioFocus, onPodcastStart } from '@/services/audio/mode';
import { createLastingPlayer } from '@/services/audio/player';
import { createSignal } from '@/services/signal';

/** iOS closes its audio session just after a pause, even under a clip that has begun to load. */
const IOS_SETTLE_MS = 500;
const NEAR_END_S = 0.5;

export type NarrationNews =
  /** `replaced`: something else was asked to play. */
  | { type: 'started' | 'finished' | 'failed' | 'replaced' }
  /** Stopped by a call, lost headphones or the lock screen: the modules do not say which. */
  | { type: 'interrupted'; positionS: number };

type Narration = {
  uri: Promise<string>;
  metadata: AudioMetadata;
  fromS: number;
  ducks: boolean;
  onNews: (news: NarrationNews) => void;
};

type Playing = Narration & { phase: 'loading' | 'starting' | 'sounding' | 'interrupted' };

/** Play was pressed on the lock screen or in the car while no story was on. */
export const playPressed = createSignal();

let player: AudioPlayer | undefined;
let current: Playing | undefined;
let pausedAt = 0;
let isOnLockScreen = false;

onPodcastStart(() => {
  isOnLockScreen = false;
  end('replaced');
});

export function playNarration(narration: Narration): void {
  const displaced = current;
  const playing: Playing = { ...narration, phase: 'loading' };
  stopNarration();
  current = playing;
  displaced?.onNews({ type: 'replaced' });
  begin(playing).catch(() => current === playing && end('failed'));
}

/** Silences the story and gives other apps their volume back. Every way out passes through here. */
export function stopNarration(): void {
  if (!current) return;
  current = undefined;
  player?.pause();
  pausedAt = Date.now();
  giveUpAudioFocus();
}

/** Catches up with a status that was never sent. `isSilent`: the tour is saying nothing at all. */
export function checkNarration(isSilent: boolean): void {
  if (!player) return;
  readStatus(player.currentStatus);
  // After a call iOS ducks other apps again with nothing playing. On Android this would cancel
  // the resume that follows a call.
  if (Platform.OS === 'ios' && (current ? current.phase === 'interrupted' : isSilent)) {
    player.pause();
    pausedAt = Date.now();
  }
}

/**
 * Call while the app is visible: on Android it starts a foreground service. iOS gives no media
 * card to an app that ducks, so there the notification's actions are the controls.
 */
export function joinLockScreen(metadata: AudioMetadata): void {
  if (isOnLockScreen || Platform.OS === 'ios') return;
  thePlayer().setActiveForLockScreen(true, metadata);
  isOnLockScreen = true;
}

export function leaveLockScreen(): void {
  if (isOnLockScreen) player?.setActiveForLockScreen(false);
  isOnLockScreen = false;
}

function thePlayer(): AudioPlayer {
  return (player ??= createLastingPlayer(readStatus));
}

async function begin(playing: Playing): Promise<void> {
  const [uri] = await Promise.all([playing.uri, claimAudioForNarration(playing.ducks)]);
  // iOS, unlike Android, keeps timers running in the background.
  const settleMs = Platform.OS === 'ios' ? pausedAt + IOS_SETTLE_MS - Date.now() : 0;
  if (settleMs > 0) await new Promise((resolve) => setTimeout(resolve, settleMs));
  if (current !== playing) return;

  const audio = thePlayer();
  // A finished Android player would start its next file at once, without ducking anything.
  audio.pause();
  audio.replace({ uri });
  // An interruption may have left the volume halved.
  audio.volume = 1;
  if (playing.fromS > 0) await audio.seekTo(playing.fromS);
  if (current !== playing) return;
  if (isOnLockScreen) audio.updateLockScreenMetadata(playing.metadata);
  playing.phase = 'starting';
  audio.play();
}

function readStatus(status: AudioStatus): void {
  if (!current) {
    if (!player?.playing) return;
    player.pause();
    playPressed.emit();
    return;
  }
  const { phase, fromS, onNews } = current;
  if (phase === 'loading') return;
  const isAtEnd = status.duration > 0 && status.currentTime >= status.duration - NEAR_END_S;

  if (status.error) end('failed');
  else if (status.didJustFinish || (isAtEnd && !status.playing)) {
    // A finish can be reported twice, and the second must not end the next clip.
    if (phase !== 'starting' || fromS >= status.duration - 2 * NEAR_END_S) end('finished');
  } else if (phase === 'sounding') {
    if (status.playing || status.isBuffering) return;
    current.phase = 'interrupted';
    if (Platform.OS === 'ios') player?.pause();
    onNews({ type: 'interrupted', positionS: status.currentTime });
  } else if (status.playing && status.currentTime > fromS) {
    current.phase = 'sounding';
    // Android's lock screen resumes without asking for focus, so nothing would be ducked.
    if (phase === 'interrupted') player?.play();
    onNews({ type: 'started' });
  }
}

function end(type: 'finished' | 'failed' | 'replaced'): void {
  const ended = current;
  stopNarration();
  ended?.onNews({ type });
}
