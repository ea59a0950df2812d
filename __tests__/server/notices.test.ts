import { expect, test, vi } from 'vitest';

import { HOUR_MS, isoAfter } from '@/core/time/zones';
import { undeliverable } from '@/server/adapters/courier';
import { queueNotice, sendNotices } from '@/server/features/notices/outbox';

import { serverForFile } from './support/sharedServer';

const server = await serverForFile();
const { ctx } = server;
ctx.log.level = 'silent';

test.each([
  ['is tried again after an outage, and then sent once', new Error('No connection'), 2],
  ['is given up for an address that does not exist', undeliverable(), 1],
])('a notice %s', async (_, failure, tries) => {
  const send = vi.spyOn(ctx.courier, 'send').mockClear().mockRejectedValueOnce(failure);
  await queueNotice(ctx, ctx.db, (await server.signIn()).id, { subject: 'Hello', text: 'Hello' });
  for (let hour = 0; hour < 3; hour++) {
    await sendNotices.run(ctx);
    server.setTime(isoAfter(ctx.now(), HOUR_MS));
  }
  expect(send).toHaveBeenCalledTimes(tries);
});
