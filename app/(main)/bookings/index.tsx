import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/bookings/StatusTag';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { listBookings, type Booking } from '@/core/api/bookings';
import { bookingPath } from '@/core/bookings/links';
import { endsAt, isHeld, isSold } from '@/core/bookings/rules';
import { formatMoney } from '@/core/marketplace/money';
import { usePages } from '@/hooks/useApi';
import { useServerNow } from '@/hooks/useNow';
import { formatMoment } from '@/i18n/formats';

export default function BookingsScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const bookings = usePages(listBookings);
  const isComing = (booking: Booking) =>
    isHeld(booking, now) || (isSold(booking) && endsAt(booking) > now);
  const seeTours = {
    label: t('bookings.empty.action'),
    onPress: () => router.dismissTo('/tours?kind=guided'),
  };
  return (
    <Screen title={t('account.pages.bookings')} scroll={false}>
      <Loaded inset read={bookings} height={110}>
        {(all) => {
          const coming = all.filter(isComing).reverse();
          return (
            <List
              data={[...coming, ...all.filter((booking) => !isComing(booking))]}
              renderItem={({ item, index }) => (
                <Column gap="md">
                  {(index === 0 || index === coming.length) && (
                    <Section title={t(`bookings.groups.${isComing(item) ? 'coming' : 'past'}`)} />
                  )}
                  <BookingCard booking={item} now={now} />
                </Column>
              )}
              onEndReached={bookings.loadMore}
              ListEmptyComponent={
                <EmptyState
                  icon="ticket"
                  title={t('bookings.empty.title')}
                  message={t('bookings.empty.message')}
                  action={seeTours}
                />
              }
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}

function BookingCard({ booking, now }: { booking: Booking; now: string }) {
  const { t } = useTranslation();
  const { id, title, startsAt, timeZone, partySize, amountMinor, currency } = booking;
  return (
    <Card onPress={() => router.push(bookingPath(id))}>
      <Column gap="xxs">
        <Text variant="subheading">{title}</Text>
        <Text variant="secondary">{`${formatMoment(startsAt, 'dayTime', timeZone)} · ${t('marketplace.people', { count: partySize })}`}</Text>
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
