import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GuidedTourCard } from '@/components/marketplace/GuidedTourCard';
import { Section } from '@/components/ui/Section';
import { listGuidedTours } from '@/core/api/marketplace';
import { useRead } from '@/hooks/useApi';

const MOST_SHOWN = 3;

/** Nothing, for a region with no guided tours. */
export function RegionGuidedTours({ regionId }: { regionId: string }) {
  const { t } = useTranslation();
  const tours = useRead(listGuidedTours, { params: { id: regionId } }).data?.items ?? [];
  if (tours.length === 0) return null;
  const seeAll = () =>
    router.dismissTo({ pathname: '/tours', params: { kind: 'guided', regionId } });
  return (
    <Section title={t('marketplace.title')} action={{ label: t('common.seeAll'), onPress: seeAll }}>
      {tours.slice(0, MOST_SHOWN).map((tour) => (
        <GuidedTourCard key={tour.id} tour={tour} plain />
      ))}
    </Section>
  );
}
