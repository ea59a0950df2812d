import { useEffect } from 'react';
import { AppState } from 'react-native';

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
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void catchUp().then(refreshReads);
    });
    return () => subscription.remove();
  }, []);
}

async function catchUp(): Promise<void> {
  await restoreSession();
  await Promise.all([refreshUser(), refreshLocationAccess()]);
}
