import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useConnectionStore } from '@/src/store/connection';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

/** The device has no network, or the server can't be reached over it. */
export function useIsOffline(): boolean {
  const hasNetwork = useSyncExternalStore(subscribe, () => onlineManager.isOnline());
  return !useConnectionStore((connection) => connection.reachesServer) || !hasNetwork;
}
