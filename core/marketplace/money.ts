/** Each has 100 minor units to the major one. */
export const CURRENCIES = ['NZD', 'AUD', 'USD', 'ZAR', 'EUR', 'GBP', 'CAD'] as const;

export type Currency = (typeof CURRENCIES)[number];
export type Money = { amountMinor: number; currency: Currency };

export const MINOR_PER_MAJOR = 100;

const LOCAL_CURRENCY: Record<string, Currency> = { NZ: 'NZD', AU: 'AUD', ZA: 'ZAR' };
// Four of these are dollars, so a bare "$" would leave a traveller guessing.
const SIGNS: Record<Currency, string> = {
  NZD: 'NZ$',
  AUD: 'A$',
  USD: 'US$',
  ZAR: 'R',
  EUR: '€',
  GBP: '£',
  CAD: 'CA$',
};

export function usualCurrency(country: string): Currency {
  return LOCAL_CURRENCY[country] ?? 'USD';
}

/** "NZ$95", "R1,250.50": cents show only where there are some. */
export function formatMoney(amountMinor: number, currency: Currency): string {
  const figure = (Math.abs(amountMinor) / MINOR_PER_MAJOR).toLocaleString('en', {
    minimumFractionDigits: amountMinor % MINOR_PER_MAJOR === 0 ? 0 : 2,
  });
  return `${amountMinor < 0 ? '−' : ''}${SIGNS[currency]}${figure}`;
}
