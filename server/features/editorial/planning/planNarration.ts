import type { RecordKind } from '@/core/api/editorialStaff';
import { metresBetween, type Position } from '@/core/geo/distance';
import type { WineryRow } from '@/server/db/schema/catalogue';
import { perCatalogue, type Catalogue } from '@/server/features/catalogue/snapshot';
import { changeTo, recordsOf, UNSAVED, type Rows } from '@/server/features/editorial/changes';
import { slugOf } from '@/server/features/editorial/ids';
import { lookalikeFinder } from '@/server/features/editorial/planning/lookalikes';
import { nameKey } from '@/server/features/editorial/planning/names';
import {
  quoted,
  rejectedRow,
  type Plan,
  type PlanOptions,
} from '@/server/features/editorial/planning/plan';
import { regionFinder } from '@/server/features/editorial/planning/regionFinder';
import type { Narration } from '@/server/features/editorial/reading/narration';

const wineriesNear = perCatalogue(({ wineries }) => lookalikeFinder([...wineries.values()]));

function wineryNamed(catalogue: Catalogue, regionId: string, name: string, near: Position) {
  const key = nameKey(name);
  const away = (winery: WineryRow) => metresBetween(winery, near);
  return (
    wineriesNear(catalogue)({ ...near, name }).find(({ likeness }) => likeness !== 'similar')
      ?.item ??
    [...catalogue.wineries.values()]
      .filter((winery) => winery.regionId === regionId && nameKey(winery.name) === key)
      .sort((a, b) => away(a) - away(b))[0] ??
    catalogue.wineries.get(slugOf(regionId, name))
  );
}

/** A clip or podcast is known by its region and `key`. Rows count clips first, then podcasts. */
export function planNarration(
  catalogue: Catalogue,
  narration: Narration,
  { status, keepIds }: PlanOptions,
): Plan {
  const plan: Plan = { rows: [], changes: [] };
  const reject = (title: string, reason: string) =>
    plan.rows.push(rejectedRow(plan.rows.length + 1, title, reason));
  const region =
    regionFinder(catalogue).named(narration.region, narration.country)[0] ??
    catalogue.regions.get(slugOf(narration.country, narration.region));
  if (!region) {
    reject(
      narration.region,
      `${narration.country} has no region called ${quoted(narration.region)}.`,
    );
    return plan;
  }
  const { id: regionId, name: regionName } = region;

  function add<Kind extends Extract<RecordKind, 'clips' | 'episodes'>>(
    kind: Kind,
    given: Rows[Kind],
  ) {
    const stored = recordsOf(catalogue, kind).get(given.id);
    const record =
      stored && keepIds?.has(stored.id) ? stored : { ...given, status: stored?.status ?? status };
    const change = changeTo(catalogue, kind, record);
    plan.changes.push(change);
    const { outcome, fields: changes } = change;
    const row = plan.rows.length + 1;
    plan.rows.push({ row, name: given.title, region: regionName, outcome, changes, notes: [] });
  }
  const common = (key: string) => ({ ...UNSAVED, id: slugOf(regionId, key), regionId, status });

  for (const { key, winery, lat, lng, radiusM, audio, ...clip } of narration.clips) {
    const wineryId = winery ? wineryNamed(catalogue, regionId, winery, { lat, lng })?.id : null;
    if (wineryId === undefined) {
      reject(clip.title, `${regionName} has no winery called ${quoted(winery ?? '')}.`);
      continue;
    }
    const trigger = { triggerLat: lat, triggerLng: lng, triggerRadiusM: radiusM };
    add('clips', { ...common(key), ...clip, ...audio, ...trigger, wineryId });
  }
  for (const { key, audio, ...episode } of narration.podcasts) {
    add('episodes', { ...common(key), ...episode, ...audio });
  }
  return plan;
}
