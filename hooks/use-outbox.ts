import { randomUUID } from 'expo-crypto';
import type { OutboxKind, OutboxPayload } from '@/src/api/outbox-senders';
import { addEntry, useOutboxStore, type OutboxEntry } from '@/src/store/outbox';
import { useMe } from './use-me';

interface Outbox<Kind extends OutboxKind> {
  /** Pending and refused, oldest first. */
  entries: OutboxEntry<Kind>[];
  /** Resolves once the write is safe on the device. It is sent from there. */
  queue: (payload: Omit<OutboxPayload<Kind>, 'clientId'>) => Promise<void>;
}

export function useOutbox<Kind extends OutboxKind>(kind: Kind): Outbox<Kind> {
  const { id: userId } = useMe();
  const entries = useOutboxStore((outbox) => outbox.entries);
  return {
    entries: entries.filter(
      (entry): entry is OutboxEntry<Kind> => entry.kind === kind && entry.userId === userId,
    ),
    queue: (payload) =>
      addEntry({ userId, kind, payload: { ...payload, clientId: randomUUID() } as OutboxPayload<Kind> }),
  };
}
