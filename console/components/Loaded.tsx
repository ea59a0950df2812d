import { Alert, Button, Group, Skeleton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '@/console/api';

type LoadedProps<Data> = {
  read: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** A skeleton while loading. A failure shows with a retry, above whatever was loaded before. */
export function Loaded<Data>({ read: { data, error, refetch }, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (data === undefined && !error) return <Loading />;
  return (
    <>
      {Boolean(error) && (
        <Alert color="danger">
          <Group justify="space-between">
            {describeFailure(error)}
            <Button size="xs" onClick={refetch}>
              {t('shell.retry')}
            </Button>
          </Group>
        </Alert>
      )}
      {data !== undefined && children(data)}
    </>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return <Skeleton role="progressbar" aria-label={t('shell.loading')} height={240} radius="lg" />;
}
