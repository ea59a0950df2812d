import { perServer, type Context } from '@/server/context';
import { isListed, readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { currentNetwork } from '@/server/features/roads/service';
import type { RoadNetwork } from '@/server/routing/network';

export type RoadCoverage = {
  /** Every region. One simplified road to a winery makes its region simplified. */
  regions: ReadonlyMap<string, 'full' | 'simplified' | 'none'>;
  /** Wineries with a road near enough, drafts included. */
  routable: ReadonlySet<string>;
  /** Changes when the roads do. */
  version: string;
};

type Survey = { catalogue: Catalogue; network?: RoadNetwork; coverage: Promise<RoadCoverage> };

const cacheOf = perServer((): { latest?: Survey } => ({}));

/** The same object until the catalogue or the roads change. Call it before a transaction. */
export async function roadCoverage(ctx: Context): Promise<RoadCoverage> {
  const catalogue = await readCatalogue(ctx);
  const network = currentNetwork(ctx);
  const cache = cacheOf(ctx);
  if (cache.latest?.catalogue !== catalogue || cache.latest.network !== network) {
    const isLatest = () => cache.latest?.catalogue === catalogue;
    cache.latest = { catalogue, network, coverage: survey(catalogue, network, isLatest) };
    cache.latest.coverage.catch(() => delete cache.latest);
  }
  return cache.latest.coverage;
}

async function survey(
  catalogue: Catalogue,
  network: RoadNetwork | undefined,
  isLatest: () => boolean,
): Promise<RoadCoverage> {
  const wineries = [...catalogue.wineries.values()].filter(({ status }) => status !== 'archived');
  const roads = (await network?.nearestRoads(wineries)) ?? [];
  const regions = new Map<string, 'full' | 'simplified' | 'none'>(
    [...catalogue.regions.keys()].map((id) => [id, 'none']),
  );
  const routable = new Set<string>();
  for (const [at, winery] of wineries.entries()) {
    const road = roads[at];
    if (!road) continue;
    routable.add(winery.id);
    if (regions.get(winery.regionId) !== 'simplified') regions.set(winery.regionId, road.kind);
  }
  const stops = wineries.filter((row) => routable.has(row.id) && isListed(catalogue, row));
  // Surveys of quick successive edits can finish in any order.
  if (isLatest()) network?.groundwork.followPins(stops);
  return { regions, routable, version: network?.version ?? 'none' };
}
