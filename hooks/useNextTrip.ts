import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { planNextTrip } from '@/core/atlas/nextTrip';
import { useAtlas } from '@/hooks/useAtlas';
import { useCatalogue } from '@/hooks/useCatalogue';
import { formatDay } from '@/i18n/formats';
import { showToast } from '@/services/toast';
import { newDraft, useDraft } from '@/stores/draft';

/** Turns a region's unvisited cellar doors into the draft tour, and opens the builder. */
export function useNextTrip(): (regionId: string) => void {
  const { t } = useTranslation();
  const { visits, saved } = useAtlas();
  const { regionById, wineriesByRegion } = useCatalogue();

  return (regionId) => {
    const region = regionById.get(regionId);
    const traveller = {
      visitedIds: new Set(visits.map(({ wineryId }) => wineryId)),
      savedIds: new Set(saved.map(({ id }) => id)),
    };
    const wineries = wineriesByRegion.get(regionId) ?? [];
    const trip = region && planNextTrip(wineries, region.timeZone, traveller, Date.now());
    if (!trip) return showToast(t('atlas.trip.tooFew'));

    const { stopIds, day, startTime } = trip;
    const replaced = useDraft.getState();
    newDraft({ stopIds, leaveAt: startTime ? { date: day, time: startTime } : null });
    router.push('/tour/builder');
    const undo = { label: t('common.undo'), onPress: () => newDraft(replaced) };
    showToast(
      t('atlas.trip.planned', { count: stopIds.length, day: formatDay(day, 'day') }),
      replaced.stopIds.length > 0 ? undo : undefined,
    );
  };
}
