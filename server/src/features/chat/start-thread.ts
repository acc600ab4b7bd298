import type { NewThread, Thread } from '@bellwether/contract/chat/schemas';
import { sql } from 'kysely';
import { lockByName } from '../../core/database/expressions';
import { invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { requireColleagues } from './access';
import { recordThreadChange, requireRoomFor } from './change-thread';
import { addMembers } from './thread-members';
import { loadThread } from './thread-queries';

async function createThread(
  work: Work,
  kind: { type: 'dm'; pair: string[] } | { type: 'group'; name: string },
  memberIds: string[],
): Promise<string> {
  await requireColleagues(work, memberIds);
  const { id } = await work.db
    .insertInto('threads')
    .values({ ...kind, lastMessageAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMembers(work, id, memberIds);
  recordThreadChange(work, 'thread.created', { after: { id, type: kind.type } }, memberIds);
  return id;
}

async function openDm(work: Work, pair: string[]): Promise<string> {
  if (pair.length !== 2) throw invalid('dm_needs_one_person', 'memberIds');
  await lockByName(work.db, `dm ${pair.join()}`);
  const existing = await work.db
    .selectFrom('threads')
    .select('id')
    .where('pair', '=', sql.val(pair))
    .executeTakeFirst();
  return existing?.id ?? createThread(work, { type: 'dm', pair }, pair);
}

export async function startThread(work: Work, thread: NewThread): Promise<Thread> {
  const memberIds = [...new Set([work.actor.id, ...thread.memberIds])].sort();
  requireRoomFor(memberIds);
  const id = await (thread.type === 'dm'
    ? openDm(work, memberIds)
    : createThread(work, { type: 'group', name: thread.name }, memberIds));
  return loadThread(work, id);
}
