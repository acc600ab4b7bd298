import type { Person } from '@bellwether/contract/people/schemas';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from './open-database';

export type Operand<Value> = Value | Expression<Value>;

/** For `where(column, '=', anyOf(ids))`: one parameter however long the list, and an empty one is fine. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

/** An id that the planner can't see, so that it keeps one plan where planning costs more than it saves. */
export function unseenId(id: string): RawBuilder<string> {
  return sql<string>`(select ${id}::uuid)`;
}

/** Whether text that is folded already holds the search term. */
export function holdsSearch(folded: Expression<unknown>, term: string): Expression<boolean> {
  return sql<boolean>`strpos(${folded}, (select fold(${term}))) > 0`;
}

/** Whether the column holds the search term, ignoring case and accents. */
export function matchesSearch(column: string, term: string): Expression<boolean> {
  return holdsSearch(sql`fold(${sql.ref(column)})`, term);
}

/** The person whose id is in that column. */
export function personIn<Found extends Person | null = Person>(column: string): RawBuilder<Found> {
  return sql<Found>`(
    select json_build_object('id', id, 'name', name, 'photoUrl', photo_url) from users where id = ${sql.ref(column)})`;
}

/** Waits for, and holds until the transaction ends, a lock on something that has no row to lock. */
export async function lockByName(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Takes that lock only if it is free, and resolves to whether it was. */
export async function tryLockByName(db: Db, name: string): Promise<boolean> {
  const { rows } = await sql`select where pg_try_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    db,
  );
  return rows.length > 0;
}
