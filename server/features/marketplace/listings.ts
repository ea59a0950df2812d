import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { Listing, ListingForm, Operator } from '@/core/api/marketplaceStaff';
import { groupBy } from '@/core/collections';
import { metresBetween } from '@/core/geo/distance';
import { boxOfOutline, centreOf } from '@/core/maps/box';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { onlyRow } from '@/server/db/database';
import type { RegionRow } from '@/server/db/schema/catalogue';
import { guidedTours, type GuidedTourRow } from '@/server/db/schema/marketplace';
import { isListed, readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { signedLink } from '@/server/features/files/links';
import { cleanPhoto } from '@/server/features/files/photos';
import { lockTour, planDepartures } from '@/server/features/marketplace/timetable';

const MAX_LISTINGS = 30;

function toListing(ctx: Context, tour: GuidedTourRow): Listing {
  return { ...tour, photoUrl: tour.photoKey && signedLink(ctx, tour.photoKey) };
}

export async function readListings(ctx: Context, operatorId: string): Promise<Listing[]> {
  const tours = await ctx.db
    .select()
    .from(guidedTours)
    .where(eq(guidedTours.operatorId, operatorId))
    .orderBy(guidedTours.title);
  return tours.map((tour) => toListing(ctx, tour));
}

export async function storeListing(
  ctx: Context,
  { id: operatorId, country, timeZone }: Pick<Operator, 'id' | 'country' | 'timeZone'>,
  id: string,
  form: ListingForm,
): Promise<Listing> {
  const catalogue = await readCatalogue(ctx);
  return ctx.db.transaction(async (tx) => {
    const isOwn = eq(guidedTours.operatorId, operatorId);
    const earlier = await lockTour(tx, id);
    const [saved] = await tx
      .insert(guidedTours)
      .values({ ...form, id, operatorId })
      .onConflictDoUpdate({ target: guidedTours.id, set: form, setWhere: isOwn })
      .returning();
    const tour = found(saved, 'Guided tour');
    // A stop that was archived after it was chosen must not block other edits.
    const unknown = form.stopIds.find(
      (stop) => !earlier?.stopIds.includes(stop) && !isVisitable(catalogue, country, stop),
    );
    if (unknown) {
      throw new Refusal(400, 'unknownWinery', `${unknown} is not a listed winery in ${country}`);
    }
    if ((await tx.$count(guidedTours, isOwn)) > MAX_LISTINGS) {
      throw new Refusal(409, 'tooManyListings', `An operator has at most ${MAX_LISTINGS} listings`);
    }
    await planDepartures(tx, tour, {
      timeZone,
      now: ctx.now(),
      earlierCapacity: earlier?.capacity,
    });
    return toListing(ctx, tour);
  });
}

/** The earlier photo is left to the sweep, so that links to it go on working. */
export async function replacePhoto(
  ctx: Context,
  operatorId: string,
  id: string,
  bytes: Buffer,
): Promise<Listing> {
  const isOwn = and(eq(guidedTours.id, id), eq(guidedTours.operatorId, operatorId));
  const [tour] = await ctx.db.select().from(guidedTours).where(isOwn);
  found(tour, 'Guided tour');
  const photoKey = `listings/${randomUUID()}.jpg`;
  await ctx.media.put(photoKey, await cleanPhoto(bytes));
  const saved = await ctx.db.update(guidedTours).set({ photoKey }).where(isOwn).returning();
  return toListing(ctx, onlyRow(saved));
}

/** The wineries that a tour may visit: those of the operator's country, nearest regions first. */
export async function readStopChoices(ctx: Context, { regionId, country }: Operator) {
  const catalogue = await readCatalogue(ctx);
  const middleOf = ({ bounds }: RegionRow) => centreOf(boxOfOutline(bounds));
  const home = middleOf(found(catalogue.regions.get(regionId), 'Region'));
  const regions = [...catalogue.regions.values()]
    .filter((region) => region.country === country)
    .map((region) => ({
      region,
      awayM: region.id === regionId ? -1 : metresBetween(home, middleOf(region)),
    }))
    .sort((a, b) => a.awayM - b.awayM);
  const byRegion = groupBy(
    [...catalogue.wineries.values()].filter((winery) => isVisitable(catalogue, country, winery.id)),
    (winery) => winery.regionId,
  );
  return regions.flatMap(({ region }) =>
    (byRegion.get(region.id) ?? [])
      .sort((a, b) => a.name.localeCompare(b.name))
      .map(({ id, name }) => ({ id, name, regionId: region.id, regionName: region.name })),
  );
}

function isVisitable(catalogue: Catalogue, country: string, wineryId: string): boolean {
  const winery = catalogue.wineries.get(wineryId);
  if (!winery || !isListed(catalogue, winery)) return false;
  return catalogue.regions.get(winery.regionId)?.country === country;
}
