import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';

import { listEdits, listProblemReports } from '@/core/api/editorialStaff';
import { getFeed } from '@/core/api/feed';
import { listFriends } from '@/core/api/friends';
import { getLeaderboard } from '@/core/api/leaderboards';
import { listEpisodes } from '@/core/api/podcasts';
import { listRoadReach } from '@/core/api/roadsStaff';
import { getTour } from '@/core/api/tours';
import { MIGRATIONS_DIR } from '@/server/paths';

import { clientFor } from './client';
import { ownViews } from './livedIn';

export const FIXTURES_DIR = join(import.meta.dirname, '../../fixtures');

/** A database and its media as one release left them, with what three of its users saw. */
export type ReleasedData = {
  /** How many migrations that release had. */
  migrations: number;
  now: string;
  tables: Record<string, object[]>;
  sequences: { name: string; value: string }[];
  /** In base64, by key. */
  media: Record<string, string>;
  tokens: Record<'traveller' | 'operator' | 'administrator', string>;
  ids: Record<'requestId' | 'departureId' | 'regionId' | 'tourId', string>;
  views: object;
};

export async function releasedViews(
  baseUrl: string,
  { tokens, ids }: Pick<ReleasedData, 'tokens' | 'ids'>,
) {
  const traveller = clientFor(baseUrl, tokens.traveller);
  const administrator = clientFor(baseUrl, tokens.administrator);
  return {
    ...(await ownViews(traveller, clientFor(baseUrl, tokens.operator), ids)),
    tour: await traveller(getTour, { params: { id: ids.tourId } }),
    board: await traveller(getLeaderboard, { params: { id: ids.regionId } }),
    friends: await traveller(listFriends),
    feed: await traveller(getFeed),
    podcasts: await traveller(listEpisodes),
    edits: await administrator(listEdits),
    reports: await administrator(listProblemReports),
    roads: await administrator(listRoadReach),
  };
}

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
