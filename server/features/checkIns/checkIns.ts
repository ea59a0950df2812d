import { and, eq } from 'drizzle-orm';

import type { CheckInResult, NewCheckIn } from '@/core/api/checkIns';
import { admitCheckIn, couldTravelBetween } from '@/core/checkIns/rules';
import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { checkIns, type CheckInRow } from '@/server/db/schema/checkIns';
import { awardBadges, badgesAnnouncedBy, type Award } from '@/server/features/badges/awards';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { findCellarDoor, readCheckIns, withPlaces } from '@/server/features/checkIns/visits';
import { postToFeed, removeFromFeed } from '@/server/features/feed/posts';
import {
  lockStandings,
  recountUser,
  startCounting,
} from '@/server/features/leaderboards/standings';

/** Saves a visit with its badges, posts and standings. Repeating an id returns the first result. */
export async function recordCheckIn(
  ctx: Context,
  userId: string,
  { simulated, ...attempt }: NewCheckIn,
): Promise<CheckInResult> {
  const catalogue = await readCatalogue(ctx);
  return ctx.db.transaction(async (tx) => {
    await lockStandings(tx, userId);
    const earlier = await readCheckIns(tx, userId);
    const first = earlier.find(({ id }) => id === attempt.id.toLowerCase());
    if (first) return { checkIn: first, badges: await badgesAnnouncedBy(tx, first.id) };

    const winery = findCellarDoor(catalogue, attempt.wineryId);
    const day = admitCheckIn(attempt, winery, earlier, ctx.now());
    const plausible =
      (simulated === true && ctx.settings.mode === 'demo') ||
      earlier.every((other) => !other.plausible || couldTravelBetween(other, attempt));
    const [checkIn] = await tx
      .insert(checkIns)
      .values({ ...attempt, at: new Date(attempt.at).toISOString(), userId, day, plausible })
      .onConflictDoNothing({ target: checkIns.id })
      .returning();
    if (!checkIn) throw new Refusal(409, 'idTaken', 'That id is already in use');

    const visits = withPlaces(catalogue, [checkIn, ...earlier]);
    const { fresh } = await awardBadges(tx, catalogue, userId, visits, checkIn.id);
    if (!checkIn.private) await share(tx, checkIn, fresh);
    await startCounting(tx, winery.id);
    await recountUser(tx, userId);
    return { checkIn, badges: fresh };
  });
}

export function setPrivacy(
  ctx: Context,
  userId: string,
  id: string,
  isPrivate: boolean,
): Promise<CheckInRow> {
  return ctx.db.transaction(async (tx) => {
    await lockStandings(tx, userId);
    const [row] = await tx
      .update(checkIns)
      .set({ private: isPrivate })
      .where(ownCheckIn(userId, id))
      .returning();
    const checkIn = found(row, 'Check-in');
    await (isPrivate ? withdraw : share)(tx, checkIn, await badgesAnnouncedBy(tx, id));
    await recountUser(tx, userId);
    return checkIn;
  });
}

export function removeCheckIn(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockStandings(tx, userId);
    const badges = await badgesAnnouncedBy(tx, id);
    const [row] = await tx.delete(checkIns).where(ownCheckIn(userId, id)).returning();
    await withdraw(tx, found(row, 'Check-in'), badges);
    await recountUser(tx, userId);
  });
}

/** Takes a user off every board and count. Call it in the closing transaction, before `closedAt` is set. */
export async function hideCheckIns(tx: Db, userId: string): Promise<void> {
  await lockStandings(tx, userId);
  await tx.update(checkIns).set({ private: true }).where(eq(checkIns.userId, userId));
  await recountUser(tx, userId);
}

function ownCheckIn(userId: string, id: string) {
  return and(eq(checkIns.id, id), eq(checkIns.userId, userId));
}

async function share(tx: Db, checkIn: CheckInRow, badges: Award[]) {
  const actorId = checkIn.userId;
  await postToFeed(
    tx,
    { actorId, type: 'checkIn', refId: checkIn.id, createdAt: checkIn.at },
    ...badges.map(({ awardId, earnedAt }) => ({
      actorId,
      type: 'badge' as const,
      refId: awardId,
      createdAt: earnedAt,
    })),
  );
}

/** A badge's post would give away the visit that earned it, so the two go together. */
async function withdraw(tx: Db, checkIn: CheckInRow, badges: Award[]) {
  await removeFromFeed(tx, 'checkIn', checkIn.id);
  for (const { awardId } of badges) await removeFromFeed(tx, 'badge', awardId);
}
