import { IMPORT_FIELDS } from '@/core/api/importStaff';
import type { Catalogue } from '@/server/features/catalogue/snapshot';
import { matchingRecords } from '@/server/features/editorial/lists';
import { toCsv } from '@/server/http/download';

const WINERY_COLUMNS = IMPORT_FIELDS.filter((field) => field !== 'position');

export function wineriesAsCsv(catalogue: Catalogue, regionId?: string): string {
  const rows = matchingRecords(catalogue, 'wineries', { regionId }).map((winery) => {
    const region = catalogue.regions.get(winery.regionId);
    return { region: region?.name, country: region?.country, ...winery };
  });
  return toCsv(WINERY_COLUMNS, rows);
}

export function regionsAsGeoJson(catalogue: Catalogue): string {
  const features = matchingRecords(catalogue, 'regions', {}).map(
    ({ name, country, timeZone, intro, exclusive, status, bounds }) => ({
      type: 'Feature',
      properties: { name, country, timeZone, intro, exclusive, status },
      geometry: bounds,
    }),
  );
  return JSON.stringify({ type: 'FeatureCollection', features });
}
