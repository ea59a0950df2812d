import { and, eq } from 'drizzle-orm';

import { answerDeadline, isHeld } from '@/core/bookings/rules';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { bookings, refunds, type BookingRow } from '@/server/db/schema/bookings';
import type { DepartureRow } from '@/server/db/schema/marketplace';
import {
  announce,
  cancel,
  changeBooking,
  oweRefund,
  recordMoney,
  update,
  type Locked,
} from '@/server/features/bookings/changes';
import { toGuest, toOperator } from '@/server/features/bookings/letters';
import { completeRefund, failRefund } from '@/server/features/bookings/refunds';
import { countSeats, seatsLeft } from '@/server/features/bookings/seats';
import type { PaymentEvent } from '@/server/payments/protocol';

/**
 * Takes in one verified event from `country`'s processor. Every step leads one way only, so events
 * may repeat and come in any order.
 */
export function applyEvent(ctx: Context, country: string, event: PaymentEvent): Promise<void> {
  const { reference, paymentId, amountMinor, currency, refundId, reason } = event.data;
  const which = and(
    eq(bookings.id, reference),
    eq(bookings.country, country),
    eq(bookings.paymentRef, paymentId),
  );
  return changeBooking(ctx, which, async (locked, booking, departure) => {
    if (amountMinor !== booking.amountMinor || currency !== booking.currency) {
      ctx.log.error({ bookingId: booking.id, eventId: event.id }, 'event for the wrong amount');
      throw new Refusal(422, 'wrongAmount', "The amount or currency is not the booking's");
    }
    const isUnpaid = booking.status === 'pendingPayment';
    switch (event.type) {
      case 'payment.succeeded':
        return booking.paidAt ? undefined : takePayment(locked, booking, departure, event.id);
      case 'payment.declined': {
        const declinedAt = new Date(event.timestamp).toISOString();
        if (isUnpaid && declinedAt > (booking.declinedAt ?? '')) {
          await update(locked, booking, { declinedAt });
        }
        return;
      }
      case 'payment.expired':
        return isUnpaid ? cancel(locked, booking, { reason: 'holdLapsed' }) : undefined;
      default: {
        const known = await locked.tx
          .select()
          .from(refunds)
          .where(eq(refunds.bookingId, booking.id));
        const refund = found(
          known.find(({ id }) => id === refundId),
          'Refund',
        );
        return event.type === 'refund.succeeded'
          ? completeRefund(locked, booking, refund, event.id)
          : failRefund(locked, booking, refund, reason ?? 'No reason was given', event.id);
      }
    }
  });
}

async function takePayment(
  locked: Locked,
  booking: BookingRow,
  departure: DepartureRow,
  eventId: string,
): Promise<void> {
  const paidAt = locked.ctx.now();
  await recordMoney(locked, booking, 'payment', eventId);

  if (await stillHasSeats(locked, booking, departure, paidAt)) {
    const answerBy = answerDeadline(booking.salesCloseAt, paidAt);
    const paid = await update(locked, booking, { status: 'paid', paidAt, answerBy, checkAt: null });
    return announce(locked, paid, { guest: toGuest.paid(paid), operator: toOperator.paid(paid) });
  }
  const cancelReason = booking.cancelReason ?? 'seatsGone';
  const lost = await update(locked, booking, { status: 'cancelled', paidAt, cancelReason });
  await oweRefund(locked, lost);
  await announce(locked, lost, { guest: toGuest.cancelled(lost, true) });
}

/** Money for a lapsed hold is still good while the departure is on sale and has room. */
async function stillHasSeats(
  { tx }: Locked,
  booking: BookingRow,
  departure: DepartureRow,
  now: string,
): Promise<boolean> {
  const isOnSale = departure.status === 'scheduled' && now < booking.salesCloseAt;
  if (booking.status !== 'pendingPayment' || !(isHeld(booking, now) || isOnSale)) return false;
  // Also for a live hold: a process whose clock runs ahead may have resold it.
  return (await countSeats(tx, departure.id, seatsLeft(now, booking.id))) >= booking.partySize;
}
