import type { SocketMessage } from '@/core/api/events';
import { keepSocketOpen } from '@/core/api/liveSocket';
import { refreshReads } from '@/services/queries';
import { serverAddress } from '@/services/serverAddress';
import { createSignal } from '@/services/signal';

const socketMessage = createSignal<SocketMessage>();

export const onSocketMessage = socketMessage.on;

/** Every event, and every reconnection, refreshes what is on screen. Returns the function that stops. */
export function followLiveEvents(token: string): () => void {
  return keepSocketOpen({
    baseUrl: serverAddress,
    token,
    open: (url) => new WebSocket(url),
    onMessage(message) {
      void refreshReads();
      socketMessage.emit(message);
    },
  });
}
