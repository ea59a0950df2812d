import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { getAtlas } from '@/core/api/atlas';
import { createCheckIn, type NewCheckIn } from '@/core/api/checkIns';
import { NoAnswer } from '@/core/api/client';
import { Refusal } from '@/core/refusal';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import {
  openQueue,
  type QueuedWrite,
  type QueueStorage,
  type WriteKind,
} from '@/services/outbox/queue';

import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import { visitTo } from './support/visits';

const server = await serverForFile();
const winery = await addWinery(server.ctx, (await addRegion(server.ctx)).id);

type Guard = <T>(step: () => T) => Promise<T>;

const never = () => new Promise<never>(() => {});

function storageOn(disk: Map<string, string>, guard: Guard = async (step) => step()): QueueStorage {
  return {
    getAllKeys: async () => [...disk.keys()].reverse(),
    getItem: async (key) => disk.get(key) ?? null,
    setItem: (key, value) => guard(() => void disk.set(key, value)),
    removeItem: (key) => guard(() => void disk.delete(key)),
  };
}

async function launch(storage: QueueStorage, kinds: WriteKind[], accountId = 'ada') {
  const seen = { writes: [] as QueuedWrite[] };
  const queue = await openQueue({
    storage,
    accountId,
    kindNamed: (name) => kinds.find((kind) => kind.name === name),
    onChange: (writes) => (seen.writes = writes),
  });
  return { ...queue, seen };
}

const fate = fc.oneof(
  { weight: 5, arbitrary: fc.constant('fine') },
  { weight: 4, arbitrary: fc.constantFrom('killBefore', 'killAfter', 'requestLost', 'replyLost') },
);

test('through kills and a failing network, every stored write arrives once, in order', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.boolean(), { minLength: 3, maxLength: 8 }),
    fc.array(fate, { minLength: 10, maxLength: 50 }),
    async (waits, script) => {
      const fates = [...script];
      const user = await server.signIn();
      const disk = new Map<string, string>();
      const stored: NewCheckIn[] = [];
      const arrivals: string[] = [];

      /** One life of the app. Once it is killed, no step of it ever runs or returns. */
      async function live() {
        let isAlive = true;
        let die = () => {};
        const death = new Promise<void>((resolve) => (die = resolve));
        const kill = () => ((isAlive = false), die(), never());
        async function mortal<T>(step: (fate?: string) => T) {
          if (!isAlive) return never();
          const next = fates.shift();
          if (next === 'killBefore') return kill();
          const result = await step(next);
          return next === 'killAfter' || !isAlive ? kill() : result;
        }
        const kind: WriteKind<NewCheckIn> = {
          name: 'checkIn',
          lane: 'visits',
          send: (body) =>
            mortal(async (next) => {
              if (next === 'requestLost') throw new NoAnswer('offline');
              arrivals.push(body.id);
              await user.call(createCheckIn, { body });
              if (next === 'replyLost') throw new NoAnswer('timeout');
            }),
        };
        const queue = await launch(storageOn(disk, mortal), [kind]);
        const untilDeath = (work: Promise<unknown>) => Promise.race([work, death]);
        return { queue, kind, untilDeath, isAlive: () => isAlive };
      }

      let app = await live();
      for (const [index, waitsForSync] of waits.entries()) {
        const visit = visitTo(winery, isoAfter('2026-06-01T00:00:00Z', index * DAY_MS));
        let wasPromised = false;
        await app.untilDeath(app.queue.add(app.kind, visit).then(() => (wasPromised = true)));
        const isOnDisk = [...disk.values()].some((text) => text.includes(visit.id));
        if (wasPromised || isOnDisk) stored.push(visit);
        if (waitsForSync) await app.untilDeath(app.queue.drain());
        if (!app.isAlive()) app = await live();
      }
      fates.length = 0;
      await app.untilDeath(app.queue.drain());
      await (await live()).queue.drain();

      const { checkIns } = await user.call(getAtlas);
      expect(checkIns.reverse()).toMatchObject(stored.map(({ id, at }) => ({ id, at })));
      const withoutRetries = arrivals.filter((id, index) => id !== arrivals[index - 1]);
      expect(withoutRetries).toEqual(stored.map(({ id }) => id));
      expect(disk.size).toBe(0);
    },
  );
  await fc.assert(property, { numRuns: 30 });
});

function kindThat(send: WriteKind<string>['send'], name = 'note', lane = name) {
  return { name, lane, send: vi.fn(send) };
}

test.each([
  new NoAnswer('timeout'),
  new NoAnswer('serverFault'),
  new Refusal(401, 'signedOut', 'Sign in'),
  new Refusal(429, 'tooMany', 'Slow down'),
])('a write is kept after "$message"', async (error) => {
  const note = kindThat(() => Promise.reject(error));
  const queue = await launch(storageOn(new Map()), [note]);
  expect(await (await queue.add(note, 'first')).outcome).toEqual({ status: 'waiting' });

  note.send.mockResolvedValue('saved');
  expect(await (await queue.add(note, 'second')).outcome).toEqual({
    status: 'sent',
    result: 'saved',
  });
  expect(note.send.mock.calls.flat()).toEqual(['first', 'first', 'second']);
});

test('a refused write is sent once, holds up nothing, and keeps its text through a kill', async () => {
  const storage = storageOn(new Map());
  const note = kindThat(async (text) => {
    if (text === 'bad') throw new Refusal(422, 'no', 'Not allowed');
  });
  const queue = await launch(storage, [note]);
  const { key } = await queue.add(note, 'bad');
  await (
    await queue.add(note, 'good')
  ).outcome;

  const restarted = await launch(storage, [note]);
  await restarted.drain();
  expect(note.send.mock.calls.flat()).toEqual(['bad', 'good']);
  expect(restarted.seen.writes).toMatchObject([
    { payload: 'bad', refusal: { message: 'Not allowed' } },
  ]);
  await restarted.discard(key);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a stuck photo blocks no check-in', async () => {
  const photo = kindThat(never, 'photo');
  const visit = kindThat(async () => 'saved', 'visit');
  const queue = await launch(storageOn(new Map()), [photo, visit]);
  await queue.add(photo, 'large.jpg');
  expect(await (await queue.add(visit, 'here')).outcome).toMatchObject({ status: 'sent' });
});

test("one account never sends another's writes, and a damaged record costs no other", async () => {
  const disk = new Map([['outbox.v1.ada.000000000001-x', '{"key":']]);
  const note = kindThat(async () => {});
  const signedOut = await launch(storageOn(disk), [note]);
  signedOut.close();
  await signedOut.add(note, "ada's");

  await (await launch(storageOn(disk), [note], 'bo')).drain();
  expect(note.send).not.toHaveBeenCalled();
  await (await launch(storageOn(disk), [note])).drain();
  expect(note.send.mock.calls.flat()).toEqual(["ada's"]);
});
