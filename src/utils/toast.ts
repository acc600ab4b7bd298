import Toast from 'react-native-toast-message';
import { problemOfError } from '@/src/api/api-error';
import { describeProblem } from '@/src/i18n';

export interface ToastExtras {
  action?: { label: string; onPress: () => void };
}

export function showConfirmation(message: string, action?: ToastExtras['action']): void {
  const visibilityTime = action ? 5000 : 2500;
  // A sheet that is closing would take its own toasts with it.
  setTimeout(() => Toast.show({ type: 'success', text1: message, visibilityTime, props: { action } }), 100);
}

export function showFailure(error: unknown): void {
  Toast.show({ type: 'error', text1: describeProblem(problemOfError(error)), visibilityTime: 6000 });
}
