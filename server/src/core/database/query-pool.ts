import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { camelCaseRows } from './camel-case-names';
import { createStatementNamer } from './prepared-statements';

const SEND_AHEAD = '/* send ahead */';

/**
 * Put it anywhere in a transaction's statement whose result nobody reads. The next one follows it without
 * waiting, and fails if it failed.
 */
export const sendAhead = sql.raw(SEND_AHEAD);

/** Statements that follow at once leave in the same packet, since sending one costs more than building it. */
function holdPacket({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** What Kysely sends its statements through. The pool must allow pipelining. */
export function queryPoolOver(pool: pg.Pool): PostgresPool {
  const nameOf = createStatementNamer();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const unawaited: Promise<unknown>[] = [];

      async function query(text: string, values: unknown[]): Promise<unknown> {
        const isSentAhead = text === 'begin' || text.includes(SEND_AHEAD);
        if (isSentAhead) holdPacket(client);
        const answer = client.query({ name: nameOf(text, values), text, values, rowMode: 'array' });
        if (isSentAhead) {
          unawaited.push(answer);
          answer.catch(() => {});
          return { rows: [] };
        }
        const [result] = await Promise.all([answer, ...unawaited.splice(0)]);
        return { command: result.command, rowCount: result.rowCount, rows: camelCaseRows(result) };
      }
      return { query, release: client.release } as PostgresPoolClient;
    },
  };
}
