import type { Message, Thread } from '@bellwether/contract/chat/schemas';
import type { TFunction } from 'i18next';

/** What a bubble shows, whether its message is sent or still queued. */
export type MessageContent = Pick<Message, 'body'> &
  Partial<Pick<Message, 'attachment' | 'editedAt' | 'deletedAt' | 'isMustRead'>>;

export function titleOf({ name, locationId }: Pick<Thread, 'name' | 'locationId'>, t: TFunction): string {
  return locationId ? t('chat.team', { name }) : name;
}

/** A message in one line. */
export function gistOf({ body, attachment, deletedAt }: MessageContent, t: TFunction): string {
  if (deletedAt) return t('chat.deleted');
  return body.replace(/\s+/g, ' ') || (attachment?.fileName ?? t('chat.file_removed'));
}
