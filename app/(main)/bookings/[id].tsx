import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingPage } from '@/components/bookings/BookingPage';
import { PayButton } from '@/components/bookings/Hold';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { isHeld } from '@/core/bookings/rules';
import { useBooking } from '@/hooks/useBooking';

export default function BookingScreen() {
  const { t } = useTranslation();
  const { now, ...read } = useBooking(useLocalSearchParams<{ id: string }>().id);
  const footer = read.data && isHeld(read.data, now) && <PayButton booking={read.data} />;
  return (
    <Screen title={t('bookings.title')} footer={footer}>
      <Loaded read={read} rows={1} height={360}>
        {(booking) => <BookingPage booking={booking} now={now} />}
      </Loaded>
    </Screen>
  );
}
