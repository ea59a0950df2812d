import { z } from 'zod';

import { badgeSchema } from '@/core/api/badges';
import { endpoint } from '@/core/api/endpoint';
import { byCatalogueId, catalogueId, listOf, requiredText } from '@/core/api/fields';
import { BADGE_RULES, BADGE_TIERS, REGIONAL_BADGE_RULES } from '@/core/badges/terms';

export const badgeForm = z
  .object({
    name: requiredText(40, 'Enter a name'),
    ruleType: z.enum(BADGE_RULES),
    /** Wineries, regions, countries or completed regions, by `ruleType`. */
    threshold: z.number().int().min(1, 'Use 1 or more').max(10_000),
    regionId: catalogueId.nullable().default(null),
    tier: z.enum(BADGE_TIERS).default('bronze'),
    /** Nobody earns a retired badge, and those who hold it keep it. */
    retired: z.boolean().default(false),
  })
  .refine(({ ruleType, regionId }) => !regionId || REGIONAL_BADGE_RULES.includes(ruleType), {
    path: ['regionId'],
    message: 'This rule counts across regions',
  })
  .refine(
    (badge) => badge.ruleType !== 'regionComplete' || !badge.regionId || badge.threshold === 1,
    {
      path: ['threshold'],
      message: 'A named region is completed once: use 1',
    },
  );

const staffBadge = badgeSchema.extend({ retired: z.boolean() });

export type StaffBadge = z.infer<typeof staffBadge>;

export const listStaffBadges = endpoint({
  method: 'GET',
  path: '/staff/badges',
  summary: 'Every badge, retired ones too, with how many travellers hold it',
  access: ['editor', 'administrator'],
  answer: listOf(staffBadge.extend({ holders: z.number() })),
});

export const saveBadge = endpoint({
  method: 'PUT',
  path: '/staff/badges/:id',
  summary: 'Create or change a badge. It applies to past visits, and is taken from nobody',
  access: ['editor', 'administrator'],
  params: byCatalogueId,
  body: badgeForm,
  answer: staffBadge,
});
