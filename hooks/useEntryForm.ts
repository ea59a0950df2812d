import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { entryFields, type WineryLabel } from '@/core/api/journal';
import type { LocalEntry } from '@/core/journal/unsent';
import { useUser } from '@/hooks/useUser';
import { currentCatalogue } from '@/stores/catalogue';
import { saveToJournal } from '@/stores/journalWrites';

const entryForm = entryFields.extend({
  vintage: z
    .string()
    .trim()
    .transform((typed): number | null | undefined => (typed ? Number(typed) : null))
    .pipe(entryFields.shape.vintage),
  varietal: entryFields.shape.varietal.unwrap().unwrap(),
  shared: z.boolean(),
  /** Replaces the entry's photo with one just picked, or with none. */
  pickedUri: z.string().nullish(),
});

/** Edits `existing`, or starts an entry at `wineryId`. */
export function useEntryForm(existing: LocalEntry | undefined, wineryId: string | null) {
  const { t } = useTranslation();
  const user = useUser();
  const [newId] = useState(randomUUID);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(entryForm),
    defaultValues: {
      wineName: existing?.wineName ?? '',
      vintage: String(existing?.vintage ?? ''),
      varietal: existing?.varietal ?? '',
      note: existing?.note ?? '',
      rating: existing?.rating ?? 0,
      wineryId: existing ? existing.wineryId : wineryId,
      shared: existing?.shared ?? user.shareJournalByDefault,
      pickedUri: undefined,
    },
  });
  const keptPhoto = {
    userId: user.id,
    photoKey: existing?.photoKey ?? null,
    photoFile: existing?.photoFile,
  };

  const save = handleSubmit(async ({ pickedUri, ...fields }) => {
    const now = new Date().toISOString();
    const entry: LocalEntry = {
      ...fields,
      ...(pickedUri === undefined ? keptPhoto : { userId: user.id, photoKey: null }),
      id: existing?.id ?? newId,
      winery: labelOf(fields.wineryId),
      createdAt: existing?.createdAt ?? now,
      updatedAt: now,
    };
    await saveToJournal(entry, pickedUri ?? undefined).catch(() =>
      setError('root', { message: t('journal.editor.notSaved') }),
    );
  });

  return { control, formState, keptPhoto, save };
}

function labelOf(wineryId: string | null): WineryLabel | null {
  const { wineryById, regionById } = currentCatalogue();
  const winery = wineryById.get(wineryId ?? '');
  if (!winery) return null;
  const { id, name, regionId } = winery;
  return { id, name, regionId, regionName: regionById.get(regionId)?.name ?? '' };
}
