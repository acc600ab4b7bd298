import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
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

export async function exportMyData(reading: Reading, reply: FastifyReply): Promise<FastifyReply> {
  const { db, actor, runtime } = reading;
  const data: Record<string, unknown> = { profile: await loadUser(reading, actor.id) };
  for (const { userColumns = {}, exportAssigned } of runtime.features) {
    for (const column of Object.keys(userColumns).filter((name) => OWNING_COLUMN.test(name))) {
      const table = column.replace(OWNING_COLUMN, '');
      data[table] = (
        await sql`select * from ${sql.table(table)} where ${sql.ref(column)} = ${actor.id}`.execute(db)
      ).rows;
    }
    Object.assign(data, await exportAssigned?.(reading));
  }
  return reply
    .type('application/json')
    .header('content-disposition', contentDisposition('bellwether-my-data.json'))
    .send(JSON.stringify(data, forExport, 2));
}
