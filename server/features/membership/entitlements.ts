import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import { termEnd, type ProductId } from '@/core/membership/products';
import { Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { lockUntilCommit } from '@/server/db/database';
import { newestFirst } from '@/server/db/paging';
import { entitlements, users } from '@/server/db/schema/accounts';
import { normaliseContact } from '@/server/features/accounts/contact';
import { readUser } from '@/server/features/accounts/users';

type Term = Omit<typeof entitlements.$inferSelect, 'expiresAt'> & { productId: ProductId };

const isGrant = eq(entitlements.source, 'administrator');

export async function addTerm(ctx: Context, term: Term): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, `membership ${term.userId}`);
    const { memberUntil } = await readUser(ctx, term.userId, tx);
    await tx
      .insert(entitlements)
      .values({ ...term, expiresAt: termEnd(term.productId, memberUntil, ctx.now()) })
      .onConflictDoNothing();
  });
}

/** Only an existing account can be given one, so that a mistyped address is noticed. */
export async function grantTo(
  ctx: Context,
  { contact, ...term }: Pick<Term, 'id' | 'productId'> & { contact: string },
): Promise<void> {
  const [user] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.contact, normaliseContact(contact)));
  if (!user) throw new Refusal(404, 'notFound', 'Nobody has signed in with that contact');
  await addTerm(ctx, { ...term, userId: user.id, source: 'administrator' });
}

export async function currentGrants(ctx: Context, cursor: string | undefined) {
  const paging = newestFirst(entitlements.expiresAt, entitlements.id, cursor);
  const rows = await ctx.db
    .select({
      id: entitlements.id,
      expiresAt: entitlements.expiresAt,
      contact: sql<string>`${users.contact}`,
      displayName: users.displayName,
    })
    .from(entitlements)
    .innerJoin(users, eq(users.id, entitlements.userId))
    .where(
      and(isGrant, gt(entitlements.expiresAt, ctx.now()), isNull(users.closedAt), paging.where),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => row.expiresAt);
}

export async function takeGrantBack(ctx: Context, id: string): Promise<void> {
  await ctx.db.delete(entitlements).where(and(eq(entitlements.id, id), isGrant));
}
