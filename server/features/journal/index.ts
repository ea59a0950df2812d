import * as api from '@/core/api/journal';
import type { Feature } from '@/server/feature';
import {
  eraseDeletedEntries,
  hideEntry,
  readEntry,
  writeEntry,
} from '@/server/features/journal/entries';
import { eraseUnusedPhotos, sendPhoto, storePhoto } from '@/server/features/journal/photos';
import { searchEntries, wineriesInJournal } from '@/server/features/journal/search';
import { route } from '@/server/http/route';

export const journal: Feature = {
  routes: [
    route(api.listEntries, (ctx, { user, query }) => searchEntries(ctx, user.id, query)),
    route(api.listJournalWineries, async (ctx, { user }) => ({
      items: await wineriesInJournal(ctx, user.id),
    })),
    route(api.getEntry, (ctx, { user, params }) => readEntry(ctx, user.id, params.id)),
    route(api.addEntry, (ctx, { user, body }) => writeEntry(ctx, user, body, 'keep')),
    route(api.saveEntry, (ctx, { user, params, body }) =>
      writeEntry(ctx, user, { ...body, ...params }, 'replace'),
    ),
    route(api.deleteEntry, async (ctx, { user, params }) => {
      await hideEntry(ctx, user.id, params.id);
      return {};
    }),
    route(api.uploadPhoto, async (ctx, { user, upload }) => ({
      photoKey: await storePhoto(ctx, user.id, upload.bytes),
    })),
    route(api.getPhoto, (ctx, { user, params, reply }) =>
      sendPhoto(ctx, user.id, params.photoKey, reply),
    ),
  ],
  jobs: [
    { name: 'erase-deleted-entries', everyMinutes: 60, run: eraseDeletedEntries },
    { name: 'erase-unused-photos', everyMinutes: 60, run: eraseUnusedPhotos },
  ],
};
