import { eq, isNotNull } from 'drizzle-orm';

import { STAFF_ROLES, type StaffRole } from '@/core/accounts/roles';
import type { Context } from '@/server/context';
import { broadcast } from '@/server/db/broadcast';
import type { Db } from '@/server/db/database';
import { users } from '@/server/db/schema/accounts';
import { normaliseContact } from '@/server/features/accounts/contact';
import { accessChanged } from '@/server/features/accounts/sessions';
import { ensureUser, toUser, userColumns } from '@/server/features/accounts/users';

export const sampleContact = (role: StaffRole) => `${role}@demo.example`;

/** Creates the account if need be, so that a role can be given before the first sign-in. */
export async function assignRole(
  ctx: Context,
  contact: string,
  role: StaffRole | null,
  db: Db = ctx.db,
): Promise<string> {
  const id = await ensureUser(ctx, normaliseContact(contact), {}, db);
  await db.update(users).set({ role }).where(eq(users.id, id));
  await broadcast(db, accessChanged, id);
  return id;
}

export async function readStaff(ctx: Context) {
  const rows = await ctx.db
    .select(userColumns(ctx.db, ctx.settings.mode))
    .from(users)
    .where(isNotNull(users.role))
    .orderBy(users.role, users.contact);
  return rows.filter((row) => !row.closedAt).map((row) => toUser(row, ctx.now()));
}

export async function seedSampleStaff(ctx: Context): Promise<void> {
  for (const role of STAFF_ROLES) {
    await ensureUser(ctx, sampleContact(role), {
      role,
      displayName: `Sample ${role}`,
      leaderboardVisible: false,
    });
  }
}
