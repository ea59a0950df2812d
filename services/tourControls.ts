import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import { takeTurns } from '@/services/turns';

const ID = 'tour';
const TASK = 'tour-controls';
const ACTIONS = {
  telling: ['pause', 'skipStory'],
  travelling: ['pause'],
  paused: ['resume'],
  /** The process died, and only the open app may start location and audio again. */
  stopped: [],
} as const;

export type TourControls = {
  look: keyof typeof ACTIONS;
  title: string;
  body: string;
  clipId?: string;
};

/** Never a toggle, and a skip names its clip: Android delivers each tap twice. */
export type ControlPress = { type: 'pause' | 'resume' } | { type: 'skipStory'; clipId: string };

let shown: string | undefined;
let prepared: Promise<unknown> | undefined;
const inTurn = takeTurns();

/** Must run when the entry file loads, because a tap may be what starts the process. */
export function listenToTourControls(onPress: (press: ControlPress) => Promise<void>): void {
  async function read({
    actionIdentifier: type,
    notification,
  }: Notifications.NotificationResponse) {
    if (notification.request.identifier !== ID) return;
    // iOS removes a notification once it is touched.
    shown = undefined;
    const clipId = notification.request.content.data?.clipId;
    if (type === 'pause' || type === 'resume') await onPress({ type });
    if (type === 'skipStory' && typeof clipId === 'string') await onPress({ type, clipId });
  }
  Notifications.addNotificationResponseReceivedListener((response) => void read(response));
  defineTask<Notifications.NotificationTaskPayload | null>(TASK, async ({ data }) => {
    if (data && 'actionIdentifier' in data) await read(data);
  });
}

/** Shows, changes or (with null) removes the one notification that controls the tour. */
export function showTourControls(controls: TourControls | null): void {
  const wanted = JSON.stringify(controls);
  if (wanted === shown) return;
  shown = wanted;
  // Without permission there are no controls, and the tour plays on.
  inTurn(() => post(controls)).catch(() => {});
}

async function post(controls: TourControls | null): Promise<void> {
  if (!controls) return Notifications.dismissNotificationAsync(ID);
  const { look, title, body, clipId } = controls;
  await (prepared ??= prepare());
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: {
      title,
      body,
      data: { path: '/tour/player', clipId },
      categoryIdentifier: look,
      sticky: look !== 'stopped',
      autoDismiss: false,
      sound: false,
      interruptionLevel: look === 'stopped' ? 'active' : 'passive',
    },
    trigger: Platform.OS === 'android' ? { channelId: ID } : null,
  });
}

function prepare(): Promise<unknown> {
  const options = { opensAppToForeground: false, isAuthenticationRequired: false };
  return Promise.allSettled([
    Platform.OS === 'android' && Notifications.registerTaskAsync(TASK),
    Notifications.setNotificationChannelAsync(ID, {
      name: t('player.controls.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      sound: null,
      enableVibrate: false,
    }),
    ...Object.entries(ACTIONS)
      .filter(([, actions]) => actions.length > 0)
      .map(([look, actions]) =>
        Notifications.setNotificationCategoryAsync(
          look,
          actions.map((identifier) => ({
            identifier,
            buttonTitle: t(`player.${identifier}`),
            options,
          })),
        ),
      ),
  ]);
}
