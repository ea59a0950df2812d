import { z } from 'zod';

import { instant } from '@/core/api/fields';
import { BADGE_RULES, BADGE_TIERS } from '@/core/badges/terms';

export const badgeSchema = z.object({
  id: z.string(),
  name: z.string(),
  ruleType: z.enum(BADGE_RULES),
  threshold: z.number(),
  regionId: z.string().nullable(),
  /** The metal that the medal is drawn in. */
  tier: z.enum(BADGE_TIERS),
});

export const earnedBadge = badgeSchema.extend({ earnedAt: instant });

export type Badge = z.infer<typeof badgeSchema>;
export type EarnedBadge = z.infer<typeof earnedBadge>;
