import type { RegionReach } from '@/core/api/roadsStaff';
import type { Context } from '@/server/context';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';

export async function readReach(ctx: Context): Promise<RegionReach[]> {
  const { regions, wineries } = await readCatalogue(ctx);
  const coverage = await roadCoverage(ctx);
  const reach = new Map<string, RegionReach>();
  for (const region of regions.values()) {
    if (region.status === 'archived') continue;
    const roads = coverage.regions.get(region.id) ?? 'none';
    reach.set(region.id, { ...region, roads, wineryCount: 0, unreached: [] });
  }
  for (const winery of wineries.values()) {
    const region = reach.get(winery.regionId);
    if (!region || winery.status === 'archived') continue;
    region.wineryCount++;
    if (!coverage.routable.has(winery.id)) region.unreached.push(winery);
  }
  return [...reach.values()].sort((a, b) => a.name.localeCompare(b.name));
}
