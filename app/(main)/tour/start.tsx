import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BeforeYouGo } from '@/components/player/BeforeYouGo';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { MIN_STOPS } from '@/core/tours/rules';
import { useDraftPlan } from '@/hooks/useDraftPlan';
import { useDraft } from '@/stores/draft';

export default function TourStart() {
  const { t } = useTranslation();
  const plan = useDraftPlan();
  const hasStops = useDraft(({ stopIds }) => stopIds.length >= MIN_STOPS);
  if (plan.data) return <BeforeYouGo plan={plan.data} />;
  return (
    <Screen title={t('player.start.title')}>
      {hasStops ? (
        <Loaded read={plan}>{() => null}</Loaded>
      ) : (
        <EmptyState
          icon="route"
          title={t('tours.builder.emptyTitle')}
          action={{ label: t('tours.home.open'), onPress: () => router.dismissTo('/tour/builder') }}
        />
      )}
    </Screen>
  );
}
