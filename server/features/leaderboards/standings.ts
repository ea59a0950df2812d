import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { found } from '@/core/refusal';
import { perServer, type Context } from '@/server/context';
import { lockUntilCommit, type Db } from '@/server/db/database';
import { users } from '@/server/db/schema/accounts';
import { wineries } from '@/server/db/schema/catalogue';
import { countedWineries } from '@/server/db/schema/leaderboards';
import { readCatalogue } from '@/server/features/catalogue/snapshot';

export const ALL_TIME = 'allTime';

const EVERY_BOARD = 'standings';

/**
 * Call first in any transaction that changes what a user counts for. That user's changes then take
 * turns, and none overlaps the recount that follows a winery's move.
 */
export async function lockStandings(tx: Db, userId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(hashtextextended(${EVERY_BOARD}, 0))`);
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.closedAt)))
    .for('no key update');
  found(user, 'User');
}

export async function startCounting(tx: Db, wineryId: string): Promise<void> {
  await tx
    .insert(countedWineries)
    .select(
      tx
        .select({ wineryId: wineries.id, regionId: wineries.regionId })
        .from(wineries)
        .where(eq(wineries.id, wineryId)),
    )
    .onConflictDoNothing();
}

export function recountUser(tx: Db, userId: string): Promise<void> {
  return recount(tx, sql`user_id = ${userId}`);
}

/**
 * The only writer of standings: it counts these users' check-ins afresh and applies the difference.
 * Call it once, and last, in a transaction: it locks tallies that other users share, in a fixed order.
 */
export async function recount(tx: Db, whose: SQL): Promise<void> {
  await tx.execute(sql`
    with visits as (
      select user_id, region_id, winery_id, to_char(at at time zone 'UTC', 'YYYY-MM') as month
      from check_ins
      join counted_wineries using (winery_id)
      join users on users.id = user_id
      where ${whose} and plausible and not private and leaderboard_visible and closed_at is null
    ), due as (
      select user_id, region_id, coalesce(month, ${ALL_TIME}) as period,
        count(distinct winery_id)::int as score
      from visits
      group by user_id, region_id, rollup (month)
    ), changes as (
      select user_id, region_id, period, held.score as old_score, due.score as new_score
      from due
      full join (select * from standings where ${whose}) held using (user_id, region_id, period)
      where held.score is distinct from due.score
    ), removed as (
      delete from standings using changes
      where new_score is null
        and (standings.user_id, standings.region_id, standings.period)
          = (changes.user_id, changes.region_id, changes.period)
    ), written as (
      insert into standings (user_id, region_id, period, score)
      select user_id, region_id, period, new_score from changes where new_score is not null
      on conflict (user_id, region_id, period) do update set score = excluded.score
    )
    insert into score_tallies (region_id, period, score, travellers)
    select region_id, period, score, sum(step)
    from changes, lateral (values (old_score, -1), (new_score, 1)) as steps (score, step)
    where score is not null
    group by region_id, period, score
    order by region_id, period, score
    on conflict (region_id, period, score)
      do update set travellers = score_tallies.travellers + excluded.travellers
  `);
}

const followed = perServer(() => ({ revision: -1 }));

/** Moves visits to the board of their winery's present region. Free while the catalogue is unchanged. */
export async function followWineryMoves(ctx: Context): Promise<void> {
  const { revision } = await readCatalogue(ctx);
  const state = followed(ctx);
  if (state.revision >= revision) return;

  await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, EVERY_BOARD);
    const moved = await tx
      .update(countedWineries)
      .set({ regionId: sql`${wineries.regionId}` })
      .from(wineries)
      .where(
        and(
          eq(wineries.id, countedWineries.wineryId),
          ne(wineries.regionId, countedWineries.regionId),
        ),
      )
      .returning({ id: countedWineries.wineryId });
    if (moved.length === 0) return;
    const movedIds = moved.map(({ id }) => id);
    await recount(
      tx,
      sql`user_id in (select user_id from check_ins where winery_id in ${movedIds} and not private)`,
    );
  });
  state.revision = Math.max(state.revision, revision);
}
