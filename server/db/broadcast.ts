import { EventEmitter } from 'node:events';

import { sql } from 'drizzle-orm';

import type { Connection, Db } from '@/server/db/database';

const CHANNEL = 'broadcast';
const GAP = Symbol('gap');

/** A kind of message between server processes. Payloads are JSON under 8,000 bytes. */
export type Topic<Payload> = { name: string; payload?: Payload };

export type Broadcasts = {
  on<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void): void;
  /** The database connection was lost for a while, and messages with it. */
  onGap(listener: () => void): void;
};

/** Reaches every process, this one included. Inside a transaction it leaves only on commit. */
export async function broadcast<Payload>(
  db: Db,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic.name, payload])})`);
}

export async function receiveBroadcasts(connection: Connection): Promise<Broadcasts> {
  const emitter = new EventEmitter().setMaxListeners(0);
  await connection.listen(
    CHANNEL,
    (text) => emitter.emit(...(JSON.parse(text) as [string, unknown])),
    () => emitter.emit(GAP),
  );
  return {
    on: (topic, listener) => void emitter.on(topic.name, listener),
    onGap: (listener) => void emitter.on(GAP, listener),
  };
}
