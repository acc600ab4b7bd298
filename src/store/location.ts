import { createPersistedStore } from './create-persisted-store';
import { currentSession } from './session';

export const ALL_LOCATIONS = 'all';

/** Each account's current `locationId`, since colleagues share the desk's tablet. */
export const useLocationStore = createPersistedStore<Record<string, string>>('location', {});

export function chooseLocation(locationId: string): void {
  const session = currentSession();
  if (session) useLocationStore.setState({ [session.userId]: locationId });
}
