import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button this action, while there is one. */
export function useBackButton(goBack: (() => void) | undefined): void {
  const isHandled = goBack !== undefined && Platform.OS === 'android';
  const handlePress = useEffectEvent(() => {
    goBack?.();
    return true;
  });
  useEffect(() => {
    if (!isHandled) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => listener.remove();
  }, [isHandled]);
}
