import type { Message } from '@bellwether/contract/chat/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';

export const MESSAGE_FIELDS = [
  'messages.id',
  'clientId',
  'threadId',
  'seq',
  'revision',
  'senderId',
  'body',
  'attachmentId',
  'isMustRead',
  'confirmedIds',
  'createdAt',
  'editedAt',
  'deletedAt',
  sql<string>`(select name from users where id = sender_id)`.as('senderName'),
  sql<Message['attachment']>`(
    select json_build_object('fileName', file_name, 'sizeBytes', size_bytes, 'url', url, 'thumbnailUrl', thumbnail_url)
    from attachments where id = attachment_id
  )`.as('attachment'),
] as const;

export function selectMessages(db: Db): SelectQueryBuilder<DB, 'messages', Message> {
  return db.selectFrom('messages').select(MESSAGE_FIELDS);
}
