import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TourDetails } from '@/components/marketplace/TourDetails';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useGuidedTour } from '@/hooks/useGuidedTour';

export default function GuidedTourScreen() {
  const { t } = useTranslation();
  const wanted = useLocalSearchParams<{ id: string; date?: string; party?: string }>();
  const read = useGuidedTour(wanted.id);
  const book = (date = wanted.date) =>
    router.push({ pathname: '/guided/book', params: { ...wanted, date } });
  const hasSeats = read.data?.departures.some(({ seatsLeft }) => seatsLeft > 0);
  return (
    <Screen
      title={t('marketplace.tour')}
      footer={hasSeats && <Button label={t('marketplace.book.start')} onPress={() => book()} />}
    >
      <Loaded read={read} height={160}>
        {(tour) => <TourDetails tour={tour} onPickDate={book} />}
      </Loaded>
    </Screen>
  );
}
