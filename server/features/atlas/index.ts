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
    route(api.exportVisits, async (ctx, { user, query: { format }, reply }) => {
      const write = format === 'csv' ? visitsAsCsv : visitsAsGeoJson;
      const text = write(await readVisits(ctx, user.id));
      return sendDownload(reply, `visits.${format}`, api.EXPORT_TYPES[format], text);
    }),
    route(api.saveWineryForLater, async (ctx, { user, params, body }) => {
      await setSaved(ctx, user.id, params.id, body.saved);
      return {};
    }),
  ],
};
