import { listMessageChanges, listMessages } from '@bellwether/contract/chat/routes';
import type { Message } from '@bellwether/contract/chat/schemas';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Api } from './create-api';

const CHANGES_PER_PAGE = 200;
/** After a longer absence than this, the newest page is quicker than catching up. */
const MAX_CHANGES = 1000;
const KEPT_WHEN_CLOSED = 100;

/** A thread's latest messages as this device holds them: oldest first, with none missing between. */
export interface Transcript {
  messages: Message[];
  /** Every change up to this one is in it. */
  revision: number;
}

const EMPTY: Transcript = { messages: [], revision: 0 };

export const transcriptKey = (threadId: string): QueryKey => ['transcript', threadId];

export function firstSeqOf({ messages }: Transcript): number {
  return messages[0]?.seq ?? 1;
}

function merge(held: Message[], arrived: Message[]): Message[] {
  const bySeq = new Map(held.map((message) => [message.seq, message]));
  for (const message of arrived) {
    if (message.revision > (bySeq.get(message.seq)?.revision ?? 0)) bySeq.set(message.seq, message);
  }
  return [...bySeq.values()].sort((first, second) => first.seq - second.seq);
}

function withChanges(transcript: Transcript, changes: Message[]): Transcript {
  return {
    // A change to a message from before the oldest one held would open a gap.
    messages: merge(
      transcript.messages,
      changes.filter(({ seq }) => seq >= firstSeqOf(transcript)),
    ),
    revision: Math.max(transcript.revision, ...changes.map(({ revision }) => revision)),
  };
}

async function fetchChanges(api: Api, id: string, after: number): Promise<Message[] | 'too many'> {
  const changes: Message[] = [];
  while (changes.length < MAX_CHANGES) {
    const page = await api.call(listMessageChanges, {
      id,
      after: changes.at(-1)?.revision ?? after,
      limit: CHANGES_PER_PAGE,
    });
    changes.push(...page.items);
    if (!page.nextCursor) return changes;
  }
  return 'too many';
}

/** The one way that a transcript catches up, whatever made it fall behind. */
export async function fetchTranscript(api: Api, client: QueryClient, threadId: string): Promise<Transcript> {
  const held = client.getQueryData<Transcript>(transcriptKey(threadId));
  if (held) {
    const changes = await fetchChanges(api, threadId, held.revision);
    if (changes !== 'too many') return withChanges(held, changes);
  }
  return withChanges(EMPTY, (await api.call(listMessages, { id: threadId })).items);
}

/** Waits until no fetch is under way that would overwrite the update. A thread that isn't held is left alone. */
async function update(
  client: QueryClient,
  threadId: string,
  revise: (held: Transcript) => Transcript | 'behind',
): Promise<void> {
  const queryKey = transcriptKey(threadId);
  const query = client.getQueryCache().find<Transcript>({ queryKey });
  while (query?.state.fetchStatus === 'fetching' && query.promise) await Promise.allSettled([query.promise]);
  const held = query?.state.data;
  const revised = held && revise(held);
  if (revised === 'behind') await client.invalidateQueries({ queryKey });
  else if (revised !== held) client.setQueryData(queryKey, revised);
}

export function catchUpTo(client: QueryClient, threadId: string, revision: number): Promise<void> {
  return update(client, threadId, (held) => (held.revision < revision ? 'behind' : held));
}

/** Takes in a new or changed message. One that comes twice is dropped, and one that comes after a gap starts a catch-up. */
export function receiveMessage(client: QueryClient, message: Message): Promise<void> {
  return update(client, message.threadId, (held) => {
    if (message.revision <= held.revision) return held;
    return message.revision === held.revision + 1 ? withChanges(held, [message]) : 'behind';
  });
}

export async function fetchOlder(
  api: Api,
  client: QueryClient,
  threadId: string,
  shown: Transcript,
): Promise<void> {
  const before = firstSeqOf(shown);
  const { items } = await api.call(listMessages, { id: threadId, before });
  let latest = shown.revision;
  await update(client, threadId, (held) => {
    latest = held.revision;
    // Changes that came meanwhile passed these messages by, so they are fetched again.
    return firstSeqOf(held) === before
      ? { messages: merge(held.messages, items), revision: shown.revision }
      : held;
  });
  await catchUpTo(client, threadId, latest);
}

/** Keeps a long scroll through one thread from crowding the others out of the device's cache. */
export function trimTranscript(client: QueryClient, threadId: string): Promise<void> {
  return update(client, threadId, (held) =>
    held.messages.length > KEPT_WHEN_CLOSED
      ? { ...held, messages: held.messages.slice(-KEPT_WHEN_CLOSED) }
      : held,
  );
}
