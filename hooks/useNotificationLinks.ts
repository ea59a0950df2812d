import { router } from 'expo-router';
import { useEffect } from 'react';

import { onNotificationOpened } from '@/services/notifications';

/** Opens the screen that a tapped notification is about. */
export function useNotificationLinks(): void {
  useEffect(() => onNotificationOpened((path) => router.navigate(path)), []);
}
