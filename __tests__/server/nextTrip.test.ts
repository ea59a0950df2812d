import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { getCatalogueChanges } from '@/core/api/catalogue';
import { planTour, startTour } from '@/core/api/tours';
import { planNextTrip } from '@/core/atlas/nextTrip';
import { STARTER_CONTENT_DIR } from '@/server/paths';

import { serverForFile } from './support/sharedServer';

const server = await serverForFile({ contentFolders: [STARTER_CONTENT_DIR] });
const NOW = '2027-02-10T02:00:00Z';
server.setTime(NOW);

const { regions, wineries } = await (
  await server.signIn()
).call(getCatalogueChanges, { query: {} });
const toured = regions.filter(({ id }) =>
  wineries.some(({ regionId, routable }) => regionId === id && routable),
);

test.each(toured)(
  'every next trip in $name can be driven, and the first started',
  async (region) => {
    const traveller = await server.signIn();
    const doors = wineries.filter(({ regionId, listed }) => regionId === region.id && listed);
    const visitedIds = new Set<string>();
    const nextTrip = () =>
      planNextTrip(doors, region.timeZone, { visitedIds, savedIds: new Set() }, NOW);
    const drive = (stopIds: string[] = []) => ({ mode: 'drive' as const, loop: false, stopIds });

    const started = await traveller.call(startTour, {
      params: { id: randomUUID() },
      body: drive(nextTrip()?.stopIds),
    });
    expect(started.tour.status).toBe('active');

    for (let trip = nextTrip(); trip; trip = nextTrip()) {
      const { legs } = await traveller.call(planTour, { body: drive(trip.stopIds) });
      expect(legs.map(({ toId }) => toId)).toEqual(trip.stopIds.slice(1));
      for (const id of trip.stopIds) visitedIds.add(id);
    }
  },
);
