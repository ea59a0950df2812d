import { getAtlas, saveWineryForLater } from '@/core/api/atlas';
import {
  createCheckIn,
  deleteCheckIn,
  setCheckInPrivacy,
  type CheckInResult,
} from '@/core/api/checkIns';
import { NoAnswer } from '@/core/api/client';
import type { AtlasChange } from '@/core/atlas/changes';
import { isRefusal } from '@/core/refusal';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { queryClient } from '@/services/queries';
import { showFailure } from '@/services/toast';
import { useConnection } from '@/stores/connection';
import { defineWrite, enqueue } from '@/stores/outbox';

export const atlasWrite = defineWrite({
  name: 'atlas',
  lane: 'atlas',
  async send(change: AtlasChange) {
    const result = await deliver(change);
    // The change stays queued until the saved atlas holds it, so that no pin vanishes in between.
    await queryClient.refetchQueries({ queryKey: [getAtlas.method, getAtlas.path] });
    if (!useConnection.getState().isOnline) throw new NoAnswer('offline');
    return result;
  },
  describeRefusal: (change, reason) =>
    change.type === 'checkIn'
      ? t('checkIns.sync.refused', { winery: change.place.name, reason })
      : t('checkIns.sync.changeRefused', { reason }),
  describeResult(change, result) {
    if (change.type !== 'checkIn' || !result?.badges.length) return undefined;
    const badges = result.badges.map(({ name }) => name).join(', ');
    return t('checkIns.sync.earned', { winery: change.place.name, badges });
  },
});

/** Shows at once, with or without a signal. */
export function changeAtlas(change: AtlasChange): void {
  enqueue(atlasWrite, change).catch(showFailure);
}

async function deliver(change: AtlasChange): Promise<CheckInResult | undefined> {
  if (change.type === 'checkIn') return call(createCheckIn, { body: change.checkIn });
  if (change.type === 'save') {
    await call(saveWineryForLater, {
      params: { id: change.place.id },
      body: { saved: change.saved },
    });
    return undefined;
  }
  const params = { id: change.id };
  const sending =
    change.type === 'delete'
      ? call(deleteCheckIn, { params })
      : call(setCheckInPrivacy, { params, body: { private: change.private } });
  // A check-in that is gone needs neither deleting nor hiding.
  await sending.catch((error: unknown) => {
    if (!isRefusal(error, 'notFound')) throw error;
  });
  return undefined;
}
