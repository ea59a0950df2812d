import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from '@/core/api/importStaff';
import { PUBLICATION_STATES } from '@/core/catalogue/terms';
import { Refusal } from '@/core/refusal';
import { foldText } from '@/core/text/fold';
import { hasPoints, type Sheet } from '@/server/features/editorial/reading/sheet';

/** Best first. Titles are compared without case, accents, punctuation or a bracketed unit. */
const TITLES: Record<ImportField, string> = {
  name: 'wineryname winery name cellardoor businessname tradingname producer estate vineyard title',
  lat: 'lat latitude gpslat gpslatitude latdd decimallatitude y',
  lng: 'lng lon long longitude gpslng gpslon gpslong gpslongitude londd decimallongitude x',
  position: 'position coordinates coords latlng latlon latlong gps gpscoordinates wkt',
  region: 'region regionname wineregion regionid',
  country: 'country countrycode countryname',
  hours: 'hours openinghours openhours cellardoorhours tastinghours openingtimes',
  website: 'website web url homepage webaddress websiteurl link',
  address: 'address streetaddress fulladdress street',
  summary: 'summary description about',
  checkInRadiusM: 'checkinradiusm checkinradius',
  status: 'status',
  id: 'id',
};

export const titleKey = (title: string) => foldText(title).replace(/[([].*|[^a-z0-9]/gs, '');

export function mappingForTitles(titles: string[]): ColumnMapping {
  const keys = titles.map(titleKey);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const known = TITLES[field].split(' ').find((title) => keys.includes(title));
    if (known) mapping[field] = keys.indexOf(known);
  }
  return mapping;
}

export const stateNamed = (text: string) =>
  PUBLICATION_STATES.find((state) => state === text.toLowerCase());

export function recogniseColumns({ titles, rows }: Sheet): ColumnMapping {
  const { status, ...mapping } = mappingForTitles(titles);
  // Other people's lists have a status column too, with meanings of their own.
  const isOurs = status !== undefined && rows.some(({ cells }) => stateNamed(cells[status] ?? ''));
  return isOurs ? { ...mapping, status } : mapping;
}

/** From the field of each column in order, such as `name,,lng,lat`. */
export function parseMapping(columns: string): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const [index, given] of columns.split(',').entries()) {
    if (given === '') continue;
    const field = IMPORT_FIELDS.find((known) => known === given.trim());
    if (!field || field in mapping) {
      const why = `columns: use each of ${IMPORT_FIELDS.join(', ')} at most once, not “${given}”`;
      throw new Refusal(400, 'invalidInput', why);
    }
    mapping[field] = index;
  }
  return mapping;
}

/** Why no winery can be read with this mapping. */
export function obstacleTo(sheet: Sheet, mapping: ColumnMapping): string | undefined {
  const hasPosition = mapping.position !== undefined || hasPoints(sheet);
  const missing = [
    mapping.name === undefined && 'name',
    !hasPosition && mapping.lat === undefined && 'latitude',
    !hasPosition && mapping.lng === undefined && 'longitude',
  ].filter((field) => field !== false);
  if (missing.length === 0) return undefined;
  const lacks = `no column for ${new Intl.ListFormat('en', { type: 'disjunction' }).format(missing)}`;
  const cause = sheet.hasHeader
    ? `The file has ${lacks}. Its columns are: ${sheet.titles.slice(0, 12).join(', ')}.`
    : `The file has no header row, and ${lacks}.`;
  return `${cause} Each winery needs a name and a position (coordinates); addresses are not looked up.`;
}
