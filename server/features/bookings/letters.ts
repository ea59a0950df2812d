import { referenceOf, type CancelReason } from '@/core/bookings/rules';
import { formatMoney } from '@/core/marketplace/money';
import { wallClock } from '@/core/time/zones';
import type { Letter } from '@/server/adapters/courier';
import type { BookingRow } from '@/server/db/schema/bookings';

const WHY_CANCELLED: Record<CancelReason, string> = {
  holdLapsed: 'Your payment arrived after the hold on your seats had run out.',
  seatsGone: 'Your payment arrived after the seats had gone.',
  guest: 'You cancelled this booking.',
  declined: 'The operator could not take your booking.',
  unanswered: 'The operator did not confirm in time.',
  operator: 'The operator had to cancel.',
};

export function localTime(moment: string, timeZone: string): string {
  return wallClock(moment, timeZone).format('ddd D MMM YYYY, HH:mm');
}

export function describeBooking({ title, startsAt, timeZone, partySize }: BookingRow): string {
  return `${title}, ${localTime(startsAt, timeZone)}, party of ${partySize}`;
}

function letter(booking: BookingRow, subject: string, ...sentences: (string | false)[]): Letter {
  const heading = `${describeBooking(booking)}. Reference ${referenceOf(booking.id)}.`;
  return {
    subject: `${subject}: ${booking.title}`,
    text: `${heading}\n\n${sentences.filter(Boolean).join(' ')}`,
  };
}

const total = ({ amountMinor, currency }: BookingRow) => formatMoney(amountMinor, currency);
const answerTime = ({ answerBy, salesCloseAt, timeZone }: BookingRow) =>
  localTime(answerBy ?? salesCloseAt, timeZone);

export const toGuest = {
  paid: (booking: BookingRow) =>
    letter(
      booking,
      'Payment received',
      `You paid ${total(booking)}.`,
      `${booking.operatorName} will confirm by ${answerTime(booking)}, or you are refunded in full.`,
    ),
  confirmed: (booking: BookingRow) =>
    letter(
      booking,
      'Confirmed',
      `${booking.operatorName} (${booking.operatorPhone}) has confirmed your seats.`,
      `Meeting point: ${booking.meetingPoint}`,
    ),
  cancelled: (booking: BookingRow, isRefunded: boolean) =>
    letter(
      booking,
      'Cancelled',
      booking.cancelReason !== null && WHY_CANCELLED[booking.cancelReason],
      booking.operatorNote !== '' && `They write: “${booking.operatorNote}”`,
      isRefunded ? `${total(booking)} is on its way back to your card.` : 'No refund is due.',
      booking.cancelReason !== 'guest' &&
        'Open the booking in the app to pick another departure, or to take the same stops as an audio tour.',
    ),
  refunded: (booking: BookingRow) =>
    letter(booking, 'Refunded', `${total(booking)} has been paid back to you.`),
  refundFailed: (booking: BookingRow) =>
    letter(
      booking,
      'Refund delayed',
      `Your refund of ${total(booking)} did not reach your card. Our staff will put it right.`,
    ),
};

export const toOperator = {
  paid: (booking: BookingRow) =>
    letter(
      booking,
      'New booking',
      `Confirm or decline it in the console by ${answerTime(booking)}, or it is refunded.`,
    ),
  cancelled: (booking: BookingRow) =>
    letter(
      booking,
      'Booking cancelled',
      booking.cancelReason === 'guest' ? 'The guest cancelled.' : 'It was not confirmed in time.',
    ),
};
