import * as Notifications from 'expo-notifications';

/** `path` is the screen that a tap opens. */
export type LocalNotice = { title: string; body: string; path: string };

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    // The tour's controls belong on the lock screen, not over the player.
    shouldShowBanner: !request.content.categoryIdentifier,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function mayNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askForNotifications(): Promise<boolean> {
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Does nothing without permission. */
export async function showNotification({ title, body, path }: LocalNotice): Promise<void> {
  if (!(await mayNotify())) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { path } },
    trigger: null,
  });
}

/** Includes the tap that launched the app. Returns the function that stops listening. */
export function onNotificationOpened(open: (path: string) => void): () => void {
  function read(response: Notifications.NotificationResponse | null): void {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    const path = response.notification.request.content.data?.path;
    Notifications.clearLastNotificationResponse();
    if (typeof path === 'string') open(path);
  }
  read(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(read);
  return () => subscription.remove();
}
