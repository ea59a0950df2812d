import Flatbush from 'flatbush';

import type { TourLeg } from '@/core/api/tours';
import { METRES_PER_DEGREE, moveBy, type Position } from '@/core/geo/distance';
import { decodePath, nearestOnSegment } from '@/core/geo/path';
import { triggerOf, triggerRadiusOf } from '@/core/tours/clipPlace';
import { cheapest } from '@/core/tours/optimise';
import type { TourMode } from '@/core/tours/rules';
import type { ClipRow } from '@/server/db/schema/catalogue';
import { isListed, perCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';

export type BareLeg = Omit<TourLeg, 'index' | 'clipIds'>;
export type ClipIndex = ReturnType<typeof indexClips>;

/** Sorts clips by how a leg comes to list them: by its road, its stop or its region. */
export function indexClips(clips: ClipRow[]) {
  const roadside: ClipRow[] = [];
  const byWinery = new Map<string, ClipRow[]>();
  const byRegion = new Map<string, ClipRow[]>();
  const add = (groups: Map<string, ClipRow[]>, key: string, clip: ClipRow) =>
    groups.set(key, [...(groups.get(key) ?? []), clip]);
  for (const clip of clips.toSorted((a, b) => a.id.localeCompare(b.id))) {
    if (clip.kind === 'regional') add(byRegion, clip.regionId, clip);
    else if (clip.kind === 'arrival' && clip.wineryId) add(byWinery, clip.wineryId, clip);
    else roadside.push(clip);
  }

  const areas = roadside.length > 0 ? new Flatbush(roadside.length) : undefined;
  for (const clip of roadside) {
    const reachM = triggerRadiusOf(clip, 'drive');
    const low = moveBy(triggerOf(clip), -reachM, -reachM);
    const high = moveBy(triggerOf(clip), reachM, reachM);
    areas?.add(low.lng, low.lat, high.lng, high.lat);
  }
  areas?.finish();

  /** In the order that the leg comes to them. */
  function along(geometry: string, mode: TourMode): ClipRow[] {
    if (!areas) return [];
    const path = decodePath(geometry);
    return areas
      .search(...boundsOf(path))
      .flatMap((at) => roadside[at] ?? [])
      .map((clip) => ({ clip, step: firstStepInside(path, clip, mode) }))
      .filter(({ step }) => step >= 0)
      .sort((a, b) => a.step - b.step)
      .map(({ clip }) => clip);
  }

  return {
    along,
    arrivingAt: (wineryId: string) => byWinery.get(wineryId) ?? [],
    about: (regionId: string) => byRegion.get(regionId) ?? [],
  };
}

export const listedClips = perCatalogue((catalogue: Catalogue) =>
  indexClips([...catalogue.clips.values()].filter((clip) => isListed(catalogue, clip))),
);

type Listing = {
  mode: TourMode;
  regionOf(stopId: string): string | undefined;
  mayList(clip: ClipRow): boolean;
};

/** Gives each clip to one leg. `withheld` are those on the route that `mayList` turned down. */
export function assignClips(
  index: ClipIndex,
  bare: BareLeg[],
  { mode, regionOf, mayList }: Listing,
) {
  const seen = new Set<ClipRow>();
  const withheld: ClipRow[] = [];
  const fresh = (clips: ClipRow[]) =>
    clips.filter((clip) => {
      if (seen.has(clip)) return false;
      seen.add(clip);
      if (!mayList(clip)) withheld.push(clip);
      return mayList(clip);
    });
  const slots = bare.map((leg, at) => ({
    leg,
    clips: fresh([
      ...(at === 0 ? index.arrivingAt(leg.fromId) : []),
      ...index.along(leg.geometry, mode),
      ...index.arrivingAt(leg.toId),
    ]),
  }));

  const silenceS = ({ leg, clips }: (typeof slots)[number]) =>
    clips.reduce((left, clip) => left - clip.durationS, leg.durationS);
  const regionsOf = (leg: BareLeg) => [leg.fromId, leg.toId].flatMap((id) => regionOf(id) ?? []);
  for (const regionId of new Set(bare.flatMap(regionsOf))) {
    const inRegion = slots.filter(({ leg }) => regionsOf(leg).includes(regionId));
    for (const clip of fresh(index.about(regionId))) {
      cheapest(inRegion, (slot) => -silenceS(slot)).clips.push(clip);
    }
  }

  return {
    legs: slots.map(({ leg, clips }, at): TourLeg => ({
      ...leg,
      index: at,
      clipIds: clips.map(({ id }) => id),
    })),
    clips: slots.flatMap(({ clips }) => clips),
    withheld,
  };
}

function boundsOf(path: Position[]): [number, number, number, number] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of path) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

/** How many segments along the path, in part or whole, it first passes the clip. Negative for never. */
function firstStepInside(path: Position[], clip: ClipRow, mode: TourMode): number {
  const trigger = triggerOf(clip);
  const radiusM = triggerRadiusOf(clip, mode);
  const south = trigger.lat - radiusM / METRES_PER_DEGREE;
  const north = trigger.lat + radiusM / METRES_PER_DEGREE;
  for (let at = 0; at < path.length; at++) {
    const to = path[at];
    const from = path[at - 1] ?? to;
    if (!from || !to) continue;
    if (Math.max(from.lat, to.lat) < south || Math.min(from.lat, to.lat) > north) continue;
    const { distanceM, fraction } = nearestOnSegment(trigger, from, to);
    if (distanceM <= radiusM) return at + fraction;
  }
  return -1;
}
