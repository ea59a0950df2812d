import { listBookings } from '@/core/api/bookings';
import { listRequests, type TastingRequest } from '@/core/api/concierge';
import type { SocketMessage } from '@/core/api/events';
import { eventsSinceLastLook, forgetLastLook } from '@/services/missedEvents';
import { showNotification } from '@/services/notifications';
import { localPushGateway } from '@/services/push';
import { createSignal } from '@/services/signal';
import { raisePushMessages } from '@/stores/pushMessages';
import { holdSignIn } from '@/stores/session';

import { fakeServer } from './support/fakeServer';

const mockSocket = createSignal<SocketMessage>();

jest.mock('@/services/liveEvents', () => ({
  onSocketMessage: (listener: () => void) => mockSocket.on(listener),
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

describe('on connecting again', () => {
  async function hear(message: SocketMessage, request: Partial<TastingRequest>) {
    const unchanged = { id: 'r1', status: 'submitted', updatedAt: '1', awaitsReply: false };
    const items = [{ ...unchanged, winery: { name: 'Test Cellars' }, ...request }];
    fakeServer.on(listRequests, () => ({ items: items as TastingRequest[] }));
    mockSocket.emit(message);
    // Looks are taken in turn, so this one ends after the gateway's.
    await eventsSinceLastLook('me');
  }
  const connect = (request: Partial<TastingRequest>) => hear({ type: 'ready' }, request);

  beforeEach(async () => {
    fakeServer.reset();
    fakeServer.on(listBookings, () => ({ items: [] }));
    await eventsSinceLastLook('me');
    await forgetLastLook();
    await connect({});
  });

  test('a change that was missed is told, once', async () => {
    await connect({ status: 'confirmed', updatedAt: '2' });
    await connect({ status: 'confirmed', updatedAt: '2' });
    expect(shown()).toMatchObject([{ title: 'Your tasting is confirmed', path: '/concierge/r1' }]);
  });

  test('the concierge’s reply is told, and one’s own message is not', async () => {
    await connect({ updatedAt: '2', awaitsReply: true });
    expect(shown()).toEqual([]);
    await connect({ updatedAt: '3' });
    expect(shown()).toMatchObject([{ path: '/concierge/r1' }]);
  });

  test('what the socket already told is not told again', async () => {
    const confirmed = { status: 'confirmed', updatedAt: '2' } as const;
    await hear({ type: 'request.status', status: 'confirmed', ...about }, confirmed);
    await connect(confirmed);
    expect(shown()).toHaveLength(1);
  });
});
