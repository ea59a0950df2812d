import { t } from '@/console/i18n';
import type { operator } from '@/console/i18n/operator';
import type { GuestBooking } from '@/core/api/bookingsStaff';
import { formatMoney, type Money } from '@/core/marketplace/money';
import { wallClock } from '@/core/time/zones';

export const field = (name: keyof typeof operator.fields) => ({
  name,
  label: t(`operator.fields.${name}`),
});
export const moneyText = ({ amountMinor, currency }: Money) => formatMoney(amountMinor, currency);
export const guestName = (booking: GuestBooking) =>
  booking.guestName ?? t('operator.closedAccount');
export const partyText = (booking: GuestBooking) =>
  t('operator.bookings.party', { name: guestName(booking), count: booking.partySize });

/** On the region's clocks, wherever the operator's computer is. */
export const timeThere = (instant: string, timeZone: string) =>
  wallClock(instant, timeZone).format('ddd D MMM, HH:mm');
export const dayText = (date: string) => wallClock(date, 'UTC').format('ddd D MMM');
