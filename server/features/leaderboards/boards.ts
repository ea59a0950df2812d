import { and, desc, eq, sql } from 'drizzle-orm';

import type { User } from '@/core/api/accounts';
import type { Leaderboard, LeaderboardPeriod } from '@/core/api/leaderboards';
import { localDate, monthAround } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { preparedQuery } from '@/server/db/prepared';
import { users } from '@/server/db/schema/accounts';
import { standings } from '@/server/db/schema/leaderboards';
import { ALL_TIME, followWineryMoves } from '@/server/features/leaderboards/standings';

const ROWS_SHOWN = 50;

type Board = { regionId: string; period: string };

const topOfBoard = preparedQuery('top_of_board', (db) =>
  db
    .select({
      userId: users.id,
      username: users.username,
      displayName: users.displayName,
      wineries: standings.score,
    })
    .from(standings)
    .innerJoin(users, eq(users.id, standings.userId))
    .where(
      and(
        eq(standings.regionId, sql.placeholder('regionId')),
        eq(standings.period, sql.placeholder('period')),
      ),
    )
    .orderBy(desc(standings.score), desc(standings.userId))
    .limit(ROWS_SHOWN),
);

export async function readLeaderboard(
  ctx: Context,
  user: User,
  regionId: string,
  span: LeaderboardPeriod,
): Promise<Leaderboard> {
  await followWineryMoves(ctx);
  const now = ctx.now();
  const isMonthly = span === 'month';
  const board = { regionId, period: isMonthly ? localDate(now, 'UTC').slice(0, 7) : ALL_TIME };
  const [top, { score, ahead, travellers }] = await Promise.all([
    topOfBoard(ctx.db).execute(board),
    readPlace(ctx, board, user.id),
  ]);
  return {
    items: top.map((row) => ({
      ...row,
      rank: top.findIndex(({ wineries }) => wineries === row.wineries) + 1,
    })),
    own: score === null ? null : { ...user, userId: user.id, wineries: score, rank: ahead + 1 },
    travellers,
    resetsAt: isMonthly ? monthAround(now, 'UTC').end.toISOString() : null,
  };
}

async function readPlace({ db }: Context, { regionId, period }: Board, userId: string) {
  const onBoard = sql`region_id = ${regionId} and period = ${period}`;
  const { rows } = await db.execute(sql`
    with own as (select score from standings where user_id = ${userId} and ${onBoard})
    select
      (select score from own) as score,
      coalesce(sum(travellers) filter (where score > (select score from own)), 0)::int as ahead,
      coalesce(sum(travellers), 0)::int as travellers
    from (
      select score, travellers from score_tallies where ${onBoard}
      union all
      select score, -1 from standings where user_id is null and ${onBoard}
    ) tallies
  `);
  return rows[0] as { score: number | null; ahead: number; travellers: number };
}
