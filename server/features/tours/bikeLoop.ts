import type { User } from '@/core/api/accounts';
import type { TourPlan } from '@/core/api/tours';
import { metresBetween, type Position } from '@/core/geo/distance';
import { Refusal } from '@/core/refusal';
import { pickLoop } from '@/core/tours/bikeLoop';
import { exceedsBikeLoopLimit, MIN_STOPS } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import { isListed, readCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';
import { listedClips } from '@/server/features/tours/legClips';
import { isAudible } from '@/server/features/tours/narration';
import { planRoute } from '@/server/features/tours/planning';
import { roadsFor } from '@/server/features/tours/stops';
import { pinOf } from '@/server/routing/pins';

const MAX_RIDE_TO_FIRST_STOP_M = 25_000;
const MAX_CANDIDATES = 24;

/** A loop of about `distanceM` that begins at the cellar door nearest to the rider. */
export async function suggestLoop(
  ctx: Context,
  user: User,
  near: Position,
  distanceM: number,
): Promise<TourPlan> {
  const catalogue = await readCatalogue(ctx);
  const { routable } = await roadCoverage(ctx);
  const around = (centre: Position, radiusM: number) =>
    [...routable]
      .flatMap((id) => catalogue.wineries.get(id) ?? [])
      .map((winery) => ({ winery, awayM: metresBetween(centre, winery) }))
      .filter(({ winery, awayM }) => awayM <= radiusM && isListed(catalogue, winery))
      .sort((a, b) => a.awayM - b.awayM)
      .map(({ winery }) => winery);

  const [first] = around(near, MAX_RIDE_TO_FIRST_STOP_M);
  if (!first)
    throw new Refusal(422, 'noLoopNearby', 'There are no cellar doors to ride to near here');
  const inReach = around(first, distanceM / 2).filter((winery) => winery !== first);
  const stride = Math.ceil(inReach.length / MAX_CANDIDATES);
  const sample = [first, ...inReach.filter((_, at) => at % stride === 0)];

  const { network } = await roadsFor(ctx, sample);
  const bikeRoads = await network.router.ask('nearestRoads', 'bike', sample.map(pinOf));
  const candidates = sample.filter((_, at) => bikeRoads[at]);
  const tooFew = new Refusal(
    422,
    'noLoopNearby',
    'No loop of this length links the cellar doors near here',
  );
  if (candidates.length < MIN_STOPS) throw tooFew;
  const { metres } = await network.matrix('bike', candidates);
  const hasStory = candidates.map(({ id }) =>
    listedClips(catalogue)
      .arrivingAt(id)
      .some((clip) => isAudible(catalogue, user, clip)),
  );
  let stopIds = pickLoop(metres, hasStory, distanceM).flatMap((at) => candidates[at]?.id ?? []);

  // The routed legs can come out a little longer than the matrix said.
  while (stopIds.length >= MIN_STOPS) {
    const plan = await planRoute(ctx, user, { mode: 'bike', loop: true, stopIds });
    if (!exceedsBikeLoopLimit(plan)) return plan;
    stopIds = plan.dropStopId ? stopIds.filter((id) => id !== plan.dropStopId) : [];
  }
  throw tooFew;
}
