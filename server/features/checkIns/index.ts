import * as api from '@/core/api/checkIns';
import type { Feature } from '@/server/feature';
import { recordCheckIn, removeCheckIn, setPrivacy } from '@/server/features/checkIns/checkIns';
import { route } from '@/server/http/route';

export const checkIns: Feature = {
  routes: [
    route(api.createCheckIn, (ctx, { user, body }) => recordCheckIn(ctx, user.id, body)),
    route(api.setCheckInPrivacy, (ctx, { user, params, body }) =>
      setPrivacy(ctx, user.id, params.id, body.private),
    ),
    route(api.deleteCheckIn, async (ctx, { user, params }) => {
      await removeCheckIn(ctx, user.id, params.id);
      return {};
    }),
  ],
};
