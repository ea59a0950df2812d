import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Chip';
import type { Booking } from '@/core/api/bookings';
import { isHeld } from '@/core/bookings/rules';

const TONES = {
  pendingPayment: 'caution',
  paid: 'gold',
  confirmed: 'good',
  cancelled: 'neutral',
  refunded: 'neutral',
  lapsed: 'neutral',
} as const;

export function StatusTag({ booking, now }: { booking: Booking; now: string }) {
  const { t } = useTranslation();
  // A hold ends by the clock, a little before the server marks it.
  const hasLapsed = booking.status === 'pendingPayment' && !isHeld(booking, now);
  const status = hasLapsed ? 'lapsed' : booking.status;
  return <Tag label={t(`bookings.statuses.${status}`)} tone={TONES[status]} />;
}
