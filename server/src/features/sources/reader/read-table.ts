import type { Mapping, SourceKind } from '@bellwether/contract/sources/mapping';
import { fileTypeFromBuffer } from 'file-type';
import { readCsv } from './read-csv';
import { tableOfRecords } from './json-table';
import { readJsonPage } from './read-json';
import { readSheets, tableOfBestSheet } from './read-workbook';
import { ExportError } from './export-error';
import type { Table } from './table';

type Content = { format: 'workbook' } | { format: 'json' | 'csv'; text: string };

const UTF8 = new TextDecoder('utf-8', { fatal: true });
/** What people pick by mistake. Short signatures are left out: a CSV may well begin with "BM". */
const OTHER_FORMATS = new Set([
  'pdf',
  'ods',
  'numbers',
  'docx',
  'rtf',
  'zip',
  'gz',
  'png',
  'jpg',
  'heic',
  'webp',
]);

/** A comment before it makes it invalid, but it is still no CSV. */
const JSON_OPENING = /^(?:\/\*[^]*?\*\/\s*|(?:\/\/.*\r?\n\s*)*)(?:\{|\[\s*[[\]{])/;

function decode(bytes: Uint8Array): string {
  try {
    return UTF8.decode(bytes);
  } catch {
    throw new ExportError('export_not_utf8');
  }
}

export async function contentOf(bytes: Uint8Array): Promise<Content> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (extension === 'xlsx' || extension === 'xlsm') return { format: 'workbook' };
  if (extension === 'cfb') throw new ExportError('export_old_workbook');
  if (OTHER_FORMATS.has(extension))
    throw new ExportError('export_wrong_format', { format: extension.toUpperCase() });

  const text = decode(bytes);
  const opening = text.trimStart().slice(0, 1000);
  if (opening.slice(0, 4).includes('\0')) throw new ExportError('export_not_utf8');
  if (/^<[!?a-z]/i.test(opening)) throw new ExportError('export_web_page');
  return { format: JSON_OPENING.test(opening) ? 'json' : 'csv', text };
}

export function savedHeadersOf(mapping: Mapping): string[] {
  return Object.values(mapping.columns ?? {}).filter((header) => header !== null);
}

/**
 * Opens one file, or the JSON pages of one pull. Which sheet, list or header row is the table depends on
 * what is looked for, so the result is a function of that.
 */
export async function openExport(
  [first = new Uint8Array(), ...others]: Uint8Array[],
  { openingOnly = false } = {},
): Promise<(kind: SourceKind, mapping: Mapping) => Table> {
  const content = await contentOf(first);
  if (content.format === 'workbook') {
    const sheets = await readSheets(first);
    return (kind, mapping) => tableOfBestSheet(sheets, kind, savedHeadersOf(mapping));
  }
  if (content.format === 'csv')
    return (kind, mapping) => readCsv(content.text, kind, savedHeadersOf(mapping), openingOnly);
  const texts = [content.text, ...others.map(decode)];
  return (kind, mapping) =>
    tableOfRecords(
      texts.flatMap((text) => readJsonPage(text, kind, savedHeadersOf(mapping)).records),
      kind,
      mapping,
    );
}
