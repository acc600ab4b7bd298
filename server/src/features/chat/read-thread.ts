import { DONE, type Done } from '@bellwether/contract/primitives';
import type { Work } from '../../core/runtime';
import { markSeen } from '../notifications';
import { loadPlaceIn } from './access';

const RECEIPTS_REACH_BACK = 200;

/** "Seen by" shows only under one's own messages, so just the authors of those newly read need to hear. */
async function sendReceipts(
  { db, actor, runtime, afterCommit }: Work,
  threadId: string,
  fromSeq: number,
  seq: number,
): Promise<void> {
  const authors = await db
    .selectFrom('messages')
    .select('senderId')
    .distinct()
    .where('threadId', '=', threadId)
    .where('seq', '>', Math.max(fromSeq, seq - RECEIPTS_REACH_BACK))
    .where('seq', '<=', seq)
    .execute();
  const userIds = [actor.id, ...authors.map(({ senderId }) => senderId)];
  afterCommit(() =>
    runtime.live.broadcast({ userIds }, 'thread:update', { threadId, read: { userId: actor.id, seq } }),
  );
}

/** The marker is a message's number and only ever rises, so neither a device's clock nor a stale device can upset it. */
export async function readThread(work: Work, threadId: string, upToSeq = Infinity): Promise<Done> {
  const { db, actor, now } = work;
  const { readSeq, lastSeq } = await loadPlaceIn(work, threadId);
  const seq = Math.min(upToSeq, lastSeq);
  const { numUpdatedRows } = await db
    .updateTable('threadMembers')
    .set({ readSeq: seq, lastReadAt: now })
    .where((row) => row.and({ threadId, userId: actor.id }))
    .where('readSeq', '<', seq)
    .executeTakeFirst();
  if (numUpdatedRows > 0) {
    await markSeen(work, { upTo: { threadId, seq } });
    await sendReceipts(work, threadId, readSeq, seq);
    work.announce('message', { userIds: [actor.id] });
  }
  return DONE;
}
