import {
  RECORDS_PER_PAGE,
  type RecordFilter,
  type RecordKind,
  type RecordLine,
} from '@/core/api/editorialStaff';
import { groupBy, weakMemo } from '@/core/collections';
import { foldText } from '@/core/text/fold';
import { perCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { titleOf, type AnyRow, type Rows } from '@/server/features/editorial/changes';

const inUse = <Row extends AnyRow>(rows: ReadonlyMap<string, Row>) =>
  [...rows.values()].filter(({ status }) => status !== 'archived');

const groupsOf = perCatalogue(({ wineries, clips }) => ({
  wineriesByRegion: groupBy(inUse(wineries), ({ regionId }) => regionId),
  clipsByRegion: groupBy(inUse(clips), ({ regionId }) => regionId),
  clipsByWinery: groupBy(inUse(clips), ({ wineryId }) => wineryId),
}));

const DETAILS: {
  [Kind in RecordKind]: (row: Rows[Kind], catalogue: Catalogue) => Partial<RecordLine>;
} = {
  regions: ({ id, country, exclusive }, catalogue) => ({
    country,
    forMembers: exclusive,
    wineryCount: groupsOf(catalogue).wineriesByRegion.get(id)?.length ?? 0,
    clipCount: groupsOf(catalogue).clipsByRegion.get(id)?.length ?? 0,
  }),
  wineries: ({ id, hours }, catalogue) => ({
    hours,
    clipCount: groupsOf(catalogue).clipsByWinery.get(id)?.length ?? 0,
  }),
  clips: ({ kind, durationS, memberOnly, wineryId }, { wineries }) => ({
    kind,
    durationS,
    forMembers: memberOnly,
    wineryName: wineries.get(wineryId ?? '')?.name,
  }),
  episodes: ({ durationS, memberOnly }) => ({ durationS, forMembers: memberOnly }),
};

const regionIdOf = (row: AnyRow) => ('regionId' in row ? row.regionId : row.id);

/** Sorted once for each version of a table, so a keystroke costs one pass over it. */
const sortedByTitle = weakMemo((table: ReadonlyMap<string, AnyRow>) =>
  [...table.values()]
    .map((row) => ({ row, folded: foldText(titleOf(row)) }))
    .sort((a, b) => ((a.folded === b.folded ? a.row.id < b.row.id : a.folded < b.folded) ? -1 : 1)),
);

export function matchingRecords<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  { q = '', regionId, status }: RecordFilter,
): Rows[Kind][] {
  const words = foldText(q).split(/\s+/);
  return sortedByTitle(catalogue[kind])
    .filter(
      ({ row, folded }) =>
        (!status || row.status === status) &&
        (!regionId || regionIdOf(row) === regionId) &&
        words.every((word) => folded.includes(word)),
    )
    .map(({ row }) => row as Rows[Kind]);
}

export function recordPage<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  { cursor = '0', ...filter }: RecordFilter & { cursor?: string },
) {
  const rows = matchingRecords(catalogue, kind, filter);
  const end = Number(cursor) + RECORDS_PER_PAGE;
  const items = rows.slice(Number(cursor), end).map((row) => ({
    id: row.id,
    title: titleOf(row),
    status: row.status,
    regionName: catalogue.regions.get(regionIdOf(row) ?? '')?.name,
    ...DETAILS[kind](row, catalogue),
  }));
  return { items, total: rows.length, nextCursor: end < rows.length ? String(end) : undefined };
}

export function regionPlaces(catalogue: Catalogue, id: string) {
  const { wineriesByRegion, clipsByRegion } = groupsOf(catalogue);
  return {
    wineries: (wineriesByRegion.get(id) ?? []).toSorted((a, b) => a.name.localeCompare(b.name)),
    clips: (clipsByRegion.get(id) ?? []).map((clip) => ({
      id: clip.id,
      name: clip.title,
      lat: clip.triggerLat,
      lng: clip.triggerLng,
    })),
  };
}
