import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import {
  byUuid,
  calendarDate,
  catalogueId,
  clockTime,
  done,
  instant,
  latitude,
  listOf,
  longitude,
  pageQuery,
  wholeNumber,
} from '@/core/api/fields';
import { CLIP_KINDS, CLIP_TOPICS } from '@/core/catalogue/terms';
import { STAY_MINUTES } from '@/core/tours/dayPlan';
import {
  BIKE_LOOP_LIMIT_M,
  MAX_STOPS,
  MIN_STOPS,
  TOUR_MODES,
  TOUR_STATUSES,
} from '@/core/tours/rules';

const position = z.object({ lat: latitude, lng: longitude });
const mode = z.enum(TOUR_MODES);
const stopIds = z
  .array(catalogueId)
  .max(MAX_STOPS, `A tour has at most ${MAX_STOPS} stops`)
  .refine((ids) => new Set(ids).size === ids.length, 'A tour visits each winery once');

const routeChoice = z.object({
  mode,
  loop: z.boolean(),
  stopIds: stopIds.min(MIN_STOPS, `A tour needs at least ${MIN_STOPS} stops`),
  /** Adds an approach leg from here to the first stop. It is never stored. */
  origin: position.optional(),
});

const timetable = z.object({
  /** The day's start on the clocks of the first stop. Null means now, or the next morning. */
  leaveAt: z.object({ date: calendarDate, time: clockTime }).nullable().default(null),
  /** Minutes at each stop, where they differ from the default. */
  stayMinutes: z.record(catalogueId, wholeNumber(STAY_MINUTES.min, STAY_MINUTES.max)).default({}),
});

const turn = z.object({
  /** Metres along the leg. */
  atM: z.number(),
  /** The router's wording, with no distance in it: "Turn left onto Rapaura Road." */
  instruction: z.string(),
});

const leg = z.object({
  index: z.number(),
  fromId: z.string(),
  toId: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  geometry: z.string(),
  clipIds: z.array(z.string()),
  turns: z.array(turn),
});

export const narrationClip = z.object({
  id: z.string(),
  wineryId: z.string().nullable(),
  regionId: z.string(),
  title: z.string(),
  kind: z.enum(CLIP_KINDS),
  topic: z.enum(CLIP_TOPICS),
  transcript: z.string(),
  /** A signed path on this server. */
  audioUrl: z.string(),
  audioBytes: z.number(),
  audioMd5: z.string(),
  durationS: z.number(),
  triggerLat: z.number(),
  triggerLng: z.number(),
  triggerRadiusM: z.number().nullable(),
  memberOnly: z.boolean(),
  narratorName: z.string(),
  narratorRole: z.string(),
});

const plan = z.object({
  mode,
  loop: z.boolean(),
  stopIds: z.array(z.string()),
  stops: z.array(position.extend({ id: z.string(), regionId: z.string(), name: z.string() })),
  legs: z.array(leg),
  /** Every clip that a leg lists: only those that this user may hear. */
  clips: z.array(narrationClip),
  /** Clips on the route that need a membership. */
  lockedClipCount: z.number(),
  /** Exclusive regions on the route whose narration this user will not hear. */
  lockedRegionNames: z.array(z.string()),
  roads: z.enum(['full', 'simplified']),
  /** The totals leave out the approach leg. */
  totalDistanceM: z.number(),
  totalDurationS: z.number(),
  /** For a bike loop over the limit: the stop whose removal saves most. */
  dropStopId: z.string().optional(),
});

const clipPlay = z.object({ clipId: catalogueId, playedAt: instant });

const tour = timetable.extend({
  id: z.uuid(),
  mode,
  loop: z.boolean(),
  status: z.enum(TOUR_STATUSES),
  stopIds: z.array(z.string()),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  updatedAt: instant,
  totalDistanceM: z.number(),
  totalDurationS: z.number(),
  legsDone: z.number(),
});

const allowance = z.object({
  /** Null for members, who have no limit. */
  startsLeft: z.number().nullable(),
  resetsAt: instant,
});

export type RouteChoice = z.infer<typeof routeChoice>;
export type Timetable = z.infer<typeof timetable>;
export type Turn = z.infer<typeof turn>;
export type TourLeg = z.infer<typeof leg>;
export type NarrationClip = z.infer<typeof narrationClip>;
export type TourPlan = z.infer<typeof plan>;
export type Tour = z.infer<typeof tour>;
export type Allowance = z.infer<typeof allowance>;

export const planTour = endpoint({
  method: 'POST',
  path: '/tours/plan',
  summary: 'Route a choice of stops, optionally in their best order. Stores nothing',
  access: 'user',
  body: routeChoice.extend({ optimise: z.boolean().optional() }),
  answer: plan,
});

export const suggestBikeLoop = endpoint({
  method: 'POST',
  path: '/tours/bike-loop',
  summary: 'Pick cellar doors for a bike loop of about this length',
  access: 'user',
  body: z.object({ near: position, distanceM: z.number().min(3000).max(BIKE_LOOP_LIMIT_M) }),
  answer: plan,
});

export const rerouteLeg = endpoint({
  method: 'POST',
  path: '/tours/reroute',
  summary: 'One leg from a position to a stop',
  access: 'user',
  body: z.object({
    mode,
    from: position,
    headingDeg: z.number().min(0).max(360).optional(),
    toId: catalogueId,
  }),
  answer: leg,
});

export const getAllowance = endpoint({
  method: 'GET',
  path: '/tours/allowance',
  summary: 'Starts left this month',
  access: 'user',
  answer: allowance,
});

export const listTours = endpoint({
  method: 'GET',
  path: '/tours',
  summary: 'Drafts and past tours, newest first',
  access: 'user',
  query: pageQuery,
  answer: listOf(tour),
});

export const getTour = endpoint({
  method: 'GET',
  path: '/tours/:id',
  summary: 'A tour with its legs, their clips and what was played',
  access: 'user',
  params: byUuid,
  answer: tour.extend({ plan: plan.nullable(), plays: z.array(clipPlay) }),
});

export const saveDraft = endpoint({
  method: 'PUT',
  path: '/tours/:id',
  summary: 'Create or replace a draft',
  access: 'user',
  params: byUuid,
  body: timetable.extend({ mode, loop: z.boolean(), stopIds }),
  answer: tour,
});

export const deleteDraft = endpoint({
  method: 'DELETE',
  path: '/tours/:id',
  summary: 'Delete a draft',
  access: 'user',
  params: byUuid,
  answer: done,
});

export const startTour = endpoint({
  method: 'POST',
  path: '/tours/:id/start',
  summary: 'Spend a start and make the tour active. Repeatable',
  access: 'user',
  params: byUuid,
  /** `startedAt` is for a tour that began offline. */
  body: routeChoice.omit({ origin: true }).extend({ startedAt: instant.optional() }),
  answer: z.object({ tour, allowance }),
});

export const reportProgress = endpoint({
  method: 'PUT',
  path: '/tours/:id/progress',
  summary: 'Everything played and travelled so far. Repeatable, and safe out of order',
  access: 'user',
  params: byUuid,
  body: z.object({
    plays: z.array(clipPlay).max(1000),
    /** Both counts leave out the approach leg; skipping a stop lowers `legCount`. */
    legsDone: z.number().int().min(0).max(MAX_STOPS),
    legCount: z.number().int().min(1).max(MAX_STOPS),
    endedAt: instant.optional(),
  }),
  answer: tour,
});
