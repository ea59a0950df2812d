import * as api from '@/core/api/friends';
import { blocks } from '@/server/db/schema/friends';
import type { Feature } from '@/server/feature';
import { findPeople, knownPeople } from '@/server/features/friends/people';
import { askOrAccept, block, blockBy, endFriendship } from '@/server/features/friends/relations';
import { seedSampleTravellers } from '@/server/features/friends/samples';
import { route } from '@/server/http/route';

const STRANGERS = { relation: 'none' } as const;

export const friends: Feature = {
  routes: [
    route(api.searchPeople, async ({ db }, { user, query }) => ({
      items: await findPeople(db, user.id, query.q),
    })),
    route(api.listFriends, async ({ db }, { user }) => ({ items: await knownPeople(db, user.id) })),
    route(api.befriend, async (ctx, { user, params }) => ({
      relation: await askOrAccept(ctx, user.id, params.id),
    })),
    route(api.unfriend, async ({ db }, { user, params }) => {
      await endFriendship(db, user.id, params.id);
      return STRANGERS;
    }),
    route(api.blockPerson, async (ctx, { user, params }) => ({
      relation: await block(ctx, user.id, params.id),
    })),
    route(api.unblockPerson, async ({ db }, { user, params }) => {
      await db.delete(blocks).where(blockBy(user.id, params.id));
      return STRANGERS;
    }),
  ],
  seedDemo: seedSampleTravellers,
};
