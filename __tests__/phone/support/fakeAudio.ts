type Status = {
  playing: boolean;
  currentTime: number;
  duration: number;
  didJustFinish?: boolean;
  error?: string;
};
type Handset = { os: 'ios' | 'android'; isVisible: boolean };

const CLIP_S = 30;
const SPEECH_S = 3;

/** expo-audio and expo-speech, with the faults of the real modules. Each process gets its own. */
export function createFakeAudio(handset: Handset) {
  const players: FakePlayer[] = [];
  let mode = 'mixWithOthers';
  let isActive = true;
  let speech: { leftS: number; onDone: () => void } | undefined;

  const audio = {
    isMusicDucked: false,
    /** What the next `play()` does instead of playing. It ducks all the same. */
    nextPlay: undefined as 'nothing' | 'error' | undefined,
    dropsFinishEvents: false,
    playCalls: 0,
    lockScreenStarts: 0,
    /** Each time a story began to sound. */
    tellings: [] as { uri: string; fromS: number; isMusicDucked: boolean; volume: number }[],
    spoken: [] as string[],
    overlaps: 0,
    narrator: () => players[0],
    isSounding: () => players.some(({ playing }) => playing),

    pass(seconds: number) {
      if (speech && players[0]?.playing) audio.overlaps += 1;
      players.forEach((player) => player.pass(seconds));
      if (!speech || (speech.leftS -= seconds) > 0) return;
      const { onDone } = speech;
      speech = undefined;
      onDone();
    },

    /** A call or lost headphones: playback just stops. iOS halves the volume and keeps the session. */
    interrupt() {
      const [player] = players;
      if (!player) return;
      player.playing = false;
      if (handset.os === 'ios') player.volume = 0.5;
      else audio.isMusicDucked = false;
      player.report();
    },

    /** iOS takes the session back even with nothing playing. */
    endCall() {
      if (handset.os === 'ios') audio.isMusicDucked = mode === 'duckOthers';
    },

    module: {
      createAudioPlayer(source: unknown) {
        const player = new FakePlayer(source !== null);
        players[source === null ? 0 : 1] = player;
        return player;
      },
      async setAudioModeAsync(given: {
        interruptionMode: string;
        playsInSilentMode?: boolean;
        shouldPlayInBackground?: boolean;
      }) {
        if (!given.playsInSilentMode || !given.shouldPlayInBackground)
          throw new Error('Omitted fields fall back to false');
        mode = given.interruptionMode;
      },
      async setIsAudioActiveAsync(active: boolean) {
        isActive = active;
        if (!active) players.forEach((player) => (player.playing = false));
        if (!active || handset.os === 'ios') audio.isMusicDucked = active && mode === 'duckOthers';
      },
    },

    speechModule: {
      speak(text: string, { onDone }: { onDone: () => void }) {
        audio.spoken.push(text);
        speech = { leftS: SPEECH_S, onDone };
      },
      stop: async () => void (speech = undefined),
    },
  };

  function releaseIfIdle() {
    if (!audio.isSounding()) audio.isMusicDucked = false;
  }

  class FakePlayer {
    playing = false;
    volume = 1;
    private uri = '';
    private currentTime = 0;
    private intendsToPlay = false;
    private listener?: (status: Status) => void;

    constructor(private readonly isSilence: boolean) {}

    get currentStatus(): Status {
      return { playing: this.playing, currentTime: this.currentTime, duration: CLIP_S };
    }

    addListener(_: string, listener: (status: Status) => void) {
      this.listener = listener;
    }

    replace({ uri }: { uri: string }) {
      this.uri = uri;
      this.currentTime = 0;
      // A finished Android player starts its next file at once, without focus.
      if (handset.os === 'android' && this.intendsToPlay) this.sound();
    }

    async seekTo(seconds: number) {
      this.currentTime = seconds;
    }

    play() {
      if (handset.os === 'ios' && !handset.isVisible && mode === 'doNotMix')
        throw new Error('cannotInterruptOthers');
      if (!isActive) return;
      audio.isMusicDucked = mode === 'duckOthers';
      if (this.isSilence) return void (this.playing = true);
      audio.playCalls += 1;
      const fault = audio.nextPlay;
      audio.nextPlay = undefined;
      if (fault === 'error')
        queueMicrotask(() => this.report({ error: 'The file could not be read' }));
      if (!fault && !this.playing) this.sound();
    }

    pause() {
      const wasPlaying = this.playing;
      this.playing = this.intendsToPlay = false;
      // Android gives up focus only when playing turns false.
      if (wasPlaying || handset.os === 'ios') releaseIfIdle();
    }

    setActiveForLockScreen(active: boolean) {
      if (active && !handset.isVisible)
        throw new Error('No foreground service may start from the background');
      if (active) audio.lockScreenStarts += 1;
    }

    updateLockScreenMetadata() {}

    pass(seconds: number) {
      if (!this.playing || this.isSilence) return;
      this.currentTime = Math.min(CLIP_S, this.currentTime + seconds);
      if (this.currentTime < CLIP_S) return this.report();
      this.playing = false;
      releaseIfIdle();
      if (!audio.dropsFinishEvents) this.report({ didJustFinish: true });
    }

    report(extra: Partial<Status> = {}) {
      this.listener?.({ ...this.currentStatus, ...extra });
    }

    private sound() {
      this.playing = this.intendsToPlay = true;
      if (!this.uri.endsWith('.mp3')) throw new Error('iOS plays nothing without a suffix');
      audio.tellings.push({
        uri: this.uri,
        fromS: this.currentTime,
        isMusicDucked: audio.isMusicDucked,
        volume: this.volume,
      });
    }
  }

  return audio;
}
