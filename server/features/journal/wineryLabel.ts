import type { WineryLabel } from '@/core/api/journal';
import { found } from '@/core/refusal';
import type { Catalogue } from '@/server/features/catalogue/snapshot';

/** A winery's present name and region. An archived one keeps its label, so history still reads. */
export function wineryLabel(catalogue: Catalogue, wineryId: string): WineryLabel {
  const { id, name, regionId } = found(catalogue.wineries.get(wineryId), 'Winery');
  return { id, name, regionId, regionName: catalogue.regions.get(regionId)?.name ?? '' };
}

export function withWinery<Row extends { wineryId: string | null }>(
  catalogue: Catalogue,
  row: Row,
) {
  return { ...row, winery: row.wineryId === null ? null : wineryLabel(catalogue, row.wineryId) };
}
