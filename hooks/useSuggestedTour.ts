import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getSuggestedTour, type Region } from '@/core/api/catalogue';
import { isTourable } from '@/core/catalogue/featured';
import { useRead } from '@/hooks/useApi';
import { useCatalogue } from '@/hooks/useCatalogue';
import { showToast } from '@/services/toast';
import { newDraft, useDraft } from '@/stores/draft';

/** A region's suggested stops, none until they are known, and the way to make them the draft. */
export function useSuggestedTour(region: Region) {
  const { t } = useTranslation();
  const { wineryById } = useCatalogue();
  const params = { id: region.id };
  const { data } = useRead(getSuggestedTour, { params }, { enabled: isTourable(region) });
  const stops = (data?.stopIds ?? []).flatMap((id) => wineryById.get(id) ?? []);

  function plan() {
    const replaced = useDraft.getState();
    const stopIds = stops.map(({ id }) => id);
    newDraft({ stopIds });
    router.push('/tour/builder');
    if (replaced.stopIds.every((id) => stopIds.includes(id))) return;
    const undo = { label: t('common.undo'), onPress: () => newDraft(replaced) };
    showToast(t('explore.suggestion.replaced'), undo);
  }

  return { stops, plan };
}
