export const EVENTS_PATH = '/events';

/** Close code for a token that is missing, revoked or expired. */
export const SOCKET_SIGNED_OUT = 4401;

/** Events name what changed; clients fetch the record itself over HTTP. */
export type LiveEvent =
  | { type: 'message.new'; requestId: string; senderRole: 'user' | 'agent'; wineryName: string }
  | { type: 'request.status'; requestId: string; status: string; wineryName: string }
  | { type: 'cheers.changed'; feedItemId: string; count: number }
  | { type: 'booking.status'; bookingId: string; status: string; title: string };

/** `ready` follows every (re)connection: the moment to fetch whatever was missed. */
export type SocketMessage = LiveEvent | { type: 'ready' };
