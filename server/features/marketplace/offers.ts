import { and, arrayOverlaps, count, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Departure, GuidedTour, TourMatch } from '@/core/api/marketplace';
import { salesCloseAt } from '@/core/marketplace/schedule';
import { found } from '@/core/refusal';
import { HOUR_MS } from '@/core/time/zones';
import type { Context } from '@/server/context';
import type { RegionRow } from '@/server/db/schema/catalogue';
import { departures, guidedTours, operators } from '@/server/db/schema/marketplace';
import { seatsLeft, seatsOffered, seatsTakenOnTour } from '@/server/features/bookings/seats';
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

type PackedDeparture = [id: string, date: string, startsAtMs: number, seatsOffered: number];

/** A departure of the enclosing query's tour that can still be booked, if it has room. */
const isOnSale = (now: string) => sql`
  ${departures.guidedTourId} = ${guidedTours.id} and ${departures.status} = 'scheduled'
  and ${departures.startsAt} > ${now}::timestamptz + make_interval(hours => ${guidedTours.cutoffHours})`;

/** As one JSON value a tour: the drivers read that many times faster than a row a departure. */
function departuresOnSale(now: string): SQL<PackedDeparture[] | null> {
  const { id, date, startsAt } = departures;
  const startsAtMs = sql`(date_part('epoch', ${startsAt}) * 1000)::bigint`;
  return sql`(
    select json_agg(json_build_array(${id}, ${date}, ${startsAtMs}, ${seatsOffered}) order by ${startsAt})
    from ${departures} where ${isOnSale(now)}
  )`;
}

async function readOffers(ctx: Context, which: SQL): Promise<GuidedTour[]> {
  const catalogue = await readCatalogue(ctx);
  const now = ctx.now();
  const rows = await ctx.db
    .select({
      tour: guidedTours,
      operator: operators,
      packed: departuresOnSale(now),
      taken: seatsTakenOnTour(now),
    })
    .from(guidedTours)
    .innerJoin(operators, eq(operators.id, guidedTours.operatorId))
    .where(and(which, isOnMarket))
    .orderBy(operators.name, guidedTours.title);

  // Writing instants is most of the work left, and a region's tours tend to share their hours.
  const written = new Map<number, string>();
  function instantOf(ms: number): string {
    const text = written.get(ms) ?? new Date(ms).toISOString();
    written.set(ms, text);
    return text;
  }

  return rows.flatMap(({ tour, operator, packed, taken }) => {
    const region = sellingRegion(ctx, catalogue, operator.regionId);
    if (!region) return [];
    const unpack = ([id, date, startsAtMs, offered]: PackedDeparture): Departure => ({
      id,
      date,
      startsAt: instantOf(startsAtMs),
      salesCloseAt: instantOf(startsAtMs - tour.cutoffHours * HOUR_MS),
      seatsLeft: Math.max(0, offered - (taken?.[id] ?? 0)),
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
  const catalogue = await readCatalogue(ctx);
  const now = ctx.now();
  const { id, date, startsAt } = departures;
  const next = ctx.db
    .select({ id, date, startsAt, seatsLeft: seatsLeft(now).as('seats_left') })
    .from(departures)
    .where(and(isOnSale(now), gt(seatsLeft(now), 0)))
    .orderBy(startsAt)
    .limit(1)
    .as('next');
  const rows = await ctx.db
    .select()
    .from(guidedTours)
    .innerJoin(operators, eq(operators.id, guidedTours.operatorId))
    .crossJoinLateral(next)
    .where(and(arrayOverlaps(guidedTours.stopIds, stopIds), isOnMarket))
    .orderBy(operators.name, guidedTours.title);

  return rows
    .flatMap(({ guided_tours: tour, operators: operator, next: departure }) => {
      const region = sellingRegion(ctx, catalogue, operator.regionId);
      if (!region) return [];
      return {
        ...tour,
        guidedTourId: tour.id,
        timeZone: region.timeZone,
        sharedStops: tour.stopIds.filter((stop) => stopIds.includes(stop)).length,
        departure: {
          ...departure,
          salesCloseAt: salesCloseAt(departure.startsAt, tour.cutoffHours),
        },
      };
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
