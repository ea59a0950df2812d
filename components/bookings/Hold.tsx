import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/core/api/bookings';
import { HOLD_MINUTES } from '@/core/bookings/rules';
import { formatMoney } from '@/core/marketplace/money';
import { MINUTE_MS, wallClock } from '@/core/time/zones';
import { openCardPage } from '@/services/cardPage';
import { refreshReads } from '@/services/queries';
import { showFailure } from '@/services/toast';

const HOLD_MS = HOLD_MINUTES * MINUTE_MS;

export function Hold({ booking, now }: { booking: Booking; now: string }) {
  const { t } = useTranslation();
  const leftMs = Math.min(HOLD_MS, Date.parse(booking.holdUntil) - Date.parse(now));
  return (
    <>
      {booking.declinedAt && <Banner tone="danger" message={t('bookings.hold.declined')} />}
      <Card fill="goldWash">
        <Text variant="capitals" color="goldText" centred>
          {t('bookings.hold.title')}
        </Text>
        <Text role="timer" variant="figure" centred>
          {wallClock(leftMs, 'UTC').format('m:ss')}
        </Text>
        <ProgressBar label={t('bookings.hold.title')} fraction={leftMs / HOLD_MS} color="gold" />
        <Text variant="caption" color="text" centred>
          {t('bookings.hold.waiting')}
        </Text>
      </Card>
    </>
  );
}

export function PayButton({ booking: { id, amountMinor, currency } }: { booking: Booking }) {
  const { t } = useTranslation();
  const pay = useMutation({
    mutationFn: openCardPage,
    onError: showFailure,
    onSettled: () => void refreshReads(),
  });
  return (
    <Button
      icon="card"
      label={t('bookings.hold.pay', { amount: formatMoney(amountMinor, currency) })}
      busy={pay.isPending}
      onPress={() => pay.mutate(id)}
    />
  );
}
