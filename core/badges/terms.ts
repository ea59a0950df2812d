export const BADGE_RULES = ['visitCount', 'regionCount', 'countryCount', 'regionComplete'] as const;
export const BADGE_TIERS = ['bronze', 'silver', 'gold'] as const;

export type BadgeRule = (typeof BADGE_RULES)[number];
export type BadgeTier = (typeof BADGE_TIERS)[number];

/** The rules that can be narrowed to one region. */
export const REGIONAL_BADGE_RULES: readonly BadgeRule[] = ['visitCount', 'regionComplete'];
