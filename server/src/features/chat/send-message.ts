import type { Message, NewMessage } from '@bellwether/contract/chat/schemas';
import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { sql } from 'kysely';
import { conflict } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { joinAttachments } from '../files';
import { notify } from '../notifications';
import { lockThreadFor, type LockedThread } from './access';
import { MESSAGE_FIELDS, selectMessages } from './select-messages';

const EXCERPT_LENGTH = 140;

function excerptOf({ body, attachment }: Message): string {
  const characters = [...(body || (attachment?.fileName ?? '')).replace(/\s+/g, ' ')];
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}

export function pushPayloadOf(
  thread: LockedThread,
  message: Message,
): PushPayload & Pick<Message, 'threadId' | 'seq'> {
  return {
    type: thread.type === 'dm' ? 'direct_message' : 'group_message',
    values: {
      sender: message.senderName,
      thread: thread.name,
      text: excerptOf(message),
      ...(message.deletedAt && { context: 'deleted' }),
    },
    path: `/chat/${thread.id}`,
    threadId: thread.id,
    seq: message.seq,
  };
}

/** Resolves to nothing if its client id has been used before. */
function append(
  { db, actor, now }: Work,
  thread: LockedThread,
  message: NewMessage,
): Promise<Message | undefined> {
  const seq = thread.lastSeq + 1;
  const revision = thread.revision + 1;
  return db
    .with('added', () =>
      db
        .insertInto('messages')
        .values({ ...message, seq, revision, senderId: actor.id, createdAt: now })
        .onConflict((resent) => resent.columns(['senderId', 'clientId']).doNothing())
        .returning(MESSAGE_FIELDS),
    )
    .with('counted', () =>
      db
        .updateTable('threads')
        .set({ lastSeq: seq, revision, lastMessageAt: now })
        .where('id', '=', sql<string>`(select thread_id from added)`),
    )
    .selectFrom('added')
    .selectAll()
    .executeTakeFirst();
}

export async function sendMessage(work: Work, sent: NewMessage): Promise<Message> {
  const thread = await lockThreadFor(work, sent.threadId);
  const message = await append(work, thread, sent);
  if (!message)
    return selectMessages(work.db)
      .where((row) => row.and({ senderId: work.actor.id, clientId: sent.clientId }))
      .executeTakeFirstOrThrow();
  if (thread.type === 'dm' && thread.readerIds.length < 2) throw conflict('dm_partner_gone');

  const { id, threadId, attachmentId } = message;
  const audience = { userIds: thread.readerIds };
  if (attachmentId) await joinAttachments(work, [attachmentId], { ownerType: 'thread', ownerId: threadId });
  work.afterCommit(() => work.runtime.live.broadcast(audience, 'message:new', message));
  work.record('message.created', { after: { id, threadId }, locationId: thread.locationId, audience });
  await notify(work, thread.unmutedIds, {
    category: thread.type === 'dm' ? 'direct_messages' : 'group_messages',
    ...pushPayloadOf(thread, message),
  });
  return message;
}
