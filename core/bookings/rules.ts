import { HOUR_MS, isoAfter, localDate, MINUTE_MS, type Moment } from '@/core/time/zones';

export const BOOKING_STATUSES = [
  'pendingPayment',
  'paid',
  'confirmed',
  'cancelled',
  'refunded',
] as const;

export const CANCEL_REASONS = [
  'holdLapsed',
  'seatsGone',
  'guest',
  'declined',
  'unanswered',
  'operator',
] as const;

/** `due` is not yet with the processor; `byHand` was paid back outside it, after a failure. */
export const REFUND_STATUSES = ['due', 'pending', 'succeeded', 'failed', 'byHand'] as const;
export const ATTENDANCES = ['arrived', 'noShow'] as const;

type BookingStatus = (typeof BOOKING_STATUSES)[number];
export type CancelReason = (typeof CANCEL_REASONS)[number];
export type RefundStatus = (typeof REFUND_STATUSES)[number];
export type Attendance = (typeof ATTENDANCES)[number];

export const HOLD_MINUTES = 15;
/** Holds are free, so without a limit one account could keep a whole calendar off sale. */
export const MAX_DEPARTURES_HELD = 10;
export const REFUND_NOTICE_HOURS = 48;
/** An operator has at least this long to answer a booking that was paid just at the cut-off. */
const ANSWER_GRACE_MS = 30 * MINUTE_MS;

type Terms = { status: BookingStatus; startsAt: string; amountMinor: number };

export function amountFor(priceMinor: number, partySize: number): number {
  return priceMinor * partySize;
}

/** Elapsed hours, so across a daylight-saving change the clock time differs from the start's. */
export function refundDeadline(startsAt: string): string {
  return isoAfter(startsAt, -REFUND_NOTICE_HOURS * HOUR_MS);
}

export function isRefundable(startsAt: string, now: string): boolean {
  return now < refundDeadline(startsAt);
}

export function answerDeadline(salesCloseAt: string, paidAt: string): string {
  const grace = isoAfter(paidAt, ANSWER_GRACE_MS);
  return grace > salesCloseAt ? grace : salesCloseAt;
}

/** Paid for, and not cancelled since. */
export function isSold({ status }: Pick<Terms, 'status'>): boolean {
  return status === 'paid' || status === 'confirmed';
}

export function isHeld(
  booking: { status: BookingStatus; holdUntil: string },
  now: string,
): boolean {
  return booking.status === 'pendingPayment' && booking.holdUntil > now;
}

export function mayCancel(booking: Terms, now: string): boolean {
  return booking.status === 'pendingPayment' || (isSold(booking) && booking.startsAt > now);
}

/** What guests get back when they cancel themselves. Every other cancellation refunds in full. */
export function guestRefundMinor(booking: Terms, now: string): number {
  return isSold(booking) && isRefundable(booking.startsAt, now) ? booking.amountMinor : 0;
}

export function endsAt(tour: { startsAt: string; durationMin: number }): string {
  return isoAfter(tour.startsAt, tour.durationMin * MINUTE_MS);
}

/** From then on, guests can be marked as arrived or not. */
export function isTourDayOrLater(tour: { date: string; timeZone: string }, now: Moment): boolean {
  return localDate(now, tour.timeZone) >= tour.date;
}

/** A confirmed guest counts as having gone unless the operator marked a no-show. */
export function mayRate(
  booking: Terms & { durationMin: number; attendance: Attendance | null },
  now: string,
): boolean {
  return (
    booking.status === 'confirmed' && booking.attendance !== 'noShow' && endsAt(booking) <= now
  );
}

/** What a guest reads out at the meeting point. */
export function referenceOf(bookingId: string): string {
  return `${bookingId.slice(0, 4)}-${bookingId.slice(4, 8)}`.toUpperCase();
}
