import type { Session } from '@bellwether/contract/auth/schemas';
import { createPersistedStore } from './create-persisted-store';

export interface StoredSession {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export const useSessionStore = createPersistedStore<{ session: StoredSession | null }>('session', {
  session: null,
});

export function currentSession(): StoredSession | null {
  return useSessionStore.getState().session;
}

export function keepSession({ user, accessToken, refreshToken }: Session): void {
  useSessionStore.setState({ session: { userId: user.id, accessToken, refreshToken } });
}

export function forgetSession(): void {
  useSessionStore.setState({ session: null });
}
