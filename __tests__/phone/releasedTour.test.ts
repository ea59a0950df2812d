import AsyncStorage from '@react-native-async-storage/async-storage';

import { reportProgress, startTour } from '@/core/api/tours';

import { drive, stand } from '../core/support/tinyTours';
import released from '../fixtures/phone-tour-1.0.0.json';
import { storedFiles } from './support/fakeFiles';
import { fakeServer } from './support/fakeServer';
import { signedInPhone, sounded } from './support/touring';

test('a tour that 1.0.0 started offline resumes, repeats nothing and is reported', async () => {
  const phone = await signedInPhone('android');
  await AsyncStorage.multiSet(Object.entries(released.storage));
  for (const [name, text] of Object.entries(released.files)) storedFiles.set(name, text);
  jest.setSystemTime(released.savedAt + 60_000);
  await phone.restartApp();
  await phone.app.restoreSession();
  await phone.app.resumeTour();
  await phone.travel([...drive([1300], [3000], 0), ...stand([3000], 0, 30)]);

  expect(sounded(phone)).toEqual(['hills']);
  expect(fakeServer.requests[0]?.endpoint).toBe(startTour);
  expect(fakeServer.requests.at(-1)).toMatchObject({
    endpoint: reportProgress,
    body: { legsDone: 1, plays: [{ clipId: 'river' }, { clipId: 'hills' }] },
  });
});
