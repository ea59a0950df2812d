import { randomUUID } from 'node:crypto';

import { and, eq, exists, inArray, isNull, lte, or } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import { found, Refusal } from '@/core/refusal';
import { DAY_MS, isoAfter } from '@/core/time/zones';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { journalEntries, photos } from '@/server/db/schema/journal';
import { cleanPhoto } from '@/server/features/files/photos';
import { sendMedia } from '@/server/features/files/sendMedia';
import { circleOf } from '@/server/features/friends/circle';

const KEEP_UNUSED_MS = DAY_MS;

const mediaKey = (photoKey: string) => `journal/${photoKey}`;

export async function storePhoto(ctx: Context, userId: string, bytes: Uint8Array): Promise<string> {
  const jpeg = await cleanPhoto(bytes);
  const key = `${randomUUID()}.jpg`;
  // The row comes first: a file with no row would escape both the sweep and a deletion.
  await ctx.db.insert(photos).values({ key, userId, sweepAt: isoAfter(ctx.now(), KEEP_UNUSED_MS) });
  await ctx.media.put(mediaKey(key), jpeg);
  return key;
}

/** There is no link to pass on: each request proves who is looking and that they still may. */
export async function sendPhoto(ctx: Context, viewerId: string, key: string, reply: FastifyReply) {
  const sharedWithViewer = ctx.db
    .select({ id: journalEntries.id })
    .from(journalEntries)
    .where(
      and(
        eq(journalEntries.photoKey, key),
        eq(journalEntries.shared, true),
        isNull(journalEntries.deletedAt),
        inArray(journalEntries.userId, circleOf(ctx.db, viewerId)),
      ),
    );
  const [photo] = await ctx.db
    .select({ key: photos.key })
    .from(photos)
    .where(and(eq(photos.key, key), or(eq(photos.userId, viewerId), exists(sharedWithViewer))));
  const etag = `"${found(photo, 'Photo').key}"`;
  reply.headers({ etag, 'cache-control': 'private, no-cache' });
  return reply.request.headers['if-none-match'] === etag
    ? reply.code(304).send()
    : sendMedia(ctx, mediaKey(key), reply);
}

/** Keeps a photo for an entry. Only its uploader can. */
export async function holdPhoto(tx: Db, userId: string, key: string): Promise<void> {
  const held = await tx
    .update(photos)
    .set({ sweepAt: null })
    .where(and(eq(photos.key, key), eq(photos.userId, userId)))
    .returning();
  if (held.length === 0) throw new Refusal(404, 'unknownPhoto', 'Upload the photo first');
}

export async function releasePhoto(ctx: Context, tx: Db, key: string): Promise<void> {
  await tx
    .update(photos)
    .set({ sweepAt: isoAfter(ctx.now(), KEEP_UNUSED_MS) })
    .where(eq(photos.key, key));
}

export async function eraseUnusedPhotos(ctx: Context): Promise<void> {
  const isDue = lte(photos.sweepAt, ctx.now());
  for (const { key } of await ctx.db.select().from(photos).where(isDue)) {
    await ctx.db.transaction(async (tx) => {
      const thisPhoto = eq(photos.key, key);
      // Locked and read again, since an entry may have taken it in the meantime.
      const [photo] = await tx.select().from(photos).where(and(thisPhoto, isDue)).for('update');
      if (!photo) return;
      if (await tx.$count(journalEntries, eq(journalEntries.photoKey, key))) {
        return holdPhoto(tx, photo.userId, key);
      }
      await ctx.media.remove(mediaKey(key));
      await tx.delete(photos).where(thisPhoto);
    });
  }
}

/** The files only: the rows go with the user. */
export async function erasePhotoFiles(ctx: Context, userId: string): Promise<void> {
  for (const { key } of await ctx.db.select().from(photos).where(eq(photos.userId, userId))) {
    await ctx.media.remove(mediaKey(key));
  }
}
