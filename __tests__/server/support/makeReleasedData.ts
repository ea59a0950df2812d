// Run once for each release, after `npm test`: npx tsx __tests__/server/support/makeReleasedData.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { version } from '@/package.json';

import { makeFriends, writeWine } from './journal';
import { liveIn, ownViews } from './livedIn';
import { openMarket } from './market';
import { FIXTURES_DIR, type ReleasedData } from './releasedData';
import { addClipAt } from './tinyMaps';

const market = await openMarket();
const { ctx } = market.server;
const world = await liveIn(market);
const { traveller, operator, requestId, departureId } = world;
const friend = await market.server.signIn({ username: 'neighbour' });
await makeFriends(traveller, friend);
await writeWine(friend, { shared: true });
await addClipAt(ctx, market.regionId, [1, 1]);

const select = async (query: string) => (await ctx.db.execute(sql.raw(query))).rows;
const tables: ReleasedData['tables'] = {};
for (const { tablename } of await select(
  `select tablename from pg_tables where schemaname = 'public' order by 1`,
)) {
  const rows = await select(`select to_json(t) as row from "${tablename}" t`);
  tables[String(tablename)] = rows.map(({ row }) => row as object);
}
const data: ReleasedData = {
  migrations: (await select('select id from drizzle.__drizzle_migrations')).length,
  now: ctx.now(),
  tables,
  sequences: (await select(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = 'public' and last_value is not null`,
  )) as ReleasedData['sequences'],
  tokens: { traveller: traveller.token, operator: operator.token },
  ids: { requestId, departureId },
  views: await ownViews(traveller.call, operator.call, world),
};
await writeFile(join(FIXTURES_DIR, `server-${version}.json`), JSON.stringify(data));
await market.stop();
