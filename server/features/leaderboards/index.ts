import * as api from '@/core/api/leaderboards';
import { found } from '@/core/refusal';
import type { Feature } from '@/server/feature';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { readLeaderboard } from '@/server/features/leaderboards/boards';
import { followWineryMoves } from '@/server/features/leaderboards/standings';
import { route } from '@/server/http/route';

export const leaderboards: Feature = {
  routes: [
    route(api.getLeaderboard, async (ctx, { user, params, query }) => {
      const region = (await readCatalogue(ctx)).regions.get(params.id);
      const { id } = found(region?.status === 'draft' ? undefined : region, 'Region');
      return readLeaderboard(ctx, user, id, query.period);
    }),
  ],
  // Reading a board does this too; the job usually spares the reader the wait.
  jobs: [{ name: 'follow-winery-moves', everyMinutes: 1, run: followWineryMoves }],
};
