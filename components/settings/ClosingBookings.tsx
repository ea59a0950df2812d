import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { ClosingBooking } from '@/core/api/deletion';
import { formatMoney } from '@/core/marketplace/money';
import { dotted, formatDay } from '@/i18n/formats';

export function ClosingBookings({ bookings }: { bookings: ClosingBooking[] }) {
  const { t } = useTranslation();

  function outcomeOf({ paidMinor, refundMinor, currency }: ClosingBooking) {
    if (refundMinor > 0)
      return t('settings.deletion.refund', { amount: formatMoney(refundMinor, currency) });
    return t(paidMinor > 0 ? 'settings.deletion.noRefund' : 'settings.deletion.unpaid');
  }

  return (
    <Section title={t('settings.deletion.bookings')}>
      <RowGroup>
        {bookings.map((booking) => (
          <Row
            key={booking.id}
            icon="ticket"
            title={booking.title}
            detail={dotted([formatDay(booking.date), outcomeOf(booking)])}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
