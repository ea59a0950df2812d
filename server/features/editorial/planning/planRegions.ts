import { regionForm } from '@/core/catalogue/forms';
import type { Catalogue } from '@/server/features/catalogue/snapshot';
import { changeTo, UNSAVED } from '@/server/features/editorial/changes';
import { idMaker, slugOf } from '@/server/features/editorial/ids';
import { countryNamed, nameKey } from '@/server/features/editorial/planning/names';
import {
  describeIssues,
  oneLine,
  rejectedRow,
  type Plan,
  type PlanOptions,
} from '@/server/features/editorial/planning/plan';
import { regionFinder } from '@/server/features/editorial/planning/regionFinder';
import { stateNamed, titleKey } from '@/server/features/editorial/reading/columns';
import { hasPoints, type Sheet } from '@/server/features/editorial/reading/sheet';

export const holdsRegions = (sheet: Sheet) =>
  sheet.rows.some(({ outline }) => outline) && !hasPoints(sheet);

/** A region is known by its country and name. Properties that are left out keep their values. */
export function planRegions(
  catalogue: Catalogue,
  { titles, rows }: Sheet,
  { status, keepIds }: PlanOptions,
): Plan {
  const keys = titles.map(titleKey);
  const makeId = idMaker(catalogue.regions);
  const firstRows = new Map<string, number>();
  const changes: Plan['changes'] = [];

  const planned = rows.map(({ row, cells, outline }) => {
    const cell = (key: string) => cells[keys.indexOf(key)] || undefined;
    const name = oneLine(cell('name') ?? '');
    const country = countryNamed(cell('country') ?? '');
    const reject = (reason: string) => rejectedRow(row, name.slice(0, 200), reason);
    if (!name || !country || !outline) {
      return reject('A region needs a name, a country (such as NZ) and a polygon.');
    }
    const identity = `${country} ${nameKey(name)}`;
    if (firstRows.has(identity)) return reject(`Duplicate of row ${firstRows.get(identity)}.`);
    firstRows.set(identity, row);

    // The id finds a region that an editor has renamed since.
    const stored =
      regionFinder(catalogue).named(name, country)[0] ??
      (keepIds && catalogue.regions.get(slugOf(country, name)));
    const exclusive = cell('exclusive');
    const { data, error } = regionForm.safeParse({
      name: stored?.name ?? name,
      country,
      bounds: outline,
      status: stateNamed(cell('status') ?? '') ?? stored?.status ?? status,
      timeZone: cell('timezone') ?? stored?.timeZone ?? '',
      intro: cell('intro') ?? stored?.intro ?? '',
      exclusive: exclusive ? /^(true|yes|y|1)$/i.test(exclusive) : (stored?.exclusive ?? false),
    });
    if (error) return reject(describeIssues(error));

    const record =
      stored && keepIds?.has(stored.id)
        ? stored
        : { ...UNSAVED, ...data, id: stored?.id ?? makeId(country, name) };
    const change = changeTo(catalogue, 'regions', record);
    changes.push(change);
    return { row, name, region: name, outcome: change.outcome, changes: change.fields, notes: [] };
  });
  return { rows: planned, changes };
}
