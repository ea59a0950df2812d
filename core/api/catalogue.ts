import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import { byCatalogueId, done, listOf, pageQuery } from '@/core/api/fields';
import { narrationClip } from '@/core/api/tours';
import { PROBLEM_KINDS } from '@/core/catalogue/problems';
import type { Outline } from '@/core/maps/box';

const rings = z.array(z.array(z.array(z.number())));
const outline: z.ZodType<Outline, Outline> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);

const schedule = z.object({
  firstDay: z.number(),
  pattern: z.string(),
  days: z.array(
    z.object({ open: z.array(z.tuple([z.number(), z.number()])), unsure: z.boolean() }),
  ),
});

const regionRecord = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  timeZone: z.string(),
  intro: z.string(),
  exclusive: z.boolean(),
  /** Simplified for drawing. */
  bounds: outline,
  /** False once archived. History still refers to it. */
  listed: z.boolean(),
});

const regionTally = z.object({
  wineryCount: z.number(),
  narratedCount: z.number(),
  routableCount: z.number(),
  audioMinutes: z.number(),
  roads: z.enum(['full', 'simplified', 'none']),
});

const wineryRecord = z.object({
  id: z.string(),
  regionId: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  checkInRadiusM: z.number(),
  /** As the editor wrote them. */
  hours: z.string().nullable(),
  /** Null where `hours` is missing or not understood. */
  schedule: schedule.nullable(),
  website: z.string().nullable(),
  address: z.string().nullable(),
  summary: z.string(),
  /** False once it or its region is archived. History still refers to it. */
  listed: z.boolean(),
  /** A road passes near enough for it to be a stop. */
  routable: z.boolean(),
});

const region = regionRecord.extend(regionTally.shape);
const winery = wineryRecord.extend({ narrated: z.boolean() });

const lockedStory = narrationClip.pick({ id: true, title: true, topic: true, durationS: true });

const catalogueChanges = z.object({
  /** Pass it as `since` next time. */
  version: z.string(),
  /** Ask again at once: this was one page of several. */
  hasMore: z.boolean(),
  /** Forget what was known before applying this. */
  reset: z.boolean(),
  regions: z.array(regionRecord),
  wineries: z.array(wineryRecord),
  removedRegionIds: z.array(z.string()),
  removedWineryIds: z.array(z.string()),
  /** Figures that move with other records. Sent whole, and only when something changed. */
  tallies: z
    .object({ regions: z.record(z.string(), regionTally), narratedIds: z.array(z.string()) })
    .optional(),
});

export const problemReport = z.object({
  id: z.uuid(),
  kind: z.enum(PROBLEM_KINDS),
  note: z.string().trim().max(1000, 'Use at most 1,000 characters'),
});

export type RegionRecord = z.infer<typeof regionRecord>;
export type RegionTally = z.infer<typeof regionTally>;
export type Region = z.infer<typeof region>;
export type WineryRecord = z.infer<typeof wineryRecord>;
export type Winery = z.infer<typeof winery>;
export type LockedStory = z.infer<typeof lockedStory>;
export type CatalogueChanges = z.infer<typeof catalogueChanges>;
export type ProblemReport = z.infer<typeof problemReport>;

export const listRegions = endpoint({
  method: 'GET',
  path: '/regions',
  summary: 'Every listed region, with its counts',
  access: 'user',
  answer: listOf(region),
});

export const listRegionWineries = endpoint({
  method: 'GET',
  path: '/regions/:id/wineries',
  summary: "A region's listed wineries, by name",
  access: 'user',
  params: byCatalogueId,
  query: pageQuery,
  answer: listOf(winery),
});

export const getCatalogueChanges = endpoint({
  method: 'GET',
  path: '/catalogue',
  summary: 'What changed since a version of the catalogue; all of it without one',
  access: 'user',
  query: z.object({ since: z.string().max(100).optional() }),
  answer: catalogueChanges,
});

export const getWinery = endpoint({
  method: 'GET',
  path: '/wineries/:id',
  summary: 'A winery with its stories and check-in count',
  access: 'user',
  params: byCatalogueId,
  answer: winery.extend({
    stories: z.array(narrationClip),
    /** Those that need a membership that this user lacks. */
    lockedStories: z.array(lockedStory),
    checkInCount: z.number(),
  }),
});

export const getSuggestedTour = endpoint({
  method: 'GET',
  path: '/regions/:id/suggested-tour',
  summary: 'A few well-narrated stops close together; none where the region cannot be toured',
  access: 'user',
  params: byCatalogueId,
  answer: z.object({ stopIds: z.array(z.string()) }),
});

export const reportProblem = endpoint({
  method: 'POST',
  path: '/wineries/:id/problems',
  summary: 'Tell the editors that something about a winery is wrong. Repeatable',
  access: 'user',
  params: byCatalogueId,
  body: problemReport.refine(({ kind, note }) => kind !== 'other' || note !== '', {
    path: ['note'],
    message: 'Say what is wrong',
  }),
  answer: done,
});
