import type { Page, PageQuery } from '@bellwether/contract/primitives';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import * as z from 'zod';
import { invalid } from '../refusal';

const Cursor = z.array(z.union([z.string(), z.number(), z.boolean()]));

/** A list that is always short enough to send whole. */
export function onePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

function readCursor(cursor: string, length: number): unknown[] {
  try {
    return Cursor.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor_invalid', 'cursor');
  }
}

/**
 * One page of a query, by keyset, so that a late page costs no more than the first. The `by` columns
 * must be selected under their own names, never null, and together unique.
 */
export async function fetchPage<Tables, Table extends keyof Tables, Row extends object>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { limit, cursor }: PageQuery,
  by: StringReference<Tables, Table>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  let page = by.reduce((ordered, column) => ordered.orderBy(sql.ref(column), direction), query);
  if (cursor) {
    const columns = sql.join(by.map((column) => sql.ref(column)));
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<boolean>`(${columns}) ${beyond} (${sql.join(readCursor(cursor, by.length))})`);
  }
  // With the limit as a parameter, PostgreSQL would plan a large table's query afresh each time.
  const rows = (await page.limit(sql.lit(limit + 1)).execute()) as Row[];
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const last = rows[limit - 1] as Record<string, unknown>;
  const position = by.map((column) => last[column.slice(column.lastIndexOf('.') + 1)]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(position)).toString('base64url'),
  };
}
