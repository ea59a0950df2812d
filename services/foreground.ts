import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const AWAKE_TAG = 'tour';

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

/** Returns the function that stops listening. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => subscription.remove();
}

export function whenInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (isInForeground()) return resolve();
    const stop = onForeground(() => {
      stop();
      resolve();
    });
  });
}

export function keepScreenAwake(isAwake: boolean): void {
  // A browser may refuse the lock, and complains about giving up one that it never granted.
  (isAwake ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
}
