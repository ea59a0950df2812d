import { getSignedFile } from '@/core/api/files';
import type { Feature } from '@/server/feature';
import { checkLink } from '@/server/features/files/links';
import { sendMedia } from '@/server/features/files/sendMedia';
import { removeUnusedFiles } from '@/server/features/files/sweep';
import { route } from '@/server/http/route';

export const files: Feature = {
  routes: [
    route(getSignedFile, (ctx, { params, query, reply }) => {
      const key = `${params.folder}/${params.name}`;
      checkLink(ctx, key, query);
      return sendMedia(ctx, key, reply.header('cache-control', 'private, max-age=3600'));
    }),
  ],
  jobs: [removeUnusedFiles],
};
