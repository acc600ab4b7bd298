import type { SourceKind } from '@bellwether/contract/sources/mapping';
import { type Cell, textOf } from './cells';
import { countKnownHeaders } from './match-headers';
import { ExportError } from './export-error';

export const MAX_ROWS = 500_000;
export const HEADER_SEARCH_ROWS = 50;
const MAX_COLUMNS = 1000;

export interface Row {
  /** Counted from 1, as a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

export interface Table {
  headers: string[];
  rows: Row[];
  /** JSON may leave out a field that no row has a value for. */
  omitsBlankColumns: boolean;
}

const TOTALS_LABEL =
  /^(?:(?:grand|sub|report)[ -]?)?(?:total(?:s|es)?|sum)(?: (?:clients|members|customers|rows|records|sales|visits|general|for .*))?(?: ?[:(].*| [\d.,]+(?: \w+)?)?$/i;
const CLOSING_LABEL =
  /^\D+: ?\d[\d.,]*$|^[\d.,]+ (?:clients|members|customers|people|rows|records|sales|visits|socios|clientes)$|^(?:count|suma|summe|gesamt)$/i;
const FOOTNOTE =
  /: |^[#*©] |^[=_*`~]+$|\b(?:generated|printed|exported|report|page \d|\d+ (?:rows|records|results))\b/i;
const DATE_OR_EMAIL = /\d[-/]\w+[-/]\d|\d\.\d\d?\.\d|@/;

export function checkSize(rows: number, columns: number): void {
  if (rows > MAX_ROWS) throw new ExportError('export_too_many_rows', { limit: MAX_ROWS });
  if (columns > MAX_COLUMNS) throw new ExportError('export_too_many_columns', { limit: MAX_COLUMNS });
}

function filled(cells: Cell[]): string[] {
  return cells.slice(0, MAX_COLUMNS).map(textOf).filter(Boolean);
}

/** The row with the most headers that we know or, where we know none, the first of the widest. */
export function findHeaderRow(
  grid: Cell[][],
  kind: SourceKind,
  saved: string[],
): { index: number; fit: number } {
  let best = { index: 0, fit: 0 };
  grid.slice(0, HEADER_SEARCH_ROWS).forEach((cells, index) => {
    const texts = filled(cells);
    const known = countKnownHeaders(texts, kind, saved);
    // One known word proves nothing: "Member" is a header, and also a status.
    const fit = (known > 1 ? known * MAX_COLUMNS : 0) + texts.length;
    if (fit > best.fit) best = { index, fit };
  });
  return best;
}

function nameColumns(cells: Cell[]): string[] {
  const uses = new Map<string, number>();
  return cells.map((cell, index) => {
    const name = textOf(cell) || `#${index + 1}`;
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    return use === 1 ? name : `${name} (${use})`;
  });
}

function isAroundTheTable(cells: Cell[], headerTexts: string[]): boolean {
  const first = textOf(cells.find((cell) => textOf(cell) !== ''));
  if (first === '') return true;
  if (first === headerTexts[0]) return filled(cells).join() === headerTexts.join();
  if (TOTALS_LABEL.test(first))
    return !filled(cells)
      .slice(1)
      .some((text) => /\p{L}{4}/u.test(text) || DATE_OR_EMAIL.test(text));
  return FOOTNOTE.test(first) && filled(cells).length === 1;
}

/** In the last row, the label may stand under any column. */
function isGrandTotal(cells: Cell[], width: number): boolean {
  const texts = filled(cells);
  return (
    texts.length * 2 <= width &&
    texts.some((text) => TOTALS_LABEL.test(text)) &&
    !texts.some((text) => DATE_OR_EMAIL.test(text))
  );
}

/** A last row such as "Number of clients: 9" or "9 members", with nothing but blanks and figures beside it. */
function isClosingCount(cells: Cell[], width: number): boolean {
  const [label = '', ...others] = filled(cells);
  return (
    others.length + 1 < width &&
    CLOSING_LABEL.test(label) &&
    !others.some((text) => /\p{L}/u.test(text) || DATE_OR_EMAIL.test(text))
  );
}

/** Cuts the table out of a sheet, passing over titles, blank rows, repeated headers, totals and footnotes. */
export function tableOfGrid(grid: Cell[][], kind: SourceKind, saved: string[]): Table {
  const header = findHeaderRow(grid, kind, saved);
  const headerCells = grid[header.index];
  if (!headerCells || header.fit === 0) throw new ExportError('export_empty');

  const headerTexts = filled(headerCells);
  const rows: Row[] = [];
  grid.forEach((cells, index) => {
    if (index > header.index && !isAroundTheTable(cells, headerTexts))
      rows.push({ number: index + 1, cells });
  });
  const last = rows.at(-1)?.cells ?? [];
  if (isGrandTotal(last, headerCells.length) || isClosingCount(last, headerCells.length)) rows.pop();
  checkSize(rows.length, headerCells.length);
  return { headers: nameColumns(headerCells), rows, omitsBlankColumns: false };
}
