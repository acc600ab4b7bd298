import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MAX_STATEMENTS = 1000;
const MAX_PARAMETERS = 40;

/**
 * Names each statement, so that PostgreSQL parses and plans it once per connection. Bulk statements,
 * whose text differs each time, go unnamed.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string, values: unknown[]): string | undefined {
    if (values.length === 0 || values.length > MAX_PARAMETERS) return undefined;
    if (!names.has(text) && names.size < MAX_STATEMENTS) names.set(text, `statement_${names.size}`);
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: nameOf(text, values), text, values });
      return { query, release: client.release } as PostgresPoolClient;
    },
  };
}
