import { z } from 'zod';

import { message, messageText, newMessage, tastingRequest } from '@/core/api/concierge';
import { endpoint } from '@/core/api/endpoint';
import { byUuid, clockTime, done, listOf, pageQuery } from '@/core/api/fields';

export const CONCIERGE_ROLES = ['agent', 'administrator'] as const;

const queuedRequest = tastingRequest.extend({
  travellerName: z.string(),
  /** The agent who claimed or settled it. */
  agentName: z.string().nullable(),
  /** The traveller wrote last. */
});

const requestDetail = queuedRequest.extend({
  travellerContact: z.string(),
  winery: tastingRequest.shape.winery.extend({
    hours: z.string().nullable(),
    address: z.string().nullable(),
    website: z.string().nullable(),
  }),
  messages: z.array(message),
});

export type QueuedRequest = z.infer<typeof queuedRequest>;
export type RequestDetail = z.infer<typeof requestDetail>;

export const listQueue = endpoint({
  method: 'GET',
  path: '/staff/concierge/queue',
  summary: 'Open requests: members first, then by visit date, then by age',
  access: CONCIERGE_ROLES,
  query: z.object({ cursor: z.uuid().optional() }),
  answer: listOf(queuedRequest),
});

export const listSettled = endpoint({
  method: 'GET',
  path: '/staff/concierge/settled',
  summary: 'Confirmed, declined and cancelled requests, latest activity first',
  access: CONCIERGE_ROLES,
  query: pageQuery,
  answer: listOf(queuedRequest),
});

export const getRequestDetail = endpoint({
  method: 'GET',
  path: '/staff/concierge/requests/:id',
  summary: 'A request with what is needed to book it, and its thread',
  access: CONCIERGE_ROLES,
  params: byUuid,
  answer: requestDetail,
});

export const claimRequest = endpoint({
  method: 'POST',
  path: '/staff/concierge/requests/:id/claim',
  summary: 'Take a submitted request. Of two agents, the second is refused',
  access: CONCIERGE_ROLES,
  params: byUuid,
  answer: done,
});

export const confirmRequest = endpoint({
  method: 'POST',
  path: '/staff/concierge/requests/:id/confirm',
  summary: 'Confirm an open request for a time at the winery',
  access: CONCIERGE_ROLES,
  params: byUuid,
  body: z.object({ confirmedTime: clockTime }),
  answer: done,
});

export const declineRequest = endpoint({
  method: 'POST',
  path: '/staff/concierge/requests/:id/decline',
  summary: 'Decline an open request with a reason',
  access: CONCIERGE_ROLES,
  params: byUuid,
  body: z.object({ declineReason: messageText.min(1, 'Give a reason') }),
  answer: done,
});

export const replyToRequest = endpoint({
  method: 'POST',
  path: '/staff/concierge/requests/:id/messages',
  summary: 'Write to the traveller. Repeating an id returns the first result',
  access: CONCIERGE_ROLES,
  params: byUuid,
  body: newMessage,
  answer: message,
});
