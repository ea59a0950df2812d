import { isDeepStrictEqual } from 'node:util';

import type { FieldChange, RecordKind } from '@/core/api/editorialStaff';
import { polygonsOf, type Outline } from '@/core/maps/box';
import type { ClipRow, EpisodeRow, RegionRow, WineryRow } from '@/server/db/schema/catalogue';
import type { Catalogue } from '@/server/features/catalogue/snapshot';

export type Rows = {
  regions: RegionRow;
  wineries: WineryRow;
  clips: ClipRow;
  episodes: EpisodeRow;
};
export type AnyRow = Rows[RecordKind];

/** A record as it is to be stored, with how it differs from the stored one. */
export type Change<Kind extends RecordKind = RecordKind> = {
  kind: Kind;
  record: Rows[Kind];
  outcome: 'new' | 'changed' | 'unchanged';
  fields: FieldChange[];
};

/** The database gives the real revision. */
export const UNSAVED = { revision: 0 };

const MAX_SHOWN_LENGTH = 300;
const UNREPORTED = new Set(['revision', 'audioBytes', 'audioMd5']);

export function recordsOf<Kind extends RecordKind>(catalogue: Catalogue, kind: Kind) {
  const tables: { [K in RecordKind]: ReadonlyMap<string, Rows[K]> } = catalogue;
  return tables[kind];
}

export const titleOf = (record: AnyRow) => ('name' in record ? record.name : record.title);

export function changeTo<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  record: Rows[Kind],
): Change<Kind> {
  const stored: Record<string, unknown> | undefined = recordsOf(catalogue, kind).get(record.id);
  if (!stored) return { kind, record, outcome: 'new', fields: [] };
  const fields = Object.entries(record)
    .filter(([field, value]) => !UNREPORTED.has(field) && !isDeepStrictEqual(stored[field], value))
    .map(([field, value]) => ({
      field,
      from: shown(catalogue, field, stored[field]),
      to: shown(catalogue, field, value),
    }));
  return { kind, record, outcome: fields.length > 0 ? 'changed' : 'unchanged', fields };
}

function shown(catalogue: Catalogue, field: string, value: unknown): string {
  const text = String(value ?? '');
  if (field === 'bounds') return `${polygonsOf(value as Outline).flat(2).length} points`;
  if (field === 'durationS') return `${text} s`;
  if (field === 'regionId') return catalogue.regions.get(text)?.name ?? text;
  if (field === 'wineryId') return catalogue.wineries.get(text)?.name ?? text;
  return text.length > MAX_SHOWN_LENGTH
    ? `${[...text].slice(0, MAX_SHOWN_LENGTH).join('')}…`
    : text;
}

/** The catalogue as it would be, so that one step of a dry run can build on the last. */
export function asIfSaved(catalogue: Catalogue, kind: RecordKind, changes: Change[]): Catalogue {
  const records = new Map<string, AnyRow>(catalogue[kind]);
  for (const { record } of changes) records.set(record.id, record);
  return { ...catalogue, [kind]: records };
}
