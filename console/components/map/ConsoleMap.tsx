import { Box, Skeleton } from '@mantine/core';
import { lazy, Suspense } from 'react';

import type { ConsoleMapProps } from '@/console/components/map/mapTypes';
import { palette } from '@/core/look/palette';

// MapLibre is larger than the rest of the console together.
const LoadedMap = lazy(() => import('@/console/components/map/LoadedMap'));

export function ConsoleMap({ height = 420, ...props }: ConsoleMapProps) {
  return (
    <Box
      h={height}
      bdrs="lg"
      bd={`1px solid ${palette.hairline}`}
      style={{ overflow: 'hidden', isolation: 'isolate' }}
    >
      <Suspense fallback={<Skeleton height={height} />}>
        <LoadedMap {...props} />
      </Suspense>
    </Box>
  );
}
