import { Stack } from 'expo-router';

import { CheckInHost } from '@/components/checkIns/CheckInHost';
import { useJournalUpkeep } from '@/hooks/useJournal';
import { useNotificationLinks } from '@/hooks/useNotificationLinks';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useSignedInUpkeep } from '@/hooks/useSignedInUpkeep';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useSignedInUpkeep();
  useNotificationLinks();
  useJournalUpkeep();
  usePushMessages();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <CheckInHost />
    </>
  );
}
