import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { NoAnswer } from '@/core/api/client';
import { describeFailure } from '@/i18n/formats';

/** What `useRead` or `usePages` returned. */
export type Read<Data> = { data: Data | undefined; error: unknown; refetch: () => unknown };

type LoadedProps<Data> = ComponentProps<typeof Skeleton> & {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
};

/** A skeleton while loading, a retry after a failure, and otherwise the children. */
export function Loaded<Data>({
  read: { data, error, refetch },
  children,
  ...skeleton
}: LoadedProps<Data>) {
  if (data !== undefined) return children(data);
  return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton {...skeleton} />;
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOffline = error instanceof NoAnswer && error.reason === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      title={t(isOffline ? 'common.failure.offlineTitle' : 'common.failure.title')}
      message={describeFailure(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
