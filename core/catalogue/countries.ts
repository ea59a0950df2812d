const english = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** The two-letter codes in use today. For the server and the console: phones lack this part of Intl. */
export const COUNTRY_CODES = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter((code) => english.of(code) && new Intl.Locale(`und-${code}`).region === code);

export const countryName = (code: string) => english.of(code) ?? code;
