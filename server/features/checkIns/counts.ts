import { and, eq, not } from 'drizzle-orm';

import type { Context } from '@/server/context';
import { checkIns } from '@/server/db/schema/checkIns';

/** A winery's public count. It leaves out private check-ins, and so those of closed accounts. */
export function checkInCount({ db }: Context, wineryId: string): Promise<number> {
  return db.$count(checkIns, and(eq(checkIns.wineryId, wineryId), not(checkIns.private)));
}
