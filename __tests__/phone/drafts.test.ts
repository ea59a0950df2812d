import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { saveDraft, type Tour } from '@/core/api/tours';
import { Refusal } from '@/core/refusal';
import { changeDraft, newDraft, useDraft } from '@/stores/draft';
import { keepDraftsSaved, reopenDraft, useUnsavedDrafts } from '@/stores/draftSync';

import { fakeServer } from './support/fakeServer';
import { signInAs } from './support/traveller';

const leaveAt = { date: '2027-02-06', time: '10:30' };

let stop = () => {};

async function killAndReopen() {
  stop();
  const onDisk = await AsyncStorage.getItem('unsavedDrafts');
  useUnsavedDrafts.setState({}, true);
  await AsyncStorage.setItem('unsavedDrafts', onDisk ?? '');
  stop = keepDraftsSaved();
  await useUnsavedDrafts.persist.rehydrate();
}

const allSaved = () => waitFor(() => expect(useUnsavedDrafts.getState()).toEqual({}));

beforeEach(async () => {
  fakeServer.reset();
  fakeServer.on(saveDraft, () => ({}) as Tour);
  await signInAs();
  useUnsavedDrafts.setState({}, true);
  stop = keepDraftsSaved();
});

afterEach(() => stop());

test('a draft replaced with no signal is saved after a kill, with its day and without the position', async () => {
  fakeServer.isReachable = false;
  newDraft({ stopIds: ['a', 'b'], origin: { lat: -41.5, lng: 173.9 } });
  changeDraft({ leaveAt, stayMinutes: { b: 90 } });
  const { id } = useDraft.getState();
  newDraft();

  fakeServer.isReachable = true;
  await killAndReopen();
  await allSaved();
  expect(fakeServer.requests.map(({ path, body }) => [path, body])).toEqual([
    [
      `/tours/${id}`,
      { mode: 'drive', loop: false, stopIds: ['a', 'b'], leaveAt, stayMinutes: { b: 90 } },
    ],
  ]);
});

test('a draft reopened from an older list has the changes made since', async () => {
  newDraft({ stopIds: ['a', 'b'] });
  await allSaved();
  const listed = useDraft.getState() as Tour;
  fakeServer.isReachable = false;
  changeDraft({ stopIds: ['a', 'b', 'c'] });
  newDraft();

  reopenDraft(listed);
  expect(useDraft.getState()).toMatchObject({ id: listed.id, stopIds: ['a', 'b', 'c'] });
});

test('a draft that the server was too busy for is kept for another try', async () => {
  fakeServer.on(saveDraft, () => Promise.reject(new Refusal(429, 'tooManyRequests', 'Wait')));
  newDraft({ stopIds: ['a', 'b'] });
  await waitFor(() => expect(fakeServer.requests).toHaveLength(1));

  fakeServer.on(saveDraft, () => ({}) as Tour);
  await killAndReopen();
  await allSaved();
  expect(fakeServer.requests).toHaveLength(2);
});
