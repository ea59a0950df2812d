import type { LiveEvent } from '@/core/api/events';
import { t } from '@/i18n';
import { onLiveEvent } from '@/services/liveEvents';
import type { LocalNotice } from '@/services/notifications';

export type PushGateway = {
  /** Says whose messages this phone wants. */
  register(token: string): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: LocalNotice) => void): () => void;
};

/** Makes its messages from the socket's events, so it needs no vendor. Its token is the user's id. */
export function localPushGateway(): PushGateway {
  let recipient: string | undefined;
  return {
    register: async (token) => void (recipient = token),
    onMessage: (handler) =>
      onLiveEvent((event) => {
        const message = messageFor(event, recipient);
        if (message) handler(message);
      }),
  };
}

/** Nothing for what the traveller did themselves. */
function messageFor(event: LiveEvent, recipient: string | undefined): LocalNotice | undefined {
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
  if (isOwnDoing || event.travellerId !== recipient) return undefined;
  return {
    title: t(`concierge.push.${news}`),
    body: event.wineryName,
    path: `/concierge/${event.requestId}`,
  };
}
