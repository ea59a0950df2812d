import { distance } from 'fastest-levenshtein';

import { foldText } from '@/core/text/fold';

const COMMON_WORDS = new Set(
  (
    'the and wine wines winery wineries vineyard vineyards vinyard estate estates cellar cellars ' +
    'door tasting room rooms family farm co company ltd llc inc pty'
  ).split(' '),
);
const LETTERS_PER_TYPO = 6;

export type NameKeys = { whole: string; distinctive: string; words: string[] };

/** `same`: but for case, accents and punctuation. `variant`: but for words like “Winery”. */
export type Likeness = 'same' | 'variant' | 'similar';

export function nameKeys(name: string): NameKeys {
  const all = foldText(name)
    .replace(/['’]/g, '')
    .replaceAll('&', ' and ')
    .match(/[\p{L}\p{N}]+/gu) ?? [name];
  const telling = all.filter((word) => !COMMON_WORDS.has(word));
  const words = telling.length > 0 ? telling : all;
  return { whole: all.join(''), distinctive: words.join(''), words };
}

export const nameKey = (name: string) => nameKeys(name).whole;

export function likenessOf(a: NameKeys, b: NameKeys): Likeness | undefined {
  if (a.whole === b.whole) return 'same';
  if (a.distinctive === b.distinctive) return 'variant';
  const digitsOf = ({ whole }: NameKeys) => whole.replace(/\D/g, '');
  const startsWith = (long: NameKeys, short: NameKeys) =>
    short.words.every((word, index) => word === long.words[index]);
  const typos = Math.min(a.distinctive.length, b.distinctive.length) / LETTERS_PER_TYPO;
  const isSimilar =
    startsWith(a, b) ||
    startsWith(b, a) ||
    distance(a.distinctive, b.distinctive) <= Math.min(2, typos);
  return isSimilar && digitsOf(a) === digitsOf(b) ? 'similar' : undefined;
}

const COUNTRY_CODES = (() => {
  const english = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters
    .flatMap((first) => letters.map((second) => first + second))
    .filter((code) => english.of(code) && new Intl.Locale(`und-${code}`).region === code);
  const otherNames = {
    USA: 'US',
    'United States of America': 'US',
    NZL: 'NZ',
    Aotearoa: 'NZ',
    AUS: 'AU',
    ZAF: 'ZA',
    RSA: 'ZA',
  };
  return new Map([
    ...codes.map((code) => [nameKey(code), code] as const),
    ...codes.map((code) => [nameKey(english.of(code) ?? code), code] as const),
    ...Object.entries(otherNames).map(([name, code]) => [nameKey(name), code] as const),
  ]);
})();

/** From a two-letter code or an English name. */
export const countryNamed = (text: string) => COUNTRY_CODES.get(nameKey(text));
