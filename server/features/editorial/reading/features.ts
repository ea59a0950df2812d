import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@/core/api/importStaff';
import { cleanCell, type Sheet, type SheetRow } from '@/server/features/editorial/reading/sheet';

export type MapFeature = Pick<SheetRow, 'point' | 'outline'> & {
  properties: Record<string, unknown>;
};

/** Properties become columns. Past the limit they are dropped: map data has a long tail of tags. */
export function sheetFromFeatures(all: MapFeature[]): Sheet {
  // One over the limit is enough for the file to be refused.
  const features = all.slice(0, MAX_IMPORT_ROWS + 1);
  const names = new Set(features.flatMap(({ properties }) => Object.keys(properties)));
  const titles = [...names].slice(0, MAX_IMPORT_COLUMNS);
  const rows = features.map(({ properties, ...shape }, index) => ({
    row: index + 1,
    cells: titles.map((title) => cleanCell(properties[title])),
    ...shape,
  }));
  return { titles, hasHeader: true, rows };
}
