import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import {
  byUuid,
  calendarDate,
  countryCode,
  done,
  instant,
  listOf,
  pageQuery,
} from '@/core/api/fields';
import { currency } from '@/core/api/marketplace';
import {
  ATTENDANCES,
  BOOKING_STATUSES,
  CANCEL_REASONS,
  REFUND_STATUSES,
} from '@/core/bookings/rules';
import { MAX_CAPACITY, TOUR_RATINGS } from '@/core/marketplace/rules';

/** Holds all that the ticket shows, as it stood when the seats were held. */
export const bookingSchema = z.object({
  id: z.uuid(),
  guidedTourId: z.uuid(),
  departureId: z.uuid(),
  userId: z.uuid().nullable(),
  date: calendarDate,
  partySize: z.number(),
  priceMinor: z.number(),
  amountMinor: z.number(),
  currency,
  status: z.enum(BOOKING_STATUSES),
  /** The processor's id. Empty until its checkout page has been opened. */
  paymentRef: z.string(),
  createdAt: instant,
  holdUntil: instant,
  /** When the last card was declined. The hold stays. */
  declinedAt: instant.nullable(),
  paidAt: instant.nullable(),
  /** A paid booking that the operator has not confirmed by then is refunded. */
  answerBy: instant.nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  /** The operator's words on declining or cancelling. */
  operatorNote: z.string(),
  refundStatus: z.enum(REFUND_STATUSES).nullable(),
  attendance: z.enum(ATTENDANCES).nullable(),
  rating: z.number().nullable(),
  title: z.string(),
  startsAt: instant,
  timeZone: z.string(),
  durationMin: z.number(),
  meetingPoint: z.string(),
  stopIds: z.array(z.string()),
  included: z.array(z.string()),
  operatorName: z.string(),
  operatorPhone: z.string(),
});

export type Booking = z.infer<typeof bookingSchema>;

/** Where the card page sends the guest afterwards. */
const returnTo = z.enum(['web', 'phone']).default('web');

export type ReturnTo = z.infer<typeof returnTo>;

export const createBooking = endpoint({
  method: 'POST',
  path: '/bookings',
  summary: 'Hold seats and open a checkout page. Repeatable',
  access: 'user',
  body: z.object({
    id: z.uuid(),
    departureId: z.uuid(),
    partySize: z.number().int().min(1).max(MAX_CAPACITY),
    returnTo,
  }),
  /** No `checkoutUrl` when the hold is over, or the processor did not answer. */
  answer: bookingSchema.extend({ checkoutUrl: z.string().optional() }),
});

export const listBookings = endpoint({
  method: 'GET',
  path: '/bookings',
  summary: "The user's bookings, latest departure first, without holds that were never paid",
  access: 'user',
  query: pageQuery,
  answer: listOf(bookingSchema),
});

export const getBooking = endpoint({
  method: 'GET',
  path: '/bookings/:id',
  summary: 'One booking',
  access: 'user',
  params: byUuid,
  answer: bookingSchema,
});

export const openCheckout = endpoint({
  method: 'POST',
  path: '/bookings/:id/checkout',
  summary: 'The address of the card page for a live hold. Repeatable',
  access: 'user',
  params: byUuid,
  body: z.object({ returnTo }),
  answer: z.object({ checkoutUrl: z.string() }),
});

export const returnFromCheckout = endpoint({
  method: 'GET',
  path: '/payments/return/:id',
  summary: 'Leads from the card page back into the phone app. Proves nothing about the payment',
  access: 'public',
  params: byUuid,
  answer: 'file',
});

export const quoteCancellation = endpoint({
  method: 'GET',
  path: '/bookings/:id/cancellation',
  summary: 'What cancelling a paid booking now would refund',
  access: 'user',
  params: byUuid,
  answer: z.object({ refundMinor: z.number() }),
});

export const cancelBooking = endpoint({
  method: 'POST',
  path: '/bookings/:id/cancellation',
  summary: 'Cancel, unless the refund has become less than was quoted. Repeatable',
  access: 'user',
  params: byUuid,
  /** Null gives up an unpaid hold. A paid booking is forfeited only on a quote of 0. */
  body: z.object({ quotedRefundMinor: z.int32().min(0).nullable().default(null) }),
  answer: bookingSchema,
});

export const rateBooking = endpoint({
  method: 'PUT',
  path: '/bookings/:id/rating',
  summary: 'Rate a tour that the user went on',
  access: 'user',
  params: byUuid,
  body: z.object({ rating: z.literal(TOUR_RATINGS) }),
  answer: bookingSchema,
});

export const getBookingCalendar = endpoint({
  method: 'GET',
  path: '/bookings/:id/calendar.ics',
  summary: 'The booking as an iCalendar file',
  access: 'user',
  params: byUuid,
  answer: 'file',
});

export const receivePaymentEvent = endpoint({
  method: 'POST',
  path: '/payments/:country/events',
  summary: "An event from a country's card processor, signed to Standard Webhooks",
  access: 'signature',
  params: z.object({ country: countryCode }),
  answer: done,
});
