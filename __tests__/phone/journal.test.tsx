import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';

import JournalTab from '@/app/(main)/(tabs)/journal';
import EditorScreen from '@/app/(main)/journal/edit';
import { getServerInfo } from '@/core/api/accounts';
import { deleteEntry, listEntries, saveEntry, uploadPhoto } from '@/core/api/journal';
import type { LocalEntry } from '@/core/journal/unsent';
import { Refusal } from '@/core/refusal';
import { call } from '@/services/api';
import { useConnection } from '@/stores/connection';
import { deleteFromJournal, removeSentPhotos, saveToJournal } from '@/stores/journalWrites';
import { runOutbox, useOutbox } from '@/stores/outbox';
import { beginSession, signOut, useSession } from '@/stores/session';

import { storedFiles } from './support/fakeFiles';
import { fakeServer } from './support/fakeServer';
import { renderScreens } from './support/renderScreen';
import { signInAs, traveller } from './support/traveller';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(async () => ({ assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
}));

const entry: LocalEntry = {
  id: '0b0e6f0a-5d55-4a55-9d0c-6a8f1d1f7a01',
  userId: traveller.id,
  wineryId: 'gone',
  winery: null,
  wineName: 'Quarry Block',
  vintage: null,
  varietal: null,
  note: 'Words worth keeping',
  rating: 4,
  photoKey: null,
  shared: false,
  createdAt: '2027-01-02T03:00:00.000Z',
  updatedAt: '2027-01-02T03:00:00.000Z',
};

const sentTo = (wanted: object) =>
  fakeServer.requests.filter(({ endpoint }) => endpoint === wanted);
const photosOnPhone = () => [...storedFiles.keys()].filter((name) => name.endsWith('.jpg'));
const emptyOutbox = () => waitFor(() => expect(useOutbox.getState().writes).toEqual([]));

let stops: (() => void)[] = [];

beforeEach(async () => {
  fakeServer.reset();
  fakeServer.on(getServerInfo, () => ({ mode: 'demo', sampleAccounts: [] }));
  fakeServer.on(uploadPhoto, () => ({ photoKey: 'uploaded.jpg' }));
  fakeServer.on(saveEntry, () => entry);
  fakeServer.on(deleteEntry, () => ({}));
  await signInAs();
  stops = [runOutbox(), removeSentPhotos()];
});

afterEach(() => stops.forEach((stop) => stop()));

test('offline writes go out in order with their times, and a photo goes up once', async () => {
  fakeServer.isReachable = false;
  await saveToJournal(entry, 'file:///cache/picked.jpg');
  const withPhoto = { ...entry, photoFile: photosOnPhone()[0] };
  await saveToJournal({ ...withPhoto, rating: 5 });
  await deleteFromJournal(withPhoto);
  fakeServer.isReachable = true;
  await call(getServerInfo);
  await emptyOutbox();

  const saved = { photoKey: 'uploaded.jpg', createdAt: entry.createdAt };
  expect(fakeServer.requests.filter(({ endpoint }) => endpoint !== getServerInfo)).toMatchObject([
    { endpoint: uploadPhoto },
    { body: { ...saved, rating: 4 } },
    { body: { ...saved, rating: 5 } },
    { endpoint: deleteEntry },
  ]);
  expect(photosOnPhone()).toEqual([]);

  // An Undo still names the file, which has gone.
  await saveToJournal(withPhoto);
  await emptyOutbox();
  expect(sentTo(saveEntry).at(-1)?.body).toMatchObject(saved);
});

test('a refused photo and a refused winery do not cost the text', async () => {
  fakeServer.on(uploadPhoto, () => Promise.reject(new Refusal(415, 'notAPhoto', 'No')));
  fakeServer.on(saveEntry, ({ body }) =>
    body.wineryId ? Promise.reject(new Refusal(404, 'notFound', 'No')) : entry,
  );
  await saveToJournal(entry, 'file:///cache/picked.jpg');
  await emptyOutbox();
  expect(sentTo(saveEntry).at(-1)?.body).toMatchObject({
    note: entry.note,
    photoKey: null,
    wineryId: null,
  });
});

test('a photo that the server let go while its entry waited for a signal goes up again', async () => {
  const keys = ['swept.jpg', 'fresh.jpg'];
  fakeServer.on(uploadPhoto, () => {
    fakeServer.isReachable = keys.length === 1;
    return { photoKey: keys.shift() ?? '' };
  });
  fakeServer.on(saveEntry, ({ body }) =>
    body.photoKey === 'swept.jpg' ? Promise.reject(new Refusal(404, 'unknownPhoto', 'No')) : entry,
  );
  await saveToJournal(entry, 'file:///cache/picked.jpg');
  await waitFor(() => expect(useConnection.getState().isOnline).toBe(false));
  fakeServer.isReachable = true;
  await call(getServerInfo);
  await emptyOutbox();
  expect(sentTo(saveEntry).at(-1)?.body).toMatchObject({ photoKey: 'fresh.jpg' });
});

test('an upload that outlasts its session does not put the entry in the next account', async () => {
  let finishUpload = () => {};
  fakeServer.on(
    uploadPhoto,
    () => new Promise((resolve) => (finishUpload = () => resolve({ photoKey: 'slow.jpg' }))),
  );
  await saveToJournal(entry, 'file:///cache/picked.jpg');
  await waitFor(() => expect(sentTo(uploadPhoto)).toHaveLength(1));
  await signOut();
  await beginSession('other-token', { ...traveller, id: 'someone-else' });
  finishUpload();
  await saveToJournal({ ...entry, wineName: 'Their own' });
  await emptyOutbox();
  expect(sentTo(saveEntry).map(({ body }) => body.wineName)).toEqual(['Their own']);

  fakeServer.on(uploadPhoto, () => ({ photoKey: 'uploaded.jpg' }));
  await signOut();
  await signInAs();
  stops.push(runOutbox());
  await waitFor(() => expect(sentTo(saveEntry).at(-1)?.body.wineName).toBe(entry.wineName));
  await emptyOutbox();
});

test('a write made as one account leaves is not sent as the next', async () => {
  stops.splice(0).forEach((stop) => stop());
  const sentWith = jest.fn();
  fakeServer.on(saveEntry, () => {
    sentWith(useSession.getState().token);
    return entry;
  });
  let finishSaving = () => {};
  const slowDisk = new Promise<void>((resolve) => (finishSaving = resolve));
  jest.mocked(AsyncStorage.getAllKeys).mockImplementationOnce(() => slowDisk.then(() => []));
  const saving = saveToJournal(entry);
  await beginSession('other-token', { ...traveller, id: 'someone-else' });
  finishSaving();
  await saving;

  await signInAs();
  stops.push(runOutbox());
  await waitFor(() => expect(sentWith).toHaveBeenCalled());
  await emptyOutbox();
  expect(sentWith.mock.calls).toEqual([['test-token']]);
});

test('an entry that is refused outright stays on the phone until a correction goes through', async () => {
  fakeServer.on(saveEntry, () => Promise.reject(new Refusal(400, 'invalidInput', 'No')));
  await saveToJournal(entry);
  await waitFor(() =>
    expect(useOutbox.getState().writes).toMatchObject([
      { payload: { entry: { note: entry.note } }, refusal: { code: 'invalidInput' } },
    ]),
  );
  fakeServer.on(saveEntry, () => entry);
  await saveToJournal({ ...entry, note: 'Corrected' });
  await emptyOutbox();
});

test('offline, a search says how much of the journal it could reach', async () => {
  const older = { ...entry, id: '0b0e6f0a-5d55-4a55-9d0c-6a8f1d1f7a02', wineName: 'Old Vines' };
  fakeServer.on(listEntries, ({ query }) => {
    if (query.get('cursor') === 'third') throw new Error('The signal is lost');
    return query.has('cursor')
      ? { items: [older], nextCursor: 'third' }
      : { items: [entry], nextCursor: 'second' };
  });
  const firstRun = renderScreens({ index: JournalTab });
  fireEvent(await screen.findByText('Quarry Block'), 'endReached');
  await screen.findByText('Old Vines');
  firstRun.unmount();

  fakeServer.isReachable = false;
  renderScreens({ index: JournalTab });
  await screen.findByText('Quarry Block');
  fireEvent.changeText(screen.getByLabelText('Search wines and notes'), 'vines');
  await screen.findByText('You’re offline, so only your latest 2 wines were searched.');
  expect(screen.getByText('Old Vines')).toBeOnTheScreen();
  expect(screen.queryByText('Quarry Block')).toBeNull();
});

test.each([
  [true, picker.launchCameraAsync, picker.launchImageLibraryAsync],
  [false, picker.launchImageLibraryAsync, picker.launchCameraAsync],
])(
  'with the camera granted: %s, "Take photo" opens what it may',
  async (granted, opened, unopened) => {
    jest.clearAllMocks();
    jest
      .mocked(picker.requestCameraPermissionsAsync)
      .mockResolvedValue({ granted } as picker.CameraPermissionResponse);
    renderScreens({ index: EditorScreen });
    fireEvent.press(await screen.findByText('Take photo'));
    await waitFor(() => expect(opened).toHaveBeenCalled());
    expect(unopened).not.toHaveBeenCalled();
  },
);
