import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@/core/api/importStaff';
import { MEGABYTE } from '@/core/bytes';
import { readCsv } from '@/server/features/editorial/reading/csv';
import { readGeoJson } from '@/server/features/editorial/reading/geoJson';
import { readKml } from '@/server/features/editorial/reading/kml';
import { readText, unusable, type Sheet } from '@/server/features/editorial/reading/sheet';
import { readXlsx } from '@/server/features/editorial/reading/xlsx';

const ZIP_MARK = '504b0304';
const OLD_EXCEL_MARK = 'd0cf11e0';

export function checkImportSize(bytes: number): void {
  if (bytes > MAX_IMPORT_BYTES) {
    throw unusable(`The file is larger than the limit of ${MAX_IMPORT_BYTES / MEGABYTE} MB.`);
  }
}

/** The content decides the format: files are often saved under the wrong suffix. */
export async function readSheet(bytes: Buffer): Promise<Sheet> {
  const sheet = await readByFormat(bytes);
  if (sheet.rows.length === 0) throw unusable('The file has no rows to import.');
  if (sheet.rows.length > MAX_IMPORT_ROWS) {
    throw unusable(
      `The file has more than ${MAX_IMPORT_ROWS} rows. Split it, and import each part.`,
    );
  }
  if (sheet.titles.findLastIndex(Boolean) >= MAX_IMPORT_COLUMNS) {
    throw unusable(`The file has more than ${MAX_IMPORT_COLUMNS} columns.`);
  }
  return sheet;
}

function readByFormat(bytes: Buffer): Sheet | Promise<Sheet> {
  const mark = bytes.toString('hex', 0, 4);
  if (mark === ZIP_MARK) return readXlsx(bytes);
  if (mark === OLD_EXCEL_MARK) {
    throw unusable('This is an old .xls or a password-protected workbook. Save it as plain .xlsx.');
  }
  const text = readText(bytes);
  if (/^\s*(\{|\[\s*[[{\]]|\/[/*])/.test(text)) return readGeoJson(text);
  return /^\s*</.test(text) ? readKml(text.trimStart()) : readCsv(text);
}
