import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { getServerInfo, listStaff, requestCode } from '@/core/api/accounts';
import { getSuggestedTour, listRegions } from '@/core/api/catalogue';
import { requestTasting } from '@/core/api/concierge';
import { claimRequest, confirmRequest } from '@/core/api/conciergeStaff';
import type { SocketMessage } from '@/core/api/events';
import { searchPeople } from '@/core/api/friends';
import { addEntry, getEntry, listEntries, uploadPhoto } from '@/core/api/journal';
import { keepSocketOpen } from '@/core/api/liveSocket';
import { listGuidedRegions } from '@/core/api/marketplace';
import { purchaseLocally } from '@/core/api/membership';
import { planTour } from '@/core/api/tours';
import { PRODUCT_IDS } from '@/core/membership/products';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import { broadcast } from '@/server/db/broadcast';
import type { Db } from '@/server/db/database';
import { noticeQueued, sendNotices } from '@/server/features/notices/outbox';
import { RATE_LIMITS } from '@/server/http/rateLimits';

import { createPostgresDatabase, POSTGRES_URL } from './support/databases';
import {
  prepareDeployment,
  runProgram,
  UNKNOWN_MAILBOX,
  type Deployment,
  type ServeProcess,
} from './support/deployment';
import { plainPicture } from './support/journal';

const ADMINISTRATOR = 'owner@example.com';
const MARLBOROUGH = { params: { id: 'nz-marlborough' } };
const PATIENTLY = { timeout: 180_000, interval: 500 };

describe.skipIf(!POSTGRES_URL)(
  'two serve processes (needs PostgreSQL: npm run test:production)',
  { timeout: 400_000 },
  () => {
    let deployment: Deployment;
    let one: ServeProcess;
    let two: ServeProcess;

    beforeAll(async () => {
      deployment = await prepareDeployment(POSTGRES_URL ?? '');
      const start = () => deployment.serve({ TRUSTED_PROXIES: '127.0.0.1' });
      [one, two] = await Promise.all([start(), start()]);
      await runProgram(['admin', ADMINISTRATOR], deployment.env);
      await runProgram(['load-starter'], deployment.env);
    });
    afterAll(() => deployment.stop());

    test('have none of the demo’s shortcuts', async () => {
      expect(await one.as(null)(getServerInfo)).toEqual({ mode: 'serve', sampleAccounts: [] });
      expect(await one.as(null)(requestCode, { body: { contact: 'a@example.com' } })).toEqual({});
      const { call } = await one.signIn(ADMINISTRATOR);
      expect((await call(listStaff)).items).toMatchObject([{ contact: ADMINISTRATOR }]);
      expect((await call(listGuidedRegions)).items).toEqual([]);
      expect((await call(searchPeople, { query: { q: 'sample' } })).items).toEqual([]);
      await expect(
        call(purchaseLocally, { body: { id: randomUUID(), productId: PRODUCT_IDS[0] } }),
      ).rejects.toMatchObject({ code: 'billingUnavailable' });
      expect((await fetch(`${one.baseUrl}/payments/NZ/events`, { method: 'POST' })).status).toBe(
        404,
      );
      expect(
        (await fetch(`${one.baseUrl}/health`)).headers.get('strict-transport-security'),
      ).toContain('max-age');
    });

    test('sign in by SMS, refuse an unknown mailbox, and log nothing private', async () => {
      const { token, user, call } = await two.signIn('+64215550100');
      expect(user.contact).toBe('+64215550100');
      await expect(
        two.as(null)(requestCode, { body: { contact: UNKNOWN_MAILBOX } }),
      ).rejects.toMatchObject({ code: 'undeliverable' });
      await call(listEntries, { query: { q: 'secretword' } });

      await vi.waitFor(() => expect(two.output()).toContain('"route":"/journal"'), PATIENTLY);
      for (const secret of [
        '64215550100',
        UNKNOWN_MAILBOX,
        'secretword',
        token,
        deployment.env.SECRET,
      ])
        expect(two.output()).not.toContain(secret);
    });

    test('both take up content and roads loaded while they run', async () => {
      const { token } = await one.signIn();
      for (const call of [one.as(token), two.as(token)]) {
        await vi.waitFor(async () => {
          const { items } = await call(listRegions);
          expect(items.find(({ id }) => id === MARLBOROUGH.params.id)?.roads).toBe('simplified');
        }, PATIENTLY);
        const { stopIds } = await call(getSuggestedTour, MARLBOROUGH);
        const plan = await call(planTour, { body: { mode: 'drive', loop: false, stopIds } });
        expect(plan.totalDistanceM).toBeGreaterThan(0);
      }
    });

    test('an event crosses to the other’s socket, and its notice is mailed once', async () => {
      const [traveller, agent] = [await one.signIn(), await two.signIn(ADMINISTRATOR)];
      const events: SocketMessage[] = [];
      onTestFinished(
        keepSocketOpen({
          baseUrl: one.baseUrl,
          token: traveller.token,
          open: (url) => new WebSocket(url),
          onMessage: (event) => events.push(event),
        }),
      );
      await vi.waitFor(() => expect(events).toEqual([{ type: 'ready' }]), PATIENTLY);

      const date = isoAfter(new Date().toISOString(), 7 * DAY_MS).slice(0, 10);
      const params = { id: randomUUID() };
      const [wineryId = ''] = (await traveller.call(getSuggestedTour, MARLBOROUGH)).stopIds;
      await traveller.call(requestTasting, {
        body: { ...params, wineryId, date, partySize: 2, window: 'morning' },
      });
      await agent.call(claimRequest, { params });
      await agent.call(confirmRequest, { params, body: { confirmedTime: '10:30' } });

      const notices = () =>
        deployment.sent.filter(
          ({ to, text }) => to === traveller.user.contact && text.startsWith('Your tasting for 2'),
        );
      await vi.waitFor(() => {
        expect(events).toContainEqual(expect.objectContaining({ status: 'confirmed' }));
        expect(notices()).toHaveLength(1);
      }, PATIENTLY);
    });

    test('a limit used up on one holds on the other, for that address alone', async () => {
      const guess = (server: ServeProcess, address: string) =>
        fetch(`${server.baseUrl}/auth/verify`, {
          method: 'POST',
          headers: { 'x-forwarded-for': address },
        });
      for (let tries = 0; tries < RATE_LIMITS.codeGuesses.max; tries++)
        expect((await guess(one, '203.0.113.1')).status).toBe(400);

      // Fewer tries than the second process would need to reach the limit by itself.
      await vi.waitFor(async () => expect((await guess(two, '203.0.113.1')).status).toBe(429), {
        timeout: 40_000,
        interval: 1000,
      });
      expect((await guess(two, '203.0.113.2')).status).toBe(400);
    });

    test('both outlive the database going away in the middle of a job', async () => {
      const { database } = deployment;
      const holder = new pg.Client(database.url).on('error', () => {});
      await holder.connect();
      await holder.query(`select pg_advisory_lock(hashtextextended('job ${sendNotices.name}', 0))`);
      await broadcast(drizzle({ client: holder }) as unknown as Db, noticeQueued, null);
      const waiters =
        'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))';
      await vi.waitUntil(async () => (await holder.query(waiters)).rowCount, PATIENTLY);

      await database.goAway();
      try {
        await vi.waitFor(
          () => expect(one.output() + two.output()).toContain('background work failed'),
          PATIENTLY,
        );
      } finally {
        await database.comeBack();
      }
      for (const server of [one, two])
        await vi.waitFor(() => server.as(null)(getServerInfo), PATIENTLY);
    });

    test('a backup restores on a new database and media folder', async () => {
      const { token, call } = await one.signIn();
      const form = new FormData();
      form.append(
        'file',
        new Blob([new Uint8Array(await plainPicture().jpeg().toBuffer())]),
        'a.jpg',
      );
      const { photoKey } = await call(uploadPhoto, { form });
      const entry = await call(addEntry, {
        body: { id: randomUUID(), wineName: 'Kept', note: '', rating: 5, photoKey },
      });

      const tool = (name: string, ...args: string[]) =>
        execFileSync(join(process.env.TEST_POSTGRES_PROGRAMS ?? '', name), args);
      const [dump, MEDIA_DIR] = [
        join(deployment.folder, 'tours.dump'),
        join(deployment.folder, 'copy'),
      ];
      tool(
        'pg_dump',
        '--format=custom',
        '--exclude-schema=pgboss',
        `--file=${dump}`,
        deployment.env.DATABASE_URL,
      );
      await cp(deployment.env.MEDIA_DIR, MEDIA_DIR, { recursive: true });
      const database = await createPostgresDatabase(POSTGRES_URL ?? '');
      tool('pg_restore', '--no-owner', '--single-transaction', `--dbname=${database.url}`, dump);
      const restored = await deployment.serve({ DATABASE_URL: database.url, MEDIA_DIR });
      onTestFinished(() => restored.stop().then(database.drop));

      const callRestored = restored.as(token);
      expect(await callRestored(getEntry, { params: { id: entry.id } })).toEqual(entry);
      const photo = await fetch(`${restored.baseUrl}/media/${photoKey}`, {
        headers: { authorization: `Bearer ${token}` },
      });
      expect(photo.headers.get('content-type')).toBe('image/jpeg');
      expect((await callRestored(getSuggestedTour, MARLBOROUGH)).stopIds).not.toEqual([]);
    });

    test('a stopping process finishes the request that it has begun', async () => {
      const { token } = await two.signIn();
      const slow = request(`${one.baseUrl}/journal`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
          expect: '100-continue',
        },
      });
      await once(slow, 'continue');
      const exitCode = one.stop();
      await vi.waitFor(() => expect(one.output()).toContain('"stopping"'), PATIENTLY);
      const id = randomUUID();
      await once(
        slow.end(JSON.stringify({ id, wineName: 'Last orders', note: '', rating: 3 })),
        'response',
      );

      expect(await exitCode).toBe(0);
      expect(await two.as(token)(getEntry, { params: { id } })).toMatchObject({
        wineName: 'Last orders',
      });
    });
  },
);
