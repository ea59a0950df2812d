import type { FeatureCollection, Point } from 'geojson';

import type { Visit } from '@/server/features/checkIns/visits';
import { toCsv } from '@/server/http/download';

const COLUMNS = ['winery', 'region', 'country', 'day', 'at', 'lat', 'lng', 'private'];

export function visitsAsCsv(visits: Visit[]): string {
  return toCsv(COLUMNS, visits.map(exportedFields));
}

export function visitsAsGeoJson(visits: Visit[]): string {
  const collection: FeatureCollection<Point> = {
    type: 'FeatureCollection',
    features: visits.map(exportedFields).map(({ lat, lng, ...properties }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties,
    })),
  };
  return JSON.stringify(collection, null, 2);
}

function exportedFields({ place, day, at, lat, lng, private: isPrivate }: Visit) {
  const { name, regionName, country } = place;
  return { winery: name, region: regionName, country, day, at, lat, lng, private: isPrivate };
}
