/** A number is one that the workbook or JSON typed as such, so its separators are never in doubt. */
export type Cell = string | number;

const MAX_TEXT_LENGTH = 200;
const BLANK = /^(?:[-–—]+|#?n\/a|null|\\N|1900-01-01(?:[T ].*)?)$/i;
const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const UNTIDY = /[^\x20-\x7E]|^[ =']| $| {2}/;
/** How exports stop a spreadsheet from reading text as a number or formula: ="007" and '007. */
const TEXT_GUARD = /^="(.*)"$|^'([\d=+@-].*)$/;

const YES = new Set(['yes', 'y', 'true', 't', '1', 'x', 'on', 'checked', 'si', 'verdadero', '✓', '✔']);
const NO = new Set(['', 'no', 'n', 'false', 'f', '0', 'off', 'unchecked', 'none', 'falso']);

/** The cell's text, tidied and safe to store; empty for every spelling of blank. */
export function textOf(cell: Cell | undefined): string {
  let text = String(cell ?? '').slice(0, MAX_TEXT_LENGTH);
  if (UNTIDY.test(text)) {
    text = text
      .toWellFormed()
      .normalize()
      .replace(INVISIBLE, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .replace(TEXT_GUARD, '$1$2');
  }
  return BLANK.test(text) ? '' : text;
}

/** Text without its case, accents, spacing or punctuation. */
export function keyOf(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Undefined where the text says neither yes nor no. */
export function flagOf(text: string): boolean | undefined {
  const word = text
    .toLowerCase()
    .replace('í', 'i')
    .replace(/^yes\b.*/, 'yes');
  if (YES.has(word)) return true;
  return NO.has(word) ? false : undefined;
}
