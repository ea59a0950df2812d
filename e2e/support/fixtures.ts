import { setTimeout } from 'node:timers/promises';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';

import { signInToDemo } from '@/__tests__/server/support/demoUser';
import type { StaffRole } from '@/core/accounts/roles';
import { addDays, instantAt, localDate, MINUTE_MS } from '@/core/time/zones';

import { staffStorage, storageStateOf, travellerStorage, type Storage } from './signedIn';

const BLENHEIM = { latitude: -41.5134, longitude: 173.9612, accuracy: 10 };
const DESKTOP = { width: 1280, height: 860 };
/** Days turn at the winery, and the leaderboard's month in UTC. */
const ZONES = ['Pacific/Auckland', 'UTC'];
const MIDNIGHT_MARGIN_MS = 2 * MINUTE_MS;

export const demoUrl = () => process.env.DEMO_URL ?? '';

type Opener = (
  options: BrowserContextOptions,
  storage: Storage,
) => ReturnType<BrowserContext['newPage']>;

async function asTraveller(open: Opener, options: BrowserContextOptions = {}) {
  const session = await signInToDemo(demoUrl());
  const storage = travellerStorage(session);
  return {
    ...session,
    page: await open({ permissions: ['geolocation'], geolocation: BLENHEIM, ...options }, storage),
  };
}

async function asStaff(open: Opener, role: StaffRole) {
  const session = await signInToDemo(demoUrl(), `${role}@demo.example`);
  return { ...session, page: await open({ viewport: DESKTOP }, staffStorage(session)) };
}

export type Traveller = Awaited<ReturnType<typeof asTraveller>>;

type Fixtures = {
  /** The demo runs on the real clock, so a test that would straddle midnight waits for it. */
  oneDay: void;
  openBrowser: Opener;
  /** A new signed-in user in a browser of their own, in Blenheim. Go to `/app/…` yourself. */
  newTraveller: (options?: BrowserContextOptions) => Promise<Traveller>;
  /** The demo's sample account for the role. Go to `/console/…` yourself. */
  newStaff: (role: StaffRole) => Promise<Traveller>;
};

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from this pattern
  baseURL: ({}, use) => use(demoUrl()),
  oneDay: [
    // eslint-disable-next-line no-empty-pattern -- as above
    async ({}, use) => {
      for (const zone of ZONES) {
        const tomorrow = addDays(localDate(Date.now(), zone), 1);
        const leftMs = instantAt(tomorrow, '00:00', zone).getTime() - Date.now();
        if (leftMs < MIDNIGHT_MARGIN_MS) await setTimeout(leftMs + 1);
      }
      await use();
    },
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
  ],
  async openBrowser({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (options, storage) => {
      const context = await browser.newContext({
        ...options,
        storageState: storageStateOf(demoUrl(), storage),
      });
      contexts.push(context.on('weberror', (error) => crashes.push(String(error.error().stack))));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
  newTraveller: ({ openBrowser }, use) => use((options) => asTraveller(openBrowser, options)),
  newStaff: ({ openBrowser }, use) => use((role) => asStaff(openBrowser, role)),
});

export { expect };
