import type { RegionRecord, WineryRecord } from '@/core/api/catalogue';
import type { Schedule } from '@/core/catalogue/hours';

export const EVERY_DAY_TEN_TO_FIVE: Schedule = {
  firstDay: 0,
  pattern: '0000000',
  days: [{ open: [[600, 1020]], unsure: false }],
};

export function regionRecord(fields: Partial<RegionRecord> = {}): RegionRecord {
  const ring = [
    [173.6, -41.7],
    [174.2, -41.7],
    [174.2, -41.3],
    [173.6, -41.7],
  ];
  return {
    id: 'valley',
    name: 'Test Valley',
    country: 'NZ',
    timeZone: 'Pacific/Auckland',
    intro: '',
    exclusive: false,
    bounds: { type: 'Polygon', coordinates: [ring] },
    listed: true,
    ...fields,
  };
}

/** Its id is its name, unless given. */
export function wineryRecord({ name = 'Test', ...fields }: Partial<WineryRecord>): WineryRecord {
  return {
    id: name,
    name,
    regionId: 'valley',
    lat: -41.5,
    lng: 173.85,
    checkInRadiusM: 150,
    hours: null,
    schedule: null,
    website: null,
    address: null,
    summary: '',
    listed: true,
    routable: true,
    ...fields,
  };
}
