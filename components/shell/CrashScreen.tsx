import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warning"
      title={t('common.failure.crashTitle')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
