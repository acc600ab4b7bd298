import type { ColumnType } from 'kysely';

// How `open-database.ts` parses these columns, so that a row already has the shape of an answer.

/** Read as ISO 8601 in UTC. */
export type InstantColumn = ColumnType<string, Date | string, Date | string>;

/** Exact in PostgreSQL, which does the sums; written as text to keep every digit. */
export type NumberColumn = ColumnType<number, number | string, number | string>;

/** Written with `JSON.stringify`, since `pg` would send an array as a PostgreSQL array. */
export type JsonColumn = ColumnType<object, string, string>;
