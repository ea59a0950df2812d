import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingCard } from '@/components/bookings/BookingCard';
import { Column } from '@/components/ui/Layout';
import { LoadedList } from '@/components/ui/LoadedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { listBookings, type Booking } from '@/core/api/bookings';
import { endsAt, isHeld, isSold } from '@/core/bookings/rules';
import { usePages } from '@/hooks/useApi';
import { useServerNow } from '@/hooks/useNow';

export default function BookingsScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const bookings = usePages(listBookings);
  const isComing = (booking: Booking) =>
    isHeld(booking, now) || (isSold(booking) && endsAt(booking) > now);
  const coming = bookings.data?.filter(isComing).reverse() ?? [];
  const past = bookings.data?.filter((booking) => !isComing(booking)) ?? [];
  const seeTours = {
    label: t('bookings.empty.action'),
    onPress: () => router.dismissTo('/tours?kind=guided'),
  };
  return (
    <Screen title={t('account.pages.bookings')} scroll={false}>
      <LoadedList
        read={bookings}
        data={[...coming, ...past]}
        skeletonHeight={110}
        renderItem={({ item, index }) => (
          <Column gap="md">
            {(index === 0 || index === coming.length) && (
              <Section title={t(`bookings.groups.${isComing(item) ? 'coming' : 'past'}`)} />
            )}
            <BookingCard booking={item} now={now} />
          </Column>
        )}
        empty={{
          icon: 'ticket',
          title: t('bookings.empty.title'),
          message: t('bookings.empty.message'),
          action: seeTours,
        }}
      />
    </Screen>
  );
}
