import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import {
  byCatalogueId,
  byUuid,
  catalogueId,
  done,
  listOf,
  pageQuery,
  position,
} from '@/core/api/fields';
import { MEGABYTE } from '@/core/bytes';
import {
  clipForm,
  episodeForm,
  publicationState,
  regionForm,
  wineryForm,
} from '@/core/catalogue/forms';
import { PROBLEM_KINDS } from '@/core/catalogue/problems';

export const EDITORS = ['editor', 'administrator'] as const;
export const RECORD_KINDS = ['regions', 'wineries', 'clips', 'episodes'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const MAX_AUDIO_BYTES = 100 * MEGABYTE;

export const RECORDS_PER_PAGE = 50;

const byKind = z.object({ kind: z.enum(RECORD_KINDS) });
const recordFilter = z.object({
  q: z.string().max(100).optional(),
  regionId: catalogueId.optional(),
  status: publicationState.optional(),
});
const playable = { durationS: z.int(), audioUrl: z.string() };

/** One line of a list, whatever the kind of record. */
const recordLine = z.object({
  id: z.string(),
  title: z.string(),
  status: publicationState,
  country: z.string().optional(),
  regionName: z.string().optional(),
  wineryName: z.string().optional(),
  hours: z.string().nullish(),
  wineryCount: z.int().optional(),
  clipCount: z.int().optional(),
  kind: clipForm.shape.kind.optional(),
  durationS: z.int().optional(),
  forMembers: z.boolean().optional(),
});
export const fieldChange = z.object({ field: z.string(), from: z.string(), to: z.string() });

export type RecordFilter = z.infer<typeof recordFilter>;
export type RecordLine = z.infer<typeof recordLine>;
export type FieldChange = z.infer<typeof fieldChange>;

export const listRecords = endpoint({
  method: 'GET',
  path: '/staff/catalogue/:kind',
  summary: 'Regions, wineries, clips or podcast episodes by name, drafts and archived ones too',
  access: EDITORS,
  params: byKind,
  query: recordFilter.extend({
    cursor: z
      .string()
      .regex(/^\d{1,9}$/)
      .optional(),
  }),
  answer: listOf(recordLine).extend({ total: z.int() }),
});

export const setRecordStatus = endpoint({
  method: 'POST',
  path: '/staff/catalogue/:kind/status',
  summary: 'Publish, withdraw or archive the listed records, or all that match a filter',
  access: EDITORS,
  params: byKind,
  body: z.object({
    status: publicationState,
    which: z.union([z.array(catalogueId).min(1).max(5000), z.strictObject(recordFilter.shape)]),
  }),
  answer: z.object({ changed: z.int() }),
});

/** Changing takes only the fields that differ, so two editors do not undo each other's work. */
function recordCalls<Form extends z.ZodRawShape, Extra extends z.ZodRawShape>(
  kind: RecordKind,
  noun: string,
  form: z.ZodObject<Form>,
  extra: Extra,
) {
  const all = { path: `/staff/${kind}`, access: EDITORS };
  const one = { ...all, path: `${all.path}/:id`, params: byCatalogueId };
  const answer = form.extend({ id: z.string(), ...extra });
  const saved = z.object({ id: z.string() });
  return {
    form,
    read: endpoint({ ...one, method: 'GET', summary: `One ${noun}, for editing`, answer }),
    create: endpoint({
      ...all,
      method: 'POST',
      summary: `Add a ${noun}`,
      body: form,
      answer: saved,
    }),
    change: endpoint({
      ...one,
      method: 'PATCH',
      summary: `Change some fields of a ${noun}`,
      body: form.partial(),
      answer: saved,
    }),
  };
}

export const regionCalls = recordCalls('regions', 'region', regionForm, {});
export const wineryCalls = recordCalls('wineries', 'winery', wineryForm, {});
export const clipCalls = recordCalls('clips', 'narration clip', clipForm, playable);
export const episodeCalls = recordCalls('episodes', 'podcast episode', episodeForm, playable);

export const listRegionChoices = endpoint({
  method: 'GET',
  path: '/staff/regions',
  summary: 'Every region by country and name, without outlines',
  access: EDITORS,
  answer: listOf(
    regionForm.pick({ name: true, country: true, status: true }).extend({ id: z.string() }),
  ),
});

const place = position.extend({ id: z.string(), name: z.string() });

export const getRegionPlaces = endpoint({
  method: 'GET',
  path: '/staff/regions/:id/places',
  summary: "A region's outline, wineries and clip triggers, to draw beneath what is being edited",
  access: EDITORS,
  params: byCatalogueId,
  answer: z.object({
    bounds: regionForm.shape.bounds,
    wineries: z.array(place),
    clips: z.array(place),
  }),
});

export const uploadAudio = endpoint({
  method: 'POST',
  path: '/staff/audio',
  summary: 'Store and measure an MP3, M4A or WAV file, for use by a clip or an episode',
  access: EDITORS,
  uploadMaxBytes: MAX_AUDIO_BYTES,
  answer: z.object({ audioKey: z.string(), ...playable }),
});

export const clipFileForm = clipForm.pick({
  regionId: true,
  narratorName: true,
  narratorRole: true,
});

export const uploadClipFile = endpoint({
  method: 'POST',
  path: '/staff/clip-files',
  summary: "Replace the audio of the region's clip that the file is named after, or start a draft",
  access: EDITORS,
  query: clipFileForm,
  uploadMaxBytes: MAX_AUDIO_BYTES,
  answer: z.object({
    id: z.string(),
    title: z.string(),
    durationS: z.int(),
    outcome: z.enum(['new', 'changed', 'unchanged']),
  }),
});

export const listEdits = endpoint({
  method: 'GET',
  path: '/staff/edits',
  summary: "Who changed what, newest first: one record's history, or all that staff have done",
  access: EDITORS,
  query: pageQuery.extend({ kind: byKind.shape.kind.optional(), recordId: catalogueId.optional() }),
  answer: listOf(
    byKind.extend({
      id: z.string(),
      recordId: z.string(),
      title: z.string(),
      action: z.enum(['created', 'changed']),
      changes: z.array(fieldChange),
      via: z.enum(['console', 'import', 'content']),
      fileName: z.string().nullable(),
      editorName: z.string().nullable(),
      at: z.string(),
    }),
  ),
});

export const listProblemReports = endpoint({
  method: 'GET',
  path: '/staff/problem-reports',
  summary: 'What travellers have reported about wineries, newest first',
  access: EDITORS,
  query: pageQuery.extend({ state: z.enum(['open', 'resolved']).default('open') }),
  answer: listOf(
    z.object({
      id: z.string(),
      wineryId: z.string(),
      wineryName: z.string(),
      regionName: z.string(),
      kind: z.enum(PROBLEM_KINDS),
      note: z.string(),
      createdAt: z.string(),
    }),
  ),
});

export const resolveProblemReport = endpoint({
  method: 'PATCH',
  path: '/staff/problem-reports/:id',
  summary: 'Mark a report as dealt with, or open it again',
  access: EDITORS,
  params: byUuid,
  body: z.object({ resolved: z.boolean() }),
  answer: done,
});
