import type { z } from 'zod';

import type { ImportedRow } from '@/core/api/importStaff';
import type { PublicationState } from '@/core/catalogue/terms';
import type { Position } from '@/core/geo/distance';
import type { Change } from '@/server/features/editorial/changes';

export type PlannedRow = ImportedRow & { position?: Position; country?: string | null };

/** What an import would do. Making one changes nothing. */
export type Plan = { rows: PlannedRow[]; changes: Change[] };

export type PlanOptions = {
  /** For new records whose row names none. */
  status: PublicationState;
  /** Records to leave as they are, whatever the file says. */
  keepIds?: ReadonlySet<string>;
};

export function rejectedRow(row: number, name: string, reason: string): PlannedRow {
  return { row, name, region: null, outcome: 'rejected', changes: [], notes: [reason] };
}

export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => `${path.slice(0, 3).join('.')}: ${message}.`)
    .join(' ');
}

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').normalize();
export const quoted = (text: string) => `“${oneLine(text).slice(0, 60)}”`;
