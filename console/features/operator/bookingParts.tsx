import { Badge, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

import { call, useWrite } from '@/console/api';
import { NoteDialog } from '@/console/components/form/NoteDialog';
import { guestName, moneyText, partyText } from '@/console/features/operator/formats';
import {
  confirmBooking,
  declineBooking,
  reasonForm,
  type GuestBooking,
} from '@/core/api/bookingsStaff';

const COLORS = {
  pendingPayment: 'neutral',
  paid: 'gold',
  confirmed: 'brand',
  cancelled: 'danger',
  refunded: 'neutral',
};

export function BookingStatus({ booking: { status } }: { booking: GuestBooking }) {
  const { t } = useTranslation();
  return (
    <Badge color={COLORS[status]} miw="max-content">
      {t(`operator.statuses.${status}`)}
    </Badge>
  );
}

export function ConfirmButton({ booking: { id } }: { booking: GuestBooking }) {
  const { t } = useTranslation();
  const confirm = useWrite(confirmBooking, { success: t('operator.bookings.confirmed') });
  return (
    <Button
      className="screen-only"
      loading={confirm.isPending}
      onClick={() => confirm.mutate({ params: { id } })}
    >
      {t('operator.bookings.confirm')}
    </Button>
  );
}

/** Declines a waiting booking, or cancels a confirmed one. */
export function TurnAwayButton({ booking }: { booking: GuestBooking }) {
  const { t } = useTranslation();
  const [isAsking, ask] = useDisclosure();
  const label = t(`operator.bookings.${booking.status === 'paid' ? 'decline' : 'cancel'}`);
  return (
    <>
      <Button variant="subtle" color="danger" size="xs" className="screen-only" onClick={ask.open}>
        {label}
      </Button>
      {isAsking && (
        <NoteDialog
          title={`${label}: ${partyText(booking)}`}
          label={t('operator.fields.note')}
          action={t('operator.bookings.declineAndRefund')}
          schema={reasonForm}
          onSend={(body) => call(declineBooking, { params: { id: booking.id }, body })}
          onClose={ask.close}
        >
          {t('operator.bookings.refund', { name: guestName(booking), amount: moneyText(booking) })}
        </NoteDialog>
      )}
    </>
  );
}
