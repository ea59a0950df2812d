import { z } from 'zod';

import { EDITORS } from '@/core/api/editorialStaff';
import { endpoint } from '@/core/api/endpoint';
import { byUuid, done, instant, listOf } from '@/core/api/fields';
import { MEGABYTE } from '@/core/bytes';

export const ROAD_FILE_STATES = ['importing', 'ready', 'failed'] as const;
export const ROAD_FILE_SUFFIXES = ['.pbf', '.osm'];
export const MAX_ROAD_FILE_BYTES = 512 * MEGABYTE;

export function isRoadFileName(name: string): boolean {
  return ROAD_FILE_SUFFIXES.some((suffix) => name.endsWith(suffix));
}

const roadFile = z.object({
  id: z.uuid(),
  name: z.string(),
  bytes: z.number(),
  /** Displaced: a simplified file that real roads of the same place stand in for. */
  status: z.enum([...ROAD_FILE_STATES, 'displaced']),
  isSimplified: z.boolean(),
  percent: z.number(),
  problem: z.string().nullable(),
  addedAt: instant,
});

const regionReach = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  roads: z.enum(['full', 'simplified', 'none']),
  wineryCount: z.number(),
  unreached: z.array(
    z.object({ id: z.string(), name: z.string(), lat: z.number(), lng: z.number() }),
  ),
});

export type RoadFile = z.infer<typeof roadFile>;
export type RegionReach = z.infer<typeof regionReach>;

export const listRoadFiles = endpoint({
  method: 'GET',
  path: '/staff/roads',
  summary: 'Road files, with the progress of those being imported',
  access: EDITORS,
  answer: listOf(roadFile).extend({
    /** Of the roads in service on the process that answers. */
    version: z.string(),
    activity: z.enum(['building', 'timingRegions', 'routingAhead', 'idle']),
    /** Why the roads in service are not those listed. */
    problem: z.string().nullable(),
  }),
});

export const uploadRoadFile = endpoint({
  method: 'POST',
  path: '/staff/roads',
  summary: 'Queue an OpenStreetMap extract. Once built, it replaces the file of the same name',
  access: EDITORS,
  uploadMaxBytes: MAX_ROAD_FILE_BYTES,
  answer: z.object({ id: z.uuid() }),
});

export const removeRoadFile = endpoint({
  method: 'DELETE',
  path: '/staff/roads/:id',
  summary: 'Take a road file out of service',
  access: EDITORS,
  params: byUuid,
  answer: done,
});

export const listRoadReach = endpoint({
  method: 'GET',
  path: '/staff/roads/reach',
  summary: 'For each region, the wineries that no road reaches, drafts included',
  access: EDITORS,
  answer: listOf(regionReach),
});
