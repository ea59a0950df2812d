import { Stack } from 'expo-router';

import { useNotificationLinks } from '@/hooks/useNotificationLinks';
import { useSignedInUpkeep } from '@/hooks/useSignedInUpkeep';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useSignedInUpkeep();
  useNotificationLinks();
  return <Stack screenOptions={{ headerShown: false }} />;
}
