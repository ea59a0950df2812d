import { z } from 'zod';

import {
  catalogueId,
  chosenRegion,
  countryCode,
  latitude,
  longitude,
  requiredText,
  textUpTo,
  timeZone,
  wholeNumber,
} from '@/core/api/fields';
import { CLIP_KINDS, CLIP_TOPICS, PUBLICATION_STATES } from '@/core/catalogue/terms';

const metres = (min: number, max: number) =>
  wholeNumber(min, max, `Use a whole number of metres from ${min} to ${max}`);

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
  name: requiredText(120),
  country: countryCode,
  timeZone,
  bounds: outline,
  intro: textUpTo(4000),
  exclusive: z.boolean(),
});

export const wineryForm = z.object({
  status: publicationState,
  regionId: chosenRegion,
  name: requiredText(160),
  lat: latitude,
  lng: longitude,
  checkInRadiusM: metres(25, 2000),
  hours: requiredText(500).nullable(),
  website: z
    .url({ protocol: /^https?$/, hostname: /\./, error: 'Use a web address, with https://' })
    .max(500)
    .nullable(),
  address: requiredText(300).nullable(),
  summary: textUpTo(4000),
});

const audioForm = z.object({
  status: publicationState,
  title: requiredText(160),
  transcript: textUpTo(100_000),
  memberOnly: z.boolean(),
  audioKey: z.string('Upload the audio').min(1, 'Upload the audio').max(100),
});

export const clipForm = audioForm.extend({
  regionId: chosenRegion,
  wineryId: catalogueId.nullable(),
  kind: z.enum(CLIP_KINDS),
  topic: z.enum(CLIP_TOPICS),
  triggerLat: latitude,
  triggerLng: longitude,
  triggerRadiusM: metres(25, 20_000).nullable(),
  narratorName: requiredText(120),
  narratorRole: requiredText(120),
});

export const episodeForm = audioForm.extend({
  regionId: catalogueId.nullable(),
  description: textUpTo(4000),
});
