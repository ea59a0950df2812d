import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

import { t } from '@/console/i18n';

type PageProps = { title: string; intro?: string; actions?: ReactNode; children: ReactNode };

export function Page({ title, intro, actions, children }: PageProps) {
  useDocumentTitle(`${title} · ${t('shell.title')}`);
  return (
    <Stack gap="lg" maw={1240}>
      <Group justify="space-between" align="start">
        <div>
          <Title order={1} size="h2" c="brand">
            {title}
          </Title>
          {intro && <Text c="dimmed">{intro}</Text>}
        </div>
        <Group className="screen-only">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}

/** What a list shows when it has no rows. */
export function Empty({ title, message }: { title: string; message?: string }) {
  return (
    <Stack align="center" gap={4} py="xl">
      <Title order={2} size="h4">
        {title}
      </Title>
      {message && (
        <Text c="dimmed" ta="center">
          {message}
        </Text>
      )}
    </Stack>
  );
}
