import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/hooks/useCatalogue';
import { showToast } from '@/services/toast';
import { changeDraft, removeStop, useDraft } from '@/stores/draft';

/** Makes the labelled action that takes a stop out of the draft, with Undo. */
export function useRemoveStop() {
  const { t } = useTranslation();
  const { wineryById } = useCatalogue();
  return (wineryId: string) => {
    const name = wineryById.get(wineryId)?.name ?? '';
    function onPress() {
      const { stopIds } = useDraft.getState();
      removeStop(wineryId);
      showToast(t('tours.stop.removed', { name }), {
        label: t('common.undo'),
        onPress: () => changeDraft({ stopIds }),
      });
    }
    return { label: t('tours.stop.removeNamed', { name }), onPress };
  };
}
