import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TourPicture } from '@/components/marketplace/TourPicture';
import { describeStart } from '@/components/marketplace/wording';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { GuidedTour } from '@/core/api/marketplace';
import { bookableDepartures, type TourFilter } from '@/core/marketplace/filters';
import { formatMoney } from '@/core/marketplace/money';
import { useServerNow } from '@/hooks/useNow';
import { dotted, formatDuration, formatNumber } from '@/i18n/formats';

type GuidedTourCardProps = {
  tour: GuidedTour;
  filter?: TourFilter;
  /** Leaves the picture out. */ plain?: boolean;
};

export function GuidedTourCard({ tour, filter = {}, plain }: GuidedTourCardProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const [next] = bookableDepartures(tour, filter, now);
  const facts = [
    formatDuration(tour.durationMin * 60),
    t('marketplace.stops', { count: tour.stopIds.length }),
    tour.rating &&
      t('marketplace.rating', { rating: formatNumber(tour.rating), count: tour.ratingCount }),
  ];
  const params = { id: tour.id, date: filter.date, party: filter.partySize };
  return (
    <Card onPress={() => router.push({ pathname: '/guided/[id]', params })}>
      {!plain && <TourPicture tour={tour} height={112} />}
      <Inline gap="md" align="flex-start">
        <Column grow gap="xxs">
          <Text variant="name">{tour.title}</Text>
          <Text variant="secondary">{tour.operator.name}</Text>
          <Text variant="caption">{dotted(facts)}</Text>
        </Column>
        <Column gap="xxs" align="flex-end">
          <Text variant="subheading" color="brand">
            {formatMoney(tour.priceMinor, tour.currency)}
          </Text>
          <Text variant="caption">{t('marketplace.perPerson')}</Text>
        </Column>
      </Inline>
      <Text variant="label" color={next ? 'brand' : 'textSoft'}>
        {next
          ? t('marketplace.next', {
              when: describeStart(next, tour.timeZone, now),
              seats: t('marketplace.seatsLeft', { count: next.seatsLeft }),
            })
          : t('marketplace.noDepartures')}
      </Text>
    </Card>
  );
}
