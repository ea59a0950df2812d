import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NoSuchPage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} left={null}>
      <EmptyState
        icon="map"
        title={t('common.failure.noPageTitle')}
        message={t('common.failure.noPage')}
        action={{ label: t('common.failure.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
