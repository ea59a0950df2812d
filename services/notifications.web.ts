import type { LocalNotice } from '@/services/notifications';
import { createSignal } from '@/services/signal';

const opened = createSignal<string>();
// Safari on a phone has no notifications outside an installed app.
const isOffered = 'Notification' in window;

export const onNotificationOpened = opened.on;

async function mayNotify(): Promise<boolean> {
  return isOffered && Notification.permission === 'granted';
}

export async function askForNotifications(): Promise<boolean> {
  return isOffered && (await Notification.requestPermission()) === 'granted';
}

export async function showNotification({ title, body, path }: LocalNotice): Promise<void> {
  if (!(await mayNotify())) return;
  try {
    new Notification(title, { body }).onclick = () => opened.emit(path);
  } catch {
    // Chrome on Android grants the permission, and then allows only a service worker to use it.
  }
}
