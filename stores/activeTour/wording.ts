import type { Turn } from '@/core/api/tours';
import { currentLeg, stopOf } from '@/core/engine/standing';
import type { Bend, Prompt } from '@/core/engine/types';
import { t } from '@/i18n';
import { METRES_PER_FOOT, METRES_PER_MILE, type Units } from '@/i18n/formats';
import type { ActiveTour } from '@/stores/activeTour/store';

/** Nearer than this, a turn is "now" and a distance would only be in the way. */
const AT_HAND_M = 70;

/** "At Cloudy Bay" or "Next: Framingham". */
export function describeWhereabouts({ plan, state }: ActiveTour): string {
  const name = stopOf(plan, state.visit?.stopId ?? currentLeg(state)?.toId)?.name ?? '';
  return t(state.visit ? 'player.atNamed' : 'player.nextNamed', { name });
}

export function describeTurn(turn: Turn | Bend): string {
  return 'bend' in turn ? t(`player.bends.${turn.bend}`) : turn.instruction;
}

export function wordPrompt(prompt: Prompt, units: Units): string {
  switch (prompt.kind) {
    case 'turn': {
      const instruction = describeTurn(prompt.turn);
      if (prompt.inM < AT_HAND_M) return instruction;
      return t('player.spoken.turn', { distance: spokenDistance(prompt.inM, units), instruction });
    }
    case 'nextStop':
      return t('player.spoken.nextStop', {
        name: prompt.name,
        distance: spokenDistance(prompt.distanceM, units),
      });
    case 'arrival':
      return t(prompt.isLast ? 'player.spoken.lastArrival' : 'player.spoken.arrival', {
        name: prompt.name,
      });
    case 'offRoute':
      return t('player.spoken.offRoute');
    case 'notice':
      return prompt.text;
  }
}

/** In whole words and round figures, as a passenger would say it. */
function spokenDistance(metres: number, units: Units): string {
  const inStepsOf = (step: number, value: number) => ({
    count: Math.max(1, Math.round(value / step)) * step,
  });
  const roughly = (value: number) => ({ count: Number(value.toFixed(value < 3 ? 1 : 0)) });
  if (units === 'metric') {
    return metres < 975
      ? t('player.spoken.metres', inStepsOf(50, metres))
      : t('player.spoken.kilometres', roughly(metres / 1000));
  }
  return metres < 320
    ? t('player.spoken.feet', inStepsOf(100, metres / METRES_PER_FOOT))
    : t('player.spoken.miles', roughly(metres / METRES_PER_MILE));
}
