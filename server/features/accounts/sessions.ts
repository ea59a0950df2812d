import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { User } from '@/core/api/accounts';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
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
    .select(userColumns(db, sql.placeholder('mode')))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        isNull(users.closedAt),
      ),
    ),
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
  const { mode } = ctx.settings;
  const [row] = await sessionLookup(ctx.db).execute({ tokenHash: hashToken(token), now, mode });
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
