import { sql, type RawBuilder } from 'kysely';

/** A batch from a reader thread, as a subquery with a column for each field of its layout. */
export function rowsIn(batch: string, layout: Record<string, string>): RawBuilder<unknown> {
  const columns = Object.entries(layout).map(
    ([field, type], index) => sql`cells[${sql.lit(index + 1)}]::${sql.raw(type)} as ${sql.ref(field)}`,
  );
  // The offset keeps the planner from splitting the line again for each column.
  return sql`(
    select ${sql.join(columns)}
    from (select string_to_array(string_to_table(${batch}, chr(10)), chr(9), '') as cells offset 0) lines
  )`;
}
