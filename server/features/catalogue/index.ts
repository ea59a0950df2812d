import * as api from '@/core/api/catalogue';
import { suggestStops } from '@/core/catalogue/suggestion';
import { mayHear } from '@/core/catalogue/terms';
import { Refusal } from '@/core/refusal';
import type { ClipRow } from '@/server/db/schema/catalogue';
import type { Feature } from '@/server/feature';
import { changesSince } from '@/server/features/catalogue/changes';
import {
  describeWinery,
  listedRegions,
  listedWineries,
  readListing,
  releasedWinery,
} from '@/server/features/catalogue/listing';
import { fileReport } from '@/server/features/catalogue/problems';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { checkInCount } from '@/server/features/checkIns/counts';
import { signedLink } from '@/server/features/files/links';
import { route } from '@/server/http/route';

const WINERIES_PER_PAGE = 2000;

export const catalogue: Feature = {
  routes: [
    route(api.listRegions, async (ctx) => ({ items: listedRegions(await readListing(ctx)) })),

    route(api.listRegionWineries, async (ctx, { params, query: { cursor = '0' } }) => {
      if (!/^\d{1,9}$/.test(cursor)) {
        throw new Refusal(400, 'invalidInput', 'cursor: pass the nextCursor of an earlier answer');
      }
      const listing = await readListing(ctx);
      const rows = listedWineries(listing, params.id);
      const end = Number(cursor) + WINERIES_PER_PAGE;
      return {
        items: rows.slice(Number(cursor), end).map((row) => describeWinery(listing, row)),
        nextCursor: end < rows.length ? String(end) : undefined,
      };
    }),

    route(api.getCatalogueChanges, (ctx, { query }) => changesSince(ctx, query.since)),

    route(api.getWinery, async (ctx, { params, user }) => {
      const listing = await readListing(ctx);
      const row = releasedWinery(listing.catalogue, params.id);
      const clips = (listing.clipsByWinery.get(row.id) ?? []).toSorted((a, b) =>
        a.id.localeCompare(b.id),
      );
      const isOpen = (clip: ClipRow) =>
        mayHear(user, clip, listing.catalogue.regions.get(clip.regionId));
      return {
        ...describeWinery(listing, row),
        stories: clips
          .filter(isOpen)
          .map((clip) => ({ ...clip, audioUrl: signedLink(ctx, clip.audioKey) })),
        lockedStories: clips.filter((clip) => !isOpen(clip)),
        checkInCount: await checkInCount(ctx, row.id),
      };
    }),

    route(api.getSuggestedTour, async (ctx, { params, user }) => {
      const listing = await readListing(ctx);
      const candidates = listedWineries(listing, params.id)
        .filter(({ id }) => listing.roads.routable.has(id))
        .map((row) => {
          const clips = listing.clipsByWinery.get(row.id) ?? [];
          return { ...row, narrated: clips.some((clip) => mayHear(user, clip, undefined)) };
        });
      return { stopIds: suggestStops(candidates) };
    }),

    route(api.reportProblem, async (ctx, { params, body, user }) => {
      const winery = releasedWinery(await readCatalogue(ctx), params.id);
      await fileReport(ctx, { ...body, userId: user.id, wineryId: winery.id });
      return {};
    }),
  ],
};
