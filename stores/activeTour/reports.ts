import type { Input } from '@/core/api/endpoint';
import { reportProgress, startTour } from '@/core/api/tours';
import { legTally } from '@/core/engine/standing';
import type { TourState } from '@/core/engine/types';
import { isRefusal } from '@/core/refusal';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { noteAllowance } from '@/stores/activeTour/allowance';
import type { ActiveTour } from '@/stores/activeTour/store';
import { defineWrite, enqueue } from '@/stores/outbox';

const LANE = 'tours';

const offlineStart = defineWrite({
  name: 'tourStart',
  lane: LANE,
  send: async (request: Input<typeof startTour>) =>
    noteAllowance((await call(startTour, request)).allowance),
  describeRefusal: (_, reason) => t('player.notRecorded', { reason }),
});

const progress = defineWrite({
  name: 'tourProgress',
  lane: LANE,
  async send(request: Input<typeof reportProgress>) {
    await call(reportProgress, request).catch((error: unknown) => {
      // The start was refused, and the traveller has been told so once.
      if (!isRefusal(error, 'notStarted') && !isRefusal(error, 'notFound')) throw error;
    });
  },
  describeRefusal: (_, reason) => t('player.notRecorded', { reason }),
});

export function reportStart(request: Input<typeof startTour>): Promise<void> {
  return enqueue(offlineStart, request);
}

/** Each report holds everything so far, so the next one makes up for one that could not be stored. */
export function reportNews({ id, state }: ActiveTour, before: TourState): void {
  const hasNews =
    state.plays !== before.plays ||
    state.legIndex !== before.legIndex ||
    state.status !== before.status;
  if (!hasNews) return;
  const body = {
    ...legTally(state),
    plays: state.plays.map(({ clipId, at }) => ({ clipId, playedAt: new Date(at).toISOString() })),
    endedAt: state.endedAt === null ? undefined : new Date(state.endedAt).toISOString(),
  };
  enqueue(progress, { params: { id }, body }).catch(() => {});
}
