import { and, eq, gte, or, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { WineryLabel } from '@/core/api/journal';
import { searchWords, type JournalFilter } from '@/core/journal/rules';
import { foldText } from '@/core/text/fold';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { newestFirst } from '@/server/db/paging';
import { preparedQuery } from '@/server/db/prepared';
import { journalEntries } from '@/server/db/schema/journal';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { liveEntriesOf } from '@/server/features/journal/entries';
import { wineryLabel, withWinery } from '@/server/features/journal/wineryLabel';

const pagingFrom = (cursor?: string) =>
  newestFirst(journalEntries.createdAt, journalEntries.id, cursor);

const firstPage = preparedQuery('journal_first_page', (db) =>
  selectPage(db, sql.placeholder('userId')),
);

export async function searchEntries(
  ctx: Context,
  userId: string,
  { q, rating, regionId, wineryId, cursor }: JournalFilter & { cursor?: string },
) {
  const catalogue = await readCatalogue(ctx);
  const words = searchWords(q);
  // Only the journal's own: one common word may be in half the names of the catalogue.
  const wineries = regionId || words.length > 0 ? await pinnedWineries(ctx, userId) : [];
  const paging = pagingFrom(cursor);
  const filter = and(
    paging.where,
    rating ? gte(journalEntries.rating, rating) : undefined,
    wineryId ? eq(journalEntries.wineryId, wineryId) : undefined,
    regionId ? pinnedTo(wineries.filter((winery) => winery.regionId === regionId)) : undefined,
    ...words.map((word) =>
      or(
        // Unlike LIKE, strpos knows no wildcards.
        sql`strpos(${journalEntries.searchText}, ${word}) > 0`,
        pinnedTo(wineries.filter(({ name }) => foldText(name).includes(word))),
      ),
    ),
  );
  const rows = await (filter
    ? selectPage(ctx.db, userId, filter)
    : firstPage(ctx.db).execute({ userId }));
  return paging.page(
    rows.map((row) => withWinery(catalogue, row)),
    (row) => row.createdAt,
  );
}

export async function wineriesInJournal(ctx: Context, userId: string): Promise<WineryLabel[]> {
  return (await pinnedWineries(ctx, userId)).sort((a, b) => a.name.localeCompare(b.name));
}

function selectPage(db: Db, userId: string | Placeholder, filter?: SQL) {
  const { orderBy, limit } = pagingFrom();
  return db
    .select()
    .from(journalEntries)
    .where(and(liveEntriesOf(userId), filter))
    .orderBy(...orderBy)
    .limit(limit);
}

async function pinnedWineries(ctx: Context, userId: string): Promise<WineryLabel[]> {
  const catalogue = await readCatalogue(ctx);
  const rows = await ctx.db
    .selectDistinct({ wineryId: journalEntries.wineryId })
    .from(journalEntries)
    .where(liveEntriesOf(userId));
  return rows.flatMap(({ wineryId }) => (wineryId ? [wineryLabel(catalogue, wineryId)] : []));
}

function pinnedTo(wineries: { id: string }[]) {
  return sql`${journalEntries.wineryId} = any(${sql.param(wineries.map(({ id }) => id))})`;
}
