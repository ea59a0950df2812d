import type { User } from '@/core/api/accounts';
import type { RouteChoice, TourLeg, TourPlan } from '@/core/api/tours';
import type { Position } from '@/core/geo/distance';
import { Refusal } from '@/core/refusal';
import { stopToDrop } from '@/core/tours/bikeLoop';
import { bestOrder, costOfOrder } from '@/core/tours/optimise';
import { exceedsBikeLoopLimit, MIN_STOPS, ORIGIN_ID, type TourMode } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { WineryRow } from '@/server/db/schema/catalogue';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import type { BareLeg } from '@/server/features/tours/legClips';
import { lockedRegionNames, narrate, withAudioLink } from '@/server/features/tours/narration';
import { findStop, roadsFor, whyNoLeg } from '@/server/features/tours/stops';
import type { RoadNetwork } from '@/server/routing/network';
import { pinOf } from '@/server/routing/pins';

/** A matrix and the routed legs can differ a little, so a smaller gain is checked leg by leg. */
const SURE_GAIN = 0.1;

type PlanOptions = { optimise?: boolean; isUnderWay?: boolean };
type Trip = { network: RoadNetwork; mode: TourMode; loop: boolean };

export async function planRoute(
  ctx: Context,
  user: User,
  { mode, loop, stopIds, origin }: RouteChoice,
  { optimise, isUnderWay }: PlanOptions = {},
): Promise<TourPlan> {
  const catalogue = await readCatalogue(ctx);
  const chosen = stopIds.map((id) => findStop(catalogue, id, isUnderWay));
  const first = findStop(catalogue, stopIds[0] ?? '', isUnderWay);
  const { network, roads } = await roadsFor(ctx, chosen);
  const trip = { network, mode, loop };
  const stops = optimise ? await inBestOrder(trip, chosen) : chosen;
  const [between, approach] = await Promise.all([
    legsThrough(trip, stops),
    origin && legFromTraveller(network, mode, origin, first),
  ]);
  network.groundwork.anticipate(first.regionId, mode, stops);

  const { legs, clips, withheld } = narrate(
    catalogue,
    user,
    mode,
    approach ? [approach, ...between] : between,
  );
  const totalDistanceM = total(between, 'distanceM');
  const shouldDrop =
    exceedsBikeLoopLimit({ mode, loop, totalDistanceM }) && stops.length > MIN_STOPS;
  return {
    mode,
    loop,
    stopIds: stops.map(({ id }) => id),
    stops,
    legs,
    clips: clips.map((clip) => withAudioLink(ctx, clip)),
    lockedClipCount: withheld.length,
    lockedRegionNames: lockedRegionNames(catalogue, user, stops),
    roads,
    totalDistanceM,
    totalDurationS: total(between, 'durationS'),
    dropStopId: shouldDrop
      ? stops[stopToDrop((await network.matrix(mode, stops)).metres)]?.id
      : undefined,
  };
}

type Detour = { mode: TourMode; from: Position; headingDeg?: number; toId: string };

export async function reroute(
  ctx: Context,
  user: User,
  { mode, from, headingDeg, toId }: Detour,
): Promise<TourLeg> {
  const catalogue = await readCatalogue(ctx);
  const stop = findStop(catalogue, toId, true);
  const { network } = await roadsFor(ctx, [stop]);
  const leg = await legFromTraveller(network, mode, from, stop, headingDeg);
  const { clips } = narrate(catalogue, user, mode, [leg]);
  return { ...leg, index: 0, clipIds: clips.map(({ id }) => id) };
}

async function inBestOrder(trip: Trip, stops: WineryRow[]): Promise<WineryRow[]> {
  const { seconds } = await trip.network.matrix(trip.mode, stops);
  const given = [...stops.keys()];
  const order = bestOrder(seconds, given, trip.loop);
  const best = order.flatMap((at) => stops[at] ?? []);
  const gain = 1 - costOfOrder(seconds, order, trip.loop) / costOfOrder(seconds, given, trip.loop);
  if (gain >= SURE_GAIN) return best;
  const timeOf = async (visited: WineryRow[]) =>
    total(await legsThrough(trip, visited), 'durationS');
  const [bestS, givenS] = await Promise.all([timeOf(best), timeOf(stops)]);
  return bestS < givenS ? best : stops;
}

async function legsThrough({ network, mode, loop }: Trip, stops: WineryRow[]): Promise<BareLeg[]> {
  const pairs = stops.flatMap((from, at) => {
    const to = stops[at + 1] ?? (loop ? stops[0] : undefined);
    return to ? [{ from, to }] : [];
  });
  const routed = await Promise.all(pairs.map(({ from, to }) => network.leg(mode, from, to)));
  const legs: BareLeg[] = [];
  for (const [at, { from, to }] of pairs.entries()) {
    const leg = routed[at];
    if (!leg) throw await whyNoLeg(network, mode, from, to);
    legs.push({ ...leg, fromId: from.id, toId: to.id });
  }
  return legs;
}

async function legFromTraveller(
  network: RoadNetwork,
  mode: TourMode,
  position: Position,
  to: WineryRow,
  headingDeg?: number,
): Promise<BareLeg> {
  const leg = await network.router.ask(
    'leg',
    mode,
    { ...position, traveller: { headingDeg } },
    pinOf(to),
  );
  if (!leg) {
    throw new Refusal(
      422,
      'originUnreachable',
      `There is no mapped road from where you are to ${to.name}`,
    );
  }
  return { ...leg, fromId: ORIGIN_ID, toId: to.id };
}

function total(legs: BareLeg[], field: 'distanceM' | 'durationS'): number {
  return legs.reduce((sum, leg) => sum + leg[field], 0);
}
