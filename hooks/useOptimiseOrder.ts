import { useTranslation } from 'react-i18next';

import { planTour, type TourPlan } from '@/core/api/tours';
import { useWrite } from '@/hooks/useApi';
import { formatDuration } from '@/i18n/formats';
import { showToast } from '@/services/toast';
import { changeDraft, useDraft } from '@/stores/draft';

/** Puts the draft's stops in their quickest order, and offers the old order back. */
export function useOptimiseOrder() {
  const { t } = useTranslation();
  const { mutate, isPending } = useWrite(planTour);

  function optimise(current: TourPlan) {
    const { mode, loop, stopIds, origin } = useDraft.getState();
    function apply(best: TourPlan) {
      if (useDraft.getState().stopIds !== stopIds) return;
      if (best.stopIds.join() === stopIds.join()) return showToast(t('tours.optimise.already'));
      changeDraft({ stopIds: best.stopIds });
      const saved = formatDuration(current.totalDurationS - best.totalDurationS);
      showToast(t('tours.optimise.saved', { saved }), {
        label: t('common.undo'),
        onPress: () => changeDraft({ stopIds }),
      });
    }
    mutate({ body: { mode, loop, stopIds, origin, optimise: true } }, { onSuccess: apply });
  }

  return { optimise, isOptimising: isPending };
}
