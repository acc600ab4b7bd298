import { create } from 'zustand';
import type { Realtime } from '@/src/services/realtime';

export const useConnectionStore = create(() => ({ reachesServer: true }));

export function trackConnection(realtime: Realtime): () => void {
  const subscriptions = (['connected', 'unreachable'] as const).map((event) =>
    realtime.on(event, () => useConnectionStore.setState({ reachesServer: event === 'connected' })),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
