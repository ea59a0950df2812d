import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { getTile, type TileSet } from '@/core/api/basemap';
import type { Context } from '@/server/context';
import type { Feature } from '@/server/feature';
import { coastTile } from '@/server/features/basemap/coast';
import { sceneryTile } from '@/server/features/basemap/scenery';
import type { Tile } from '@/server/features/basemap/tileIndex';
import { roadTile } from '@/server/features/roads/tiles';
import { route } from '@/server/http/route';

/** Short, so that newly imported roads soon show. The old tile is drawn meanwhile. */
const CACHING = 'public, max-age=600, stale-while-revalidate=86400';

const CUTTERS: Record<TileSet, (ctx: Context, tile: Tile) => Promise<Uint8Array>> = {
  coast: coastTile,
  scenery: sceneryTile,
  roads: (ctx, { z, x, y }) => roadTile(ctx, z, x, y),
};

export const basemap: Feature = {
  routes: [
    route(getTile, async (ctx, { params, request, reply }) => {
      const tile = await CUTTERS[params.set](ctx, params);
      reply
        .type('application/vnd.mapbox-vector-tile')
        .headers({ 'cache-control': CACHING, vary: 'accept-encoding' });
      if (!request.headers['accept-encoding']?.includes('gzip')) return Buffer.from(tile);
      reply.header('content-encoding', 'gzip');
      return promisify(gzip)(tile);
    }),
  ],
};
