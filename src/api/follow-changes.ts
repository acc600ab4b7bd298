import type { DataChange } from '@bellwether/contract/topics';
import type { QueryClient } from '@tanstack/react-query';
import type { Realtime } from '@/src/services/realtime';
import { refreshQueries } from './refresh-queries';

const PAUSE_MS = 1000;

/** Keeps every screen live. The first change is fetched at once, and a busy spell at most once a second. */
export function followChanges(realtime: Realtime, client: QueryClient): () => void {
  const gathered: DataChange[] = [];
  let pause: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    pause = undefined;
    if (gathered.length === 0) return;
    void refreshQueries(client, ...gathered.splice(0));
    pause = setTimeout(flush, PAUSE_MS);
  }

  const subscriptions = [
    realtime.on('data:changed', (change) => {
      gathered.push(change);
      if (pause === undefined) flush();
    }),
    // Whatever changed while the socket was down was never announced to it.
    realtime.on('connected', () => void refreshQueries(client)),
  ];
  return () => {
    clearTimeout(pause);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
