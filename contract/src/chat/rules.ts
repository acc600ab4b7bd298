import { can, type Rights } from '../permissions';
import type { Message, Thread, ThreadMember } from './schemas';

/** The path that opens a thread at one of its messages. */
export function pathToMessage({ threadId, seq }: Pick<Message, 'threadId' | 'seq'>): string {
  return `/chat/${threadId}?seq=${seq}`;
}

/** In a team thread it takes the permission at that location, and in another group at any. */
export function mayAnnounce(
  rights: Rights,
  { type, locationId }: Pick<Thread, 'type' | 'locationId'>,
): boolean {
  return type === 'group' && can(rights, 'chat.announce', locationId ?? undefined);
}

export function whoHasSeen({ senderId, seq }: Message, members: ThreadMember[]): ThreadMember[] {
  return members.filter(({ id, readSeq }) => id !== senderId && readSeq >= seq);
}

export function whoHasNotConfirmed({ confirmedIds }: Message, members: ThreadMember[]): ThreadMember[] {
  return members.filter(({ id }) => !confirmedIds.includes(id));
}
