import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useCatalogue } from '@/hooks/useCatalogue';

/** The catalogue's one count, and how much of it `matching` is where that is less. */
export function CatalogueCount({ matching }: { matching?: number }) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const total = catalogue.wineries.length;
  const wineries = t('explore.wineryCount', { count: total });
  const regions = t('explore.regionCount', { count: catalogue.regions.length });
  return (
    <Text variant="label" color="textSoft" aria-live="polite">
      {matching === undefined || matching === total
        ? t('explore.coverage', { wineries, regions })
        : t('explore.matches', { count: matching, wineries })}
    </Text>
  );
}
