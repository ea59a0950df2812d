import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { DRIZZLE_OPTIONS, type Connection, type Db } from '@/server/db/database';
import { MIGRATIONS_DIR } from '@/server/paths';

const POOL_SIZE = 16;
const RECONNECT_MS = 500;
const MIGRATION_LOCK = 7_468_101;

export async function openPostgres(connectionString: string): Promise<Connection> {
  const config = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    options: '-c TimeZone=UTC -c jit=off',
  };
  await migrateAlone(config);

  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  // A dropped connection fails its own query; unheard, the event would also end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const listeners = new Set<pg.Client>();
  let closed = false;

  const listen: Connection['listen'] = async (channel, onPayload, onGap) => {
    const client = new pg.Client(config);
    listeners.add(client);
    client.on('error', ignore).on('notification', ({ payload = '' }) => onPayload(payload));
    client.once('end', () => {
      listeners.delete(client);
      const reconnect = () => closed || listen(channel, onPayload, onGap).then(onGap, ignore);
      setTimeout(reconnect, RECONNECT_MS).unref();
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  };

  return {
    db: drizzle({ client: pool, ...DRIZZLE_OPTIONS }) as unknown as Db,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}

/** Processes that start together take turns; the lock goes with the connection. */
async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

function ignore(): void {}
