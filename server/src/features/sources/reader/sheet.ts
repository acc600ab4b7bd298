import type { Field } from '@bellwether/contract/sources/mapping';
import { type Cell, keyOf, textOf } from './cells';
import type { Columns } from './match-headers';
import type { Row, Table } from './table';

export interface DistinctValue {
  key: string;
  value: string;
  rows: number;
}

/** A table whose cells are reached by field. */
export class Sheet {
  private readonly positions: Map<string, number>;
  private readonly keys = new Map<Cell | undefined, string>();

  constructor(
    readonly table: Table,
    readonly columns: Columns,
  ) {
    this.positions = new Map(
      Object.entries(columns).map(([field, header]) => [field, table.headers.indexOf(header)]),
    );
  }

  /** Hands each row over once and lets go of it, so that a large file's cells don't outlive their reading. */
  *takeRows(): Generator<Row> {
    const rows = this.table.rows.reverse();
    for (let row = rows.pop(); row; row = rows.pop()) yield row;
  }

  cell(row: Row, field: Field): Cell | undefined {
    const position = this.positions.get(field);
    return position === undefined ? undefined : row.cells[position];
  }

  text(row: Row, field: Field): string {
    const cell = this.cell(row, field);
    return cell === undefined ? '' : textOf(cell);
  }

  /** Tools that take ids for numbers write 417 as 417.0. */
  id(row: Row, field: Field): string {
    return this.text(row, field).replace(/^(\d+)\.0$/, '$1');
  }

  /** For the columns that repeat a few values: status and studio. */
  key(row: Row, field: Field): string {
    const cell = this.cell(row, field);
    let key = this.keys.get(cell);
    if (key === undefined) {
      key = keyOf(textOf(cell)) || textOf(cell);
      this.keys.set(cell, key);
    }
    return key;
  }

  /** The column's values, the commonest first. */
  distinct(field: Field): DistinctValue[] {
    if (!this.columns[field]) return [];
    const values = new Map<string, DistinctValue>();
    for (const row of this.table.rows) {
      const key = this.key(row, field);
      const seen = values.get(key);
      if (seen) seen.rows += 1;
      else values.set(key, { key, value: this.text(row, field), rows: 1 });
    }
    return [...values.values()].sort((a, b) => b.rows - a.rows);
  }
}
