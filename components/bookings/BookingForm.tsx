import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundTerms } from '@/components/bookings/RefundTerms';
import { SeatCalendar } from '@/components/marketplace/SeatCalendar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Column, Inline } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { createBooking } from '@/core/api/bookings';
import type { Departure, GuidedTour } from '@/core/api/marketplace';
import { bookingPath } from '@/core/bookings/links';
import { amountFor } from '@/core/bookings/rules';
import { bookableDepartures } from '@/core/marketplace/filters';
import { formatMoney } from '@/core/marketplace/money';
import { useWrite } from '@/hooks/useApi';
import { useServerNow } from '@/hooks/useNow';
import { formatMoment } from '@/i18n/formats';
import { RETURN_TO } from '@/services/cardPage';

const USUAL_PARTY = 2;

type BookingFormProps = { tour: GuidedTour; date?: string; partySize?: number };

export function BookingForm({ tour, ...wanted }: BookingFormProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const [partySize, setPartySize] = useState(
    Math.min(tour.capacity, wanted.partySize || USUAL_PARTY),
  );
  const firstOn = (date?: string) =>
    bookableDepartures(tour, { date, partySize }, now)[0] ??
    bookableDepartures(tour, { date }, now)[0];
  // Held by id, so that a departure that fills up is named as full and never swapped unseen.
  const [departureId, setDepartureId] = useState((firstOn(wanted.date) ?? firstOn())?.id);
  const onSale = bookableDepartures(tour, { partySize: 0 }, now);
  const departure = onSale.find(({ id }) => id === departureId);
  const hasRoom = departure !== undefined && departure.seatsLeft >= partySize;
  const hold = useWrite(createBooking);
  const attempt = useRef({ id: '', departureId: '', partySize: 0 });

  function holdSeats({ id: chosenId }: Departure) {
    // The same choice keeps its id, so trying again after a timeout holds no second set of seats.
    if (attempt.current.departureId !== chosenId || attempt.current.partySize !== partySize) {
      attempt.current = { id: randomUUID(), departureId: chosenId, partySize };
    }
    hold.mutate(
      { body: { ...attempt.current, returnTo: RETURN_TO } },
      { onSuccess: ({ id }) => router.replace(bookingPath(id)) },
    );
  }

  const footer = departure && (
    <>
      <Inline spread>
        <Column grow gap="xxs">
          <Text variant="strong">{formatMoment(departure.startsAt, 'dayTime', tour.timeZone)}</Text>
          <Text variant="caption">
            {t('marketplace.book.sum', {
              partySize,
              price: formatMoney(tour.priceMinor, tour.currency),
            })}
          </Text>
        </Column>
        <Text variant="heading" color="brand">
          {formatMoney(amountFor(tour.priceMinor, partySize), tour.currency)}
        </Text>
      </Inline>
      <Button
        label={t('marketplace.book.hold')}
        disabled={!hasRoom}
        busy={hold.isPending}
        onPress={() => holdSeats(departure)}
      />
    </>
  );

  return (
    <Screen title={t('marketplace.book.title')} footer={footer}>
      <Column>
        <Stepper
          label={t('marketplace.book.party')}
          value={partySize}
          min={1}
          max={tour.capacity}
          onChange={setPartySize}
        />
        {departure && !hasRoom && (
          <Banner
            tone="caution"
            message={t('marketplace.book.tooFew', { count: departure.seatsLeft })}
          />
        )}
        <SeatCalendar
          departures={onSale}
          date={departure?.date}
          onPick={(date) => setDepartureId(firstOn(date)?.id)}
        />
      </Column>
      {departure && (
        <>
          <FieldFrame label={t('marketplace.book.time')}>
            <RowGroup>
              {onSale
                .filter(({ date }) => date === departure.date)
                .map(({ id, startsAt, seatsLeft }) => (
                  <Row
                    key={id}
                    title={formatMoment(startsAt, 'time', tour.timeZone)}
                    detail={t('marketplace.seatsLeft', { count: seatsLeft })}
                    icon="clock"
                    selected={id === departureId}
                    onPress={() => setDepartureId(id)}
                  />
                ))}
            </RowGroup>
          </FieldFrame>
          <RefundTerms startsAt={departure.startsAt} timeZone={tour.timeZone} />
        </>
      )}
    </Screen>
  );
}
