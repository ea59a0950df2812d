import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import { SeatCalendar } from '@/components/marketplace/SeatCalendar';
import { TourPicture } from '@/components/marketplace/TourPicture';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import type { GuidedTour } from '@/core/api/marketplace';
import { atLeast, boxAround } from '@/core/maps/box';
import { bookableDepartures } from '@/core/marketplace/filters';
import { formatMoney } from '@/core/marketplace/money';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useServerNow } from '@/hooks/useNow';
import { formatDuration, formatNumber } from '@/i18n/formats';

export function TourDetails({
  tour,
  onPickDate,
}: {
  tour: GuidedTour;
  onPickDate: (date: string) => void;
}) {
  const { t } = useTranslation();
  const { operator, rating, included } = tour;
  const onSale = bookableDepartures(tour, { partySize: 0 }, useServerNow());
  return (
    <>
      <Column gap="md">
        <TourPicture tour={tour} height={160} />
        <Column gap="xxs">
          <Text role="heading" aria-level={2} variant="title">
            {tour.title}
          </Text>
          <Text variant="secondary">{operator.name}</Text>
          {rating !== null && (
            <Text variant="label" color="goldText">
              {t('marketplace.rating', { rating: formatNumber(rating), count: tour.ratingCount })}
            </Text>
          )}
        </Column>
        <Inline align="stretch">
          <StatTile
            small
            tone="gold"
            value={formatMoney(tour.priceMinor, tour.currency)}
            label={t('marketplace.perPerson')}
          />
          <StatTile
            small
            value={formatDuration(tour.durationMin * 60)}
            label={t('marketplace.duration')}
          />
          <StatTile small value={String(tour.capacity)} label={t('marketplace.capacity')} />
        </Inline>
        <Text>{tour.description}</Text>
      </Column>
      <Section title={t('marketplace.sections.dates')}>
        <SeatCalendar departures={onSale} onPick={onPickDate} />
      </Section>
      <Wineries stopIds={tour.stopIds} />
      <Section title={t('marketplace.sections.details')}>
        <RowGroup>
          <Row icon="flag" title={t('marketplace.meetingPoint')} detail={tour.meetingPoint} />
          {included.length > 0 && (
            <Row icon="checked" title={t('marketplace.included')} detail={included.join('\n')} />
          )}
        </RowGroup>
      </Section>
      <Section title={t('marketplace.sections.operator')}>
        <Card>
          <Inline wrap spread>
            <Text variant="name">{operator.name}</Text>
            <Tag label={t('marketplace.vetted')} icon="verified" />
          </Inline>
          {operator.about ? (
            <Text variant="secondary" color="text">
              {operator.about}
            </Text>
          ) : null}
          <Text variant="caption">{t('marketplace.vettedMeans')}</Text>
        </Card>
      </Section>
    </>
  );
}

function Wineries({ stopIds }: { stopIds: string[] }) {
  const { t } = useTranslation();
  const { wineryById } = useCatalogue();
  const pins = useMemo(
    () =>
      stopIds
        .flatMap((id) => wineryById.get(id) ?? [])
        .map(({ id, name, lat, lng }, place) => ({ id, name, lat, lng, number: place + 1 })),
    [stopIds, wineryById],
  );
  if (pins.length === 0) return null;
  return (
    <Section title={t('marketplace.sections.wineries')}>
      <View style={styles.map}>
        <MapCanvas
          label={t('marketplace.map')}
          interactive={false}
          focus={atLeast(boxAround(pins))}
          pins={pins}
        />
      </View>
      <RowGroup>
        {pins.map(({ id, name, number }) => (
          <Row key={id} title={`${number}. ${name}`} onPress={() => router.push(`/winery/${id}`)} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 210, borderRadius: radius.card, overflow: 'hidden' },
});
