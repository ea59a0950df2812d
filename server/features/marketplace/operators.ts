import { count, eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Endpoint } from '@/core/api/endpoint';
import type { Operator, OperatorForm } from '@/core/api/marketplaceStaff';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { regions } from '@/server/db/schema/catalogue';
import { guidedTours, operators } from '@/server/db/schema/marketplace';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { queueNotice } from '@/server/features/notices/outbox';
import { route, type Call, type Route } from '@/server/http/route';
import { processorFor } from '@/server/payments/processors';

export async function readOperators(ctx: Context, which?: SQL) {
  const rows = await ctx.db
    .select({
      ...getTableColumns(operators),
      regionName: regions.name,
      country: regions.country,
      timeZone: regions.timeZone,
      contact: users.contact,
      listingCount: count(guidedTours.id),
    })
    .from(operators)
    .innerJoin(regions, eq(regions.id, operators.regionId))
    .leftJoin(users, eq(users.id, operators.userId))
    .leftJoin(guidedTours, eq(guidedTours.operatorId, operators.id))
    .where(which)
    .groupBy(operators.id, regions.id, users.id)
    .orderBy(operators.vetted, regions.name, operators.name);
  return rows.map((row) => ({ ...row, hasProcessor: Boolean(processorFor(ctx, row.country)) }));
}

export async function readOperator(ctx: Context, id: string) {
  const [operator] = await readOperators(ctx, eq(operators.id, id));
  return found(operator, 'Operator');
}

export async function businessOf(ctx: Context, userId: string) {
  const [operator] = await readOperators(ctx, eq(operators.userId, userId));
  return operator;
}

type Handler<E extends Endpoint> = Parameters<typeof route<E>>[1];

/** A route for an operator's own data. The operator comes from the session, never from the request. */
export function operatorRoute<E extends Endpoint & { access: readonly ['operator'] }>(
  endpoint: E,
  handle: (ctx: Context, operator: Operator, call: Call<E>) => ReturnType<Handler<E>>,
): Route {
  return route(endpoint, async (ctx, call) => {
    const operator = call.user && (await businessOf(ctx, call.user.id));
    if (!operator) throw new Refusal(409, 'noProfile', 'Set up your business profile first');
    return handle(ctx, operator, call);
  });
}

export async function saveProfile(ctx: Context, userId: string, form: OperatorForm) {
  const region = (await readCatalogue(ctx)).regions.get(form.regionId);
  found(region?.status === 'published' ? region : undefined, 'Region');
  const known = await businessOf(ctx, userId);
  // Vetting, wineries and departure times all rest on the region.
  if (known && known.regionId !== form.regionId && (known.vetted || known.listingCount > 0)) {
    const message = 'The region cannot change once you are vetted or have a listing';
    throw new Refusal(409, 'regionFixed', message);
  }
  await ctx.db
    .insert(operators)
    .values({ ...form, userId })
    .onConflictDoUpdate({ target: operators.userId, set: form });
  return found(await businessOf(ctx, userId), 'Operator');
}

/** Taking vetting away stops new sales; bookings already made stand. */
export async function vet(ctx: Context, id: string, vetted: boolean): Promise<void> {
  const operator = await readOperator(ctx, id);
  if (operator.vetted === vetted) return;
  if (vetted && !operator.hasProcessor) {
    const message = `No card processor serves ${operator.country}. Configure one first`;
    throw new Refusal(409, 'noProcessor', message);
  }
  if (vetted && !operator.contact) {
    throw new Refusal(409, 'noOwner', "This operator's account has been closed");
  }
  await ctx.db.transaction(async (tx) => {
    await tx.update(operators).set({ vetted }).where(eq(operators.id, id));
    if (!operator.userId) return;
    await queueNotice(ctx, tx, operator.userId, {
      subject: `${operator.name} is ${vetted ? 'now' : 'no longer'} on the marketplace`,
      text: vetted
        ? 'Travellers can now find and book your published tours.'
        : 'Travellers can no longer book your tours. Bookings already made still stand.',
    });
  });
}
