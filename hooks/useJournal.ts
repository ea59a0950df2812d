import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useMemo } from 'react';

import { getEntry, listEntries, type JournalEntry } from '@/core/api/journal';
import { matchesFilter, type JournalFilter } from '@/core/journal/rules';
import { afterWrites, type JournalWrite, type LocalEntry } from '@/core/journal/unsent';
import { usePages, useRead } from '@/hooks/useApi';
import { useConnection } from '@/stores/connection';
import { journalWrite, removeSentPhotos } from '@/stores/journalWrites';
import { useOutbox, writesOfKind } from '@/stores/outbox';
import { onAccountLeft } from '@/stores/session';

/**
 * The journal with its unsent changes. Offline, the phone searches the pages that it has saved;
 * `searchedOnly` counts their entries when older ones are missing.
 */
export function useJournal(filter: JournalFilter) {
  const { isOnline } = useConnection();
  const writes = useUnsentWrites();
  const read = usePages(listEntries, { query: isOnline ? filter : {} }, { keepPrevious: true });
  const searchesHere = !isOnline && Object.values(filter).some(Boolean);
  const { hasMore, error, loadMore } = read;
  useEffect(() => {
    if (searchesHere && hasMore && !error) loadMore();
  }, [searchesHere, hasMore, error, loadMore]);

  const loaded = isOnline
    ? read.data
    : read.data?.filter((entry) => matchesFilter(entry, entry.winery, filter));
  const known = loaded ?? (error && writes.length > 0 ? [] : undefined);
  const searchedOnly = searchesHere && hasMore ? read.data?.length : undefined;
  return { ...read, data: known && afterWrites(known, writes, filter), searchedOnly };
}

export function useEntry(id: string) {
  const unsent = useUnsentWrites().findLast(({ entry }) => entry.id === id)?.entry;
  const read = useRead(getEntry, { params: { id } }, { enabled: !unsent });
  // A list's copy opens the page at once, and offline.
  const listed = useQueryClient()
    .getQueriesData<InfiniteData<{ items: JournalEntry[] }>>({
      queryKey: [listEntries.method, listEntries.path],
    })
    .flatMap(
      ([, list]) =>
        list?.pages.flatMap(({ items }) => items.filter((entry) => entry.id === id)) ?? [],
    );
  const [latest] = [...listed, ...(read.data ? [read.data] : [])].sort((a, b) =>
    b.updatedAt.localeCompare(a.updatedAt),
  );
  const data: LocalEntry | undefined = unsent ?? latest;
  return { data, error: read.error, refetch: read.refetch };
}

/** Runs while signed in, so that queued entries go out whichever screen is open. */
export function useJournalUpkeep(): void {
  useEffect(() => removeSentPhotos(), []);
}

// The traveller's own photos are cached on disk.
onAccountLeft(() => void Image.clearDiskCache());

function useUnsentWrites(): JournalWrite[] {
  const { writes } = useOutbox();
  return useMemo(
    () =>
      writesOfKind(writes, journalWrite).map(({ payload, refusal }) => ({
        ...payload,
        entry: { ...payload.entry, unsent: true, refusal: refusal?.message },
      })),
    [writes],
  );
}
