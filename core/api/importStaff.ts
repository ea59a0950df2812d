import { z } from 'zod';

import { EDITORS, fieldChange } from '@/core/api/editorialStaff';
import { endpoint } from '@/core/api/endpoint';
import { catalogueId } from '@/core/api/fields';
import { MEGABYTE } from '@/core/bytes';

export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_UNZIPPED_BYTES = 100 * MEGABYTE;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 200;
/** Of each outcome. The counts cover the whole file. */
export const MAX_ROWS_SHOWN = 500;

export const IMPORT_FIELDS = [
  'name',
  'lat',
  'lng',
  'position',
  'region',
  'country',
  'hours',
  'website',
  'address',
  'summary',
  'checkInRadiusM',
  'status',
  'id',
] as const;
export const IMPORT_OUTCOMES = ['new', 'changed', 'unchanged', 'rejected'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];
/** Which column, counted from 0, holds each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

const importField = z.enum(IMPORT_FIELDS);
const importOutcome = z.enum(IMPORT_OUTCOMES);

const importedRow = z.object({
  row: z.int(),
  name: z.string(),
  region: z.string().nullable(),
  outcome: importOutcome,
  changes: z.array(fieldChange),
  /** Why it was rejected, or what to check. */
  notes: z.array(z.string()),
});

const importReport = z.object({
  holds: z.enum(['wineries', 'regions']),
  columns: z.array(z.object({ title: z.string(), example: z.string() })),
  /** Positions come from the file's geometry, and need no column. */
  hasPoints: z.boolean(),
  mapping: z.partialRecord(importField, z.int()),
  /** What the mapping lacks. While it is set, no row has been read. */
  obstacle: z.string().optional(),
  counts: z.record(importOutcome, z.int()),
  /** Rows that are taken, with a note. */
  toCheck: z.int(),
  rows: z.array(importedRow),
});

export type ImportedRow = z.infer<typeof importedRow>;
export type ImportReport = z.infer<typeof importReport>;

export const importFile = endpoint({
  method: 'POST',
  path: '/staff/imports',
  summary:
    'Import wineries or region outlines from CSV, xlsx, GeoJSON or KML; a dry run by default',
  access: EDITORS,
  query: z.object({
    run: z.enum(['dry', 'apply']).default('dry'),
    /** For new records whose row names no status. */
    status: z.enum(['draft', 'published']).default('draft'),
    /** The field of each column in order, such as `name,,lng,lat`. Left out, columns are recognised. */
    columns: z.string().max(1000).optional(),
  }),
  uploadMaxBytes: MAX_IMPORT_BYTES,
  answer: importReport,
});

export const exportWineries = endpoint({
  method: 'GET',
  path: '/staff/exports/wineries',
  summary: 'Wineries as CSV that the importer reads back',
  access: EDITORS,
  query: z.object({ regionId: catalogueId.optional() }),
  answer: 'file',
});

export const exportRegions = endpoint({
  method: 'GET',
  path: '/staff/exports/regions',
  summary: 'Regions as GeoJSON that the importer reads back',
  access: EDITORS,
  answer: 'file',
});
