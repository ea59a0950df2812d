import { useTranslation } from 'react-i18next';

import { CancelButton, Cancelled } from '@/components/bookings/Cancellation';
import { Hold } from '@/components/bookings/Hold';
import { RefundTerms } from '@/components/bookings/RefundTerms';
import { Ticket } from '@/components/bookings/Ticket';
import { StarsField } from '@/components/journal/Stars';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { getBookingCalendar, rateBooking, type Booking } from '@/core/api/bookings';
import { isHeld, isSold, mayCancel, mayRate } from '@/core/bookings/rules';
import { useWrite } from '@/hooks/useApi';
import { formatMoment } from '@/i18n/formats';
import { call } from '@/services/api';
import { shareFile } from '@/services/share';
import { showFailure } from '@/services/toast';

export function BookingPage({ booking, now }: { booking: Booking; now: string }) {
  const { t } = useTranslation();
  const { id, status, answerBy, startsAt, timeZone } = booking;
  const isLive = isHeld(booking, now) || isSold(booking);

  const addToCalendar = () =>
    call(getBookingCalendar, { params: { id } })
      .then((text) => shareFile('guided-tour.ics', 'text/calendar', text))
      .catch(showFailure);

  return (
    <>
      {isHeld(booking, now) && (
        <Column>
          <Hold booking={booking} now={now} />
          <RefundTerms startsAt={startsAt} timeZone={timeZone} />
        </Column>
      )}
      {status === 'paid' && answerBy && (
        <Banner
          tone="good"
          icon="checked"
          title={t('bookings.paid.title')}
          message={t('bookings.paid.message', {
            operator: booking.operatorName,
            answerBy: formatMoment(answerBy, 'dayTime', timeZone),
          })}
        />
      )}
      {!isLive && <Cancelled booking={booking} />}
      {mayRate(booking, now) && <Rating booking={booking} />}
      <Ticket booking={booking} now={now} />
      {isLive && mayCancel(booking, now) && (
        <Column>
          {isSold(booking) && (
            <>
              <Button
                kind="secondary"
                icon="calendar"
                label={t('bookings.ticket.addToCalendar')}
                onPress={addToCalendar}
              />
              <RefundTerms startsAt={startsAt} timeZone={timeZone} />
            </>
          )}
          <CancelButton booking={booking} />
        </Column>
      )}
    </>
  );
}

function Rating({ booking: { id, rating } }: { booking: Booking }) {
  const { t } = useTranslation();
  const rate = useWrite(rateBooking);
  const shown = (rate.isError ? undefined : rate.variables?.body.rating) ?? rating ?? 0;
  return (
    <Card>
      <StarsField
        label={t('bookings.rate.label')}
        hint={rating ? t('bookings.rate.thanks') : undefined}
        value={shown}
        onChange={(stars) =>
          rate.mutate({ params: { id }, body: rateBooking.body.parse({ rating: stars }) })
        }
      />
    </Card>
  );
}
