import { randomUUID } from 'node:crypto';

import type { Context } from '@/server/context';
import { onlyRow } from '@/server/db/database';
import { regions, wineries, type RegionRow, type WineryRow } from '@/server/db/schema/catalogue';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';

/** A region over the Wairau Plain, unless told otherwise. */
export function addRegion(ctx: Context, fields: Partial<RegionRow> = {}): Promise<RegionRow> {
  const ring = [
    [173.6, -41.7],
    [174.2, -41.7],
    [174.2, -41.3],
    [173.6, -41.3],
    [173.6, -41.7],
  ];
  const region = {
    id: randomUUID(),
    name: 'Test Valley',
    country: 'NZ',
    timeZone: 'Pacific/Auckland',
  };
  return changeCatalogue(ctx, async (tx) =>
    onlyRow(
      await tx
        .insert(regions)
        .values({ ...region, bounds: { type: 'Polygon', coordinates: [ring] }, ...fields })
        .returning(),
    ),
  );
}

export function addWinery(
  ctx: Context,
  regionId: string,
  fields: Partial<WineryRow> = {},
): Promise<WineryRow> {
  const winery = { id: randomUUID(), regionId, name: 'Test Cellars', lat: -41.5, lng: 173.85 };
  return changeCatalogue(ctx, async (tx) =>
    onlyRow(
      await tx
        .insert(wineries)
        .values({ ...winery, ...fields })
        .returning(),
    ),
  );
}
