import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Listing, ListingForm, Operator } from '@/core/api/marketplaceStaff';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { guidedTours, type GuidedTourRow } from '@/server/db/schema/marketplace';
import { isListed, readCatalogue } from '@/server/features/catalogue/snapshot';
import { signedLink } from '@/server/features/files/links';
import { cleanPhoto } from '@/server/features/files/photos';
import { lockTour, planDepartures } from '@/server/features/marketplace/departures';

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
  function isVisitable(wineryId: string): boolean {
    const winery = catalogue.wineries.get(wineryId);
    if (!winery || !isListed(catalogue, winery)) return false;
    return catalogue.regions.get(winery.regionId)?.country === country;
  }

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
      (stop) => !earlier?.stopIds.includes(stop) && !isVisitable(stop),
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

export async function replacePhoto(
  ctx: Context,
  operatorId: string,
  id: string,
  bytes: Buffer,
): Promise<Listing> {
  const photoKey = `listings/${randomUUID()}.jpg`;
  await ctx.media.put(photoKey, await cleanPhoto(bytes));
  const earlier = await ctx.db.transaction(async (tx) => {
    const tour = await lockTour(tx, id);
    if (tour?.operatorId !== operatorId) return undefined;
    await tx.update(guidedTours).set({ photoKey }).where(eq(guidedTours.id, id));
    return tour;
  });
  const unusedKey = earlier ? earlier.photoKey : photoKey;
  if (unusedKey) await ctx.media.remove(unusedKey);
  return toListing(ctx, { ...found(earlier, 'Guided tour'), photoKey });
}
