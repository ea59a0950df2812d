import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { cancelRequest, getRequest, requestTasting, sendMessage } from '@/core/api/concierge';
import {
  claimRequest,
  confirmRequest,
  declineRequest,
  getRequestDetail,
  listQueue,
  listSettled,
  replyToRequest,
} from '@/core/api/conciergeStaff';
import type { Input } from '@/core/api/endpoint';
import { MAX_OPEN_REQUESTS } from '@/core/concierge/rules';
import { addDays, isoAfter, MINUTE_MS } from '@/core/time/zones';
import { conciergeRequests } from '@/server/db/schema/concierge';

import { eventually } from './support/eventually';
import { addRegion, addWinery } from './support/places';
import { serverForFile } from './support/sharedServer';
import type { TestUser } from './support/testServer';

const server = await serverForFile();
// Already 11 January in New Zealand, and still the 10th in California.
server.setTime('2027-01-10T20:00:00Z');
const winery = await addWinery(server.ctx, (await addRegion(server.ctx)).id);
const napa = await addRegion(server.ctx, { timeZone: 'America/Los_Angeles' });
const agent = await server.signIn({ role: 'agent' });

async function ask(user: TestUser, fields: Partial<Input<typeof requestTasting>['body']> = {}) {
  const usual = { id: randomUUID(), wineryId: winery.id, date: '2027-02-01', partySize: 2 };
  const request = await user.call(requestTasting, {
    body: { ...usual, window: 'morning', ...fields },
  });
  return { ...request, params: { id: request.id } };
}

beforeEach(() => server.ctx.db.delete(conciergeRequests).then(() => {}));

describe('asking for a tasting', () => {
  it('takes today or later, at the winery', async () => {
    const user = await server.signIn();
    await expect(ask(user, { date: '2027-01-10' })).rejects.toMatchObject({ code: 'dateInPast' });
    expect((await ask(user, { date: '2027-01-11' })).status).toBe('submitted');
    const { id: wineryId } = await addWinery(server.ctx, napa.id);
    expect((await ask(user, { date: '2027-01-10', wineryId })).status).toBe('submitted');
  });

  it('takes a party of 1 to 20 at a listed winery', async () => {
    const user = await server.signIn();
    for (const partySize of [1, 20])
      expect(await ask(user, { partySize })).toMatchObject({ partySize });
    for (const partySize of [0, 21, 1.5]) {
      await expect(ask(user, { partySize })).rejects.toMatchObject({ status: 400 });
    }
    const { id: wineryId } = await addWinery(server.ctx, napa.id, { status: 'archived' });
    await expect(ask(user, { wineryId })).rejects.toMatchObject({ status: 404 });
  });

  it('is repeatable, and hidden from other travellers', async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const first = await ask(user);
    const { params } = first;
    expect(await ask(user, { id: first.id, partySize: 9 })).toEqual(first);
    const body = { id: randomUUID(), body: 'Hello' };
    for (const attempt of [
      () => ask(other, params),
      () => other.call(getRequest, { params }),
      () => other.call(cancelRequest, { params }),
      () => other.call(sendMessage, { params, body }),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 404 });
    }
  });
});

describe('the queue', () => {
  it('has members first, then the earliest visit, then the oldest request', async () => {
    const [free, member] = [await server.signIn(), await server.signIn({ member: true })];
    const older = await ask(free);
    server.setTime(isoAfter(server.ctx.now(), MINUTE_MS));
    const newer = await ask(free);
    const sooner = await ask(free, { date: '2027-01-20' });
    const ofMember = await ask(member, { date: '2027-06-01' });
    const { items } = await agent.call(listQueue);
    expect(items.map(({ id }) => id)).toEqual([ofMember, sooner, older, newer].map(({ id }) => id));
    expect(items.map(({ priority }) => priority)).toEqual([true, false, false, false]);
  });

  it('pages in order, and takes only so many requests from one traveller', async () => {
    for (const member of [false, true, false]) {
      const user = await server.signIn({ member });
      for (let day = 0; day < MAX_OPEN_REQUESTS; day++) {
        await ask(user, { date: addDays('2027-03-01', day) });
      }
      await expect(ask(user)).rejects.toMatchObject({ code: 'tooManyOpen' });
    }
    const first = await agent.call(listQueue);
    const second = await agent.call(listQueue, { query: { cursor: first.nextCursor } });
    const order = [...first.items, ...second.items].map((item) => `${!item.priority}${item.date}`);
    expect(order).toHaveLength(3 * MAX_OPEN_REQUESTS);
    expect(order).toEqual(order.toSorted());
  });

  it('gives a request to one of two agents', async () => {
    const { params } = await ask(await server.signIn());
    const agents = [agent, await server.signIn({ role: 'agent' })];
    const claims = await Promise.allSettled(
      agents.map((one) => one.call(claimRequest, { params })),
    );
    expect(claims.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    const winner = agents[claims.findIndex(({ status }) => status === 'fulfilled')];
    expect((await agent.call(getRequestDetail, { params })).agentName).toBe(winner?.contact);
  });
});

describe('settling', () => {
  it('tells the traveller once by socket and by mail, and no other traveller', async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const { params } = await ask(user);
    const [heard, overheard] = [await user.listen(), await other.listen()];
    const confirmation = { params, body: { confirmedTime: '10:30' } };
    await agent.call(confirmRequest, confirmation);
    await agent.call(confirmRequest, confirmation);
    const own = await ask(other);

    await eventually(() => expect(overheard).toMatchObject([{ requestId: own.id }]));
    await eventually(() => expect(heard).toMatchObject([{ status: 'confirmed' }]));
    await server.runJobs();
    expect(server.letters.filter(({ contact }) => contact === user.contact)).toMatchObject([
      { text: expect.stringContaining('Monday 1 February 2027 is confirmed for 10:30') },
    ]);
    expect((await agent.call(listSettled)).items).toMatchObject([params]);
  });

  it('needs a time to confirm and a reason to decline', async () => {
    const { params } = await ask(await server.signIn());
    for (const attempt of [
      () => agent.call(confirmRequest, { params, body: { confirmedTime: '25:00' } }),
      () => agent.call(declineRequest, { params, body: { declineReason: ' ' } }),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 400 });
    }
  });

  it('lets the traveller cancel until an agent has answered, and not after', async () => {
    const user = await server.signIn();
    const [claimed, declined] = [await ask(user), await ask(user)];
    await agent.call(claimRequest, claimed);
    await agent.call(declineRequest, { ...declined, body: { declineReason: 'Closed that day' } });
    const settled = { code: 'alreadySettled' };

    expect((await user.call(cancelRequest, claimed)).status).toBe('cancelled');
    await expect(user.call(cancelRequest, declined)).rejects.toMatchObject(settled);
    const confirmation = { ...claimed, body: { confirmedTime: '10:00' } };
    await expect(agent.call(confirmRequest, confirmation)).rejects.toMatchObject(settled);
    expect((await user.call(getRequest, declined)).declineReason).toBe('Closed that day');
  });
});

describe('a thread', () => {
  it('keeps its order, takes each message once and is live on both sides', async () => {
    const user = await server.signIn();
    const { params } = await ask(user);
    const [heard, heardByAgent] = [await user.listen(), await agent.listen()];
    const question = { params, body: { id: randomUUID(), body: 'May we bring a dog?' } };
    await user.call(sendMessage, question);
    await user.call(sendMessage, question);
    expect((await agent.call(getRequestDetail, { params })).awaitsReply).toBe(true);
    await agent.call(replyToRequest, { params, body: { id: randomUUID(), body: 'Yes' } });

    const both = [{ senderRole: 'user' }, { senderRole: 'agent' }];
    expect((await user.call(getRequest, { params })).messages).toMatchObject(both);
    await eventually(() => expect([heard, heardByAgent]).toMatchObject([both, both]));
  });
});
