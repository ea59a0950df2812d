import { rehearseRegion } from '@/core/api/rehearsalStaff';
import type { Feature } from '@/server/feature';
import { rehearsePart } from '@/server/features/rehearsal/rehearsePart';
import { route } from '@/server/http/route';

export const rehearsal: Feature = {
  routes: [
    route(rehearseRegion, (ctx, { params, query }) =>
      rehearsePart(ctx, params.id, query.mode, query.cursor),
    ),
  ],
};
