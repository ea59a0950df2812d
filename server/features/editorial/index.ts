import {
  getRegionPlaces,
  listEdits,
  listProblemReports,
  listRecords,
  listRegionChoices,
  resolveProblemReport,
  setRecordStatus,
  uploadAudio,
  uploadClipFile,
} from '@/core/api/editorialStaff';
import { exportRegions, exportWineries, importFile } from '@/core/api/importStaff';
import type { Feature } from '@/server/feature';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { regionsAsGeoJson, wineriesAsCsv } from '@/server/features/editorial/exports';
import { readEdits } from '@/server/features/editorial/history';
import { importUpload } from '@/server/features/editorial/importFile';
import { matchingRecords, recordPage, regionPlaces } from '@/server/features/editorial/lists';
import { loadContent } from '@/server/features/editorial/loadContent';
import { markResolved, readInbox } from '@/server/features/editorial/problemInbox';
import { recordRoutes } from '@/server/features/editorial/recordRoutes';
import { recordIn, setStatus } from '@/server/features/editorial/records';
import { storeAudio, takeClipFile } from '@/server/features/editorial/uploads';
import { signedLink } from '@/server/features/files/links';
import { sendDownload } from '@/server/http/download';
import { route } from '@/server/http/route';

export const editorial: Feature = {
  loadContent,
  routes: [
    ...recordRoutes,
    route(listRecords, async (ctx, { params, query }) =>
      recordPage(await readCatalogue(ctx), params.kind, query),
    ),
    route(setRecordStatus, (ctx, { user, params, body }) =>
      setStatus(ctx, user.id, params.kind, body),
    ),
    route(listRegionChoices, async (ctx) => ({
      items: matchingRecords(await readCatalogue(ctx), 'regions', {}),
    })),
    route(getRegionPlaces, async (ctx, { params: { id } }) => {
      const catalogue = await readCatalogue(ctx);
      return { bounds: recordIn(catalogue, 'regions', id).bounds, ...regionPlaces(catalogue, id) };
    }),
    route(listEdits, (ctx, { query }) => readEdits(ctx, query)),

    route(uploadAudio, async (ctx, { upload }) => {
      const audio = await storeAudio(ctx, upload);
      return { ...audio, audioUrl: signedLink(ctx, audio.audioKey) };
    }),
    route(uploadClipFile, (ctx, { user, query, upload }) =>
      takeClipFile(ctx, user.id, query, upload),
    ),

    route(importFile, (ctx, { user, query, upload }) => importUpload(ctx, user.id, upload, query)),
    route(exportWineries, async (ctx, { query, reply }) => {
      const csv = wineriesAsCsv(await readCatalogue(ctx), query.regionId);
      return sendDownload(reply, 'wineries.csv', 'text/csv', csv);
    }),
    route(exportRegions, async (ctx, { reply }) => {
      const geoJson = regionsAsGeoJson(await readCatalogue(ctx));
      return sendDownload(reply, 'regions.geojson', 'application/geo+json', geoJson);
    }),

    route(listProblemReports, (ctx, { query }) => readInbox(ctx, query)),
    route(resolveProblemReport, (ctx, { params, body }) =>
      markResolved(ctx, params.id, body.resolved),
    ),
  ],
};
