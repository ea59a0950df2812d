import { z } from 'zod';

import { earnedBadge } from '@/core/api/badges';
import { endpoint } from '@/core/api/endpoint';
import {
  byUuid,
  calendarDate,
  catalogueId,
  done,
  instant,
  latitude,
  longitude,
} from '@/core/api/fields';
import { EARTH_RADIUS_M } from '@/core/geo/distance';

export const checkInSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  wineryId: z.string(),
  at: instant,
  /** The calendar day at the winery. */
  day: calendarDate,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  /** On its owner's atlas only: in no feed, leaderboard or public count. */
  private: z.boolean(),
  /** False if it implied impossible travel, which keeps it off leaderboards. */
  plausible: z.boolean(),
});

export const createCheckIn = endpoint({
  method: 'POST',
  path: '/check-ins',
  summary: 'Record a visit, at its original time. Repeatable',
  access: 'user',
  body: z.object({
    id: z.uuid(),
    wineryId: catalogueId,
    at: instant,
    lat: latitude,
    lng: longitude,
    accuracyM: z.number().min(0).max(EARTH_RADIUS_M),
    private: z.boolean().optional(),
    /** The demo lets its simulated location jump between wineries. Production ignores this. */
    simulated: z.boolean().optional(),
  }),
  answer: z.object({ checkIn: checkInSchema, badges: z.array(earnedBadge) }),
});

export const setCheckInPrivacy = endpoint({
  method: 'PATCH',
  path: '/check-ins/:id',
  summary: 'Keep a check-in private, or share it again',
  access: 'user',
  params: byUuid,
  body: z.object({ private: z.boolean() }),
  answer: checkInSchema,
});

export const deleteCheckIn = endpoint({
  method: 'DELETE',
  path: '/check-ins/:id',
  summary: 'Delete a check-in. Badges that it earned stay',
  access: 'user',
  params: byUuid,
  answer: done,
});

export type NewCheckIn = z.infer<typeof createCheckIn.body>;
export type CheckInResult = z.infer<typeof createCheckIn.answer>;
