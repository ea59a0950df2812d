import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { cancelBooking, quoteCancellation, type Booking } from '@/core/api/bookings';
import { isSold, REFUND_NOTICE_HOURS } from '@/core/bookings/rules';
import { formatMoney } from '@/core/marketplace/money';
import { MAX_STOPS, MIN_STOPS } from '@/core/tours/rules';
import { useCatalogue } from '@/hooks/useCatalogue';
import { call } from '@/services/api';
import { refreshReads } from '@/services/queries';
import { showFailure } from '@/services/toast';
import { confirm } from '@/stores/confirmation';
import { newDraft } from '@/stores/draft';

/** Asks the server what the refund would be, and cancels only on that quote. */
export function CancelButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const params = { id: booking.id };

  async function cancelOnQuote() {
    if (!isSold(booking)) return call(cancelBooking, { params });
    const { refundMinor } = await call(quoteCancellation, { params });
    const isSure = await confirm({
      title: t('bookings.cancel.question'),
      message:
        refundMinor > 0
          ? t('bookings.cancel.refund', { amount: formatMoney(refundMinor, booking.currency) })
          : t('bookings.cancel.noRefund', { hours: REFUND_NOTICE_HOURS }),
      confirmLabel: t('bookings.cancel.action'),
      cancelLabel: t('bookings.cancel.keep'),
      destructive: true,
    });
    return isSure && call(cancelBooking, { params, body: { quotedRefundMinor: refundMinor } });
  }

  const cancel = useMutation({
    mutationFn: cancelOnQuote,
    onError: showFailure,
    onSettled: () => refreshReads(),
  });
  return (
    <Button
      kind="danger"
      label={t(isSold(booking) ? 'bookings.cancel.action' : 'bookings.hold.release')}
      busy={cancel.isPending}
      onPress={() => cancel.mutate()}
    />
  );
}

/** Why the booking ended, where its money is, and what to do instead. */
export function Cancelled({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { wineryById } = useCatalogue();
  const { cancelReason, refundStatus, operatorNote, paidAt } = booking;
  const amount = formatMoney(booking.amountMinor, booking.currency);
  const lines = [
    operatorNote && `“${operatorNote}”`,
    paidAt && t(`bookings.refund.${refundStatus ?? 'none'}`, { amount }),
  ];
  const why = t(`bookings.cancelled.${cancelReason ?? 'holdLapsed'}`, {
    operator: booking.operatorName,
  });
  const stopIds = booking.stopIds.filter((id) => wineryById.get(id)?.routable).slice(0, MAX_STOPS);

  function takeAsAudioTour() {
    newDraft({ stopIds });
    router.push('/tour/builder');
  }

  return (
    <Column>
      <Banner
        tone={refundStatus === 'failed' ? 'caution' : 'neutral'}
        message={[why, ...lines].filter(Boolean).join('\n')}
      />
      <Button
        kind="secondary"
        icon="calendar"
        label={t('bookings.cancelled.otherDates')}
        onPress={() =>
          router.push({
            pathname: '/guided/[id]',
            params: { id: booking.guidedTourId, party: booking.partySize },
          })
        }
      />
      {stopIds.length >= MIN_STOPS && (
        <Button
          kind="secondary"
          icon="story"
          label={t('bookings.cancelled.asAudioTour')}
          onPress={takeAsAudioTour}
        />
      )}
    </Column>
  );
}
