import { daysBetween, firstDayOf } from '@bellwether/contract/days';
import { MEGABYTE } from '@bellwether/contract/files/schemas';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';

export interface Format {
  locale: string;
  number: (value: number, options?: Intl.NumberFormatOptions) => string;
  percent: (share: number) => string;
  /** Cents show only where there are some and the amount is small enough for them to matter. */
  money: (amount: number, currency: string) => string;
  bytes: (bytes: number) => string;
  /** A location's `YYYY-MM-DD`, as "Jan 21" unless the options say more. */
  day: (day: string, options?: Intl.DateTimeFormatOptions) => string;
  /** "today", "yesterday", "tomorrow", or the date, with its year once it is half a year away. */
  nearDay: (day: string, today: string) => string;
  month: (month: string) => string;
  /** From 0 for Sunday. */
  weekday: (weekday: number, width?: 'long' | 'short' | 'narrow') => string;
  timeZone: (zone: string) => string;
  /** A location's wall-clock `HH:mm`. */
  time: (time: string) => string;
  /** An instant in the device's own zone, for what belongs to no location. */
  instant: (instant: string, options?: Intl.DateTimeFormatOptions) => string;
  ago: (instant: string, now: Date) => string;
}

// Making an Intl format takes far longer than using one, and lists use them on every row.
const formats = new Map<string, unknown>();

function kept<Kept, Options>(
  Kind: new (locale: string, options: Options) => Kept,
  locale: string,
  options: Options,
): Kept {
  const key = JSON.stringify([Kind.name, locale, options]);
  if (!formats.has(key)) formats.set(key, new Kind(locale, options));
  return formats.get(key) as Kept;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormat(locale: string, t: TFunction): Format {
  const number: Format['number'] = (value, options = {}) =>
    kept(Intl.NumberFormat, locale, options).format(value);
  const instant: Format['instant'] = (at, options = { dateStyle: 'medium', timeStyle: 'short' }) =>
    kept(Intl.DateTimeFormat, locale, options).format(new Date(at));
  const day: Format['day'] = (date, options = { month: 'short', day: 'numeric' }) =>
    instant(`${date}T12:00:00Z`, { ...options, timeZone: 'UTC' });

  return {
    locale,
    number,
    instant,
    day,
    percent: (share) => number(share, { style: 'percent' }),
    month: (month) => day(firstDayOf(month), { month: 'long', year: 'numeric' }),
    // 2 January 2000 was a Sunday.
    weekday: (weekday, width = 'long') => capitalize(day(`2000-01-0${2 + weekday}`, { weekday: width })),
    timeZone: (zone) => zone.replaceAll('_', ' ').split('/').reverse().join(', '),
    time: (time) =>
      instant(`2000-01-01T${time}:00Z`, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }),
    money(amount, currency) {
      const isRound = Number.isInteger(amount) || Math.abs(amount) >= 1000;
      return number(amount, {
        style: 'currency',
        currency,
        ...(isRound && { minimumFractionDigits: 0, maximumFractionDigits: 0 }),
      });
    },
    bytes: (bytes) =>
      bytes < MEGABYTE
        ? `${number(Math.ceil(bytes / 1024))} KB`
        : `${number(bytes / MEGABYTE, { maximumFractionDigits: 1 })} MB`,
    nearDay(date, today) {
      const word = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, date) + 1];
      if (word) return t(`common.${word}`);
      return day(date, Math.abs(daysBetween(today, date)) < 180 ? undefined : { dateStyle: 'medium' });
    },
    ago(at, now) {
      const minutes = differenceInMinutes(now, new Date(at));
      if (minutes < 1) return t('common.just_now');
      if (minutes < 60) return t('common.minutes_ago', { count: minutes });
      if (minutes < 24 * 60) return t('common.hours_ago', { count: Math.floor(minutes / 60) });
      return t('common.days_ago', { count: Math.floor(minutes / (24 * 60)) });
    },
  };
}
