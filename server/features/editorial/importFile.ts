import {
  IMPORT_OUTCOMES,
  MAX_IMPORT_COLUMNS,
  MAX_ROWS_SHOWN,
  type ColumnMapping,
  type ImportedRow,
  type ImportOutcome,
  type ImportReport,
} from '@/core/api/importStaff';
import type { PublicationState } from '@/core/catalogue/terms';
import type { Context } from '@/server/context';
import { readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import type { Plan } from '@/server/features/editorial/planning/plan';
import { holdsRegions, planRegions } from '@/server/features/editorial/planning/planRegions';
import { planWineries } from '@/server/features/editorial/planning/planWineries';
import {
  obstacleTo,
  parseMapping,
  recogniseColumns,
} from '@/server/features/editorial/reading/columns';
import { readSheet } from '@/server/features/editorial/reading/readSheet';
import { hasPoints, unusable, type Sheet } from '@/server/features/editorial/reading/sheet';
import { saveChanges } from '@/server/features/editorial/saveChanges';
import type { Upload } from '@/server/http/route';

const MAX_EXAMPLE_LENGTH = 60;

type ImportSource = {
  sheet: Sheet;
  holds: ImportReport['holds'];
  mapping: ColumnMapping;
  obstacle?: string;
};

export async function readImportSource(bytes: Buffer, columns?: string): Promise<ImportSource> {
  const sheet = await readSheet(bytes);
  if (holdsRegions(sheet)) return { sheet, holds: 'regions', mapping: {} };
  const mapping = columns === undefined ? recogniseColumns(sheet) : parseMapping(columns);
  return { sheet, holds: 'wineries', mapping, obstacle: obstacleTo(sheet, mapping) };
}

export function planImport(
  catalogue: Catalogue,
  { sheet, holds, mapping, obstacle }: ImportSource,
  status: PublicationState,
): Plan {
  if (obstacle) throw unusable(obstacle);
  return holds === 'regions'
    ? planRegions(catalogue, sheet, { status })
    : planWineries(catalogue, sheet, mapping, { status });
}

export function countOutcomes(rows: ImportedRow[]): Record<ImportOutcome, number> {
  const counts = { new: 0, changed: 0, unchanged: 0, rejected: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  return counts;
}

export async function importUpload(
  ctx: Context,
  editorId: string,
  { bytes, fileName }: Upload,
  { run, status, columns }: { run: 'dry' | 'apply'; status: PublicationState; columns?: string },
): Promise<ImportReport> {
  const source = await readImportSource(bytes, columns);
  // The editor is shown the columns, to map them by hand.
  if (run === 'dry' && source.obstacle) return reportOn(source, []);
  const planFor = (catalogue: Catalogue) => planImport(catalogue, source, status);
  const { rows } =
    run === 'dry'
      ? planFor(await readCatalogue(ctx))
      : await saveChanges(
          ctx,
          { via: 'import', editorId, fileName: fileName.slice(0, 200) },
          planFor,
        );
  return reportOn(source, rows);
}

function reportOn({ sheet, ...source }: ImportSource, rows: ImportedRow[]): ImportReport {
  const notedFirst = rows.toSorted((a, b) => Math.sign(b.notes.length) - Math.sign(a.notes.length));
  const columns = sheet.titles.slice(0, MAX_IMPORT_COLUMNS).map((title, index) => {
    const example = sheet.rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return {
      title: title.slice(0, MAX_EXAMPLE_LENGTH),
      example: example.slice(0, MAX_EXAMPLE_LENGTH),
    };
  });
  return {
    ...source,
    columns,
    hasPoints: hasPoints(sheet),
    counts: countOutcomes(rows),
    toCheck: rows.filter(({ outcome, notes }) => outcome !== 'rejected' && notes.length > 0).length,
    rows: IMPORT_OUTCOMES.flatMap((outcome) =>
      notedFirst.filter((row) => row.outcome === outcome).slice(0, MAX_ROWS_SHOWN),
    ),
  };
}
