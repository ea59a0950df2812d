import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

type Cell = string | number | boolean | null | undefined;

// Spreadsheets run text that starts with one of these as a formula.
const FORMULA_START = /^[=+\-@\t\r]/;

/** CSV that opens rightly in a spreadsheet: UTF-8 with a mark, and users' text kept as text. */
export function toCsv(columns: string[], rows: Record<string, Cell>[]): string {
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    cast: {
      string: (text) => (FORMULA_START.test(text) ? `'${text}` : text),
      boolean: String,
    },
  });
}

/** `fileName` is ours, never a user's text. */
export function sendDownload(reply: FastifyReply, fileName: string, type: string, text: string) {
  return reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(text);
}
