import { onlineManager } from '@tanstack/react-query';
import { loadOutbox } from '@/src/store/outbox';
import { currentSession, useSessionStore } from '@/src/store/session';

function followOtherTab({ key }: StorageEvent): void {
  const session = currentSession();
  if (key === useSessionStore.persist.getOptions().name) void useSessionStore.persist.rehydrate();
  else if (session && key?.startsWith('outbox:')) void loadOutbox(session.userId);
}

/** The query cache follows a browser's network and focus by itself. What it can't see is the other tabs. */
export function watchDevice(): () => void {
  onlineManager.setOnline(navigator.onLine);
  window.addEventListener('storage', followOtherTab);
  return () => window.removeEventListener('storage', followOtherTab);
}
