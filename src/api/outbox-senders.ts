import { sendMessage } from '@bellwether/contract/chat/events';
import type { Message, NewMessage } from '@bellwether/contract/chat/schemas';
import { logContact } from '@bellwether/contract/members/routes';
import type { NewContactLog } from '@bellwether/contract/members/schemas';
import { notifyManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Services } from '@/src/services/services';
import { refreshQueries } from './refresh-queries';
import { receiveMessage } from './transcripts';

export interface Delivery extends Services {
  queryClient: QueryClient;
}

/** What shows a queued log before the server knows of it. */
type QueuedContactLog = NewContactLog & { memberName: string; createdAt: string };

type QueuedMessage = NewMessage & Partial<Pick<Message, 'attachment'>>;

const PROMPTLY_MS = 5000;

/** How each kind of queued write is sent. A sender resolves once the screens show the saved record. */
export const outboxSenders = {
  async contact_log({ api, queryClient }: Delivery, log: QueuedContactLog): Promise<void> {
    // A log that never waited takes the server's time, which is surer than the device's.
    const hasWaited = Date.now() - Date.parse(log.createdAt) > PROMPTLY_MS;
    await api.call(logContact, { ...log, createdAt: hasWaited ? log.createdAt : undefined });
    await refreshQueries(queryClient, { topics: ['contact_log'] });
    // Screens that couldn't fetch it would offer the call again, so it stays pending. Sending twice is harmless.
    if (!onlineManager.isOnline()) throw new Error('Went offline before the saved log could be shown');
  },
  async message(
    { realtime, queryClient }: Delivery,
    { attachment, ...message }: QueuedMessage,
  ): Promise<void> {
    await receiveMessage(queryClient, await realtime.emit(sendMessage, message));
    // Screens hear of a change in the cache a moment later, and the bubble would blink meanwhile.
    await new Promise<void>(notifyManager.schedule);
  },
};

export type OutboxKind = keyof typeof outboxSenders;
export type OutboxPayload<Kind extends OutboxKind> = Parameters<(typeof outboxSenders)[Kind]>[1];
