import { clearInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { removeEntry, useOutboxStore } from './outbox';
import { forgetSession } from './session';

/** Ends a session on purpose. Unlike one that expires, it takes its unsent writes and its place with it. */
export function leaveDevice(): void {
  void Promise.allSettled(useOutboxStore.getState().entries.map(removeEntry));
  // Whoever signs in next starts at the beginning, not on this screen.
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/app/');
  else clearInitialURL();
  forgetSession();
}
