import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import { calendarDate, done } from '@/core/api/fields';
import { currency } from '@/core/api/marketplace';

export const ERASED_WITHIN_DAYS = 30;

const closingBooking = z.object({
  id: z.uuid(),
  title: z.string(),
  date: calendarDate,
  currency,
  paidMinor: z.number(),
  refundMinor: z.number(),
});

export type ClosingBooking = z.infer<typeof closingBooking>;

export const previewDeletion = endpoint({
  method: 'GET',
  path: '/me/deletion',
  summary: 'The future bookings that deleting the account would cancel, each with its refund',
  access: 'user',
  answer: z.object({ bookings: z.array(closingBooking) }),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: `Sign out everywhere and hide the account now; erase it within ${ERASED_WITHIN_DAYS} days`,
  access: 'user',
  answer: done,
});
