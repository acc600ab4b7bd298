import type { Message } from './schemas';

/** The path that opens a thread at one of its messages. */
export function pathToMessage({ threadId, seq }: Pick<Message, 'threadId' | 'seq'>): string {
  return `/chat/${threadId}?seq=${seq}`;
}
