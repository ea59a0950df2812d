import { randomBytes } from 'node:crypto';

import {
  and,
  eq,
  getTableColumns,
  isNull,
  max,
  ne,
  or,
  sql,
  type AnyColumn,
  type Placeholder,
} from 'drizzle-orm';
import type { z } from 'zod';

import type { updateMe, User } from '@/core/api/accounts';
import { found, Refusal } from '@/core/refusal';
import { monthAround } from '@/core/time/zones';
import type { Context, Settings } from '@/server/context';
import { onlyRow, sqlStateOf, UNIQUE_VIOLATION, type Db } from '@/server/db/database';
import { entitlements, users } from '@/server/db/schema/accounts';
import { lockStandings, recountUser } from '@/server/features/leaderboards/standings';

type UserRow = typeof users.$inferSelect;

const UNNAMED = 'Traveller';

/** How colleagues know someone. Only the phone app asks for a name, and staff may never open it. */
export function staffName({ displayName, contact }: Record<'displayName' | 'contact', AnyColumn>) {
  return sql<string | null>`coalesce(nullif(${displayName}, ${UNNAMED}), ${contact})`;
}

/** The columns that `toUser` needs. Production ignores memberships that the demo's billing granted. */
export function userColumns(db: Db, mode: Settings['mode'] | Placeholder) {
  const counted = or(ne(entitlements.source, 'local'), sql`${mode}::text = 'demo'`);
  const latestExpiry = db
    .select({ until: max(entitlements.expiresAt) })
    .from(entitlements)
    .where(and(eq(entitlements.userId, users.id), counted));
  return {
    ...getTableColumns(users),
    entitledUntil: sql`(${latestExpiry})`.mapWith(entitlements.expiresAt),
  };
}

export function toUser(row: UserRow & { entitledUntil: string | null }, now: string): User {
  const memberUntil = row.entitledUntil && row.entitledUntil > now ? row.entitledUntil : null;
  const zoneHasChanged = row.nextTimeZoneFrom !== null && row.nextTimeZoneFrom <= now;
  return {
    ...row,
    contact: row.contact ?? '',
    membership: memberUntil ? 'member' : 'free',
    memberUntil,
    timeZone: (zoneHasChanged && row.nextTimeZone) || row.timeZone,
  };
}

export async function readUser(ctx: Context, id: string, db: Db = ctx.db): Promise<User> {
  const [row] = await db
    .select(userColumns(ctx.db, ctx.settings.mode))
    .from(users)
    .where(and(eq(users.id, id), isNull(users.closedAt)));
  return toUser(found(row, 'User'), ctx.now());
}

/** The id of the user with this normalised contact. `profile` applies only if the user is new. */
export async function ensureUser(
  ctx: Context,
  contact: string,
  profile: Partial<UserRow> = {},
  db: Db = ctx.db,
): Promise<string> {
  const username = `guest_${randomBytes(6).toString('hex')}`;
  const rows = await db
    .insert(users)
    .values({ contact, username, displayName: UNNAMED, createdAt: ctx.now(), ...profile })
    .onConflictDoUpdate({ target: users.contact, set: { contact } })
    .returning({ id: users.id });
  return onlyRow(rows).id;
}

export async function updateProfile(
  ctx: Context,
  user: User,
  { timeZone, ...changes }: z.output<typeof updateMe.body>,
): Promise<User> {
  const values = { ...changes, ...(timeZone && zoneChange(user, timeZone, ctx.now())) };
  if (Object.keys(values).length === 0) return user;
  await ctx.db
    .transaction(async (tx) => {
      await lockStandings(tx, user.id);
      await tx.update(users).set(values).where(eq(users.id, user.id));
      if (changes.leaderboardVisible !== undefined) await recountUser(tx, user.id);
    })
    .catch((error: unknown) => {
      if (sqlStateOf(error) !== UNIQUE_VIOLATION) throw error;
      throw new Refusal(409, 'usernameTaken', 'That username is taken');
    });
  return readUser(ctx, user.id);
}

/** After onboarding a new zone waits for the next month, so that hopping zones resets no quota. */
function zoneChange(user: User, timeZone: string, now: string) {
  if (!user.ageConfirmed) return { timeZone };
  const monthEnds = [user.timeZone, timeZone].map((zone) => monthAround(now, zone).end.getTime());
  return {
    timeZone: user.timeZone,
    nextTimeZone: timeZone,
    nextTimeZoneFrom: new Date(Math.max(...monthEnds)).toISOString(),
  };
}
