import Toast from 'react-native-toast-message';

import { describeFailure } from '@/i18n/formats';
import { haptic } from '@/services/haptics';

/** An Undo has to be read, and then reached. */
const TOAST_MS = { plain: 4500, withAction: 9000 };

export type ToastAction = { label: string; onPress: () => void };

let showing: { text: string; action?: ToastAction; until: number } | undefined;

/** One at a time: a new toast replaces the last. */
export function showToast(text: string, action?: ToastAction): void {
  showing = { text, action, until: Date.now() + TOAST_MS[action ? 'withAction' : 'plain'] };
  presentToast();
}

export function showFailure(error: unknown): void {
  haptic.failure();
  showToast(describeFailure(error));
}

/** Gives the toast to the topmost host for the time that it has left, if any. */
export function presentToast(): void {
  const toast = showing;
  if (!toast || toast.until <= Date.now()) return;
  Toast.show({
    type: 'snackbar',
    text1: toast.text,
    props: { action: toast.action },
    visibilityTime: toast.until - Date.now(),
    onHide: () => {
      if (showing === toast) showing = undefined;
    },
  });
}
