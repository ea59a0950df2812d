import * as api from '@/core/api/atlas';
import { Refusal } from '@/core/refusal';
import type { Feature } from '@/server/feature';
import { readAtlas, readVisits, setSaved } from '@/server/features/atlas/atlas';
import { visitsAsCsv, visitsAsGeoJson } from '@/server/features/atlas/exports';
import { heatmapOf } from '@/server/features/atlas/heatmap';
import { sendDownload } from '@/server/http/download';
import { route } from '@/server/http/route';

export const atlas: Feature = {
  routes: [
    route(api.getAtlas, (ctx, { user }) => readAtlas(ctx, user.id)),
    route(api.getAdvancedHeatmap, async (ctx, { user, query }) => {
      if (user.membership !== 'member') {
        throw new Refusal(403, 'membersOnly', 'The advanced heatmap is for members');
      }
      return heatmapOf(await readVisits(ctx, user.id), query);
    }),
    route(api.exportVisits, async (ctx, { user, query, reply }) => {
      const visits = await readVisits(ctx, user.id);
      return query.format === 'csv'
        ? sendDownload(reply, 'visits.csv', 'text/csv', visitsAsCsv(visits))
        : sendDownload(reply, 'visits.geojson', 'application/geo+json', visitsAsGeoJson(visits));
    }),
    route(api.saveWineryForLater, async (ctx, { user, params, body }) => {
      await setSaved(ctx, user.id, params.id, body.saved);
      return {};
    }),
  ],
};
