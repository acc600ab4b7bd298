import type { Problem } from '@bellwether/contract/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { ApiError } from '@/src/api/api-error';
import type { OutboxKind, OutboxPayload } from '@/src/api/outbox-senders';

export interface OutboxEntry<Kind extends OutboxKind = OutboxKind> {
  userId: string;
  kind: Kind;
  payload: OutboxPayload<Kind>;
  /** Milliseconds since 1970, made to rise even if the clock is set back. */
  queuedAt: number;
  /** Why the server refused it. It then waits for its author to retry or discard it. */
  refusal?: Problem;
}

/** The signed-in account's unsent writes, oldest first. */
export const useOutboxStore = create<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

// One key for each entry, so that two browser tabs never overwrite each other's.
const prefixOf = (userId: string): string => `outbox:v1:${userId}:`;
const keyOf = (entry: OutboxEntry): string => prefixOf(entry.userId) + entry.payload.clientId;

let lastQueuedAt = 0;

function show(entries: OutboxEntry[]): void {
  entries.sort((first, second) => first.queuedAt - second.queuedAt);
  lastQueuedAt = Math.max(lastQueuedAt, entries.at(-1)?.queuedAt ?? 0);
  useOutboxStore.setState({ entries });
}

function allBut(entry: OutboxEntry): OutboxEntry[] {
  return useOutboxStore.getState().entries.filter((other) => keyOf(other) !== keyOf(entry));
}

export async function loadOutbox(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  show(
    (await AsyncStorage.multiGet(keys)).flatMap(([, stored]) =>
      stored ? [JSON.parse(stored) as OutboxEntry] : [],
    ),
  );
}

export async function storeEntry(entry: OutboxEntry): Promise<void> {
  await AsyncStorage.setItem(keyOf(entry), JSON.stringify(entry)).catch(() => {
    throw new ApiError(0, { code: 'device_storage_full' });
  });
  show([...allBut(entry), entry]);
}

export function addEntry(entry: Omit<OutboxEntry, 'queuedAt'>): Promise<void> {
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
  return storeEntry({ ...entry, queuedAt: lastQueuedAt });
}

export async function removeEntry(entry: OutboxEntry): Promise<void> {
  show(allBut(entry));
  await AsyncStorage.removeItem(keyOf(entry));
}

export function retryEntry(entry: OutboxEntry): Promise<void> {
  return storeEntry({ ...entry, refusal: undefined });
}
