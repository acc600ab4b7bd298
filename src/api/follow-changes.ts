import type { QueryClient } from '@tanstack/react-query';
import type { Realtime } from '@/src/services/realtime';
import { gatherChanges } from './gather-changes';
import { refreshQueries } from './refresh-queries';

/** Keeps every screen live, until the returned function is called. */
export function followChanges(realtime: Realtime, client: QueryClient): () => void {
  const { add, stop } = gatherChanges((changes) => refreshQueries(client, ...changes));
  const running = [
    stop,
    realtime.on('data:changed', add),
    // Whatever changed while the socket was down was never announced to it.
    realtime.on('connected', () => void refreshQueries(client)),
  ];
  return () => running.forEach((end) => end());
}
