import { desc, eq, sql } from 'drizzle-orm';

import type { Place } from '@/core/api/atlas';
import { placeAt } from '@/core/atlas/changes';
import { found } from '@/core/refusal';
import type { Db } from '@/server/db/database';
import { preparedQuery } from '@/server/db/prepared';
import { checkIns, type CheckInRow } from '@/server/db/schema/checkIns';
import { releasedWinery } from '@/server/features/catalogue/listing';
import type { Catalogue } from '@/server/features/catalogue/snapshot';

export type Visit = CheckInRow & { place: Place };

/** A winery that can be visited. Archived ones count: a check-in may have been waiting offline. */
export function findCellarDoor(catalogue: Catalogue, wineryId: string) {
  const winery = releasedWinery(catalogue, wineryId);
  return { ...winery, timeZone: found(catalogue.regions.get(winery.regionId), 'Winery').timeZone };
}

/** Undefined only in the moment before this process hears of a new winery. */
export function placeOf(catalogue: Catalogue, wineryId: string): Place | undefined {
  const winery = catalogue.wineries.get(wineryId);
  const region = winery && catalogue.regions.get(winery.regionId);
  return winery && region && placeAt(winery, region);
}

export function withPlaces(catalogue: Catalogue, rows: CheckInRow[]): Visit[] {
  return rows.flatMap((row) => {
    const place = placeOf(catalogue, row.wineryId);
    return place ? [{ place, ...row }] : [];
  });
}

const checkInsOf = preparedQuery('check_ins_of', (db) =>
  db
    .select()
    .from(checkIns)
    .where(eq(checkIns.userId, sql.placeholder('userId')))
    .orderBy(desc(checkIns.at)),
);

/** Newest first. */
export function readCheckIns(db: Db, userId: string): Promise<CheckInRow[]> {
  return checkInsOf(db).execute({ userId });
}
