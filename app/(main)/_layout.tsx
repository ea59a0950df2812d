import { Stack } from 'expo-router';

import { CheckInHost } from '@/components/checkIns/CheckInHost';
import { ActiveTourStrip } from '@/components/player/ActiveTourStrip';
import { UnderHeader } from '@/components/ui/Screen';
import { useJournalUpkeep } from '@/hooks/useJournal';
import { useNotificationLinks } from '@/hooks/useNotificationLinks';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useSignedInUpkeep } from '@/hooks/useSignedInUpkeep';

export const unstable_settings = { anchor: '(tabs)' };

const ACTIVE_TOUR = <ActiveTourStrip />;

export default function SignedInLayout() {
  useSignedInUpkeep();
  useNotificationLinks();
  useJournalUpkeep();
  usePushMessages();
  return (
    <UnderHeader value={ACTIVE_TOUR}>
      <Stack screenOptions={{ headerShown: false }} />
      <CheckInHost />
    </UnderHeader>
  );
}
