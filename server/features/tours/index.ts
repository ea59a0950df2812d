import * as api from '@/core/api/tours';
import type { Feature } from '@/server/feature';
import { suggestLoop } from '@/server/features/tours/bikeLoop';
import { discardDraft, keepDraft } from '@/server/features/tours/drafts';
import { planRoute, reroute } from '@/server/features/tours/planning';
import { closeForgottenTours, recordProgress } from '@/server/features/tours/progress';
import { pageOfTours, readTour } from '@/server/features/tours/records';
import { allowanceAt, start } from '@/server/features/tours/starting';
import { route } from '@/server/http/route';

export const tours: Feature = {
  routes: [
    route(api.planTour, (ctx, { user, body }) =>
      planRoute(ctx, user, body, { optimise: body.optimise }),
    ),
    route(api.suggestBikeLoop, (ctx, { user, body }) =>
      suggestLoop(ctx, user, body.near, body.distanceM),
    ),
    route(api.rerouteLeg, (ctx, { user, body }) => reroute(ctx, user, body)),
    route(api.getAllowance, (ctx, { user }) => allowanceAt(ctx.db, user, ctx.now())),
    route(api.listTours, (ctx, { user, query }) => pageOfTours(ctx, user, query.cursor)),
    route(api.getTour, (ctx, { user, params }) => readTour(ctx, user, params.id)),
    route(api.saveDraft, (ctx, { user, params, body }) => keepDraft(ctx, user, params.id, body)),
    route(api.deleteDraft, async (ctx, { user, params }) => {
      await discardDraft(ctx, user, params.id);
      return {};
    }),
    route(api.startTour, async (ctx, { user, params, body }) => ({
      tour: await start(ctx, user, params.id, body),
      allowance: await allowanceAt(ctx.db, user, ctx.now()),
    })),
    route(api.reportProgress, (ctx, { user, params, body }) =>
      recordProgress(ctx, user, params.id, body),
    ),
  ],
  jobs: [{ name: 'close-forgotten-tours', everyMinutes: 10, run: closeForgottenTours }],
};
