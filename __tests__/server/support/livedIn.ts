import { randomUUID } from 'node:crypto';

import { getMe } from '@/core/api/accounts';
import { getAtlas, saveWineryForLater } from '@/core/api/atlas';
import { listBookings } from '@/core/api/bookings';
import { getManifest } from '@/core/api/bookingsStaff';
import type { ApiCall } from '@/core/api/client';
import { getRequest, requestTasting, sendMessage } from '@/core/api/concierge';
import { listEntries } from '@/core/api/journal';
import { getOwnOperator, listOwnListings } from '@/core/api/marketplaceStaff';
import { listTours, saveDraft } from '@/core/api/tours';

import { upload, writeWine } from './journal';
import type { Market } from './market';
import { addWinery } from './places';
import { checkIn } from './visits';

/** In every text that only its writer should see. */
export const PRIVATE = 'Confidential';

/** One traveller with a private record of every kind, and the operator whose tour they have paid for. */
export async function liveIn(market: Market) {
  const { server, regionId } = market;
  const winery = await addWinery(server.ctx, regionId);
  const other = await addWinery(server.ctx, regionId, { name: 'Other Cellars', lat: -41.52 });
  const stopIds = [winery.id, other.id];
  const traveller = await server.signIn({ member: true, username: 'resident' });
  const tour = await market.addTour();
  const departure = await tour.on('2027-03-08');
  const [draft, request, message] = [
    { id: randomUUID() },
    { id: randomUUID() },
    { id: randomUUID() },
  ];
  const photoKey = await upload(traveller);

  await traveller.call(saveDraft, {
    params: draft,
    body: {
      mode: 'drive',
      loop: true,
      stopIds,
      leaveAt: { date: '2027-02-06', time: '10:30' },
      stayMinutes: { [other.id]: 90 },
    },
  });
  await traveller.call(saveWineryForLater, { params: { id: other.id }, body: { saved: true } });
  await traveller.call(requestTasting, {
    body: {
      ...request,
      wineryId: winery.id,
      date: '2027-03-09',
      partySize: 2,
      window: 'morning',
      notes: PRIVATE,
    },
  });
  await traveller.call(sendMessage, { params: request, body: { ...message, body: PRIVATE } });
  const records = [
    draft,
    request,
    message,
    (await checkIn(traveller, winery, server.ctx.now(), { private: true })).checkIn,
    await writeWine(traveller, { wineName: PRIVATE, wineryId: winery.id, photoKey }),
    await market.buy(traveller, departure.id, 2),
  ];

  return {
    traveller,
    operator: tour.owner,
    photoKey,
    departureId: departure.id,
    requestId: request.id,
    privateIds: records.map(({ id }) => id),
    publicIds: [departure.id, tour.params.id, tour.operatorId, traveller.id, winery.id, regionId],
    /** Values that make a sample request fit this world. */
    known: {
      regionId,
      wineryId: winery.id,
      toId: winery.id,
      stopIds,
      departureId: departure.id,
      photoKey,
      contact: 'someone@example.com',
      phone: '+64 3 555 0101',
      currency: 'NZD',
      priceMinor: 9500,
      time: '10:00',
      confirmedTime: '10:00',
    },
  };
}

/** What the two see of their own. */
export async function ownViews(
  traveller: ApiCall,
  operator: ApiCall,
  { requestId, departureId }: { requestId: string; departureId: string },
) {
  return {
    profile: await traveller(getMe),
    atlas: await traveller(getAtlas),
    tours: await traveller(listTours),
    journal: await traveller(listEntries),
    bookings: await traveller(listBookings),
    request: await traveller(getRequest, { params: { id: requestId } }),
    business: await operator(getOwnOperator),
    listings: await operator(listOwnListings),
    manifest: await operator(getManifest, { params: { id: departureId } }),
  };
}
