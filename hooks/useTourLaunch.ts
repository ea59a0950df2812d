import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { TourPlan } from '@/core/api/tours';
import { useTourDownload } from '@/hooks/useTourDownload';
import { refreshReads } from '@/services/queries';
import { showToast } from '@/services/toast';
import { knownStartsLeft, refreshAllowance } from '@/stores/activeTour/allowance';
import { Obstacle } from '@/stores/activeTour/device';
import { launchTour } from '@/stores/activeTour/lifecycle';
import { startPreview } from '@/stores/activeTour/preview';
import { underWay } from '@/stores/activeTour/store';
import { confirm } from '@/stores/confirmation';
import { newDraft, useDraft } from '@/stores/draft';

const QUOTA_PAGE = '/membership?reason=quota';

const isTourUnderWay = () => underWay()?.state.isPreview === false;

/** The builder's two ways on. */
export function useLeaveBuilder() {
  const { t } = useTranslation();
  const start = useMutation({
    mutationFn: refreshAllowance,
    onSuccess: () => router.push(knownStartsLeft() === 0 ? QUOTA_PAGE : '/tour/start'),
  });

  function preview(plan: TourPlan) {
    if (isTourUnderWay()) return showToast(t('player.start.tourUnderWay'));
    startPreview(plan);
    router.push('/tour/player');
  }

  return { preview, start: () => start.mutate(), isStarting: start.isPending };
}

/** Downloads the draft's audio, spends a start and opens the player. */
export function useTourLaunch(plan: TourPlan) {
  const { t } = useTranslation();
  const download = useTourDownload(plan);
  const launch = useMutation({
    async mutationFn() {
      const question = {
        title: t('player.confirm.replaceTitle'),
        message: t('player.confirm.replace'),
        confirmLabel: t('player.actions.end'),
      };
      if (isTourUnderWay() && !(await confirm(question))) return;
      await download.download().catch(() => {
        throw new Obstacle('download');
      });
      const { id, stayMinutes } = useDraft.getState();
      await launchTour({ id, plan, stayMinutes });
      router.dismissTo('/tours');
      router.push('/tour/player');
      newDraft();
      void refreshReads();
    },
    onError: (error) =>
      error instanceof Obstacle && error.reason === 'quota' && router.replace(QUOTA_PAGE),
  });
  return {
    download,
    launch: () => launch.mutate(),
    isLaunching: launch.isPending,
    failure: launch.error,
  };
}
