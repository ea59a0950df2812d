import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, MAX_UNZIPPED_BYTES } from '@/core/api/importStaff';
import { MEGABYTE } from '@/core/bytes';
import { isRefusal } from '@/core/refusal';
import {
  bestOf,
  filledRows,
  gridScore,
  sheetFromGrid,
} from '@/server/features/editorial/reading/grid';
import { unusable, type Sheet } from '@/server/features/editorial/reading/sheet';

const MAX_CELLS = MAX_IMPORT_ROWS * MAX_IMPORT_COLUMNS;
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** The reader fills in every gap, so one stray cell in a far corner would take gigabytes. */
function checkExtent(part: Uint8Array): void {
  let [width, height] = [0, 0];
  for (const [, letters = '', row] of Buffer.from(part).toString().matchAll(FILLED_CELL)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    width = Math.max(width, column);
    height = Math.max(height, Number(row));
    if (width * height > MAX_CELLS) {
      throw unusable(
        `A sheet reaches as far as cell ${letters}${row}. Clear what is not part of the list.`,
      );
    }
  }
}

/** The workbook reader inflates without a limit, so it is given a copy that is already inflated. */
function inflated(bytes: Uint8Array): Buffer {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      total += originalSize;
      if (total <= MAX_UNZIPPED_BYTES) return /\.(xml|rels)$/.test(name);
      throw unusable(`The workbook is larger than ${MAX_UNZIPPED_BYTES / MEGABYTE} MB unzipped.`);
    },
  });
  Object.values(parts).forEach(checkExtent);
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** Of several sheets, reads the one that looks most like a list of wineries. */
export async function readXlsx(bytes: Uint8Array): Promise<Sheet> {
  try {
    const grids = (await readWorkbook(inflated(bytes))).map(({ data }) =>
      filledRows(data.map((cells, index) => ({ row: index + 1, cells }))),
    );
    return sheetFromGrid(bestOf(grids, gridScore) ?? []);
  } catch (error) {
    if (isRefusal(error)) throw error;
    throw unusable(
      'The file is zipped, but is not a readable .xlsx workbook. Save it as .xlsx or CSV; unzip a .kmz first.',
    );
  }
}
