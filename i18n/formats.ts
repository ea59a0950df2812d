import { getLocales } from 'expo-localization';
import { countries } from 'i18n-iso-countries/langs/en.json';

import { NoAnswer } from '@/core/api/client';
import { Refusal } from '@/core/refusal';
import type { Moment } from '@/core/time/zones';
import { t } from '@/i18n';

export type Units = 'metric' | 'imperial';

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

/** Dates and numbers follow the device's habits. */
export const locale = getLocales()[0].languageTag;

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  dayTime: { weekday: 'short', day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Building a formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

/** An instant as seen in `timeZone`, by default the device's. */
export function formatMoment(moment: Moment, style: DateStyle, timeZone?: string): string {
  const key = `${style} ${timeZone}`;
  const formatter =
    dateFormatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone });
  dateFormatters.set(key, formatter);
  // A time stays on one line with its "am" or "pm".
  return formatter.format(new Date(moment)).replace(/(:\d\d) /, '$1\u00a0');
}

/** A YYYY-MM-DD calendar date, the same in every zone. */
export function formatDay(date: string, style: DateStyle = 'date'): string {
  return formatMoment(`${date}T12:00:00Z`, style, 'UTC');
}

/** An HH:mm wall-clock time. */
export function formatClock(time: string): string {
  return formatMoment(`2000-01-01T${time}:00Z`, 'time', 'UTC');
}

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Pass `Math.ceil` where a limit applies, so that just over it never reads as on it. */
export function formatDistance(metres: number, units: Units, round = Math.round): string {
  const tenths = (value: number) => ({ value: formatNumber(round(value * 10) / 10) });
  const tens = (value: number) => ({ value: formatNumber(round(value / 10) * 10) });
  if (units === 'metric') {
    return metres < 990
      ? t('common.units.metres', tens(metres))
      : t('common.units.kilometres', tenths(metres / 1000));
  }
  return metres < 300
    ? t('common.units.feet', tens(metres / METRES_PER_FOOT))
    : t('common.units.miles', tenths(metres / METRES_PER_MILE));
}

export function formatDuration(seconds: number): string {
  if (seconds < 59.5) return t('common.units.seconds', { seconds: Math.round(seconds) });
  const allMinutes = Math.round(seconds / 60);
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  if (hours === 0) return t('common.units.minutes', { minutes });
  return minutes === 0
    ? t('common.units.hours', { hours })
    : t('common.units.hoursMinutes', { hours, minutes });
}

export function formatBytes(bytes: number): string {
  return t('common.units.megabytes', { value: formatNumber(Math.ceil(bytes / 1e5) / 10) });
}

/** Short facts on one line, leaving out those that are missing. */
export function dotted(facts: readonly (string | number | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export const countryCodes = Object.keys(countries);

export function countryName(code: string): string {
  const names = (countries as Record<string, string | string[]>)[code] ?? code;
  return code === 'US' ? t('account.unitedStates') : ([names].flat()[0] ?? code);
}

/** One sentence for anything that a call can throw. */
export function describeFailure(error: unknown): string {
  if (error instanceof NoAnswer) return t(`common.failure.${error.reason}`);
  if (!(error instanceof Refusal)) return t('common.failure.unexpected');
  return t(`common.refusals.${error.code}`, {
    defaultValue: '{{message}}',
    message: error.message,
  });
}
