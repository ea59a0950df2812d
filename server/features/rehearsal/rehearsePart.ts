import { setImmediate as yieldToRequests } from 'node:timers/promises';

import type { Finding, RehearsalPart } from '@/core/api/rehearsalStaff';
import { found, Refusal } from '@/core/refusal';
import { chooseApproaches } from '@/core/rehearsal/approaches';
import { rehearse } from '@/core/rehearsal/judge';
import { mergeFindings } from '@/core/rehearsal/report';
import { triggerOf, triggerRadiusOf } from '@/core/tours/clipPlace';
import { MIN_STOPS, type TourMode } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { ClipRow, WineryRow } from '@/server/db/schema/catalogue';
import { perCatalogue, readCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage, type RoadCoverage } from '@/server/features/roads/coverage';
import { indexClips } from '@/server/features/tours/legClips';
import { roadsFor } from '@/server/features/tours/stops';

/** Each call is short and keeps no state, so any process may answer the next. */
const APPROACHES_PER_PART = 40;

type Approaches = { from: WineryRow; to: WineryRow }[];

const stageOf = perCatalogue(({ clips }) => {
  const current = [...clips.values()].filter(({ status }) => status !== 'archived');
  return { clips: current, index: indexClips(current) };
});
const approachesByRegion = new WeakMap<RoadCoverage, Map<string, Approaches>>();

export async function rehearsePart(
  ctx: Context,
  regionId: string,
  mode: TourMode,
  skip: number,
): Promise<RehearsalPart> {
  const catalogue = await readCatalogue(ctx);
  const region = found(catalogue.regions.get(regionId), 'Region');
  const coverage = await roadCoverage(ctx);
  const { index, clips: allClips } = stageOf(catalogue);
  const clips = allClips.filter((clip) => clip.regionId === regionId);
  const wineries = [...catalogue.wineries.values()]
    .filter((winery) => winery.regionId === regionId && coverage.routable.has(winery.id))
    .sort((a, b) => a.id.localeCompare(b.id));
  if (wineries.length < MIN_STOPS) {
    throw new Refusal(
      422,
      'nothingToRehearse',
      `Roads reach fewer than two wineries in ${region.name}`,
    );
  }
  const { network, roads } = await roadsFor(ctx, wineries);
  const approaches = approachesIn(coverage, regionId, wineries, clips);
  const part = approaches.slice(skip, skip + APPROACHES_PER_PART);
  const routed = await Promise.all(part.map(({ from, to }) => network.leg(mode, from, to)));

  const regional = index.about(regionId);
  const findings: Finding[] = [];
  const reached = new Set<string>();
  for (const [at, { from, to }] of part.entries()) {
    const road = routed[at];
    if (!road) continue;
    // A tour shares its regional stories among its legs, so one leg can count on about one.
    const turn = (skip + at) % Math.max(1, regional.length);
    const heard = [
      ...index.along(road.geometry, mode),
      ...index.arrivingAt(to.id),
      ...regional.slice(turn, turn + 1),
    ];
    const leg = { ...road, fromId: from.id, toId: to.id, clipIds: heard.map(({ id }) => id) };
    const outcome = rehearse({ mode, roads, from, to, leg, clips: heard });
    findings.push(...outcome.findings);
    for (const clipId of outcome.reachedClipIds) reached.add(clipId);
    await yieldToRequests();
  }

  const approachesDone = Math.min(approaches.length, skip + APPROACHES_PER_PART);
  return {
    items: mergeFindings(findings),
    clips: clips.map((clip) => ({
      ...clip,
      ...triggerOf(clip),
      radiusM: triggerRadiusOf(clip, mode),
    })),
    reachedClipIds: [...reached],
    approachesDone,
    approachCount: approaches.length,
    nextCursor: approachesDone < approaches.length ? String(approachesDone) : undefined,
  };
}

function approachesIn(
  coverage: RoadCoverage,
  regionId: string,
  wineries: WineryRow[],
  clips: ClipRow[],
) {
  const known = approachesByRegion.get(coverage) ?? new Map<string, Approaches>();
  const roadside = clips.filter(({ kind }) => kind === 'roadside').map(triggerOf);
  const approaches = known.get(regionId) ?? chooseApproaches(wineries, roadside);
  approachesByRegion.set(coverage, known.set(regionId, approaches));
  return approaches;
}
