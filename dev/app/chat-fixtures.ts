import {
  countUnread,
  getThread,
  listMessageChanges,
  listMessages,
  listThreads,
} from '@bellwether/contract/chat/routes';
import type { Thread } from '@bellwether/contract/chat/schemas';
import { countUnseen } from '@bellwether/contract/notifications/routes';
import { sampleUser, type InMemoryServer } from './in-memory-server';

// Sample data for the in-memory server.

const SENT_AT = '2027-01-21T14:00:00.000Z';
const [sender, reader] = [sampleUser('manager'), sampleUser('desk')];

export const SAMPLE_THREAD = {
  id: 'dm',
  type: 'dm',
  name: sender.name,
  photoUrl: null,
  locationId: null,
  isMuted: false,
  memberIds: [sender.id, reader.id],
  unreadCount: 0,
  lastMessageAt: SENT_AT,
  lastMessage: {
    id: 'first',
    clientId: 'first',
    threadId: 'dm',
    seq: 1,
    revision: 1,
    senderId: sender.id,
    senderName: sender.name,
    body: 'Can you open tomorrow?',
    attachmentId: null,
    attachment: null,
    isMustRead: false,
    confirmedIds: [],
    createdAt: SENT_AT,
    editedAt: null,
    deletedAt: null,
  },
} satisfies Thread;

export function serveChatFixtures({ answer }: Pick<InMemoryServer, 'answer'>): void {
  answer(countUnseen, () => ({ count: 0 }));
  answer(countUnread, () => ({ count: 0 }));
  answer(listThreads, () => ({ items: [SAMPLE_THREAD], nextCursor: null }));
  answer(getThread, () => ({
    ...SAMPLE_THREAD,
    members: [sender, reader].map((person) => ({ ...person, readSeq: 1, lastReadAt: SENT_AT })),
  }));
  answer(listMessages, () => ({ items: [SAMPLE_THREAD.lastMessage], nextCursor: null }));
  answer(listMessageChanges, () => ({ items: [], nextCursor: null }));
}
