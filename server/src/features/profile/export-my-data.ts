import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import type { Reading } from '../../core/runtime';
import { loadUser } from '../auth';

// A row is someone's own when they are its subject or author, not when they merely decided on it.
const OWNING_COLUMN = /\.(user_id|sender_id|author_id|requester_id|submitted_by|uploaded_by)$/;
const SECRET_FIELD = /hash|token|secret|generation/i;

function forExport(field: string, value: unknown): unknown {
  if (SECRET_FIELD.test(field)) return undefined;
  const { type, data } = (value ?? {}) as { type?: unknown; data?: number[] };
  return type === 'Buffer' && data ? Buffer.from(data).toString('base64') : value;
}

async function* sectionsOf(reading: Reading): AsyncGenerator<[name: string, content: unknown]> {
  const { db, actor, runtime } = reading;
  yield ['profile', await loadUser(reading, actor.id)];
  for (const { userColumns = {}, exportAssigned } of runtime.features) {
    for (const column of Object.keys(userColumns).filter((name) => OWNING_COLUMN.test(name))) {
      const table = column.replace(OWNING_COLUMN, '');
      const { rows } =
        await sql`select * from ${sql.table(table)} where ${sql.ref(column)} = ${actor.id}`.execute(db);
      yield [table, rows];
    }
    yield* Object.entries((await exportAssigned?.(reading)) ?? {});
  }
}

/** One JSON object, sent a section at a time. */
async function* asJson(reading: Reading): AsyncGenerator<string> {
  let opening = '{';
  for await (const [name, content] of sectionsOf(reading)) {
    yield `${opening}\n"${name}": ${JSON.stringify(content, forExport, 2)}`;
    opening = ',';
  }
  yield '\n}';
}

export async function exportMyData(reading: Reading, reply: FastifyReply): Promise<FastifyReply> {
  return reply
    .type('application/json')
    .header('content-disposition', contentDisposition('bellwether-my-data.json'))
    .send(Readable.from(asJson(reading)));
}
