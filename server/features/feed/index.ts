import { getFeed, setCheers } from '@/core/api/feed';
import type { Feature } from '@/server/feature';
import { changeCheers } from '@/server/features/feed/cheers';
import { readFeed } from '@/server/features/feed/items';
import { route } from '@/server/http/route';

export const feed: Feature = {
  routes: [
    route(getFeed, (ctx, { user, query }) => readFeed(ctx, user.id, query.cursor)),
    route(setCheers, (ctx, { user, params, body }) =>
      changeCheers(ctx, user.id, params.id, body.cheered),
    ),
  ],
};
