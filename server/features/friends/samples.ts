import { eq, inArray } from 'drizzle-orm';

import { entryFields } from '@/core/api/journal';
import { DAY_MS, HOUR_MS, isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { checkIns } from '@/server/db/schema/checkIns';
import { friendships } from '@/server/db/schema/friends';
import { ensureUser } from '@/server/features/accounts/users';
import { isListed, readCatalogue } from '@/server/features/catalogue/snapshot';
import { recordCheckIn } from '@/server/features/checkIns/checkIns';
import { pairOf } from '@/server/features/friends/relations';
import { writeEntry } from '@/server/features/journal/entries';
import { sampleId } from '@/server/sampleId';

const DAYS_BETWEEN_TRIPS = 9;
const HOURS_BETWEEN_VISITS = 2;

/** Trips are a region and a number of visits, latest first. The wines are as invented as the people. */
const SAMPLE_TRAVELLERS = [
  {
    username: 'sample_sam',
    displayName: 'Sam Sample',
    trips: { 'nz-marlborough': 4, 'au-yarra-valley': 2, 'us-napa-valley': 1 },
    wine: {
      wineName: 'Imaginary Hills Reserve',
      varietal: 'Sauvignon Blanc',
      vintage: 2024,
      rating: 5,
      note: 'Passionfruit and cut grass. Worth the ride into the wind.',
    },
  },
  {
    username: 'example_edie',
    displayName: 'Edie Example',
    trips: { 'nz-marlborough': 2, 'za-stellenbosch': 3, 'au-yarra-valley': 1 },
    wine: {
      wineName: 'Make-Believe Ridge',
      varietal: 'Pinot Noir',
      vintage: 2021,
      rating: 4,
      note: 'Cherry and a little smoke. One to keep for winter.',
    },
  },
  {
    username: 'demo_dara',
    displayName: 'Dara Demo',
    trips: { 'us-napa-valley': 3, 'nz-marlborough': 3, 'za-stellenbosch': 2 },
    wine: {
      wineName: 'Pretend Creek Old Vines',
      varietal: 'Chenin Blanc',
      vintage: 2023,
      rating: 4,
      note: 'Quince and honey, and quite dry.',
    },
  },
];

const contactOf = ({ username }: { username: string }) => `${username}@demo.example`;

export async function seedSampleTravellers(ctx: Context): Promise<void> {
  for (const [place, { trips, wine, ...profile }] of SAMPLE_TRAVELLERS.entries()) {
    const id = await ensureUser(ctx, contactOf(profile), { ...profile, ageConfirmed: true });
    const latest = isoAfter(ctx.now(), -(place + 1) * HOUR_MS);
    const entry = { ...entryFields.parse(wine), photoKey: null, createdAt: latest };
    const author = { id, shareJournalByDefault: true };
    await writeEntry(ctx, author, { ...entry, id: sampleId(id) }, 'keep');
    const hasTravelled = await ctx.db.$count(checkIns, eq(checkIns.userId, id));
    if (!hasTravelled) await travel(ctx, id, trips, isoAfter(latest, -HOUR_MS / 2), place);
  }
}

/** Gives a newcomer to the demo a feed to look at. */
export async function befriendSamples(ctx: Context, userId: string): Promise<void> {
  const samples = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.contact, SAMPLE_TRAVELLERS.map(contactOf)));
  for (const { id } of samples.filter((sample) => sample.id !== userId)) {
    await ctx.db
      .insert(friendships)
      .values({ ...pairOf(id, userId), status: 'accepted', requestedBy: id })
      .onConflictDoNothing();
  }
}

async function travel(ctx: Context, userId: string, trips: object, until: string, skip: number) {
  const catalogue = await readCatalogue(ctx);
  const visits = Object.entries(trips).flatMap(([regionId, count], trip) =>
    [...catalogue.wineries.values()]
      .filter((winery) => winery.regionId === regionId && isListed(catalogue, winery))
      .slice(skip * 2, skip * 2 + count)
      .map(({ id, lat, lng }, stop) => {
        const ago = trip * DAYS_BETWEEN_TRIPS * DAY_MS + stop * HOURS_BETWEEN_VISITS * HOUR_MS;
        const at = isoAfter(until, -ago);
        return { id: sampleId(userId, id), wineryId: id, at, lat, lng, accuracyM: 10 };
      }),
  );
  for (const visit of visits.toReversed()) await recordCheckIn(ctx, userId, visit);
}
