import { z } from 'zod';

import { catalogueId, countryCode, latitude, longitude, timeZone } from '@/core/api/fields';
import { CLIP_KINDS, CLIP_TOPICS, PUBLICATION_STATES } from '@/core/catalogue/terms';

export const CHECK_IN_RADIUS_M = { min: 25, max: 2000 };
export const TRIGGER_RADIUS_M = { min: 25, max: 20_000 };

const text = (max: number) => z.string().trim().max(max, `Use at most ${max} characters`);
const required = (max: number) => text(max).min(1, 'Fill this in');
const metres = ({ min, max }: { min: number; max: number }) => {
  const error = `Use a whole number of metres from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
};

const regionId = z.string('Choose a region').min(1, 'Choose a region').pipe(catalogueId);

export const publicationState = z.enum(PUBLICATION_STATES);

const corner: z.ZodType<number[], number[]> = z.tuple([longitude, latitude]);
const ring = z
  .array(corner)
  .min(4, 'An outline needs at least three corners')
  .max(200_000)
  .refine((corners) => String(corners[0]) === String(corners.at(-1)), 'End a ring where it starts');
const rings = z.array(ring).min(1).max(1000);
const outline = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Polygon'), coordinates: rings }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1).max(1000) }),
  ],
  'Draw the outline on the map',
);

export const regionForm = z.object({
  status: publicationState,
  name: required(120),
  country: countryCode,
  timeZone,
  bounds: outline,
  intro: text(4000),
  exclusive: z.boolean(),
});

export const wineryForm = z.object({
  status: publicationState,
  regionId,
  name: required(160),
  lat: latitude,
  lng: longitude,
  checkInRadiusM: metres(CHECK_IN_RADIUS_M),
  hours: required(500).nullable(),
  website: z
    .url({ protocol: /^https?$/, hostname: /\./, error: 'Use a web address, with https://' })
    .max(500)
    .nullable(),
  address: required(300).nullable(),
  summary: text(4000),
});

const audioForm = z.object({
  status: publicationState,
  title: required(160),
  transcript: text(100_000),
  memberOnly: z.boolean(),
  audioKey: z.string('Upload the audio').min(1, 'Upload the audio').max(100),
});

export const clipForm = audioForm.extend({
  regionId,
  wineryId: catalogueId.nullable(),
  kind: z.enum(CLIP_KINDS),
  topic: z.enum(CLIP_TOPICS),
  triggerLat: latitude,
  triggerLng: longitude,
  triggerRadiusM: metres(TRIGGER_RADIUS_M).nullable(),
  narratorName: required(120),
  narratorRole: required(120),
});

export const episodeForm = audioForm.extend({
  regionId: catalogueId.nullable(),
  description: text(4000),
});
