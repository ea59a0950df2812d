import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { getMe, requestCode, updateMe, verifyCode } from '@/core/api/accounts';
import { saveWineryForLater } from '@/core/api/atlas';
import { createBooking, getBooking } from '@/core/api/bookings';
import { getSuggestedTour, reportProblem } from '@/core/api/catalogue';
import { createCheckIn } from '@/core/api/checkIns';
import { requestTasting, sendMessage } from '@/core/api/concierge';
import { listQueue, listSettled, replyToRequest } from '@/core/api/conciergeStaff';
import { deleteAccount, ERASED_WITHIN_DAYS, previewDeletion } from '@/core/api/deletion';
import { getFeed, setCheers } from '@/core/api/feed';
import { blockPerson, listFriends, searchPeople } from '@/core/api/friends';
import { deleteEntry } from '@/core/api/journal';
import { getLeaderboard } from '@/core/api/leaderboards';
import { listGuidedTours } from '@/core/api/marketplace';
import { purchaseLocally } from '@/core/api/membership';
import { planTour, reportProgress, startTour } from '@/core/api/tours';
import { found } from '@/core/refusal';
import { addDays, DAY_MS, isoAfter, localDate } from '@/core/time/zones';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { STARTER_CONTENT_DIR } from '@/server/paths';

import { eventually } from './support/eventually';
import { fetchPhoto, makeFriends, upload, writeWine } from './support/journal';
import { serverForFile } from './support/sharedServer';

const server = await serverForFile({ contentFolders: [STARTER_CONTENT_DIR], withSamples: true });
const { db, now } = server.ctx;

/** In everything that the leaver types, and in what is written to them. */
const MARK = 'zinfandella';
const STAFF_TABLES = ['catalogue_edits', 'operators'];
const region = { id: 'nz-marlborough' };
const [leaver, friend, foe] = [await server.signIn(), await server.signIn(), await server.signIn()];
const agent = await server.signIn({ role: 'agent' });
const filesBefore = await server.ctx.media.keys();

async function travel() {
  const { stopIds } = await leaver.call(getSuggestedTour, { params: region });
  const body = { mode: 'drive' as const, loop: false, stopIds };
  const params = { id: randomUUID() };
  const { clips } = await leaver.call(planTour, { body });
  await leaver.call(startTour, { params, body });
  const plays = clips.map(({ id }) => ({ clipId: id, playedAt: now() }));
  await leaver.call(reportProgress, { params, body: { plays, legsDone: 1, legCount: 2 } });

  const winery = found((await readCatalogue(server.ctx)).wineries.get(stopIds[0] ?? ''), 'Winery');
  const place = { wineryId: winery.id, lat: winery.lat + 0.000123456, lng: winery.lng };
  await leaver.call(createCheckIn, {
    body: { id: randomUUID(), ...place, at: now(), accuracyM: 5 },
  });
  await leaver.call(saveWineryForLater, {
    params: { id: stopIds[1] ?? '' },
    body: { saved: true },
  });
  await leaver.call(reportProblem, {
    params: { id: winery.id },
    body: { id: randomUUID(), kind: 'other', note: MARK },
  });
  return { ...place, tourId: params.id };
}

async function socialise() {
  await leaver.call(updateMe, { body: { username: MARK, displayName: MARK } });
  await makeFriends(leaver, friend);
  await leaver.call(blockPerson, { params: { id: foe.id } });
  await foe.call(blockPerson, { params: { id: leaver.id } });
  await upload(leaver);
  await leaver.call(deleteEntry, { params: await writeWine(leaver, { note: MARK }) });
  const photoKey = await upload(leaver);
  await writeWine(leaver, { wineName: MARK, photoKey, shared: true });
  await writeWine(friend, { shared: true });
  for (const { id } of (await friend.call(getFeed)).items) {
    for (const { call } of [leaver, friend])
      await call(setCheers, { params: { id }, body: { cheered: true } });
  }
  return photoKey;
}

async function book(wineryId: string) {
  await leaver.call(purchaseLocally, { body: { id: randomUUID(), productId: 'yearly' } });
  const date = addDays(localDate(now(), 'UTC'), 5);
  const request = { id: randomUUID() };
  await leaver.call(requestTasting, {
    body: { ...request, wineryId, date, partySize: 2, window: 'midday', notes: MARK },
  });
  await leaver.call(sendMessage, { params: request, body: { id: randomUUID(), body: MARK } });
  await agent.call(replyToRequest, { params: request, body: { id: randomUUID(), body: MARK } });

  const { items } = await leaver.call(listGuidedTours, { params: region });
  const departure = items
    .flatMap((tour) => tour.departures)
    .find((each) => each.date >= date && each.seatsLeft > 0);
  const booking = await leaver.call(createBooking, {
    body: { id: randomUUID(), departureId: found(departure, 'Departure').id, partySize: 1 },
  });
  const card = new URLSearchParams({ number: '4242424242424242' });
  await fetch(booking.checkoutUrl ?? '', { method: 'POST', body: card, redirect: 'manual' });
  const statusNow = async () =>
    (await leaver.call(getBooking, { params: { id: booking.id } })).status;
  await eventually(async () => expect(await statusNow()).toMatch(/paid|confirmed/));
  return booking;
}

/** Reads every row of every table as text, so that a table added later is searched too. */
async function tablesHolding(...needles: string[]): Promise<string[]> {
  const { rows: tables } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const name of tables.map(({ tablename }) => String(tablename))) {
    const { rows } = await db.execute(sql`select t::text as row from ${sql.identifier(name)} t`);
    if (rows.some(({ row }) => needles.some((needle) => String(row).includes(needle))))
      holding.push(name);
  }
  return holding;
}

async function tablesReferringToUsers(): Promise<string[]> {
  const { rows } = await db.execute(
    sql`select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  return rows.map(({ name }) => String(name));
}

const visit = await travel();
const photoKey = await socialise();
const booking = await book(visit.wineryId);
const personal = [leaver.id, leaver.contact, MARK, photoKey, visit.tourId, String(visit.lat)];

async function whatOthersSee(): Promise<string> {
  return JSON.stringify([
    await friend.call(getFeed),
    await friend.call(listFriends),
    await foe.call(listFriends),
    await friend.call(searchPeople, { query: { q: MARK } }),
    await friend.call(getLeaderboard, { params: region, query: { period: 'allTime' } }),
    await agent.call(listQueue),
    await agent.call(listSettled),
  ]);
}

describe('deleting an account', () => {
  it('is tested on a user with rows in every table that can hold a traveller', async () => {
    const used = await tablesHolding(leaver.id);
    const unused = (await tablesReferringToUsers()).filter((name) => !used.includes(name));
    expect(unused.sort()).toEqual(STAFF_TABLES);
    expect(await whatOthersSee()).toContain(MARK);
  });

  it('first says what becomes of each future booking', async () => {
    const { id, amountMinor } = booking;
    expect((await leaver.call(previewDeletion)).bookings).toMatchObject([
      { id, paidMinor: amountMinor, refundMinor: amountMinor },
    ]);
  });

  it('signs the user out and hides them at once', async () => {
    await leaver.call(deleteAccount);
    await expect(leaver.call(getMe)).rejects.toMatchObject({ status: 401 });
    expect(await whatOthersSee()).not.toMatch(new RegExp(`${MARK}|${leaver.id}`));
    expect((await friend.call(getFeed)).items).toMatchObject([{ cheersCount: 1 }]);
    expect((await fetchPhoto(server, friend, photoKey)).statusCode).toBe(404);
  });

  it('erases everything personal in time, and keeps the money records', async () => {
    await server.runJobs();
    server.setTime(isoAfter(now(), (ERASED_WITHIN_DAYS - 1) * DAY_MS));
    await server.runJobs();
    expect(await tablesHolding(...personal)).toEqual([]);
    expect((await server.ctx.media.keys()).sort()).toEqual(filesBefore.toSorted());
    expect(await tablesHolding(booking.id)).toEqual(['bookings', 'money_entries', 'refunds']);
  });

  it('frees the contact for a new, empty account straight away', async () => {
    const { contact, id, call } = await server.signIn();
    await call(deleteAccount);
    const { demoCode: code = '' } = await server.call(requestCode, { body: { contact } });
    const { user } = await server.call(verifyCode, { body: { contact, code } });
    expect(user.id).not.toBe(id);
  });
});
