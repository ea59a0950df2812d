import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createBooking, getBooking } from '@/core/api/bookings';
import { getGuidedTour } from '@/core/api/marketplace';
import {
  saveListing,
  saveOwnOperator,
  setVetted,
  type ListingForm,
} from '@/core/api/marketplaceStaff';
import { found } from '@/core/refusal';
import { signedDelivery, type PaymentEvent } from '@/server/payments/protocol';
import type { TestCard } from '@/server/payments/testProcessor/cards';
import { startTestProcessor } from '@/server/payments/testProcessor/service';

import { openTestDatabase } from './databases';
import { dailyListing } from './listings';
import { addRegion, addWinery } from './places';
import { startTestServer, type TestUser } from './testServer';

export type Market = Awaited<ReturnType<typeof openMarket>>;

/** A server whose New Zealand processor keeps its events back, for the test to deliver, or not. */
export async function openMarket(startAt = '2027-03-01T00:00:00.000Z') {
  const stateDir = await mkdtemp(join(tmpdir(), 'processor-'));
  const events: PaymentEvent[] = [];
  let now = startAt;
  const processor = await startTestProcessor({
    stateDir,
    key: randomUUID(),
    secret: `whsec_${randomBytes(24).toString('base64')}`,
    now: () => now,
    intercept: (event) => events.push(event),
  });
  const { url, key, secret } = processor.account;
  const env = { PAYMENTS_NZ_URL: url, PAYMENTS_NZ_KEY: key, PAYMENTS_NZ_SECRET: secret };
  const database = await openTestDatabase();
  const startProcess = () =>
    startTestServer({
      connection: { ...database, close: async () => {} },
      settings: { mode: 'serve', env },
    });

  const server = await startProcess();
  /** Takes the events and runs the jobs. It shares only the database with `server`. */
  let worker = server;
  server.setTime(now);
  const administrator = await server.signIn({ role: 'administrator' });
  const region = await addRegion(server.ctx);
  const winery = await addWinery(server.ctx, region.id);

  async function deliver(event: PaymentEvent, signWith = secret): Promise<number> {
    const answer = await fetch(
      `${worker.baseUrl}/payments/NZ/events`,
      signedDelivery(signWith, event),
    );
    await answer.text();
    return answer.status;
  }
  async function deliverAll() {
    for (const event of events.splice(0)) await deliver(event);
  }
  async function hold(guest: TestUser, departureId: string, partySize: number) {
    const booking = await guest.call(createBooking, {
      body: { id: randomUUID(), departureId, partySize },
    });
    const params = { id: booking.id };
    return { ...booking, params, read: () => guest.call(getBooking, { params }) };
  }

  return {
    server,
    administrator,
    regionId: region.id,
    till: processor.till,
    account: processor.account,
    /** Those not yet delivered by `deliverAll`. */
    events,
    deliver,
    deliverAll,
    hold,
    runJobs: () => worker.runJobs(),
    setTime(moment: string) {
      now = moment;
      for (const each of [server, worker]) each.setTime(now);
      // At once, where the processor's timer would answer at some moment of the next second.
      processor.till.answerLateCards();
    },
    async restartWorker() {
      if (worker !== server) await worker.stop();
      worker = await startProcess();
      worker.setTime(now);
    },
    async buy(
      guest: TestUser,
      departureId: string,
      partySize: number,
      card: TestCard = 'succeeds',
    ) {
      const booking = await hold(guest, departureId, partySize);
      processor.till.charge(booking.paymentRef, card);
      await deliverAll();
      return booking;
    },
    /** A new, vetted operator with one tour. */
    async addTour(fields: Partial<ListingForm> = {}) {
      const owner = await server.signIn({ role: 'operator' });
      const profile = {
        name: 'Test Vans',
        regionId: region.id,
        about: 'Made up.',
        phone: '+64 3 555 0100',
      };
      const { id: operatorId } = await owner.call(saveOwnOperator, { body: profile });
      await administrator.call(setVetted, { params: { id: operatorId }, body: { vetted: true } });
      const [params, form] = [{ id: randomUUID() }, dailyListing([winery.id], fields)];
      await owner.call(saveListing, { params, body: form });
      const departures = async () => (await owner.call(getGuidedTour, { params })).departures;
      const on = async (date: string) =>
        found(
          (await departures()).find((each) => each.date === date),
          'Departure',
        );
      return { owner, operatorId, params, form, departures, on };
    },
    async stop() {
      for (const each of new Set([worker, server])) await each.stop();
      await Promise.all([processor.stop(), database.close()]);
      await rm(stateDir, { recursive: true, force: true });
    },
  };
}
