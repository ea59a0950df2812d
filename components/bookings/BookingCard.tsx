import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/bookings/StatusTag';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/core/api/bookings';
import { bookingPath } from '@/core/bookings/links';
import { formatMoney } from '@/core/marketplace/money';
import { dotted, formatMoment } from '@/i18n/formats';

export function BookingCard({ booking, now }: { booking: Booking; now: string }) {
  const { t } = useTranslation();
  const { id, title, startsAt, timeZone, partySize, amountMinor, currency } = booking;
  return (
    <Card onPress={() => router.push(bookingPath(id))}>
      <Column gap="xxs">
        <Text variant="subheading">{title}</Text>
        <Text variant="secondary">
          {dotted([
            formatMoment(startsAt, 'dayTime', timeZone),
            t('common.people', { count: partySize }),
          ])}
        </Text>
      </Column>
      <Inline spread>
        <StatusTag booking={booking} now={now} />
        <Text variant="name" color="brand">
          {formatMoney(amountMinor, currency)}
        </Text>
      </Inline>
    </Card>
  );
}
