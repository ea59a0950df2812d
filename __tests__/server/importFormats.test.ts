import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { MAX_IMPORT_ROWS, MAX_UNZIPPED_BYTES } from '@/core/api/importStaff';
import { Refusal } from '@/core/refusal';
import { readDegrees } from '@/server/features/editorial/reading/coordinates';

import { dryImport, TWO_VALLEYS } from './support/dryImport';
import { sheetXml, workbook } from './support/editorFiles';

const EXPECTED = [
  { name: 'Te Whānau', lat: -41.5, lng: 173.85, regionId: 'nz-wairau' },
  { name: 'Oak & Ash', lat: 38.45, lng: -122.4, regionId: 'us-oak-valley' },
];
const CLEAN = 'name,lat,lng\nTe Whānau,-41.5,173.85\nOak & Ash,38.45,-122.4\n';
const LIST_SHEET = sheetXml([
  ['Members, 2027'],
  [],
  ['Winery', 'Longitude', 'Latitude'],
  ['Te Whānau', 173.85, -41.5],
  ['Oak &amp; Ash', '-122,4', 38.45],
]);
const placemark = (name: string, at: string) =>
  `<Folder><Placemark><name>${name}</name><Point><coordinates>\n${at}\n</coordinates></Point></Placemark></Folder>`;
const points = (more = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: EXPECTED.map(({ name, lat, lng }) => ({
      type: 'Feature',
      properties: { Name: name, Status: 'PROD', Notes: null },
      geometry: { type: 'Point', coordinates: [lng, lat, 0] },
    })),
    ...more,
  });

describe('files that read as the clean one does', () => {
  test.each<[string, string | Uint8Array]>([
    ['clean', CLEAN],
    ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['title rows and empty rows', `Cellar doors; 2027,,\n\n${CLEAN.replaceAll('\n', '\n,,\n\n')}`],
    ['a repeated header', CLEAN.replace('Oak', 'name,lat,lng\nOak')],
    ['decomposed macrons', CLEAN.normalize('NFD')],
    [
      'other titles, in another order, padded',
      'Lon (°E), Winery Name ,LAT\n173.85, "Te Whānau" ,−41.5\n-122.4,Oak & Ash ,38.45',
    ],
    [
      'degrees and minutes',
      'name,lat,lng\nTe Whānau,41°30′S,173.85 E\nOak & Ash,38°27′00″N,122.4°W',
    ],
    ['one position column', 'name,GPS\nTe Whānau,"-41.5, 173.85"\nOak & Ash,POINT (-122.4 38.45)'],
    ['xlsx, behind a sheet of notes', workbook(sheetXml([['Read me']]), LIST_SHEET)],
    ['GeoJSON', points()],
    [
      'KML',
      `<kml><Document>${placemark('Te Wh&#257;nau', '173.85,-41.5,5')}${placemark('<![CDATA[Oak & Ash]]>', '-122.4, 38.45')}</Document></kml>`,
    ],
  ])('%s', async (_, content) => {
    const { wineries, rows } = await dryImport(TWO_VALLEYS, content);
    expect(wineries).toMatchObject(EXPECTED);
    expect(rows.map(({ notes }) => notes)).toEqual([[], []]);
  });
});

describe('files that are refused, with the cause', () => {
  test.each<[string, string | Uint8Array, RegExp]>([
    ['empty', ' \n', /empty/],
    ['a header alone', 'name,lat,lng\n', /no rows/],
    ['no positions', 'name,url\nA,b', /no column for latitude or longitude/],
    ['no header', 'Te Whānau,-41.5,173.85', /no header row/],
    ['Windows-1252', Buffer.from('name,lat,lng\nChâteau,-41.5,173.85', 'latin1'), /UTF-8/],
    ['UTF-16', Buffer.from('name,lat,lng', 'utf16le'), /UTF-8/],
    ['an open quote', `${CLEAN}"Open,-41.5,173.9\n`, /Quote Not Closed/],
    ['cut-off JSON', points().slice(0, -9), /not valid JSON/],
    ['projected GeoJSON', points({ crs: { properties: { name: 'EPSG:2193' } } }), /projected/],
    ['cut-off KML', `<kml>${placemark('A', '173.85,-41.5')}<Fol`, /not well-formed/],
    ['another kind of XML', '<gpx><wpt/></gpx>', /no KML placemarks/],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
    ['another kind of zip', zipSync({ 'doc.kml': new Uint8Array(9) }), /not a readable \.xlsx/],
    [
      'a far stray cell',
      workbook('<row r="900000"><c r="XFD900000"><v>1</v></c></row>'),
      /XFD900000/,
    ],
    ['too many rows', CLEAN + 'A,1,2\n'.repeat(MAX_IMPORT_ROWS), /more than 50000 rows/],
  ])('%s', async (_, content, cause) => {
    await expect(dryImport(TWO_VALLEYS, content)).rejects.toThrow(cause);
  });

  test('a workbook that is too large once unzipped', async () => {
    const zip = zipSync(
      { 'xl/workbook.xml': new Uint8Array(MAX_UNZIPPED_BYTES + 1) },
      { level: 1 },
    );
    await expect(dryImport(TWO_VALLEYS, zip)).rejects.toThrow(/100 MB unzipped/);
  });

  test('a damaged file is read or refused, and never crashes the importer', async () => {
    const samples = [CLEAN, points(), `<kml>${placemark('A', '173.85,-41.5')}</kml>`];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...samples),
        fc.nat(120),
        fc.string(),
        async (file, at, junk) => {
          const damaged = file.slice(0, at) + junk + file.slice(at + 1);
          await dryImport(TWO_VALLEYS, damaged).catch((error) =>
            expect(error).toBeInstanceOf(Refusal),
          );
        },
      ),
    );
  });
});

describe('coordinates', () => {
  test('any latitude survives being written with a point or a comma', () => {
    fc.assert(
      fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (lat) => {
        expect(readDegrees(String(lat), 'lat')).toBe(lat + 0);
        expect(readDegrees(String(lat).replace('.', ','), 'lat')).toBe(lat + 0);
      }),
    );
  });

  test.each(['', 'approx 41.5', '41.5 E', '-41.5 N', '1,234.5', '41°75′', '0x29', 'Infinity'])(
    '“%s” is not guessed at',
    (text) => expect(readDegrees(text, 'lat')).toBeUndefined(),
  );
});
