import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TourSummary } from '@/components/player/TourSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { getTour } from '@/core/api/tours';
import { recapOfRecord, recapOfState } from '@/core/tours/recap';
import { useRead } from '@/hooks/useApi';
import { PREVIEW_ID } from '@/stores/activeTour/preview';
import { useActiveTour } from '@/stores/activeTour/store';

export default function Summary() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useActiveTour(({ tour }) => (tour?.id === id ? tour : null));
  const record = useRead(getTour, { params: { id } }, { enabled: id !== PREVIEW_ID });

  if (own?.state.status === 'active') return <Redirect href="/tour/player" />;
  if (own) {
    // The server's copy has freshly signed links, for stories whose files have been cleared.
    const clips = own.plan.clips.map(
      (clip) =>
        record.data?.plan?.clips.find(
          ({ audioMd5, id }) => id === clip.id && audioMd5 === clip.audioMd5,
        ) ?? clip,
    );
    return <TourSummary recap={recapOfState({ ...own.plan, clips }, own.state)} />;
  }
  if (id === PREVIEW_ID) return <Redirect href="/tour/builder" />;
  if (record.data?.plan)
    return <TourSummary recap={recapOfRecord(record.data.plan, record.data)} />;
  return (
    <Screen title={t('player.summary.title')}>
      <Loaded read={record}>
        {() => <EmptyState icon="route" title={t('player.summary.draft')} />}
      </Loaded>
    </Screen>
  );
}
