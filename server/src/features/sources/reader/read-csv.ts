import type { SourceKind } from '@bellwether/contract/sources/mapping';
import Papa from 'papaparse';
import { ExportError } from './export-error';
import { checkSize, findHeaderRow, HEADER_SEARCH_ROWS, MAX_ROWS, type Table, tableOfGrid } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
/** Leaves room for a blank line after each row, and for a spreadsheet saved with all of its empty rows. */
const MAX_LINES = MAX_ROWS * 2 + 100_000;
const OPENING_LINES = 5000;

export function readCsv(content: string, kind: SourceKind, saved: string[], openingOnly: boolean): Table {
  if (!/[\p{L}\p{N}]/u.test(content)) throw new ExportError('export_empty');
  const text = content.replace(/\r+\n?/g, '\n');
  const opening = text.slice(0, 100_000);
  // Title rows and decimal commas mislead a guess by counting, so the headers decide.
  const fitOf = (delimiter: string): number =>
    findHeaderRow(Papa.parse<string[]>(opening, { delimiter, preview: HEADER_SEARCH_ROWS }).data, kind, saved)
      .fit;
  const fits = SEPARATORS.map(fitOf);
  const delimiter = SEPARATORS[fits.indexOf(Math.max(...fits))];

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: openingOnly ? OPENING_LINES : MAX_LINES,
    fastMode: false,
  });
  if (data.length >= MAX_LINES) checkSize(data.length, 0);
  // A stray quote swallows the rows after it, and their people would look gone.
  if (errors[0]) throw new ExportError('export_broken_quotes', { row: (errors[0].row ?? 0) + 1 });
  return tableOfGrid(data, kind, saved);
}
