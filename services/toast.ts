import Toast from 'react-native-toast-message';

import { describeFailure } from '@/i18n/formats';
import { haptic } from '@/services/haptics';

export const TOAST_MS = 4500;

export type ToastAction = { label: string; onPress: () => void };

/** One at a time: a new toast replaces the last. */
export function showToast(text: string, action?: ToastAction): void {
  Toast.show({ type: 'snackbar', text1: text, props: { action }, visibilityTime: TOAST_MS });
}

export function showFailure(error: unknown): void {
  haptic.failure();
  showToast(describeFailure(error));
}
