import type { Position } from '@/core/geo/distance';
import type { RegionRow } from '@/server/db/schema/catalogue';
import { countryNamed } from '@/server/features/editorial/planning/names';
import { quoted } from '@/server/features/editorial/planning/plan';
import type { RegionFinder } from '@/server/features/editorial/planning/regionFinder';

type Placing = {
  /** Undefined when the numbers are nowhere on Earth. */
  position?: Position;
  /** Undefined when no region takes the winery; `note` then says why. */
  region?: RegionRow;
  /** The row itself names this region. */
  isNamed?: boolean;
  note?: string;
};

const isOnEarth = ({ lat, lng }: Position) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
const shown = ({ lat, lng }: Position) => `${lat}, ${lng}`;

function likelySlips({ lat, lng }: Position) {
  const swapped = 'Latitude and longitude look swapped';
  return [
    { slip: swapped, at: { lat: lng, lng: lat } },
    { slip: 'The latitude seems to have lost its minus sign', at: { lat: -Math.abs(lat), lng } },
    { slip: 'The longitude seems to have lost its minus sign', at: { lat, lng: -Math.abs(lng) } },
    { slip: `${swapped}, with a minus sign lost`, at: { lat: -Math.abs(lng), lng: lat } },
    { slip: `${swapped}, with a minus sign lost`, at: { lat: lng, lng: -Math.abs(lat) } },
  ].filter(({ at }) => isOnEarth(at));
}

/**
 * Finds a row's region. A slip in the coordinates is mended only when something else in the row
 * bears it out: a winery in China is no Californian one that lost its minus sign.
 */
export function placeWinery(
  finder: RegionFinder,
  position: Position,
  given: { region: string; country: string },
): Placing {
  const country = countryNamed(given.country);
  const named = given.region ? finder.named(given.region, country) : [];
  const isNamed = named.length > 0;
  const regionAt = (at: Position) =>
    isNamed ? named.find((region) => finder.isNear(region, at)) : finder.holding(at);

  const region = regionAt(position);
  if (region) {
    const isUnknown = given.region !== '' && !isNamed;
    const note = `No region is called ${quoted(given.region)}, so its position put it in ${region.name}.`;
    return { position, region, isNamed, ...(isUnknown && { note }) };
  }

  for (const { slip, at } of likelySlips(position)) {
    const meant = regionAt(at);
    if (!meant || (country && meant.country !== country)) continue;
    if (isNamed || country || !isOnEarth(position)) {
      const note = `${slip}: read as ${shown(at)}, in ${meant.name}.`;
      return { position: at, region: meant, isNamed, note };
    }
    const note = `${slip}: ${shown(position)} is in no region, but ${shown(at)} is in ${meant.name}. If so, correct it or add a country column.`;
    return { position, note };
  }

  if (!isOnEarth(position)) {
    return {
      note: `${shown(position)} is out of range. Use degrees: latitude to ±90, longitude to ±180, and check that they are not swapped.`,
    };
  }
  return {
    position,
    note: isNamed
      ? `${shown(position)} is far from ${named[0]?.name}. Check the position and the region.`
      : `No region holds ${shown(position)}. Add the region first, or check the position.`,
  };
}
