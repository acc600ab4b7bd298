import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the query cache when the network and the app's focus come and go. */
export function watchDevice(): () => void {
  // Left on, NetInfo polls a third party's address.
  configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
