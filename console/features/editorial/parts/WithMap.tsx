import { Grid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

/** Fields on the left and the map on the right, or below on a narrow screen. */
export function WithMap({ map, children }: { map: ReactNode; children: ReactNode }) {
  return (
    <Grid gap="xl">
      <Grid.Col span={{ base: 12, md: 5 }}>
        <Stack gap="sm">{children}</Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 7 }}>{map}</Grid.Col>
    </Grid>
  );
}
