import { forgetLastLook } from '@/services/missedEvents';
import { showNotification, type LocalNotice } from '@/services/notifications';
import type { PushGateway } from '@/services/push';
import { onAccountLeft, useSession } from '@/stores/session';

/** Raises a notification for each message, until the returned function is called. */
export function raisePushMessages(gateway: PushGateway, token: string): () => void {
  // While a tour is moving, the latest message about each thing waits here.
  const waiting = new Map<string, LocalNotice>();

  function raise() {
    if (useSession.getState().isHeld) return;
    for (const message of waiting.values()) void showNotification(message);
    waiting.clear();
  }

  void gateway.register(token);
  const subscriptions = [
    useSession.subscribe(raise),
    gateway.onMessage((message) => {
      waiting.set(`${message.path} ${message.body}`, message);
      raise();
    }),
  ];
  return () => subscriptions.forEach((stop) => stop());
}

onAccountLeft(() => void forgetLastLook());
