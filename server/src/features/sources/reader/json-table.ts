import type { Field, Mapping, SourceKind } from '@bellwether/contract/sources/mapping';
import { type Cell, textOf } from './cells';
import { chooseColumns } from './choose-columns';
import { checkSize, type Row, type Table } from './table';

export type JsonObject = Record<string, unknown>;

const MAX_DEPTH = 12;
/** The field that a row is one of: a membership, a visit, a payment. */
const ROW_FIELD: Record<SourceKind, Field> = { members: 'status', visits: 'date', sales: 'amount' };

export function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

interface Visitor {
  value: (name: string, value: unknown) => void;
  /** Returns the item to go on with, if any. */
  list: (name: string, items: unknown[]) => unknown;
}

/** Visits each value under its dotted name. */
export function walk(value: unknown, visitor: Visitor, name = '', depth = 0): void {
  if (value === undefined || depth > MAX_DEPTH) return;
  if (Array.isArray(value)) walk(visitor.list(name, value), visitor, name, depth + 1);
  else if (!isObject(value)) visitor.value(name, value);
  else for (const key in value) walk(value[key], visitor, name ? `${name}.${key}` : key, depth + 1);
}

/** A list inside a record stands for its first item, but the `spread` one gives a row for each. */
export function flatten(records: JsonObject[], spread?: string): Table & { lists: Set<string> } {
  checkSize(records.length, 0);
  const columns = new Map<string, number>();
  const lists = new Set<string>();
  const rows: Row[] = [];
  records.forEach((record, index) => {
    for (let item = 0, itemCount = 1; item < itemCount; item += 1) {
      const cells: Cell[] = [];
      walk(record, {
        value(name, value) {
          const column = columns.get(name) ?? columns.set(name, columns.size).size - 1;
          cells[column] = typeof value === 'number' ? value : String(value ?? '');
        },
        list(name, items) {
          if (items.length > 1) lists.add(name);
          if (name !== spread) return items[0];
          itemCount = items.length;
          return items[item];
        },
      });
      checkSize(rows.push({ number: index + 1, cells }), columns.size);
    }
  });
  return { headers: [...columns.keys()].map(textOf), rows, lists, omitsBlankColumns: true };
}

/** Where a record lists its own memberships, visits or payments, each of them is a row. */
export function tableOfRecords(records: JsonObject[], kind: SourceKind, mapping: Mapping): Table {
  const table = flatten(records);
  const column = chooseColumns(table, kind, mapping)[ROW_FIELD[kind]];
  const spread = [...table.lists].find((list) => `${column}.`.startsWith(`${list}.`));
  return spread ? flatten(records, spread) : table;
}
