import type { Heatmap } from '@/core/api/atlas';
import type { Visit } from '@/server/features/checkIns/visits';

type Period = { from?: string; to?: string };

export function heatmapOf(allVisits: Visit[], { from, to }: Period): Heatmap {
  const visits = allVisits.filter(({ day }) => day >= (from ?? day) && day <= (to ?? day));
  const byRegion = new Map<string, { regionId: string; name: string; checkIns: number }>();
  for (const { regionId, regionName } of visits.map(({ place }) => place)) {
    const checkIns = (byRegion.get(regionId)?.checkIns ?? 0) + 1;
    byRegion.set(regionId, { regionId, name: regionName, checkIns });
  }
  const regions = [...byRegion.values()].sort((a, b) => b.checkIns - a.checkIns);
  const most = regions[0]?.checkIns ?? 1;
  return {
    points: visits,
    regions: regions.map((region) => ({ ...region, density: region.checkIns / most })),
  };
}
