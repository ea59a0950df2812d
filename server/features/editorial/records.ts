import type { RecordFilter, RecordKind } from '@/core/api/editorialStaff';
import type { PublicationState } from '@/core/catalogue/terms';
import { metresBetween, type Position } from '@/core/geo/distance';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import type { Catalogue } from '@/server/features/catalogue/snapshot';
import {
  changeTo,
  recordsOf,
  titleOf,
  UNSAVED,
  type AnyRow,
  type Change,
  type Rows,
} from '@/server/features/editorial/changes';
import { idMaker } from '@/server/features/editorial/ids';
import { matchingRecords } from '@/server/features/editorial/lists';
import { DUPLICATE_WITHIN_M } from '@/server/features/editorial/planning/matchWineries';
import { nameKey } from '@/server/features/editorial/planning/names';
import { regionFinder } from '@/server/features/editorial/planning/regionFinder';
import { saveChanges } from '@/server/features/editorial/saveChanges';

type Fields<Kind extends RecordKind> = Omit<Rows[Kind], 'id' | 'revision'>;

const PLACE_FIELDS = ['regionId', 'lat', 'lng', 'triggerLat', 'triggerLng'];
const duplicate = (message: string) => new Refusal(409, 'duplicate', message);

function checkPlace(catalogue: Catalogue, change: Change, regionId: string, at: Position) {
  const region = found(catalogue.regions.get(regionId), 'Region');
  const hasMoved =
    change.outcome === 'new' || change.fields.some(({ field }) => PLACE_FIELDS.includes(field));
  if (hasMoved && !regionFinder(catalogue).isNear(region, at)) {
    const why = `The pin is far from ${region.name}. Move it, or choose another region.`;
    throw new Refusal(422, 'outsideRegion', why);
  }
}

const CHECKS: { [Kind in RecordKind]: (catalogue: Catalogue, change: Change<Kind>) => void } = {
  regions(catalogue, { record: { id, name, country } }) {
    if (
      regionFinder(catalogue)
        .named(name, country)
        .some((other) => other.id !== id)
    ) {
      throw duplicate(`${country} already has a region called ${name}`);
    }
  },
  wineries(catalogue, change) {
    const { record, outcome } = change;
    checkPlace(catalogue, change, record.regionId, record);
    const isTwin = (other: Rows['wineries']) =>
      metresBetween(other, record) <= DUPLICATE_WITHIN_M.same &&
      nameKey(other.name) === nameKey(record.name);
    const twin = outcome === 'new' && [...catalogue.wineries.values()].find(isTwin);
    if (twin) throw duplicate(`${twin.name} is already in the catalogue here (${twin.status})`);
  },
  clips(catalogue, change) {
    const { regionId, wineryId, kind, triggerLat: lat, triggerLng: lng } = change.record;
    checkPlace(catalogue, change, regionId, { lat, lng });
    if (wineryId !== null) found(catalogue.wineries.get(wineryId), 'Winery');
    else if (kind === 'arrival') {
      throw new Refusal(422, 'needsWinery', 'Choose the winery that this arrival story leads to');
    }
  },
  episodes(catalogue, { record: { regionId } }) {
    if (regionId !== null) found(catalogue.regions.get(regionId), 'Region');
  },
};

export function withNewId<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  fields: Fields<Kind>,
): Rows[Kind] {
  const record: AnyRow = { ...fields, ...UNSAVED, id: '' } as Rows[Kind];
  const parent = 'country' in record ? record.country : (record.regionId ?? 'podcast');
  return { ...record, id: idMaker(catalogue[kind])(parent, titleOf(record)) } as Rows[Kind];
}

export async function saveRecord<Kind extends RecordKind>(
  ctx: Context,
  editorId: string,
  kind: Kind,
  recordFor: (catalogue: Catalogue) => Rows[Kind],
): Promise<Change<Kind>> {
  const saved = await saveChanges(ctx, { via: 'console', editorId }, (catalogue) => {
    const change = changeTo(catalogue, kind, recordFor(catalogue));
    CHECKS[kind](catalogue, change);
    return { change, changes: [change] };
  });
  return saved.change;
}

export async function createRecord<Kind extends RecordKind>(
  ctx: Context,
  editorId: string,
  kind: Kind,
  fields: Fields<Kind>,
): Promise<{ id: string }> {
  const recordFor = (catalogue: Catalogue) => withNewId(catalogue, kind, fields);
  return (await saveRecord(ctx, editorId, kind, recordFor)).record;
}

export function recordIn<Kind extends RecordKind>(catalogue: Catalogue, kind: Kind, id: string) {
  return found(recordsOf(catalogue, kind).get(id), 'Record');
}

export async function changeRecord<Kind extends RecordKind>(
  ctx: Context,
  editorId: string,
  kind: Kind,
  id: string,
  fields: Partial<Fields<Kind>>,
): Promise<{ id: string }> {
  const recordFor = (catalogue: Catalogue) => ({ ...recordIn(catalogue, kind, id), ...fields });
  return (await saveRecord(ctx, editorId, kind, recordFor)).record;
}

export async function setStatus(
  ctx: Context,
  editorId: string,
  kind: RecordKind,
  { status, which }: { status: PublicationState; which: string[] | RecordFilter },
): Promise<{ changed: number }> {
  const { changes } = await saveChanges(ctx, { via: 'console', editorId }, (catalogue) => {
    const records = Array.isArray(which)
      ? [...new Set(which)].map((id) => recordIn(catalogue, kind, id))
      : matchingRecords(catalogue, kind, which);
    const others = records.filter((record) => record.status !== status);
    return { changes: others.map((record) => changeTo(catalogue, kind, { ...record, status })) };
  });
  return { changed: changes.length };
}
