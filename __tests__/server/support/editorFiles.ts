import { strToU8, zipSync } from 'fflate';

const SAMPLE_RATE = 8000;

export function formWith(content: string | Uint8Array, fileName = 'list.csv'): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return form;
}

/** A steady tone as 8-bit mono WAV. */
export function toneWav(seconds: number): Buffer {
  const samples = Buffer.from(
    Array.from({ length: seconds * SAMPLE_RATE }, (_, at) => 128 + 40 * Math.sin(at / 3)),
  );
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

export function sheetXml(rows: (string | number)[][]): string {
  const cell = (value: string | number, place: string) =>
    typeof value === 'number'
      ? `<c r="${place}"><v>${value}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const row = (cells: (string | number)[], number: number) =>
    cells.map((value, at) => cell(value, `${String.fromCharCode(65 + at)}${number}`)).join('');
  return rows.map((cells, at) => `<row r="${at + 1}">${row(cells, at + 1)}</row>`).join('');
}

/** The least that is an .xlsx, from the row elements of each sheet. */
export function workbook(...sheets: string[]): Uint8Array {
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (element: (number: number) => string) =>
    sheets.map((_, at) => element(at + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets>${each(
      (n) => `<sheet name="Sheet ${n}" sheetId="${n}" r:id="s${n}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (n) =>
        `<Relationship Id="s${n}" Type="${relations}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
    )}</Relationships>`,
    ...Object.fromEntries(
      sheets.map((rows, at) => [
        `xl/worksheets/sheet${at + 1}.xml`,
        `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}

type Square = { name: string; lat: number; lng: number; [property: string]: unknown };

/** GeoJSON of regions half a degree wide, in New Zealand unless they say otherwise. */
export function squareRegions(...squares: Square[]): string {
  const features = squares.map(({ lat, lng, ...properties }) => {
    const corners = [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ];
    const ring = corners.map(([east = 0, north = 0]) => [lng + east / 4, lat + north / 4]);
    return {
      type: 'Feature',
      properties: { country: 'NZ', timeZone: 'Pacific/Auckland', ...properties },
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
