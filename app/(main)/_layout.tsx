import { Stack } from 'expo-router';

import { useSignedInUpkeep } from '@/hooks/useSignedInUpkeep';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useSignedInUpkeep();
  return <Stack screenOptions={{ headerShown: false }} />;
}
