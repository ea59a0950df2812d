import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { MEGABYTE } from '@/core/api/editorialStaff';
import { MAX_UNZIPPED_BYTES } from '@/core/api/importStaff';
import { isRefusal } from '@/core/refusal';
import {
  bestOf,
  filledRows,
  gridScore,
  sheetFromGrid,
} from '@/server/features/editorial/reading/grid';
import { unusable, type Sheet } from '@/server/features/editorial/reading/sheet';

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
