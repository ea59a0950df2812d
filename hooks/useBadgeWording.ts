import { useTranslation } from 'react-i18next';

import type { Badge } from '@/core/api/badges';
import { useCatalogue } from '@/hooks/useCatalogue';

/** Says what a badge asks for. It comes from the rule, so the two cannot disagree. */
export function useBadgeWording(): (badge: Badge) => string {
  const { t } = useTranslation();
  const { regionById } = useCatalogue();
  return ({ ruleType, threshold: count, regionId }) => {
    if (!regionId) return t(`atlas.badges.rules.${ruleType}`, { count });
    const region = regionById.get(regionId)?.name ?? t('atlas.badges.unnamedRegion');
    return ruleType === 'regionComplete'
      ? t('atlas.badges.rules.completeNamed', { region })
      : t('atlas.badges.rules.visitCountIn', { count, region });
  };
}
