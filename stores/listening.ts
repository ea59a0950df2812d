import { create } from 'zustand';

import type { NarrationClip } from '@/core/api/tours';
import { t } from '@/i18n';
import { stopNarration } from '@/services/audio/narration';
import { showToast } from '@/services/toast';
import { playClip } from '@/stores/activeTour/commands';

/** The story being heard outside a tour, as from a summary. */
export const useListening = create<{ clipId: string | null }>(() => ({ clipId: null }));

export function listenTo(clip: NarrationClip): void {
  playClip(clip, 0, ({ type }) => {
    if (type === 'started') return;
    if (type === 'interrupted') stopNarration();
    if (type === 'failed') showToast(t('player.storyFailed'));
    useListening.setState({ clipId: null });
  });
  useListening.setState({ clipId: clip.id });
}

export function stopListening(): void {
  if (useListening.getState().clipId === null) return;
  stopNarration();
  useListening.setState({ clipId: null });
}
