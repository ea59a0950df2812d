import type { Region, RegionRecord, RegionTally, Winery } from '@/core/api/catalogue';
import { groupBy, weakMemo } from '@/core/collections';
import { found } from '@/core/refusal';
import type { Context } from '@/server/context';
import type { RegionRow, WineryRow } from '@/server/db/schema/catalogue';
import { lightOutline } from '@/server/features/catalogue/outline';
import { scheduleFor } from '@/server/features/catalogue/schedule';
import {
  isListed,
  perCatalogue,
  readCatalogue,
  type Catalogue,
} from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';

const byName = new Intl.Collator('en');

const groupsOf = perCatalogue((catalogue) => {
  const wineries = [...catalogue.wineries.values()].filter((row) => isListed(catalogue, row));
  const clips = [...catalogue.clips.values()].filter((row) => isListed(catalogue, row));
  const ofWineries = clips.filter(({ wineryId }) => wineryId !== null);
  return {
    wineriesByRegion: groupBy(wineries, ({ regionId }) => regionId),
    clipsByRegion: groupBy(clips, ({ regionId }) => regionId),
    clipsByWinery: groupBy(ofWineries, ({ wineryId }) => String(wineryId)),
  };
});

export type Listing = Awaited<ReturnType<typeof readListing>>;

/** The catalogue as travellers see it, with the roads that reach it. */
export async function readListing(ctx: Context) {
  const catalogue = await readCatalogue(ctx);
  return { catalogue, ...groupsOf(catalogue), roads: await roadCoverage(ctx), now: ctx.now() };
}

export const regionRecord = weakMemo((row: RegionRow): RegionRecord => ({
  ...row,
  bounds: lightOutline(row.bounds),
  listed: row.status === 'published',
}));

export function regionTally(listing: Listing, regionId: string): RegionTally {
  const wineries = listing.wineriesByRegion.get(regionId) ?? [];
  const clips = listing.clipsByRegion.get(regionId) ?? [];
  return {
    wineryCount: wineries.length,
    narratedCount: wineries.filter(({ id }) => listing.clipsByWinery.has(id)).length,
    routableCount: wineries.filter(({ id }) => listing.roads.routable.has(id)).length,
    audioMinutes: Math.ceil(clips.reduce((total, clip) => total + clip.durationS, 0) / 60),
    roads: listing.roads.regions.get(regionId) ?? 'none',
  };
}

export function listedRegions(listing: Listing): Region[] {
  return [...listing.catalogue.regions.values()]
    .filter(({ status }) => status === 'published')
    .sort((a, b) => byName.compare(a.name, b.name))
    .map((row) => ({ ...regionRecord(row), ...regionTally(listing, row.id) }));
}

export function listedWineries({ catalogue, wineriesByRegion }: Listing, regionId: string) {
  const region = catalogue.regions.get(regionId);
  found(region?.status === 'published' ? region : undefined, 'Region');
  return (wineriesByRegion.get(regionId) ?? []).toSorted((a, b) => byName.compare(a.name, b.name));
}

/** Archived wineries can still be looked up; drafts, and all in a draft region, cannot. */
export function isReleased(catalogue: Catalogue, winery: WineryRow): boolean {
  return winery.status !== 'draft' && catalogue.regions.get(winery.regionId)?.status !== 'draft';
}

export function releasedWinery(catalogue: Catalogue, id: string): WineryRow {
  const row = catalogue.wineries.get(id);
  return found(row && isReleased(catalogue, row) ? row : undefined, 'Winery');
}

export function describeWinery(listing: Listing, row: WineryRow): Winery {
  const { country } = found(listing.catalogue.regions.get(row.regionId), 'Region');
  return {
    ...row,
    schedule: scheduleFor(row.hours, country, listing.now),
    listed: isListed(listing.catalogue, row),
    routable: listing.roads.routable.has(row.id),
    narrated: listing.clipsByWinery.has(row.id),
  };
}
