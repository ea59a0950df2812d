import { expect, test } from 'vitest';

import { getMe } from '@/core/api/accounts';
import { userForToken, revokeSessions } from '@/server/features/accounts/sessions';

import { serverForFile } from './support/sharedServer';

const server = await serverForFile();
const { ctx } = server;

test('tokens looked up together each find their own user, or none', async () => {
  const [ana, ben, gone] = [await server.signIn(), await server.signIn(), await server.signIn()];
  await revokeSessions(ctx.db, gone.id);
  const tokens = [ben.token, 'made-up', ana.token, gone.token, ben.token, '{"a",b}'];
  const found = await Promise.all(tokens.map((token) => userForToken(ctx, token)));
  expect(found.map((user) => user?.id)).toEqual([
    ben.id,
    undefined,
    ana.id,
    undefined,
    ben.id,
    undefined,
  ]);
});

test('no answer is remembered: a revoked token fails on its very next call', async () => {
  const user = await server.signIn();
  expect(await user.call(getMe)).toMatchObject({ id: user.id });
  await revokeSessions(ctx.db, user.id);
  await expect(user.call(getMe)).rejects.toMatchObject({ status: 401 });
});
