import type * as routes from '@bellwether/contract/chat/routes';
import type { Message } from '@bellwether/contract/chat/schemas';
import type { Parsed } from '@bellwether/contract/route';
import type { AuditAction } from '@bellwether/contract/wording';
import type { Updateable } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import { forbidden, invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { removeAttachments } from '../files';
import { rewordThreadNotices } from '../notifications';
import { lockMessageFor, type LockedMessage } from './access';
import { MESSAGE_FIELDS } from './select-messages';
import { pushPayloadOf } from './send-message';

const audited = ({ id, body, isMustRead }: Message): Pick<Message, 'id' | 'body' | 'isMustRead'> => ({
  id,
  body,
  isMustRead,
});

/** Every change to a message takes its thread's next revision, by which a device that was away finds it. */
export async function reviseMessage(
  work: Work,
  { thread, message }: LockedMessage,
  action: AuditAction,
  changes: Updateable<DB['messages']>,
): Promise<Message> {
  const revision = thread.revision + 1;
  await work.db.updateTable('threads').set({ revision }).where('id', '=', thread.id).execute();
  const revised = await work.db
    .updateTable('messages')
    .set({ ...changes, revision })
    .where('id', '=', message.id)
    .returning(MESSAGE_FIELDS)
    .executeTakeFirstOrThrow();
  await rewordThreadNotices(work, pushPayloadOf(thread, revised));

  const audience = { userIds: thread.readerIds };
  work.afterCommit(() => work.runtime.live.broadcast(audience, 'message:update', revised));
  work.record(action, {
    before: audited(message),
    after: audited(revised),
    locationId: thread.locationId,
    audience,
  });
  return revised;
}

async function lockOwnMessage(work: Work, id: string): Promise<LockedMessage> {
  const locked = await lockMessageFor(work, id);
  if (locked.message.senderId !== work.actor.id) throw forbidden();
  return locked;
}

export async function editMessage(
  work: Work,
  { id, body }: Parsed<typeof routes.editMessage>,
): Promise<Message> {
  const locked = await lockOwnMessage(work, id);
  const { message } = locked;
  if (!body && !message.attachmentId) throw invalid('field_required', 'body');
  if (body === message.body) return message;
  // What people confirmed was the old wording.
  const confirmedIds = message.isMustRead ? [message.senderId] : [];
  return reviseMessage(work, locked, 'message.updated', { body, confirmedIds, editedAt: work.now });
}

export async function deleteMessage(
  work: Work,
  { id }: Parsed<typeof routes.deleteMessage>,
): Promise<Message> {
  const locked = await lockOwnMessage(work, id);
  const { attachmentId } = locked.message;
  if (attachmentId) await removeAttachments(work, { ids: [attachmentId] });
  return reviseMessage(work, locked, 'message.deleted', {
    body: '',
    isMustRead: false,
    confirmedIds: [],
    deletedAt: work.now,
  });
}
