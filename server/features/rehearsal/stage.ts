import { weakMemo } from '@/core/collections';
import { metresBetween } from '@/core/geo/distance';
import { found, Refusal } from '@/core/refusal';
import { chooseApproaches } from '@/core/rehearsal/approaches';
import { triggerOf, triggerRadiusOf } from '@/core/tours/clipPlace';
import { MAX_ROAD_GAP_M, MIN_STOPS, type TourMode } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { ClipRow, WineryRow } from '@/server/db/schema/catalogue';
import { perCatalogue, readCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage, type RoadCoverage } from '@/server/features/roads/coverage';
import { indexClips } from '@/server/features/tours/legClips';
import { roadsFor } from '@/server/features/tours/stops';

export type Pair = { from: WineryRow; to: WineryRow };
export type Stage = Awaited<ReturnType<typeof setStage>>;

/** The router rounds positions, so a road only just outside a radius proves nothing. */
const SLACK_M = 10;

const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);

const currentClips = perCatalogue(({ clips }) => {
  const all = [...clips.values()].filter(({ status }) => status !== 'archived').sort(byId);
  return { all, index: indexClips(all) };
});

const approachesByRegion = weakMemo((_: RoadCoverage) => new Map<string, Pair[]>());

/** A region with its drafts, in an order that every process agrees on. */
export async function setStage(ctx: Context, regionId: string, mode: TourMode) {
  const catalogue = await readCatalogue(ctx);
  const region = found(catalogue.regions.get(regionId), 'Region');
  const coverage = await roadCoverage(ctx);
  const { all, index } = currentClips(catalogue);
  const clips = all.filter((clip) => clip.regionId === regionId);
  const wineries = [...catalogue.wineries.values()]
    .filter((winery) => winery.regionId === regionId && coverage.routable.has(winery.id))
    .sort(byId);
  if (wineries.length < MIN_STOPS) {
    const message = `Roads reach fewer than two wineries in ${region.name}`;
    throw new Refusal(422, 'nothingToRehearse', message);
  }

  const known = approachesByRegion(coverage);
  const roadside = clips.filter(({ kind }) => kind === 'roadside').map(triggerOf);
  const approaches = known.get(regionId) ?? chooseApproaches(wineries, roadside);
  known.set(regionId, approaches);

  return { regionId, mode, clips, index, wineries, approaches, ...(await roadsFor(ctx, wineries)) };
}

/** Leaves out the clips that no leg can reach: their winery is no stop, or no road enters their radius. */
export async function clipsWithinReach({ clips, wineries, network, mode }: Stage) {
  const stopIds = new Set<string | null>(wineries.map(({ id }) => id));
  const arrivals = clips.filter(
    ({ kind, wineryId }) => kind === 'arrival' && stopIds.has(wineryId),
  );
  const roadside = clips.filter(({ kind }) => kind === 'roadside');
  if (roadside.length === 0) return arrivals;

  const places = roadside.map((clip) => ({ ...triggerOf(clip), traveller: {} }));
  const roads = await network.router.ask('nearestRoads', mode, places);
  const isByRoad = (clip: ClipRow, at: number) => {
    const gapM = roads[at] ? metresBetween(triggerOf(clip), roads[at].at) : MAX_ROAD_GAP_M;
    return gapM <= triggerRadiusOf(clip, mode) + SLACK_M;
  };
  return [...arrivals, ...roadside.filter(isByRoad)];
}
