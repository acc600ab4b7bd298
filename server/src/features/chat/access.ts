import type { Message, Thread } from '@bellwether/contract/chat/schemas';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import { conflict, forbidden, notFound } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { selectColleagues } from '../people';
import { selectMessages } from './select-messages';

interface ThreadState {
  locationId: string | null;
  lastSeq: number;
  revision: number;
}

export interface LockedThread extends ThreadState, Pick<Thread, 'id' | 'type' | 'name'> {
  readerIds: string[];
  unmutedIds: string[];
}

/** Refuses anyone but a member, admins included, and says how far the thread and the caller have got. */
export async function loadPlaceIn(
  { db, actor }: Reading,
  threadId: string,
): Promise<ThreadState & { readSeq: number }> {
  const { readSeq, ...thread } = await db
    .selectFrom('threads')
    .select(['locationId', 'lastSeq', 'revision'])
    .select(
      sql<
        number | null
      >`(select read_seq from thread_readers where thread_id = threads.id and user_id = ${actor.id})`.as(
        'readSeq',
      ),
    )
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow(notFound);
  if (readSeq === null) throw forbidden();
  return { ...thread, readSeq };
}

/** The same check for a write. Writes to one thread take turns, which keeps its numbers in order. */
export async function lockThreadFor({ db, actor }: Work, threadId: string): Promise<LockedThread> {
  const {
    rows: [thread],
  } = await sql<LockedThread>`
    select id, type, location_id, last_seq, revision, readers.*,
      coalesce(name, (select name from locations where id = location_id), '') as name
    from threads, lateral (
      select coalesce(json_agg(user_id), '[]') as reader_ids,
        coalesce(json_agg(user_id) filter (where not is_muted), '[]') as unmuted_ids
      from thread_readers where thread_id = threads.id
    ) readers
    where id = ${threadId} for no key update of threads`.execute(db);
  if (!thread) throw notFound();
  if (!thread.readerIds.includes(actor.id)) throw forbidden();
  return thread;
}

/** A group that people made themselves: neither a DM nor a team thread. */
export async function lockGroupFor(work: Work, threadId: string): Promise<LockedThread> {
  const thread = await lockThreadFor(work, threadId);
  if (thread.type === 'dm' || thread.locationId) throw conflict('thread_not_editable');
  return thread;
}

export interface LockedMessage {
  thread: LockedThread;
  message: Message;
}

export async function lockMessageFor(work: Work, id: string): Promise<LockedMessage> {
  const { threadId } = await work.db
    .selectFrom('messages')
    .select('threadId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const thread = await lockThreadFor(work, threadId);
  const message = await selectMessages(work.db)
    .where('messages.id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  return { thread, message };
}

/** Refuses unless each is an admin, or uses chat at a location that they share with the caller. */
export async function requireColleagues(reading: Reading, userIds: readonly string[]): Promise<void> {
  const colleagues = await selectColleagues(reading, { permission: 'chat.use' })
    .where('id', '=', anyOf(userIds))
    .execute();
  if (colleagues.length < new Set(userIds).size) throw forbidden();
}
