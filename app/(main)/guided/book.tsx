import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingForm } from '@/components/bookings/BookingForm';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useGuidedTour } from '@/hooks/useGuidedTour';

export default function BookScreen() {
  const { t } = useTranslation();
  const { id, date, party } = useLocalSearchParams<{ id: string; date?: string; party?: string }>();
  const read = useGuidedTour(id);
  if (read.data)
    return (
      <BookingForm tour={read.data} date={date} partySize={Math.abs(parseInt(party ?? '', 10))} />
    );
  return (
    <Screen title={t('marketplace.book.title')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
