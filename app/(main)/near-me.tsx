import { useTranslation } from 'react-i18next';

import { DemoLocationCard } from '@/components/checkIns/DemoLocationCard';
import { LocationNeeded } from '@/components/checkIns/LocationNeeded';
import { NearbyWineries } from '@/components/checkIns/NearbyWineries';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNearby } from '@/hooks/useNearby';
import { isPrecise, useLocation } from '@/stores/location';

export default function NearMe() {
  const { t } = useTranslation();
  const { catalogue, fix, nearby, isLocating, locateAgain } = useNearby();
  const access = useLocation((location) => location.access);

  function content() {
    if (catalogue.status === 'failed')
      return <LoadFailure error={catalogue.error} onRetry={catalogue.refresh} />;
    if (catalogue.status === 'loading' || isLocating) return <Skeleton />;
    if (fix) return <NearbyWineries nearby={nearby} />;
    if (!isPrecise(access)) return <LocationNeeded />;
    return (
      <EmptyState
        icon="noLocation"
        title={t('checkIns.noFix.title')}
        message={t('checkIns.noFix.detail')}
        action={{ label: t('common.retry'), onPress: locateAgain }}
      />
    );
  }

  return (
    <Screen
      title={t('checkIns.near.title')}
      right={{ icon: 'locate', label: t('checkIns.near.locateAgain'), onPress: locateAgain }}
    >
      <DemoLocationCard />
      {content()}
    </Screen>
  );
}
