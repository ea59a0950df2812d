import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import BookingScreen from '@/app/(main)/bookings/[id]';
import {
  cancelBooking,
  getBooking,
  listBookings,
  openCheckout,
  quoteCancellation,
  rateBooking,
  type Booking,
} from '@/core/api/bookings';
import { HOUR_MS, isoAfter, MINUTE_MS } from '@/core/time/zones';

import { fakeServer } from './support/fakeServer';
import { renderScreens } from './support/renderScreen';
import { signInAs, traveller } from './support/traveller';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const id = '3f2a9c10-7b1e-4c55-8a40-5d2e9b7c6a11';
const fromNow = (milliseconds: number) => isoAfter(Date.now(), milliseconds);
const sentTo = (wanted: object) =>
  fakeServer.requests.filter(({ endpoint }) => endpoint === wanted).map(({ body }) => body);

async function open(fields: Partial<Booking>, serverAheadMs = 0) {
  const booking: Booking = {
    id,
    guidedTourId: id,
    departureId: id,
    userId: traveller.id,
    date: '2027-02-01',
    partySize: 3,
    priceMinor: 9500,
    amountMinor: 28_500,
    currency: 'NZD',
    status: 'confirmed',
    paymentRef: '',
    createdAt: fromNow(0),
    holdUntil: fromNow(10 * MINUTE_MS),
    declinedAt: null,
    paidAt: null,
    answerBy: null,
    cancelReason: null,
    operatorNote: '',
    refundStatus: null,
    attendance: null,
    rating: null,
    title: 'Test Tour',
    startsAt: fromNow(24 * HOUR_MS),
    timeZone: 'Pacific/Auckland',
    durationMin: 120,
    meetingPoint: 'The square',
    stopIds: [],
    included: [],
    operatorName: 'Test Coaches',
    operatorPhone: '',
    ...fields,
  };
  fakeServer.reset();
  fakeServer.clockAheadMs = serverAheadMs;
  fakeServer.on(listBookings, () => ({ items: [] }));
  for (const endpoint of [getBooking, cancelBooking, rateBooking])
    fakeServer.on(endpoint, () => booking);
  await signInAs();
  renderScreens({ 'bookings/[id]': BookingScreen }, `/bookings/${id}`);
  await screen.findByText('Test Tour');
}

test('paying opens the processor’s page, and coming back does not count as paid', async () => {
  await open({ status: 'pendingPayment' });
  fakeServer.on(openCheckout, () => ({ checkoutUrl: 'https://processor.example/pay' }));
  fireEvent.press(screen.getByText('Pay NZ$285'));
  await waitFor(() =>
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      'https://processor.example/pay',
      'winetourguide://',
      expect.anything(),
    ),
  );
  expect(sentTo(openCheckout)).toEqual([{ returnTo: 'phone' }]);
  expect(screen.getByText('Awaiting payment')).toBeOnTheScreen();
});

test('a hold that has run out cannot be paid, whatever its status still says', async () => {
  await open({ status: 'pendingPayment', holdUntil: fromNow(-MINUTE_MS) });
  expect(screen.getByText('Hold ended')).toBeOnTheScreen();
  expect(screen.queryByText('Pay NZ$285')).toBeNull();
});

test.each([HOUR_MS, -HOUR_MS])(
  'a hold counts down by the server’s clock, %i ms ahead',
  async (aheadMs) => {
    await open(
      { status: 'pendingPayment', holdUntil: fromNow(aheadMs + 6.5 * MINUTE_MS) },
      aheadMs,
    );
    expect(screen.getByText(/^[56]:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Pay NZ$285')).toBeOnTheScreen();
  },
);

test('cancelling inside 48 hours says that nothing comes back before it is done', async () => {
  await open({});
  fakeServer.on(quoteCancellation, () => ({ refundMinor: 0 }));
  fireEvent.press(screen.getByText('Cancel booking'));
  await screen.findByText(/You get nothing back/);
  expect(sentTo(cancelBooking)).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel booking', disabled: false }));
  await waitFor(() => expect(sentTo(cancelBooking)).toEqual([{ quotedRefundMinor: 0 }]));
});

test('a guest who went can rate the tour', async () => {
  await open({ startsAt: fromNow(-3 * HOUR_MS) });
  fireEvent.press(screen.getByLabelText('4 stars'));
  await waitFor(() => expect(sentTo(rateBooking)).toEqual([{ rating: 4 }]));
});

test('a no-show cannot', async () => {
  await open({ startsAt: fromNow(-3 * HOUR_MS), attendance: 'noShow' });
  expect(screen.queryByText('How was the tour?')).toBeNull();
});
