import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { User } from '@/core/api/accounts';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { batchedLookup } from '@/server/db/batched';
import { broadcast, type Topic } from '@/server/db/broadcast';
import type { Db } from '@/server/db/database';
import { preparedQuery } from '@/server/db/prepared';
import { sessions, users } from '@/server/db/schema/accounts';
import { toUser, userColumns } from '@/server/features/accounts/users';

const SESSION_LIFE_MS = 365 * DAY_MS;

/** A user's sessions or role changed, so their open sockets must prove themselves again. */
export const accessChanged: Topic<string> = { name: 'accessChanged' };

const sessionLookup = preparedQuery('session_lookup', (db) =>
  db
    .select({ tokenHash: sessions.tokenHash, ...userColumns(db, sql.placeholder('mode')) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        gt(sessions.expiresAt, sql.placeholder('now')),
        isNull(users.closedAt),
      ),
    ),
);

const userWithHash = batchedLookup(async (ctx, tokenHashes) => {
  const now = ctx.now();
  const rows = await sessionLookup(ctx.db).execute({ tokenHashes, now, mode: ctx.settings.mode });
  return new Map(rows.map(({ tokenHash, ...row }) => [tokenHash, toUser(row, now)]));
});

export function bearerToken({ headers }: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

export async function openSession(ctx: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await ctx.db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    expiresAt: isoAfter(ctx.now(), SESSION_LIFE_MS),
  });
  return token;
}

export async function userForToken(ctx: Context, token: string): Promise<User | undefined> {
  return token ? userWithHash(ctx, hashToken(token)) : undefined;
}

/** Revokes one token, or with none given all of the user's. */
export async function revokeSessions(db: Db, userId: string, token?: string): Promise<void> {
  const only = token === undefined ? undefined : eq(sessions.tokenHash, hashToken(token));
  await db.delete(sessions).where(and(eq(sessions.userId, userId), only));
  await broadcast(db, accessChanged, userId);
}

export async function forgetExpiredSessions(ctx: Context): Promise<void> {
  await ctx.db.delete(sessions).where(lt(sessions.expiresAt, ctx.now()));
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
