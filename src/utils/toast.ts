import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { problemOfError } from '@/src/api/api-error';
import { describeProblem } from '@/src/i18n';

export interface ToastExtras {
  action?: { label: string; onPress: () => void };
}

function show(toast: ToastShowParams & { text1: string }): void {
  Toast.show(toast);
  // A phone's screen reader, unlike a browser's, doesn't read an alert as it appears.
  AccessibilityInfo.announceForAccessibility(toast.text1);
}

export function showConfirmation(message: string, action?: ToastExtras['action']): void {
  const visibilityTime = action ? 5000 : 2500;
  // A sheet that is closing would take its own toasts with it.
  setTimeout(() => show({ type: 'success', text1: message, visibilityTime, props: { action } }), 100);
}

export function showFailure(error: unknown): void {
  show({ type: 'error', text1: describeProblem(problemOfError(error)), visibilityTime: 6000 });
}
