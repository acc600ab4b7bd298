import type { SourceKind } from '@bellwether/contract/sources/mapping';
import { type Cell, textOf } from './cells';
import { countKnownHeaders } from './match-headers';
import { ExportError } from './export-error';
import { checkSize, type Table } from './table';

type JsonObject = Record<string, unknown>;

export interface JsonPage {
  records: JsonObject[];
  /** Every value outside the rows, by its dotted name. Paging is read from these. */
  envelope: Map<string, unknown>;
}

const MAX_DEPTH = 12;
const NOT_ROWS = /(?:^|\.)(?:errors|warnings|messages|links)$/i;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Visits each value under its dotted name. A list is visited whole, and then stands for its first item. */
function walk(value: unknown, visit: (name: string, value: unknown) => void, name = '', depth = 0): void {
  if (depth > MAX_DEPTH) return;
  if (isObject(value)) {
    for (const key in value) walk(value[key], visit, name ? `${name}.${key}` : key, depth + 1);
    return;
  }
  visit(name, value);
  if (Array.isArray(value) && value.length > 0) walk(value[0], visit, name, depth + 1);
}

export function tableOfRecords(records: JsonObject[]): Table {
  const columns = new Map<string, number>();
  const rows = records.map((record, index) => {
    const cells: Cell[] = [];
    walk(record, (name, value) => {
      if (Array.isArray(value)) return;
      let column = columns.get(name);
      if (column === undefined) {
        column = columns.size;
        columns.set(name, column);
        checkSize(records.length, columns.size);
      }
      cells[column] = typeof value === 'number' ? value : String(value ?? '');
    });
    return { number: index + 1, cells };
  });
  return { headers: [...columns.keys()].map(textOf), rows, omitsBlankColumns: true };
}

/** JSON.parse would round an id of 16 digits or more, and could make two people one. */
function quoteLongIntegers(text: string): string {
  if (!/:\s*\d{16}/.test(text)) return text;
  return text.replace(/([^\\]"\s*:\s*)(\d{16,})(?=\s*[,}])/g, '$1"$2"');
}

function parse(text: string): unknown {
  try {
    return JSON.parse(quoteLongIntegers(text));
  } catch {
    throw new ExportError('export_broken_json');
  }
}

/** Finds the list whose fields fit best, wherever it is nested. */
export function readJsonPage(text: string, kind: SourceKind, saved: string[]): JsonPage {
  const envelope = new Map<string, unknown>();
  const lists: { name: string; records: JsonObject[]; fit: number }[] = [];
  walk(parse(text), (name, value) => {
    if (!Array.isArray(value)) return void envelope.set(name, value);
    const records = value.filter(isObject);
    if (NOT_ROWS.test(name) || (records.length === 0 && value.length > 0)) return;
    const { headers } = tableOfRecords(records.slice(0, 20));
    lists.push({ name, records, fit: countKnownHeaders(headers, kind, saved) });
  });

  const [rows] = lists.sort((a, b) => b.fit - a.fit || b.records.length - a.records.length);
  if (!rows) throw new ExportError('export_json_without_rows');
  for (const name of envelope.keys()) {
    if (rows.name === '' || name.startsWith(`${rows.name}.`)) envelope.delete(name);
  }
  return { records: rows.records, envelope };
}
