import { getThread } from '@bellwether/contract/chat/routes';
import type { ThreadDetail, ThreadUpdate } from '@bellwether/contract/chat/schemas';
import type { QueryClient } from '@tanstack/react-query';
import type { Realtime } from '@/src/services/realtime';
import { receiveMessage } from './transcripts';

/** Each reader of a large group sends a receipt, which is too often to fetch the thread again. */
async function receiveReceipt(client: QueryClient, { threadId, read }: ThreadUpdate): Promise<void> {
  const query = client.getQueryCache().find<ThreadDetail>({ queryKey: [getThread.url, { id: threadId }] });
  if (!read || !query) return;
  await Promise.allSettled([query.promise]);
  const thread = query.state.data;
  if (!thread) return;
  const members = thread.members.map((member) =>
    member.id === read.userId && member.readSeq < read.seq ? { ...member, readSeq: read.seq } : member,
  );
  // Not `setQueryData`, which would pass an outdated thread off as fresh.
  query.setState({ data: { ...thread, members } });
}

/** Keeps the threads that this device holds current from what the socket carries. */
export function followChat(realtime: Realtime, client: QueryClient): () => void {
  const subscriptions = [
    realtime.on('message:new', (message) => void receiveMessage(client, message)),
    realtime.on('message:update', (message) => void receiveMessage(client, message)),
    realtime.on('thread:update', (update) => void receiveReceipt(client, update)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
