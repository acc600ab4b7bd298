import { sql } from 'kysely';
import type { Db } from './open-database';

const FEW_ROWS = 100;

/**
 * Tells the planner of a table that this transaction has more than doubled. Taking it for small, it
 * would read all of it again for each row of a join. `columns` are those that its queries go by.
 */
export async function noteGrowth(db: Db, added: number, table: string, columns: string[]): Promise<void> {
  if (added < FEW_ROWS) return;
  const outgrown = sql`select from pg_class where oid = ${table}::regclass and reltuples < ${added}`;
  if ((await outgrown.execute(db)).rows.length === 0) return;
  await sql`analyze (skip_locked) ${sql.table(table)} (${sql.join(columns.map(sql.ref))})`.execute(db);
}
