import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getEpisode, type Episode } from '@/core/api/podcasts';
import { t } from '@/i18n';
import { describeFailure } from '@/i18n/formats';
import { call, serverUrl } from '@/services/api';
import { onNarrationStart } from '@/services/audio/mode';
import {
  closePodcast,
  loadPodcast,
  pausePodcast,
  playPodcast,
  podcastStatus,
  seekPodcast,
} from '@/services/podcastPlayer';
import { storedAs } from '@/stores/persisted';
import { onAccountLeft } from '@/stores/session';

type Playback = {
  episodeId?: string;
  phase: 'idle' | 'loading' | 'playing' | 'paused';
  failure?: string;
};

const IDLE: Playback = { episodeId: undefined, phase: 'idle', failure: undefined };

export const usePodcast = create<Playback>(() => IDLE);

/** Whole seconds into each episode that was begun and not finished. */
export const usePositions = create<Record<string, number>>()(
  persist(() => ({}), storedAs('podcastPositions')),
);

/** Counts what overtakes an episode that is still loading: another tap, or a story. */
let turn = 0;

podcastStatus.on(({ playing, isBuffering, currentTime, didJustFinish, error }) => {
  const { episodeId, phase } = usePodcast.getState();
  if (!episodeId || phase === 'idle' || (phase === 'loading' && !error)) return;
  if (error) {
    turn++;
    // Idle, so that the next press fetches a fresh link: the old one may have expired.
    usePodcast.setState({ phase: 'idle', failure: t('podcasts.failed') });
  } else if (didJustFinish) {
    closeEpisode();
    notePosition(episodeId, 0);
  } else {
    usePodcast.setState({
      phase: playing || (isBuffering && phase === 'playing') ? 'playing' : 'paused',
    });
    // A file that has only just been opened reports 0 until its seek lands.
    if (currentTime > 0) notePosition(episodeId, currentTime);
  }
});

onNarrationStart(pauseEpisode);

onAccountLeft(() => {
  closeEpisode();
  usePositions.setState({}, true);
});

export async function playEpisode({ id, title, regionName }: Episode): Promise<void> {
  const { episodeId, phase } = usePodcast.getState();
  const isLoaded = episodeId === id && phase === 'paused';
  const ownTurn = ++turn;
  usePodcast.setState({ episodeId: id, phase: 'loading', failure: undefined });
  try {
    if (!isLoaded) {
      pausePodcast();
      const { audioUrl } = await call(getEpisode, { params: { id } });
      if (ownTurn !== turn) return;
      await loadPodcast(serverUrl(audioUrl), usePositions.getState()[id] ?? 0);
    }
    if (ownTurn === turn) await playPodcast({ title, artist: regionName ?? t('common.appName') });
    if (ownTurn === turn) usePodcast.setState({ phase: 'playing' });
    else if (usePodcast.getState().phase !== 'playing') pausePodcast();
  } catch (error) {
    if (ownTurn === turn) usePodcast.setState({ phase: 'idle', failure: describeFailure(error) });
  }
}

export function pauseEpisode(): void {
  turn++;
  pausePodcast();
  usePodcast.setState(({ phase }) => ({
    phase: phase === 'playing' || phase === 'paused' ? 'paused' : 'idle',
  }));
}

export async function skipBy({ id, durationS }: Episode, seconds: number): Promise<void> {
  const toS = Math.max(0, Math.min(durationS - 1, (usePositions.getState()[id] ?? 0) + seconds));
  notePosition(id, toS);
  await seekPodcast(toS);
}

function closeEpisode(): void {
  turn++;
  usePodcast.setState(IDLE);
  closePodcast();
}

function notePosition(episodeId: string, seconds: number): void {
  const whole = Math.floor(seconds);
  if (usePositions.getState()[episodeId] !== whole) usePositions.setState({ [episodeId]: whole });
}
