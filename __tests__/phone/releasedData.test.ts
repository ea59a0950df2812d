import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { saveEntry } from '@/core/api/journal';
import { useDraft } from '@/stores/draft';
import { useUnsavedDrafts } from '@/stores/draftSync';
import '@/stores/journalWrites';
import { runOutbox } from '@/stores/outbox';
import { usePreferences } from '@/stores/preferences';
import { restoreSession, useSession } from '@/stores/session';

import released from '../fixtures/phone-1.0.0.json';
import { keychain } from './support/fakeKeychain';
import { fakeServer } from './support/fakeServer';

test('a phone that ran 1.0.0 keeps its sign-in, choices, drafts and unsent entry', async () => {
  for (const [key, value] of Object.entries(released.keychain)) keychain.items.set(key, value);
  for (const [key, value] of Object.entries(released.storage))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  fakeServer.on(saveEntry, ({ body }) => body);

  await Promise.all([
    restoreSession(),
    useDraft.persist.rehydrate(),
    useUnsavedDrafts.persist.rehydrate(),
    usePreferences.persist.rehydrate(),
  ]);
  expect(useSession.getState()).toMatchObject({
    token: 'released-token',
    user: { username: 'traveller' },
  });
  expect(usePreferences.getState()).toMatchObject(released.storage.preferences.state);
  expect(useDraft.getState()).toMatchObject(released.storage.draft.state);
  expect(useUnsavedDrafts.getState()).toEqual(released.storage.unsavedDrafts.state);

  const stop = runOutbox();
  await waitFor(() =>
    expect(fakeServer.requests).toMatchObject([
      { body: { note: 'Written offline', createdAt: '2027-01-02T03:00:00.000Z' } },
    ]),
  );
  stop();
});
