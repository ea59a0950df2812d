import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import type { Connection } from '@/server/db/database';
import { connectEmbedded } from '@/server/db/embedded';
import { openPostgres } from '@/server/db/postgres';

// Under node_modules, so that a new PGlite never meets an old blank.
export const BLANK_DATABASE = join(
  import.meta.dirname,
  '../../../node_modules/.cache/blank-database.tar',
);

/** Set to run the server's tests on PostgreSQL instead of the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Makes an empty database on the PostgreSQL server at `serverUrl`. */
export async function createPostgresDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(serverUrl);
  url.pathname = name;
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
    /** Drops every connection, and refuses new ones until `comeBack`. */
    async goAway() {
      await administer(`alter database ${name} allow_connections false`);
      // Those in a lock go last, so that the work which they wake finds no other connection left.
      for (const test of ['not in', 'in']) {
        await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'
          and pid ${test} (select pid from pg_locks where locktype = 'advisory')`);
      }
    },
    comeBack: () => administer(`alter database ${name} allow_connections true`),
  };
}

export async function openTestDatabase(): Promise<Connection> {
  if (!POSTGRES_URL) {
    return connectEmbedded(
      await PGlite.create({ loadDataDir: new Blob([await readFile(BLANK_DATABASE)]) }),
    );
  }
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
  const connection = await openPostgres(url);
  return { ...connection, close: () => connection.close().then(drop) };
}
