import { sql } from 'kysely';
import type { Writing } from '../../core/runtime';
import { removeMember } from './thread-members';

/** Their messages stay, under the erased account's name. Each counts as changed, so that devices drop the old one. */
export async function eraseFromChat(work: Writing, userId: string): Promise<void> {
  await sql`
    with own as (
      select id, thread_id, row_number() over (partition by thread_id) as place
      from messages where sender_id = ${userId}
    ), raised as (
      update threads set revision = revision + changes
      from (select thread_id, count(*) as changes from own group by thread_id) counted
      where id = counted.thread_id
      returning id as thread_id, revision
    )
    update messages set revision = raised.revision - own.place + 1
    from own join raised using (thread_id) where messages.id = own.id`.execute(work.db);

  const places = await work.db
    .selectFrom('threadMembers')
    .select('threadId')
    .where('userId', '=', userId)
    .execute();
  for (const { threadId } of places) await removeMember(work, threadId, userId);
}
