import type { ColumnMapping } from '@/core/api/importStaff';
import { DEFAULT_CHECK_IN_RADIUS_M } from '@/core/catalogue/terms';
import type { Catalogue } from '@/server/features/catalogue/snapshot';
import { changeTo, UNSAVED } from '@/server/features/editorial/changes';
import { idMaker, slugOf } from '@/server/features/editorial/ids';
import { matchWineries } from '@/server/features/editorial/planning/matchWineries';
import { countryNamed, nameKey } from '@/server/features/editorial/planning/names';
import { placeWinery } from '@/server/features/editorial/planning/placeWinery';
import {
  rejectedRow,
  type Plan,
  type PlanOptions,
} from '@/server/features/editorial/planning/plan';
import { regionFinder } from '@/server/features/editorial/planning/regionFinder';
import { readWineryRow } from '@/server/features/editorial/planning/wineryRows';
import type { Sheet } from '@/server/features/editorial/reading/sheet';

const BLANK_WINERY = {
  ...UNSAVED,
  checkInRadiusM: DEFAULT_CHECK_IN_RADIUS_M,
  hours: null,
  website: null,
  address: null,
  summary: '',
};

export function planWineries(
  catalogue: Catalogue,
  sheet: Sheet,
  mapping: ColumnMapping,
  { status, keepIds }: PlanOptions,
): Plan {
  const plan: Plan = { rows: [], changes: [] };
  const candidates = sheet.rows.flatMap((source) => {
    const read = readWineryRow(sheet, source, mapping);
    if ('reason' in read) {
      plan.rows.push(rejectedRow(read.row, read.name, read.reason));
      return [];
    }
    const placing = placeWinery(regionFinder(catalogue), read.position, read);
    const { position, region, isNamed, note } = placing;
    if (!position || !region) {
      const country = countryNamed(read.country) ?? null;
      plan.rows.push({ ...rejectedRow(read.row, read.name, note ?? ''), position, country });
      return [];
    }
    const notes = note ? [note, ...read.notes] : read.notes;
    return [{ ...read, ...position, position, region, isNamed, notes }];
  });

  const { matches, claimedIds } = matchWineries(catalogue, candidates);
  const makeId = idMaker(catalogue.wineries);
  /** An editor may have renamed and moved a winery beyond recognition, but its id still tells. */
  const keptUnder = (id: string) =>
    keepIds?.has(id) && !claimedIds.has(id) ? catalogue.wineries.get(id) : undefined;

  const regionIds = new Set(candidates.map(({ region }) => region.id));
  const unclaimedNames = new Set(
    [...catalogue.wineries.values()]
      .filter(({ id, regionId }) => regionIds.has(regionId) && !claimedIds.has(id))
      .map(({ regionId, name }) => `${regionId} ${nameKey(name)}`),
  );

  for (const candidate of candidates) {
    const { row, name, position, details, isNamed } = candidate;
    const { isDuplicate, keepsName, note, ...match } = matches.get(candidate) ?? {};
    const stored = match.stored ?? keptUnder(slugOf(candidate.region.id, name));
    const keptRegion = !isNamed && stored && catalogue.regions.get(stored.regionId);
    const region = keptRegion || candidate.region;
    const hasNamesake = !stored && !note && unclaimedNames.has(`${region.id} ${nameKey(name)}`);
    const notes = [
      ...candidate.notes,
      note,
      hasNamesake &&
        `${region.name} has another winery of this name. To move that one instead, give its id.`,
      stored?.status === 'archived' && !details.status && 'This winery is archived, and stays so.',
    ].filter((text) => typeof text === 'string');
    const planned = { row, name, position, region: region.name, country: region.country, notes };
    if (isDuplicate) {
      plan.rows.push({ ...planned, outcome: 'rejected', changes: [] });
      continue;
    }
    const base = stored ?? { ...BLANK_WINERY, id: makeId(region.id, name), status, name };
    const given = {
      ...details,
      ...position,
      regionId: region.id,
      name: keepsName ? base.name : name,
    };
    const isKept = stored && keepIds?.has(stored.id);
    const change = changeTo(catalogue, 'wineries', isKept ? stored : { ...base, ...given });
    plan.changes.push(change);
    plan.rows.push({ ...planned, outcome: change.outcome, changes: change.fields });
  }
  plan.rows.sort((a, b) => a.row - b.row);
  return plan;
}
