import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WebSocket } from 'ws';

import type { StaffRole } from '@/core/accounts/roles';
import type { SocketMessage } from '@/core/api/events';
import { keepSocketOpen } from '@/core/api/liveSocket';
import { DAY_MS, isoAfter, type Moment } from '@/core/time/zones';
import type { Letter } from '@/server/adapters/courier';
import { diskMedia } from '@/server/adapters/diskMedia';
import type { MediaStore } from '@/server/adapters/mediaStore';
import type { Settings } from '@/server/context';
import { broadcast } from '@/server/db/broadcast';
import type { Connection } from '@/server/db/database';
import { entitlements } from '@/server/db/schema/accounts';
import { features } from '@/server/features';
import { openSession } from '@/server/features/accounts/sessions';
import { ensureUser, readUser } from '@/server/features/accounts/users';
import { startServer, type StartOptions } from '@/server/startServer';

import { clientFor } from './client';
import { openTestDatabase } from './databases';

type TestServerOptions = StartOptions & {
  settings?: Partial<Settings>;
  connection?: Connection;
  media?: MediaStore;
  /** What the clock shows at the start. It runs on from there until `setTime` stops it. */
  startsAt?: string;
};
type Person = {
  role?: StaffRole;
  member?: boolean;
  displayName?: string;
  username?: string;
  timeZone?: string;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/** The real server on loopback with a database of its own, a movable clock and jobs run on request. */
export async function startTestServer({
  settings,
  connection,
  media,
  startsAt,
  ...options
}: TestServerOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'wine-tour-guide-'));
  const letters: (Letter & { contact: string })[] = [];
  const closers: (() => void)[] = [];
  const clockOffsetMs = startsAt ? Date.parse(startsAt) - Date.now() : 0;
  let frozenAt: string | undefined;

  const { ctx, app, stop } = await startServer(
    {
      connection: connection ?? (await openTestDatabase()),
      settings: {
        mode: 'demo',
        dataDir,
        secret: 'test-secret',
        publicUrl: 'http://localhost',
        env: {},
        ...settings,
      },
      media: media ?? diskMedia(join(dataDir, 'media')),
      courier: { send: async (contact, letter) => void letters.push({ contact, ...letter }) },
      jobs: { start: async () => {}, nudge() {}, stop: async () => {} },
      now: () => frozenAt ?? isoAfter(Date.now(), clockOffsetMs),
    },
    options,
  );
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  ctx.settings.publicUrl = baseUrl;

  /** Broadcasts arrive in the order sent, so once this one is back, all before it are too. */
  async function drainBroadcasts() {
    const marker = { name: randomUUID() };
    const arrival = new Promise((resolve) => ctx.broadcasts.on(marker, resolve));
    await broadcast(ctx.db, marker, null);
    await arrival;
  }

  /** Resolves once connected, with the list that later events are added to. */
  async function listen(token: string) {
    await drainBroadcasts();
    const events: SocketMessage[] = [];
    return new Promise<SocketMessage[]>((resolve) => {
      const onMessage = (message: SocketMessage) =>
        message.type === 'ready' ? resolve(events) : events.push(message);
      closers.push(
        keepSocketOpen({ baseUrl, token, open: (url) => new WebSocket(url), onMessage }),
      );
    });
  }

  return {
    ctx,
    app,
    baseUrl,
    /** Mail and SMS that left the server. */
    letters,
    /** Calls with no token. */
    call: clientFor(baseUrl),
    /** Sessions last a year, so move the clock far before signing in. */
    setTime: (moment: Moment) => void (frozenAt = new Date(moment).toISOString()),
    async runJobs() {
      for (const job of features.flatMap(({ jobs = [] }) => jobs)) await job.run(ctx);
    },
    async signIn({ member, ...profile }: Person = {}) {
      const id = await ensureUser(ctx, `${randomUUID()}@example.com`, {
        ageConfirmed: true,
        ...profile,
      });
      if (member) {
        const expiresAt = isoAfter(ctx.now(), 365 * DAY_MS);
        await ctx.db
          .insert(entitlements)
          .values({ userId: id, productId: 'test', source: 'administrator', expiresAt });
      }
      const token = await openSession(ctx, id);
      const call = clientFor(baseUrl, token);
      return { ...(await readUser(ctx, id)), token, call, listen: () => listen(token) };
    },
    async stop() {
      closers.forEach((close) => close());
      await stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
