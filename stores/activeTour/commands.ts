import { rerouteLeg, type NarrationClip } from '@/core/api/tours';
import type { Command, Happening } from '@/core/engine/types';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { playNarration, stopNarration, type NarrationNews } from '@/services/audio/narration';
import { speak, stopSpeaking } from '@/services/speech';
import { audioUri } from '@/services/tourAudio/library';
import type { ActiveTour } from '@/stores/activeTour/store';
import { wordPrompt } from '@/stores/activeTour/wording';
import { usePreferences } from '@/stores/preferences';

/** Does what the engine asked, and tells it through `answer` how that went. */
export function carryOut(
  command: Command,
  { plan, state }: ActiveTour,
  answer: (happening: Happening) => void,
): void {
  const { ducking, units } = usePreferences.getState();
  switch (command.type) {
    case 'playStory': {
      const clip = plan.clips.find(({ id }) => id === command.clipId);
      if (clip) playClip(clip, command.fromS, (news) => answer(toHappening(news, clip.id)));
      return;
    }
    case 'stopStory':
      return stopNarration();
    case 'speak':
      return speak(wordPrompt(command.prompt, units), ducking, () =>
        answer({ type: 'speechFinished' }),
      );
    case 'stopSpeech':
      return stopSpeaking();
    case 'reroute': {
      if (state.isPreview) return;
      const { fromId, toId, from, headingDeg } = command;
      call(rerouteLeg, { body: { mode: plan.mode, from, toId, headingDeg } }).then(
        (leg) => answer({ type: 'rerouted', leg: { ...leg, fromId } }),
        // With no signal the stories play on, and the engine asks again further along.
        () => {},
      );
    }
  }
}

export function playClip(
  clip: NarrationClip,
  fromS: number,
  onNews: (news: NarrationNews) => void,
): void {
  const metadata = {
    title: clip.title,
    artist: clip.narratorName,
    albumTitle: t('common.appName'),
  };
  playNarration({
    uri: audioUri(clip),
    metadata,
    fromS,
    ducks: usePreferences.getState().ducking,
    onNews,
  });
}

function toHappening(news: NarrationNews, clipId: string): Happening {
  switch (news.type) {
    case 'started':
      return { type: 'storyStarted', clipId };
    case 'finished':
      return { type: 'storyFinished', clipId };
    case 'failed':
      return { type: 'storyFailed', clipId };
    case 'replaced':
      return { type: 'skipStory', clipId };
    case 'interrupted':
      return { type: 'storyInterrupted', clipId, positionS: news.positionS };
  }
}
