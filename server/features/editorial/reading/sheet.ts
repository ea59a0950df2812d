import type { Position } from '@/core/geo/distance';
import type { Outline } from '@/core/maps/box';
import { Refusal } from '@/core/refusal';

/** `row` is what the editor sees: a line, a spreadsheet row, or the number of a map feature. */
export type SheetRow = { row: number; cells: string[]; point?: Position; outline?: Outline };

/** What a file of any format is read into. */
export type Sheet = { titles: string[]; hasHeader: boolean; rows: SheetRow[] };

export const hasPoints = ({ rows }: Sheet) => rows.some(({ point }) => point);

export const unusable = (why: string) => new Refusal(422, 'unusableFile', why);

const NO_VALUE = /^(nan|null|none|n\/a|#n\/a|[-–—])$/i;
/** Undoes the apostrophe with which an export keeps text from running as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@])/;

export function cleanCell(value: unknown): string {
  const text = String(typeof value === 'object' && !(value instanceof Date) ? '' : (value ?? ''))
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]|\p{Cs}|[^\P{Cc}\n\t]/gu, '')
    .trim();
  return NO_VALUE.test(text) ? '' : text.replace(FORMULA_GUARD, '');
}

export function readText(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below, like text that decodes but holds NULs.
  }
  throw unusable(
    'The file is not text in the UTF-8 encoding. Save it as “CSV UTF-8” or as .xlsx, and try again.',
  );
}

export function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw unusable(`The file is not valid JSON: ${(error as SyntaxError).message}`);
  }
}
