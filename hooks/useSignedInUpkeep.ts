import { useEffect } from 'react';

import { onForeground } from '@/services/foreground';
import { followLiveEvents } from '@/services/liveEvents';
import { refreshReads } from '@/services/queries';
import { trimSavedAnswers } from '@/services/savedAnswers';
import { keepDraftsSaved } from '@/stores/draftSync';
import { refreshLocationAccess } from '@/stores/location';
import { runOutbox } from '@/stores/outbox';
import { refreshUser, restoreSession, useSession } from '@/stores/session';

/** Keeps the socket open, and catches up each time the app comes to the front. */
export function useSignedInUpkeep(): void {
  const token = useSession((session) => session.token);

  useEffect(() => (token ? followLiveEvents(token) : undefined), [token]);
  useEffect(() => keepDraftsSaved(), []);
  useEffect(() => runOutbox(), []);

  useEffect(() => {
    void trimSavedAnswers();
    void catchUp();
    return onForeground(() => void catchUp().then(refreshReads));
  }, []);
}

async function catchUp(): Promise<void> {
  await restoreSession();
  await Promise.all([refreshUser(), refreshLocationAccess()]);
}
