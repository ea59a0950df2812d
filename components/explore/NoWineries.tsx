import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCatalogue } from '@/hooks/useCatalogue';
import { clearFilters, useCatalogueView } from '@/stores/catalogueView';

export function NoWineries() {
  const { t } = useTranslation();
  const { openNow } = useCatalogueView();
  if (useCatalogue().wineries.length === 0) {
    return (
      <EmptyState
        icon="wine"
        title={t('explore.empty.title')}
        message={t('explore.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('explore.noMatches.title')}
      message={t(openNow ? 'explore.noMatches.openNow' : 'explore.noMatches.message')}
      action={{ label: t('explore.filters.clear'), onPress: () => clearFilters() }}
    />
  );
}
