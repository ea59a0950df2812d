import { listLocalProducts, purchaseLocally } from '@/core/api/membership';
import { grantMembership, listGrants, revokeGrant } from '@/core/api/membershipStaff';
import { PRODUCT_IDS } from '@/core/membership/products';
import { Refusal } from '@/core/refusal';
import type { Feature } from '@/server/feature';
import { readUser } from '@/server/features/accounts/users';
import {
  addTerm,
  currentGrants,
  grantTo,
  takeGrantBack,
} from '@/server/features/membership/entitlements';
import { route } from '@/server/http/route';

export const membership: Feature = {
  routes: [
    route(listLocalProducts, ({ settings }) => ({
      items: settings.mode === 'demo' ? PRODUCT_IDS.map((id) => ({ id })) : [],
    })),
    route(purchaseLocally, async (ctx, { user, body }) => {
      // It takes the caller's word for the payment.
      if (ctx.settings.mode !== 'demo') {
        throw new Refusal(403, 'billingUnavailable', 'Membership cannot be bought in this app yet');
      }
      await addTerm(ctx, { ...body, userId: user.id, source: 'local' });
      return readUser(ctx, user.id);
    }),
    route(listGrants, (ctx, { query }) => currentGrants(ctx, query.cursor)),
    route(grantMembership, async (ctx, { body }) => {
      await grantTo(ctx, body);
      return {};
    }),
    route(revokeGrant, async (ctx, { params }) => {
      await takeGrantBack(ctx, params.id);
      return {};
    }),
  ],
};
