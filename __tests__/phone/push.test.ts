import type { LiveEvent } from '@/core/api/events';
import { showNotification } from '@/services/notifications';
import { localPushGateway } from '@/services/push';
import { createSignal } from '@/services/signal';
import { raisePushMessages } from '@/stores/pushMessages';
import { holdSignIn } from '@/stores/session';

const mockSocket = createSignal<LiveEvent>();

jest.mock('@/services/liveEvents', () => ({
  onLiveEvent: (listener: () => void) => mockSocket.on(listener),
}));
jest.mock('@/services/notifications', () => ({ showNotification: jest.fn() }));

const about = { requestId: 'r1', travellerId: 'me', wineryName: 'Test Cellars' };
const shown = () => jest.mocked(showNotification).mock.calls.map(([notice]) => notice);

let stop: () => void;

beforeEach(() => {
  jest.clearAllMocks();
  stop = raisePushMessages(localPushGateway(), 'me');
});

afterEach(() => stop());

test('the concierge’s news raises a notification that leads to the request', () => {
  mockSocket.emit({ type: 'request.status', status: 'confirmed', ...about });
  expect(shown()).toEqual([
    { title: 'Your tasting is confirmed', body: 'Test Cellars', path: '/concierge/r1' },
  ]);
});

test('nothing is raised for one’s own doing, or for requests that one hears of as an agent', () => {
  mockSocket.emit({ type: 'request.status', status: 'cancelled', ...about });
  mockSocket.emit({ type: 'message.new', senderRole: 'user', ...about });
  mockSocket.emit({ type: 'request.status', status: 'confirmed', ...about, travellerId: 'other' });
  expect(shown()).toEqual([]);
});

test('while a tour is moving the news waits, and only the latest is shown', () => {
  holdSignIn(true);
  mockSocket.emit({ type: 'request.status', status: 'inProgress', ...about });
  mockSocket.emit({ type: 'request.status', status: 'confirmed', ...about });
  expect(shown()).toEqual([]);
  holdSignIn(false);
  expect(shown()).toMatchObject([{ title: 'Your tasting is confirmed' }]);
});
