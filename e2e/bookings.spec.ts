import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createBooking, getBooking, listBookings } from '@/core/api/bookings';
import { listGuidedTours } from '@/core/api/marketplace';
import { found } from '@/core/refusal';
import { DAY_MS, isoAfter } from '@/core/time/zones';

import { expect, test, type Traveller } from './support/fixtures';
import { loseSignal } from './support/signal';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function payWith(page: Page, cardNumber: string) {
  await button(page, cardNumber).click();
  await button(page, /^Pay /).click();
}

/** Seats on a departure far enough ahead to be refundable, in a region that no other test books. */
async function holdSeats({ call }: Traveller) {
  const { items } = await call(listGuidedTours, { params: { id: 'us-napa-valley' } });
  const departure = items
    .flatMap(({ departures }) => departures)
    .find(
      ({ startsAt, seatsLeft }) => seatsLeft >= 2 && startsAt > isoAfter(Date.now(), 4 * DAY_MS),
    );
  return call(createBooking, {
    body: { id: randomUUID(), departureId: found(departure, 'Departure').id, partySize: 2 },
  });
}

test('Acceptance check 10: three seats at 9,500 are paid with a test card', async ({
  newTraveller,
}) => {
  const { page, call } = await newTraveller();
  await page.goto('/app/tours?kind=guided');
  await button(page, /^Region:/).click();
  await page.getByRole('radio', { name: /Marlborough/ }).click();
  await button(page, 'Price').click();
  await page.getByRole('radio', { name: 'Up to NZ$95' }).click();
  await expect(button(page, /Long Lunch/)).toBeHidden();
  await button(page, /Cellar Door Half Day/).click();
  // Not today's, whose sales may close meanwhile, and not as far ahead as the operator's tests book.
  await button(page, 'Next month').click();
  await page
    .getByRole('radio', { name: /seats left/ })
    .nth(2)
    .click();
  await button(page, 'Increase Party size').click();
  await expect(page.getByText('NZ$285')).toBeVisible();
  await expect(page.getByText(/full refund|refunds nothing/)).toBeVisible();
  await button(page, 'Continue to payment').click();

  await expect(page.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
  const booked = async () => (await call(listBookings)).items;
  await button(page, 'Pay NZ$285').click();
  await payWith(page, '4000 0000 0000 0002');
  await expect(page.getByText('Your card was declined')).toBeVisible();
  expect(await booked()).toMatchObject([{ amountMinor: 28_500, status: 'pendingPayment' }]);

  await payWith(page, '4242 4242 4242 4242');
  await expect(page.getByText('Your payment has arrived')).toBeVisible();
  expect(await booked()).toMatchObject([{ amountMinor: 28_500, partySize: 3, status: 'paid' }]);
});

test('a hold is paid after reopening the app, its ticket works offline, and cancelling quotes the refund', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page, call } = traveller;
  const { id, title } = await holdSeats(traveller);
  await page.goto('/app/bookings');
  await button(page, /Awaiting payment/).click();
  await button(page, /^Pay /).click();
  await payWith(page, '4242 4242 4242 4242');
  await expect(page.getByText('Your payment has arrived')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('guided-tour.ics');

  await loseSignal(page);
  await page.reload();
  await expect(page.getByRole('status').getByText('You’re offline')).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await page.unrouteAll();

  await button(page, 'Cancel booking').click();
  await expect(page.getByText(/You get US\$\d+ back/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
  await expect(page.getByText('has been refunded to your card')).toBeVisible();
  expect((await call(getBooking, { params: { id } })).status).toBe('refunded');
});

test('released seats offer the same stops as an audio tour, whose draft offers the departure back', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page } = traveller;
  const { id, title, stopIds } = await holdSeats(traveller);
  await page.goto(`/app/bookings/${id}`);
  await button(page, 'Release the seats').click();
  await button(page, 'Take these stops as an audio tour').click();
  await button(page, `${stopIds.length} of your ${stopIds.length} stops`)
    .filter({ hasText: title })
    .click();
  await expect(button(page, 'Choose date and party')).toBeVisible();
});
