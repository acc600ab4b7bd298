import { loadRights } from '@bellwether/server/core/access/rights';
import type { Work, Writing } from '@bellwether/server/core/runtime';
import { admit } from '@bellwether/server/core/scope';

/** Lets a seed call the product's own actions, as this person and at this moment. */
export async function actingAs(work: Writing, userId: string, now: Date = work.now): Promise<Work> {
  const { name } = await work.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const actor = { id: userId, name, sessionId: userId, ...(await loadRights(work.db, userId)) };
  return {
    ...work,
    ...admit(work, actor, 'signed-in'),
    now,
    record: (action, change) => work.record(action, { userId, ...change }),
  };
}
