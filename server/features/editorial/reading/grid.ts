import { MAX_IMPORT_COLUMNS } from '@/core/api/importStaff';
import { mappingForTitles } from '@/server/features/editorial/reading/columns';
import {
  cleanCell,
  unusable,
  type Sheet,
  type SheetRow,
} from '@/server/features/editorial/reading/sheet';

export const ROWS_SEARCHED_FOR_HEADER = 30;
const LOOKS_LIKE_DATA = /^[-+]?\d+[.,]\d+$|^https?:/;

const filledCount = ({ cells }: SheetRow) => cells.filter(Boolean).length;
const knownTitleCount = ({ cells }: SheetRow) => Object.keys(mappingForTitles(cells)).length;
const couldBeHeader = ({ cells }: SheetRow) => !cells.some((cell) => LOOKS_LIKE_DATA.test(cell));
const headerScore = (row: SheetRow) =>
  (couldBeHeader(row) ? knownTitleCount(row) * MAX_IMPORT_COLUMNS : 0) + filledCount(row);

export function filledRows(grid: { row: number; cells: unknown[] }[]): SheetRow[] {
  return grid
    .map(({ row, cells }) => ({ row, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** The first of the items that scores highest. */
export function bestOf<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** How much the top of a grid looks like a list of wineries. */
export function gridScore(rows: SheetRow[]): number {
  return Math.max(0, ...rows.slice(0, ROWS_SEARCHED_FOR_HEADER).map(headerScore));
}

/** Finds the header below any title rows, and drops its repeats further down. */
export function sheetFromGrid(rows: SheetRow[]): Sheet {
  const top = rows.slice(0, ROWS_SEARCHED_FOR_HEADER);
  const header = bestOf(top, headerScore);
  if (!header) throw unusable('The file is empty.');
  if (!couldBeHeader(header)) {
    const titles = header.cells.map((_, index) => `Column ${index + 1}`);
    return { titles, hasHeader: false, rows };
  }
  const titles = header.cells;
  const isRepeat = ({ cells }: SheetRow) => titles.every((title, at) => title === cells[at]);
  return {
    titles,
    hasHeader: true,
    rows: rows.filter((row) => row.row > header.row && !isRepeat(row)),
  };
}
