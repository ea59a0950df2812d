import { z } from 'zod';

import { isTimeZone } from '@/core/time/zones';

/** Id of a catalogue record. Records that users make have UUIDs. */
export const catalogueId = z.string().min(1).max(120);
export const instant = z.iso.datetime({ offset: true });
export const calendarDate = z.iso
  .date()
  .refine((date) => date >= '1900' && date < '3000', 'Use a year from 1900 to 2999');
export const clockTime = z.iso.time({ precision: -1, error: 'Enter a time as HH:mm' });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
/** In an answer, where it needs no bounds. */
export const position = z.object({ lat: z.number(), lng: z.number() });
export const countryCode = z.string().regex(/^[A-Z]{2}$/, 'Use a two-letter country code');
export const timeZone = z.string().max(64).refine(isTimeZone, 'Use an IANA time zone');

export const chosenRegion = z.string('Choose a region').min(1, 'Choose a region').pipe(catalogueId);

export function textUpTo(max: number) {
  return z.string().trim().max(max, `Use at most ${max} characters`);
}

export function requiredText(max: number, ifEmpty = 'Fill this in') {
  return textUpTo(max).min(1, ifEmpty);
}

export function wholeNumber(min: number, max: number, message = `Use ${min} to ${max}`) {
  return z.int(message).min(min, message).max(max, message);
}

export const byUuid = z.object({ id: z.uuid() });
export const byCatalogueId = z.object({ id: catalogueId });
export const pageQuery = z.object({ cursor: z.string().max(300).optional() });
export const done = z.object({});

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export const refusalAnswer = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
