import type { RequestStatus, SenderRole } from '@/core/concierge/rules';

export const EVENTS_PATH = '/events';

/** Close code for a token that is missing, revoked or expired. */
export const SOCKET_SIGNED_OUT = 4401;

/** Agents hear of every request, so `travellerId` tells their own from the rest. */
type AboutRequest = { requestId: string; travellerId: string; wineryName: string };

/** Events name what changed; clients fetch the record itself over HTTP. */
export type LiveEvent =
  | (AboutRequest & { type: 'message.new'; senderRole: SenderRole })
  | (AboutRequest & { type: 'request.status'; status: RequestStatus })
  | { type: 'cheers.changed'; feedItemId: string; count: number }
  | { type: 'booking.status'; bookingId: string; status: string; title: string };

/** `ready` follows every (re)connection: the moment to fetch whatever was missed. */
export type SocketMessage = LiveEvent | { type: 'ready' };
