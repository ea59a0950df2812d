import { and, count, eq, not, sql } from 'drizzle-orm';

import type { Context } from '@/server/context';
import { onlyRow } from '@/server/db/database';
import { preparedQuery } from '@/server/db/prepared';
import { checkIns } from '@/server/db/schema/checkIns';

const publicCount = preparedQuery('check_in_count', (db) =>
  db
    .select({ total: count() })
    .from(checkIns)
    .where(and(eq(checkIns.wineryId, sql.placeholder('wineryId')), not(checkIns.private))),
);

/** A winery's public count. It leaves out private check-ins, and so those of closed accounts. */
export async function checkInCount({ db }: Context, wineryId: string): Promise<number> {
  return onlyRow(await publicCount(db).execute({ wineryId })).total;
}
