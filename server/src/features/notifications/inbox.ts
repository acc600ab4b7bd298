import type { InboxEntry, PushPayload } from '@bellwether/contract/notifications/schemas';
import { DONE, type Done, type Page, type PageQuery } from '@bellwether/contract/primitives';
import { sql } from 'kysely';
import { after, DAY_MS } from '../../core/calendar';
import { fetchPage } from '../../core/database/paging';
import type { Job, Reading, Work, Writing } from '../../core/runtime';

const KEEP_MS = 90 * DAY_MS;

type ThreadPlace = { threadId: string; seq: number };

const messageSeq = sql<number>`(payload ->> 'seq')::integer`;

export function listInbox({ db, actor }: Reading, paging: PageQuery): Promise<Page<InboxEntry>> {
  const inbox = db
    .selectFrom('notifications')
    .select(['id', 'category', 'payload', 'createdAt', 'seenAt'])
    .where('userId', '=', actor.id)
    .$narrowType<{ payload: PushPayload }>();
  return fetchPage(inbox, paging, ['createdAt', 'id'], 'desc');
}

export function countUnseen({ db, actor }: Reading): Promise<{ count: number }> {
  return db
    .selectFrom('notifications')
    .select(db.fn.countAll<number>().as('count'))
    .where('userId', '=', actor.id)
    .where('seenAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Marks the caller's notifications as seen, which also calls off their mail. Each field narrows which. */
export async function markSeen(
  work: Work,
  { path, locationId, upTo }: { path?: string; locationId?: string; upTo?: ThreadPlace },
): Promise<Done> {
  let marking = work.db
    .updateTable('notifications')
    .set({ seenAt: work.now, mailDueAt: null })
    .where('userId', '=', work.actor.id)
    .where('seenAt', 'is', null)
    .where(sql<boolean>`payload @> ${JSON.stringify({ path, locationId })}`);
  if (upTo) marking = marking.where('threadId', '=', upTo.threadId).where(messageSeq, '<=', upTo.seq);
  const { numUpdatedRows } = await marking.executeTakeFirst();
  if (numUpdatedRows > 0) work.announce('inbox', { userIds: [work.actor.id] });
  return DONE;
}

/** Changes what inboxes quote of a message that was edited or deleted, and alerts nobody. */
export async function rewordThreadNotices(work: Writing, payload: PushPayload & ThreadPlace): Promise<void> {
  const reworded = await work.db
    .updateTable('notifications')
    .set({ payload: JSON.stringify(payload) })
    .where('threadId', '=', payload.threadId)
    .where(messageSeq, '=', payload.seq)
    .returning('userId')
    .execute();
  work.announce('inbox', { userIds: reworded.map(({ userId }) => userId) });
}

export async function withdrawThreadNotice(work: Writing, threadId: string, userId: string): Promise<void> {
  await work.db
    .deleteFrom('notifications')
    .where((row) => row.and({ threadId, userId }))
    .execute();
  work.announce('inbox', { userIds: [userId] });
}

export const pruneInboxes: Job = {
  name: 'prune-inboxes',
  cron: '20 4 * * *',
  run: ({ db, now }) =>
    db.deleteFrom('notifications').where('createdAt', '<', after(now, -KEEP_MS).toISOString()).execute(),
};
