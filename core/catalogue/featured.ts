import type { User } from '@/core/api/accounts';
import type { Region } from '@/core/api/catalogue';
import type { CatalogueIndex } from '@/core/catalogue/copy';
import { mayHear } from '@/core/catalogue/terms';
import { metresBetween, type Position } from '@/core/geo/distance';
import { boxAround, boxOfOutline, centreOf, type Box } from '@/core/maps/box';
import { MIN_STOPS } from '@/core/tours/rules';

/** A region this near is where the traveller is heading, whatever their home country. */
const DAY_TRIP_M = 300_000;
const MANY_WINERIES = 20;
/** So many times the usual distance from the heart of a region. */
const FAR_FLUNG = 4;

const median = (values: number[]) => Float64Array.from(values).sort()[values.length >> 1] ?? 0;

export function isTourable(region: Region): boolean {
  return region.routableCount >= MIN_STOPS;
}

/** Around its wineries, which often fill only a corner of the outline, less any far-flung few. */
export function boxOfRegion({ wineriesByRegion }: CatalogueIndex, region: Region): Box {
  const wineries = wineriesByRegion.get(region.id) ?? [];
  if (wineries.length < 2) return boxOfOutline(region.bounds);
  if (wineries.length < MANY_WINERIES) return boxAround(wineries);
  const heart = {
    lat: median(wineries.map(({ lat }) => lat)),
    lng: median(wineries.map(({ lng }) => lng)),
  };
  const distancesM = wineries.map((winery) => metresBetween(heart, winery));
  const reachM = FAR_FLUNG * median(distancesM);
  return boxAround(wineries.filter((_, at) => (distancesM[at] ?? 0) <= reachM));
}

/** Where Explore opens: a region with stories that this user can tour, near them or at home. */
export function featuredRegion(
  index: CatalogueIndex,
  user: Pick<User, 'homeCountry' | 'membership'>,
  position?: Position,
): Region | undefined {
  const byAudio = [...index.regions].sort((a, b) => b.audioMinutes - a.audioMinutes);
  const narrated = byAudio.filter(
    (region) =>
      isTourable(region) && region.audioMinutes > 0 && mayHear(user, { memberOnly: false }, region),
  );
  const [nearest] = narrated
    .map((region) => ({
      region,
      distanceM: position
        ? metresBetween(position, centreOf(boxOfRegion(index, region)))
        : Infinity,
    }))
    .filter(({ distanceM }) => distanceM <= DAY_TRIP_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  const atHome = narrated.find(({ country }) => country === user.homeCountry);
  return nearest?.region ?? atHome ?? narrated[0] ?? byAudio[0];
}
