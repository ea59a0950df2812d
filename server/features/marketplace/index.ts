import * as api from '@/core/api/marketplace';
import * as staffApi from '@/core/api/marketplaceStaff';
import type { Feature } from '@/server/feature';
import { readWeek, setSeats } from '@/server/features/marketplace/departures';
import {
  readListings,
  readStopChoices,
  replacePhoto,
  storeListing,
} from '@/server/features/marketplace/listings';
import {
  readGuidedRegions,
  readMatches,
  readOffer,
  readRegionOffers,
} from '@/server/features/marketplace/offers';
import {
  businessOf,
  operatorRoute,
  readOperators,
  saveProfile,
  vet,
} from '@/server/features/marketplace/operators';
import { seedSampleOperators } from '@/server/features/marketplace/samples';
import { extendDepartures } from '@/server/features/marketplace/timetable';
import { route } from '@/server/http/route';

export const marketplace: Feature = {
  routes: [
    route(api.listGuidedRegions, async (ctx) => ({ items: await readGuidedRegions(ctx) })),
    route(api.listGuidedTours, async (ctx, { params }) => ({
      items: await readRegionOffers(ctx, params.id),
    })),
    route(api.getGuidedTour, (ctx, { params }) => readOffer(ctx, params.id)),
    route(api.listMatchingTours, async (ctx, { query }) => ({
      items: await readMatches(ctx, query.stopIds.split(',')),
    })),

    route(staffApi.getOwnOperator, async (ctx, { user }) => ({
      operator: (await businessOf(ctx, user.id)) ?? null,
    })),
    route(staffApi.saveOwnOperator, (ctx, { user, body }) => saveProfile(ctx, user.id, body)),
    operatorRoute(staffApi.listOwnListings, async (ctx, { id }) => ({
      items: await readListings(ctx, id),
    })),
    operatorRoute(staffApi.listStopChoices, async (ctx, operator) => ({
      items: await readStopChoices(ctx, operator),
    })),
    operatorRoute(staffApi.saveListing, (ctx, operator, { params, body }) =>
      storeListing(ctx, operator, params.id, body),
    ),
    operatorRoute(staffApi.uploadListingPhoto, (ctx, { id }, { params, upload }) =>
      replacePhoto(ctx, id, params.id, upload.bytes),
    ),
    operatorRoute(staffApi.listOwnDepartures, async (ctx, operator, { query }) => ({
      items: await readWeek(ctx, operator, query.from),
    })),
    operatorRoute(staffApi.setDepartureSeats, async (ctx, { id }, { params, body }) => {
      await setSeats(ctx, id, params.id, body);
      return {};
    }),

    route(staffApi.listOperators, async (ctx) => ({ items: await readOperators(ctx) })),
    route(staffApi.setVetted, async (ctx, { params, body }) => {
      await vet(ctx, params.id, body.vetted);
      return {};
    }),
  ],
  jobs: [extendDepartures],
  async seedDemo(ctx) {
    await seedSampleOperators(ctx);
    // A demo that has lain unused for months must still have departures when it says it is ready.
    await extendDepartures.run(ctx);
  },
};
