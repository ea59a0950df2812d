import debounce from 'lodash.debounce';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deleteDraft, saveDraft, type Tour } from '@/core/api/tours';
import { isLastingRefusal } from '@/core/refusal';
import { describeFailure } from '@/i18n/formats';
import { call } from '@/services/api';
import { refreshReads } from '@/services/queries';
import { showToast } from '@/services/toast';
import { onBackOnline } from '@/stores/connection';
import { newDraft, useDraft, type Draft } from '@/stores/draft';
import { storedAs } from '@/stores/persisted';
import { onAccountLeft } from '@/stores/session';

const SAVE_AFTER_MS = 800;

/** By id and on disk, so that a draft which another replaces while offline is still saved later. */
export const useUnsavedDrafts = create<Record<string, ReturnType<typeof savedPart>>>()(
  persist(() => ({}), storedAs('unsavedDrafts')),
);

let saving = Promise.resolve();

const saveSoon = debounce(() => (saving = saving.then(saveAll)), SAVE_AFTER_MS);

/** Saves each change of the draft to the server. Returns the function that stops. */
export function keepDraftsSaved(): () => void {
  const stops = [
    useDraft.subscribe((draft, before) => {
      const wasEmptied = draft.id === before.id && before.stopIds.length > 0;
      if (draft.stopIds.length > 0 || wasEmptied)
        useUnsavedDrafts.setState({ [draft.id]: savedPart(draft) });
    }),
    useUnsavedDrafts.subscribe(saveSoon),
    onBackOnline(saveSoon),
    saveSoon.cancel,
  ];
  saveSoon();
  return () => stops.forEach((stop) => stop());
}

/** Makes a listed draft the one being built. The list knows nothing of changes made offline. */
export function reopenDraft(tour: Tour): void {
  newDraft({ id: tour.id, ...(useUnsavedDrafts.getState()[tour.id] ?? savedPart(tour)) });
}

export async function discardDraft(id: string): Promise<void> {
  forget(id);
  await saving;
  await call(deleteDraft, { params: { id } });
  await refreshReads();
}

async function saveAll(): Promise<void> {
  const unsaved = Object.entries(useUnsavedDrafts.getState());
  if (unsaved.length === 0) return;
  for (const [id, body] of unsaved) {
    const params = { id };
    try {
      await (body.stopIds.length > 0
        ? call(saveDraft, { params, body })
        : call(deleteDraft, { params }));
    } catch (error) {
      if (!isLastingRefusal(error)) return;
      // Other refusals mean that the draft has since become a tour, or is gone.
      if (error.code === 'tooManyDrafts') showToast(describeFailure(error));
    }
    if (useUnsavedDrafts.getState()[id] === body) forget(id);
  }
  void refreshReads();
}

/** What the server keeps of a draft. The traveller's position stays on the phone. */
function savedPart({ mode, loop, stopIds, leaveAt, stayMinutes }: Draft) {
  return { mode, loop, stopIds, leaveAt, stayMinutes };
}

function forget(id: string): void {
  const others = Object.entries(useUnsavedDrafts.getState()).filter(([other]) => other !== id);
  useUnsavedDrafts.setState(Object.fromEntries(others), true);
}

onAccountLeft(() => useUnsavedDrafts.setState({}, true));
