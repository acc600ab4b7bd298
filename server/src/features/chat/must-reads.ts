import type * as routes from '@bellwether/contract/chat/routes';
import { mayAnnounce, pathToMessage } from '@bellwether/contract/chat/rules';
import type { FoundMessage, Message } from '@bellwether/contract/chat/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { sql } from 'kysely';
import { forbidden } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { markSeen, notify } from '../notifications';
import { lockMessageFor } from './access';
import { selectReadableMessages } from './message-queries';
import { reviseMessage } from './revise-message';

export async function markMustRead(
  work: Work,
  { id, isMustRead }: Parsed<typeof routes.markMustRead>,
): Promise<Message> {
  const locked = await lockMessageFor(work, id);
  const { thread, message } = locked;
  if (!mayAnnounce(work.actor, thread)) throw forbidden();
  if (message.isMustRead === isMustRead) return message;
  if (!isMustRead) return reviseMessage(work, locked, 'message.unmarked', { isMustRead, confirmedIds: [] });

  // Those who muted the thread are told too.
  await notify(
    work,
    thread.readerIds.filter((readerId) => readerId !== message.senderId),
    {
      category: 'group_messages',
      type: 'must_read',
      values: { sender: work.actor.name, thread: thread.name },
      path: pathToMessage(message),
    },
  );
  return reviseMessage(work, locked, 'message.marked', {
    isMustRead,
    confirmedIds: [...new Set([message.senderId, work.actor.id])],
  });
}

export async function confirmMustRead(
  work: Work,
  { id }: Parsed<typeof routes.confirmMustRead>,
): Promise<Message> {
  const locked = await lockMessageFor(work, id);
  const { message } = locked;
  if (!message.isMustRead || message.confirmedIds.includes(work.actor.id)) return message;
  const confirmed = await reviseMessage(work, locked, 'message.confirmed', {
    confirmedIds: [...message.confirmedIds, work.actor.id],
  });
  await markSeen(work, { path: pathToMessage(message) });
  return confirmed;
}

/** The must-reads that the caller has yet to confirm, oldest first. They follow the topics `message` and `thread`. */
export function listUnconfirmedMustReads(reading: Reading): Promise<FoundMessage[]> {
  return selectReadableMessages(reading)
    .where(sql<boolean>`is_must_read and ${reading.actor.id} <> all(confirmed_ids)`)
    .orderBy('createdAt')
    .execute();
}
