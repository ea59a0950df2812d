import { and, arrayOverlaps, count, eq, sql, type SQL } from 'drizzle-orm';

import type { Departure, GuidedTour, TourMatch } from '@/core/api/marketplace';
import { found } from '@/core/refusal';
import { HOUR_MS } from '@/core/time/zones';
import type { Context } from '@/server/context';
import type { RegionRow } from '@/server/db/schema/catalogue';
import { departures, guidedTours, operators } from '@/server/db/schema/marketplace';
import { seatsLeft } from '@/server/features/bookings/seats';
import { readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { signedLink } from '@/server/features/files/links';
import { processorFor } from '@/server/payments/processors';

// What travellers are offered.

const MAX_MATCHES = 3;

export const isOnMarket = sql`${guidedTours.published} and ${operators.vetted}`;

/** The region, provided that it is published and a card processor serves its country. */
export function sellingRegion(
  ctx: Context,
  { regions }: Catalogue,
  regionId: string,
): RegionRow | undefined {
  const region = regions.get(regionId);
  return region?.status === 'published' && processorFor(ctx, region.country) ? region : undefined;
}

type PackedDeparture = [id: string, date: string, startsAtMs: number, seatsLeft: number];

/** As one JSON value a tour: the drivers read that many times faster than a row a departure. */
function departuresOnSale(now: string): SQL<PackedDeparture[] | null> {
  const { id, date, startsAt, guidedTourId, status } = departures;
  const startsAtMs = sql`(date_part('epoch', ${startsAt}) * 1000)::bigint`;
  return sql`(
    select json_agg(json_build_array(${id}, ${date}, ${startsAtMs}, ${seatsLeft(now)}) order by ${startsAt})
    from ${departures}
    where ${guidedTourId} = ${guidedTours.id} and ${status} = 'scheduled'
      and ${startsAt} > ${now}::timestamptz + make_interval(hours => ${guidedTours.cutoffHours})
  )`;
}

async function readOffers(ctx: Context, which: SQL): Promise<GuidedTour[]> {
  const catalogue = await readCatalogue(ctx);
  const rows = await ctx.db
    .select({ tour: guidedTours, operator: operators, packed: departuresOnSale(ctx.now()) })
    .from(guidedTours)
    .innerJoin(operators, eq(operators.id, guidedTours.operatorId))
    .where(and(which, isOnMarket))
    .orderBy(operators.name, guidedTours.title);

  return rows.flatMap(({ tour, operator, packed }) => {
    const region = sellingRegion(ctx, catalogue, operator.regionId);
    if (!region) return [];
    const unpack = ([id, date, startsAtMs, left]: PackedDeparture): Departure => ({
      id,
      date,
      startsAt: new Date(startsAtMs).toISOString(),
      salesCloseAt: new Date(startsAtMs - tour.cutoffHours * HOUR_MS).toISOString(),
      seatsLeft: left,
    });
    return {
      ...tour,
      operator,
      timeZone: region.timeZone,
      photoUrl: tour.photoKey && signedLink(ctx, tour.photoKey),
      rating: tour.ratingCount > 0 ? tour.ratingSum / tour.ratingCount : null,
      departures: packed?.map(unpack) ?? [],
    };
  });
}

export async function readRegionOffers(ctx: Context, regionId: string): Promise<GuidedTour[]> {
  const region = (await readCatalogue(ctx)).regions.get(regionId);
  found(region?.status === 'published' ? region : undefined, 'Region');
  return readOffers(ctx, eq(operators.regionId, regionId));
}

export async function readOffer(ctx: Context, id: string): Promise<GuidedTour> {
  const [offer] = await readOffers(ctx, eq(guidedTours.id, id));
  return found(offer, 'Guided tour');
}

export async function readMatches(ctx: Context, stopIds: string[]): Promise<TourMatch[]> {
  const offers = await readOffers(ctx, arrayOverlaps(guidedTours.stopIds, stopIds));
  return offers
    .flatMap((offer) => {
      const departure = offer.departures.find((each) => each.seatsLeft > 0);
      const sharedStops = offer.stopIds.filter((id) => stopIds.includes(id)).length;
      return departure ? { ...offer, guidedTourId: offer.id, sharedStops, departure } : [];
    })
    .sort(
      (a, b) =>
        b.sharedStops - a.sharedStops || a.departure.startsAt.localeCompare(b.departure.startsAt),
    )
    .slice(0, MAX_MATCHES);
}

export async function readGuidedRegions(ctx: Context) {
  const catalogue = await readCatalogue(ctx);
  const rows = await ctx.db
    .select({ id: operators.regionId, tourCount: count() })
    .from(guidedTours)
    .innerJoin(operators, eq(operators.id, guidedTours.operatorId))
    .where(isOnMarket)
    .groupBy(operators.regionId);
  return rows
    .flatMap((row) => {
      const region = sellingRegion(ctx, catalogue, row.id);
      return region ? { ...row, name: region.name } : [];
    })
    .sort((a, b) => b.tourCount - a.tourCount || a.name.localeCompare(b.name));
}
