import type { Answer } from '@/core/api/endpoint';
import * as api from '@/core/api/roadsStaff';
import type { Context } from '@/server/context';
import type { Feature } from '@/server/feature';
import { catalogueChanged } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';
import {
  importUploads,
  queueUpload,
  readRoadFiles,
  removeFile,
} from '@/server/features/roads/files';
import { importRoads } from '@/server/features/roads/importRoads';
import { readReach } from '@/server/features/roads/reach';
import { currentNetwork, roadsChanged, roadService } from '@/server/features/roads/service';
import { route } from '@/server/http/route';
import { PLATFORM_PROBLEM } from '@/server/routing/binaries';

export const roads: Feature = {
  routes: [
    route(api.listRoadFiles, async (ctx) => ({
      items: await readRoadFiles(ctx),
      version: currentNetwork(ctx)?.version ?? 'none',
      activity: activityOf(ctx),
      problem: PLATFORM_PROBLEM ?? roadService(ctx).state.problem,
    })),
    route(api.uploadRoadFile, (ctx, { upload }) => queueUpload(ctx, upload)),
    route(api.removeRoadFile, async (ctx, { params }) => {
      await removeFile(ctx, params.id);
      return {};
    }),
    route(api.listRoadReach, async (ctx) => ({ items: await readReach(ctx) })),
  ],
  jobs: [importUploads],

  async start(ctx) {
    const service = roadService(ctx);
    // A survey also sets the groundwork going. If it fails, the next request repeats it and reports why.
    const surveyAhead = () => void (currentNetwork(ctx) && roadCoverage(ctx).catch(() => {}));
    service.onSwap(surveyAhead);
    ctx.broadcasts.on(catalogueChanged, () => setImmediate(surveyAhead));
    ctx.broadcasts.on(roadsChanged, service.refresh);
    ctx.broadcasts.onGap(service.refresh);
    await service.refresh();
  },

  stop: (ctx) => roadService(ctx).stop(),

  async loadContent(ctx, folders, report) {
    if (PLATFORM_PROBLEM) return report(PLATFORM_PROBLEM);
    await importRoads(ctx, folders, { skipRemoved: true, report });
    await roadService(ctx).refresh();
    await roadCoverage(ctx);
  },
};

function activityOf(ctx: Context): Answer<typeof api.listRoadFiles>['activity'] {
  const { network, pending } = roadService(ctx).state;
  if (pending > 0) return 'building';
  if (network?.groundwork.hasTablesToFill()) return 'timingRegions';
  return network?.groundwork.isIdle() === false ? 'routingAhead' : 'idle';
}
