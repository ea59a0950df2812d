import { randomUUID } from 'node:crypto';

import { updateMe } from '@/core/api/accounts';
import { createBooking } from '@/core/api/bookings';
import { getSuggestedTour, listRegionWineries } from '@/core/api/catalogue';
import { createCheckIn } from '@/core/api/checkIns';
import { requestTasting, sendMessage } from '@/core/api/concierge';
import { addEntry } from '@/core/api/journal';
import { listGuidedTours } from '@/core/api/marketplace';
import { reportProgress, startTour } from '@/core/api/tours';
import { addDays, DAY_MS, isoAfter, localDate } from '@/core/time/zones';

import type { Traveller } from './fixtures';

const WINES = [
  {
    wineName: 'Estate Sauvignon Blanc',
    varietal: 'Sauvignon Blanc',
    vintage: 2025,
    rating: 5,
    note: 'Passionfruit and cut grass. Drink it on the lawn.',
  },
  {
    wineName: 'Southern Valleys Pinot Noir',
    varietal: 'Pinot Noir',
    vintage: 2023,
    rating: 4,
    note: 'Cherry, with a savoury finish.',
  },
];

/** Gives a traveller something on every screen, and returns the screens' paths. */
export async function season({ call }: Pick<Traveller, 'call'>) {
  const params = { id: 'nz-marlborough' };
  await call(updateMe, { body: { displayName: 'Sample Traveller' } });
  const wineries = (await call(listRegionWineries, { params })).items.slice(0, 7);
  for (const [index, { id: wineryId, lat, lng }] of wineries.entries()) {
    const at = isoAfter(Date.now(), -(wineries.length - index) * 9 * DAY_MS);
    await call(createCheckIn, {
      body: { id: randomUUID(), wineryId, at, lat, lng, accuracyM: 10 },
    });
  }
  const wineryId = wineries[2]?.id ?? '';
  const entries = await Promise.all(
    WINES.map((wine) => call(addEntry, { body: { id: randomUUID(), wineryId, ...wine } })),
  );

  const date = addDays(localDate(Date.now(), 'Pacific/Auckland'), 3);
  const request = await call(requestTasting, {
    body: { id: randomUUID(), wineryId, date, partySize: 2, window: 'afternoon' },
  });
  await call(sendMessage, {
    params: { id: request.id },
    body: { id: randomUUID(), body: 'Could we sit outside?' },
  });

  const [guidedTour] = (await call(listGuidedTours, { params })).items;
  const booking = await call(createBooking, {
    body: { id: randomUUID(), departureId: guidedTour?.departures.at(-1)?.id ?? '', partySize: 2 },
  });

  const choice = {
    mode: 'drive' as const,
    loop: false,
    ...(await call(getSuggestedTour, { params })),
  };
  const { tour } = await call(startTour, { params: { id: randomUUID() }, body: choice });
  await call(reportProgress, {
    params: { id: tour.id },
    body: { plays: [], legsDone: 3, legCount: 3, endedAt: new Date().toISOString() },
  });

  const paths = [
    ['', 'regions', 'region/nz-marlborough', `winery/${wineryId}`, 'near-me'],
    ['tours', 'tour/start', `tour/summary/${tour.id}`],
    [
      'tours?kind=guided',
      `guided/${guidedTour?.id}`,
      `guided/book?id=${guidedTour?.id}`,
      'bookings',
      `bookings/${booking.id}`,
    ],
    ['atlas', 'atlas/map', 'atlas/badges', 'atlas/timeline', 'atlas/saved', 'leaderboard'],
    ['journal', `journal/${entries[0]?.id}`, 'journal/edit'],
    ['more', 'feed', 'friends', 'podcasts', 'membership'],
    ['concierge', `concierge/${request.id}`, `concierge/new?wineryId=${wineryId}`],
    ['settings', 'settings/profile', 'settings/credits', 'settings/delete-account'],
  ];
  return { choice, paths: paths.flat() };
}
