import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';

import { MIGRATIONS_DIR } from '@/server/paths';

export const FIXTURES_DIR = join(import.meta.dirname, '../../fixtures');

/** A database as one release left it, with what two of its users saw. */
export type ReleasedData = {
  /** How many migrations that release had. */
  migrations: number;
  now: string;
  tables: Record<string, object[]>;
  sequences: { name: string; value: string }[];
  tokens: { traveller: string; operator: string };
  ids: { requestId: string; departureId: string };
  views: object;
};

/** Migrated only as far as that release was. */
export async function restoreReleased({
  migrations,
  tables,
  sequences,
}: ReleasedData): Promise<PGlite> {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'wine-tour-guide-'));
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  const journalFile = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalFile, 'utf8')) as { entries: object[] };
  await writeFile(journalFile, JSON.stringify({ entries: entries.slice(0, migrations) }));
  const client = await PGlite.create();
  await migrate(drizzle({ client }), { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });

  // Lets the tables fill in any order.
  await client.exec('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(tables)) {
    const { rows: writable } = await client.query<{ name: string }>(
      `select quote_ident(column_name) as name from information_schema.columns
       where table_schema = 'public' and table_name = $1 and is_generated = 'NEVER'`,
      [table],
    );
    const columns = writable.map(({ name }) => name).join();
    await client.query(
      `insert into "${table}" (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::"${table}", $1::text::json)`,
      [JSON.stringify(rows)],
    );
  }
  for (const { name, value } of sequences)
    await client.query('select setval($1, $2)', [name, value]);
  await client.exec('reset session_replication_role');
  return client;
}
