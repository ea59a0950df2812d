import { z } from 'zod';

import { badgeSchema } from '@/core/api/badges';
import { checkInSchema } from '@/core/api/checkIns';
import { endpoint } from '@/core/api/endpoint';
import { byCatalogueId, calendarDate, done, instant, position } from '@/core/api/fields';

export const EXPORT_TYPES = { geojson: 'application/geo+json', csv: 'text/csv' } as const;

const place = position.extend({
  id: z.string(),
  name: z.string(),
  regionId: z.string(),
  regionName: z.string(),
  country: z.string(),
});

const atlas = z.object({
  /** Newest first. */
  checkIns: z.array(checkInSchema.omit({ userId: true })),
  savedWineryIds: z.array(z.string()),
  /** Every visited or saved winery, so that history outlives a winery's listing. */
  places: z.array(place),
  badges: z.array(badgeSchema.extend({ earnedAt: instant.nullable() })),
});

const heatmap = z.object({
  points: z.array(position),
  /** Busiest first; `density` is 1 for the busiest. */
  regions: z.array(
    z.object({ regionId: z.string(), name: z.string(), checkIns: z.number(), density: z.number() }),
  ),
});

export type Place = z.infer<typeof place>;
export type Atlas = z.infer<typeof atlas>;
export type Heatmap = z.infer<typeof heatmap>;

export const getAtlas = endpoint({
  method: 'GET',
  path: '/atlas',
  summary: 'Your visits, saved wineries and badges',
  access: 'user',
  answer: atlas,
});

export const getAdvancedHeatmap = endpoint({
  method: 'GET',
  path: '/atlas/heatmap',
  summary: 'For members: your check-ins between two days, inclusive, with their density by region',
  access: 'user',
  query: z
    .object({ from: calendarDate.optional(), to: calendarDate.optional() })
    .refine(({ from, to }) => !from || !to || from <= to, 'The period ends before it begins'),
  answer: heatmap,
});

export const exportVisits = endpoint({
  method: 'GET',
  path: '/atlas/export',
  summary: 'Your visits as a file',
  access: 'user',
  query: z.object({ format: z.enum(['geojson', 'csv']) }),
  answer: 'file',
});

export const saveWineryForLater = endpoint({
  method: 'PUT',
  path: '/atlas/saved/:id',
  summary: 'Save a winery for later, or take it off that list',
  access: 'user',
  params: byCatalogueId,
  body: z.object({ saved: z.boolean() }),
  answer: done,
});
