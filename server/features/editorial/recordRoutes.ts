import { clipCalls, episodeCalls, regionCalls, wineryCalls } from '@/core/api/editorialStaff';
import type { Context } from '@/server/context';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { changeRecord, createRecord, recordIn } from '@/server/features/editorial/records';
import { uploadedAudio } from '@/server/features/editorial/uploads';
import { signedLink } from '@/server/features/files/links';
import { route, type Route } from '@/server/http/route';

async function readPlayable<Kind extends 'clips' | 'episodes'>(
  ctx: Context,
  kind: Kind,
  id: string,
) {
  const record = recordIn(await readCatalogue(ctx), kind, id);
  return { ...record, audioUrl: signedLink(ctx, record.audioKey) };
}

/** A key that the record already has needs no upload behind it: it may be from a content folder. */
async function newAudio(ctx: Context, kind: 'clips' | 'episodes', id: string, audioKey?: string) {
  const stored = recordIn(await readCatalogue(ctx), kind, id);
  return audioKey && audioKey !== stored.audioKey ? uploadedAudio(ctx, audioKey) : {};
}

export const recordRoutes: Route[] = [
  route(regionCalls.read, async (ctx, { params }) =>
    recordIn(await readCatalogue(ctx), 'regions', params.id),
  ),
  route(regionCalls.create, (ctx, { user, body }) => createRecord(ctx, user.id, 'regions', body)),
  route(regionCalls.change, (ctx, { user, params, body }) =>
    changeRecord(ctx, user.id, 'regions', params.id, body),
  ),

  route(wineryCalls.read, async (ctx, { params }) =>
    recordIn(await readCatalogue(ctx), 'wineries', params.id),
  ),
  route(wineryCalls.create, (ctx, { user, body }) => createRecord(ctx, user.id, 'wineries', body)),
  route(wineryCalls.change, (ctx, { user, params, body }) =>
    changeRecord(ctx, user.id, 'wineries', params.id, body),
  ),

  route(clipCalls.read, (ctx, { params }) => readPlayable(ctx, 'clips', params.id)),
  route(clipCalls.create, async (ctx, { user, body }) =>
    createRecord(ctx, user.id, 'clips', { ...body, ...(await uploadedAudio(ctx, body.audioKey)) }),
  ),
  route(clipCalls.change, async (ctx, { user, params: { id }, body: { audioKey, ...fields } }) =>
    changeRecord(ctx, user.id, 'clips', id, {
      ...fields,
      ...(await newAudio(ctx, 'clips', id, audioKey)),
    }),
  ),

  route(episodeCalls.read, (ctx, { params }) => readPlayable(ctx, 'episodes', params.id)),
  route(episodeCalls.create, async (ctx, { user, body }) =>
    createRecord(ctx, user.id, 'episodes', {
      ...body,
      ...(await uploadedAudio(ctx, body.audioKey)),
    }),
  ),
  route(episodeCalls.change, async (ctx, { user, params: { id }, body: { audioKey, ...fields } }) =>
    changeRecord(ctx, user.id, 'episodes', id, {
      ...fields,
      ...(await newAudio(ctx, 'episodes', id, audioKey)),
    }),
  ),
];
