import type { StaffRole } from '@/core/accounts/roles';
import type { LiveEvent } from '@/core/api/events';
import { broadcast, type Topic } from '@/server/db/broadcast';
import type { Db } from '@/server/db/database';

// Keeps each broadcast under PostgreSQL's payload limit.
const USERS_PER_BROADCAST = 120;

type Audience = { userIds?: string[]; roles?: StaffRole[] };

export const liveEvents: Topic<Required<Audience> & { event: LiveEvent }> = { name: 'liveEvent' };

/** Sends to the audience's open sockets on every process. Pass the transaction that made the change. */
export async function sendEvent(
  db: Db,
  { userIds = [], roles = [] }: Audience,
  event: LiveEvent,
): Promise<void> {
  for (let from = 0; from === 0 || from < userIds.length; from += USERS_PER_BROADCAST) {
    const batch = userIds.slice(from, from + USERS_PER_BROADCAST);
    await broadcast(db, liveEvents, { userIds: batch, roles: from === 0 ? roles : [], event });
  }
}
