import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';

/** The zooms at which each set has tiles. A map magnifies the deepest beyond that. */
export const TILE_ZOOMS = {
  coast: { minzoom: 0, maxzoom: 10 },
  scenery: { minzoom: 8, maxzoom: 13 },
  roads: { minzoom: 8, maxzoom: 13 },
} as const;

export type TileSet = keyof typeof TILE_ZOOMS;

const index = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** TILE_ZOOMS.roads.maxzoom);

// Public, like the open data that it is cut from: map libraries fetch tiles by themselves.
export const getTile = endpoint({
  method: 'GET',
  path: '/tiles/:set/:z/:x/:y',
  summary: 'A vector tile of the base map that browsers draw',
  access: 'public',
  params: z
    .object({ set: z.enum(['coast', 'scenery', 'roads']), z: index, x: index, y: index })
    .refine(({ set, z: zoom, x, y }) => {
      const { minzoom, maxzoom } = TILE_ZOOMS[set];
      return zoom >= minzoom && zoom <= maxzoom && Math.max(x, y) < 2 ** zoom;
    }, 'There is no such tile'),
  answer: 'file',
});
