import { Refusal } from '@/core/refusal';
import { MAX_ROAD_GAP_M, type TourMode } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { WineryRow } from '@/server/db/schema/catalogue';
import { isListed, readCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';
import { currentNetwork } from '@/server/features/roads/service';
import { PLATFORM_PROBLEM } from '@/server/routing/binaries';
import type { RoadNetwork } from '@/server/routing/network';
import { pinOf } from '@/server/routing/pins';

/** A tour that is already under way keeps its archived stops. */
export function findStop(catalogue: Catalogue, wineryId: string, isUnderWay = false): WineryRow {
  const winery = catalogue.wineries.get(wineryId);
  if (!winery || winery.status === 'draft') {
    throw new Refusal(404, 'stopNotListed', 'One of these stops is not in the catalogue', {
      wineryId,
    });
  }
  if (!isUnderWay && !isListed(catalogue, winery)) {
    throw new Refusal(422, 'stopNotListed', `${winery.name} is no longer listed`, { wineryId });
  }
  return winery;
}

/** The roads that reach all these stops, or a refusal that names the first that they miss. */
export async function roadsFor(ctx: Context, stops: WineryRow[]) {
  if (PLATFORM_PROBLEM) throw new Refusal(422, 'routingUnavailable', PLATFORM_PROBLEM);
  const network = currentNetwork(ctx);
  const nearest = (await network?.nearestRoads(stops)) ?? [];
  const stranded = stops.find((_, at) => !nearest[at]);
  if (stranded) throw await whyStranded(ctx, stranded);
  if (!network) throw new Refusal(422, 'regionHasNoRoads', 'There are no roads here yet');
  const isSimplified = nearest.some((road) => road?.kind === 'simplified');
  return { network, roads: isSimplified ? ('simplified' as const) : ('full' as const) };
}

export async function whyNoLeg(
  network: RoadNetwork,
  mode: TourMode,
  from: WineryRow,
  to: WineryRow,
) {
  const roads = await network.router.ask('nearestRoads', mode, [from, to].map(pinOf));
  const stranded = [from, to].find((_, at) => !roads[at]);
  if (stranded) return offRoad(stranded, mode);
  const way = mode === 'bike' ? 'way to cycle' : 'road';
  return new Refusal(422, 'noRoute', `There is no ${way} from ${from.name} to ${to.name}`, {
    wineryId: to.id,
    fromId: from.id,
  });
}

async function whyStranded(ctx: Context, stop: WineryRow): Promise<Refusal> {
  const { regionId } = stop;
  if ((await roadCoverage(ctx)).regions.get(regionId) !== 'none') return offRoad(stop, 'drive');
  const region = (await readCatalogue(ctx)).regions.get(regionId);
  return new Refusal(
    422,
    'regionHasNoRoads',
    `${region?.name} has no road map yet, so ${stop.name} cannot be on a tour`,
    { wineryId: stop.id, regionId },
  );
}

function offRoad({ id, name }: WineryRow, mode: TourMode): Refusal {
  const road = mode === 'bike' ? 'road for bikes' : 'road';
  const message = `There is no ${road} within ${MAX_ROAD_GAP_M / 1000} km of ${name}`;
  return new Refusal(422, 'stopOffRoad', message, { wineryId: id });
}
