import type { DateOrder } from '@bellwether/contract/sources/mapping';
import { keyOf } from './cells';

export const DAY_MS = 86_400_000;

/** A date as the file wrote it. */
export interface Moment {
  /** Milliseconds since 1970: an instant if `isInstant`, else a wall-clock time read as if it were UTC. */
  ms: number;
  isInstant: boolean;
  hasTime: boolean;
}

const MONTHS = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '));

const NO_DATE = /^(?:never|none|nunca|0|0000-00-00.*)?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)(.*)$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)()$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)(?!\d)(.*)$/;
const DAY_THEN_NAME =
  /^(\d{1,2})(?:st|nd|rd|th|\.)?[-/ ]?(?:de )?([a-z]{3,})\.?,?[-/ ]?(?:de )?(\d{4}|\d\d)(?![\d:])(.*)$/i;
const NAME_THEN_DAY = /^([a-z]{3,})\.?[-/ ](\d{1,2})(?:st|nd|rd|th)?(?:, ?|[-/ ])(\d{4}|\d\d)(?![\d:])(.*)$/i;
const TIME =
  /^(?:T|,? (?:at |- )?)(\d{1,2})(?:[:.](\d\d)(?::(\d\d)([.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?)? ?(Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?$/i;

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function monthNamed(name: string): number {
  const key = keyOf(name);
  return MONTHS.findIndex((names) => names.some((each) => each.startsWith(key))) + 1;
}

function fullYear(digits = ''): number {
  const year = Number(digits);
  return digits.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
}

function splitDate(
  text: string,
  order: DateOrder,
): [year: number, month: number, day: number, rest?: string] | null {
  let parts = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (parts) return [Number(parts[1]), Number(parts[2]), Number(parts[3]), parts[4]];
  parts = YEAR_LAST.exec(text);
  if (parts) {
    const [month, day] = order === 'day_first' ? [parts[2], parts[1]] : [parts[1], parts[2]];
    return [fullYear(parts[3]), Number(month), Number(day), parts[4]];
  }
  parts = DAY_THEN_NAME.exec(text);
  if (parts) return [fullYear(parts[3]), monthNamed(parts[2] ?? ''), Number(parts[1]), parts[4]];
  parts = NAME_THEN_DAY.exec(text);
  return parts && [fullYear(parts[3]), monthNamed(parts[1] ?? ''), Number(parts[2]), parts[4]];
}

function atTime(midnight: number, text: string): Moment | 'unreadable' {
  const parts = TIME.exec(text);
  if (!parts) return 'unreadable';
  const [
    ,
    hours,
    minutes = 0,
    seconds = 0,
    fraction = '',
    half,
    utc,
    sign,
    offsetHours = 0,
    offsetMinutes = 0,
  ] = parts;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > 23 || Number(minutes) > 59 || Number(seconds) > 59) return 'unreadable';
  const offset = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  const second =
    (hour * 60 + Number(minutes) - offset) * 60 + Number(seconds) + Number(fraction.replace(',', '.'));
  return { ms: midnight + Math.floor(second * 1000 + 1e-4), isInstant: Boolean(utc ?? sign), hasTime: true };
}

/** A spreadsheet's day number, or Unix time in seconds or milliseconds. Their ranges are far apart. */
function momentOfNumber(value: number): Moment | 'unreadable' {
  if (value > 20_000 && value < 80_000) {
    const ms = SPREADSHEET_EPOCH + Math.round(value * 86_400) * 1000;
    return { ms, isInstant: false, hasTime: !Number.isInteger(value) };
  }
  const ms = value < 1e11 ? value * 1000 : value;
  return ms > 5e11 && ms < 4e12 ? { ms: Math.round(ms), isInstant: true, hasTime: true } : 'unreadable';
}

/** Null for a blank, and for the dates that systems write in place of one. */
export function parseMoment(text: string, order: DateOrder): Moment | null | 'unreadable' {
  if (NO_DATE.test(text)) return null;
  const parts = splitDate(text.replace(WEEKDAY, ''), order);
  if (!parts) return momentOfNumber(Number(text.replace(',', '.')));

  const [year, month, day, rest] = parts;
  const midnight = Date.UTC(year, month - 1, day);
  if (year === 1 || year === 1899 || year === 1900 || year === 9999 || midnight === 0) return null;
  const exists = month >= 1 && month <= 12 && day >= 1 && midnight < Date.UTC(year, month, 1);
  if (!exists || year < 1900 || year > 2200) return 'unreadable';
  return rest ? atTime(midnight, rest) : { ms: midnight, isInstant: false, hasTime: false };
}

/** What one value proves about the order: one of them, that it could be either, or nothing. */
export function dateOrderOf(text: string): DateOrder | 'either' | undefined {
  const parts = YEAR_LAST.exec(text);
  if (!parts || (parts[4] && !TIME.test(parts[4]))) return undefined;
  const [first, second] = [Number(parts[1]), Number(parts[2])];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return undefined;
  if (first > 12) return 'day_first';
  return second > 12 ? 'month_first' : 'either';
}
