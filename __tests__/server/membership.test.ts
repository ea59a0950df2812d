import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getMe } from '@/core/api/accounts';
import { listLocalProducts, purchaseLocally } from '@/core/api/membership';
import { grantMembership, listGrants, revokeGrant } from '@/core/api/membershipStaff';
import { getEpisode, listEpisodes } from '@/core/api/podcasts';
import { episodes, type EpisodeRow } from '@/server/db/schema/catalogue';
import { changeCatalogue } from '@/server/features/catalogue/snapshot';
import { addTerm } from '@/server/features/membership/entitlements';

import { addRegion } from './support/places';
import { serverForFile } from './support/sharedServer';

const server = await serverForFile();
const production = await serverForFile({ settings: { mode: 'serve' } });

const aMonth = () => ({ body: { id: randomUUID(), productId: 'monthly' as const } });

async function addEpisode(id: string, fields: Partial<EpisodeRow>) {
  const audio = { audioKey: `audio/${id}.mp3`, audioBytes: 5, audioMd5: '', durationS: 60 };
  await server.ctx.media.put(audio.audioKey, Buffer.from('sound'));
  await changeCatalogue(server.ctx, (tx) =>
    tx.insert(episodes).values({ id, title: id, ...audio, ...fields }),
  );
}

describe('membership', () => {
  it('runs to its end, and a second term follows the first', async () => {
    server.setTime('2027-01-31T09:00:00Z');
    const user = await server.signIn();
    const purchase = aMonth();
    await user.call(purchaseLocally, purchase);
    expect((await user.call(purchaseLocally, purchase)).memberUntil).toMatch('2027-02-28T09:00');
    expect((await user.call(purchaseLocally, aMonth())).memberUntil).toMatch('2027-03-28T09:00');
    server.setTime('2027-03-28T09:00:00Z');
    expect(await user.call(getMe)).toMatchObject({ membership: 'free', memberUntil: null });
  });

  it('cannot be had for the asking in production', async () => {
    const user = await production.signIn();
    expect(await user.call(listLocalProducts)).toEqual({ items: [] });
    await expect(user.call(purchaseLocally, aMonth())).rejects.toMatchObject({ status: 403 });
  });

  it('from the demo’s billing does not count in production', async () => {
    const user = await production.signIn();
    await addTerm(production.ctx, { ...aMonth().body, userId: user.id, source: 'local' });
    expect((await user.call(getMe)).membership).toBe('free');
  });

  it('is granted and taken back by an administrator', async () => {
    const administrator = await production.signIn({ role: 'administrator' });
    const user = await production.signIn();
    const grantTo = (contact: string) =>
      administrator.call(grantMembership, { body: { ...aMonth().body, contact } });
    await expect(grantTo('mistyped@example.com')).rejects.toMatchObject({ status: 404 });
    await grantTo(user.contact.toUpperCase());
    expect((await user.call(getMe)).membership).toBe('member');

    const { items } = await administrator.call(listGrants);
    expect(items).toMatchObject([{ contact: user.contact }]);
    for (const { id } of items) await administrator.call(revokeGrant, { params: { id } });
    expect((await user.call(getMe)).membership).toBe('free');
  });
});

describe('podcasts', async () => {
  const open = await addRegion(server.ctx, { name: 'A' });
  const exclusive = await addRegion(server.ctx, { name: 'B', exclusive: true });
  await addEpisode('free', { regionId: open.id });
  await addEpisode('members', { regionId: open.id, memberOnly: true });
  await addEpisode('exclusive', { regionId: exclusive.id });
  await addEpisode('draft', { regionId: open.id, status: 'draft' });

  it('are listed by region, with no link to any audio', async () => {
    const user = await server.signIn();
    const { items } = await user.call(listEpisodes);
    expect(items.map(({ id, locked }) => [id, locked])).toEqual([
      ['free', false],
      ['members', true],
      ['exclusive', true],
    ]);
    expect(JSON.stringify(items)).not.toContain('.mp3');
    const inRegion = await user.call(listEpisodes, { query: { regionId: exclusive.id } });
    expect(inRegion.items).toHaveLength(1);
    const draft = user.call(getEpisode, { params: { id: 'draft' } });
    await expect(draft).rejects.toMatchObject({ status: 404 });
  });

  it.each(['members', 'exclusive'])('open "%s" only while a membership lasts', async (id) => {
    const user = await server.signIn();
    const ask = () => user.call(getEpisode, { params: { id } });
    await expect(ask()).rejects.toMatchObject({ code: 'membersOnly' });
    const { memberUntil } = await user.call(purchaseLocally, aMonth());
    expect((await server.app.inject((await ask()).audioUrl)).body).toBe('sound');
    server.setTime(memberUntil ?? '');
    await expect(ask()).rejects.toMatchObject({ code: 'membersOnly' });
  });
});
