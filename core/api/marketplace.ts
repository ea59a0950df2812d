import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import { byCatalogueId, byUuid, calendarDate, instant, listOf } from '@/core/api/fields';
import { CURRENCIES } from '@/core/marketplace/money';

export const currency = z.enum(CURRENCIES);

const departure = z.object({
  id: z.string(),
  /** The day on the region's clocks. */
  date: calendarDate,
  startsAt: instant,
  salesCloseAt: instant,
  seatsLeft: z.number(),
});

const guidedTour = z.object({
  id: z.uuid(),
  operatorId: z.uuid(),
  operator: z.object({
    id: z.uuid(),
    regionId: z.string(),
    name: z.string(),
    about: z.string(),
    vetted: z.boolean(),
  }),
  timeZone: z.string(),
  title: z.string(),
  description: z.string(),
  priceMinor: z.number(),
  currency,
  capacity: z.number(),
  durationMin: z.number(),
  stopIds: z.array(z.string()),
  meetingPoint: z.string(),
  included: z.array(z.string()),
  /** A signed path on this server. */
  photoUrl: z.string().nullable(),
  rating: z.number().nullable(),
  ratingCount: z.number(),
  /** Those still on sale, soonest first; full ones too. */
  departures: z.array(departure),
});

const match = z.object({
  guidedTourId: z.uuid(),
  title: z.string(),
  priceMinor: z.number(),
  currency,
  timeZone: z.string(),
  sharedStops: z.number(),
  /** The next one with a seat. */
  departure,
});

export type Departure = z.infer<typeof departure>;
export type GuidedTour = z.infer<typeof guidedTour>;
export type TourMatch = z.infer<typeof match>;

export const listGuidedRegions = endpoint({
  method: 'GET',
  path: '/guided-tours/regions',
  summary: 'Regions that have guided tours, most tours first',
  access: 'user',
  answer: listOf(z.object({ id: z.string(), name: z.string(), tourCount: z.number() })),
});

export const listGuidedTours = endpoint({
  method: 'GET',
  path: '/regions/:id/guided-tours',
  summary: "Vetted operators' tours in a region, with the seats left on each departure",
  access: 'user',
  params: byCatalogueId,
  answer: listOf(guidedTour),
});

export const getGuidedTour = endpoint({
  method: 'GET',
  path: '/guided-tours/:id',
  summary: 'One guided tour with its departures',
  access: 'user',
  params: byUuid,
  answer: guidedTour,
});

export const listMatchingTours = endpoint({
  method: 'GET',
  path: '/guided-tours/matching',
  summary: 'Departures that visit these wineries (ids joined by commas), most in common first',
  access: 'user',
  query: z.object({ stopIds: z.string().min(1).max(1500) }),
  answer: listOf(match),
});
