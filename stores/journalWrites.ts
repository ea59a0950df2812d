import { randomUUID } from 'expo-crypto';

import { deleteEntry, saveEntry, uploadPhoto } from '@/core/api/journal';
import type { JournalWrite, LocalEntry } from '@/core/journal/unsent';
import { isRefusal, Refusal } from '@/core/refusal';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { fileUri, keepFile, listFiles, removeFile } from '@/services/files';
import { photoForm } from '@/services/photoForm';
import { queryClient } from '@/services/queries';
import { defineWrite, discardWrite, enqueue, useOutbox, writesOfKind } from '@/stores/outbox';

type LeftOut = 'photo' | 'winery' | undefined;

const PHOTO_REFUSALS = ['notAPhoto', 'tooLarge', 'noFile', 'unknownPhoto'];

/** By file name. An editor that is open, or an Undo, may still name a file that has since gone up. */
const uploadedKeys = new Map<string, string>();
const sentWrites = new WeakSet<JournalWrite>();

const photoFolder = (userId: string) => `journal-photos-${userId}`;

export const journalWrite = defineWrite<JournalWrite, LeftOut>({
  name: 'journal',
  lane: 'journal',
  async send(write) {
    const { entry } = write;
    const leftOut = write.deleted
      ? void (await call(deleteEntry, { params: { id: entry.id } }))
      : await saveWhatIsAllowed(entry);
    for (const { key, payload, refusal } of writesOfKind(
      useOutbox.getState().writes,
      journalWrite,
    )) {
      if (refusal && payload.entry.id === entry.id) await discardWrite(key);
    }
    // The lists must hold the change before the write that stands in for it leaves the outbox.
    await queryClient.invalidateQueries({
      predicate: ({ queryKey: [, path] }) => String(path).startsWith('/journal'),
    });
    sentWrites.add(write);
    return leftOut;
  },
  describeResult: ({ entry: { wineName } }, leftOut) =>
    leftOut && t(`journal.savedWithout.${leftOut}`, { wineName }),
});

/** Resolves once the entry, and the photo at `pickedUri`, are safe on the phone. */
export async function saveToJournal(entry: LocalEntry, pickedUri?: string): Promise<void> {
  let { photoFile } = entry;
  if (pickedUri) {
    photoFile = `${photoFolder(entry.userId)}/${randomUUID()}.jpg`;
    await keepFile(pickedUri, photoFile);
  }
  await enqueue(journalWrite, { entry: withUploadedKey({ ...entry, photoFile }) });
}

export function deleteFromJournal(entry: LocalEntry): Promise<void> {
  return enqueue(journalWrite, { entry, deleted: true });
}

function withUploadedKey(entry: LocalEntry): LocalEntry {
  const photoKey = uploadedKeys.get(entry.photoFile ?? '');
  return photoKey ? { ...entry, photoKey, photoFile: undefined } : entry;
}

/** Removes each photo once no write needs it, until the returned function is called. */
export function removeSentPhotos(): () => void {
  return useOutbox.subscribe(({ writes }, before) => {
    const needed = new Set(
      writesOfKind(writes, journalWrite).map(({ payload }) => payload.entry.photoFile),
    );
    for (const { payload } of writesOfKind(before.writes, journalWrite)) {
      const { photoFile } = payload.entry;
      if (photoFile && sentWrites.has(payload) && !needed.has(photoFile))
        void removeFile(photoFile);
    }
  });
}

export async function eraseUnsentPhotos(userId: string): Promise<void> {
  await Promise.all((await listFiles(photoFolder(userId))).map(removeFile));
}

/** A refused photo or winery is left out rather than let it cost the traveller their words. */
async function saveWhatIsAllowed(entry: LocalEntry): Promise<LeftOut> {
  const { photoFile } = entry;
  const earlierKey = photoFile && uploadedKeys.get(photoFile);
  try {
    const photoKey = photoFile ? (earlierKey ?? (await upload(photoFile))) : entry.photoKey;
    await call(saveEntry, { params: { id: entry.id }, body: { ...entry, photoKey } });
    return undefined;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The server keeps a photo only for a day without its entry.
    if (earlierKey && error.code === 'unknownPhoto') {
      uploadedKeys.delete(photoFile);
      return saveWhatIsAllowed(entry);
    }
    if ((photoFile ?? entry.photoKey) && PHOTO_REFUSALS.includes(error.code)) {
      await saveWhatIsAllowed({ ...entry, photoKey: null, photoFile: undefined });
      return 'photo';
    }
    if (!entry.wineryId || error.code !== 'notFound') throw error;
    return (await saveWhatIsAllowed({ ...entry, wineryId: null })) ?? 'winery';
  }
}

async function upload(photoFile: string): Promise<string> {
  const uri = await fileUri(photoFile);
  if (!uri) throw new Refusal(400, 'noFile', 'The photo is no longer on this phone');
  const { photoKey } = await call(uploadPhoto, { form: await photoForm(uri) });
  uploadedKeys.set(photoFile, photoKey);
  return photoKey;
}
