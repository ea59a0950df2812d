import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import {
  byUuid,
  catalogueId,
  done,
  instant,
  listOf,
  pageQuery,
  requiredText,
  textUpTo,
  wholeNumber,
} from '@/core/api/fields';
import { MAX_PHOTO_BYTES, MAX_RATING } from '@/core/journal/rules';

const photoKey = z.string().regex(/^[\w-]{1,60}\.jpg$/, 'Use the photoKey of an upload');

/** What the traveller writes. */
export const entryFields = z.object({
  wineName: requiredText(120, 'Enter the name of the wine'),
  vintage: wholeNumber(1700, 2100, 'Enter a year, like 2021').nullable().default(null),
  varietal: textUpTo(80).nullable().default(null),
  note: textUpTo(4000).default(''),
  rating: wholeNumber(1, MAX_RATING, `Choose 1 to ${MAX_RATING} stars`),
  wineryId: catalogueId.nullable().default(null),
  /** Left out, the user's `shareJournalByDefault` decides. */
  shared: z.boolean().optional(),
});

const entryBody = entryFields.extend({
  photoKey: photoKey.nullable().default(null),
  /** The original times of a write that waited offline. */
  createdAt: instant.optional(),
  updatedAt: instant.optional(),
});

export const wineryLabel = z.object({
  id: z.string(),
  name: z.string(),
  regionId: z.string(),
  regionName: z.string(),
});

export const journalEntry = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  wineryId: z.string().nullable(),
  winery: wineryLabel.nullable(),
  wineName: z.string(),
  vintage: z.number().nullable(),
  varietal: z.string().nullable(),
  note: z.string(),
  rating: z.number(),
  photoKey: z.string().nullable(),
  shared: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

export type EntryBody = z.output<typeof entryBody>;
export type WineryLabel = z.infer<typeof wineryLabel>;
export type JournalEntry = z.infer<typeof journalEntry>;

export const listEntries = endpoint({
  method: 'GET',
  path: '/journal',
  summary: 'Your entries, newest first. `q` searches wine name, varietal, note and winery name',
  access: 'user',
  query: pageQuery.extend({
    q: z.string().max(100).optional(),
    /** This many stars or more. */
    rating: z.coerce.number<number>().int().min(1).max(MAX_RATING).optional(),
    regionId: catalogueId.optional(),
    wineryId: catalogueId.optional(),
  }),
  answer: listOf(journalEntry),
});

export const listJournalWineries = endpoint({
  method: 'GET',
  path: '/journal/wineries',
  summary: 'The wineries that your entries are pinned to',
  access: 'user',
  answer: listOf(wineryLabel),
});

export const getEntry = endpoint({
  method: 'GET',
  path: '/journal/:id',
  summary: 'One of your entries',
  access: 'user',
  params: byUuid,
  answer: journalEntry,
});

export const addEntry = endpoint({
  method: 'POST',
  path: '/journal',
  summary: 'Add an entry. Repeating an id returns the first result',
  access: 'user',
  body: entryBody.extend({ id: z.uuid() }),
  answer: journalEntry,
});

export const saveEntry = endpoint({
  method: 'PUT',
  path: '/journal/:id',
  summary: 'Create or replace an entry. Saving a deleted entry brings it back',
  access: 'user',
  params: byUuid,
  body: entryBody,
  answer: journalEntry,
});

export const deleteEntry = endpoint({
  method: 'DELETE',
  path: '/journal/:id',
  summary: 'Delete an entry. Repeatable',
  access: 'user',
  params: byUuid,
  answer: done,
});

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/media',
  summary: 'Store a JPEG, PNG or WebP photo without its location data',
  access: 'user',
  uploadMaxBytes: MAX_PHOTO_BYTES,
  answer: z.object({ photoKey: z.string() }),
});

export const getPhoto = endpoint({
  method: 'GET',
  path: '/media/:photoKey',
  summary: 'A photo of yours, or of an entry that a friend shares',
  access: 'user',
  params: z.object({ photoKey }),
  answer: 'file',
});
