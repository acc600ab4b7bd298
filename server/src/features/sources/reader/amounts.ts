import type { DecimalMark } from '@bellwether/contract/sources/mapping';
import { type Cell, textOf } from './cells';

const CURRENCY = new RegExp(
  `[A-Z]{0,3}\\p{Sc}|(?<![A-Za-z])(?:${Intl.supportedValuesOf('currency').join('|')}|kr\\.?|Fr\\.|zł|Kč|R)(?![A-Za-z])`,
  'gu',
);
const SIGNED = /^(?:\+?([^-()]+)|-([^-()]+)|([^-()]+)-|\(-?([^-()]+)\))$/;
const DIGITS: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};
const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]?\d\d?$/i;
const MAX_WHOLE_DIGITS = 12;

/** The amount as exact decimal text, which PostgreSQL adds up. Null for a blank. */
export function parseAmount(cell: Cell | undefined, mark: DecimalMark): string | null | 'unreadable' {
  if (typeof cell === 'number') return Math.abs(cell) < 10 ** MAX_WHOLE_DIGITS ? String(cell) : 'unreadable';
  const text = textOf(cell).normalize('NFKC');
  if (text === '') return null;
  if (EXPONENT.test(text)) return parseAmount(Number(text.replace(',', '.')), mark);

  const bare = text.replace(CURRENCY, '').replace(/[−–]/, '-').trim();
  // A spreadsheet's accounting format writes zero as "$ -".
  if (bare === '-') return '0';
  const [, positive, ...negatives] = SIGNED.exec(bare) ?? [];
  const digits = DIGITS[mark].exec((positive ?? negatives.find(Boolean) ?? '').trim());
  const whole = digits?.[1]?.replace(/\D/g, '') ?? '';
  const fraction = digits?.[2] ?? '';
  if (whole + fraction === '' || whole.length > MAX_WHOLE_DIGITS) return 'unreadable';
  return `${positive ? '' : '-'}${whole || '0'}${fraction && '.'}${fraction}`;
}

/** What one value proves about the decimal mark: one of them, that it could be either, or nothing. */
export function decimalMarkOf(cell: Cell | undefined): DecimalMark | 'either' | undefined {
  if (typeof cell !== 'string' || !/[.,]/.test(cell)) return undefined;
  const [byPoint, byComma] = [parseAmount(cell, 'point'), parseAmount(cell, 'comma')];
  if (byPoint === byComma) return undefined;
  if (byComma === 'unreadable') return 'point';
  return byPoint === 'unreadable' ? 'comma' : 'either';
}
