import { eq, getTableColumns } from 'drizzle-orm';

import * as api from '@/core/api/badgesStaff';
import { found } from '@/core/refusal';
import { onlyRow } from '@/server/db/database';
import { badges as badgeTable, userBadges } from '@/server/db/schema/badges';
import type { Feature } from '@/server/feature';
import { BADGE_ORDER } from '@/server/features/badges/awards';
import { addStarterBadges } from '@/server/features/badges/starterSet';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { route } from '@/server/http/route';

export const badges: Feature = {
  routes: [
    route(api.listStaffBadges, async ({ db }) => ({
      items: await db
        .select({
          ...getTableColumns(badgeTable),
          holders: db.$count(userBadges, eq(userBadges.badgeId, badgeTable.id)),
        })
        .from(badgeTable)
        .orderBy(badgeTable.ruleType, ...BADGE_ORDER),
    })),
    route(api.saveBadge, async (ctx, { params, body }) => {
      if (body.regionId) found((await readCatalogue(ctx)).regions.get(body.regionId), 'Region');
      return onlyRow(
        await ctx.db
          .insert(badgeTable)
          .values({ ...body, id: params.id })
          .onConflictDoUpdate({ target: badgeTable.id, set: body })
          .returning(),
      );
    }),
  ],
  start: addStarterBadges,
};
