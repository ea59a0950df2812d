import { eq } from 'drizzle-orm';

import type { ListingForm } from '@/core/api/marketplaceStaff';
import { groupBy } from '@/core/collections';
import { metresBetween } from '@/core/geo/distance';
import { usualCurrency } from '@/core/marketplace/money';
import type { Context } from '@/server/context';
import type { RegionRow, WineryRow } from '@/server/db/schema/catalogue';
import { guidedTours, operators } from '@/server/db/schema/marketplace';
import { sampleContact } from '@/server/features/accounts/staff';
import { ensureUser } from '@/server/features/accounts/users';
import { isListed, readCatalogue } from '@/server/features/catalogue/snapshot';
import { storeListing } from '@/server/features/marketplace/listings';
import { roadCoverage } from '@/server/features/roads/coverage';
import { sampleId } from '@/server/sampleId';

/** The sample operator account runs this region's van tours. */
const HOME_REGION_ID = 'nz-marlborough';
const RAND_PER_DOLLAR = 10;
const NOTICE = 'This is a made-up tour for trying the app: nobody will meet you.';

const on = (weekdays: number[], ...times: string[]) =>
  weekdays.flatMap((weekday) => times.map((time) => ({ weekday, time })));
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

type SampleTour = Pick<
  ListingForm,
  'title' | 'description' | 'priceMinor' | 'capacity' | 'durationMin' | 'included' | 'weekly'
> & { firstStop: number; stopCount: number };

const BUSINESSES: { key: string; name: string; tours: SampleTour[] }[] = [
  {
    key: 'vans',
    name: 'Make-Believe Vans',
    tours: [
      {
        title: 'Cellar Door Half Day',
        description: 'Four cellar doors in a small van, with a guide who does all the driving.',
        priceMinor: 9500,
        capacity: 12,
        durationMin: 240,
        included: ['Driver and guide', 'Tasting fees', 'Water and snacks'],
        weekly: on(EVERY_DAY, '10:00', '14:00'),
        firstStop: 0,
        stopCount: 4,
      },
      {
        title: 'Long Lunch Among the Vines',
        description: 'An unhurried day: three tastings, a long lunch, then two more.',
        priceMinor: 21_500,
        capacity: 10,
        durationMin: 420,
        included: ['Driver and guide', 'Tasting fees', 'Two-course lunch', 'Hotel drop-off'],
        weekly: on([0, 3, 5, 6], '09:30'),
        firstStop: 2,
        stopCount: 5,
      },
    ],
  },
  {
    key: 'wagons',
    name: 'Imaginary Wagon Co.',
    tours: [
      {
        title: 'Golden Hour Wagon Ride',
        description: 'Two neighbouring cellar doors at walking pace, as the light turns.',
        priceMinor: 6000,
        capacity: 8,
        durationMin: 120,
        included: ['Wagon and driver', 'Cheese board'],
        weekly: on([0, 2, 4, 5, 6], '16:00'),
        firstStop: 5,
        stopCount: 2,
      },
    ],
  },
];

/** Adds what is missing, so changes made in the console survive a restart. */
export async function seedSampleOperators(ctx: Context): Promise<void> {
  const catalogue = await readCatalogue(ctx);
  const { routable } = await roadCoverage(ctx);
  const stopsByRegion = groupBy(
    [...catalogue.wineries.values()].filter(
      (winery) => routable.has(winery.id) && isListed(catalogue, winery),
    ),
    ({ regionId }) => regionId,
  );
  const known = await ctx.db.select({ id: guidedTours.id }).from(guidedTours);
  const knownIds = new Set(known.map(({ id }) => id));

  for (const region of catalogue.regions.values()) {
    const stops = stopsByRegion.get(region.id) ?? [];
    if (stops.length < 2) continue;
    const central = nearestFirst(stops);
    for (const { key, name, tours } of BUSINESSES) {
      const id = sampleId(region.id, key);
      const tourId = ({ title }: SampleTour) => sampleId(id, title);
      const missing = tours.filter((tour) => !knownIds.has(tourId(tour)));
      if (missing.length === 0) continue;
      await addOperator(ctx, { id, key, name, region });
      for (const tour of missing) {
        await storeListing(ctx, { ...region, id }, tourId(tour), toForm(tour, region, central));
      }
    }
  }
}

async function addOperator(
  ctx: Context,
  { id, key, name, region }: { id: string; key: string; name: string; region: RegionRow },
): Promise<void> {
  const isHome = region.id === HOME_REGION_ID && key === 'vans';
  const contact = isHome ? sampleContact('operator') : `${key}.${region.id}@demo.example`;
  const userId = await ensureUser(ctx, contact, {
    role: 'operator',
    displayName: 'Sample operator',
    leaderboardVisible: false,
  });
  const hasBusiness = (await ctx.db.$count(operators, eq(operators.userId, userId))) > 0;
  await ctx.db
    .insert(operators)
    .values({
      id,
      userId: hasBusiness ? null : userId,
      regionId: region.id,
      name: `${name} (sample)`,
      about: `A fictional business in ${region.name}, here so that you can try booking and paying.`,
      phone: '+1 202 555 0100',
      vetted: true,
    })
    .onConflictDoNothing();
}

function toForm(
  { firstStop, stopCount, ...tour }: SampleTour,
  region: RegionRow,
  wineries: WineryRow[],
): ListingForm {
  const currency = usualCurrency(region.country);
  const from = Math.max(0, Math.min(firstStop, wineries.length - stopCount));
  return {
    ...tour,
    description: `${tour.description} ${NOTICE}`,
    priceMinor: tour.priceMinor * (currency === 'ZAR' ? RAND_PER_DOLLAR : 1),
    currency,
    stopIds: wineries
      .slice(from, from + stopCount)
      .sort((a, b) => a.lng - b.lng)
      .map(({ id }) => id),
    meetingPoint: `The clock tower, 1 Example Street, ${region.name}`,
    cutoffHours: 2,
    blackoutDates: [],
    published: true,
  };
}

/** From the middle of the group outwards, so that a sample tour's stops lie close together. */
function nearestFirst(wineries: WineryRow[]): WineryRow[] {
  const mean = (axis: 'lat' | 'lng') =>
    wineries.reduce((sum, winery) => sum + winery[axis], 0) / wineries.length;
  const middle = { lat: mean('lat'), lng: mean('lng') };
  return wineries.toSorted((a, b) => metresBetween(a, middle) - metresBetween(b, middle));
}
