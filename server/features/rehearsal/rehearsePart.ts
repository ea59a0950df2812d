import { setImmediate as yieldToRequests } from 'node:timers/promises';

import type { Finding, RehearsalPart } from '@/core/api/rehearsalStaff';
import { pairCountOf, pairsFrom } from '@/core/rehearsal/approaches';
import { rehearse } from '@/core/rehearsal/judge';
import { mergeFindings } from '@/core/rehearsal/report';
import { triggerOf, triggerRadiusOf } from '@/core/tours/clipPlace';
import type { TourMode } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { ClipRow, WineryRow } from '@/server/db/schema/catalogue';
import {
  clipsWithinReach,
  setStage,
  type Pair,
  type Stage,
} from '@/server/features/rehearsal/stage';

/** Each call is short and keeps no state, so any process may answer the next. */
const APPROACHES_PER_PART = 40;
const LEGS_SEARCHED_PER_PART = 120;

/** `done` counts the approaches, and then the legs searched. `sought` has been reached by none yet. */
type Progress = { done: number; sought: Set<ClipRow> };

/**
 * First travels the region's approaches. Where those are only a sample, it then tries every leg
 * for as long as a clip is unreached, so that one is called unreachable only when it is.
 */
export async function rehearsePart(
  ctx: Context,
  regionId: string,
  mode: TourMode,
  cursor: string | undefined,
): Promise<RehearsalPart> {
  const stage = await setStage(ctx, regionId, mode);
  const { clips, wineries, approaches } = stage;
  const progress = cursor
    ? readCursor(stage, cursor)
    : { done: 0, sought: new Set(await clipsWithinReach(stage)) };

  const pairs =
    progress.done < approaches.length
      ? approaches.slice(progress.done, progress.done + APPROACHES_PER_PART)
      : pairsFrom(wineries, progress.done - approaches.length, LEGS_SEARCHED_PER_PART);
  const { findings, reached } = await travel(stage, pairs, progress);

  const done = progress.done + pairs.length;
  const sought = new Set([...progress.sought].filter(({ id }) => !reached.has(id)));
  const [legsDone, legCount] = [done - approaches.length, pairCountOf(wineries)];
  const isSearching =
    approaches.length < legCount && sought.size > 0 && legsDone >= 0 && legsDone < legCount;
  return {
    items: mergeFindings(findings),
    clips: clips.map((clip) => ({
      ...clip,
      ...triggerOf(clip),
      radiusM: triggerRadiusOf(clip, mode),
    })),
    reachedClipIds: [...reached],
    approachesDone: Math.min(done, approaches.length),
    approachCount: approaches.length,
    search: isSearching ? { clipCount: sought.size, legsDone, legCount } : undefined,
    nextCursor: legsDone < 0 || isSearching ? writeCursor(stage, { done, sought }) : undefined,
  };
}

async function travel(stage: Stage, pairs: Pair[], { done, sought }: Progress) {
  const { mode, roads, index, network } = stage;
  const isSearch = done >= stage.approaches.length;
  const mayReach = (to: WineryRow) =>
    [...sought].some(({ kind, wineryId }) => kind === 'roadside' || wineryId === to.id);
  const routed = await Promise.all(
    pairs.map(({ from, to }) => (!isSearch || mayReach(to) ? network.leg(mode, from, to) : null)),
  );
  const regional = index.about(stage.regionId);
  const findings: Finding[] = [];
  const reached = new Set<string>();
  const isWanted = (clip: ClipRow) => sought.has(clip) && !reached.has(clip.id);

  for (const [at, { from, to }] of pairs.entries()) {
    const road = routed[at];
    if (!road) continue;
    // A tour shares its regional stories among its legs, so one leg can count on about one.
    const turn = (done + at) % Math.max(1, regional.length);
    const heard = [
      ...index.along(road.geometry, mode),
      ...index.arrivingAt(to.id),
      ...regional.slice(turn, turn + 1),
    ];
    if (isSearch && !heard.some(isWanted)) continue;

    const leg = { ...road, fromId: from.id, toId: to.id, clipIds: heard.map(({ id }) => id) };
    const outcome = rehearse({ mode, roads, from, to, leg, clips: heard });
    findings.push(...outcome.findings);
    for (const clipId of outcome.reachedClipIds) reached.add(clipId);
    await yieldToRequests();
  }
  return { findings, reached };
}

/** The count, and one bit for each of the region's clips. */
function writeCursor({ clips }: Stage, { done, sought }: Progress): string {
  const bits = clips.map((clip) => Number(sought.has(clip))).reverse();
  return `${done}.${BigInt(`0b0${bits.join('')}`).toString(16)}`;
}

function readCursor({ clips }: Stage, cursor: string): Progress {
  const [done, digits] = cursor.split('.');
  const bits = BigInt(`0x${digits}`);
  return {
    done: Number(done),
    sought: new Set(clips.filter((_, at) => (bits >> BigInt(at)) & 1n)),
  };
}
