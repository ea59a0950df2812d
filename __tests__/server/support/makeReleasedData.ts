// Run once for each release, after `npm test`: npx tsx __tests__/server/support/makeReleasedData.ts
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { sql } from 'drizzle-orm';

import { requestCode } from '@/core/api/accounts';
import { cancelBooking } from '@/core/api/bookings';
import { reportProblem } from '@/core/api/catalogue';
import { episodeCalls, uploadAudio } from '@/core/api/editorialStaff';
import { getFeed, setCheers } from '@/core/api/feed';
import { blockPerson } from '@/core/api/friends';
import { reportProgress, startTour } from '@/core/api/tours';
import { found } from '@/core/refusal';
import { HOUR_MS, isoAfter } from '@/core/time/zones';
import { version } from '@/package.json';
import { contentLoads } from '@/server/db/schema/editorial';
import { reconcileBookings } from '@/server/features/bookings/reconcile';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { fingerprintOf } from '@/server/features/editorial/contentFolder';
import { removeUnusedFiles } from '@/server/features/files/sweep';

import { formWith, toneWav } from './editorFiles';
import { makeFriends, writeWine } from './journal';
import { liveIn } from './livedIn';
import { openMarket } from './market';
import { FIXTURES_DIR, releasedViews, type ReleasedData } from './releasedData';
import { addClipAt, drawMap, uploadRoads } from './tinyMaps';
import { checkIn } from './visits';

const market = await openMarket();
const world = await liveIn(market);
const { server, administrator, regionId } = market;
const { ctx } = server;
const { traveller, operator, requestId, departureId } = world;
const { stopIds } = world.known;
const tour = { id: randomUUID() };

async function publish() {
  const upload = (seconds: number) =>
    administrator.call(uploadAudio, { form: formWith(toneWav(seconds)) });
  const { audioKey } = await upload(0.5);
  const words = { title: 'Harvest', description: '', transcript: 'Once upon a vine' };
  await administrator.call(episodeCalls.create, {
    body: { ...words, status: 'published', audioKey, regionId, memberOnly: false },
  });
  await upload(0.6);
  await removeUnusedFiles.run(ctx);
  await addClipAt(ctx, regionId, [4.2, 4.5], { id: 'story', audioKey });
  await uploadRoads(
    server,
    'valley.osm',
    drawMap([
      {
        through: [
          [4.2, 2],
          [4.2, 4],
          [4.2, 7],
        ],
      },
    ]),
  );
  await ctx.db
    .insert(contentLoads)
    .values({ folder: 'content', fingerprint: await fingerprintOf(ctx.settings.dataDir) });
}

async function travel() {
  market.setTime(isoAfter(ctx.now(), HOUR_MS));
  await traveller.call(startTour, { params: tour, body: { mode: 'drive', loop: false, stopIds } });
  const plays = [{ clipId: 'story', playedAt: ctx.now() }];
  await traveller.call(reportProgress, { params: tour, body: { plays, legsDone: 1, legCount: 1 } });
  const winery = found((await readCatalogue(ctx)).wineries.get(stopIds[1] ?? ''), 'Winery');
  await checkIn(traveller, winery, ctx.now());
  await traveller.call(reportProblem, {
    params: { id: winery.id },
    body: { id: randomUUID(), kind: 'hours', note: 'Shut on Mondays' },
  });
  const { params, amountMinor } = await market.buy(traveller, departureId, 1);
  await traveller.call(cancelBooking, { params, body: { quotedRefundMinor: amountMinor } });
  await reconcileBookings.run(ctx);
}

async function socialise() {
  const friend = await server.signIn({ username: 'neighbour', displayName: 'Neighbour' });
  await makeFriends(traveller, friend);
  await writeWine(friend, { shared: true });
  for (const { id } of (await traveller.call(getFeed)).items)
    await traveller.call(setCheers, { params: { id }, body: { cheered: true } });
  await traveller.call(blockPerson, { params: { id: (await server.signIn()).id } });
  await server.call(requestCode, { body: { contact: 'newcomer@example.com' } });
}

await publish();
await travel();
await socialise();

const select = async (query: string) => (await ctx.db.execute(sql.raw(query))).rows;
const tables: ReleasedData['tables'] = {};
for (const { tablename } of await select(
  `select tablename from pg_tables where schemaname = 'public' order by 1`,
)) {
  const rows = await select(`select to_json(t) as row from "${tablename}" t`);
  tables[String(tablename)] = rows.map(({ row }) => row as object);
}
const media: ReleasedData['media'] = {};
for (const key of await ctx.media.keys())
  media[key] = (await buffer(await ctx.media.read(key))).toString('base64');
const known = {
  tokens: {
    traveller: traveller.token,
    operator: operator.token,
    administrator: administrator.token,
  },
  ids: { requestId, departureId, regionId, tourId: tour.id },
};
const data: ReleasedData = {
  migrations: (await select('select id from drizzle.__drizzle_migrations')).length,
  now: ctx.now(),
  tables,
  sequences: (await select(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = 'public' and last_value is not null`,
  )) as ReleasedData['sequences'],
  media,
  ...known,
  views: await releasedViews(server.baseUrl, known),
};
await writeFile(join(FIXTURES_DIR, `server-${version}.json`), JSON.stringify(data));
await market.stop();
