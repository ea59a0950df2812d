import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import {
  byUuid,
  calendarDate,
  catalogueId,
  chosenRegion,
  clockTime,
  done,
  instant,
  listOf,
  requiredText,
  wholeNumber,
} from '@/core/api/fields';
import { wineryLabel } from '@/core/api/journal';
import { currency } from '@/core/api/marketplace';
import { MEGABYTE } from '@/core/bytes';
import { MINOR_PER_MAJOR } from '@/core/marketplace/money';
import * as limits from '@/core/marketplace/rules';
import { MAX_STOPS } from '@/core/tours/rules';

const MAX_TOUR_PHOTO_BYTES = 12 * MEGABYTE;

const capacity = wholeNumber(1, limits.MAX_CAPACITY);

export const operatorForm = z.object({
  name: requiredText(80, 'Enter your business name'),
  regionId: chosenRegion,
  about: requiredText(1000, 'Tell travellers who you are'),
  phone: z
    .string()
    .trim()
    .regex(/^\+\d[\d ()-]{5,24}$/, 'Enter a number with its country code, such as +64 3 555 0100'),
});

export const listingForm = z.object({
  title: requiredText(80, 'Enter a title'),
  description: requiredText(2000, 'Describe the day'),
  priceMinor: wholeNumber(
    limits.MIN_PRICE_MINOR,
    limits.MAX_PRICE_MINOR,
    `Use a price from ${limits.MIN_PRICE_MINOR / MINOR_PER_MAJOR} to ${limits.MAX_PRICE_MINOR / MINOR_PER_MAJOR}`,
  ),
  currency,
  capacity,
  durationMin: wholeNumber(30, 960),
  stopIds: z
    .array(catalogueId)
    .min(1, 'Choose at least one winery')
    .max(MAX_STOPS, `Choose at most ${MAX_STOPS} wineries`)
    .refine((ids) => new Set(ids).size === ids.length, 'Choose each winery once'),
  meetingPoint: requiredText(200, 'Say where guests meet you'),
  included: z.array(requiredText(80, 'Leave out empty lines')).max(12, 'List at most 12 things'),
  cutoffHours: wholeNumber(limits.MIN_CUTOFF_HOURS, limits.MAX_CUTOFF_HOURS),
  weekly: z
    .array(z.object({ weekday: wholeNumber(0, 6), time: clockTime }))
    .max(28, 'Use at most 28 departures a week'),
  blackoutDates: z.array(calendarDate).max(366),
  published: z.boolean(),
});

const operator = z.object({
  id: z.uuid(),
  name: z.string(),
  regionId: z.string(),
  about: z.string(),
  phone: z.string(),
  vetted: z.boolean(),
  regionName: z.string(),
  country: z.string(),
  timeZone: z.string(),
  /** Whether a configured card processor serves `country`. */
  hasProcessor: z.boolean(),
});

const listing = listingForm.extend({ id: z.uuid(), photoUrl: z.string().nullable() });

export const operatorDeparture = z.object({
  id: z.uuid(),
  title: z.string(),
  date: calendarDate,
  startsAt: instant,
  capacity: z.number(),
  blockedSeats: z.number(),
  /** Sold, or held for a guest who is paying. */
  seatsTaken: z.number(),
  /** `withdrawn` has left the weekly pattern: it sells no more, and runs for those who booked. */
  status: z.enum(['scheduled', 'withdrawn', 'cancelled']),
});

export type OperatorForm = z.infer<typeof operatorForm>;
export type ListingForm = z.infer<typeof listingForm>;
export type Operator = z.infer<typeof operator>;
export type Listing = z.infer<typeof listing>;
export type OperatorDeparture = z.infer<typeof operatorDeparture>;

export const getOwnOperator = endpoint({
  method: 'GET',
  path: '/staff/operator',
  summary: "The caller's business, or null before it is set up",
  access: ['operator'],
  answer: z.object({ operator: operator.nullable() }),
});

export const saveOwnOperator = endpoint({
  method: 'PUT',
  path: '/staff/operator',
  summary: "Set up or change the caller's business",
  access: ['operator'],
  body: operatorForm,
  answer: operator,
});

export const listOwnListings = endpoint({
  method: 'GET',
  path: '/staff/operator/listings',
  summary: "The operator's guided tours",
  access: ['operator'],
  answer: listOf(listing),
});

export const listStopChoices = endpoint({
  method: 'GET',
  path: '/staff/operator/wineries',
  summary: "The wineries of the operator's country, by region from its own outwards",
  access: ['operator'],
  answer: listOf(wineryLabel),
});

export const saveListing = endpoint({
  method: 'PUT',
  path: '/staff/operator/listings/:id',
  summary: 'Create or replace a guided tour, and bring its departures in line',
  access: ['operator'],
  params: byUuid,
  body: listingForm,
  answer: listing,
});

export const uploadListingPhoto = endpoint({
  method: 'POST',
  path: '/staff/operator/listings/:id/photo',
  summary: "Replace a guided tour's photo",
  access: ['operator'],
  params: byUuid,
  uploadMaxBytes: MAX_TOUR_PHOTO_BYTES,
  answer: listing,
});

export const listOwnDepartures = endpoint({
  method: 'GET',
  path: '/staff/operator/departures',
  summary: "The operator's departures in the seven days from a date",
  access: ['operator'],
  query: z.object({ from: calendarDate }),
  answer: listOf(operatorDeparture),
});

export const setDepartureSeats = endpoint({
  method: 'PUT',
  path: '/staff/operator/departures/:id/seats',
  summary: "Set one departure's capacity, and the seats kept back for phone sales",
  access: ['operator'],
  params: byUuid,
  body: z.object({ capacity, blockedSeats: wholeNumber(0, limits.MAX_CAPACITY) }),
  answer: done,
});

export const listOperators = endpoint({
  method: 'GET',
  path: '/staff/operators',
  summary: 'Every operator, unvetted first',
  access: ['administrator'],
  answer: listOf(operator.extend({ contact: z.string().nullable(), listingCount: z.number() })),
});

export const setVetted = endpoint({
  method: 'PUT',
  path: '/staff/operators/:id/vetted',
  summary: 'Vet an operator, or take it off the marketplace',
  access: ['administrator'],
  params: byUuid,
  body: z.object({ vetted: z.boolean() }),
  answer: done,
});
