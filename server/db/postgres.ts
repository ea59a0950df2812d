import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { DRIZZLE_OPTIONS, type Connection, type Db } from '@/server/db/database';
import { MIGRATIONS_DIR } from '@/server/paths';

const POOL_SIZE = 16;
/**
 * A connection keeps the plans of its prepared queries, and one made while a table was small would
 * go on scanning it as it grows. Replacing connections bounds how far a table can outgrow a plan.
 */
const USES_PER_CONNECTION = 2000;
const RECONNECT_MS = 500;

export async function openPostgres(connectionString: string): Promise<Connection> {
  const config = clientConfig(connectionString);
  await whileLocked(connectionString, 'migrations', (client) =>
    migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR }),
  );

  const pool = new pg.Pool({ ...config, max: POOL_SIZE, maxUses: USES_PER_CONNECTION });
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

/** Processes that name the same key take turns. The lock goes with its connection, even in a crash. */
export async function whileLocked(
  connectionString: string,
  key: string,
  work: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client(clientConfig(connectionString)).on('error', ignore);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [key]);
    await work(client);
  } finally {
    await client.end();
  }
}

function clientConfig(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: '-c TimeZone=UTC -c jit=off',
  };
}

function ignore(): void {}
