import { and, eq, isNull, lt, type Placeholder } from 'drizzle-orm';

import type { User } from '@/core/api/accounts';
import type { EntryBody, JournalEntry } from '@/core/api/journal';
import { foldedEntryText } from '@/core/journal/rules';
import { found } from '@/core/refusal';
import { DAY_MS, isoAfter, notAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { lockUntilCommit, onlyRow } from '@/server/db/database';
import { journalEntries } from '@/server/db/schema/journal';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { postToFeed, removeFromFeed } from '@/server/features/feed/posts';
import { holdPhoto, releasePhoto } from '@/server/features/journal/photos';
import { withWinery } from '@/server/features/journal/wineryLabel';

const KEEP_DELETED_MS = DAY_MS;

export const liveEntriesOf = (userId: string | Placeholder) =>
  and(eq(journalEntries.userId, userId), isNull(journalEntries.deletedAt));

export async function readEntry(ctx: Context, userId: string, id: string): Promise<JournalEntry> {
  const [row] = await ctx.db
    .select()
    .from(journalEntries)
    .where(and(eq(journalEntries.id, id), liveEntriesOf(userId)));
  return withWinery(await readCatalogue(ctx), found(row, 'Entry'));
}

export async function writeEntry(
  ctx: Context,
  user: Pick<User, 'id' | 'shareJournalByDefault'>,
  { id, ...body }: EntryBody & { id: string },
  ifExists: 'keep' | 'replace',
): Promise<JournalEntry> {
  const catalogue = await readCatalogue(ctx);
  const row = await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, id.toLowerCase());
    const [before] = await tx
      .select()
      .from(journalEntries)
      .where(eq(journalEntries.id, id))
      .for('update');
    if (before && before.userId !== user.id) found(undefined, 'Entry');
    if (before && ifExists === 'keep') return before;

    if (body.wineryId) {
      const winery = catalogue.wineries.get(body.wineryId);
      found(winery?.status === 'draft' && before?.wineryId !== winery.id ? null : winery, 'Winery');
    }
    if (body.photoKey) await holdPhoto(tx, user.id, body.photoKey);
    if (before?.photoKey && before.photoKey !== body.photoKey) {
      await releasePhoto(ctx, tx, before.photoKey);
    }
    const createdAt = before?.createdAt ?? notAfter(ctx.now(), body.createdAt);
    const values = {
      ...body,
      varietal: body.varietal || null,
      shared: body.shared ?? before?.shared ?? user.shareJournalByDefault,
      searchText: foldedEntryText(body),
      createdAt,
      updatedAt: before || body.updatedAt ? notAfter(ctx.now(), body.updatedAt) : createdAt,
      deletedAt: null,
    };
    const saved = onlyRow(
      await tx
        .insert(journalEntries)
        .values({ id, userId: user.id, ...values })
        .onConflictDoUpdate({ target: journalEntries.id, set: values })
        .returning(),
    );
    if (saved.shared) {
      const post = { actorId: user.id, refId: saved.id, createdAt: saved.updatedAt };
      await postToFeed(tx, { type: 'journal', ...post });
    } else if (before?.shared) {
      await removeFromFeed(tx, 'journal', saved.id);
    }
    return saved;
  });
  return withWinery(catalogue, row);
}

export async function hideEntry(ctx: Context, userId: string, id: string): Promise<void> {
  await ctx.db
    .update(journalEntries)
    .set({ deletedAt: ctx.now() })
    .where(and(eq(journalEntries.id, id), liveEntriesOf(userId)));
}

export async function eraseDeletedEntries(ctx: Context): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const erased = await tx
      .delete(journalEntries)
      .where(lt(journalEntries.deletedAt, isoAfter(ctx.now(), -KEEP_DELETED_MS)))
      .returning();
    for (const { id, shared, photoKey } of erased) {
      if (shared) await removeFromFeed(tx, 'journal', id);
      if (photoKey) await releasePhoto(ctx, tx, photoKey);
    }
  });
}
