import { z } from 'zod';

import { bookingSchema } from '@/core/api/bookings';
import { endpoint } from '@/core/api/endpoint';
import {
  byUuid,
  calendarDate,
  done,
  instant,
  listOf,
  pageQuery,
  requiredText,
} from '@/core/api/fields';
import { currency } from '@/core/api/marketplace';
import { operatorDeparture } from '@/core/api/marketplaceStaff';
import { ATTENDANCES, REFUND_STATUSES } from '@/core/bookings/rules';

/** Name and contact are null once the guest has closed the account. */
const guestBooking = bookingSchema
  .omit({ userId: true })
  .extend({ guestName: z.string().nullable(), guestContact: z.string().nullable() });

const money = z.object({ amountMinor: z.number(), currency });

const manifest = z.object({
  departure: operatorDeparture,
  timeZone: z.string(),
  meetingPoint: z.string(),
  /** Paid and confirmed bookings. */
  guests: z.array(guestBooking),
  /** What cancelling the departure would refund. */
  takings: z.array(money),
});

const period = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to, 'The period must not end before it begins');

const troubledRefund = money.extend({
  id: z.uuid(),
  bookingId: z.uuid(),
  paymentRef: z.string(),
  status: z.enum(REFUND_STATUSES),
  failure: z.string(),
  attempt: z.number(),
  createdAt: instant,
  title: z.string(),
  operatorName: z.string(),
  guestContact: z.string().nullable(),
});

export const reasonForm = z.object({ note: requiredText(300, 'Tell the guest why') });
export const settlementForm = z.object({ note: requiredText(300, 'Say how it was paid back') });

export type GuestBooking = z.infer<typeof guestBooking>;
export type Manifest = z.infer<typeof manifest>;
export type TroubledRefund = z.infer<typeof troubledRefund>;

export const listWaitingBookings = endpoint({
  method: 'GET',
  path: '/staff/operator/bookings/waiting',
  summary: 'Paid bookings that wait for an answer, most urgent first',
  access: ['operator'],
  answer: listOf(guestBooking),
});

export const listGuestBookings = endpoint({
  method: 'GET',
  path: '/staff/operator/bookings',
  summary: 'Every booking that was paid for, newest first',
  access: ['operator'],
  query: pageQuery,
  answer: listOf(guestBooking),
});

export const confirmBooking = endpoint({
  method: 'POST',
  path: '/staff/operator/bookings/:id/confirm',
  summary: 'Confirm a paid booking. Repeatable',
  access: ['operator'],
  params: byUuid,
  answer: done,
});

export const declineBooking = endpoint({
  method: 'POST',
  path: '/staff/operator/bookings/:id/decline',
  summary: 'Decline a paid booking, or cancel a confirmed one, refunding in full. Repeatable',
  access: ['operator'],
  params: byUuid,
  body: reasonForm,
  answer: done,
});

export const setAttendance = endpoint({
  method: 'PUT',
  path: '/staff/operator/bookings/:id/attendance',
  summary: 'Mark a party as arrived or as a no-show, from the day of the tour',
  access: ['operator'],
  params: byUuid,
  body: z.object({ attendance: z.enum(ATTENDANCES).nullable() }),
  answer: done,
});

export const getManifest = endpoint({
  method: 'GET',
  path: '/staff/operator/departures/:id',
  summary: 'A departure with its guests and takings',
  access: ['operator'],
  params: byUuid,
  answer: manifest,
});

export const cancelDeparture = endpoint({
  method: 'POST',
  path: '/staff/operator/departures/:id/cancel',
  summary: 'Cancel a departure: refund and tell every guest. Repeatable',
  access: ['operator'],
  params: byUuid,
  body: reasonForm,
  answer: done,
});

export const getStatementTotals = endpoint({
  method: 'GET',
  path: '/staff/operator/statement',
  summary: 'Money taken and refunded in a period, for each currency',
  access: ['operator'],
  query: period,
  answer: listOf(
    z.object({ currency, takenMinor: z.number(), refundedMinor: z.number(), netMinor: z.number() }),
  ),
});

export const getStatementCsv = endpoint({
  method: 'GET',
  path: '/staff/operator/statement.csv',
  summary: 'Every change of money in a period, with a total for each currency',
  access: ['operator'],
  query: period,
  answer: 'file',
});

export const getOperatorStatementCsv = endpoint({
  method: 'GET',
  path: '/staff/operators/:id/statement.csv',
  summary: "An operator's statement, to pay it out from",
  access: ['administrator'],
  params: byUuid,
  query: period,
  answer: 'file',
});

export const listTroubledRefunds = endpoint({
  method: 'GET',
  path: '/staff/refunds',
  summary: 'Refunds that failed, or that the processor has left unfinished for days',
  access: ['administrator'],
  answer: listOf(troubledRefund),
});

export const retryRefund = endpoint({
  method: 'POST',
  path: '/staff/refunds/:id/retry',
  summary: 'Ask the processor again after a failed refund',
  access: ['administrator'],
  params: byUuid,
  answer: done,
});

export const settleRefund = endpoint({
  method: 'POST',
  path: '/staff/refunds/:id/settle',
  summary: 'Record that a failed refund was paid back another way',
  access: ['administrator'],
  params: byUuid,
  body: settlementForm,
  answer: done,
});
