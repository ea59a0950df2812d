import { CsvError, parse, type Options } from 'csv-parse/sync';

import { MAX_IMPORT_ROWS } from '@/core/api/importStaff';
import {
  bestOf,
  filledRows,
  gridScore,
  ROWS_SEARCHED_FOR_HEADER,
  sheetFromGrid,
} from '@/server/features/editorial/reading/grid';
import { unusable, type Sheet } from '@/server/features/editorial/reading/sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 50_000;

function readGrid(text: string, options: Options) {
  const grid: { row: number; cells: string[] }[] = [];
  parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record(cells: string[], { lines }) {
      const linesSpanned = cells.join().split(/[\r\n]/).length;
      grid.push({ row: lines - linesSpanned + 1, cells });
      return null;
    },
    ...options,
  });
  return filledRows(grid);
}

export function readCsv(text: string): Sheet {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const delimiter = bestOf(DELIMITERS, (candidate) =>
    gridScore(readGrid(sample, { delimiter: candidate, skip_records_with_error: true })),
  );
  try {
    const to = MAX_IMPORT_ROWS + ROWS_SEARCHED_FOR_HEADER + 1;
    return sheetFromGrid(readGrid(text, { delimiter, to }));
  } catch (error) {
    throw error instanceof CsvError ? unusable(`The CSV is damaged. ${error.message}.`) : error;
  }
}
