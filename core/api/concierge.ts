import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import {
  byUuid,
  calendarDate,
  catalogueId,
  instant,
  listOf,
  pageQuery,
  textUpTo,
  wholeNumber,
} from '@/core/api/fields';
import { wineryLabel } from '@/core/api/journal';
import {
  MAX_TASTING_PARTY,
  REQUEST_STATUSES,
  SENDER_ROLES,
  TIME_WINDOWS,
} from '@/core/concierge/rules';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageText = textUpTo(MAX_MESSAGE_LENGTH);

export const requestFields = z.object({
  wineryId: z.string().min(1, 'Choose a winery').pipe(catalogueId),
  /** Today or later, at the winery. */
  date: calendarDate,
  partySize: wholeNumber(1, MAX_TASTING_PARTY, `A party is 1 to ${MAX_TASTING_PARTY} people`),
  window: z.enum(TIME_WINDOWS),
  notes: messageText.default(''),
});

export const tastingRequest = z.object({
  id: z.uuid(),
  wineryId: z.string(),
  winery: wineryLabel,
  date: calendarDate,
  partySize: z.number(),
  window: z.enum(TIME_WINDOWS),
  notes: z.string(),
  priority: z.boolean(),
  status: z.enum(REQUEST_STATUSES),
  /** HH:mm at the winery. */
  confirmedTime: z.string().nullable(),
  declineReason: z.string().nullable(),
  /** The last message of the thread is the traveller's. */
  awaitsReply: z.boolean(),
  createdAt: instant,
  /** The last change of status or message. */
  updatedAt: instant,
});

export const message = z.object({
  id: z.uuid(),
  senderRole: z.enum(SENDER_ROLES),
  body: z.string(),
  at: instant,
});

export const newMessage = z.object({ id: z.uuid(), body: messageText.min(1, 'Write a message') });

export type TastingRequest = z.infer<typeof tastingRequest>;
export type Message = z.infer<typeof message>;

export const requestTasting = endpoint({
  method: 'POST',
  path: '/concierge/requests',
  summary: 'Ask the concierge to book a tasting. Repeating an id returns the first result',
  access: 'user',
  body: requestFields.extend({ id: z.uuid() }),
  answer: tastingRequest,
});

export const listRequests = endpoint({
  method: 'GET',
  path: '/concierge/requests',
  summary: 'Your tasting requests, newest first',
  access: 'user',
  query: pageQuery,
  answer: listOf(tastingRequest),
});

export const getRequest = endpoint({
  method: 'GET',
  path: '/concierge/requests/:id',
  summary: 'One of your requests, with its whole thread',
  access: 'user',
  params: byUuid,
  answer: tastingRequest.extend({ messages: z.array(message) }),
});

export const cancelRequest = endpoint({
  method: 'POST',
  path: '/concierge/requests/:id/cancel',
  summary: 'Cancel a request that is submitted or in progress',
  access: 'user',
  params: byUuid,
  answer: tastingRequest,
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/concierge/requests/:id/messages',
  summary: 'Write to the concierge. Repeating an id returns the first result',
  access: 'user',
  params: byUuid,
  body: newMessage,
  answer: message,
});
