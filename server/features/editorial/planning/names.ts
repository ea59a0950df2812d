import { distance } from 'fastest-levenshtein';

import { COUNTRY_CODES, countryName } from '@/core/catalogue/countries';
import { foldText } from '@/core/text/fold';

const COMMON_WORDS = new Set(
  (
    'the and wine wines winery wineries vineyard vineyards vinyard estate estates cellar cellars ' +
    'door tasting room rooms family farm co company ltd llc inc pty'
  ).split(' '),
);
const LETTERS_PER_TYPO = 6;
const MAX_TYPOS = 2;

export type NameKeys = { whole: string; distinctive: string; words: string[]; digits: string };

/** `same`: but for case, accents and punctuation. `variant`: but for words like “Winery”. */
export type Likeness = 'same' | 'variant' | 'similar';

export function nameKeys(name: string): NameKeys {
  const all = foldText(name.normalize('NFKC'))
    .replace(/['’]/g, '')
    .replaceAll('&', ' and ')
    .match(/[\p{L}\p{N}]+/gu) ?? [name];
  const telling = all.filter((word) => !COMMON_WORDS.has(word));
  const words = telling.length > 0 ? telling : all;
  return {
    whole: all.join(''),
    distinctive: words.join(''),
    words,
    digits: name.replace(/\D/g, ''),
  };
}

export const nameKey = (name: string) => nameKeys(name).whole;

/** On the very same pin, a misspelt first word is likeness enough. */
export function likenessOf(a: NameKeys, b: NameKeys, sharePin: boolean): Likeness | undefined {
  if (a.whole === b.whole) return 'same';
  if (a.distinctive === b.distinctive) return 'variant';
  if (a.digits !== b.digits) return undefined;
  const [firstA = '', firstB = ''] = [a.words[0], b.words[0]];
  const isSimilar =
    startsWith(a, b) ||
    startsWith(b, a) ||
    isMisspelling(a.distinctive, b.distinctive, LETTERS_PER_TYPO) ||
    (sharePin && firstA !== firstB && isMisspelling(firstA, firstB, LETTERS_PER_TYPO / 2));
  return isSimilar ? 'similar' : undefined;
}

const startsWith = (long: NameKeys, short: NameKeys) =>
  short.words.every((word, index) => word === long.words[index]);

const isMisspelling = (a: string, b: string, lettersPerTypo: number) =>
  distance(a, b) <= Math.min(MAX_TYPOS, Math.min(a.length, b.length) / lettersPerTypo);

const OTHER_COUNTRY_NAMES = {
  USA: 'US',
  'United States of America': 'US',
  NZL: 'NZ',
  Aotearoa: 'NZ',
  AUS: 'AU',
  ZAF: 'ZA',
  RSA: 'ZA',
};
const codesByName = new Map([
  ...COUNTRY_CODES.map((code) => [nameKey(code), code] as const),
  ...COUNTRY_CODES.map((code) => [nameKey(countryName(code)), code] as const),
  ...Object.entries(OTHER_COUNTRY_NAMES).map(([name, code]) => [nameKey(name), code] as const),
]);

/** From a two-letter code or an English name. */
export const countryNamed = (text: string) => codesByName.get(nameKey(text));
