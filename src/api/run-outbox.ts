import { onlineManager } from '@tanstack/react-query';
import { loadOutbox, removeEntry, storeEntry, useOutboxStore, type OutboxEntry } from '@/src/store/outbox';
import { currentSession } from '@/src/store/session';
import { isRefusal } from './api-error';
import { outboxSenders, type Delivery, type OutboxKind } from './outbox-senders';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

type Sender = (delivery: Delivery, payload: OutboxEntry['payload']) => Promise<void>;

/** Sends one kind's entries in order. Kinds don't wait for each other, since they travel by different roads. */
function runLane(userId: string, kind: OutboxKind, delivery: Delivery): () => void {
  let state: 'idle' | 'sending' | 'stopped' = 'idle';
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to whether the server gave its answer, good or bad. */
  async function send(entry: OutboxEntry): Promise<boolean> {
    try {
      await (outboxSenders[kind] as Sender)(delivery, entry.payload);
      await removeEntry(entry);
    } catch (error) {
      if (!isRefusal(error) || state === 'stopped') return false;
      await storeEntry({ ...entry, refusal: error.problem });
    }
    return true;
  }

  function settle(wasAnswered: boolean): void {
    if (state === 'stopped') return;
    state = 'idle';
    retryTimer = setTimeout(sendNext, wasAnswered ? 0 : retryMs);
    retryMs = wasAnswered ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function sendNext(): void {
    if (state !== 'idle' || currentSession()?.userId !== userId || !onlineManager.isOnline()) return;
    const next = useOutboxStore
      .getState()
      .entries.find((entry) => entry.userId === userId && entry.kind === kind && !entry.refusal);
    if (!next) return;
    clearTimeout(retryTimer);
    state = 'sending';
    send(next).then(settle, () => settle(false));
  }

  const subscriptions = [
    useOutboxStore.subscribe(sendNext),
    onlineManager.subscribe(sendNext),
    delivery.realtime.on('connected', sendNext),
  ];
  return () => {
    state = 'stopped';
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Loads an account's outbox and keeps sending it, until the returned function is called. */
export function runOutbox(userId: string, delivery: Delivery): () => void {
  const lanes = (Object.keys(outboxSenders) as OutboxKind[]).map((kind) => runLane(userId, kind, delivery));
  void loadOutbox(userId);
  return () => {
    for (const stop of lanes) stop();
    useOutboxStore.setState({ entries: [] });
  };
}
