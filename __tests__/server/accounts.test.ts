import { describe, expect, it } from 'vitest';

import {
  endSession,
  getMe,
  listStaff,
  requestCode,
  setStaffRole,
  updateMe,
  verifyCode,
} from '@/core/api/accounts';
import { isoAfter, MINUTE_MS } from '@/core/time/zones';
import { sessions, signInCodes } from '@/server/db/schema/accounts';
import { sendEvent } from '@/server/features/realtime/sendEvent';

import { eventually } from './support/eventually';
import { serverForFile } from './support/sharedServer';

const server = await serverForFile();
server.setTime('2027-01-10T00:00:00Z');

async function codeFor(contact: string) {
  const { demoCode = '' } = await server.call(requestCode, { body: { contact } });
  return demoCode;
}
const verify = (contact: string, code: string) =>
  server.call(verifyCode, { body: { contact, code } });

describe('signing in', () => {
  it.each([
    ['Ana@Example.com ', 'ana@example.com'],
    ['+64 21 555 0100', '0064215550100'],
  ])('treats %s and %s as one person', async (one, other) => {
    const first = await verify(one, await codeFor(one));
    const second = await verify(other, await codeFor(other));
    expect(second.user.id).toBe(first.user.id);
    expect(first.user.membership).toBe('free');
  });

  it('explains a phone number with no country code', async () => {
    await expect(codeFor('021 555 0100')).rejects.toThrow(/country code/);
  });

  it('accepts a code once, and stores neither it nor the token', async () => {
    const code = await codeFor('once@example.com');
    const { token } = await verify('once@example.com', code);
    await expect(verify('once@example.com', code)).rejects.toMatchObject({ code: 'codeExpired' });
    const stored = JSON.stringify([
      await server.ctx.db.select().from(sessions),
      await server.ctx.db.select().from(signInCodes),
    ]);
    for (const secret of [token, `"${code}"`, 'once@example.com'])
      expect(stored).not.toContain(secret);
  });

  it('kills a code after five wrong tries, even simultaneous ones', async () => {
    const code = await codeFor('guess@example.com');
    const wrong = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: 5 }, () => verify('guess@example.com', wrong)));
    await expect(verify('guess@example.com', code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('kills a code after ten minutes', async () => {
    const code = await codeFor('slow@example.com');
    server.setTime(isoAfter(server.ctx.now(), 10 * MINUTE_MS));
    await expect(verify('slow@example.com', code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('sends five codes an hour to one contact', async () => {
    const statuses = [];
    for (let tries = 0; tries < 6; tries++) {
      const request = {
        url: requestCode.path,
        body: { contact: 'many@example.com' },
        remoteAddress: '192.0.2.1',
      };
      statuses.push((await server.app.inject({ method: 'POST', ...request })).statusCode);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it('revokes the token on signing out', async () => {
    const user = await server.signIn();
    await user.call(endSession);
    await expect(user.call(getMe)).rejects.toMatchObject({ status: 401 });
  });
});

describe('profile', () => {
  it('refuses a username that is taken, whatever its case', async () => {
    await server.signIn({ username: 'pinot' });
    const other = await server.signIn();
    await expect(other.call(updateMe, { body: { username: 'PINOT' } })).rejects.toMatchObject({
      code: 'usernameTaken',
    });
  });

  it('applies a new time zone from the next month', async () => {
    const user = await server.signIn({ timeZone: 'America/Los_Angeles' });
    const changed = await user.call(updateMe, { body: { timeZone: 'Pacific/Auckland' } });
    expect(changed.timeZone).toBe('America/Los_Angeles');
    server.setTime('2027-02-01T08:00:00Z');
    expect((await user.call(getMe)).timeZone).toBe('Pacific/Auckland');
  });

  it('shows a membership with its end', async () => {
    const member = await server.signIn({ member: true });
    await server.signIn();
    expect(await member.call(getMe)).toMatchObject({
      membership: 'member',
      memberUntil: expect.stringMatching(/^2028/),
    });
    expect((await server.signIn()).membership).toBe('free');
  });
});

describe('staff roles', () => {
  it('lets only an administrator give them', async () => {
    const [administrator, editor] = [
      await server.signIn({ role: 'administrator' }),
      await server.signIn({ role: 'editor' }),
    ];
    const body = { contact: 'new-agent@example.com', role: 'agent' } as const;
    await expect(editor.call(setStaffRole, { body })).rejects.toMatchObject({ status: 403 });
    await administrator.call(setStaffRole, { body });
    expect((await administrator.call(listStaff)).items).toContainEqual(
      expect.objectContaining(body),
    );
  });
});

describe('live events', () => {
  it('reach their audience and nobody else', async () => {
    const [owner, agent, stranger] = [
      await server.signIn(),
      await server.signIn({ role: 'agent' }),
      await server.signIn(),
    ];
    const heard = await Promise.all([owner.listen(), agent.listen(), stranger.listen()]);
    const secret = { type: 'cheers.changed', feedItemId: 'secret', count: 1 } as const;
    const marker = { ...secret, feedItemId: 'marker' };
    await sendEvent(server.ctx.db, { userIds: [owner.id], roles: ['agent'] }, secret);
    await sendEvent(server.ctx.db, { userIds: [stranger.id] }, marker);
    await eventually(() => expect(heard).toEqual([[secret], [secret], [marker]]));
  });
});
