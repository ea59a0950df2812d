import type { BadgeRule, BadgeTier } from '@/core/badges/terms';
import type { Context } from '@/server/context';
import { badges } from '@/server/db/schema/badges';

const STARTER_SET: [id: string, name: string, BadgeRule, threshold: number, BadgeTier][] = [
  ['first-door', 'First Door', 'visitCount', 1, 'bronze'],
  ['open-road', 'Open Road', 'visitCount', 5, 'bronze'],
  ['vine-rambler', 'Vine Rambler', 'visitCount', 10, 'silver'],
  ['well-travelled', 'Well Travelled', 'visitCount', 25, 'silver'],
  ['hundred-doors', 'Hundred Doors', 'visitCount', 100, 'gold'],
  ['next-valley', 'Next Valley', 'regionCount', 2, 'bronze'],
  ['terroir-seeker', 'Terroir Seeker', 'regionCount', 5, 'silver'],
  ['map-maker', 'Map Maker', 'regionCount', 12, 'gold'],
  ['border-crosser', 'Border Crosser', 'countryCount', 2, 'silver'],
  ['four-corners', 'Four Corners', 'countryCount', 4, 'gold'],
  ['local-legend', 'Local Legend', 'regionComplete', 1, 'silver'],
  ['triple-crown', 'Triple Crown', 'regionComplete', 3, 'gold'],
];

/** Leaves alone what editors have changed or retired. */
export async function addStarterBadges({ db }: Context): Promise<void> {
  await db
    .insert(badges)
    .values(
      STARTER_SET.map(([id, name, ruleType, threshold, tier]) => ({
        id,
        name,
        ruleType,
        threshold,
        tier,
      })),
    )
    .onConflictDoNothing();
}
