import type * as routes from '@bellwether/contract/chat/routes';
import type { Thread, ThreadDetail, ThreadMember } from '@bellwether/contract/chat/schemas';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import { sql, type AliasedRawBuilder } from 'kysely';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading } from '../../core/runtime';
import { loadPlaceIn } from './access';
import { selectMessages } from './select-messages';

export type OwnThread = Omit<Thread, 'lastMessage'> & { lastMessageId: string | null };

/**
 * A person's threads as they see them. PostgreSQL works out only the columns that a query uses, and
 * only the last 1,000 messages are counted, so that a thread left unread for years costs little.
 */
export function threadsOf(userId: string): AliasedRawBuilder<OwnThread, 'own'> {
  return sql<OwnThread>`(
    select t.id, t.type, t.location_id, t.last_message_at, me.is_muted, partner.photo_url,
      coalesce(t.name, partner.name, (select name from locations where id = t.location_id)) as name,
      (select json_agg(user_id) from thread_members where thread_id = t.id) as member_ids,
      (select id from messages where thread_id = t.id and seq = t.last_seq) as last_message_id,
      (select count(*) from messages
        where thread_id = t.id and seq between greatest(me.read_seq, t.last_seq - 1000) + 1 and t.last_seq
          and sender_id <> me.user_id and deleted_at is null) as unread_count
    from thread_readers me
    join threads t on t.id = me.thread_id
    left join users partner on partner.id = (array_remove(t.pair, me.user_id))[1]
    where me.user_id = ${userId}
  )`.as('own');
}

export async function listThreads(
  { db, actor }: Reading,
  { search, id, ...paging }: Parsed<typeof routes.listThreads> & { id?: string },
): Promise<Page<Thread>> {
  let query = db.selectFrom(threadsOf(actor.id)).selectAll();
  if (id) query = query.where('id', '=', id);
  if (search) query = query.where(matchesSearch('name', search));
  const { items, nextCursor } = await fetchPage(query, paging, ['lastMessageAt', 'id'], 'desc');
  const lastMessages = await selectMessages(db)
    .where('id', '=', anyOf(items.map((thread) => thread.lastMessageId)))
    .execute();
  const byThread = new Map(lastMessages.map((message) => [message.threadId, message]));
  return {
    nextCursor,
    items: items.map((thread) => ({ ...thread, lastMessage: byThread.get(thread.id) ?? null })),
  };
}

export async function loadThread(reading: Reading, id: string): Promise<Thread> {
  const [thread] = (await listThreads(reading, { id, limit: 1 })).items;
  if (!thread) throw notFound();
  return thread;
}

export async function loadThreadDetail(reading: Reading, id: string): Promise<ThreadDetail> {
  const { db, actor } = reading;
  await loadPlaceIn(reading, id);
  const [thread, members] = await Promise.all([
    db
      .selectFrom(threadsOf(actor.id))
      .select(['id', 'type', 'name', 'photoUrl', 'locationId', 'isMuted'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound),
    db
      .selectFrom('threadReaders')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'name', 'photoUrl', 'readSeq', 'lastReadAt'])
      .where('threadId', '=', id)
      .orderBy('name')
      .$castTo<ThreadMember>()
      .execute(),
  ]);
  return { ...thread, members };
}

export function countUnread({ db, actor }: Reading): Promise<{ count: number }> {
  return db
    .selectFrom(threadsOf(actor.id))
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as('count'))
    .where('isMuted', '=', false)
    .executeTakeFirstOrThrow();
}
