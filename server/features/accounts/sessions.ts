import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { User } from '@/core/api/accounts';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import { perServer, type Context } from '@/server/context';
import { broadcast, type Topic } from '@/server/db/broadcast';
import type { Db } from '@/server/db/database';
import { sessions, users } from '@/server/db/schema/accounts';
import { toUser, userColumns } from '@/server/features/accounts/users';

const SESSION_LIFE_MS = 365 * DAY_MS;

/** A user's sessions or role changed, so their open sockets must prove themselves again. */
export const accessChanged: Topic<string> = { name: 'accessChanged' };

const sessionLookup = perServer((ctx) =>
  ctx.db
    .select(userColumns(ctx))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        isNull(users.closedAt),
      ),
    )
    .prepare('session_lookup'),
);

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
  if (!token) return undefined;
  const now = ctx.now();
  const [row] = await sessionLookup(ctx).execute({ tokenHash: hashToken(token), now });
  return row && toUser(row, now);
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
