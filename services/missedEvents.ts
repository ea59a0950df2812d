import { listBookings } from '@/core/api/bookings';
import { listRequests } from '@/core/api/concierge';
import type { LiveEvent } from '@/core/api/events';
import { call } from '@/services/api';
import { readText, removeFile, writeText } from '@/services/files';
import { takeTurns } from '@/services/turns';

const SEEN_FILE = 'push/seen-v1.json';

/** By the id of a request or a booking. */
type Seen = Record<string, { status: string; updatedAt?: string }>;

const inTurn = takeTurns();

/** What became of the traveller's requests and bookings since the last look, as the socket would have told it. */
export function eventsSinceLastLook(travellerId: string): Promise<LiveEvent[]> {
  // With no signal nothing is marked as seen, so the next look finds the same changes.
  return inTurn(() => look(travellerId)).catch(() => []);
}

export function forgetLastLook(): Promise<void> {
  return removeFile(SEEN_FILE);
}

async function look(travellerId: string): Promise<LiveEvent[]> {
  const [requests, bookings, stored] = await Promise.all([
    call(listRequests),
    call(listBookings),
    readText(SEEN_FILE),
  ]);
  const before: Seen = JSON.parse(stored ?? '{}');
  const seen: Seen = {};
  const events: LiveEvent[] = [];

  for (const { id, status, updatedAt, awaitsReply, winery } of requests.items) {
    seen[id] = { status, updatedAt };
    const known = before[id];
    if (!known) continue;
    const about = { requestId: id, travellerId, wineryName: winery.name };
    if (known.status !== status) events.push({ type: 'request.status', status, ...about });
    else if (known.updatedAt !== updatedAt && !awaitsReply)
      events.push({ type: 'message.new', senderRole: 'agent', ...about });
  }
  for (const { id, status, title } of bookings.items) {
    seen[id] = { status };
    if (before[id] && before[id].status !== status)
      events.push({ type: 'booking.status', bookingId: id, status, title });
  }

  await writeText(SEEN_FILE, JSON.stringify(seen));
  return events;
}
