import type { ColumnMapping, ImportField } from '@/core/api/importStaff';
import { wineryForm } from '@/core/catalogue/forms';
import type { Position } from '@/core/geo/distance';
import type { WineryRow } from '@/server/db/schema/catalogue';
import { describeIssues, oneLine, quoted } from '@/server/features/editorial/planning/plan';
import { stateNamed } from '@/server/features/editorial/reading/columns';
import { readDegrees, splitPosition } from '@/server/features/editorial/reading/coordinates';
import type { Sheet, SheetRow } from '@/server/features/editorial/reading/sheet';

/** Only what the row fills in: an empty cell erases nothing. */
type Details = Partial<Omit<WineryRow, 'id' | 'revision' | 'regionId' | 'lat' | 'lng'>>;

type ReadRow = {
  row: number;
  name: string;
  id: string;
  region: string;
  country: string;
  position: Position;
  details: Details;
  notes: string[];
};
type UnreadRow = { row: number; name: string; reason: string };

type CellReader = (field: ImportField) => string;

/** What is left of an accent that an earlier program misread, or of a web page. */
const GARBLED = /\ufffd|[ÃÅÄ][\u00a0-\u00bf]|â€|\\\d{3}|&#?\w+;|<\/\w+>/;
const detailsForm = wineryForm.omit({ regionId: true, lat: true, lng: true }).partial();

function readPosition({ point }: SheetRow, cell: CellReader): Position | string {
  if (point) return Number.isFinite(point.lat + point.lng) ? point : 'Its point is not readable.';
  const given = { lat: cell('lat'), lng: cell('lng') };
  if (!given.lat && !given.lng && !cell('position')) return 'It has no readable position.';
  const texts = given.lat || given.lng ? given : splitPosition(cell('position'));
  if (!texts) return `${quoted(cell('position'))} is not a latitude and longitude.`;
  const lat = readDegrees(texts.lat, 'lat');
  const lng = readDegrees(texts.lng, 'lng');
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  const [axis, text] = lat === undefined ? ['latitude', texts.lat] : ['longitude', texts.lng];
  return text ? `${quoted(text)} is not a ${axis}. Use degrees, like -41.5.` : `It has no ${axis}.`;
}

function readWebsite(text: string, notes: string[]): string | undefined {
  if (!text) return undefined;
  const address = /^[a-z]+:|@/i.test(text) ? text : `https://${text}`;
  if (wineryForm.shape.website.safeParse(address).success) return address;
  notes.push(`${quoted(text)} is not a web address, and was left out.`);
  return undefined;
}

export function readWineryRow(
  { titles }: Sheet,
  source: SheetRow,
  mapping: ColumnMapping,
): ReadRow | UnreadRow {
  const { row, cells } = source;
  const cell: CellReader = (field) => cells[mapping[field] ?? -1] ?? '';
  const name = oneLine(cell('name'));
  const unread = (reason: string) => ({ row, name: name.slice(0, 200), reason });

  if (cells.findLastIndex(Boolean) >= titles.length) {
    return unread('It has more cells than the header. Put text that holds a comma in quotes.');
  }
  if (!name) return unread('It has no name.');
  const position = readPosition(source, cell);
  if (typeof position === 'string') return unread(position);

  const notes = GARBLED.test(name) ? ['The name looks garbled, or holds markup. Check it.'] : [];
  const radius = cell('checkInRadiusM');
  const filled = Object.entries({
    name,
    hours: cell('hours'),
    website: readWebsite(cell('website'), notes),
    address: cell('address'),
    summary: cell('summary'),
    checkInRadiusM: radius && Number(radius.replace(/[.,]0$/, '')),
    status: stateNamed(cell('status')) ?? cell('status'),
  }).filter(([, value]) => value !== '' && value !== undefined);
  const { data: details, error } = detailsForm.safeParse(Object.fromEntries(filled));
  if (error) return unread(describeIssues(error));
  const [id, region, country] = [cell('id'), cell('region'), cell('country')];
  return { row, name, id, region, country, position, details, notes };
}
