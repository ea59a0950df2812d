import { MEGABYTE } from '@/core/bytes';
import { foldText } from '@/core/text/fold';

export const MAX_RATING = 5;
export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
export const MAX_PHOTO_BYTES = 10 * MEGABYTE;

const MAX_SEARCH_WORDS = 8;

type Searchable = { wineName: string; varietal: string | null; note: string };

export type JournalFilter = { q?: string; rating?: number; regionId?: string; wineryId?: string };

/** An entry matches when each of these occurs in its own text or in its winery's name. */
export function searchWords(query = ''): string[] {
  return foldText(query).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
}

/** The winery's name is left out and looked up when searching, because it can change. */
export function foldedEntryText({ wineName, varietal, note }: Searchable): string {
  return foldText([wineName, varietal, note].join('\n'));
}

/** The server's search, for entries that are on the phone: unsent ones, and all when offline. */
export function matchesFilter(
  entry: Searchable & { rating: number },
  winery: { id: string; regionId: string; name: string } | null,
  { q, rating, regionId, wineryId }: JournalFilter,
): boolean {
  const text = `${foldedEntryText(entry)}\n${foldText(winery?.name ?? '')}`;
  return (
    entry.rating >= (rating ?? 0) &&
    (regionId === undefined || winery?.regionId === regionId) &&
    (wineryId === undefined || winery?.id === wineryId) &&
    searchWords(q).every((word) => text.includes(word))
  );
}
