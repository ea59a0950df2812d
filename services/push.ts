import type { LiveEvent } from '@/core/api/events';
import { t } from '@/i18n';
import { onSocketMessage } from '@/services/liveEvents';
import { eventsSinceLastLook } from '@/services/missedEvents';
import type { LocalNotice } from '@/services/notifications';

export type PushGateway = {
  /** Says whose messages this phone wants. */
  register(token: string): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: LocalNotice) => void): () => void;
};

/**
 * Makes its messages from the socket's events, and from what changed while the socket was closed,
 * so it needs no vendor. Its token is the user's id.
 */
export function localPushGateway(): PushGateway {
  let recipient = '';
  return {
    register: async (token) => void (recipient = token),
    onMessage(handler) {
      function tell(event: LiveEvent) {
        const message = messageFor(event);
        if (message) handler(message);
      }
      return onSocketMessage((event) => {
        if (event.type === 'ready') {
          void eventsSinceLastLook(recipient).then((missed) => missed.forEach(tell));
        } else if (isAbout(event, recipient)) {
          tell(event);
          // Marks it as seen, or the next connection would tell it again.
          void eventsSinceLastLook(recipient);
        }
      });
    },
  };
}

/** An agent also hears of everyone else's requests. */
function isAbout(event: LiveEvent, recipient: string): boolean {
  return 'travellerId' in event ? event.travellerId === recipient : event.type === 'booking.status';
}

/** Nothing for what the traveller did themselves. */
function messageFor(event: LiveEvent): LocalNotice | undefined {
  if (event.type === 'cheers.changed') return undefined;
  if (event.type === 'booking.status') {
    if (event.status !== 'confirmed' && event.status !== 'refunded') return undefined;
    return {
      title: t(`concierge.push.booking.${event.status}`),
      body: event.title,
      path: '/bookings',
    };
  }
  const news = event.type === 'message.new' ? event.senderRole : event.status;
  const isOwnDoing = news === 'user' || news === 'submitted' || news === 'cancelled';
  if (isOwnDoing) return undefined;
  return {
    title: t(`concierge.push.${news}`),
    body: event.wineryName,
    path: `/concierge/${event.requestId}`,
  };
}
