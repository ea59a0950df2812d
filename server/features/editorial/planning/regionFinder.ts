import { groupBy, weakMemo } from '@/core/collections';
import { metresBetween, type Position } from '@/core/geo/distance';
import { isWithinRings } from '@/core/geo/outline';
import { boxAround, boxesOverlap, polygonsOf } from '@/core/maps/box';
import type { RegionRow } from '@/server/db/schema/catalogue';
import { perCatalogue } from '@/server/features/catalogue/snapshot';
import { nameKey } from '@/server/features/editorial/planning/names';

/** Outlines are rough, and cellar doors stand just outside them: this near still belongs. */
const NEAR_REGION_M = 50_000;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

export type RegionFinder = ReturnType<typeof regionFinder>;

/** A row outlives changes to other records, so an edit walks only the outline that it changed. */
const shapeOf = weakMemo((region: RegionRow) => {
  const rings = polygonsOf(region.bounds).flat();
  const box = boxAround(rings.flat());
  const [west, south, east, north] = box;
  return { region, rings, box, size: (north - south) * (east - west) };
});

export const regionFinder = perCatalogue((catalogue) => {
  const shapes = [...catalogue.regions.values()].map(shapeOf).sort((a, b) => a.size - b.size);
  const boxes = new Map(shapes.map(({ region, box }) => [region.id, box]));
  const byName = groupBy(
    shapes.map(({ region }) => region),
    ({ name }) => nameKey(name),
  );

  return {
    /** By name or id. Namesakes in other countries are left out when a country is given. */
    named(name: string, country?: string): RegionRow[] {
      const byId = catalogue.regions.get(name);
      const all = byId ? [byId] : (byName.get(nameKey(name)) ?? []);
      return all.filter((region) => !country || region.country === country);
    },
    /** The smallest of the outlines that hold the position. */
    holding(at: Position): RegionRow | undefined {
      const spot = boxAround([at]);
      return shapes.find(
        ({ region, rings, box }) =>
          boxesOverlap(box, spot) && region.status !== 'archived' && isWithinRings(rings, at),
      )?.region;
    },
    isNear({ id }: RegionRow, at: Position): boolean {
      const box = boxes.get(id);
      if (!box || Math.abs(at.lat) > 90 || Math.abs(at.lng) > 180) return false;
      const [west, south, east, north] = box;
      const nearest = { lat: clamp(at.lat, south, north), lng: clamp(at.lng, west, east) };
      return metresBetween(at, nearest) <= NEAR_REGION_M;
    },
  };
});
