import debounce from 'lodash.debounce';

import { deleteDraft, saveDraft } from '@/core/api/tours';
import { isRefusal } from '@/core/refusal';
import { call } from '@/services/api';
import { refreshReads } from '@/services/queries';
import { onBackOnline } from '@/stores/connection';
import { useDraft, type Draft } from '@/stores/draft';
import { onAccountLeft } from '@/stores/session';

const SAVE_AFTER_MS = 800;

/** By id, so that a draft which another replaces while offline is still saved later. */
const unsaved = new Map<string, Draft>();
let saving = Promise.resolve();

const saveSoon = debounce(() => (saving = saving.then(saveAll)), SAVE_AFTER_MS);

/** Saves each change of the draft to the server. Returns the function that stops. */
export function keepDraftsSaved(): () => void {
  function queue(draft: Draft) {
    unsaved.set(draft.id, draft);
    saveSoon();
  }
  if (useDraft.getState().stopIds.length > 0) queue(useDraft.getState());
  const stops = [
    useDraft.subscribe((draft, before) => {
      const wasEmptied = draft.id === before.id && before.stopIds.length > 0;
      if (draft.stopIds.length > 0 || wasEmptied) queue(draft);
    }),
    onBackOnline(saveSoon),
    saveSoon.cancel,
  ];
  return () => stops.forEach((stop) => stop());
}

export async function discardDraft(id: string): Promise<void> {
  unsaved.delete(id);
  await saving;
  await call(deleteDraft, { params: { id } });
  await refreshReads();
}

async function saveAll(): Promise<void> {
  if (unsaved.size === 0) return;
  for (const [id, draft] of unsaved) {
    const { mode, loop, stopIds } = draft;
    const params = { id };
    try {
      await (stopIds.length > 0
        ? call(saveDraft, { params, body: { mode, loop, stopIds } })
        : call(deleteDraft, { params }));
    } catch (error) {
      // A refusal means that the draft has since become a tour, or is gone.
      if (!isRefusal(error)) return;
    }
    if (unsaved.get(id) === draft) unsaved.delete(id);
  }
  void refreshReads();
}

onAccountLeft(() => unsaved.clear());
