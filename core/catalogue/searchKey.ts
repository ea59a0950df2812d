import { foldText } from '@/core/text/fold';

/** A record with the `searchKey` of its name. */
export type Searchable<Item> = Item & { searchKey: string };

/** Folded, without apostrophes, and with a space before each word: "Hunter's" is " hunters". */
export function searchKey(text: string): string {
  const words = foldText(text)
    .replace(/['’`]/g, '')
    .replace(/[\s.,&/()–-]+/g, ' ');
  return ` ${words.trim()}`;
}
