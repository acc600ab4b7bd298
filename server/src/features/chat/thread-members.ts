import { sql } from 'kysely';
import type { Writing } from '../../core/runtime';
import { removeAttachments } from '../files';
import { withdrawThreadNotice } from '../notifications';

/** Newcomers can read what came before them, but none of it counts as unread. */
export async function addMembers(
  { db }: Writing,
  threadId: string,
  userIds: readonly string[],
): Promise<void> {
  await sql`
    insert into thread_members (thread_id, user_id, read_seq)
    select id, unnest(${userIds}::uuid[]), last_seq from threads where id = ${threadId}
    on conflict do nothing`.execute(db);
}

/** A thread that nobody can open again would hold its files' space for good. */
async function removeIfDeserted(work: Writing, threadId: string): Promise<void> {
  const { numDeletedRows } = await work.db
    .deleteFrom('threads')
    .where('id', '=', threadId)
    .where('locationId', 'is', null)
    .where(sql<boolean>`not exists (select from thread_members where thread_id = threads.id)`)
    .executeTakeFirst();
  if (numDeletedRows > 0) await removeAttachments(work, { ownerType: 'thread', ownerIds: [threadId] });
}

export async function removeMember(work: Writing, threadId: string, userId: string): Promise<void> {
  await work.db
    .deleteFrom('threadMembers')
    .where((row) => row.and({ threadId, userId }))
    .execute();
  await withdrawThreadNotice(work, threadId, userId);
  await removeIfDeserted(work, threadId);
}
