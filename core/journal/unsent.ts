import type { JournalEntry } from '@/core/api/journal';
import { matchesFilter, type JournalFilter } from '@/core/journal/rules';

/** An entry as the phone shows it. */
export type LocalEntry = JournalEntry & {
  /** The name of a photo on the phone that has not been uploaded yet. */
  photoFile?: string;
  unsent?: boolean;
  /** Why the server would not take it. It stays on the phone, to be corrected. */
  refusal?: string;
};

export type JournalWrite = { entry: LocalEntry; deleted?: boolean };

/** The list as it will be once `writes` have reached the server. */
export function afterWrites(
  entries: JournalEntry[],
  writes: JournalWrite[],
  filter: JournalFilter = {},
): LocalEntry[] {
  const byId = new Map<string, LocalEntry>(entries.map((entry) => [entry.id, entry]));
  for (const { entry, deleted } of writes) {
    if (deleted || !matchesFilter(entry, entry.winery, filter)) byId.delete(entry.id);
    else byId.set(entry.id, entry);
  }
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
