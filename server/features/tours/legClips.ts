import Flatbush from 'flatbush';

import type { TourLeg } from '@/core/api/tours';
import { groupBy } from '@/core/collections';
import { METRES_PER_DEGREE, type Position } from '@/core/geo/distance';
import { decodePath, nearestOnSegment } from '@/core/geo/path';
import { boxAround, boxNear } from '@/core/maps/box';
import { triggerOf, triggerRadiusOf } from '@/core/tours/clipPlace';
import { cheapest } from '@/core/tours/optimise';
import type { TourMode } from '@/core/tours/rules';
import type { ClipRow } from '@/server/db/schema/catalogue';
import { isListed, perCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';

export type BareLeg = Omit<TourLeg, 'index' | 'clipIds'>;
export type ClipIndex = ReturnType<typeof indexClips>;

/** Sorts clips by how a leg comes to list them: by its road, its stop or its region. */
export function indexClips(clips: ClipRow[]) {
  const sorted = clips.toSorted((a, b) => a.id.localeCompare(b.id));
  const byListing = groupBy(sorted, ({ kind, wineryId }) =>
    kind === 'arrival' && !wineryId ? 'roadside' : kind,
  );
  const roadside = byListing.get('roadside') ?? [];
  const byWinery = groupBy(byListing.get('arrival') ?? [], ({ wineryId }) => wineryId);
  const byRegion = groupBy(byListing.get('regional') ?? [], ({ regionId }) => regionId);

  const areas = roadside.length > 0 ? new Flatbush(roadside.length) : undefined;
  for (const clip of roadside)
    areas?.add(...boxNear(triggerOf(clip), triggerRadiusOf(clip, 'drive')));
  areas?.finish();

  /** In the order that the leg comes to them. */
  function along(geometry: string, mode: TourMode): ClipRow[] {
    if (!areas) return [];
    const path = decodePath(geometry);
    return areas
      .search(...boxAround(path))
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
