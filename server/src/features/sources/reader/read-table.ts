import type { Mapping, SourceKind } from '@bellwether/contract/sources/mapping';
import { fileTypeFromBuffer } from 'file-type';
import { readCsv } from './read-csv';
import { readJsonPage, tableOfRecords } from './read-json';
import { readWorkbook } from './read-workbook';
import { Refusal } from './refusal';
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

function decode(bytes: Uint8Array): string {
  try {
    return UTF8.decode(bytes);
  } catch {
    throw new Refusal('export_not_utf8');
  }
}

export async function contentOf(bytes: Uint8Array): Promise<Content> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (extension === 'xlsx' || extension === 'xlsm') return { format: 'workbook' };
  if (extension === 'cfb') throw new Refusal('export_old_workbook');
  if (OTHER_FORMATS.has(extension))
    throw new Refusal('export_wrong_format', { format: extension.toUpperCase() });

  const text = decode(bytes);
  const opening = text.trimStart().slice(0, 1000);
  if (opening.slice(0, 4).includes('\0')) throw new Refusal('export_not_utf8');
  if (/^<[!?a-z]/i.test(opening)) throw new Refusal('export_web_page');
  return { format: /^(?:\{|\[\s*[[\]{])/.test(opening) ? 'json' : 'csv', text };
}

export function savedHeadersOf(mapping: Mapping): string[] {
  return Object.values(mapping.columns ?? {}).filter((header) => header !== null);
}

/** Reads one file, or the JSON pages of one pull, as a table. */
export async function readTable(pages: Uint8Array[], kind: SourceKind, mapping: Mapping): Promise<Table> {
  const saved = savedHeadersOf(mapping);
  const [first = new Uint8Array(), ...others] = pages;
  const content = await contentOf(first);
  if (content.format === 'workbook') return readWorkbook(first, kind, saved);
  if (content.format === 'csv') return readCsv(content.text, kind, saved);
  const texts = [content.text, ...others.map(decode)];
  return tableOfRecords(texts.flatMap((text) => readJsonPage(text, kind, saved).records));
}
