import dayjs from 'dayjs';
import { useMemo, useState } from 'react';

import { getAdvancedHeatmap } from '@/core/api/atlas';
import { useRead } from '@/hooks/useApi';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useUser } from '@/hooks/useUser';

export const HEAT_PERIODS = ['all', 'days30', 'thisYear', 'lastYear'] as const;

const SHADE = { least: 0.05, range: 0.2 };

type HeatPeriod = (typeof HEAT_PERIODS)[number];

export type AdvancedHeatmap = ReturnType<typeof useAdvancedHeatmap>;

/** A member's heatmap for a chosen period, with each region's outline shaded by its density. */
export function useAdvancedHeatmap(isShown: boolean) {
  const isMember = useUser().membership === 'member';
  const { regionById } = useCatalogue();
  const [period, setPeriod] = useState<HeatPeriod>('all');
  const enabled = isMember && isShown;
  const read = useRead(
    getAdvancedHeatmap,
    { query: daysOf(period) },
    { enabled, keepPrevious: true },
  );
  const data = enabled ? read.data : undefined;
  const areas = useMemo(
    () =>
      data?.regions.flatMap(({ regionId: id, density }) => {
        const outline = regionById.get(id)?.bounds;
        return outline
          ? [{ id, outline, tone: 'brand' as const, strength: SHADE.least + SHADE.range * density }]
          : [];
      }),
    [data, regionById],
  );
  return { isMember, period, setPeriod, data, areas, error: read.error };
}

function daysOf(period: HeatPeriod): { from?: string; to?: string } {
  const year = dayjs().year();
  return {
    all: {},
    days30: { from: dayjs().subtract(30, 'day').format('YYYY-MM-DD') },
    thisYear: { from: `${year}-01-01` },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  }[period];
}
