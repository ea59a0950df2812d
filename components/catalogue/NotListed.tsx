import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CatalogueLoaded } from '@/components/catalogue/CatalogueLoaded';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** The page of a record that this phone does not have: not yet, or not at all. */
export function NotListed({ kind }: { kind: 'winery' | 'region' }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`explore.${kind}.title`)}>
      <CatalogueLoaded>
        <EmptyState
          icon="search"
          title={t(`explore.${kind}.missingTitle`)}
          message={t('common.failure.noPage')}
          action={{ label: t('common.failure.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </CatalogueLoaded>
    </Screen>
  );
}
