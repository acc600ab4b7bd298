import { useEffect, useEffectEvent } from 'react';
import { useLocationStore } from '@/src/store/location';
import { useIsOnScreen } from './use-is-on-screen';

/** For a screen showing a record, which shouldn't stay open under another location's name. */
export function useOnLocationSwitch(onSwitch: () => void): void {
  const isOnScreen = useIsOnScreen();
  const handleSwitch = useEffectEvent(onSwitch);
  useEffect(() => (isOnScreen ? useLocationStore.subscribe(() => handleSwitch()) : undefined), [isOnScreen]);
}
